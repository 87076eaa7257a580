import { formatBackup, parseBackup } from "@/ledger/backup-file";

import {
  createDrivingEntry,
  createExpense,
  createImportedEntry
} from "../../../dev/testing/ledger-entries";

const createdAt = Date.UTC(2027, 0, 22);
const entries = [
  createImportedEntry({ orderCount: 21 }),
  createExpense({ note: '엔진오일 "교환"\n🛵 \ufffd' }),
  createDrivingEntry({ distanceKm: 86.4 })
];
const text = formatBackup(entries, createdAt);

test.each([
  ["as written", text],
  ["with a byte-order mark", `\ufeff${text}`],
  ["with CRLF line endings", text.replaceAll("\n", "\r\n")],
  ["with CR line endings", text.replaceAll("\n", "\r")],
  ["with its time in another zone", text.replace("T00:00:00.000Z", "T09:00:00+09:00")],
  ["minified", JSON.stringify(JSON.parse(text)).replace("\ufffd", "\\ufffd")]
])("reads a backup %s", (_, savedText) => {
  expect(parseBackup(savedText)).toEqual({ entries, createdAt });
});

test.each([
  ["an empty file", "", "backupForeign"],
  ["a CSV export", "날짜,구분\r\n2027-01-21,수입", "backupForeign"],
  ["JSON of another app", '{"version":1,"entries":[]}', "backupForeign"],
  ["JSON null", "null", "backupForeign"],
  ["an image", "\ufffdPNG\r\n\0\0", "backupForeign"],
  ["a truncated backup", text.slice(0, 300), "backupDamaged"],
  ["a backup without entries", text.replace('"entries"', '"rows"'), "backupDamaged"],
  ["a later format version", text.replace('"version": 1', '"version": 2'), "backupNewer"],
  ["a backup saved as UTF-16", Buffer.from(text, "utf16le").toString(), "backupEncoding"],
  ["a note saved as CP949", text.replace("엔진오일", "\ufffd\ufffd"), "backupEncoding"]
])("refuses %s", (_, savedText, code) => {
  expect(parseBackup(savedText)).toEqual({ error: { code } });
});

test.each([
  ["a date that does not exist", { date: "2027-02-30" }],
  ["an unsupported year", { date: "0027-01-21" }],
  ["a negative amount", { amount: -1 }],
  ["a fractional amount", { amount: 0.5 }],
  ["a category of another type", { category: "baemin" }],
  ["an imported expense", { source: "import", sourceApp: "baemin" }],
  ["a note above the limit", { note: "가".repeat(201) }],
  ["driving but no distance", { type: "driving", category: "driving", amount: 0 }],
  ["a repeated ID", { id: entries[0].id }]
])("names the entry with %s", (_, overrides) => {
  const savedText = formatBackup([entries[0], createExpense(overrides)], createdAt);
  expect(parseBackup(savedText)).toEqual({ error: { code: "backupEntryInvalid", entryNumber: 2 } });
});
