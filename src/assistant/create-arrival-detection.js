import { calculateDistanceMeters, hasCoordinates } from "@/geo/calculate-distance";
import { selectCurrentStop, selectJob } from "@/jobs/select-stops";
import { clamp } from "@/math/clamp";

const ARRIVAL_RADIUS_METERS = 50;
const MAX_ACCURACY_METERS = 50;
const MIN_POLL_INTERVAL_MS = 3000;
const MAX_POLL_INTERVAL_MS = 30_000;
/** 90 km/h: no rider reaches the stop between two polls. */
const MAX_SPEED_METERS_PER_MS = 0.025;

/** Polls the position during a job, and finishes the job at its delivery address. */
export function createArrivalDetection(runtime) {
  const { services, settings, deviceStatus, screenMonitor, position, jobs } = runtime;
  /** Identifies the running poll loop; a loop ends when this changes. */
  let currentPoll = null;

  function getStopToTrack() {
    const isLocationGranted = deviceStatus.store.getState().locationPermission === "granted";
    const shouldTrack = isLocationGranted && screenMonitor.isTrackingJobs();
    return shouldTrack ? selectCurrentStop(jobs.store.getState()) : null;
  }

  function canFinishOnArrival(stop) {
    const job = selectJob(jobs.store.getState(), stop.jobId);
    return stop.leg === "delivery" && hasCoordinates(stop) && !job.isArrivalIgnored;
  }

  const pollPosition = runtime.withErrorReporting(async (poll, stop) => {
    while (currentPoll === poll) {
      const fix = await position.refreshPosition();
      if (currentPoll !== poll) return;
      const distanceMeters =
        fix && canFinishOnArrival(stop) ? calculateDistanceMeters(fix, stop) : Infinity;
      const hasArrived =
        distanceMeters <= ARRIVAL_RADIUS_METERS && fix.accuracyMeters <= MAX_ACCURACY_METERS;
      const shouldFinish =
        hasArrived && !jobs.getAwaitedApp() && !(await screenMonitor.isOfferShown());
      if (shouldFinish && currentPoll === poll) return jobs.finishOnArrival(stop);
      await services.device.waitForDelay(calculatePollInterval(distanceMeters));
    }
  });

  function updatePoll() {
    const stop = getStopToTrack();
    const stopKey = stop && `${stop.id} ${stop.lat} ${stop.lng}`;
    if (stopKey === (currentPoll?.stopKey ?? null)) return;
    currentPoll = stop && { stopKey };
    if (stop) pollPosition(currentPoll, stop);
  }

  function start() {
    updatePoll();
    return [
      ...[jobs, settings, deviceStatus].map(({ store }) => store.subscribe(updatePoll)),
      () => (currentPoll = null)
    ];
  }

  return { start };
}

function calculatePollInterval(distanceMeters) {
  const travelTimeMs = Math.round(distanceMeters / MAX_SPEED_METERS_PER_MS);
  return clamp(travelTimeMs, MIN_POLL_INTERVAL_MS, MAX_POLL_INTERVAL_MS);
}
