import { addHours } from "date-fns/addHours";
import { startOfHour } from "date-fns/startOfHour";

import { OFFER_TIMEOUT_MS } from "@/jobs/reducer/apply-offer-screen";
import { UNDO_TIMEOUT_MS } from "@/jobs/reducer/apply-time";
import { createTimer } from "@/runtime/create-timer";
import { subscribeToChange } from "@/state/subscribe-to-change";

/** Lets timeouts, the work day change and the 90-day expiry happen when no other event arrives. */
export function createJobTimer(runtime, { tracker, history, jobStorage }) {
  const { services, settings, deviceStatus, geocoder, withErrorReporting } = runtime;
  const hourTimer = createTimer(runtime);
  const undoTimer = createTimer(runtime);
  const offerTimer = createTimer(runtime);

  function applyTime() {
    tracker.dispatch({ type: "timePassed" });
  }

  // A work day starts on the hour.
  function scheduleNextHour() {
    const time = services.clock.getTime();
    hourTimer.schedule(addHours(startOfHour(time), 1) - time, () => {
      scheduleNextHour();
      applyTime();
    });
  }

  function scheduleUndoExpiry(undoableJobId) {
    if (undoableJobId) undoTimer.schedule(UNDO_TIMEOUT_MS, applyTime);
  }

  const deleteExpiredData = withErrorReporting(async () => {
    await history.deleteExpiredJobs();
    await geocoder.deleteExpiredStreets();
  });

  // Changing the start of the work day can return to a day that has jobs.
  const handleWorkDayChange = withErrorReporting(async (workDay) => {
    tracker.dispatch({ type: "jobsLoaded", jobs: await jobStorage.loadWorkDay(workDay) });
    await deleteExpiredData();
  });

  function start() {
    scheduleNextHour();
    deleteExpiredData();
    return [
      subscribeToChange(tracker.store, (state) => state.undoableJobId, scheduleUndoExpiry),
      subscribeToChange(tracker.store, (state) => state.workDay, handleWorkDayChange),
      settings.store.subscribe(applyTime),
      // Delays do not count the time that the phone sleeps.
      deviceStatus.store.subscribe(applyTime),
      ...[hourTimer, undoTimer, offerTimer].map((timer) => timer.cancel)
    ];
  }

  return { start, scheduleOfferExpiry: () => offerTimer.schedule(OFFER_TIMEOUT_MS, applyTime) };
}
