import { hasCoordinates } from "@/geo/calculate-distance";
import { selectJob, selectOpenStops } from "@/jobs/select-stops";

const RETRY_DELAY_MS = 30_000;

/** Geocodes each open stop once, and again after a failure or a reconnection. */
export function createStopLocator(runtime, tracker) {
  const { services, deviceStatus, guidance, withErrorReporting } = runtime;
  /** The address objects that were sent to the geocoder. A corrected address is a new object. */
  let requestedAddresses = new WeakSet();

  /** The address of the job's other leg, which tells the region when the position is unknown. */
  function getNearbyAddress({ jobId, leg }) {
    const job = selectJob(tracker.getState(), jobId);
    return job?.[leg === "pickup" ? "delivery" : "pickup"]?.address ?? null;
  }

  const locateStop = withErrorReporting(async (stop) => {
    requestedAddresses.add(stop.address);
    const location = await guidance
      .geocodeAddress(stop.address, getNearbyAddress(stop))
      .catch(() => retryAfterDelay(stop));
    if (location) tracker.dispatch({ type: "stopLocated", stop, location });
  });

  async function retryAfterDelay(stop) {
    await services.device.waitForDelay(RETRY_DELAY_MS);
    requestedAddresses.delete(stop.address);
    if (deviceStatus.store.getState().isOnline) locateOpenStops();
  }

  function locateOpenStops() {
    selectOpenStops(tracker.getState())
      .filter((stop) => stop.address && !hasCoordinates(stop))
      .filter((stop) => !requestedAddresses.has(stop.address))
      .forEach(locateStop);
  }

  function handleStatusChange({ isOnline }, previousStatus) {
    if (!isOnline || previousStatus.isOnline) return;
    requestedAddresses = new WeakSet();
    locateOpenStops();
  }

  function start() {
    locateOpenStops();
    return [
      tracker.store.subscribe(locateOpenStops),
      deviceStatus.store.subscribe(handleStatusChange)
    ];
  }

  return { start, getNearbyAddress };
}
