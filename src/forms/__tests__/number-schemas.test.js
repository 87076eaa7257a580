import {
  convertRateToPercent,
  createNumberSchema,
  createRateSchema,
  createWonSchema
} from "@/forms/number-schemas";
import { createI18n } from "@/i18n/create-i18n";

const { t } = createI18n("en");

function getErrorMessage(schema, text) {
  return schema.safeParse(text).error?.issues[0].message;
}

describe("createWonSchema", () => {
  const schema = createWonSchema(t, { min: 1, max: 100_000 });

  test.each([
    "12000",
    "12,000",
    "12000원",
    "12 000",
    "12, 000원",
    "12\u00a0000",
    " 12,000 원\n",
    "１２，０００",
    "₩12,000",
    "￦ 12000",
    "12,000￦",
    "12,000 won",
    "012000",
    "\u202a12,000\u202c\u00a0"
  ])("reads %j as 12000", (text) => {
    expect(schema.parse(text)).toBe(12_000);
  });

  test.each([
    ["", "Enter a number"],
    ["원", "Use digits only"],
    [".", "Use digits only"],
    ["1만2천", "Use digits only"],
    ["1e3", "Use digits only"],
    ["0x10", "Use digits only"],
    ["12 34", "Use digits only"],
    ["-500", "Leave out the minus sign"],
    ["−12,000원", "Leave out the minus sign"],
    ["12,00", "Commas go every three digits"],
    ["0,500", "Commas go every three digits"],
    ["12.000", "Enter a whole number, without a decimal point"],
    ["0", "Enter a number from 1 to 100,000"],
    ["100001", "Enter a number from 1 to 100,000"],
    ["9".repeat(400), "Enter a number from 1 to 100,000"]
  ])("rejects %j with its cause", (text, expectedMessage) => {
    expect(getErrorMessage(schema, text)).toBe(expectedMessage);
  });

  test("includes both limits", () => {
    expect(["1", "100,000"].map((text) => schema.parse(text))).toEqual([1, 100_000]);
  });
});

describe("createNumberSchema", () => {
  const options = { min: 0.1, max: 2000, fractionDigits: 2, unitPattern: /km$/i };
  const schema = createNumberSchema(t, options);

  test.each([
    ["86.4", 86.4],
    ["86.4 KM", 86.4],
    ["８６．４㎞", 86.4],
    [".5", 0.5],
    ["12.", 12],
    ["1,200.5", 1200.5]
  ])("reads %j as %d", (text, expectedValue) => {
    expect(schema.parse(text)).toBe(expectedValue);
  });

  test("does not drop a decimal comma", () => {
    expect(schema.safeParse("12,5").success).toBe(false);
  });

  test("limits the decimal places", () => {
    expect(getErrorMessage(schema, "1.234")).toBe("Use at most 2 decimal places");
  });

  test("returns emptyValue for a blank field", () => {
    expect(createNumberSchema(t, { ...options, emptyValue: null }).parse("  ")).toBeNull();
  });
});

describe("createRateSchema", () => {
  const schema = createRateSchema(t, { maxPercent: 50 });

  test.each([
    ["3.3", 0.033],
    ["2.2％", 0.022],
    ["50 %", 0.5],
    ["", 0]
  ])("reads %j as the rate %d", (text, expectedRate) => {
    expect(schema.parse(text)).toBe(expectedRate);
  });

  test("rejects a percentage above the limit", () => {
    expect(getErrorMessage(schema, "50.01")).toBe("Enter a number from 0 to 50");
  });

  test("converts every allowed percentage to a rate and back without drift", () => {
    const texts = Array.from({ length: 5001 }, (_, index) => String(index / 100));
    expect(texts.map((text) => String(convertRateToPercent(schema.parse(text))))).toEqual(texts);
  });
});
