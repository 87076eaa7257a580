import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Callout } from "@/components/callout";
import { useFormatters } from "@/i18n/use-formatters";
import { findImportedEntry } from "@/ledger/import-rows";
import { getMonth } from "@/ledger/ledger-dates";
import { useLedgerMonths } from "@/screens/ledger/use-ledger-months";

/** Warns before the rider types income that an import has already recorded. */
export function ImportedIncomeWarning({ control, entryId }) {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const [category, date] = useWatch({ control, name: ["category", "date"] });
  const month = getMonth(date);
  const { entriesByMonth } = useLedgerMonths([month]);
  const importedEntry = findImportedEntry(entriesByMonth[month] ?? [], category, date);
  if (!importedEntry || importedEntry.id === entryId) return null;
  const params = {
    app: t(`ledger:categories.${category}`),
    amount: formatWon(importedEntry.amount)
  };
  return <Callout tone="warning" message={t("ledger:editor.alreadyImported", params)} />;
}
