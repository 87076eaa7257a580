import { getImportKey } from "@/ledger/entry";

/**
 * Merges a backup into the ledger. Of two entries with the same ID, or imported for the same app
 * and date, the one changed later stays; on a tie, the local one. The three counts add up to
 * `backupEntries.length`.
 */
export function mergeEntries(localEntries, backupEntries) {
  const latestById = keepLatest([...localEntries, ...backupEntries], ({ id }) => id);
  const entries = keepLatest(latestById, (entry) => getImportKey(entry) ?? entry.id);

  const localSet = new Set(localEntries);
  const localKeys = new Set(localEntries.flatMap((entry) => [entry.id, getImportKey(entry)]));
  localKeys.delete(null);
  const restoredEntries = entries.filter((entry) => !localSet.has(entry));
  const updatedCount = restoredEntries.filter(
    (entry) => localKeys.has(entry.id) || localKeys.has(getImportKey(entry))
  ).length;
  return {
    entries,
    addedCount: restoredEntries.length - updatedCount,
    updatedCount,
    keptCount: backupEntries.length - restoredEntries.length
  };
}

function keepLatest(entries, getKey) {
  const latestByKey = new Map();
  for (const entry of entries) {
    const key = getKey(entry);
    const latest = latestByKey.get(key);
    if (!latest || entry.updatedAt > latest.updatedAt) latestByKey.set(key, entry);
  }
  return [...latestByKey.values()];
}
