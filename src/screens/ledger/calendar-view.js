import { DayDetail } from "@/screens/ledger/day-detail";
import { EmptyPeriod } from "@/screens/ledger/empty-period";
import { MonthCalendar } from "@/screens/ledger/month-calendar";

/** `entries` are those of the month that contains the selected `date`. */
export function CalendarView({ date, entries }) {
  const isEmpty = entries.length === 0;
  return (
    <>
      {isEmpty && <EmptyPeriod date={date} patternName="monthName" />}
      <MonthCalendar selectedDate={date} entries={entries} />
      {!isEmpty && (
        <DayDetail date={date} entries={entries.filter((entry) => entry.date === date)} />
      )}
    </>
  );
}
