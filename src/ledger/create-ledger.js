import { createStore } from "zustand/vanilla";

import { createIncomeImport } from "@/ledger/create-income-import";
import { createLedgerFiles } from "@/ledger/create-ledger-files";
import { createMonthStorage } from "@/ledger/create-month-storage";
import { entrySchema, getSourceAfterEdit, upsertEntry } from "@/ledger/entry";
import { getMonth } from "@/ledger/ledger-dates";

/** An action that writes resolves to `{}`, or to `{ error }` after changing nothing. */
export function createLedger(runtime) {
  const { services, jobs } = runtime;
  const monthStorage = createMonthStorage(runtime);
  const incomeImport = createIncomeImport(runtime, monthStorage);
  /** The date that the ledger shows, and the work day on which it was selected. */
  const selectionStore = createStore(() => ({ date: null, selectedOn: null }));

  function load() {
    return monthStorage.loadMonths([getMonth(jobs.store.getState().workDay)]);
  }

  function selectDate(date) {
    selectionStore.setState({ date, selectedOn: jobs.store.getState().workDay });
  }

  /**
   * Creates the entry `fields.id`, or replaces it in whichever loaded month holds it. The editor
   * chooses the ID when it opens, so saving twice leaves one entry.
   *
   * @param fields An entry without `source`, `sourceApp` and `updatedAt`.
   */
  function saveEntry(fields) {
    return monthStorage.updateEntryMonths(fields, (entries) => {
      const previousEntry = entries.find(({ id }) => id === fields.id);
      const source = getSourceAfterEdit(previousEntry, fields);
      const updatedAt = services.clock.getTime();
      // One invalid entry would make its whole month unreadable.
      return upsertEntry(entries, entrySchema.parse({ ...fields, ...source, updatedAt }));
    });
  }

  function deleteEntry({ id, date }) {
    return monthStorage.updateEntryMonths({ id, date }, (entries) =>
      entries.filter((entry) => entry.id !== id)
    );
  }

  async function reset() {
    incomeImport.cancelImport();
    selectionStore.setState(selectionStore.getInitialState());
    await monthStorage.reset();
    services.files.deleteSharedFiles();
  }

  return {
    store: monthStorage.store,
    selectionStore,
    load,
    start: () => [incomeImport.cancelImport],
    reset,
    loadMonths: monthStorage.loadMonths,
    clearUnreadableMonth: monthStorage.clearUnreadableMonth,
    selectDate,
    saveEntry,
    deleteEntry,
    incomeImport,
    ...createLedgerFiles(runtime, monthStorage)
  };
}
