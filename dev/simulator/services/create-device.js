import { shallow } from "zustand/shallow";

import { clamp } from "@/math/clamp";

import { getAppLabel, GOTJANG_PACKAGE, SYSTEM_SETTINGS_PACKAGE } from "../apps/app-catalog";
import { createAppIconUri } from "../apps/create-app-icon-uri";
import { hasScreenChanged } from "../create-window-manager";
import { createAccessibility, isPackageObserved } from "./create-accessibility";

const MAX_VOLUME_INDEX = { media: 15, call: 7 };

function selectStatus(state) {
  return {
    isAccessibilityEnabled: state.accessibility !== "off",
    isAccessibilityConnected: state.accessibility === "connected",
    canDrawOverlays: state.canDrawOverlays,
    areNotificationsEnabled: state.areNotificationsEnabled,
    isBatteryUnrestricted: state.isBatteryUnrestricted,
    isForegroundServiceRunning: state.foregroundService !== null
  };
}

function emitDeviceEvents(process, state, previous) {
  if (!shallow(selectStatus(state), selectStatus(previous))) {
    process.emit("onStatusChanged", selectStatus(state));
  }
  if (state.display !== previous.display) process.emit("onDisplayChanged", state.display);
  if (hasScreenChanged(state, previous) && isPackageObserved(state, state.foregroundPackage)) {
    process.emit("onScreenChanged", { packageName: state.foregroundPackage });
  }
}

function createAppFunctions({ store, windowManager, records, clock }) {
  function isAppInstalled(packageName) {
    return store.getState().installedPackages.includes(packageName);
  }

  function launchApp(packageName) {
    if (!isAppInstalled(packageName)) return "not_found";
    const wasBlocked = !windowManager.canLaunchApps();
    records.launches.push({ packageName, wasBlocked, time: clock.getTime() });
    if (!wasBlocked) windowManager.openApp(packageName);
    return "requested";
  }

  function listLaunchableApps() {
    return store
      .getState()
      .installedPackages.filter((packageName) => packageName !== GOTJANG_PACKAGE)
      .map((packageName) => ({
        packageName,
        label: getAppLabel(packageName),
        iconUri: createAppIconUri(packageName)
      }));
  }

  function openSystemSettings(systemSettingsScreen) {
    store.setState({ systemSettingsScreen, foregroundPackage: SYSTEM_SETTINGS_PACKAGE });
    return true;
  }

  return { isAppInstalled, launchApp, listLaunchableApps, openSystemSettings };
}

function createOverlayFunctions({ store }) {
  function setOverlay(overlay) {
    const { canDrawOverlays, overlays } = store.getState();
    if (canDrawOverlays) store.setState({ overlays: { ...overlays, [overlay.id]: overlay } });
    return canDrawOverlays;
  }

  function removeOverlay(id) {
    const { [id]: removedOverlay, ...overlays } = store.getState().overlays;
    if (removedOverlay) store.setState({ overlays });
  }

  return { setOverlay, removeOverlay };
}

/** The stand-in for the native module. */
export function createDevice(context) {
  const { store, process, clock, windowManager } = context;

  function startForegroundService(foregroundService) {
    const isAllowed = windowManager.canLaunchApps();
    if (isAllowed) store.setState({ foregroundService });
    return isAllowed;
  }

  function adjustVolume({ stream, direction }) {
    const { volume } = store.getState();
    const maxIndex = MAX_VOLUME_INDEX[stream];
    const index = clamp(volume[stream] + direction, 0, maxIndex);
    store.setState({ volume: { ...volume, [stream]: index } });
    return { index, maxIndex };
  }

  process.addCleanup(
    store.subscribe((state, previous) => emitDeviceEvents(process, state, previous))
  );

  return {
    addListener: (eventName, listener) => ({ remove: process.subscribe(eventName, listener) }),
    ...process.guardService({
      getStatus: () => selectStatus(store.getState()),
      getDisplayMetrics: () => store.getState().display,
      startForegroundService,
      stopForegroundService: () => store.setState({ foregroundService: null }),
      waitForDelay: clock.waitForDelay,
      adjustVolume,
      ...createAccessibility(context),
      ...createAppFunctions(context),
      ...createOverlayFunctions(context)
    })
  };
}
