import { findDeliveryApp } from "@/delivery-apps/delivery-apps";
import { parseScreen } from "@/delivery-apps/parse-screen";

/**
 * One `{ app, window, screen }` per delivery app, topmost app first. Of an app's windows it takes
 * the topmost recognized one, so that a toast or an unknown dialog does not hide the job.
 */
export function selectCaptures(windows, capturedAt) {
  const capturesByApp = new Map();
  for (const window of windows) {
    const app = findDeliveryApp(window.packageName);
    const higherCapture = capturesByApp.get(app);
    if (!app || (higherCapture && isRecognized(higherCapture.screen))) continue;
    const screen = parseScreen(window, capturedAt);
    if (!higherCapture || isRecognized(screen)) capturesByApp.set(app, { app, window, screen });
  }
  return [...capturesByApp.values()];
}

/** A tree can arrive empty or half built, with no later event. */
export function isCaptureIncomplete({ window, screen }) {
  const isAddressMissing =
    screen.isAddressExpected && !screen.pickupAddress && !screen.deliveryAddress;
  return window.nodes.length === 0 || isAddressMissing;
}

function isRecognized({ kind, offerOutcome, isIdle, dispatch }) {
  return kind !== "other" || offerOutcome !== null || isIdle || dispatch.confirm !== null;
}
