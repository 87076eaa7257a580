import { selectCurrentStop } from "@/jobs/select-stops";

/** The next stop's button appears under the finger, so a double tap would finish two stops. */
const DOUBLE_TAP_INTERVAL_MS = 1000;

export function createJobBarHandlers({ services: { clock }, jobs }) {
  let lastCompletionTime = -Infinity;

  /** Returns null when the bar that was tapped showed a stop that is no longer current. */
  function findCurrentStop(stopId) {
    const stop = selectCurrentStop(jobs.store.getState());
    return stop?.id === stopId ? stop : null;
  }

  function isDoubleTap() {
    return Math.abs(clock.getTime() - lastCompletionTime) < DOUBLE_TAP_INTERVAL_MS;
  }

  function completeStop(stopId) {
    const stop = findCurrentStop(stopId);
    if (!stop || isDoubleTap()) return;
    lastCompletionTime = clock.getTime();
    return jobs.completeStop(stop);
  }

  function openGuidance(stopId) {
    const stop = findCurrentStop(stopId);
    return stop && jobs.openGuidance(stop);
  }

  function undoFinish() {
    if (!isDoubleTap()) return jobs.undoFinish();
  }

  return { complete: completeStop, open: openGuidance, undo: undoFinish };
}
