import { millisecondsInHour } from "date-fns/constants";

import { isJobOpen } from "@/jobs/job";
import { OFFER_TIMEOUT_MS } from "@/jobs/reducer/apply-offer-screen";
import { cancelJob, setOffer } from "@/jobs/reducer/job-state";
import { canMatchScreens } from "@/jobs/reducer/match-job";
import { selectJob } from "@/jobs/select-stops";

export const UNDO_TIMEOUT_MS = 2 * 60_000;
/** After a delivery, a next stop in the same building needs no guidance for this long. */
const SAME_VISIT_MS = 2 * 60_000;
/** A job without progress for this long was finished or dropped while nothing was observed. */
const JOB_TIMEOUT_MS = 4 * millisecondsInHour;

/** Applies everything that happens by time alone. It runs before every event. */
export function applyTime(state, context) {
  return [expireOffers, expireUndo, expireLastGuidance, expireOpenJobs, changeWorkDay].reduce(
    (nextState, applyStep) => applyStep(nextState, context),
    state
  );
}

function expireOffers(state, { time }) {
  return Object.entries(state.offers)
    .filter(([, offer]) => offer && time - offer.seenAt >= OFFER_TIMEOUT_MS)
    .reduce((nextState, [app]) => setOffer(nextState, app, null), state);
}

function expireUndo(state, { time }) {
  if (!state.undoableJobId) return state;
  const job = selectJob(state, state.undoableJobId);
  return job && time - job.updatedAt < UNDO_TIMEOUT_MS ? state : { ...state, undoableJobId: null };
}

function expireLastGuidance(state, { time }) {
  const job = selectJob(state, state.lastGuidance?.jobId);
  if (!job || isJobOpen(job)) return state;
  const isRiderAtBuilding =
    state.lastGuidance.leg === "delivery" && time - job.updatedAt < SAME_VISIT_MS;
  return isRiderAtBuilding ? state : { ...state, lastGuidance: null };
}

function expireOpenJobs(state, context) {
  return state.jobs
    .filter((job) => isJobOpen(job) && context.time - job.updatedAt >= JOB_TIMEOUT_MS)
    .reduce((nextState, job) => cancelJob(nextState, job, "timeout", context), state);
}

/** A job that ends in this step stays until the next one, so that its end is stored. */
function changeWorkDay(state, { time, workDay }) {
  const jobs = state.jobs.filter(
    (job) => job.workDay === workDay || canMatchScreens(job, time) || job.updatedAt === time
  );
  if (workDay === state.workDay && jobs.length === state.jobs.length) return state;
  return { ...state, workDay, jobs };
}
