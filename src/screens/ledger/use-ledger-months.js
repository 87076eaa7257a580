import { useEffect } from "react";
import { useStore } from "zustand";

import { summarizeMonth } from "@/ledger/summarize-entries";
import { useFeatureState, useRuntime } from "@/runtime/runtime-context";

export function useToday() {
  return useFeatureState("jobs", (jobs) => jobs.workDay);
}

/** A selection lasts one work day, so that tomorrow's entries do not get today's date. */
export function useSelectedDate() {
  const today = useToday();
  const { date, selectedOn } = useStore(useRuntime().ledger.selectionStore);
  return selectedOn === today ? date : today;
}

/** Loads `months`. `isLoaded` stays false while one of them is `unreadableMonth`. */
export function useLedgerMonths(months) {
  const { ledger, withErrorReporting } = useRuntime();
  const { entriesByMonth, unreadableMonths } = useFeatureState("ledger");
  const unloadedMonths = months.filter((month) => !entriesByMonth[month]);
  const unloadedMonthList = unloadedMonths.join();

  useEffect(() => {
    if (unloadedMonthList) withErrorReporting(ledger.loadMonths)(unloadedMonthList.split(","));
  }, [ledger, withErrorReporting, unloadedMonthList]);

  return {
    entriesByMonth,
    isLoaded: unloadedMonths.length === 0,
    unreadableMonth: months.find((month) => unreadableMonths.includes(month))
  };
}

export function useMonthSummary(month, entries) {
  const today = useToday();
  const settings = useFeatureState("settings");
  return summarizeMonth({ month, entries, today, settings });
}
