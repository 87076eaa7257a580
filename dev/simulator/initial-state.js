import { DELIVERY_APP_IDS } from "@/delivery-apps/delivery-apps";

import { CATALOG_PACKAGES, GOTJANG_PACKAGE } from "./apps/app-catalog";
import { createIncomeRows } from "./apps/create-delivery-app";
import { INITIAL_DELIVERY_APP_STATE } from "./apps/delivery-app-state";
import { DEFAULT_DISPLAY } from "./screens/layout-screen";

/** In Gangnam-gu, more than 50 m from every seed building. */
export const START_POSITION = { lat: 37.4968, lng: 127.0421, accuracyMeters: 10 };

export const TEST_LOGINS = ["rider-a", "rider-b", "free-rider"];

export const GRANTED_PERMISSIONS = {
  accessibility: "connected",
  canDrawOverlays: true,
  locationPermission: "granted",
  areNotificationsEnabled: true,
  isBatteryUnrestricted: true
};

/** What Android forgets when Gotjang's process ends. */
export const INITIAL_PROCESS_STATE = {
  overlays: {},
  observedPackages: [],
  foregroundService: null
};

/** A phone on which Gotjang has just been installed. */
export function createInitialState(time) {
  const deliveryAppState = { ...INITIAL_DELIVERY_APP_STATE, incomeRows: createIncomeRows(time) };
  return {
    /** "off", "connected", or "disconnected": enabled in system settings but not running. */
    accessibility: "off",
    canDrawOverlays: false,
    /** "granted", "denied" or "blocked". */
    locationPermission: "denied",
    areNotificationsEnabled: false,
    isBatteryUnrestricted: false,
    /** The rider's answers to Android's permission dialogs. */
    locationAnswer: "granted",
    notificationsAnswer: true,

    deviceName: "Galaxy S25",
    languageCode: "ko",
    display: DEFAULT_DISPLAY,
    isOnline: true,
    /** Null means that there is no fix. */
    position: START_POSITION,
    volume: { media: 8, call: 4 },
    installedPackages: CATALOG_PACKAGES,

    foregroundPackage: GOTJANG_PACKAGE,
    systemSettingsScreen: null,
    /** `{ url }` of the last link that opened Gotjang. */
    deepLink: null,
    /** A window from `showWindow`, which replaces the screen of its package. */
    customWindow: null,
    deliveryApps: Object.fromEntries(DELIVERY_APP_IDS.map((app) => [app, deliveryAppState])),
    nextOrderIndex: 0,
    /** The delivery app that the control panel acts on. */
    controlledApp: "baemin",
    agency: {},
    /** `{ destination, phase }` by the package name of a navigation app. */
    routes: {},
    hasStartButton: true,
    /** When true, `pressNode` reports success and the app ignores the press. */
    arePressesIgnored: false,
    latestNotification: null,

    storage: {},
    secureStorage: {},
    isStorageFailing: false,
    areStorageReadsFailing: false,
    storageDelayMs: 0,
    httpDelayMs: 0,

    testLogin: TEST_LOGINS[0],
    /** "success", "cancel" or "failure". */
    signInOutcome: "success",
    signInDelayMs: 0,
    isSignInAvailable: true,
    /** "server", "premium", "free", "expired" or "unavailable". */
    billingMode: "server",
    /** What the next picker returns: `{ name, text, sizeBytes? }`, and epoch milliseconds. */
    fileToPick: null,
    timeToPick: null,

    ...INITIAL_PROCESS_STATE
  };
}
