import * as fc from "fast-check";

import { getImportKey } from "@/ledger/entry";
import { mergeEntries } from "@/ledger/merge-entries";

import { createEntry, createImportedEntry } from "../../../dev/testing/ledger-entries";

test("keeps identical manual entries that have different IDs", () => {
  const [local, backup] = [createEntry(), createEntry()];
  expect(mergeEntries([local], [backup])).toEqual({
    entries: [local, backup],
    addedCount: 1,
    updatedCount: 0,
    keptCount: 0
  });
});

test("keeps an edit that was made after the backup", () => {
  const backup = createEntry({ updatedAt: 1 });
  const local = { ...backup, date: "2027-03-01", updatedAt: 2 };
  expect(mergeEntries([local], [backup])).toMatchObject({ entries: [local], keptCount: 1 });
});

test("takes the later version from the backup", () => {
  const local = createEntry({ updatedAt: 1 });
  const backup = { ...local, amount: 5000, updatedAt: 2 };
  expect(mergeEntries([local], [backup])).toMatchObject({ entries: [backup], updatedCount: 1 });
});

test("keeps the later of two imports of one app and date", () => {
  const earlier = createImportedEntry({ updatedAt: 1 });
  const later = createImportedEntry({ updatedAt: 2 });
  expect(mergeEntries([later], [earlier])).toMatchObject({ entries: [later], keptCount: 1 });
  expect(mergeEntries([earlier], [later])).toMatchObject({ entries: [later], updatedCount: 1 });
});

test("keeps imports of one date from different apps", () => {
  const backup = createImportedEntry({ sourceApp: "coupang" });
  expect(mergeEntries([createImportedEntry()], [backup]).entries).toHaveLength(2);
});

test("never yields two entries with one ID or one import key", () => {
  const entryArbitrary = fc.record({
    id: fc.constantFrom("a", "b", "c", "d"),
    date: fc.constantFrom("2027-01-01", "2027-02-01"),
    source: fc.constantFrom("manual", "import"),
    updatedAt: fc.nat(3)
  });
  const ledgerArbitrary = fc.uniqueArray(entryArbitrary, { selector: ({ id }) => id });
  fc.assert(
    fc.property(ledgerArbitrary, ledgerArbitrary, (localEntries, backupEntries) => {
      const { entries } = mergeEntries(localEntries, backupEntries);
      const keys = entries.flatMap((entry) => [entry.id, getImportKey(entry)]).filter(Boolean);
      expect(new Set(keys).size).toBe(keys.length);
    })
  );
});
