import { router } from "expo-router";

/** Edits the entry `id`, or without one creates an entry on `date`. */
export function openEntryEditor({ id, date }) {
  router.navigate({ pathname: "/ledger-entry", params: id ? { id, date } : { date } });
}

export function openIncomeImport() {
  router.navigate("/ledger-import");
}

export function openLedgerBackup() {
  router.navigate("/ledger-backup");
}

/** `field` names the setting that receives the focus. */
export function openLedgerSettings(field) {
  router.navigate({ pathname: "/ledger-settings", params: { field } });
}
