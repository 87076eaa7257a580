import { addHours } from "date-fns/addHours";
import { startOfHour } from "date-fns/startOfHour";

import { OFFER_TIMEOUT_MS } from "@/jobs/reducer/apply-offer-screen";
import { UNDO_TIMEOUT_MS } from "@/jobs/reducer/apply-time";

/** Lets timeouts, the work day change and the 90-day expiry happen when no other event arrives. */
export function createJobTimer(runtime, { tracker, history, jobStorage }) {
  const { services, settings, deviceStatus, geocoder, withErrorReporting } = runtime;
  const { clock, device } = services;
  let isStarted = false;
  let isOfferTimeoutScheduled = false;

  function applyTime() {
    if (isStarted) tracker.dispatch({ type: "timePassed" });
  }

  const applyTimeAfterDelay = withErrorReporting(async (delayMs) => {
    await device.waitForDelay(delayMs);
    applyTime();
  });

  // A work day starts on the hour.
  const applyTimeHourly = withErrorReporting(async () => {
    while (isStarted) {
      const time = clock.getTime();
      await applyTimeAfterDelay(addHours(startOfHour(time), 1) - time);
    }
  });

  const scheduleOfferTimeout = withErrorReporting(async () => {
    if (isOfferTimeoutScheduled) return;
    isOfferTimeoutScheduled = true;
    while (isStarted && Object.values(tracker.getState().offers).some(Boolean)) {
      await applyTimeAfterDelay(OFFER_TIMEOUT_MS);
    }
    isOfferTimeoutScheduled = false;
  });

  const deleteExpiredData = withErrorReporting(async () => {
    await history.deleteExpiredJobs();
    await geocoder.deleteExpiredStreets();
  });

  async function handleJobsChange({ workDay, undoableJobId }, previous) {
    if (undoableJobId && undoableJobId !== previous.undoableJobId) {
      applyTimeAfterDelay(UNDO_TIMEOUT_MS);
    }
    if (workDay === previous.workDay) return;
    // Changing the start of the work day can return to a day that has jobs.
    tracker.dispatch({ type: "jobsLoaded", jobs: await jobStorage.loadWorkDay(workDay) });
    await deleteExpiredData();
  }

  function start() {
    isStarted = true;
    applyTimeHourly();
    deleteExpiredData();
    return [
      tracker.store.subscribe(withErrorReporting(handleJobsChange)),
      settings.store.subscribe(applyTime),
      // Delays do not count the time that the phone sleeps.
      deviceStatus.store.subscribe(applyTime),
      () => (isStarted = false)
    ];
  }

  return { start, scheduleOfferTimeout };
}
