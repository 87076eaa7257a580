// Import this file first: each library looks up its native module when it loads.
import { NativeModules } from "react-native";

function installNativeModule(name, functionNames, constants = {}) {
  const functions = Object.fromEntries(functionNames.map((key) => [key, jest.fn()]));
  globalThis.expo.modules[name] = { ...constants, ...functions };
  return functions;
}

export const nativeAssistant = installNativeModule("RiderAssistant", ["waitForDelay"]);

// jest-expo prefers a package's own mocks to an installed module.
jest.mock("expo-location/build/ExpoLocation", () => ({
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn()
}));
export const nativeLocation = jest.requireMock("expo-location/build/ExpoLocation");

export const nativeNetwork = installNativeModule("ExpoNetwork", [
  "getNetworkStateAsync",
  "addListener"
]);

export const nativeSharing = installNativeModule("ExpoSharing", ["shareAsync"]);

export const nativeDocumentPicker = installNativeModule("ExpoDocumentPicker", ["getDocumentAsync"]);

export const nativeNotificationChannels = installNativeModule("ExpoNotificationChannelManager", [
  "setNotificationChannelAsync"
]);

export const nativeNotificationScheduler = installNativeModule("ExpoNotificationScheduler", [
  "scheduleNotificationAsync"
]);

export const nativeNotificationPermissions = installNativeModule(
  "ExpoNotificationPermissionsModule",
  ["requestPermissionsAsync"]
);

installNativeModule("ExpoNotificationChannelGroupManager", []);
installNativeModule("ExpoDevice", [], { deviceName: null, modelName: "SM-S911N" });

export const nativeDatePicker = { open: jest.fn() };
Object.assign(NativeModules, {
  RNCDatePicker: nativeDatePicker,
  RNCTimePicker: {},
  RNMapsAirModule: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {}
});

const mockNativeSignIn = {
  configure: jest.fn(),
  checkPlayServices: jest.fn(),
  presentExplicitSignIn: jest.fn()
};
export const nativeSignIn = mockNativeSignIn;

jest.mock("react-native-nitro-modules", () => ({
  NitroModules: { createHybridObject: () => mockNativeSignIn },
  getHostComponent: () => null
}));

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock")
);

jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));
