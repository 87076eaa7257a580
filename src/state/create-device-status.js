import { shallow } from "zustand/shallow";
import { createStore } from "zustand/vanilla";

import { findInstalledPackage, NAVIGATION_APP_IDS } from "@/guidance/navigation-apps";

/** Permissions, connectivity and installed navigation apps, as Android last reported them. */
export function createDeviceStatus({ services, subscribeToDevice, withErrorReporting }) {
  const { device, location, network, appState } = services;
  const store = createStore(() => ({
    isAccessibilityEnabled: false,
    isAccessibilityConnected: false,
    canDrawOverlays: false,
    areNotificationsEnabled: false,
    isBatteryUnrestricted: false,
    isForegroundServiceRunning: false,
    /** "granted", "denied" (Android can ask again) or "blocked". */
    locationPermission: "denied",
    isAppActive: appState.isActive(),
    isOnline: true,
    installedNavApps: []
  }));

  function updateStatus(changes) {
    const status = store.getState();
    if (!shallow(status, { ...status, ...changes })) store.setState(changes);
  }

  async function listInstalledNavApps() {
    const packageNames = await Promise.all(
      NAVIGATION_APP_IDS.map((navApp) => findInstalledPackage(device, navApp))
    );
    const navApps = NAVIGATION_APP_IDS.filter((_, index) => packageNames[index]);
    const { installedNavApps } = store.getState();
    return shallow(navApps, installedNavApps) ? installedNavApps : navApps;
  }

  const refreshStatus = withErrorReporting(async () => {
    const [locationPermission, isOnline, installedNavApps] = await Promise.all([
      location.getPermission(),
      network.isOnline(),
      listInstalledNavApps()
    ]);
    const status = await device.getStatus();
    updateStatus({ ...status, locationPermission, isOnline, installedNavApps });
  });

  function handleAppStateChange(isAppActive) {
    updateStatus({ isAppActive });
    if (isAppActive) refreshStatus();
  }

  function start() {
    // The accessibility service can connect between `load` and this subscription.
    refreshStatus();
    updateStatus({ isAppActive: appState.isActive() });
    return [
      subscribeToDevice("onStatusChanged", updateStatus),
      network.subscribe(withErrorReporting((isOnline) => updateStatus({ isOnline }))),
      appState.subscribe(withErrorReporting(handleAppStateChange))
    ];
  }

  return { store, load: refreshStatus, start, refreshStatus };
}
