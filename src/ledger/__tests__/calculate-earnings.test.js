import * as fc from "fast-check";

import {
  calculateDailyTarget,
  calculateDeduction,
  calculateGoalPercent,
  calculateNetIncome,
  calculateRemainingWorkDays
} from "@/ledger/calculate-earnings";

describe("calculateNetIncome", () => {
  const month = { income: 3_000_000, expenses: 400_000, taxRate: 0.033 };

  test("subtracts the fee, the tax and the expenses", () => {
    expect(calculateNetIncome({ ...month, feeRate: 0.03 })).toBe(2_411_000);
  });

  test("subtracts only the tax and the expenses without a fee", () => {
    expect(calculateNetIncome({ ...month, feeRate: 0 })).toBe(2_501_000);
  });

  test("is negative when expenses exceed income", () => {
    expect(calculateNetIncome({ ...month, income: 0, feeRate: 0 })).toBe(-400_000);
  });
});

describe("calculateDeduction", () => {
  test("rounds an exact half up where floating point falls just below it", () => {
    // 1500 * 0.009 evaluates to 13.499999999999998.
    expect(calculateDeduction(1500, 0.009)).toBe(14);
  });

  test("is within half a won of the exact product", () => {
    const incomes = fc.integer({ min: 0, max: 2_000_000_000 });
    fc.assert(
      fc.property(incomes, fc.integer({ min: 0, max: 5000 }), (income, basisPoints) => {
        const deduction = calculateDeduction(income, basisPoints / 10_000);
        expect(Math.abs(deduction * 10_000 - income * basisPoints)).toBeLessThanOrEqual(5000);
      })
    );
  });
});

describe("calculateDailyTarget", () => {
  test.each([
    ["rounds up", 2_411_000, 7, 155_572],
    ["is zero once the goal is reached", 3_600_000, 7, 0],
    ["includes a loss", -500_000, 20, 200_000],
    ["is null when no working day remains", 2_411_000, 0, null]
  ])("%s", (_, monthNet, remainingWorkDays, expectedTarget) => {
    const input = { monthlyGoal: 3_500_000, monthNet, remainingWorkDays };
    expect(calculateDailyTarget(input)).toBe(expectedTarget);
  });
});

describe("calculateRemainingWorkDays", () => {
  const incomeDates = ["2028-02-01", "2028-02-02", "2028-02-03"];

  test.each([
    ["subtracts earlier days with income, but not today", "2028-02-03", 24, 22],
    ["is at most the calendar days left, including today", "2028-02-28", 24, 2],
    ["is never negative", "2028-02-10", 2, 0],
    ["is zero for a past month", "2028-03-01", 24, 0],
    ["is at most the length of a future month", "2028-01-15", 31, 29]
  ])("%s", (_, today, workDaysPerMonth, expectedDayCount) => {
    const input = { month: "2028-02", today, incomeDates, workDaysPerMonth };
    expect(calculateRemainingWorkDays(input)).toBe(expectedDayCount);
  });
});

describe("calculateGoalPercent", () => {
  test.each([
    [3_500_000, 2_411_000, 69],
    [3_500_000, 3_499_999, 99],
    [3_500_000, 4_200_000, 120],
    [3_500_000, -1000, 0],
    [0, 1000, null]
  ])("for a goal of %d and a net of %d is %s", (monthlyGoal, monthNet, expectedPercent) => {
    expect(calculateGoalPercent({ monthlyGoal, monthNet })).toBe(expectedPercent);
  });
});
