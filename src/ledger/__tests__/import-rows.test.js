import { collectRows, isSelectedByDefault, reviewRows } from "@/ledger/import-rows";

import { createEntry, createImportedEntry } from "../../../dev/testing/ledger-entries";

const row = { date: "2027-01-21", amount: 63_200, orderCount: 17 };

describe("collectRows", () => {
  test("takes the latest figures of a date", () => {
    const laterRow = { ...row, amount: 67_000 };
    expect(collectRows([row], [laterRow])).toEqual([laterRow]);
  });

  test.each([0, 100_000_000])("ignores the amount %d", (amount) => {
    expect(collectRows([row], [{ ...row, amount }])).toEqual([row]);
  });

  test("ignores the previous tab's figures under another date", () => {
    expect(collectRows([row], [{ ...row, date: "2027-01-20" }])).toEqual([row]);
  });

  test("keeps equal days of one list", () => {
    expect(collectRows([row], [row, { ...row, date: "2027-01-20" }])).toHaveLength(2);
  });
});

describe("reviewRows", () => {
  test.each([
    ["no entry", [], "new", true],
    ["an equal import", [createImportedEntry(row)], "unchanged", false],
    ["another amount", [createImportedEntry({ ...row, amount: 1 })], "replacing", true],
    ["another order count", [createImportedEntry({ ...row, orderCount: 1 })], "replacing", true],
    ["a manual entry of the app", [createEntry()], "new", false],
    ["a manual entry of another app", [createEntry({ category: "coupang" })], "new", true]
  ])("marks and selects a row whose date has %s", (_, entries, status, isSelected) => {
    const [reviewedRow] = reviewRows({ app: "baemin", rows: [row], entries });
    expect([reviewedRow.status, isSelectedByDefault(reviewedRow)]).toEqual([status, isSelected]);
  });
});
