import { createEntry, createExpense, createStoredLedger } from "../dev/testing/ledger-entries";
import {
  expectDaysRead,
  getField,
  LEDGER_TIME,
  pickBackupFile,
  returnToGotjang,
  selectTab,
  startImport
} from "./support/ledger-actions";
import { expect, test } from "./support/test";

const OPTIONS = { path: "/ledger", time: LEDGER_TIME };

async function addEntry(phone, type, amountText) {
  await phone.getButton("ledger:header.newEntry").click();
  await selectTab(phone, `ledger:types.${type}`);
  await getField(phone, "ledger:editor.amount").pressSequentially(amountText);
  await phone.getButton("common:action.save").click();
}

async function saveSettings(phone, textsByField) {
  await phone.page.getByRole("button", { name: /^(월 목표 정하기|하루 목표)/ }).click();
  for (const [field, text] of Object.entries(textsByField)) {
    await getField(phone, `ledger:settings.${field}`).fill(text);
  }
  await phone.getButton("common:action.save").click();
}

async function listEntries(phone) {
  return Object.values((await phone.getFeatureState("ledger")).entriesByMonth).flat();
}

test("acceptance check 12: an empty ledger offers Add entry", async ({ openPhone }) => {
  const phone = await openPhone({ ...OPTIONS, language: "en" });
  await expect(phone.page.getByText("No entries in January")).toBeVisible();
  await phone.page.getByRole("button", { name: "Add entry" }).click();
  await expect(getField(phone, "ledger:editor.amount")).toBeFocused();
});

test("acceptance check 10: Summary shows the estimated net", async ({ openPhone }) => {
  const phone = await openPhone(OPTIONS);
  await addEntry(phone, "income", "3000000");
  await addEntry(phone, "expense", "400,000원");
  await selectTab(phone, "ledger:views.summary");

  await saveSettings(phone, { taxRate: "3.3", feeRate: "3", monthlyGoal: "3500000" });
  await expect(phone.page.getByText("2,411,000원")).toBeVisible();
  await expect(phone.page.getByRole("img", { name: "목표 달성률 69%" })).toBeVisible();

  await saveSettings(phone, { feeRate: "0" });
  await expect(phone.page.getByText("2,501,000원")).toBeVisible();
});

test("an entry saved with a double tap exists once after a restart", async ({ openPhone }) => {
  const phone = await openPhone(OPTIONS);
  await phone.getButton("ledger:header.newEntry").click();
  await phone.getButton("ledger:editor.quickAmounts.10000").click();
  await phone.getButton("common:action.save").dblclick();
  await expect.poll(() => listEntries(phone)).toHaveLength(1);

  await phone.open("/ledger");
  await expect(phone.page.getByRole("button", { name: "주유, −10,000원" })).toHaveCount(1);
});

test("an entry is edited and deleted", async ({ openPhone }) => {
  const storedValues = createStoredLedger([createExpense({ date: "2027-01-22" })]);
  const phone = await openPhone({ ...OPTIONS, storedValues });
  await phone.page.getByRole("button", { name: "주유, −12,000원" }).click();
  await getField(phone, "ledger:editor.amount").fill("１５０００");
  await phone.getButton("common:action.back").click();
  await phone.getButton("forms:discard.cancel").click();
  await phone.getButton("common:action.save").click();

  await phone.page.getByRole("button", { name: "주유, −15,000원" }).click();
  await phone.getButton("ledger:editor.deleteEntry").click();
  await phone.getButton("common:action.delete").click();
  await expect(phone.page.getByText("1월 내역이 없어요")).toBeVisible();
});

test("importing again replaces a day instead of adding it", async ({ openPhone }) => {
  const phone = await openPhone(OPTIONS);
  const { page } = phone;
  await startImport(phone, "coupang");
  await page.getByRole("button", { name: "수입 보기" }).click();
  await expectDaysRead(phone, 4);
  await page.getByRole("button", { name: "더 보기" }).click();
  await expectDaysRead(phone, 7);
  await returnToGotjang(phone);
  expect(await listEntries(phone)).toEqual([]);
  await phone.getButton("ledger:import.save", { count: 7 }).click();
  await expect(page.getByText("+62,900원")).toBeVisible();

  const [todayRow, ...earlierRows] = (await phone.simulate("coupang.getState")).incomeRows;
  const incomeRows = [{ ...todayRow, amount: 70_000 }, ...earlierRows];
  await phone.simulate("coupang.update", { incomeRows, incomePageIndex: 0 });
  await startImport(phone, "coupang");
  await expectDaysRead(phone, 4);
  await returnToGotjang(phone);
  await expect(page.getByText("이전 62,900원")).toBeVisible();
  await expect(page.getByText("그대로", { exact: true })).toHaveCount(3);
  await phone.getButton("ledger:import.save", { count: 1 }).click();

  await expect(page.getByText("+70,000원")).toBeVisible();
  expect(await listEntries(phone)).toHaveLength(7);
});

test("a backup saved again on Windows restores on a new phone, once", async ({ openPhone }) => {
  const entries = [createEntry({ date: "2019-04-01" }), createExpense({ note: "엔진오일" })];
  const backupOptions = { ...OPTIONS, path: "/ledger-backup" };
  const oldPhone = await openPhone({ ...backupOptions, storedValues: createStoredLedger(entries) });
  await oldPhone.getButton("ledger:backup.share").click();
  await expect.poll(() => oldPhone.getRecords("sharedFiles")).toHaveLength(1);
  const [{ text }] = await oldPhone.getRecords("sharedFiles");

  const newPhone = await openPhone(backupOptions);
  await pickBackupFile(newPhone, `\ufeff${text.replaceAll("\n", "\r\n")}`);
  await newPhone.getButton("ledger:backup.restore").click();
  await expect(newPhone.page.getByText("내역 2건을 복원했어요.")).toBeVisible();
  expect(await listEntries(newPhone)).toEqual(expect.arrayContaining(entries));

  await pickBackupFile(newPhone, text);
  await expect(newPhone.page.getByText(newPhone.t("ledger:backup.upToDate"))).toBeVisible();
});

test("the Year view exports a CSV file in which a formula is text", async ({ openPhone }) => {
  const storedValues = createStoredLedger([createExpense({ note: "=1+1" })]);
  const phone = await openPhone({ ...OPTIONS, storedValues });
  await selectTab(phone, "ledger:views.year");
  await phone.page.getByRole("button", { name: "CSV로 내보내기" }).click();
  await expect
    .poll(() => phone.getRecords("sharedFiles"))
    .toMatchObject([{ text: expect.stringMatching(/^\ufeff날짜,.*\r\n2027-01-21,.*,"'=1\+1"$/) }]);
});
