import { createStore } from "zustand/vanilla";

import { DELIVERY_APP_PACKAGES, findDeliveryApp } from "@/delivery-apps/delivery-apps";
import { findInstalledPackage, NAVIGATION_APP_PACKAGES } from "@/guidance/navigation-apps";
import { subscribeToChange } from "@/state/subscribe-to-change";

/** A launched app takes up to this long to cover the one in front. */
const LAUNCH_DURATION_MS = 2000;

/** Knows which app is in front, and resumes an app without restarting what it shows. */
export function createAppSwitcher({ services, settings, notices }) {
  const { device, clock } = services;
  let lastLaunch = null;
  const store = createStore(() => ({
    /** The app last seen or launched in front. Apps that are not observed report nothing. */
    foregroundPackage: null,
    lastDeliveryApp: null,
    /** The app that received guidance last, which can be a fallback for the chosen one. */
    guidancePackage: null
  }));

  function setForegroundPackage(foregroundPackage) {
    const state = store.getState();
    if (state.foregroundPackage === foregroundPackage) return;
    const lastDeliveryApp = findDeliveryApp(foregroundPackage) ?? state.lastDeliveryApp;
    store.setState({ foregroundPackage, lastDeliveryApp });
  }

  function recordLaunch(packageName) {
    lastLaunch = { packageName, time: clock.getTime() };
    setForegroundPackage(packageName);
  }

  function recordGuidanceLaunch(packageName) {
    store.setState({ guidancePackage: packageName });
    recordLaunch(packageName);
  }

  /** The app, other than a delivery app, that may still be coming forward; or null. */
  function getLaunchingPackage() {
    const isRecent = lastLaunch && clock.getTime() - lastLaunch.time < LAUNCH_DURATION_MS;
    return isRecent && !findDeliveryApp(lastLaunch.packageName) ? lastLaunch.packageName : null;
  }

  /** `guidancePackage` is lost with the process, so the chosen navigation app counts too. */
  function isGuidancePackage(packageName) {
    const chosenPackages = NAVIGATION_APP_PACKAGES[settings.store.getState().navApp];
    return packageName === store.getState().guidancePackage || chosenPackages.includes(packageName);
  }

  /** Resolves to whether the launch was requested. */
  async function openApp(packageName) {
    const result = packageName ? await device.launchApp(packageName) : "not_found";
    if (result === "requested") {
      recordLaunch(packageName);
      return true;
    }
    const messageKey = result === "not_found" ? "notices:appNotInstalled" : "notices:appNotOpened";
    notices.showNotice({ messageKey, tone: "warning" });
    return false;
  }

  function openDeliveryApp(app) {
    return openApp(DELIVERY_APP_PACKAGES[app]);
  }

  async function openNavigationApp() {
    const { navApp } = settings.store.getState();
    const { guidancePackage } = store.getState();
    return openApp(guidancePackage ?? (await findInstalledPackage(device, navApp)));
  }

  function start() {
    return [
      subscribeToChange(
        settings.store,
        (state) => state.navApp,
        () => store.setState({ guidancePackage: null })
      )
    ];
  }

  return {
    store,
    start,
    setForegroundPackage,
    recordGuidanceLaunch,
    getLaunchingPackage,
    isGuidancePackage,
    openApp,
    openDeliveryApp,
    openNavigationApp
  };
}
