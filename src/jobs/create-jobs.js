import { findDeliveryApp } from "@/delivery-apps/delivery-apps";
import { createJobGuidance } from "@/jobs/create-job-guidance";
import { createJobHistory } from "@/jobs/create-job-history";
import { createJobStorage } from "@/jobs/create-job-storage";
import { createJobTimer } from "@/jobs/create-job-timer";
import { createJobTracker } from "@/jobs/create-job-tracker";
import { createScreenHandler } from "@/jobs/create-screen-handler";
import { createStopLocator } from "@/jobs/create-stop-locator";
import { selectStopToLaunch } from "@/jobs/select-guidance";
import { selectCurrentStop } from "@/jobs/select-stops";

/** "Done" replaces "Pickup Complete" under the rider's finger. */
export const DOUBLE_TAP_INTERVAL_MS = 700;

/** The rider's jobs: follows the delivery apps' screens and takes the rider's actions. */
export function createJobs(runtime) {
  const { services, settings, screenMonitor, appSwitcher, notices } = runtime;
  const jobStorage = createJobStorage(runtime);
  const tracker = createJobTracker(runtime, jobStorage);
  const history = createJobHistory(runtime, tracker, jobStorage);
  const stopLocator = createStopLocator(runtime, tracker);
  const jobGuidance = createJobGuidance(runtime, { tracker, history, stopLocator });
  const timer = createJobTimer(runtime, { tracker, history, jobStorage });
  const handleScreen = createScreenHandler(runtime, { tracker, jobGuidance, timer });
  let stopCompletedAt = -Infinity;

  /** Applies a tap, then opens the current stop or the delivery app that will reveal it. */
  async function dispatchAndGuide(event) {
    const previousStopId = selectCurrentStop(tracker.getState())?.id;
    tracker.dispatch(event);
    const stop = selectCurrentStop(tracker.getState());
    if (!stop || stop.address) return jobGuidance.launchCurrentStop({ isAutomatic: false });
    if (stop.id !== previousStopId || event.type === "routeStarted") await requestAddress(stop);
  }

  /** Whether a tap now would be the second half of a double tap that completed a stop. */
  function isDoubleTap() {
    return Math.abs(services.clock.getTime() - stopCompletedAt) < DOUBLE_TAP_INTERVAL_MS;
  }

  /** "Pickup Complete" or "Done". */
  async function completeStop({ jobId, leg }) {
    if (isDoubleTap()) return;
    stopCompletedAt = services.clock.getTime();
    await dispatchAndGuide({ type: "stopCompleted", jobId, leg });
  }

  async function requestAddress({ sourceApp }) {
    if (sourceApp === "scan") return notices.showNotice({ messageKey: "notices:scanNextAddress" });
    notices.showNotice({ messageKey: "notices:addressPending" });
    await appSwitcher.openDeliveryApp(sourceApp);
  }

  function addScannedAddress({ address, leg, packageName }) {
    const sourceApp = findDeliveryApp(packageName) ?? "scan";
    tracker.dispatch({ type: "addressScanned", sourceApp, leg, address });
    if (selectStopToLaunch(tracker.getState())) {
      return jobGuidance.launchCurrentStop({ isAutomatic: false });
    }
    notices.showNotice({ messageKey: "notices:addressSaved", tone: "success" });
  }

  async function finishOnArrival({ jobId, sourceApp }) {
    const awaitsHandover = settings.store.getState().phoneMode === "single" && sourceApp !== "scan";
    tracker.dispatch({ type: "arrived", jobId, awaitsHandover });
    notices.showNotice({
      messageKey: "notices:arrived",
      tone: "success",
      action: { labelKey: "notices:undo", onPress: undoFinish }
    });
    if (awaitsHandover) await appSwitcher.openDeliveryApp(sourceApp);
    else await jobGuidance.launchCurrentStop({ isAutomatic: true });
  }

  function undoFinish() {
    return dispatchAndGuide({ type: "finishUndone" });
  }

  function deleteJob(job) {
    jobGuidance.cancelRequest();
    return history.deleteJob(job);
  }

  function deleteAddresses() {
    jobGuidance.cancelRequest();
    tracker.clear();
    return jobStorage.deleteDays(() => true);
  }

  function start() {
    return [
      ...stopLocator.start(),
      ...jobGuidance.start(),
      ...timer.start(),
      screenMonitor.subscribe(handleScreen)
    ];
  }

  return {
    store: tracker.store,
    load: tracker.load,
    start,
    deleteAddresses,

    completeStop,
    isDoubleTap,
    finishJob: (jobId) => dispatchAndGuide({ type: "jobFinished", jobId }),
    cancelJob: (jobId) => dispatchAndGuide({ type: "jobCancelled", jobId }),
    activateJob: (jobId) => dispatchAndGuide({ type: "jobActivated", jobId }),
    correctAddress: (correction) => dispatchAndGuide({ type: "addressCorrected", ...correction }),
    undoFinish,
    addScannedAddress,
    openGuidance: (stop) => (stop.address ? jobGuidance.openGuidance(stop) : requestAddress(stop)),

    setRouteOrder: (stopIds) => tracker.dispatch({ type: "routeOrdered", stopIds }),
    startRoute: (stopIds) => dispatchAndGuide({ type: "routeStarted", stopIds }),
    stopRoute: () => tracker.dispatch({ type: "routeStopped" }),

    finishOnArrival,
    getAwaitedApp: () => tracker.getState().awaitedApp,

    listWorkDays: history.listWorkDays,
    loadWorkDay: jobStorage.loadWorkDay,
    summarizeStoredAddresses: history.summarizeStoredAddresses,
    deleteJob
  };
}
