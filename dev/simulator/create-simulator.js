import { createStore } from "zustand/vanilla";

import { DELIVERY_APP_IDS, findDeliveryApp } from "@/delivery-apps/delivery-apps";

import { getPackageName } from "./apps/app-catalog";
import { createDeliveryApp } from "./apps/create-delivery-app";
import { createProcess } from "./create-process";
import { createWindowManager } from "./create-window-manager";
import { createInitialState, INITIAL_PROCESS_STATE } from "./initial-state";
import { isPackageObserved } from "./services/create-accessibility";
import { createServices } from "./services/create-services";

const RECORD_NAMES = [
  "openedUrls",
  "otherUrls",
  "launches",
  "presses",
  "captures",
  "notifications",
  "sharedFiles",
  "storePageVisits",
  "httpRequests",
  "socketMessages",
  "errors"
];

/**
 * An Android phone with its apps, without React.
 * @param {object} options
 * @param {{ getTime: () => number, waitForDelay: (durationMs: number) => Promise<void> }} options.clock
 * @param {{ baseUrl: string, adapter: Function, openSocket: Function }} options.backend
 * @param {object} [options.state] Overrides for the fields of `createInitialState`.
 */
export function createSimulator({ clock, backend, state }) {
  const store = createStore(() => ({ ...createInitialState(clock.getTime()), ...state }));
  const records = Object.fromEntries(RECORD_NAMES.map((name) => [name, []]));
  const hooks = { beforePress: null };
  const windowManager = createWindowManager(store, (app, action) => apps[app].dispatch(action));
  const appContext = { store, clock, openApp: windowManager.openApp, postNotification };
  const apps = Object.fromEntries(
    DELIVERY_APP_IDS.map((app) => [app, createDeliveryApp(app, appContext)])
  );
  let process = createProcess();

  // Android removes an app's windows when it loses the overlay permission.
  store.subscribe(({ canDrawOverlays }, previous) => {
    if (previous.canDrawOverlays && !canDrawOverlays) store.setState({ overlays: {} });
  });

  function killProcess() {
    process.kill();
    store.setState(INITIAL_PROCESS_STATE);
  }

  /** Ends the running process and returns the `services` of a new one. */
  function startProcess(serviceOverrides) {
    killProcess();
    process = createProcess();
    const context = { store, records, hooks, clock, backend, windowManager, process };
    return createServices(context, serviceOverrides);
  }

  function postNotification(appIdOrPackageName, text) {
    const packageName = getPackageName(appIdOrPackageName);
    store.setState({ latestNotification: { packageName, text } });
    if (findDeliveryApp(packageName) && isPackageObserved(store.getState(), packageName)) {
      process.emit("onNotificationPosted", { packageName, text });
    }
  }

  function setAppInstalled(appIdOrPackageName, isInstalled) {
    const packageName = getPackageName(appIdOrPackageName);
    const otherPackages = store.getState().installedPackages.filter((name) => name !== packageName);
    store.setState({
      installedPackages: isInstalled ? [...otherPackages, packageName] : otherPackages
    });
  }

  function getOverlay(overlayId) {
    const overlay = store.getState().overlays[overlayId];
    if (!overlay) throw new Error(`No overlay with the ID "${overlayId}" is on screen`);
    return overlay;
  }

  function pressOverlay(overlayId, pressId) {
    if (!hasPressId(getOverlay(overlayId).root, pressId)) {
      throw new Error(`Overlay "${overlayId}" has no element with the pressId "${pressId}"`);
    }
    process.emit("onOverlayPressed", { overlayId, pressId });
  }

  /** Without a layout pass, the size defaults to the one that the root element states. */
  function dragOverlay(overlayId, { x, y, ...size }) {
    const overlay = getOverlay(overlayId);
    const { width = overlay.root.width, height = overlay.root.height } = size;
    if (!overlay.isDraggable) throw new Error(`Overlay "${overlayId}" is not draggable`);
    store.setState(({ overlays }) => ({
      overlays: { ...overlays, [overlayId]: { ...overlay, x, y } }
    }));
    process.emit("onOverlayMoved", { overlayId, x, y, width, height });
  }

  return {
    store,
    getState: store.getState,
    setState: store.setState,
    records,
    hooks,
    ...apps,
    startProcess,
    killProcess,
    postNotification,
    setAppInstalled,
    pressOverlay,
    dragOverlay,
    moveTo: ({ lat, lng, accuracyMeters = 10 }) =>
      store.setState({ position: { lat, lng, accuracyMeters } }),
    getScreen: windowManager.getScreen,
    openApp: windowManager.openApp,
    showWindow: windowManager.showWindow,
    performAction: windowManager.performAction,
    tapText: windowManager.tapText
  };
}

function hasPressId(element, pressId) {
  return (
    element.pressId === pressId ||
    (element.children ?? []).some((child) => hasPressId(child, pressId))
  );
}
