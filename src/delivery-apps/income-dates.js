import { subDays } from "date-fns/subDays";

import { formatDay, getWorkDay } from "@/jobs/work-day";

/** The platforms' own day, whatever the rider has chosen as the start of the work day. */
const PLATFORM_DAY_START_HOUR = 6;
const WEEKDAY_NAMES = "일월화수목금토";

/** A date falls on the same weekday again after five years at the earliest. */
const MAX_YEAR_COUNT = 5;

/** The "yyyy-MM-dd" date of the platform's day, `dayCount` days before that of `capturedAt`. */
export function getPlatformDay(capturedAt, dayCount) {
  return getWorkDay(subDays(capturedAt, dayCount), PLATFORM_DAY_START_HOUR);
}

/**
 * Completes a date that is printed without a year: the latest one, not after `capturedAt`, that
 * falls on the printed weekday.
 *
 * @param {{ month: number, day: number, weekdayName: string }} printedDate
 * @param {Date} capturedAt
 * @returns {?string} "yyyy-MM-dd"
 */
export function inferDate({ month, day, weekdayName }, capturedAt) {
  for (let yearOffset = 0; yearOffset < MAX_YEAR_COUNT; yearOffset += 1) {
    const date = new Date(capturedAt.getFullYear() - yearOffset, month - 1, day);
    const isValid = date.getMonth() === month - 1 && date <= capturedAt;
    if (isValid && WEEKDAY_NAMES[date.getDay()] === weekdayName) return formatDay(date);
  }
  return null;
}
