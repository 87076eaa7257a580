import { getCurrentLeg, isJobOpen } from "@/jobs/job";
import { getLegAddress } from "@/jobs/reducer/match-job";
import { selectJob } from "@/jobs/select-stops";

/** Long enough for a slow screen to finish drawing. */
const MISSING_ADDRESS_TIMEOUT_MS = 4000;

/** Reports, once per leg, a screen that should hold an address and still holds none. */
export function createMissingAddressCheck(runtime, tracker) {
  const { services, screenMonitor, notices, withErrorReporting } = runtime;
  const appsBeingChecked = new Set();

  return withErrorReporting(async ({ app, screen }) => {
    const job = findJobMissingAddress(tracker.getState(), app, screen);
    if (!job || appsBeingChecked.has(app)) return;

    appsBeingChecked.add(app);
    await services.device.waitForDelay(MISSING_ADDRESS_TIMEOUT_MS);
    appsBeingChecked.delete(app);
    const capture = await screenMonitor.captureApp(app);
    if (!capture || findJobMissingAddress(tracker.getState(), app, capture.screen)?.id !== job.id) {
      return;
    }
    tracker.dispatch({ type: "addressNotFound", jobId: job.id });
    notices.showNotice({
      messageKey: "notices:addressNotFound",
      tone: "warning",
      shouldNotify: true
    });
  });
}

function findJobMissingAddress(state, app, screen) {
  const job = findJobExpectingAddress(state, app, screen);
  const leg = job && getCurrentLeg(job);
  return leg && !job[leg] && job.missingAddressLeg !== leg ? job : null;
}

function findJobExpectingAddress(state, app, screen) {
  if (screen.isAddressExpected && !getLegAddress(screen)) {
    const job = selectJob(state, state.displayedJobIds[app]);
    return job && getCurrentLeg(job) === screen.kind ? job : null;
  }
  // After a larger layout change, the screen that follows an acceptance is not recognized at all.
  const isUnrecognized = screen.kind === "other" && !screen.isIdle && !screen.offerOutcome;
  const openJobs = state.jobs.filter((job) => job.sourceApp === app && isJobOpen(job));
  return isUnrecognized && openJobs.length === 1 && !openJobs[0].reportedLeg ? openJobs[0] : null;
}
