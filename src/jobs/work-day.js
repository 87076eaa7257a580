import { formatISO } from "date-fns/formatISO";
import { subHours } from "date-fns/subHours";

/** "yyyy-MM-dd" in device time. */
export function formatDay(date) {
  return formatISO(date, { representation: "date" });
}

/** The "yyyy-MM-dd" work day, in device time, that contains `time` (a Date or epoch ms). */
export function getWorkDay(time, workDayStartHour) {
  return formatDay(subHours(time, workDayStartHour));
}
