import { regroupTypedDigits } from "@/forms/regroup-typed-digits";

test.each([
  ["a typed digit", "1,200", "1,2000", "12,000"],
  ["a deleted digit", "12,000", "12,00", "1,200"],
  ["a deleted last digit", "1", "", ""],
  ["a digit typed after a zero", "0", "05", "5"],
  ["pasted digits", "", "12000", "12,000"],
  ["a pasted amount with a unit", "", "12,000원", "12,000원"],
  ["a pasted amount with a misplaced comma", "", "12,5", "12,5"]
])("regroups the field after %s", (_, previousText, text, expectedText) => {
  expect(regroupTypedDigits(text, previousText)).toBe(expectedText);
});
