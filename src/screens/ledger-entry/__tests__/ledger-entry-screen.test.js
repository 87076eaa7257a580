import { fireEvent, screen } from "expo-router/testing-library";

import {
  createExpense,
  createImportedEntry,
  listStoredEntries
} from "../../../../dev/testing/ledger-entries";
import { renderLedger } from "../../../../dev/testing/ledger-screen-actions";
import { performAndRender } from "../../../../dev/testing/render-app";

const storedExpense = createExpense({ date: "2027-01-22" });

async function openNewEntry(entries) {
  const view = await renderLedger("/ledger", entries);
  await view.press("New entry");
  return view;
}

async function openStoredExpense() {
  const view = await renderLedger("/ledger", [storedExpense]);
  await view.press("Fuel, −₩12,000");
  return view;
}

test("saves an expense in three taps and shows it in the ledger", async () => {
  const { press, enterText } = await openNewEntry();
  await enterText("Amount", "９，５００원");
  await press("Meals", "radio");
  await press("Save");
  expect(screen).toHavePathname("/ledger");
  expect(screen.getByLabelText("Meals, −₩9,500")).toBeOnTheScreen();
});

test("adds quick amounts to the typed amount", async () => {
  const { press, enterText } = await openNewEntry();
  await enterText("Amount", "500");
  await press("+10k");
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("10,500");
});

test("saves income with its order count", async () => {
  const { phone, press, enterText } = await openNewEntry();
  await enterText("Amount", "98500");
  await press("Income", "tab");
  await enterText("Order count", "21");
  await press("Save");
  expect(listStoredEntries(phone)).toMatchObject([
    { type: "income", category: "baemin", amount: 98_500, orderCount: 21 }
  ]);
});

test("saves driving without the amount that was typed before", async () => {
  const { phone, press, enterText } = await openNewEntry();
  await enterText("Amount", "98500");
  await press("Driving", "tab");
  await enterText("Distance", "86.4km");
  await press("Save");
  expect(listStoredEntries(phone)).toMatchObject([{ amount: 0, distanceKm: 86.4 }]);
});

test("shows an error at the field and saves nothing", async () => {
  const { phone, press, enterText } = await openNewEntry();
  await enterText("Amount", "12.5");
  await press("Save");
  expect(screen.getByText("Enter a whole number, without a decimal point")).toBeOnTheScreen();
  expect(listStoredEntries(phone)).toEqual([]);
});

test("saves once and goes back once after a double tap on Save", async () => {
  const { phone, enterText } = await openNewEntry();
  await enterText("Amount", "5000");
  const saveButton = screen.getByRole("button", { name: "Save" });
  await performAndRender(phone, () => [1, 2].forEach(() => fireEvent.press(saveButton)));
  expect(listStoredEntries(phone)).toHaveLength(1);
  expect(screen).toHavePathname("/ledger");
});

test("keeps the form after a failed save, so that it can be saved again", async () => {
  const { phone, press, enterText } = await openNewEntry();
  await enterText("Amount", "5000");
  phone.simulator.setState({ isStorageFailing: true });
  await press("Save");
  expect(screen.getByText(/^Couldn't save\. Check/)).toBeOnTheScreen();

  phone.simulator.setState({ isStorageFailing: false });
  await press("Save");
  expect(listStoredEntries(phone)).toMatchObject([{ amount: 5000 }]);
});

test("follows an entry that moves to another month", async () => {
  const { phone, press } = await openStoredExpense();
  phone.simulator.setState({ timeToPick: Date.parse("2026-12-31T00:00:00+09:00") });
  await press(/^Date/);
  await press("Save");
  expect(screen.getByText("Thu, Dec 31")).toBeOnTheScreen();
  expect(listStoredEntries(phone)).toMatchObject([{ id: storedExpense.id, date: "2026-12-31" }]);
});

test("deletes an entry only after confirmation", async () => {
  const { phone, press } = await openStoredExpense();
  await press("Delete entry");
  expect(listStoredEntries(phone)).toHaveLength(1);
  await press("Delete");
  expect(listStoredEntries(phone)).toEqual([]);
  expect(screen).toHavePathname("/ledger");
});

test("asks before discarding an edit", async () => {
  const { phone, press, enterText } = await openStoredExpense();
  await enterText("Note", "Oil change");
  await press("Back");
  expect(screen).toHavePathname("/ledger-entry");
  await press("Discard");
  expect(screen).toHavePathname("/ledger");
  expect(listStoredEntries(phone)).toEqual([storedExpense]);
});

test("closes a blank entry without asking", async () => {
  const { press } = await openNewEntry();
  await press("Income", "tab");
  await press("Back");
  expect(screen).toHavePathname("/ledger");
});

test("warns when the app and date have already been imported", async () => {
  const { press } = await openNewEntry([createImportedEntry({ date: "2027-01-22" })]);
  await press("Income", "tab");
  expect(screen.getByText(/^₩100,000 from Baemin Connect is already imported/)).toBeOnTheScreen();
});

test("explains a link to an entry that does not exist", async () => {
  await renderLedger("/ledger-entry?id=missing&date=not-a-date");
  expect(screen.getByText("Entry not found")).toBeOnTheScreen();
});
