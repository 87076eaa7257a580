import { addMonths } from "date-fns/addMonths";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { parseISO } from "date-fns/parseISO";

import { formatDay } from "@/jobs/work-day";

// A date is "yyyy-MM-dd", a month "yyyy-MM" and a year "yyyy". All three sort as text.
export const FIRST_YEAR = "2000";
export const LAST_YEAR = "2099";

const DAYS_PER_WEEK = 7;

export function getMonth(date) {
  return date.slice(0, 7);
}

export function getYear(dateOrMonth) {
  return dateOrMonth.slice(0, 4);
}

export function isYearSupported(dateOrMonth) {
  const year = getYear(dateOrMonth);
  return year >= FIRST_YEAR && year <= LAST_YEAR;
}

export function offsetMonth(month, monthCount) {
  return getMonth(formatDay(addMonths(parseISO(month), monthCount)));
}

export function listYearMonths(year) {
  return listChildren(year, 12);
}

export function listMonthDates(month) {
  return listChildren(month, getDaysInMonth(parseISO(month)));
}

/** The rows of a calendar that starts on Sunday. A cell outside `month` is null. */
export function listCalendarWeeks(month) {
  const cells = [...Array(parseISO(month).getDay()).fill(null), ...listMonthDates(month)];
  return Array.from({ length: Math.ceil(cells.length / DAYS_PER_WEEK) }, (_, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_, dayIndex) => cells[weekIndex * DAYS_PER_WEEK + dayIndex] ?? null
    )
  );
}

function listChildren(prefix, length) {
  return Array.from({ length }, (_, index) => `${prefix}-${String(index + 1).padStart(2, "0")}`);
}
