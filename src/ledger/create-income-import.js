import { createStore } from "zustand/vanilla";

import { applyRows, collectRows } from "@/ledger/import-rows";
import { getMonth } from "@/ledger/ledger-dates";
import { createTimer } from "@/runtime/create-timer";

/** The delivery apps whose income screen is known. */
export const IMPORT_APP_IDS = ["baemin", "coupang"];
/** Reading stops when this long has passed without a new or changed row. */
export const READ_TIMEOUT_MS = 3 * 60_000;

const INITIAL_STATE = { status: "idle", app: null, rows: [] };

/**
 * Reads a delivery app's income screen while the rider scrolls it. `status` goes from "idle" to
 * "reading" to "review". Rows stay in memory until `saveRows`.
 */
export function createIncomeImport(runtime, monthStorage) {
  const { services, notices, appSwitcher, screenMonitor, withErrorReporting } = runtime;
  const store = createStore(() => INITIAL_STATE);
  const readTimer = createTimer(runtime);
  let unsubscribeFunctions = [];

  const returnAction = {
    labelKey: "ledger:import.returnAction",
    onPress: () => appSwitcher.openApp(services.config.applicationId)
  };

  function stopObserving() {
    readTimer.cancel();
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    unsubscribeFunctions = [];
    if (notices.store.getState().notice?.action === returnAction) notices.dismissNotice();
  }

  function finishReading() {
    stopObserving();
    store.setState({ status: "review" });
  }

  function handleTimeout() {
    finishReading();
    notices.showNotice({ messageKey: "ledger:import.timeoutNotice", action: returnAction });
  }

  function handleCapture({ screen }) {
    const previousRows = store.getState().rows;
    const rows = collectRows(previousRows, screen.incomeRows ?? []);
    if (rows === previousRows) return;
    store.setState({ rows });
    readTimer.schedule(READ_TIMEOUT_MS, handleTimeout);
    notices.showNotice({
      messageKey: "ledger:import.progressNotice",
      params: { count: rows.length },
      tone: "success",
      action: returnAction
    });
  }

  /** Rows already read from the same `app` are kept, so the rider can go back for more. */
  async function startReading(app) {
    const previousState = store.getState();
    if (previousState.status === "reading") return;
    const rows = previousState.app === app ? previousState.rows : [];
    store.setState({ status: "reading", app, rows });
    notices.showNotice({ messageKey: `ledger:import.instructions.${app}`, action: returnAction });
    readTimer.schedule(READ_TIMEOUT_MS, handleTimeout);
    unsubscribeFunctions = [
      screenMonitor.observeApp(app, handleCapture),
      services.appState.subscribe(withErrorReporting((isActive) => isActive && finishReading()))
    ];
    const didOpen = await appSwitcher.openDeliveryApp(app);
    if (didOpen || store.getState().status !== "reading") return;
    stopObserving();
    store.setState(previousState);
  }

  function cancelImport() {
    stopObserving();
    store.setState(INITIAL_STATE);
  }

  /** Writes the rows of `dates` in one transaction. Resolves to `{}` or `{ error }`. */
  function saveRows(dates) {
    const { app, rows } = store.getState();
    return monthStorage.updateEntries([...new Set(dates.map(getMonth))], (entries) =>
      applyRows({
        app,
        rows: rows.filter(({ date }) => dates.includes(date)),
        entries,
        createUuid: () => services.random.createUuid(),
        updatedAt: services.clock.getTime()
      })
    );
  }

  return { store, startReading, finishReading, cancelImport, saveRows };
}
