import { createStore } from "zustand/vanilla";

import { withRegionOf } from "@/address/address";
import { hasCoordinates } from "@/geo/calculate-distance";
import { buildGuidanceUrl } from "@/guidance/build-guidance-url";
import { createAutoStart } from "@/guidance/create-auto-start";
import { findInstalledPackage, NAVIGATION_APP_IDS } from "@/guidance/navigation-apps";

/** After this long, guidance opens the navigation app's address search instead. */
const GEOCODING_TIMEOUT_MS = 1500;

/** Opens a stop in a navigation app on this phone. */
export function createGuidance(runtime) {
  const { services, settings, position, geocoder, appSwitcher, notices, i18n } = runtime;
  const { device, linking, config } = services;
  /** `blockedStop` is set when no navigation app could take it; the app then shows the picker. */
  const store = createStore(() => ({ blockedStop: null }));
  const autoStart = createAutoStart(runtime);
  const launchListeners = new Set();
  /** The stop that is being geocoded or launched. A newer request replaces it. */
  let requestedStop = null;

  async function findNearbyPoint(nearbyAddress) {
    return (
      position.getRecentPosition() ??
      (nearbyAddress?.district && (await geocoder.geocodeAddress(nearbyAddress, { near: null }))) ??
      (await position.refreshPosition())
    );
  }

  /** `nearbyAddress` tells the region of an address without one when the position is unknown. */
  async function geocodeAddress(address, nearbyAddress) {
    const wasDeleted = geocoder.trackDeletions();
    const near = address.district
      ? position.getRecentPosition()
      : await findNearbyPoint(nearbyAddress);
    // Geocoding would cache the street of an address that may be among the deleted ones.
    if (wasDeleted()) throw new Error("Addresses were deleted during the position request");
    return geocoder.geocodeAddress(address, { near });
  }

  /** Resolves to `stop` with coordinates, or without them after a failure or the timeout. */
  async function locateStop(stop, nearbyAddress) {
    if (hasCoordinates(stop)) return stop;
    const location = await Promise.race([
      geocodeAddress(stop.address, nearbyAddress).catch(() => null),
      device.waitForDelay(GEOCODING_TIMEOUT_MS)
    ]);
    if (!location) return stop;
    const { lat, lng } = location;
    return { ...stop, lat, lng, address: withRegionOf(stop.address, location) };
  }

  /** The chosen app, or another installed one when the chosen app cannot take this stop. */
  async function findLaunchTarget(stop) {
    const { navApp: chosenApp, vehicle } = settings.store.getState();
    const destination = { address: stop.address.text, lat: stop.lat, lng: stop.lng };
    for (const navApp of new Set([chosenApp, ...NAVIGATION_APP_IDS])) {
      // A URL cannot name a package, so it is opened only when its app is installed.
      const packageName = await findInstalledPackage(device, navApp);
      if (!packageName && navApp === chosenApp) return null;
      const url = packageName && buildGuidanceUrl({ navApp, vehicle, destination, config });
      if (url) return { navApp, packageName, url };
    }
    return null;
  }

  /** Resolves to the ID of the navigation app that was opened, or null. */
  async function launchStop(stop) {
    autoStart.cancelWait();
    requestedStop = stop;
    const target = await findLaunchTarget(stop);
    if (requestedStop !== stop) return null;
    requestedStop = null;
    const isOpened = target !== null && (await openUrl(target.url));
    if (!isOpened) {
      store.setState({ blockedStop: stop });
      await device.launchApp(config.applicationId);
      return null;
    }
    dismissBlockedStop();
    appSwitcher.recordGuidanceLaunch(target.packageName);
    launchListeners.forEach((listener) => listener(stop, target.navApp));
    explainLaunch(stop, target.navApp);
    if (hasCoordinates(stop)) autoStart.pressStartButton(stop.id, target.packageName);
    return target.navApp;
  }

  // The rejection is not reported, because its message contains the URL.
  function openUrl(url) {
    return linking.openUrl(url).then(
      () => true,
      () => false
    );
  }

  function explainLaunch(stop, navApp) {
    const { navApp: chosenApp, vehicle, motorcycleNoticeApps } = settings.store.getState();
    const params = { app: i18n.t(`common:navApp.${navApp}`) };
    // Only Kakao Navi documents a parameter that avoids roads closed to motorcycles.
    const needsMotorcycleNotice =
      vehicle === "motorcycle" && navApp !== "kakaonavi" && !motorcycleNoticeApps.includes(navApp);
    if (navApp !== chosenApp) {
      notices.showNotice({ messageKey: "notices:openedInOtherApp", params });
    } else if (!hasCoordinates(stop)) {
      notices.showNotice({ messageKey: "notices:openedAsSearch" });
    } else if (needsMotorcycleNotice) {
      const messageKey = "notices:setMotorcycleRoute";
      notices.showNotice({ messageKey, params, tone: "warning", shouldNotify: true });
      settings.updateSettings({ motorcycleNoticeApps: [...motorcycleNoticeApps, navApp] });
    }
  }

  /** Geocodes and launches `stop`, unless a newer request arrives first. */
  async function openOnThisPhone(stop) {
    requestedStop = stop;
    const locatedStop = await locateStop(stop, null);
    return requestedStop === stop ? launchStop(locatedStop) : null;
  }

  function retryBlockedStop() {
    const { blockedStop } = store.getState();
    return blockedStop && openOnThisPhone(blockedStop);
  }

  function dismissBlockedStop() {
    if (store.getState().blockedStop) store.setState({ blockedStop: null });
  }

  function subscribeToLaunches(listener) {
    launchListeners.add(listener);
    return () => launchListeners.delete(listener);
  }

  function deleteAddresses() {
    requestedStop = null;
    dismissBlockedStop();
  }

  return {
    store,
    geocodeAddress,
    locateStop,
    launchStop,
    openOnThisPhone,
    retryBlockedStop,
    dismissBlockedStop,
    subscribeToLaunches,
    deleteAddresses
  };
}
