import { isSameAddress } from "@/address/address";
import { getCurrentLeg } from "@/jobs/job";
import {
  applyAddressNotFound,
  applyAddressUsed,
  applyArrival,
  applyGuidanceRequested,
  applyJobsLoaded,
  applyStopLocated
} from "@/jobs/reducer/apply-assistant-event";
import { applyIdleConfirmed } from "@/jobs/reducer/apply-end-screen";
import {
  applyAddressCorrected,
  applyFinishUndone,
  applyJobActivated,
  applyJobCancelled,
  applyJobDeleted,
  applyJobFinished,
  applyRouteOrdered,
  applyRouteStarted,
  applyRouteStopped,
  applyStopCompleted
} from "@/jobs/reducer/apply-rider-action";
import { applyScannedAddress } from "@/jobs/reducer/apply-scanned-address";
import { applyScreen } from "@/jobs/reducer/apply-screen";
import { applyTime } from "@/jobs/reducer/apply-time";
import { isLastGuidedBuilding } from "@/jobs/select-guidance";
import { selectCurrentStop, selectJob } from "@/jobs/select-stops";

const HANDLERS_BY_TYPE = {
  screenCaptured: applyScreen,
  idleConfirmed: applyIdleConfirmed,
  addressScanned: applyScannedAddress,

  stopCompleted: applyStopCompleted,
  jobFinished: applyJobFinished,
  finishUndone: applyFinishUndone,
  jobCancelled: applyJobCancelled,
  jobDeleted: applyJobDeleted,
  jobActivated: applyJobActivated,
  addressCorrected: applyAddressCorrected,
  routeOrdered: applyRouteOrdered,
  routeStarted: applyRouteStarted,
  routeStopped: applyRouteStopped,

  stopLocated: applyStopLocated,
  guidanceRequested: applyGuidanceRequested,
  addressUsed: applyAddressUsed,
  arrived: applyArrival,
  addressNotFound: applyAddressNotFound,
  jobsLoaded: applyJobsLoaded,
  timePassed: (state) => state
};

/**
 * The next job state. Effects follow from the state; see `selectStopToLaunch`.
 *
 * @param {{ type: keyof typeof HANDLERS_BY_TYPE }} event
 * @param {{ time: number, workDay: string, createId: () => string }} context
 */
export function reduceJobs(state, event, context) {
  const nextState = HANDLERS_BY_TYPE[event.type](applyTime(state, context), event, context);
  return clearResolvedAddressError(shareLastGuidance(clearOutdatedGuidance(nextState, state)));
}

/** After the address of a leg is replaced, the navigation app still leads to the old one. */
function clearOutdatedGuidance(state, previousState) {
  if (!state.lastGuidance || state.jobs === previousState.jobs) return state;
  const { jobId, leg } = state.lastGuidance;
  const address = selectJob(state, jobId)?.[leg]?.address;
  const previousAddress = selectJob(previousState, jobId)?.[leg]?.address;
  const isReplaced = address && previousAddress && !isSameAddress(address, previousAddress);
  return isReplaced ? { ...state, lastGuidance: null } : state;
}

/** Guidance to a building also serves the next stop in it. */
function shareLastGuidance(state) {
  const stop = selectCurrentStop(state);
  if (!isLastGuidedBuilding(state, stop) || state.lastGuidance.jobId === stop.jobId) return state;
  return { ...state, lastGuidance: { jobId: stop.jobId, leg: stop.leg } };
}

function clearResolvedAddressError(state) {
  if (!state.addressNotFoundJobId) return state;
  const job = selectJob(state, state.addressNotFoundJobId);
  const leg = job && getCurrentLeg(job);
  const isStillMissing = leg && leg === job.missingAddressLeg && !job[leg];
  return isStillMissing ? state : { ...state, addressNotFoundJobId: null };
}
