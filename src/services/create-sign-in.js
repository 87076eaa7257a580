import { deviceName, modelName } from "expo-device";
import {
  GoogleOneTapSignIn,
  isCancelledResponse,
  isSuccessResponse
} from "react-native-nitro-google-signin";

/** Google sign-in, which is unavailable in a build that lacks either setting. */
export function createSignIn({ serverUrl, googleWebClientId }) {
  async function requestIdToken() {
    GoogleOneTapSignIn.configure({ webClientId: googleWebClientId });
    await GoogleOneTapSignIn.checkPlayServices();
    // This flow lists every account and can add one, so both phones can choose the same.
    const response = await GoogleOneTapSignIn.presentExplicitSignIn();
    if (isSuccessResponse(response)) return response.data.idToken;
    if (isCancelledResponse(response)) return null;
    throw new Error(`Google sign-in ended with response type ${response.type}`);
  }

  return {
    isAvailable: Boolean(serverUrl && googleWebClientId),
    requestIdToken,
    signOut: () => GoogleOneTapSignIn.signOut(),
    getDeviceName: () => deviceName || modelName
  };
}
