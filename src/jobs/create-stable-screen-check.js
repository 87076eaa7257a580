import { DELIVERY_APP_IDS } from "@/delivery-apps/delivery-apps";
import { createTimer } from "@/runtime/create-timer";

/**
 * Returns a capture handler that acts on a screen only when it lasts, unlike one that is loading.
 *
 * @param {object} check
 * @param {number} check.durationMs
 * @param {(capture: object) => ?string} check.getKey Null for a capture that needs no action.
 * @param {(key: string) => unknown} check.onStable Runs when a new capture after `durationMs`, and
 *   every capture before it, has the same key.
 */
export function createStableScreenCheck(runtime, { durationMs, getKey, onStable }) {
  const timers = Object.fromEntries(DELIVERY_APP_IDS.map((app) => [app, createTimer(runtime)]));
  const pendingKeys = {};

  async function confirmKey(app, key) {
    pendingKeys[app] = null;
    const capture = await runtime.screenMonitor.captureApp(app);
    if (capture && getKey(capture) === key) await onStable(key);
  }

  return function checkCapture(capture) {
    const { app } = capture;
    const key = getKey(capture);
    if (key === pendingKeys[app]) return;
    pendingKeys[app] = key;
    if (key === null) timers[app].cancel();
    else timers[app].schedule(durationMs, () => confirmKey(app, key));
  };
}
