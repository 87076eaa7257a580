import { hasAddress, transitionJob } from "@/jobs/job";
import { buildStopId, selectJob, selectOpenStops } from "@/jobs/select-stops";

const EMPTY_ROUTE = { stopIds: [], isStarted: false };

export function createJobState(workDay) {
  return {
    workDay,
    /** Today's jobs, open jobs, and jobs that a screen can still match. Oldest first. */
    jobs: [],
    activeJobId: null,
    route: EMPTY_ROUTE,
    undoableJobId: null,
    addressNotFoundJobId: null,
    /** By delivery app: the offer on screen. It is never stored. */
    offers: {},
    /** By delivery app: the job that it showed last. */
    displayedJobIds: {},
    /** Guidance does not open by itself until this delivery app shows its next step. */
    awaitedApp: null,
    /** The `{ jobId, leg }` that the navigation app received last. */
    lastGuidance: null
  };
}

export function addJobs(state, newJobs) {
  return {
    ...state,
    jobs: [...state.jobs, ...newJobs],
    activeJobId: state.activeJobId ?? newJobs[0].id
  };
}

/** Maps every job through `updateJob`. Returns `state` itself when no job changed. */
export function updateJobs(state, updateJob) {
  const jobs = state.jobs.map(updateJob);
  return jobs.some((job, index) => job !== state.jobs[index]) ? { ...state, jobs } : state;
}

export function replaceJob(state, newJob) {
  return updateJobs(state, (job) => (job.id === newJob.id ? newJob : job));
}

export function setOffer(state, app, offer) {
  return { ...state, offers: { ...state.offers, [app]: offer } };
}

export function setDisplayedJob(state, app, jobId) {
  return { ...state, displayedJobIds: { ...state.displayedJobIds, [app]: jobId } };
}

export function clearAwaitedApp(state, app) {
  return state.awaitedApp === app ? { ...state, awaitedApp: null } : state;
}

/** Drops finished stops from the route and picks the job that is guided next. */
export function advanceRoute(state) {
  const openStops = selectOpenStops(state);
  const stopIds = state.route.stopIds.filter((id) => openStops.some((stop) => stop.id === id));
  const route = stopIds.length > 0 ? { ...state.route, stopIds } : EMPTY_ROUTE;
  const keepsActiveJob =
    !route.isStarted && openStops.some((stop) => stop.jobId === state.activeJobId);
  const activeJobId = keepsActiveJob ? state.activeJobId : (openStops[0]?.jobId ?? null);
  return { ...state, route, activeJobId };
}

/** The delivery app hands over every order from one store in one visit. */
export function completePickup(state, jobId, context) {
  const { sourceApp, pickup, storeKey } = selectJob(state, jobId);
  const isSameVisit = (job) =>
    pickup !== null &&
    job.sourceApp === sourceApp &&
    job.storeKey === storeKey &&
    hasAddress(job, "pickup", pickup.address);
  return advanceRoute(
    updateJobs(state, (job) =>
      job.state === "to_pickup" && (job.id === jobId || isSameVisit(job))
        ? transitionJob(job, "to_delivery", context)
        : job
    )
  );
}

export function finishJob(state, job, endReason, context) {
  const finishedJob = transitionJob(job, "done", context, { endReason });
  if (finishedJob === job) return state;
  const undoableJobId = endReason === "app" ? null : job.id;
  return advanceRoute({ ...replaceJob(state, finishedJob), undoableJobId });
}

export function cancelJob(state, job, endReason, context) {
  const cancelledJob = transitionJob(job, "cancelled", context, { endReason });
  return cancelledJob === job ? state : advanceRoute(replaceJob(state, cancelledJob));
}

export function removeFromRoute(state, jobId, leg) {
  const stopIds = state.route.stopIds.filter((stopId) => stopId !== buildStopId(jobId, leg));
  return { ...state, route: { ...state.route, stopIds } };
}
