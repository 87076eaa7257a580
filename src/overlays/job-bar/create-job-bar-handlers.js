import { selectCurrentStop } from "@/jobs/select-stops";

export function createJobBarHandlers({ jobs }) {
  /** Returns null when the bar that was tapped showed a stop that is no longer current. */
  function findCurrentStop(stopId) {
    const stop = selectCurrentStop(jobs.store.getState());
    return stop?.id === stopId ? stop : null;
  }

  function completeStop(stopId) {
    const stop = findCurrentStop(stopId);
    return stop && jobs.completeStop(stop);
  }

  function openGuidance(stopId) {
    const stop = findCurrentStop(stopId);
    return stop && jobs.openGuidance(stop);
  }

  /** After the last job, "Undo" replaces "Done" under the rider's finger. */
  function undoFinish() {
    if (!jobs.isDoubleTap()) return jobs.undoFinish();
  }

  return { complete: completeStop, open: openGuidance, undo: undoFinish };
}
