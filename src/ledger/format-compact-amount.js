import { formatNumber, MINUS_SIGN } from "@/i18n/format";

const UNITS_BY_LANGUAGE = {
  ko: [
    { size: 100_000_000, suffix: "억" },
    { size: 10_000, suffix: "만" }
  ],
  en: [
    { size: 1_000_000, suffix: "M" },
    { size: 1000, suffix: "k" }
  ]
};

/** Three significant digits, for a calendar cell or a bar: 192,340 gives "19.2만" or "192k". */
export function formatCompactAmount(amount, language) {
  const sign = amount < 0 ? MINUS_SIGN : "";
  const magnitude = Math.abs(amount);
  if (magnitude < 10_000) return sign + formatNumber(magnitude);
  const roundedMagnitude = Number(magnitude.toPrecision(3));
  const { size, suffix } = UNITS_BY_LANGUAGE[language].find(({ size }) => roundedMagnitude >= size);
  return sign + Number((roundedMagnitude / size).toPrecision(3)) + suffix;
}
