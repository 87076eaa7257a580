import {
  createDestination,
  getCurrentLeg,
  isJobOpen,
  transitionJob,
  updateDestination
} from "@/jobs/job";
import {
  advanceRoute,
  cancelJob,
  completePickup,
  finishJob,
  replaceJob,
  updateJobs
} from "@/jobs/reducer/job-state";
import { buildStopId, selectCurrentStop, selectJob } from "@/jobs/select-stops";

/** A second tap, or a tap after the delivery app moved on, names a finished leg and is ignored. */
export function applyStopCompleted(state, { jobId, leg }, context) {
  const job = selectJob(state, jobId);
  if (!job || getCurrentLeg(job) !== leg) return state;
  const nextState = { ...state, awaitedApp: null };
  return leg === "pickup"
    ? completePickup(nextState, jobId, context)
    : finishJob(nextState, job, "rider", context);
}

/** Finishes a job from either leg. */
export function applyJobFinished(state, { jobId }, context) {
  const job = selectJob(state, jobId);
  if (!job || !isJobOpen(job)) return state;
  const pickedUpJob = transitionJob(job, "to_delivery", context);
  return finishJob({ ...state, awaitedApp: null }, pickedUpJob, "rider", context);
}

export function applyFinishUndone(state, _, context) {
  const job = selectJob(state, state.undoableJobId);
  if (!job) return state;
  const changes = { endReason: null, isArrivalIgnored: true };
  const reopenedJob = transitionJob(job, "to_delivery", context, changes);
  return {
    ...replaceJob(state, reopenedJob),
    activeJobId: job.id,
    route: moveToFront(state.route, reopenedJob),
    undoableJobId: null,
    awaitedApp: null
  };
}

export function applyJobCancelled(state, { jobId }, context) {
  const job = selectJob(state, jobId);
  return job ? cancelJob(state, job, "rider", context) : state;
}

export function applyJobDeleted(state, { jobId }) {
  return advanceRoute({ ...state, jobs: state.jobs.filter((job) => job.id !== jobId) });
}

export function applyJobActivated(state, { jobId }) {
  const job = selectJob(state, jobId);
  if (!job || !isJobOpen(job)) return state;
  return {
    ...replaceJob(state, clearGuided(job)),
    activeJobId: jobId,
    route: { ...moveToFront(state.route, job), isStarted: false },
    awaitedApp: null,
    lastGuidance: null
  };
}

export function applyAddressCorrected(state, { jobId, leg, address }, context) {
  const job = selectJob(state, jobId);
  if (!job || !isJobOpen(job)) return state;
  const destination = {
    ...createDestination(address, "rider", context),
    replacedAddress: job[leg]?.replacedAddress ?? job[leg]?.address ?? null
  };
  const isCurrentStop = jobId === state.activeJobId && leg === getCurrentLeg(job);
  return {
    ...replaceJob(state, { ...job, [leg]: destination, updatedAt: context.time }),
    ...(isCurrentStop && { awaitedApp: null, lastGuidance: null })
  };
}

/** A running route keeps running only when the new order keeps the leg in progress first. */
export function applyRouteOrdered(state, { stopIds }) {
  const isStarted = state.route.isStarted && stopIds[0] === selectCurrentStop(state)?.id;
  return { ...state, route: { stopIds, isStarted } };
}

/** Every stop of the route gets guidance in turn, also one that was guided before. */
export function applyRouteStarted(state, { stopIds }) {
  return advanceRoute({
    ...updateJobs(state, (job) => (isJobOpen(job) ? clearGuided(job) : job)),
    route: { stopIds, isStarted: true },
    awaitedApp: null,
    lastGuidance: null
  });
}

export function applyRouteStopped(state) {
  return { ...state, route: { ...state.route, isStarted: false } };
}

/** Makes the current stop of `job` the first of the rider's order, if there is an order. */
function moveToFront(route, job) {
  if (route.stopIds.length === 0) return route;
  const stopId = buildStopId(job.id, getCurrentLeg(job));
  return { ...route, stopIds: [stopId, ...route.stopIds.filter((id) => id !== stopId)] };
}

function clearGuided(job) {
  return updateDestination(job, getCurrentLeg(job), { isGuided: false });
}
