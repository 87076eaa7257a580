import { formatNumber } from "@/i18n/format";

/**
 * Keeps the thousands separators of an amount field in position while the rider types. Pasted text
 * with commas or other characters is returned unchanged, for the field's schema to validate.
 */
export function regroupTypedDigits(text, previousText) {
  const isKeystroke = Math.abs(text.length - previousText.length) === 1;
  const digits = isKeystroke ? text.replace(/,/g, "") : text;
  return /^\d{1,15}$/.test(digits) ? formatNumber(Number(digits)) : text;
}
