import { loadAsync } from "expo-font";

import { fonts } from "@/design/tokens";

/** The Android build embeds these fonts, so the app itself never loads them. */
export function loadFonts() {
  return loadAsync({
    [fonts.medium]: require("pretendard/dist/public/static/Pretendard-Medium.otf"),
    [fonts.semiBold]: require("pretendard/dist/public/static/Pretendard-SemiBold.otf"),
    [fonts.bold]: require("pretendard/dist/public/static/Pretendard-Bold.otf")
  });
}
