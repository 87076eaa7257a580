import { createStore } from "zustand/vanilla";

const MAX_POSITION_AGE_MS = 5 * 60_000;

/** The rider's last position. It is held in memory only. */
export function createPosition({ services, deviceStatus }) {
  const store = createStore(() => ({ position: null }));
  let requestInFlight = null;

  async function requestPosition() {
    const isGranted = deviceStatus.store.getState().locationPermission === "granted";
    const fix = isGranted ? await services.location.getCurrentPosition() : null;
    const position = fix && { ...fix, measuredAt: services.clock.getTime() };
    if (position || !isGranted) store.setState({ position });
    return position;
  }

  /** Resolves to a new `{ lat, lng, accuracyMeters, measuredAt }`, or null without a fix. */
  function refreshPosition() {
    requestInFlight ??= requestPosition().finally(() => {
      requestInFlight = null;
    });
    return requestInFlight;
  }

  function getRecentPosition() {
    const { position } = store.getState();
    const isRecent =
      position && services.clock.getTime() - position.measuredAt < MAX_POSITION_AGE_MS;
    return isRecent ? position : null;
  }

  return { store, refreshPosition, getRecentPosition };
}
