import {
  calculateDailyTarget,
  calculateDeduction,
  calculateGoalPercent,
  calculateNetIncome,
  calculateRemainingWorkDays
} from "@/ledger/calculate-earnings";
import { groupEntries } from "@/ledger/entry";
import { listYearMonths } from "@/ledger/ledger-dates";

/** `averagePerOrder` leaves out income without an order count, such as a bonus. */
export function sumEntries(entries) {
  let income = 0;
  let expenses = 0;
  let orderCount = 0;
  let orderIncome = 0;
  let distanceMeters = 0;
  for (const entry of entries) {
    if (entry.type === "expense") expenses += entry.amount;
    if (entry.type === "income") income += entry.amount;
    if (entry.type === "income" && entry.orderCount) {
      orderCount += entry.orderCount;
      orderIncome += entry.amount;
    }
    if (entry.distanceKm) distanceMeters += Math.round(entry.distanceKm * 1000);
  }
  const averagePerOrder = orderCount > 0 ? Math.round(orderIncome / orderCount) : null;
  return { income, expenses, orderCount, averagePerOrder, distanceKm: distanceMeters / 1000 };
}

/** Returns a Map from each date that has entries to its `sumEntries` totals. */
export function sumEntriesByDate(entries) {
  const groups = groupEntries(entries, ({ date }) => date);
  return new Map([...groups].map(([date, dateEntries]) => [date, sumEntries(dateEntries)]));
}

function summarizeEarnings(entries, { feeRate, taxRate }) {
  const totals = sumEntries(entries);
  return {
    ...totals,
    fee: calculateDeduction(totals.income, feeRate),
    tax: calculateDeduction(totals.income, taxRate),
    net: calculateNetIncome({ ...totals, feeRate, taxRate })
  };
}

/** `dailyTarget` is null without a goal, and when no working day remains. */
export function summarizeMonth({ month, entries, today, settings }) {
  const { monthlyGoal, workDaysPerMonth } = settings;
  const earnings = summarizeEarnings(entries, settings);
  const incomeEntries = entries.filter(({ type, amount }) => type === "income" && amount > 0);
  const remainingWorkDays = calculateRemainingWorkDays({
    month,
    today,
    incomeDates: [...new Set(incomeEntries.map(({ date }) => date))],
    workDaysPerMonth
  });
  const progress = { monthlyGoal, monthNet: earnings.net, remainingWorkDays };
  return {
    ...earnings,
    remainingWorkDays,
    goalPercent: calculateGoalPercent(progress),
    dailyTarget: monthlyGoal > 0 ? calculateDailyTarget(progress) : null
  };
}

/**
 * Adds up the rounded monthly figures, so that the year equals the sum of its bars. `averageNet`
 * is over the months that have entries. `bestMonth` is null unless a month has a positive net.
 */
export function summarizeYear({ year, entriesByMonth, settings }) {
  const months = listYearMonths(year).map((month) => {
    const entries = entriesByMonth[month] ?? [];
    return { month, hasEntries: entries.length > 0, ...summarizeEarnings(entries, settings) };
  });
  const sumField = (field) => months.reduce((total, summary) => total + summary[field], 0);
  const recordedMonthCount = months.filter(({ hasEntries }) => hasEntries).length;
  const highestNet = Math.max(...months.map(({ net }) => net));
  return {
    ...sumEntries(months.flatMap(({ month }) => entriesByMonth[month] ?? [])),
    months,
    recordedMonthCount,
    fee: sumField("fee"),
    tax: sumField("tax"),
    net: sumField("net"),
    averageNet: recordedMonthCount > 0 ? Math.round(sumField("net") / recordedMonthCount) : null,
    bestMonth: highestNet > 0 ? months.find(({ net }) => net === highestNet) : null
  };
}
