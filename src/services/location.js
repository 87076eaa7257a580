import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync
} from "expo-location";

import { riderAssistant } from "../../modules/rider-assistant";

const POSITION_TIMEOUT_MS = 20_000;

function getPermissionState({ granted, canAskAgain }) {
  if (granted) return "granted";
  return canAskAgain ? "denied" : "blocked";
}

async function requestPosition() {
  // The settings dialog needs an Activity, and this also runs behind other apps.
  const { coords } = await getCurrentPositionAsync({
    accuracy: Accuracy.High,
    mayShowUserSettingsDialog: false
  });
  return { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy };
}

export const location = {
  getPermission: async () => getPermissionState(await getForegroundPermissionsAsync()),

  requestPermission: async () => getPermissionState(await requestForegroundPermissionsAsync()),

  /** Resolves to null without a fix: location is off, not permitted, or slow. */
  getCurrentPosition: () =>
    Promise.race([
      requestPosition().catch(() => null),
      riderAssistant.waitForDelay(POSITION_TIMEOUT_MS).then(() => null)
    ])
};
