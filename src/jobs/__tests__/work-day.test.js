import { getWorkDay } from "@/jobs/work-day";

test.each([
  ["2027-01-01T05:59:59+09:00", 6, "2026-12-31"],
  ["2027-01-01T06:00:00+09:00", 6, "2027-01-01"],
  ["2027-01-01T00:00:00+09:00", 0, "2027-01-01"]
])("%s with a start at %i o'clock is in the work day %s", (time, startHour, expectedWorkDay) => {
  expect(getWorkDay(Date.parse(time), startHour)).toBe(expectedWorkDay);
});
