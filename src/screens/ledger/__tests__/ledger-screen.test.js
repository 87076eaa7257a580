import { screen } from "expo-router/testing-library";

import {
  createDrivingEntry,
  createEntry,
  createExpense
} from "../../../../dev/testing/ledger-entries";
import { renderLedger } from "../../../../dev/testing/ledger-screen-actions";
import { performAndRender } from "../../../../dev/testing/render-app";

const entries = [
  createEntry({ amount: 3_000_000, orderCount: 640 }),
  createExpense({ amount: 400_000 }),
  createDrivingEntry()
];
const settings = { feeRate: 0.03, taxRate: 0.033, monthlyGoal: 3_500_000, workDaysPerMonth: 8 };

async function renderSummary(settingsChanges, storedEntries = entries) {
  const options = { settings: { ...settings, ...settingsChanges } };
  const view = await renderLedger("/ledger", storedEntries, options);
  await view.press("Summary", "tab");
  return view;
}

test("acceptance check 12: an empty ledger offers Add entry", async () => {
  const { press } = await renderLedger("/ledger");
  expect(screen.getByText("No entries in January")).toBeOnTheScreen();
  await press("Add entry");
  expect(screen).toHavePathname("/ledger-entry");
});

describe("Calendar", () => {
  test("shows the entries and totals of the tapped day", async () => {
    const { press } = await renderLedger("/ledger", entries);
    await press("Thu, Jan 21, Income ₩3,000,000");
    for (const text of ["+₩3,000,000", "−₩400,000", "640 orders · 86 km"]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test("loads an earlier month", async () => {
    const { press } = await renderLedger("/ledger", [createEntry({ date: "2026-12-24" })]);
    await press("Previous month");
    expect(screen.getByLabelText("Thu, Dec 24, Income ₩100,000")).toBeOnTheScreen();
  });

  test("returns to today on the next work day", async () => {
    const { phone, press } = await renderLedger("/ledger", entries);
    await press("Previous month");
    await performAndRender(phone, () => phone.simulator.openApp("messenger"));
    await performAndRender(phone, () => phone.clock.jumpTo(Date.parse("2027-01-23T09:00+09:00")));
    await performAndRender(phone, () => phone.simulator.openApp("gotjang"));
    expect(screen.getByText("Sat, Jan 23")).toBeOnTheScreen();
  });

  test("does not show an unreadable month as empty", async () => {
    await renderLedger("/ledger", [], { state: { storage: { "ledger:2027-01": "{" } } });
    expect(screen.getByText("Jan 2027 couldn't be read")).toBeOnTheScreen();
    expect(screen.queryByText("No entries in January")).toBeNull();
  });
});

describe("Summary", () => {
  test("acceptance check 10: shows the net after the fee, the tax and expenses", async () => {
    await renderSummary();
    for (const text of ["₩2,411,000", "₩3,000,000", "−₩90,000", "−₩99,000", "−₩400,000", "69%"]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test("acceptance check 10: shows 2,501,000 without a fee", async () => {
    await renderSummary({ feeRate: 0 });
    expect(screen.getByText("₩2,501,000")).toBeOnTheScreen();
  });

  test.each([
    [{}, "Daily target, 7 work days left, ₩155,572"],
    [{ workDaysPerMonth: 1 }, "Daily target, No work days left, —"],
    [{ monthlyGoal: 2_411_000 }, "Daily target, Monthly goal reached, ₩0"],
    [{ monthlyGoal: 0 }, "Set a monthly goal, Get a daily target"]
  ])("with the settings %j shows %s", async (settingsChanges, expectedLabel) => {
    await renderSummary(settingsChanges);
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });
});

test("shows the same daily target on Home", async () => {
  await renderLedger("/", entries, { settings });
  expect(screen.getByLabelText("Net target, ₩155,572")).toBeOnTheScreen();
});

test("opens the summary of a tapped month with a loss", async () => {
  const { press } = await renderLedger("/ledger", [createExpense({ date: "2026-02-03" })]);
  await press("Year", "tab");
  await press("Previous year");
  await press("February, −₩12,000");
  await press("February summary, Net −₩12,000");
  expect(screen.getByText("Feb 2026")).toBeOnTheScreen();
  expect(screen.getByText("Estimated net")).toBeOnTheScreen();
});
