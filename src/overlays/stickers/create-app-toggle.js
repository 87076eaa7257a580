import {
  DELIVERY_APP_IDS,
  DELIVERY_APP_PACKAGES,
  findDeliveryApp
} from "@/delivery-apps/delivery-apps";
import { isNavigationPackage, NAVIGATION_APP_PACKAGES } from "@/guidance/navigation-apps";
import { selectCurrentStop } from "@/jobs/select-stops";

/** Switches between the navigation app and the app that the rider's orders came from last. */
export function createAppToggle({ services: { device }, settings, appSwitcher, jobs }) {
  let orderPackage = null;

  function recordForegroundPackage(packageName) {
    if (findDeliveryApp(packageName)) orderPackage = packageName;
  }

  /** An agency app is not observed, so only a scan reveals that the rider works with it. */
  function recordScannedPackage(packageName) {
    if (!isNavigationPackage(packageName)) orderPackage = packageName;
  }

  async function findOrderPackage() {
    const sourceApp = selectCurrentStop(jobs.store.getState())?.sourceApp;
    const deliveryPackages = [sourceApp, ...DELIVERY_APP_IDS].map(
      (app) => DELIVERY_APP_PACKAGES[app]
    );
    for (const packageName of [orderPackage, ...deliveryPackages].filter(Boolean)) {
      if (await device.isAppInstalled(packageName)) return packageName;
    }
    return null;
  }

  /** Leaving for an app that is not observed sends no event, so the window is looked up. */
  async function isNavigationInFront() {
    const { foregroundPackage } = appSwitcher.store.getState();
    const observedPackages = NAVIGATION_APP_PACKAGES[settings.store.getState().navApp];
    if (!observedPackages.includes(foregroundPackage))
      return isNavigationPackage(foregroundPackage);
    return (await device.captureObservedWindows([foregroundPackage])).length > 0;
  }

  async function toggleApps() {
    if (await isNavigationInFront()) await appSwitcher.openApp(await findOrderPackage());
    else await appSwitcher.openNavigationApp();
  }

  return { recordForegroundPackage, recordScannedPackage, toggleApps };
}
