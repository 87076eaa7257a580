import { READ_TIMEOUT_MS } from "@/ledger/create-income-import";

import { getNoticeKey } from "../../../dev/testing/job-queries";
import { createImportedEntry, listStoredEntries } from "../../../dev/testing/ledger-entries";
import { startLedgerPhone } from "../../../dev/testing/start-ledger-phone";

function getImportState(phone) {
  return phone.runtime.ledger.incomeImport.store.getState();
}

function listReadDates(phone) {
  return getImportState(phone).rows.map(({ date }) => date);
}

function startReading(phone, app) {
  return phone.perform(() => phone.runtime.ledger.incomeImport.startReading(app));
}

async function readPages(phone, app, pageIndexes) {
  await startReading(phone, app);
  for (const pageIndex of pageIndexes) {
    await phone.perform(() => phone.simulator[app].showIncomePage(pageIndex));
  }
  await phone.perform(() => phone.simulator.openApp("gotjang"));
}

function saveRows(phone, dates = listReadDates(phone)) {
  return phone.perform(() => phone.runtime.ledger.incomeImport.saveRows(dates));
}

describe("reading", () => {
  test("opens the delivery app and says which screen to go to", async () => {
    const phone = await startLedgerPhone();
    await startReading(phone, "baemin");
    expect(phone.simulator.getState().foregroundPackage).toBe("com.woowahan.bros");
    expect(getNoticeKey(phone)).toBe("ledger:import.instructions.baemin");
  });

  test("collects each row once as the rider scrolls, and writes nothing", async () => {
    const phone = await startLedgerPhone();
    await readPages(phone, "coupang", [0, 1, 0]);
    expect(getImportState(phone).rows).toEqual(phone.simulator.coupang.getState().incomeRows);
    expect(listStoredEntries(phone)).toEqual([]);
  });

  test("reports progress in a notice whose action returns to the review", async () => {
    const phone = await startLedgerPhone();
    await startReading(phone, "coupang");
    await phone.perform(phone.simulator.coupang.showIncomePage);
    expect(phone.runtime.notices.store.getState().notice.params).toEqual({ count: 4 });

    await phone.perform(phone.runtime.notices.runNoticeAction);
    expect(phone.simulator.getState().foregroundPackage).toBe("app.gotjang");
    expect(getImportState(phone).status).toBe("review");
  });

  test("observes only that app with the master switch off, and none after the return", async () => {
    const phone = await startLedgerPhone([], { settings: { isAssistantEnabled: false } });
    await startReading(phone, "baemin");
    expect(phone.simulator.getState().observedPackages).toEqual(["com.woowahan.bros"]);

    await phone.perform(() => phone.simulator.openApp("gotjang"));
    expect(phone.simulator.getState().observedPackages).toEqual([]);
  });

  test("stops after the timeout", async () => {
    const phone = await startLedgerPhone();
    await startReading(phone, "coupang");
    await phone.advance(READ_TIMEOUT_MS);
    await phone.perform(phone.simulator.coupang.showIncomePage);
    expect(getImportState(phone)).toMatchObject({ status: "review", rows: [] });
    expect(getNoticeKey(phone)).toBe("ledger:import.timeoutNotice");
  });

  test("restarts the timeout with each new row", async () => {
    const phone = await startLedgerPhone();
    await startReading(phone, "coupang");
    await phone.advance(READ_TIMEOUT_MS / 2);
    await phone.perform(phone.simulator.coupang.showIncomePage, READ_TIMEOUT_MS - 1000);
    expect(getImportState(phone).status).toBe("reading");
  });

  test("keeps the rows when the rider goes back for more", async () => {
    const phone = await startLedgerPhone();
    await readPages(phone, "coupang", [0]);
    await readPages(phone, "coupang", [1]);
    expect(listReadDates(phone)).toHaveLength(7);
  });

  test("does not start when the app is not installed", async () => {
    const phone = await startLedgerPhone();
    phone.simulator.setAppInstalled("baemin", false);
    await startReading(phone, "baemin");
    expect(getImportState(phone).status).toBe("idle");
    expect(getNoticeKey(phone)).toBe("notices:appNotInstalled");
  });

  test("ignores the zeros that Baemin shows while loading", async () => {
    const phone = await startLedgerPhone();
    await startReading(phone, "baemin");
    await phone.perform(phone.simulator.baemin.showIncomePage, 300);
    expect(listReadDates(phone)).toEqual([]);
  });

  test("dates Baemin's tabs by the day that began at 06:00", async () => {
    const phone = await startLedgerPhone([], { time: Date.parse("2027-01-01T05:30:00+09:00") });
    await readPages(phone, "baemin", [0, 1]);
    expect(listReadDates(phone)).toEqual(["2026-12-31", "2026-12-30"]);
  });
});

describe("saving", () => {
  test("puts rows without a year on both sides of New Year", async () => {
    const phone = await startLedgerPhone([], { time: Date.parse("2027-01-02T12:00:00+09:00") });
    await readPages(phone, "coupang", [0]);
    await saveRows(phone);
    const dates = listStoredEntries(phone).map(({ date }) => date);
    expect(dates.sort()).toEqual(["2026-12-30", "2026-12-31", "2027-01-01", "2027-01-02"]);
  });

  test("writes only the selected dates", async () => {
    const phone = await startLedgerPhone();
    await readPages(phone, "baemin", [0, 1]);
    await saveRows(phone, ["2027-01-21"]);
    const [, yesterdayRow] = phone.simulator.baemin.getState().incomeRows;
    expect(listStoredEntries(phone)).toMatchObject([
      { ...yesterdayRow, type: "income", source: "import", sourceApp: "baemin" }
    ]);
  });

  test("writes each day once when confirmed twice at once", async () => {
    const phone = await startLedgerPhone();
    await readPages(phone, "coupang", [0]);
    const confirm = () => phone.runtime.ledger.incomeImport.saveRows(listReadDates(phone));
    await phone.perform(() => Promise.all([confirm(), confirm()]));
    expect(listStoredEntries(phone)).toHaveLength(4);
  });

  test("replaces the same app and date, keeping its note and the other app's entry", async () => {
    const previous = createImportedEntry({ date: "2027-01-22", amount: 1000, note: "폭설" });
    const otherApp = createImportedEntry({ date: "2027-01-22", sourceApp: "coupang" });
    const phone = await startLedgerPhone([previous, otherApp]);
    await readPages(phone, "baemin", [0]);
    await saveRows(phone);
    const [todayRow] = phone.simulator.baemin.getState().incomeRows;
    expect(listStoredEntries(phone)).toMatchObject([
      { ...todayRow, id: previous.id, note: "폭설" },
      otherApp
    ]);
  });
});
