import { GOTJANG_PACKAGE } from "../apps/app-catalog";
import { createBilling, createSignIn } from "./create-account-services";
import { createDevice } from "./create-device";
import { createNetwork } from "./create-network";
import { createSecureStorage, createStorage } from "./create-storage";
import {
  createAppState,
  createDatePicker,
  createFiles,
  createLinking,
  createLocation,
  createNotifications
} from "./create-system-services";

const TEST_CONFIG = {
  applicationId: GOTJANG_PACKAGE,
  appVersion: "0.1.0",
  kakaoAppKey: "test-kakao-app-key",
  kakaoKeyHash: "test-kakao-key-hash"
};

/** Builds the `services` object of one process from the simulator's stand-ins. */
export function createServices(context, { config, ...overrides } = {}) {
  const { store, clock, records } = context;
  const networkServices = createNetwork(context);
  return {
    config: { ...TEST_CONFIG, ...config },
    device: createDevice(context),
    storage: createStorage(context),
    secureStorage: createSecureStorage(context),
    clock: { getTime: clock.getTime },
    random: {
      createUuid: () => crypto.randomUUID(),
      getRandomValues: (typedArray) => crypto.getRandomValues(typedArray)
    },
    locale: { getLanguageCode: () => store.getState().languageCode },
    appState: createAppState(context),
    location: createLocation(context),
    notifications: createNotifications(context),
    linking: createLinking(context),
    ...networkServices,
    signIn: createSignIn(context),
    billing: createBilling(context, networkServices.http),
    files: createFiles(context),
    datePicker: createDatePicker(context),
    map: { TileMap: null },
    reportError: (error) => records.errors.push(error),
    ...overrides
  };
}
