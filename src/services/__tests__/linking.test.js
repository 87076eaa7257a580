import { Linking } from "react-native";

import { linking } from "@/services/linking";

const GUIDANCE_URL = "tmap://search?name=테헤란로 152";

test("a URL is opened unchanged", async () => {
  await linking.openUrl(GUIDANCE_URL);

  expect(Linking.openURL).toHaveBeenCalledWith(GUIDANCE_URL);
});

test("a failure rejects without quoting the URL", async () => {
  Linking.openURL.mockRejectedValueOnce(new Error(`Could not open URL '${GUIDANCE_URL}'`));

  await expect(linking.openUrl(GUIDANCE_URL)).rejects.toThrow(/^Linking\.openURL failed$/);
});
