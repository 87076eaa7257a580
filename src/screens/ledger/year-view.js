import CalendarDays from "lucide-react-native/icons/calendar-days";
import ChartColumn from "lucide-react-native/icons/chart-column";
import FileDown from "lucide-react-native/icons/file-down";
import Trophy from "lucide-react-native/icons/trophy";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/card";
import { ListCard } from "@/components/list-card";
import { ListRow } from "@/components/list-row";
import { getMonth, getYear } from "@/ledger/ledger-dates";
import { summarizeYear } from "@/ledger/summarize-entries";
import { useFeatureState, useRuntime } from "@/runtime/runtime-context";
import { EarningsBreakdown } from "@/screens/ledger/earnings-breakdown";
import { EmptyPeriod } from "@/screens/ledger/empty-period";
import { MonthlyBars } from "@/screens/ledger/monthly-bars";
import { NetAmount } from "@/screens/ledger/net-amount";
import { useLedgerFormatters } from "@/screens/ledger/use-ledger-formatters";

export function YearView({ date, entriesByMonth, onSelectMonth, onShowSummary }) {
  const { t } = useTranslation();
  const { ledger, notices } = useRuntime();
  const { formatPeriod, formatWon } = useLedgerFormatters();
  const settings = useFeatureState("settings");
  const year = getYear(date);
  const summary = summarizeYear({ year, entriesByMonth, settings });
  const { months, bestMonth, recordedMonthCount } = summary;
  const selectedMonth = months.find(({ month }) => month === getMonth(date));

  async function exportCsv() {
    const { error } = await ledger.shareCsv(year);
    if (error) notices.showNotice({ messageKey: "ledger:errors.shareFailed", tone: "danger" });
  }

  if (recordedMonthCount === 0) return <EmptyPeriod date={date} patternName="year" />;
  return (
    <>
      <Card isHighlighted>
        <NetAmount label={t("ledger:year.net")} amount={summary.net} />
        <MonthlyBars months={months} selectedMonth={selectedMonth.month} onSelect={onSelectMonth} />
      </Card>
      <ListCard>
        <ListRow
          icon={CalendarDays}
          tone="info"
          title={t("ledger:year.showMonth", { month: formatPeriod(date, "monthName") })}
          subtitle={t("ledger:year.monthNet", { amount: formatWon(selectedMonth.net) })}
          onPress={onShowSummary}
        />
        {bestMonth && (
          <ListRow
            icon={Trophy}
            tone="warning"
            title={t("ledger:year.bestMonth")}
            subtitle={formatPeriod(bestMonth.month, "monthName")}
            value={formatWon(bestMonth.net)}
            valueColor="text"
            valueVariant="label"
          />
        )}
        <ListRow
          icon={ChartColumn}
          tone="premium"
          title={t("ledger:year.monthlyAverage")}
          subtitle={t("ledger:year.recordedMonths", { count: recordedMonthCount })}
          value={formatWon(summary.averageNet)}
          valueColor="text"
          valueVariant="label"
        />
        <ListRow
          icon={FileDown}
          tone="success"
          title={t("ledger:year.exportCsv")}
          subtitle={t("ledger:year.exportCsvHint")}
          onPress={exportCsv}
        />
      </ListCard>
      <EarningsBreakdown summary={summary} />
    </>
  );
}
