import {
  createAcceptedJob,
  createDestination,
  hasAddress,
  isJobOpen,
  transitionJob,
  updateDestination
} from "@/jobs/job";
import { addJobs, removeFromRoute, replaceJob } from "@/jobs/reducer/job-state";
import { isCurrentStopGuided } from "@/jobs/select-guidance";

/** A pickup scanned this soon after a lone delivery belongs to the same order. */
const SAME_ORDER_SCAN_MS = 5 * 60_000;

/** `sourceApp` is the delivery app that was scanned, or "scan" for any other app. */
export function applyScannedAddress(state, { sourceApp, leg, address }, context) {
  const openJobs = state.jobs.filter((job) => job.sourceApp === sourceApp && isJobOpen(job));
  if (openJobs.some((job) => isRepeatedScan(job, leg, address))) return state;

  const destination = createDestination(address, "rider", context);
  const waitingJob = findWaitingJob(state, openJobs, leg, context);
  if (!waitingJob) {
    const newJob = createAcceptedJob({ sourceApp, [leg]: destination }, context);
    const job = leg === "pickup" ? newJob : transitionJob(newJob, "to_delivery", context);
    return activateWhenIdle(addJobs(state, [job]), job, state);
  }

  const job = { ...waitingJob, [leg]: destination, updatedAt: context.time };
  if (leg === "delivery" || job.state === "to_pickup") {
    return activateWhenIdle(replaceJob(state, job), job, state);
  }
  // The delivery was scanned first, so the job starts again from its pickup.
  const restartedJob = updateDestination({ ...job, state: "to_pickup" }, "delivery", {
    isGuided: false
  });
  return removeFromRoute(replaceJob(state, restartedJob), job.id, "delivery");
}

/** A store that the rider has already left can be the pickup of a new order. */
function isRepeatedScan(job, leg, address) {
  return hasAddress(job, leg, address) && (leg === "delivery" || job.state === "to_pickup");
}

function findWaitingJob(state, openJobs, leg, { time }) {
  const canTakePickup = (job) =>
    job.state === "to_pickup" ||
    (job.sourceApp === "scan" && time - job.createdAt < SAME_ORDER_SCAN_MS);
  const waitingJobs = openJobs.filter(
    (job) => !job[leg] && (leg === "delivery" || canTakePickup(job))
  );
  return (
    waitingJobs.find((job) => job.id === state.displayedJobIds[job.sourceApp]) ??
    waitingJobs.find((job) => job.id === state.activeJobId && job.state === "to_delivery") ??
    waitingJobs.at(-1)
  );
}

function activateWhenIdle(state, job, stateBeforeScan) {
  if (isCurrentStopGuided(stateBeforeScan) || state.route.isStarted) return state;
  return { ...state, activeJobId: job.id, awaitedApp: null };
}
