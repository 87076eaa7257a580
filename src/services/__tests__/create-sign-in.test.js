import { nativeSignIn } from "./fake-native-modules";

import { createSignIn } from "@/services/create-sign-in";

const settings = { serverUrl: "https://api.example.com", googleWebClientId: "web-client-id" };
const signIn = createSignIn(settings);

test("sign-in is available with both settings", () => {
  expect(signIn.isAvailable).toBe(true);
});

test.each(Object.keys(settings))("sign-in is unavailable without %s", (settingName) => {
  expect(createSignIn({ ...settings, [settingName]: "" }).isAvailable).toBe(false);
});

test("a chosen account gives an ID token for the web client", async () => {
  nativeSignIn.presentExplicitSignIn.mockResolvedValue({
    type: "success",
    data: { idToken: "id-token" }
  });

  expect(await signIn.requestIdToken()).toBe("id-token");
  expect(nativeSignIn.configure).toHaveBeenCalledWith({ webClientId: "web-client-id" });
});

test("a dismissed dialog gives no token", async () => {
  nativeSignIn.presentExplicitSignIn.mockResolvedValue({ type: "cancelled", data: null });

  expect(await signIn.requestIdToken()).toBeNull();
});

test("a phone without a Google account is a failure, not a cancellation", async () => {
  nativeSignIn.presentExplicitSignIn.mockResolvedValue({
    type: "noSavedCredentialFound",
    data: null
  });

  await expect(signIn.requestIdToken()).rejects.toThrow("noSavedCredentialFound");
});

test("a phone without a name is named after its model", () => {
  expect(signIn.getDeviceName()).toBe("SM-S911N");
});
