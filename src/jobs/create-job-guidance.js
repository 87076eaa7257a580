import { formatStreetAddress } from "@/address/address";
import { isAssistantRunning } from "@/assistant/is-assistant-running";
import { selectStopToLaunch, selectStopToResume } from "@/jobs/select-guidance";
import { selectCurrentStop } from "@/jobs/select-stops";
import { subscribeToChange } from "@/state/subscribe-to-change";

/** Sends stops to the navigation app on this phone, or to the paired phone. */
export function createJobGuidance(runtime, { tracker, history, stopLocator }) {
  const { guidance, relay, notices, withErrorReporting } = runtime;
  /** The `{ stop, isAutomatic }` that is being geocoded for a launch. A newer request replaces it. */
  let pendingRequest = null;

  async function requestGuidance(request, isStillNeeded) {
    const { stop } = request;
    pendingRequest = request;
    const locatedStop = await guidance.locateStop(stop, stopLocator.getNearbyAddress(stop));
    if (pendingRequest !== request) return;
    pendingRequest = null;
    if (!isStillNeeded()) return;

    tracker.dispatch({ type: "guidanceRequested", jobId: stop.jobId, leg: stop.leg });
    if (relay.isTransferActive()) transferStop(locatedStop, { shouldOpenGuidance: true });
    else await guidance.launchStop(locatedStop);
  }

  function transferStop(stop, options) {
    relay.sendStop(stop, options);
    if (stop?.address) {
      history.recordAddressUse(stop, "transfer", relay.store.getState().partner.name);
    }
  }

  /** Opens guidance to the current stop, unless that leg has had it. */
  const launchCurrentStop = withErrorReporting(({ isAutomatic }) => {
    const stop = selectStopToLaunch(tracker.getState());
    const stopKey = getStopKey(stop);
    if (!stop || stopKey === getStopKey(pendingRequest?.stop)) return;
    return requestGuidance(
      { stop, isAutomatic },
      () =>
        stopKey === getStopKey(selectStopToLaunch(tracker.getState())) &&
        (!isAutomatic || isAssistantRunning(runtime))
    );
  });

  const openGuidance = withErrorReporting((stop) =>
    requestGuidance({ stop, isAutomatic: false }, () => true)
  );

  function handleCurrentStopChange() {
    guidance.dismissBlockedStop();
    // A stop that is about to launch is transferred with that request.
    if (relay.isTransferActive() && !selectStopToLaunch(tracker.getState())) {
      transferStop(selectCurrentStop(tracker.getState()), { shouldOpenGuidance: false });
    }
  }

  /** A phone that is paired during a job takes over its guidance. */
  function handlePartnerChange() {
    const stop = selectCurrentStop(tracker.getState());
    if (!relay.isTransferActive() || !stop) return;
    transferStop(stop, { shouldOpenGuidance: stop.address !== null });
  }

  function offerResume() {
    if (!selectStopToResume(tracker.getState())) return;
    notices.showNotice({
      messageKey: "notices:destinationChanged",
      action: { labelKey: "notices:openGuidance", onPress: resumeCurrentStop }
    });
  }

  /** The current stop can change while the notice shows. */
  function resumeCurrentStop() {
    const stop = selectCurrentStop(tracker.getState());
    if (stop?.address) return openGuidance(stop);
  }

  function start() {
    const subscribeToCurrentStop = (selectKey, listener) =>
      subscribeToChange(tracker, selectKey, withErrorReporting(listener));
    return [
      subscribeToCurrentStop(getCurrentStopKey, handleCurrentStopChange),
      subscribeToCurrentStop((state) => !state.awaitedApp && getCurrentStopKey(state), offerResume),
      subscribeToChange(
        relay.store,
        (state) => state.isTransferActive && state.partner?.publicKey,
        withErrorReporting(handlePartnerChange)
      ),
      guidance.subscribeToLaunches((stop, navApp) =>
        history.recordAddressUse(stop, "navigation", navApp)
      )
    ];
  }

  function cancelRequest() {
    pendingRequest = null;
  }

  /** The next screen that guidance may cover requests the stop again. */
  function cancelAutomaticRequest() {
    if (pendingRequest?.isAutomatic && !relay.isTransferActive()) cancelRequest();
  }

  return { start, launchCurrentStop, openGuidance, cancelRequest, cancelAutomaticRequest };
}

/** Changes with the stop or its address, and not when the geocoder adds the region. */
function getStopKey(stop) {
  return stop && `${stop.id} ${stop.address && formatStreetAddress(stop.address)}`;
}

function getCurrentStopKey(state) {
  return getStopKey(selectCurrentStop(state));
}
