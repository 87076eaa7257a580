import { isAssistantRunning } from "@/assistant/is-assistant-running";
import { findStartButton } from "@/guidance/find-start-button";

const AUTO_START_TIMEOUT_MS = 8000;
const POLL_INTERVAL_MS = 300;

/** Presses the navigation app's start button. Its content is captured only during this wait. */
export function createAutoStart(runtime) {
  const { services, settings, screenMonitor, withErrorReporting } = runtime;
  const { device, clock } = services;
  const startedStopIds = new Set();
  let currentWait = null;

  function isWaiting(wait) {
    return (
      currentWait === wait &&
      clock.getTime() < wait.deadline &&
      settings.store.getState().autoStart &&
      isAssistantRunning(runtime)
    );
  }

  /** Resolves to the result of `pressNode`, or null while there is no button. */
  async function pressIfShown(wait) {
    for (const window of await device.captureObservedWindows([wait.packageName])) {
      const target = findStartButton(window.nodes);
      if (target && isWaiting(wait)) return screenMonitor.pressTarget(window, target);
    }
    return null;
  }

  const pressStartButton = withErrorReporting(async (stopId, packageName) => {
    if (startedStopIds.has(stopId)) return;
    const wait = { packageName, deadline: clock.getTime() + AUTO_START_TIMEOUT_MS };
    currentWait = wait;
    while (isWaiting(wait)) {
      // The first delay also lets the previous destination's preview leave the screen.
      await device.waitForDelay(POLL_INTERVAL_MS);
      const result = isWaiting(wait) ? await pressIfShown(wait) : null;
      if (result === "pressed") startedStopIds.add(stopId);
      if (result !== null && result !== "stale") return;
    }
  });

  function cancelWait() {
    currentWait = null;
  }

  return { pressStartButton, cancelWait };
}
