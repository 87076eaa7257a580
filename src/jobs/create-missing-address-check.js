import { createStableScreenCheck } from "@/jobs/create-stable-screen-check";
import { getCurrentLeg } from "@/jobs/job";
import { getLegAddress, listCandidateJobs } from "@/jobs/reducer/match-job";
import { selectJob } from "@/jobs/select-stops";

/** Long enough for a slow screen to finish drawing. */
const MISSING_ADDRESS_TIMEOUT_MS = 4000;

/** Reports, once per leg, a screen that should hold an address and still holds none. */
export function createMissingAddressCheck(runtime, tracker) {
  const { services, notices } = runtime;

  function findJobIdMissingAddress({ app, screen }) {
    const context = { time: services.clock.getTime() };
    const job = findJobExpectingAddress(tracker.getState(), app, screen, context);
    const leg = job && getCurrentLeg(job);
    return leg && !job[leg] && job.missingAddressLeg !== leg ? job.id : null;
  }

  function reportMissingAddress(jobId) {
    tracker.dispatch({ type: "addressNotFound", jobId });
    notices.showNotice({
      messageKey: "notices:addressNotFound",
      tone: "warning",
      shouldNotify: true
    });
  }

  return createStableScreenCheck(runtime, {
    durationMs: MISSING_ADDRESS_TIMEOUT_MS,
    getKey: findJobIdMissingAddress,
    onStable: reportMissingAddress
  });
}

function findJobExpectingAddress(state, app, screen, context) {
  if (screen.isAddressExpected && !getLegAddress(screen)) {
    const job = selectJob(state, state.displayedJobIds[app]);
    return job && getCurrentLeg(job) === screen.kind ? job : null;
  }
  // After a larger layout change, the screen that follows an acceptance is not recognized at all.
  if (screen.kind !== "other" || screen.isIdle || screen.offerOutcome) return null;
  const jobs = listCandidateJobs(state, app, screen, context).filter((job) => !job.isEndReported);
  return jobs.length === 1 && !jobs[0].reportedLeg ? jobs[0] : null;
}
