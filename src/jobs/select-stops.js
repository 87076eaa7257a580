import { getCurrentLeg, isJobOpen, LEGS } from "@/jobs/job";

/**
 * One leg of a job, as screens, overlays, the route and the relay see it.
 *
 * @typedef {object} Stop
 * @property {string} id
 * @property {string} jobId
 * @property {"pickup" | "delivery"} leg
 * @property {string} sourceApp
 * @property {string} workDay
 * @property {number | null} fee
 * @property {object | null} address A `parseAddress` result; null until the delivery app shows it.
 * @property {number | null} lat
 * @property {number | null} lng
 * @property {number | null} receivedAt
 * @property {boolean} isFinished
 */

export function buildStopId(jobId, leg) {
  return `${jobId}:${leg}`;
}

/** @returns {Stop} */
export function buildStop(job, leg) {
  const destination = job[leg];
  return {
    id: buildStopId(job.id, leg),
    jobId: job.id,
    leg,
    sourceApp: job.sourceApp,
    workDay: job.workDay,
    fee: job.fee,
    address: destination?.address ?? null,
    lat: destination?.lat ?? null,
    lng: destination?.lng ?? null,
    receivedAt: destination?.receivedAt ?? null,
    isFinished: leg === "pickup" ? job.state !== "to_pickup" : !isJobOpen(job)
  };
}

export function listJobStops(job) {
  return LEGS.map((leg) => buildStop(job, leg));
}

export function selectJob(state, jobId) {
  return state.jobs.find((job) => job.id === jobId) ?? null;
}

export function selectCurrentStop(state) {
  const job = selectJob(state, state.activeJobId);
  return job && buildStop(job, getCurrentLeg(job));
}

/** In visiting order: the rider's route, then the active job, then the others, oldest first. */
export function selectOpenStops(state) {
  const { stopIds } = state.route;
  const getRank = (stop) => {
    const routeIndex = stopIds.indexOf(stop.id);
    if (routeIndex >= 0) return routeIndex;
    return stop.jobId === state.activeJobId ? stopIds.length : stopIds.length + 1;
  };
  return state.jobs
    .filter(isJobOpen)
    .flatMap(listJobStops)
    .filter((stop) => !stop.isFinished)
    .sort((first, second) => getRank(first) - getRank(second));
}

/** Stops that have an address, newest first. */
export function selectTodayStops(state) {
  return state.jobs
    .filter((job) => job.workDay === state.workDay || isJobOpen(job))
    .flatMap(listJobStops)
    .filter((stop) => stop.address)
    .reverse()
    .sort((first, second) => second.receivedAt - first.receivedAt);
}

export function selectTodayTotals(state) {
  const doneJobs = state.jobs.filter(
    (job) => job.workDay === state.workDay && job.state === "done"
  );
  return {
    doneCount: doneJobs.length,
    feeTotal: doneJobs.reduce((total, job) => total + (job.fee ?? 0), 0)
  };
}
