import { parseISO } from "date-fns/parseISO";
import { useTranslation } from "react-i18next";

import { useFormatters } from "@/i18n/use-formatters";
import { formatCompactAmount } from "@/ledger/format-compact-amount";

const NO_VALUE = "—";

/** The shared formatters, and those for the ledger's dates, amounts and errors. */
export function useLedgerFormatters() {
  const { t, i18n } = useTranslation();
  const formatters = useFormatters();

  /** `period` is a ledger date, month or year; `patternName` a key under `ledger:patterns`. */
  function formatPeriod(period, patternName) {
    return formatters.formatPattern(parseISO(period), t(`ledger:patterns.${patternName}`));
  }

  function formatError({ code, month, ...params }) {
    return t(`ledger:errors.${code}`, { ...params, month: month && formatPeriod(month, "month") });
  }

  return {
    ...formatters,
    formatPeriod,
    formatError,
    formatCompactAmount: (amount) => formatCompactAmount(amount, i18n.language),
    formatOptionalWon: (amount) => (amount === null ? NO_VALUE : formatters.formatWon(amount))
  };
}
