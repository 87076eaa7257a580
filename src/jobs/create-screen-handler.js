import { createMissingAddressCheck } from "@/jobs/create-missing-address-check";
import { listCancellableJobs } from "@/jobs/reducer/apply-end-screen";

/** Returns the handler that applies a captured screen to the jobs and runs what follows. */
export function createScreenHandler(runtime, { tracker, jobGuidance, timer }) {
  const { services, notices } = runtime;
  const checkMissingAddress = createMissingAddressCheck(runtime, tracker);
  const previousKinds = {};

  function reportCancellation(app, screen) {
    const context = { time: services.clock.getTime() };
    const jobCount = listCancellableJobs(tracker.getState(), app, screen, context).length;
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
    // Guidance never covers an offer, a chat or any other screen that the rider is reading.
    const isJobScreen = !["offer", "income", "other"].includes(screen.kind);
    if (isJobScreen || screen.offerOutcome) jobGuidance.launchCurrentStop({ isAutomatic: true });
    if (screen.kind === "offer") timer.scheduleOfferTimeout();
  };
}
