import { findDeliveryApp } from "@/delivery-apps/delivery-apps";
import { isOfferNotification } from "@/delivery-apps/is-offer-notification";
import { OFFER_TIMEOUT_MS } from "@/jobs/reducer/apply-offer-screen";
import { selectCurrentStop } from "@/jobs/select-stops";

const POLL_INTERVAL_MS = 500;
/** How long an app that was brought forward may take to draw its offer. */
const OFFER_APPEARANCE_TIMEOUT_MS = 4000;
/** After an offer ends, the app draws the pickup screen, which must be read before leaving. */
const NEXT_SCREEN_DELAY_MS = 1500;

/** Brings a delivery app forward for its offer, one app at a time, then returns to guidance. */
export function createOfferSwitching(runtime) {
  const { services, settings, screenMonitor, appSwitcher, autoAccept, jobs } = runtime;
  const { device, clock } = services;
  const waitingApps = new Set();
  /** By delivery app: whether its latest capture was an offer. */
  const showsOffer = {};
  let isSwitching = false;

  function getForegroundApp() {
    return findDeliveryApp(appSwitcher.store.getState().foregroundPackage);
  }

  /** No event arrives when the rider leaves a delivery app for an app that is not observed. */
  async function clearCoveredApp() {
    const app = getForegroundApp();
    const isCovered = app && !(await screenMonitor.captureApp(app));
    if (isCovered && getForegroundApp() === app) appSwitcher.setForegroundPackage(null);
  }

  async function waitUntil(isDone, timeoutMs) {
    const deadline = clock.getTime() + timeoutMs;
    while (!isDone() && clock.getTime() < deadline) await device.waitForDelay(POLL_INTERVAL_MS);
  }

  async function waitUntilOfferEnds(app) {
    if (!showsOffer[app]) return;
    await waitUntil(() => !showsOffer[app] || getForegroundApp() !== app, OFFER_TIMEOUT_MS);
    await device.waitForDelay(NEXT_SCREEN_DELAY_MS);
  }

  async function showWaitingOffers() {
    const coveredPackages = [];
    for (const app of waitingApps) {
      await clearCoveredApp();
      if (getForegroundApp() !== app) await waitUntilOfferEnds(getForegroundApp());
      waitingApps.delete(app);
      if (!screenMonitor.isTrackingJobs()) continue;
      if (getForegroundApp() !== app) {
        const { foregroundPackage } = appSwitcher.store.getState();
        if (foregroundPackage) coveredPackages.push(foregroundPackage);
        showsOffer[app] = false;
        if (!(await appSwitcher.openDeliveryApp(app))) continue;
      }
      await waitUntil(() => showsOffer[app], OFFER_APPEARANCE_TIMEOUT_MS);
      await waitUntilOfferEnds(app);
    }
    await clearCoveredApp();
    if (getForegroundApp() && screenMonitor.isTrackingJobs()) await returnToJob(coveredPackages);
  }

  /** `coveredPackages` were in front when an offer's app was brought forward. */
  async function returnToJob(coveredPackages) {
    const awaitedApp = jobs.getAwaitedApp();
    const stop = selectCurrentStop(jobs.store.getState());
    if (awaitedApp) {
      const wasCovered = coveredPackages.map(findDeliveryApp).includes(awaitedApp);
      if (wasCovered) await switchToApp(awaitedApp);
    } else if (stop?.address) {
      const wasCovered = coveredPackages.some(appSwitcher.isGuidancePackage);
      if (wasCovered) await appSwitcher.openNavigationApp();
    } else if (stop && stop.sourceApp !== "scan") {
      await switchToApp(stop.sourceApp);
    }
  }

  async function switchToApp(app) {
    if (getForegroundApp() !== app) await appSwitcher.openDeliveryApp(app);
  }

  async function handleNotification(notification) {
    const app = findDeliveryApp(notification.packageName);
    if (!app || !screenMonitor.isTrackingJobs() || !isOfferNotification(notification)) return;
    if (settings.store.getState().phoneMode !== "single" && !autoAccept.isEnabledFor(app)) return;
    waitingApps.add(app);
    if (isSwitching) return;
    isSwitching = true;
    try {
      while (waitingApps.size > 0) await showWaitingOffers();
    } finally {
      isSwitching = false;
    }
  }

  function start() {
    return [
      runtime.subscribeToDevice("onNotificationPosted", handleNotification),
      screenMonitor.subscribe(({ app, screen }) => {
        showsOffer[app] = screen.kind === "offer";
      })
    ];
  }

  return { start };
}
