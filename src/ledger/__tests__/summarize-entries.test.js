import { sumEntries, summarizeMonth, summarizeYear } from "@/ledger/summarize-entries";

import {
  createDrivingEntry,
  createEntry,
  createExpense
} from "../../../dev/testing/ledger-entries";

const settings = { feeRate: 0.03, taxRate: 0.033, monthlyGoal: 1_000_000, workDaysPerMonth: 10 };

describe("sumEntries", () => {
  test("leaves income without an order count out of the average per order", () => {
    const entries = [
      createEntry({ amount: 45_000, orderCount: 10 }),
      createEntry({ amount: 20_000, category: "bonus" })
    ];
    expect(sumEntries(entries)).toMatchObject({ income: 65_000, averagePerOrder: 4500 });
  });

  test("adds distances without drift", () => {
    const entries = [0.1, 0.2].map((distanceKm) => createDrivingEntry({ distanceKm }));
    expect(sumEntries(entries).distanceKm).toBe(0.3);
  });
});

describe("summarizeMonth", () => {
  const entries = [
    createEntry({ date: "2027-01-04", amount: 100_017 }),
    createEntry({ date: "2027-01-04", amount: 50_000 }),
    createExpense({ date: "2027-01-05" })
  ];
  const input = { month: "2027-01", entries, today: "2027-01-10", settings };

  test("gives lines that add up to the net", () => {
    const expectedLines = { income: 150_017, fee: 4501, tax: 4951, expenses: 12_000, net: 128_565 };
    expect(summarizeMonth(input)).toMatchObject(expectedLines);
  });

  test("counts a date as worked once, and only when it has income", () => {
    expect(summarizeMonth(input)).toMatchObject({ remainingWorkDays: 9, dailyTarget: 96_827 });
  });

  test("has no daily target without a goal", () => {
    const summary = summarizeMonth({ ...input, settings: { ...settings, monthlyGoal: 0 } });
    expect(summary.dailyTarget).toBeNull();
  });
});

describe("summarizeYear", () => {
  const lossMonth = { "2026-02": [createExpense({ date: "2026-02-01", amount: 337_000 })] };
  const entriesByMonth = {
    ...lossMonth,
    "2026-08": [createEntry({ date: "2026-08-01", amount: 1_000_000 })],
    "2027-01": [createEntry()]
  };
  const summary = summarizeYear({ year: "2026", entriesByMonth, settings });

  test("averages over the months that have entries", () => {
    expect(summary).toMatchObject({ net: 600_000, averageNet: 300_000 });
  });

  test("finds the month with the highest net", () => {
    expect(summary.bestMonth).toMatchObject({ month: "2026-08", net: 937_000 });
  });

  test("has no best month in a year of losses", () => {
    const { bestMonth } = summarizeYear({ year: "2026", entriesByMonth: lossMonth, settings });
    expect(bestMonth).toBeNull();
  });
});
