import { listMonthDates } from "@/ledger/ledger-dates";
import { clamp } from "@/math/clamp";

const RATE_SCALE = 1_000_000;

/** `income × rate`, rounded half up to whole won in integer arithmetic. */
export function calculateDeduction(income, rate) {
  const scaledDeduction = BigInt(income) * BigInt(Math.round(rate * RATE_SCALE));
  return Number((scaledDeduction + BigInt(RATE_SCALE / 2)) / BigInt(RATE_SCALE));
}

/** Each deduction is rounded first, so the lines of the summary add up to the result. */
export function calculateNetIncome({ income, expenses, feeRate, taxRate }) {
  return (
    income - calculateDeduction(income, feeRate) - calculateDeduction(income, taxRate) - expenses
  );
}

/** Rounded up, so that earning it every day reaches the goal. Null when no working day remains. */
export function calculateDailyTarget({ monthlyGoal, monthNet, remainingWorkDays }) {
  if (remainingWorkDays <= 0) return null;
  return Math.ceil(Math.max(0, monthlyGoal - monthNet) / remainingWorkDays);
}

/**
 * `workDaysPerMonth` less the days before `today` that have income, and at most the calendar days
 * left in `month`, including `today`.
 *
 * @param {{ month: string, today: string, incomeDates: string[], workDaysPerMonth: number }} input
 *   `incomeDates` are the distinct dates of `month` that have income.
 */
export function calculateRemainingWorkDays({ month, today, incomeDates, workDaysPerMonth }) {
  const workedDayCount = incomeDates.filter((date) => date < today).length;
  const calendarDayCount = listMonthDates(month).filter((date) => date >= today).length;
  return clamp(workDaysPerMonth - workedDayCount, 0, calendarDayCount);
}

/** Rounded, but 100 only once the goal is reached. Null without a goal. */
export function calculateGoalPercent({ monthlyGoal, monthNet }) {
  if (monthlyGoal === 0) return null;
  const percent = Math.round((Math.max(0, monthNet) * 100) / monthlyGoal);
  return monthNet < monthlyGoal ? Math.min(percent, 99) : percent;
}
