import { transitionJob } from "@/jobs/job";
import {
  cancelJob,
  clearAwaitedApp,
  finishJob,
  replaceJob,
  setDisplayedJob
} from "@/jobs/reducer/job-state";
import { canMatchScreens, isCompatible, listCandidateJobs } from "@/jobs/reducer/match-job";
import { selectJob } from "@/jobs/select-stops";

/** In these apps the rider opens any order, past ones included, from a list. */
export const ORDER_LIST_APPS = ["insung"];
/** No delivery is completed this soon after its screen first appears. */
const MIN_DELIVERY_DURATION_MS = 2000;

export function applyCompletedScreen(state, app, screen, context) {
  const job = findCompletedJob(state, app, screen, context);
  const nextState = setDisplayedJob(state, app, null);
  if (!job) return nextState;

  const pickedUpJob = job.state === "to_pickup" ? transitionJob(job, "to_delivery", context) : job;
  const reportedJob = { ...markEndReported(pickedUpJob, context), fee: screen.fee ?? job.fee };
  const reportedState = { ...replaceJob(nextState, reportedJob), undoableJobId: null };
  return awaitNextOrder(finishJob(reportedState, reportedJob, "app", context), app);
}

export function applyCancelledScreen(state, app, screen, context) {
  const jobs = listCancellableJobs(state, app, screen, context);
  if (jobs.length !== 1) return state;
  const reportedJob = markEndReported(jobs[0], context);
  const reportedState = setDisplayedJob(replaceJob(state, reportedJob), app, null);
  return awaitNextOrder(cancelJob(reportedState, reportedJob, "app", context), app);
}

/** An app that stays on its waiting screen has no job, so their end screens were missed. */
export function applyIdleConfirmed(state, { app }, context) {
  const endedState = listJobsEndedWhenIdle(state, app, context).reduce((nextState, job) => {
    const reportedJob = markEndReported(job, context);
    const endJob = job.state === "to_pickup" ? cancelJob : finishJob;
    return endJob(replaceJob(nextState, reportedJob), reportedJob, "app", context);
  }, state);
  return clearAwaitedApp(setDisplayedJob(endedState, app, null), app);
}

/** A job that the app has never shown is left out: its screen may just be unrecognized. */
export function listJobsEndedWhenIdle(state, app, { time }) {
  if (ORDER_LIST_APPS.includes(app)) return [];
  return state.jobs
    .filter((job) => job.sourceApp === app && job.reportedLeg !== null && !job.isEndReported)
    .filter((job) => canMatchScreens(job, time));
}

/** The jobs that a "cancelled" screen can be about. With several, none is cancelled. */
export function listCancellableJobs(state, app, screen, context) {
  const candidates = listStoreCandidates(state, app, screen, context);
  const isRepeatedScreen = candidates.some((job) => job.isEndReported && job.state === "cancelled");
  if (isRepeatedScreen) return [];
  const isIdentified = (job) =>
    !ORDER_LIST_APPS.includes(app) ||
    screen.storeKey !== null ||
    job.id === state.displayedJobIds[app];
  return candidates.filter((job) => !job.isEndReported && isIdentified(job));
}

/** A completion clears the displayed job, so capturing it again finishes no second job. */
function findCompletedJob(state, app, screen, context) {
  const displayedJob = selectJob(state, state.displayedJobIds[app]);
  if (!displayedJob || displayedJob.isEndReported) return null;
  const candidates = listStoreCandidates(state, app, screen, context).filter(
    (job) => !job.isEndReported
  );
  if (ORDER_LIST_APPS.includes(app)) return candidates.find((job) => job === displayedJob);

  // The next order's pickup or delivery screen can be drawn before the completion dialog.
  const isJustDisplayed =
    displayedJob.state === "to_delivery" &&
    context.time - displayedJob.updatedAt < MIN_DELIVERY_DURATION_MS;
  const earlierJobs = candidates.filter(
    (job) => job !== displayedJob && job.reportedLeg === "delivery"
  );
  if (isJustDisplayed && earlierJobs.length === 1) return earlierJobs[0];
  const pickedUpJobs = candidates.filter((job) => job.state !== "to_pickup");
  if (pickedUpJobs.includes(displayedJob)) return displayedJob;
  return pickedUpJobs.length === 1 ? pickedUpJobs[0] : null;
}

function markEndReported(job, { time }) {
  return { ...job, isEndReported: true, updatedAt: time };
}

function listStoreCandidates(state, app, screen, context) {
  return listCandidateJobs(state, app, screen, context).filter((job) =>
    isCompatible(job.storeKey, screen.storeKey)
  );
}

/** A delivery app decides the order of its own jobs, so guidance waits for its next screen. */
function awaitNextOrder(state, app) {
  const isNextJobInApp = selectJob(state, state.activeJobId)?.sourceApp === app;
  return { ...state, awaitedApp: isNextJobInApp && !state.route.isStarted ? app : null };
}
