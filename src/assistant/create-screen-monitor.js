import { shallow } from "zustand/shallow";

import { isAssistantRunning } from "@/assistant/is-assistant-running";
import { isCaptureIncomplete, selectCaptures } from "@/assistant/select-captures";
import { DELIVERY_APP_PACKAGES, findDeliveryApp } from "@/delivery-apps/delivery-apps";
import { NAVIGATION_APP_PACKAGES } from "@/guidance/navigation-apps";

const CAPTURE_INTERVAL_MS = 150;
const MAX_INCOMPLETE_RETRY_COUNT = 3;

/**
 * Owns the allow-list, and turns screen events into parsed captures. Nothing keeps a capture:
 * listeners take what they need from it.
 */
export function createScreenMonitor(runtime) {
  const { services, settings, deviceStatus, appSwitcher } = runtime;
  const { subscribeToDevice, withErrorReporting } = runtime;
  const { device, clock } = services;
  const listeners = new Set();
  /** `{ app, listener }` entries, which are served even with the master switch off. */
  const appObservers = new Set();
  let observedPackages = null;
  let isCapturing = false;
  let isCaptureRequested = false;

  /** The navigation phone reads no delivery app. */
  function isTrackingJobs() {
    return isAssistantRunning(runtime) && settings.store.getState().phoneMode !== "dual_nav";
  }

  function listAllowedPackages() {
    const { navApp, hasAccessibilityConsent } = settings.store.getState();
    if (!hasAccessibilityConsent) return [];
    const packageNames = [...appObservers].map(({ app }) => DELIVERY_APP_PACKAGES[app]);
    if (isTrackingJobs()) packageNames.push(...Object.values(DELIVERY_APP_PACKAGES));
    if (isAssistantRunning(runtime)) packageNames.push(...NAVIGATION_APP_PACKAGES[navApp]);
    return [...new Set(packageNames)];
  }

  const updateAllowList = withErrorReporting(async () => {
    const packageNames = listAllowedPackages();
    if (shallow(packageNames, observedPackages)) return;
    observedPackages = packageNames;
    await device.setObservedPackages(packageNames);
    await requestCapture();
  });

  async function capturePackages(packageNames) {
    if (packageNames.length === 0) return [];
    const windows = await device.captureObservedWindows(packageNames);
    return selectCaptures(windows, new Date(clock.getTime()));
  }

  async function captureAndPublish() {
    const captures = await capturePackages(observedPackages.filter(findDeliveryApp));
    updateForegroundPackage(captures);
    for (const capture of captures) {
      if (isTrackingJobs()) listeners.forEach((listener) => listener(capture));
      for (const { app, listener } of appObservers) {
        if (app === capture.app) listener(capture);
      }
    }
    return captures;
  }

  function updateForegroundPackage(captures) {
    const launchingPackage = appSwitcher.getLaunchingPackage();
    if (captures.length > 0) {
      appSwitcher.setForegroundPackage(captures[0].window.packageName);
      // An app that is not observed sends no event when it has covered the delivery app.
      if (launchingPackage) isCaptureRequested = true;
    } else if (isDeliveryAppInFront()) {
      appSwitcher.setForegroundPackage(launchingPackage);
    }
  }

  function isDeliveryAppInFront() {
    return findDeliveryApp(appSwitcher.store.getState().foregroundPackage) !== null;
  }

  /** Captures at once, then keeps one capture in flight for as long as events arrive. */
  const requestCapture = withErrorReporting(async () => {
    isCaptureRequested = true;
    if (isCapturing) return;
    isCapturing = true;
    try {
      let retryCount = 0;
      while (isCaptureRequested) {
        isCaptureRequested = false;
        const captures = await captureAndPublish();
        if (captures.some(isCaptureIncomplete) && retryCount++ < MAX_INCOMPLETE_RETRY_COUNT) {
          isCaptureRequested = true;
        }
        if (captures.length > 0 || isCaptureRequested) {
          await device.waitForDelay(CAPTURE_INTERVAL_MS);
        }
      }
    } finally {
      isCapturing = false;
    }
  });

  async function handleScreenChange({ packageName }) {
    if (!observedPackages.includes(packageName)) return;
    if (findDeliveryApp(packageName)) return requestCapture();
    // An offer can float over the navigation app, so only a capture tells which is in front.
    if (isDeliveryAppInFront()) await requestCapture();
    if (!isDeliveryAppInFront()) appSwitcher.setForegroundPackage(packageName);
  }

  /** Resolves to the capture of `app`, or null when it is covered or not observed. */
  async function captureApp(app) {
    const packageNames = observedPackages.filter((name) => name === DELIVERY_APP_PACKAGES[app]);
    return (await capturePackages(packageNames))[0] ?? null;
  }

  async function isOfferShown() {
    const captures = await capturePackages(observedPackages.filter(findDeliveryApp));
    return captures.some(({ screen }) => screen.kind === "offer");
  }

  function subscribe(listener) {
    const guardedListener = withErrorReporting(listener);
    listeners.add(guardedListener);
    return () => listeners.delete(guardedListener);
  }

  function observeApp(app, listener) {
    const observer = { app, listener: withErrorReporting(listener) };
    appObservers.add(observer);
    updateAllowList().then(requestCapture);
    return () => {
      appObservers.delete(observer);
      updateAllowList();
    };
  }

  /** Presses a target from `parseScreen`, if `window` still shows the target's expected nodes. */
  async function pressTarget(window, { nodeIndex, expectedNodes, method }) {
    if (window.isTruncated) return "stale";
    return device.pressNode({
      windowId: window.windowId,
      packageName: window.packageName,
      expectedNodeCount: window.nodes.length,
      nodeIndex,
      expectedNodes,
      method
    });
  }

  function start() {
    updateAllowList();
    return [
      subscribeToDevice("onScreenChanged", handleScreenChange),
      settings.store.subscribe(updateAllowList),
      deviceStatus.store.subscribe(updateAllowList)
    ];
  }

  return {
    start,
    subscribe,
    observeApp,
    captureApp,
    isOfferShown,
    requestCapture,
    pressTarget,
    isTrackingJobs
  };
}
