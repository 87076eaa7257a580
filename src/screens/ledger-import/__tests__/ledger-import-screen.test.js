import { screen } from "expo-router/testing-library";

import {
  createEntry,
  createExpense,
  createImportedEntry,
  listStoredEntries
} from "../../../../dev/testing/ledger-entries";
import { renderLedger } from "../../../../dev/testing/ledger-screen-actions";
import { performAndRender } from "../../../../dev/testing/render-app";

const incomeRows = [
  { date: "2027-01-21", amount: 58_000, orderCount: 15 },
  { date: "2027-01-20", amount: 44_150, orderCount: 12 },
  { date: "2027-01-19", amount: 21_300, orderCount: 6 }
];

/** The ledger also holds an expense, so that only its header has an Import Income button. */
async function readCoupangIncome(entries = [], rows = incomeRows) {
  const view = await renderLedger("/ledger", [createExpense({ date: "2027-01-02" }), ...entries]);
  const { phone, press } = view;
  phone.simulator.coupang.update({ incomeRows: rows });
  await press("Import Income");
  await press(/^Coupang Eats, Each day/);
  await performAndRender(phone, phone.simulator.coupang.showIncomePage);
  await performAndRender(phone, () => phone.simulator.openApp("gotjang"));
  return view;
}

test("marks rows as new, unchanged or replacing, and saves the changes", async () => {
  const { phone, press } = await readCoupangIncome([
    createImportedEntry({ ...incomeRows[1], sourceApp: "coupang" }),
    createImportedEntry({ ...incomeRows[2], sourceApp: "coupang", amount: 18_000 })
  ]);
  for (const text of ["New", "Unchanged", "Replacing", /₩21,300.*Was ₩18,000/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }

  await press("Save 2 days");
  expect(listStoredEntries(phone).map(({ amount }) => amount)).toEqual([
    12_000, 44_150, 21_300, 58_000
  ]);
  expect(screen).toHavePathname("/ledger");
});

test("points out a manual entry and leaves its day unselected", async () => {
  const { press } = await readCoupangIncome([createEntry({ category: "coupang" })]);
  expect(screen.getByText(/^You entered ₩100,000/)).toBeOnTheScreen();
  expect(screen.getByText("Save 2 days")).toBeOnTheScreen();

  await press(/^Thu, Jan 21/, "checkbox");
  expect(screen.getByText("Save 3 days")).toBeOnTheScreen();
});

test("forgets the rows when the rider leaves without saving", async () => {
  const { phone, press } = await readCoupangIncome();
  await press("Back");
  await press("Import Income");
  expect(screen.getByText("Import from which app?")).toBeOnTheScreen();
  expect(listStoredEntries(phone)).toMatchObject([{ type: "expense" }]);
});

test("says when nothing was found", async () => {
  await readCoupangIncome([], []);
  expect(screen.getByText("No income found")).toBeOnTheScreen();
});

test("asks for accessibility before it opens an app", async () => {
  await renderLedger("/ledger-import", [], { state: { accessibility: "off" } });
  expect(screen.getByText("Accessibility is needed")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Coupang Eats/ })).toBeDisabled();
});
