import { formatBackup, MAX_BACKUP_BYTES } from "@/ledger/backup-file";

import {
  createDrivingEntry,
  createEntry,
  createExpense,
  createImportedEntry,
  listStoredEntries
} from "../../../dev/testing/ledger-entries";
import { startLedgerPhone } from "../../../dev/testing/start-ledger-phone";

const entries = [
  createImportedEntry({ date: "2018-03-01", orderCount: 20 }),
  createExpense({ date: "2026-12-31", note: "엔진오일 🛵" }),
  createDrivingEntry()
];
const backupFile = { name: "backup.json", text: formatBackup(entries, 0) };
const damagedMonthState = { storage: { "ledger:2026-05": "{" } };

function pickBackup(phone, fileToPick) {
  phone.simulator.setState({ fileToPick });
  return phone.perform(phone.runtime.ledger.pickBackup);
}

async function restoreBackup(phone, file) {
  const { backup } = await pickBackup(phone, file);
  return phone.perform(() => phone.runtime.ledger.restoreBackup(backup));
}

describe("backup", () => {
  test("carries every month to another phone", async () => {
    const oldPhone = await startLedgerPhone(entries);
    await oldPhone.perform(oldPhone.runtime.ledger.shareBackup);
    const [{ fileName, text }] = oldPhone.simulator.records.sharedFiles;
    const newPhone = await startLedgerPhone();
    await restoreBackup(newPhone, { name: fileName, text });

    expect(fileName).toBe("gotjang-ledger-2027-01-22.json");
    expect(listStoredEntries(newPhone)).toEqual(entries);
  });

  test("shares the readable months and names an unreadable one", async () => {
    const phone = await startLedgerPhone(entries, { state: damagedMonthState });
    const { error } = await phone.perform(phone.runtime.ledger.shareBackup);
    expect(error).toEqual({ code: "backupIncomplete", month: "2026-05" });
    expect(JSON.parse(phone.simulator.records.sharedFiles[0].text).entries).toHaveLength(3);
  });

  test.each([
    ["an empty ledger", [], {}, "nothingToBackUp"],
    ["storage that cannot be read", entries, { areStorageReadsFailing: true }, "storageUnreadable"]
  ])("shares no file for %s", async (_, storedEntries, state, code) => {
    const phone = await startLedgerPhone(storedEntries);
    phone.simulator.setState(state);
    expect(await phone.perform(phone.runtime.ledger.shareBackup)).toEqual({ error: { code } });
    expect(phone.simulator.records.sharedFiles).toEqual([]);
  });
});

describe("restore", () => {
  test("counts the changes and writes nothing before confirmation", async () => {
    const phone = await startLedgerPhone([entries[0]]);
    const { backup } = await pickBackup(phone, backupFile);
    expect(backup).toMatchObject({ addedCount: 2, updatedCount: 0, keptCount: 1 });
    expect(listStoredEntries(phone)).toEqual([entries[0]]);
  });

  test("adds nothing the second time", async () => {
    const phone = await startLedgerPhone();
    await restoreBackup(phone, backupFile);
    await restoreBackup(phone, backupFile);
    expect(listStoredEntries(phone)).toEqual(entries);
  });

  test("does not double an entry that has since moved to a month that is not loaded", async () => {
    const movedEntry = { ...entries[1], date: "2022-07-07", updatedAt: entries[1].updatedAt + 1 };
    const phone = await startLedgerPhone([movedEntry]);
    await restoreBackup(phone, backupFile);
    expect(listStoredEntries(phone)).toEqual([entries[0], movedEntry, entries[2]]);
  });

  test("does not double a day that this phone has imported again", async () => {
    const reimported = createImportedEntry({ date: "2018-03-01", updatedAt: Date.UTC(2027, 0, 9) });
    const phone = await startLedgerPhone([reimported]);
    await restoreBackup(phone, backupFile);
    expect(listStoredEntries(phone)).toEqual([reimported, entries[1], entries[2]]);
  });

  test("keeps an entry that was saved while the confirmation was open", async () => {
    const phone = await startLedgerPhone();
    const { backup } = await pickBackup(phone, backupFile);
    await phone.perform(() => phone.runtime.ledger.saveEntry(createEntry()));
    await phone.perform(() => phone.runtime.ledger.restoreBackup(backup));
    expect(listStoredEntries(phone)).toHaveLength(4);
  });

  test("changes nothing when the write fails", async () => {
    const phone = await startLedgerPhone([entries[2]], { state: { isStorageFailing: true } });
    const result = await restoreBackup(phone, backupFile);
    await phone.perform(() => phone.simulator.setState({ isStorageFailing: false }), 60_000);
    expect(result).toEqual({ error: { code: "writeFailed" } });
    expect(listStoredEntries(phone)).toEqual([entries[2]]);
  });

  test("is refused while a stored month is unreadable", async () => {
    const phone = await startLedgerPhone([], { state: damagedMonthState });
    const { error } = await pickBackup(phone, backupFile);
    expect(error).toEqual({ code: "monthUnreadable", month: "2026-05" });
  });

  test("refuses an oversized file", async () => {
    const phone = await startLedgerPhone();
    const { error } = await pickBackup(phone, { ...backupFile, sizeBytes: MAX_BACKUP_BYTES + 1 });
    expect(error).toEqual({ code: "backupTooLarge", limit: 32 });
  });

  test("reports nothing when the picker is cancelled", async () => {
    expect(await pickBackup(await startLedgerPhone(), null)).toEqual({});
  });
});

describe("CSV export", () => {
  test("holds only the entries of the year", async () => {
    const phone = await startLedgerPhone(entries);
    await phone.perform(() => phone.runtime.ledger.shareCsv("2026"));
    const [{ fileName, text }] = phone.simulator.records.sharedFiles;
    expect(fileName).toBe("gotjang-ledger-2026.csv");
    expect(text.split("\r\n").slice(1)).toEqual([
      "2026-12-31,지출,주유,,12000,,,직접 입력,엔진오일 🛵"
    ]);
  });

  test("is refused for a year with an unreadable month", async () => {
    const phone = await startLedgerPhone(entries, { state: damagedMonthState });
    const { error } = await phone.perform(() => phone.runtime.ledger.shareCsv("2026"));
    expect(error).toEqual({ code: "monthUnreadable", month: "2026-05" });
  });
});

test("exports no address after a delivery and an import", async () => {
  const phone = await startLedgerPhone();
  const { ledger } = phone.runtime;
  const [{ pickup, delivery }] = await phone.acceptOffer("coupang");
  await phone.perform(phone.simulator.coupang.completePickup);
  await phone.perform(() => ledger.incomeImport.startReading("coupang"));
  await phone.perform(phone.simulator.coupang.showIncomePage);
  await phone.perform(() => ledger.incomeImport.saveRows(["2027-01-22"]));
  await phone.perform(ledger.shareBackup);
  await phone.perform(() => ledger.shareCsv("2027"));

  const { sharedFiles } = phone.simulator.records;
  expect(sharedFiles).toHaveLength(2);
  for (const { text } of sharedFiles) {
    expect(text).toContain("2027-01-22");
    expect(text).not.toMatch(new RegExp(`${pickup.road}|${delivery.road}|${pickup.district}`));
  }
});
