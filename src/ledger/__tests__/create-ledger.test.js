import { MAX_ENTRIES_PER_MONTH } from "@/ledger/create-month-storage";

import {
  createEntry,
  createExpense,
  createImportedEntry,
  listStoredEntries
} from "../../../dev/testing/ledger-entries";
import { startLedgerPhone } from "../../../dev/testing/start-ledger-phone";

function saveEntries(phone, ...entries) {
  return phone.perform(() => Promise.all(entries.map(phone.runtime.ledger.saveEntry)));
}

function listStoredIds(phone) {
  return listStoredEntries(phone).map(({ id }) => id);
}

function getLedgerState(phone) {
  return phone.runtime.ledger.store.getState();
}

test("loads only the current month at start", async () => {
  const entry = createEntry();
  const phone = await startLedgerPhone([createEntry({ date: "2026-12-31" }), entry]);
  expect(getLedgerState(phone).entriesByMonth).toEqual({ "2027-01": [entry] });
});

describe("saveEntry", () => {
  test("keeps the entry across a restart", async () => {
    const phone = await startLedgerPhone();
    await saveEntries(phone, createExpense({ amount: 7000 }));
    await phone.restart();
    expect(getLedgerState(phone).entriesByMonth["2027-01"]).toMatchObject([{ amount: 7000 }]);
  });

  test("stores one entry when it is saved twice at once", async () => {
    const phone = await startLedgerPhone();
    const entry = createEntry();
    await saveEntries(phone, entry, entry);
    expect(listStoredIds(phone)).toEqual([entry.id]);
  });

  test("keeps concurrent entries and those of a month that was not loaded", async () => {
    const [stored, ...added] = [1, 2, 3].map(() => createEntry({ date: "2020-05-05" }));
    const phone = await startLedgerPhone([stored], { state: { storageDelayMs: 100 } });
    await saveEntries(phone, ...added);
    expect(listStoredIds(phone)).toEqual([stored, ...added].map(({ id }) => id));
  });

  test("leaves one copy of an entry that moves between months twice", async () => {
    const entry = createEntry();
    const phone = await startLedgerPhone([entry]);
    await saveEntries(phone, { ...entry, date: "2026-11-30" }, { ...entry, date: "2026-12-31" });
    expect(listStoredEntries(phone)).toMatchObject([{ id: entry.id, date: "2026-12-31" }]);
  });

  test.each([50, 150])(
    "leaves one copy when the process ends %d ms into a move",
    async (delayMs) => {
      const entry = createEntry();
      const phone = await startLedgerPhone([entry], { state: { storageDelayMs: 100 } });
      await phone.advance(1000);
      phone.runtime.ledger.saveEntry({ ...entry, date: "2026-12-31" });
      await phone.advance(delayMs);
      await phone.restart();
      await phone.advance(1000);
      expect(listStoredIds(phone)).toEqual([entry.id]);
    }
  );

  test("changes nothing when the write fails, even after storage recovers", async () => {
    const entry = createEntry();
    const phone = await startLedgerPhone([entry]);
    phone.simulator.setState({ isStorageFailing: true });
    const [result] = await saveEntries(phone, { ...entry, date: "2026-12-31" });
    await phone.perform(() => phone.simulator.setState({ isStorageFailing: false }), 60_000);

    expect(result).toEqual({ error: { code: "writeFailed" } });
    expect(listStoredEntries(phone)).toEqual([entry]);
    expect(getLedgerState(phone).entriesByMonth["2027-01"]).toEqual([entry]);
  });

  test("keeps a second attempt that succeeds before the failed write is retried", async () => {
    const phone = await startLedgerPhone([], { state: { isStorageFailing: true } });
    const entry = createEntry();
    await saveEntries(phone, entry);
    phone.simulator.setState({ isStorageFailing: false });
    await saveEntries(phone, entry);
    await phone.advance(60_000);
    expect(listStoredIds(phone)).toEqual([entry.id]);
  });

  test("refuses an entry above the monthly limit", async () => {
    const phone = await startLedgerPhone(
      Array.from({ length: MAX_ENTRIES_PER_MONTH }, createEntry)
    );
    const [{ error }] = await saveEntries(phone, createEntry());
    expect(error).toMatchObject({ code: "monthFull", month: "2027-01" });
    expect(listStoredIds(phone)).toHaveLength(MAX_ENTRIES_PER_MONTH);
  });

  test("gives an edit a later time than the stored version when the clock is behind", async () => {
    const entry = createEntry({ updatedAt: Date.UTC(2030, 0, 1) });
    const phone = await startLedgerPhone([entry]);
    await saveEntries(phone, entry);
    expect(listStoredEntries(phone)[0].updatedAt).toBeGreaterThan(entry.updatedAt);
  });

  test.each([
    ["amount", { amount: 1 }, "import"],
    ["date", { date: "2027-01-20" }, "manual"],
    ["app", { category: "coupang" }, "manual"]
  ])("sets the source of an imported entry whose %s changed", async (_, changes, source) => {
    const entry = createImportedEntry();
    const phone = await startLedgerPhone([entry]);
    await saveEntries(phone, { ...entry, ...changes });
    expect(listStoredEntries(phone)).toMatchObject([{ source }]);
  });
});

