import Papa from "papaparse";

import { createI18n } from "@/i18n/create-i18n";
import { formatCsv } from "@/ledger/format-csv";

import {
  createDrivingEntry,
  createExpense,
  createImportedEntry
} from "../../../dev/testing/ledger-entries";

const { t } = createI18n("ko");

function exportNote(note) {
  return Papa.parse(formatCsv([createExpense({ note })], t), { header: true }).data[0]["메모"];
}

test("writes a byte-order mark, Korean headers and CRLF rows in date order", () => {
  const entries = [
    createDrivingEntry({ distanceKm: 86.4 }),
    createExpense(),
    createImportedEntry({ date: "2027-01-02", orderCount: 21 })
  ];
  expect(formatCsv(entries, t).split("\r\n")).toEqual([
    "\ufeff날짜,구분,분류,수입(원),지출(원),배달 건수,주행 거리(km),입력 방식,메모",
    "2027-01-02,수입,배민커넥트,100000,,21,,가져옴,",
    "2027-01-21,지출,주유,,12000,,,직접 입력,",
    "2027-01-21,주행,주행,,,,86.4,직접 입력,"
  ]);
});

test("keeps commas, quotes and line breaks in a note", () => {
  expect(exportNote('오일, "합성유"\n교환')).toBe('오일, "합성유"\n교환');
});

test.each(["=1+1", "+82", "-할인", "@SUM(A1)", "＝1+1", "\t=1", "=1+1\n둘째 줄"])(
  "marks the note %j as text",
  (note) => {
    expect(exportNote(note)).toBe(`'${note}`);
  }
);
