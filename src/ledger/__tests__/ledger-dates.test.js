import { listCalendarWeeks, offsetMonth } from "@/ledger/ledger-dates";

test("offsets a month across New Year", () => {
  expect([offsetMonth("2027-01", -1), offsetMonth("2026-12", 1)]).toEqual(["2026-12", "2027-01"]);
});

test("pads the first and last week of a calendar that starts on Sunday", () => {
  const weeks = listCalendarWeeks("2027-01");
  expect(weeks[0]).toEqual([null, null, null, null, null, "2027-01-01", "2027-01-02"]);
  expect(weeks[5]).toEqual(["2027-01-31", null, null, null, null, null, null]);
});

test("adds no empty week to a month that fills four rows", () => {
  expect(listCalendarWeeks("2026-02")).toHaveLength(4);
});