test("deletes only the given entry", async () => {
  const [deleted, kept] = [createEntry(), createEntry()];
  const phone = await startLedgerPhone([deleted, kept]);
  await phone.perform(() => phone.runtime.ledger.deleteEntry(deleted));
  expect(listStoredEntries(phone)).toEqual([kept]);
});

describe("a month that cannot be read", () => {
  const damagedText = '{"version":1,"data":[{"id":';
  const state = { storage: { "ledger:2026-12": damagedText } };

  test("is not overwritten, and the entry stays in its month", async () => {
    const entry = createEntry();
    const phone = await startLedgerPhone([entry], { state });
    const [result] = await saveEntries(phone, { ...entry, date: "2026-12-31" });

    expect(result).toEqual({ error: { code: "monthUnreadable", month: "2026-12" } });
    expect(phone.simulator.getState().storage["ledger:2026-12"]).toBe(damagedText);
    expect(getLedgerState(phone).entriesByMonth["2027-01"]).toEqual([entry]);
  });

  test("keeps its entries when the failure was temporary", async () => {
    const [stored, added] = [1, 2].map(() => createEntry({ date: "2026-12-31" }));
    const phone = await startLedgerPhone([stored]);
    phone.simulator.setState({ areStorageReadsFailing: true });
    await saveEntries(phone, added);
    phone.simulator.setState({ areStorageReadsFailing: false });
    await saveEntries(phone, added);

    expect(listStoredIds(phone)).toEqual([stored.id, added.id]);
    expect(getLedgerState(phone).unreadableMonths).toEqual([]);
  });

  test("keeps a copy of its text when the rider starts it over", async () => {
    const phone = await startLedgerPhone([], { state });
    await phone.perform(() => phone.runtime.ledger.clearUnreadableMonth("2026-12"));
    expect(getLedgerState(phone).entriesByMonth["2026-12"]).toEqual([]);
    expect(Object.values(phone.simulator.getState().storage)).toContain(damagedText);
  });

  test("is not started over once it can be read", async () => {
    const entry = createEntry({ date: "2026-12-31" });
    const phone = await startLedgerPhone([entry]);
    await phone.perform(() => phone.runtime.ledger.clearUnreadableMonth("2026-12"));
    expect(listStoredEntries(phone)).toEqual([entry]);
  });

  test("is not started over while storage itself cannot be read", async () => {
    const entry = createEntry({ date: "2026-12-31" });
    const phone = await startLedgerPhone([entry]);
    phone.simulator.setState({ areStorageReadsFailing: true });
    await phone.perform(() => phone.runtime.ledger.clearUnreadableMonth("2026-12"));
    await phone.perform(() => phone.simulator.setState({ areStorageReadsFailing: false }), 60_000);
    expect(listStoredEntries(phone)).toEqual([entry]);
  });
});

test("does not record the fee of a finished job", async () => {
  const phone = await startLedgerPhone();
  await phone.acceptOffer("baemin", { fee: 4500 });
  await phone.perform(phone.simulator.baemin.completePickup);
  await phone.perform(phone.simulator.baemin.completeDelivery);
  expect(listStoredEntries(phone)).toEqual([]);
});

test("keeps the ledger when addresses are deleted", async () => {
  const entry = createEntry();
  const phone = await startLedgerPhone([entry]);
  await phone.perform(phone.runtime.deleteAllAddresses);
  expect(listStoredEntries(phone)).toEqual([entry]);
});

test("deletes every month and the last export with all data", async () => {
  const phone = await startLedgerPhone([createEntry({ date: "2020-01-01" }), createEntry()]);
  await phone.perform(phone.runtime.ledger.shareBackup);
  await phone.perform(phone.runtime.deleteAllData);

  expect(listStoredEntries(phone)).toEqual([]);
  expect(getLedgerState(phone).entriesByMonth).toEqual({});
  expect(phone.simulator.records.sharedFiles).toEqual([]);
});
