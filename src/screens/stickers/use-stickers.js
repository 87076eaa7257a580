import { useMemo } from "react";
import { useStore } from "zustand";

import { isAvailableInPhoneMode, resolveStickers } from "@/overlays/stickers/sticker";
import { useFeatureState, useRuntime } from "@/runtime/runtime-context";

/** The stickers that this phone can show, enabled or not, as `resolveStickers` returns them. */
export function useStickers() {
  const { overlays } = useRuntime();
  const stickers = useFeatureState("overlays", (state) => state.stickers);
  const phoneMode = useFeatureState("settings", (settings) => settings.phoneMode);
  const installedApps = useStore(overlays.installedAppsStore, (state) => state.apps);
  return useMemo(
    () =>
      resolveStickers(stickers, installedApps).filter((sticker) =>
        isAvailableInPhoneMode(sticker, phoneMode)
      ),
    [stickers, installedApps, phoneMode]
  );
}
