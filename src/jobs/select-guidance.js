import { isSameAddress } from "@/address/address";
import { selectCurrentStop, selectJob } from "@/jobs/select-stops";

/** Whether the navigation app was last sent to the building of `stop`. */
export function isLastGuidedBuilding(state, stop) {
  const job = selectJob(state, state.lastGuidance?.jobId);
  const address = job?.state !== "cancelled" && job?.[state.lastGuidance.leg]?.address;
  return Boolean(address && stop?.address) && isSameAddress(address, stop.address);
}

/** Whether a leg is in progress: the current stop, or its building, has had guidance. */
export function isCurrentStopGuided(state) {
  const stop = selectCurrentStop(state);
  if (!stop?.address) return false;
  return selectJob(state, stop.jobId)[stop.leg].isGuided || isLastGuidedBuilding(state, stop);
}

/** The current stop, when the navigation app leads somewhere else. */
function selectStopNeedingGuidance(state) {
  const stop = selectCurrentStop(state);
  return stop?.address && !state.awaitedApp && !isLastGuidedBuilding(state, stop) ? stop : null;
}

/** The stop whose guidance opens without a tap. That happens once per leg. */
export function selectStopToLaunch(state) {
  return isCurrentStopGuided(state) ? null : selectStopNeedingGuidance(state);
}

/** The stop that had its guidance before another stop did. Opening it again takes a tap. */
export function selectStopToResume(state) {
  return isCurrentStopGuided(state) ? selectStopNeedingGuidance(state) : null;
}
