import { formatDay } from "@/jobs/work-day";
import {
  formatBackup,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MEGABYTES,
  parseBackup
} from "@/ledger/backup-file";
import { formatCsv } from "@/ledger/format-csv";
import { getMonth, listYearMonths } from "@/ledger/ledger-dates";
import { mergeEntries } from "@/ledger/merge-entries";

/** Backup, restore and CSV export. A failed action resolves to `{ error }`, a LedgerError. */
export function createLedgerFiles({ services, i18n }, monthStorage) {
  const { files, clock } = services;

  function shareFile(file) {
    return files.shareTextFile(file).then(
      () => ({}),
      () => ({ error: { code: "shareFailed" } })
    );
  }

  /** Refuses a year with an unreadable month, because the file may go into a tax return. */
  async function shareCsv(year) {
    const months = listYearMonths(year);
    const [unreadableMonth] = await monthStorage.loadMonths(months);
    if (unreadableMonth) return { error: { code: "monthUnreadable", month: unreadableMonth } };
    const { entriesByMonth } = monthStorage.store.getState();
    const entries = months.flatMap((month) => entriesByMonth[month]);
    const text = formatCsv(entries, i18n.t);
    return shareFile({ fileName: `gotjang-ledger-${year}.csv`, mimeType: "text/csv", text });
  }

  /** Shares every readable month, and then reports an unreadable one as an error. */
  async function shareBackup() {
    const storedMonths = await monthStorage.listStoredMonths();
    if (!storedMonths) return { error: { code: "storageUnreadable" } };
    const [unreadableMonth] = await monthStorage.loadMonths(storedMonths);
    const entries = monthStorage.listLoadedEntries();
    if (entries.length === 0 && !unreadableMonth) return { error: { code: "nothingToBackUp" } };
    const createdAt = clock.getTime();
    const result = await shareFile({
      fileName: `gotjang-ledger-${formatDay(createdAt)}.json`,
      mimeType: "application/json",
      text: formatBackup(entries, createdAt)
    });
    if (result.error || !unreadableMonth) return result;
    return { error: { code: "backupIncomplete", month: unreadableMonth } };
  }

  async function readPickedFile() {
    try {
      const file = await files.pickFile();
      if (!file) return {};
      if (file.sizeBytes > MAX_BACKUP_BYTES) {
        return { error: { code: "backupTooLarge", limit: MAX_BACKUP_MEGABYTES } };
      }
      return { text: await file.readText() };
    } catch {
      return { error: { code: "fileUnreadable" } };
    }
  }

  // An entry can have moved to any month since the backup, so a merge needs every stored month.
  async function loadMergeMonths(backupEntries) {
    const storedMonths = await monthStorage.listStoredMonths();
    if (!storedMonths) return { error: { code: "storageUnreadable" } };
    const months = [
      ...new Set([...storedMonths, ...backupEntries.map(({ date }) => getMonth(date))])
    ];
    const [month] = await monthStorage.loadMonths(months);
    return month ? { error: { code: "monthUnreadable", month } } : { months };
  }

  /**
   * Lets the rider pick a file and writes nothing. Resolves to `{ backup }`, with the counts that
   * `restoreBackup(backup)` would give, or to `{}` when the picker was cancelled.
   */
  async function pickBackup() {
    const { error: readError, text } = await readPickedFile();
    if (text === undefined) return { error: readError };
    const { error, entries, createdAt } = parseBackup(text);
    if (error) return { error };
    const { error: loadError } = await loadMergeMonths(entries);
    if (loadError) return { error: loadError };
    const merge = mergeEntries(monthStorage.listLoadedEntries(), entries);
    return { backup: { ...merge, entries, createdAt } };
  }

  async function restoreBackup({ entries }) {
    const { error, months } = await loadMergeMonths(entries);
    if (error) return { error };
    return monthStorage.updateEntries(
      months,
      (localEntries) => mergeEntries(localEntries, entries).entries
    );
  }

  return { shareCsv, shareBackup, pickBackup, restoreBackup };
}
