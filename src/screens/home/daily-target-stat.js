import { useTranslation } from "react-i18next";

import { Stat } from "@/components/stat-row";
import { getMonth } from "@/ledger/ledger-dates";
import { useFeatureState } from "@/runtime/runtime-context";
import { openLedgerSettings } from "@/screens/ledger/ledger-routes";
import { useLedgerFormatters } from "@/screens/ledger/use-ledger-formatters";
import { useLedgerMonths, useMonthSummary, useToday } from "@/screens/ledger/use-ledger-months";

export function DailyTargetStat() {
  const { t } = useTranslation();
  const { formatOptionalWon } = useLedgerFormatters();
  const hasGoal = useFeatureState("settings", (settings) => settings.monthlyGoal > 0);
  const month = getMonth(useToday());
  const { entriesByMonth, isLoaded } = useLedgerMonths([month]);
  const { dailyTarget } = useMonthSummary(month, entriesByMonth[month] ?? []);
  return (
    <Stat
      label={t("ledger:netTarget")}
      value={hasGoal ? formatOptionalWon(isLoaded ? dailyTarget : null) : t("ledger:setTarget")}
      color={hasGoal ? "text" : "accent"}
      onPress={() => openLedgerSettings("monthlyGoal")}
    />
  );
}
