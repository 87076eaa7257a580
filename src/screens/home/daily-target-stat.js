import { useTranslation } from "react-i18next";

import { Stat } from "@/components/stat-row";
import { getMonth } from "@/ledger/ledger-dates";
import { openLedgerSettings } from "@/screens/ledger/ledger-routes";
import { useLedgerFormatters } from "@/screens/ledger/use-ledger-formatters";
import { useLedgerMonths, useMonthSummary, useToday } from "@/screens/ledger/use-ledger-months";

export function DailyTargetStat() {
  const { t } = useTranslation();
  const { formatOptionalWon } = useLedgerFormatters();
  const month = getMonth(useToday());
  const { entriesByMonth, isLoaded } = useLedgerMonths([month]);
  const { dailyTarget } = useMonthSummary(month, entriesByMonth[month] ?? []);
  return (
    <Stat
      label={t("ledger:netTarget")}
      value={formatOptionalWon(isLoaded ? dailyTarget : null)}
      onPress={() => openLedgerSettings("monthlyGoal")}
    />
  );
}
