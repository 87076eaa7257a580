import { z } from "zod";

import { formatNumber } from "@/i18n/format";

// A comma or space counts only between groups of three digits, so "12,5" is an error and never 125.
const NUMBER_PATTERN = /^(?=\.?\d)(?:[1-9]\d{0,2}(?:(?:, ?| )\d{3})+|\d*)(?:\.(\d*))?$/;
const WON_UNIT_PATTERN = /^(?:₩|krw)|(?:원|₩|won|krw)$/i;
const PERCENT_FRACTION_DIGITS = 2;

/**
 * @typedef {object} NumberOptions
 * @property {number} min Inclusive.
 * @property {number} max Inclusive.
 * @property {RegExp} [unitPattern] A unit that may accompany the digits, such as `/km$/i`.
 * @property {number} [fractionDigits] The most digits after the decimal point. Defaults to 0.
 * @property {number | null} [emptyValue] The result for an empty field. Without it, the field is
 *   required.
 */

/**
 * A schema from the text of a field to a number. Its messages are translated with `t`.
 *
 * @param {import("i18next").TFunction} t
 * @param {NumberOptions} options
 */
export function createNumberSchema(t, options) {
  return z.string().transform((text, context) => {
    const { value, errorKey } = parseNumber(text, options);
    if (!errorKey) return value;
    const { min, max, fractionDigits } = options;
    const limits = { min: formatNumber(min), max: formatNumber(max), fractionDigits };
    context.addIssue({ code: "custom", message: t(errorKey, limits) });
    return z.NEVER;
  });
}

/** Whole won, as in "12,000", "12000원" or "₩12,000". */
export function createWonSchema(t, options) {
  return createNumberSchema(t, { ...options, unitPattern: WON_UNIT_PATTERN });
}

/** A percentage from 0 to `maxPercent`, as a rate: "3.3%" gives 0.033 and an empty field 0. */
export function createRateSchema(t, { maxPercent }) {
  return createNumberSchema(t, {
    min: 0,
    max: maxPercent,
    unitPattern: /%$/,
    fractionDigits: PERCENT_FRACTION_DIGITS,
    emptyValue: 0
  }).transform((percent) => Math.round(percent * 100) / 10_000);
}

/** The inverse of `createRateSchema`: 0.033 gives 3.3. */
export function convertRateToPercent(rate) {
  return Math.round(rate * 10_000) / 100;
}

function parseNumber(text, { min, max, unitPattern, fractionDigits = 0, emptyValue }) {
  // NFKC converts full-width digits and signs. Format characters come along with pasted text.
  const normalizedText = text
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .trim();
  if (normalizedText === "") {
    return emptyValue === undefined ? { errorKey: "forms:required" } : { value: emptyValue };
  }
  const numberText = unitPattern ? normalizedText.replace(unitPattern, "").trim() : normalizedText;
  if (/^[-−]\s*\d/.test(numberText)) return { errorKey: "forms:negative" };

  const match = NUMBER_PATTERN.exec(numberText);
  if (!match) {
    return { errorKey: /^[\d,]+$/.test(numberText) ? "forms:misplacedComma" : "forms:notNumber" };
  }
  if ((match[1] ?? "").length > fractionDigits) {
    return { errorKey: fractionDigits === 0 ? "forms:notInteger" : "forms:tooManyDecimals" };
  }
  const value = Number(numberText.replace(/[, ]/g, ""));
  return value >= min && value <= max ? { value } : { errorKey: "forms:outOfRange" };
}
