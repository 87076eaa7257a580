import { createMissingAddressCheck } from "@/jobs/create-missing-address-check";
import { createStableScreenCheck } from "@/jobs/create-stable-screen-check";
import { listCancellableJobs, listJobsEndedWhenIdle } from "@/jobs/reducer/apply-end-screen";

/** A waiting screen also shows while an app loads its running job. */
const IDLE_CONFIRMATION_MS = 5000;

/** Returns the handler that applies a captured screen to the jobs and runs what follows. */
export function createScreenHandler(runtime, { tracker, jobGuidance, timer }) {
  const { services, notices } = runtime;
  const checkMissingAddress = createMissingAddressCheck(runtime, tracker);
  const checkIdleScreen = createStableScreenCheck(runtime, {
    durationMs: IDLE_CONFIRMATION_MS,
    getKey: ({ app, screen }) => (screen.isIdle && hasJobsEndedWhenIdle(app) ? app : null),
    onStable: endMissedJobs
  });
  const previousKinds = {};

  function getContext() {
    return { time: services.clock.getTime() };
  }

  function hasJobsEndedWhenIdle(app) {
    return listJobsEndedWhenIdle(tracker.getState(), app, getContext()).length > 0;
  }

  function endMissedJobs(app) {
    tracker.dispatch({ type: "idleConfirmed", app });
    return jobGuidance.launchCurrentStop({ isAutomatic: true });
  }

  function reportCancellation(app, screen) {
    const jobCount = listCancellableJobs(tracker.getState(), app, screen, getContext()).length;
    if (jobCount === 0) return;
    const messageKey = jobCount === 1 ? "notices:jobCancelled" : "notices:unknownJobCancelled";
    notices.showNotice({ messageKey, tone: "warning" });
  }

  return function handleScreen({ app, screen }) {
    const isNewCancellation = screen.kind === "cancelled" && previousKinds[app] !== "cancelled";
    previousKinds[app] = screen.kind;
    if (isNewCancellation) reportCancellation(app, screen);

    tracker.dispatch({ type: "screenCaptured", app, screen });
    checkMissingAddress({ app, screen });
    checkIdleScreen({ app, screen });
    if (canBeCovered(screen)) jobGuidance.launchCurrentStop({ isAutomatic: true });
    if (screen.kind === "offer") {
      jobGuidance.cancelAutomaticRequest();
      timer.scheduleOfferExpiry();
    }
  };
}

/** Guidance never covers an offer, a chat or any other screen that the rider is reading. */
function canBeCovered({ kind, offerOutcome, isIdle }) {
  return !["offer", "income", "other"].includes(kind) || offerOutcome !== null || isIdle;
}
