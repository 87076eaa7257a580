import { createI18n } from "@/i18n/create-i18n";
import { createEntryFormSchema, createEntryFormValues } from "@/ledger/entry-form";

import {
  createDrivingEntry,
  createEntry,
  createExpense
} from "../../../dev/testing/ledger-entries";

const schema = createEntryFormSchema(createI18n("en").t);
const expenseValues = createEntryFormValues(createExpense());

test.each([
  ["income", createEntry({ orderCount: 21, note: "비 오는 날" })],
  ["an expense", createExpense()],
  ["driving", createDrivingEntry({ distanceKm: 86.45 })]
])("saves %s unchanged when no field was edited", (_, entry) => {
  const { id, source, sourceApp, updatedAt, ...fields } = entry;
  expect(schema.parse(createEntryFormValues(entry))).toEqual(fields);
});

test("ignores text in fields that the type hides", () => {
  const fields = schema.parse({ ...expenseValues, orderCount: "many", distanceKm: "12" });
  expect(fields).toMatchObject({ orderCount: null, distanceKm: null });
});

test("counts an emoji as one character of the note", () => {
  expect(schema.safeParse({ ...expenseValues, note: "🛵".repeat(200) }).success).toBe(true);
});

test("reports every invalid field at once", () => {
  const values = { ...expenseValues, date: "1999-12-31", note: "가".repeat(201), amount: "0" };
  const fieldNames = schema.safeParse(values).error.issues.map(({ path }) => path[0]);
  expect(fieldNames.sort()).toEqual(["amount", "date", "note"]);
});
