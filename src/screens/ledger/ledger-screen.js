import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/screen";
import { SegmentedControl } from "@/components/segmented-control";
import { getMonth, getYear, listYearMonths } from "@/ledger/ledger-dates";
import { useRuntime } from "@/runtime/runtime-context";
import { CalendarView } from "@/screens/ledger/calendar-view";
import { LedgerHeader } from "@/screens/ledger/ledger-header";
import { MonthLoader } from "@/screens/ledger/month-loader";
import { SummaryView } from "@/screens/ledger/summary-view";
import { useSelectedDate, useToday } from "@/screens/ledger/use-ledger-months";
import { YearView } from "@/screens/ledger/year-view";

const VIEWS = ["calendar", "summary", "year"];

export function LedgerScreen() {
  const { t } = useTranslation();
  const { ledger } = useRuntime();
  const [view, setView] = useState("calendar");
  const today = useToday();
  const date = useSelectedDate();
  const month = getMonth(date);

  function selectMonth(nextMonth) {
    ledger.selectDate(nextMonth === getMonth(today) ? today : `${nextMonth}-01`);
  }

  function renderView(entriesByMonth) {
    if (view === "calendar") return <CalendarView date={date} entries={entriesByMonth[month]} />;
    if (view === "summary") return <SummaryView date={date} entries={entriesByMonth[month]} />;
    return (
      <YearView
        date={date}
        entriesByMonth={entriesByMonth}
        onSelectMonth={selectMonth}
        onShowSummary={() => setView("summary")}
      />
    );
  }

  const header = (
    <LedgerHeader
      date={date}
      unit={view === "year" ? "year" : "month"}
      onSelectMonth={selectMonth}
      onSelectToday={() => ledger.selectDate(today)}
    />
  );
  return (
    <Screen header={header}>
      <SegmentedControl
        options={VIEWS.map((value) => ({ value, label: t(`ledger:views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      <MonthLoader months={view === "year" ? listYearMonths(getYear(date)) : [month]}>
        {renderView}
      </MonthLoader>
    </Screen>
  );
}
