import { format } from "date-fns/format";
import { lightFormat } from "date-fns/lightFormat";
import { enUS } from "date-fns/locale/en-US";
import { ko } from "date-fns/locale/ko";

export const MINUS_SIGN = "\u2212";
const numberFormat = new Intl.NumberFormat("en-US", { maximumFractionDigits: 2 });

const conventions = {
  ko: {
    locale: ko,
    addCurrency: (digits) => `${digits}원`,
    unitSeparator: "",
    patterns: {
      date: "M월 d일",
      dateWithWeekday: "M월 d일 EEEE",
      dateWithYear: "yyyy년 M월 d일"
    }
  },
  en: {
    locale: enUS,
    addCurrency: (digits) => `₩${digits}`,
    unitSeparator: " ",
    patterns: {
      date: "MMM d",
      dateWithWeekday: "EEE, MMM d",
      dateWithYear: "MMM d, yyyy"
    }
  }
};

/** Both languages group digits alike: 12000 gives "12,000". At most two decimals are kept. */
export function formatNumber(value) {
  return numberFormat.format(value);
}

function createFormatters({ locale, addCurrency, unitSeparator, patterns }) {
  const formatPattern = (time, pattern) => format(time, pattern, { locale });

  function formatWon(amount) {
    const won = Math.round(amount);
    return `${won < 0 ? MINUS_SIGN : ""}${addCurrency(formatNumber(Math.abs(won)))}`;
  }

  function formatKilometers(kilometers) {
    return `${formatNumber(Math.round(kilometers * 10) / 10)}${unitSeparator}km`;
  }

  function formatDistance(meters) {
    const roundedMeters = Math.round(meters / 10) * 10;
    if (roundedMeters >= 1000) return formatKilometers(meters / 1000);
    return `${roundedMeters}${unitSeparator}m`;
  }

  return {
    formatNumber,
    formatWon,
    formatSignedWon: (amount) => `${Math.round(amount) > 0 ? "+" : ""}${formatWon(amount)}`,
    formatPercent: (rate) => `${formatNumber(rate * 100)}%`,
    formatKilometers,
    formatDistance,
    formatPattern,
    formatTime: (time) => lightFormat(time, "HH:mm"),
    formatDate: (time) => formatPattern(time, patterns.date),
    formatDateWithWeekday: (time) => formatPattern(time, patterns.dateWithWeekday),
    formatDateWithYear: (time) => formatPattern(time, patterns.dateWithYear)
  };
}

const formatters = { ko: createFormatters(conventions.ko), en: createFormatters(conventions.en) };

/**
 * The formatters of `language` ("ko" or "en"). A `time` is a Date or epoch ms; convert a
 * "yyyy-MM-dd" string with date-fns's `parseISO` first.
 */
export function getFormatters(language) {
  return formatters[language];
}
