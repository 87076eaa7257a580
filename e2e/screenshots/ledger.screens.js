import { formatBackup } from "@/ledger/backup-file";

import {
  createDrivingEntry,
  createEntry,
  createExpense,
  createImportedEntry,
  createStoredLedger
} from "../../dev/testing/ledger-entries";
import { captureState } from "../support/capture-state";
import {
  expectDaysRead,
  getField,
  LEDGER_TIME,
  pickBackupFile,
  selectTab,
  startImport
} from "../support/ledger-actions";

const dayEntries = [
  createImportedEntry({ amount: 98_500, orderCount: 21 }),
  createImportedEntry({ sourceApp: "coupang", amount: 57_500, orderCount: 13 }),
  createExpense({ note: "엔진오일도 같이 교환" }),
  createDrivingEntry()
];
const lossEntries = [
  ...dayEntries,
  createExpense({ date: "2027-01-05", category: "maintenance", amount: 1_250_000 }),
  createEntry({ date: "2027-02-10", amount: 2_900_000 }),
  createEntry({ date: "2027-03-10", amount: 3_400_000 })
];
const settings = { monthlyGoal: 3_500_000, taxRate: 0.033, feeRate: 0.03 };
const empty = { time: LEDGER_TIME, path: "/ledger" };
const demo = { ...empty, hasDemoData: true, settings };
const oneDay = { ...empty, storedValues: createStoredLedger(dayEntries), settings };
const loss = { ...oneDay, storedValues: createStoredLedger(lossEntries) };
const editor = { ...empty, path: "/ledger-entry" };
const storedEditor = { ...oneDay, path: `/ledger-entry?id=${dayEntries[2].id}&date=2027-01-21` };
const backup = { ...oneDay, path: "/ledger-backup" };

const showSummary = (phone) => selectTab(phone, "ledger:views.summary");
const showYear = (phone) => selectTab(phone, "ledger:views.year");
const selectDay = ({ page }) => page.getByRole("button", { name: "1월 21일" }).click();

captureState("ledger/empty", empty);
captureState("ledger/calendar", demo, selectDay);
captureState(
  "ledger/day",
  { ...oneDay, beforeCapture: (page) => page.getByText(/^86 ?km$/).scrollIntoViewIfNeeded() },
  selectDay
);
captureState("ledger/unreadable", { ...empty, state: { storage: { "ledger:2027-01": "{" } } });

const summaryOptionsByName = {
  summary: demo,
  "summary-no-goal": { ...oneDay, settings: { monthlyGoal: 0 } },
  "summary-goal-reached": { ...demo, settings: { monthlyGoal: 1_500_000 } },
  "summary-no-days-left": { ...demo, settings: { ...settings, workDaysPerMonth: 15 } },
  "summary-negative": loss
};
for (const [name, options] of Object.entries(summaryOptionsByName)) {
  captureState(`ledger/${name}`, options, showSummary);
}

captureState("ledger/year", demo, async (phone) => {
  await showYear(phone);
  await phone.getButton("ledger:header.previous.year").click();
  await phone.page.getByRole("button", { name: /^8월,/ }).click();
});
captureState("ledger/year-negative", loss, showYear);

captureState("ledger/editor-expense", storedEditor);
captureState(
  "ledger/editor-income",
  { ...oneDay, path: "/ledger-entry?date=2027-01-21" },
  (phone) => selectTab(phone, "ledger:types.income")
);
captureState("ledger/editor-driving", editor, async (phone) => {
  await selectTab(phone, "ledger:types.driving");
  await getField(phone, "ledger:editor.distance").fill("86.4");
});
captureState("ledger/editor-errors", { ...editor, isSetUpPerLanguage: true }, async (phone) => {
  await getField(phone, "ledger:editor.amount").fill("12,00");
  await getField(phone, "ledger:editor.note").fill("비 오는 날 ".repeat(30));
  await phone.getButton("common:action.save").click();
});
captureState("ledger/editor-discard", storedEditor, async (phone) => {
  await getField(phone, "ledger:editor.amount").fill("99999999");
  await phone.getButton("common:action.back").click();
});
captureState("ledger/editor-delete", storedEditor, (phone) =>
  phone.getButton("ledger:editor.deleteEntry").click()
);

captureState("ledger/settings", { ...oneDay, path: "/ledger-settings" });
captureState("ledger/settings-section", {
  ...oneDay,
  path: "/settings",
  beforeCapture: (page) =>
    page.getByText("3.3%").evaluate((element) => element.scrollIntoView({ block: "center" }))
});

const incomeRows = [
  { date: "2027-01-22", amount: 62_900, orderCount: 17 },
  { date: "2027-01-21", amount: 81_400, orderCount: 22 },
  { date: "2027-01-20", amount: 99_900, orderCount: 27 },
  { date: "2027-01-19", amount: 74_000, orderCount: 20 }
];
const reviewLedger = createStoredLedger([
  ...dayEntries,
  createImportedEntry({ ...incomeRows[2], sourceApp: "coupang" }),
  createEntry({ date: "2027-01-19", category: "coupang", amount: 70_000 })
]);

async function readIncome(phone) {
  await phone.simulate("coupang.update", { incomeRows });
  await startImport(phone, "coupang");
  await phone.simulate("coupang.showIncomePage");
  await expectDaysRead(phone, incomeRows.length);
}

captureState("ledger/import", { ...empty, path: "/ledger-import" });
captureState("ledger/import-permission", {
  ...empty,
  path: "/ledger-import",
  state: { accessibility: "off" }
});
captureState("ledger/import-reading", empty, readIncome);
captureState("ledger/import-review", { ...empty, storedValues: reviewLedger }, async (phone) => {
  await readIncome(phone);
  await phone.simulate("openApp", "gotjang");
});
captureState("ledger/import-nothing-found", empty, async (phone) => {
  await startImport(phone, "baemin");
  await phone.simulate("openApp", "gotjang");
});

const backupText = formatBackup(lossEntries, LEDGER_TIME);
captureState("ledger/backup", backup);
captureState("ledger/restore", backup, (phone) => pickBackupFile(phone, backupText));
captureState("ledger/restore-refused", backup, (phone) =>
  pickBackupFile(phone, backupText.slice(0, 500))
);
