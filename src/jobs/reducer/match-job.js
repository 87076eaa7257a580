import { hasAddress, isJobOpen } from "@/jobs/job";

/** After a job ended in Gotjang, the delivery app shows it until the rider ends it there too. */
const UNREPORTED_END_MATCH_MS = 45 * 60_000;
/** A job's screen can stay in the tree behind the completion dialog. */
const REPORTED_END_MATCH_MS = 30_000;

export function canMatchScreens(job, time) {
  if (isJobOpen(job)) return true;
  if (job.state === "rejected" || job.endReason === "timeout") return false;
  const matchDuration = job.isEndReported ? REPORTED_END_MATCH_MS : UNREPORTED_END_MATCH_MS;
  return time - job.updatedAt < matchDuration;
}

/** The jobs of `app` that `screen` can belong to: the one displayed last, open ones, the rest. */
export function listCandidateJobs(state, app, screen, { time }) {
  const getRank = (job) => {
    if (job.id === state.displayedJobIds[app]) return 0;
    return isJobOpen(job) ? 1 : 2;
  };
  return state.jobs
    .filter((job) => job.sourceApp === app && canMatchScreens(job, time))
    .filter((job) => isCompatible(job.orderCode, screen.orderCode))
    .sort((first, second) => getRank(first) - getRank(second));
}

/** Two optional keys are compatible unless both are known and differ. */
export function isCompatible(firstKey, secondKey) {
  return firstKey === null || secondKey === null || firstKey === secondKey;
}

/** The address of the leg that a "pickup" or "delivery" screen shows, or null. */
export function getLegAddress(screen) {
  return screen.kind === "pickup" ? screen.pickupAddress : screen.deliveryAddress;
}

/** False for a half-drawn screen, which could belong to any job. */
export function identifiesOrder(screen) {
  return (screen.orderCode ?? getLegAddress(screen) ?? screen.storeKey) !== null;
}

/** The job that a leg screen shows: by order code, by address, else one waiting for the address. */
export function findShownJob(candidates, screen) {
  const leg = screen.kind;
  const isAtLeg = (job) => leg === "delivery" || (isJobOpen(job) && job.reportedLeg !== "delivery");
  return (
    candidates.find((job) => screen.orderCode !== null && job.orderCode === screen.orderCode) ??
    candidates.find((job) => isAtLeg(job) && showsJob(screen, job, candidates)) ??
    (identifiesOrder(screen) ? findWaitingJob(candidates.filter(isJobOpen), screen) : null)
  );
}

/** A job that the screen repeats after the job has left that leg. */
export function findEarlierJob(candidates, screen, { time }) {
  const isRecent = (job) =>
    isJobOpen(job) ||
    job.reportedLeg !== "delivery" ||
    time - job.updatedAt < REPORTED_END_MATCH_MS;
  return candidates.find((job) => isRecent(job) && showsJob(screen, job, candidates)) ?? null;
}

function showsJob(screen, job, candidates) {
  const address = getLegAddress(screen);
  if (address) return hasAddress(job, screen.kind, address) && isSameStore(job, screen);
  if (screen.storeKey !== null) return job.storeKey === screen.storeKey;
  return candidates.length === 1;
}

/** Two stores can share a building. An address that no store's screen supplied decides alone. */
function isSameStore(job, screen) {
  return (
    screen.kind === "delivery" ||
    job.pickup.source !== "screen" ||
    isCompatible(job.storeKey, screen.storeKey)
  );
}

function findWaitingJob(openJobs, screen) {
  const leg = screen.kind;
  const sameStoreJobs = openJobs.filter((job) => job.storeKey === screen.storeKey);
  const compatibleJobs = openJobs.filter((job) => isCompatible(job.storeKey, screen.storeKey));
  const isWaiting = (job) => !job[leg] && (leg === "delivery" || job.state === "to_pickup");
  // The customer can change the address after the offer.
  const hasUnconfirmedAddress = (job) =>
    job[leg]?.source === "offer" && job.reportedLeg !== leg && job.reportedLeg !== "delivery";
  const isOnlyJob = compatibleJobs.length === 1 && getLegAddress(screen) !== null;
  return (
    sameStoreJobs.find(isWaiting) ??
    compatibleJobs.find(isWaiting) ??
    (isOnlyJob ? compatibleJobs.find(hasUnconfirmedAddress) : null) ??
    null
  );
}
