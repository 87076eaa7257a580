import { isJobOpen, transitionJob } from "@/jobs/job";
import { cancelJob, finishJob, replaceJob, setDisplayedJob } from "@/jobs/reducer/job-state";
import { isCompatible, listCandidateJobs } from "@/jobs/reducer/match-job";
import { selectJob } from "@/jobs/select-stops";

/** In these apps the rider opens any order, past ones included, from a list. */
export const ORDER_LIST_APPS = ["insung"];

export function applyCompletedScreen(state, app, screen, context) {
  const job = findCompletedJob(state, app, screen, context);
  const nextState = setDisplayedJob(state, app, null);
  if (!job) return nextState;

  const reportedJob = {
    ...(job.state === "to_pickup" ? transitionJob(job, "to_delivery", context) : job),
    fee: screen.fee ?? job.fee,
    isEndReported: true,
    updatedAt: context.time
  };
  const reportedState = { ...replaceJob(nextState, reportedJob), undoableJobId: null };
  return awaitNextOrder(
    isJobOpen(job) ? finishJob(reportedState, reportedJob, "app", context) : reportedState,
    app
  );
}

export function applyCancelledScreen(state, app, screen, context) {
  const jobs = listCancellableJobs(state, app, screen, context);
  if (jobs.length !== 1) return state;
  const reportedJob = { ...jobs[0], isEndReported: true, updatedAt: context.time };
  const reportedState = setDisplayedJob(replaceJob(state, reportedJob), app, null);
  return awaitNextOrder(cancelJob(reportedState, reportedJob, "app", context), app);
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
  const displayedJobId = state.displayedJobIds[app];
  if (!displayedJobId) return null;
  const candidates = listStoreCandidates(state, app, screen, context).filter(
    (job) => !job.isEndReported
  );
  const displayedJob = candidates.find((job) => job.id === displayedJobId);
  if (ORDER_LIST_APPS.includes(app)) return displayedJob;

  // The next order's pickup screen can be drawn before the completion dialog.
  const pickedUpJobs = candidates.filter((job) => job.state !== "to_pickup");
  if (pickedUpJobs.includes(displayedJob)) return displayedJob;
  return pickedUpJobs.length === 1 ? pickedUpJobs[0] : null;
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
