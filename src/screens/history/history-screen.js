import { FlashList } from "@shopify/flash-list";
import { parseISO } from "date-fns/parseISO";
import { useFocusEffect } from "expo-router";
import History from "lucide-react-native/icons/history";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { BackHeader } from "@/components/headers";
import { Screen } from "@/components/screen";
import { EmptyState, ErrorState, LoadingState } from "@/components/state-views";
import { useBottomClearance } from "@/components/use-bottom-clearance";
import { sizes, spacing } from "@/design/tokens";
import { useFormatters } from "@/i18n/use-formatters";
import { selectTodayTotals } from "@/jobs/select-stops";
import { useFeatureState, useRuntime } from "@/runtime/runtime-context";
import { createHistoryPager } from "@/screens/history/create-history-pager";
import { HistoryJobCard } from "@/screens/history/history-job-card";
import { useStoredJobs } from "@/screens/history/use-stored-jobs";

const PAGE_JOB_COUNT = 30;

export function HistoryScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<BackHeader title={t("history:title")} />} isScrollable={false}>
      <HistoryList />
    </Screen>
  );
}

function HistoryList() {
  const { t } = useTranslation();
  const { jobs } = useRuntime();
  const bottomClearance = useBottomClearance();
  const [minimumJobCount, setMinimumJobCount] = useState(PAGE_JOB_COUNT);
  const [pager] = useState(() => createHistoryPager(jobs));
  // The job detail screen can delete a cached job.
  useFocusEffect(useCallback(() => pager.clearCache, [pager]));
  const loadPage = useCallback(() => pager.loadPage(minimumJobCount), [pager, minimumJobCount]);
  const { value: page, hasFailed, reload } = useStoredJobs(loadPage);

  if (hasFailed)
    return <ErrorState title={t("history:loadFailed")} onRetry={reload} style={styles.state} />;
  if (!page) return <LoadingState style={styles.state} />;
  if (page.jobCount === 0) {
    return (
      <EmptyState
        icon={History}
        title={t("history:empty.title")}
        body={t("history:empty.body")}
        style={styles.state}
      />
    );
  }
  return (
    <FlashList
      data={page.items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      onEndReached={() => page.hasMore && setMinimumJobCount(page.jobCount + PAGE_JOB_COUNT)}
      ListFooterComponent={page.hasMore ? LoadingState : RetentionNote}
      contentContainerStyle={{
        paddingHorizontal: sizes.screenMargin,
        paddingBottom: bottomClearance
      }}
    />
  );
}

function renderItem({ item }) {
  if (item.type === "job") return <HistoryJobCard job={item.job} />;
  return <DayHeader workDay={item.workDay} dayJobs={item.dayJobs} />;
}

function DayHeader({ workDay, dayJobs }) {
  const { t } = useTranslation();
  const { formatDateWithWeekday, formatWon } = useFormatters();
  const isToday = useFeatureState("jobs", (state) => state.workDay === workDay);
  const { doneCount, feeTotal } = selectTodayTotals({ jobs: dayJobs, workDay });
  return (
    <View style={styles.dayHeader}>
      <AppText role="heading" variant="section">
        {isToday ? t("history:today") : formatDateWithWeekday(parseISO(workDay))}
      </AppText>
      <AppText color="textSecondary">
        {t("history:dayTotals", { doneCount, fees: formatWon(feeTotal) })}
      </AppText>
    </View>
  );
}

function RetentionNote() {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" color="textMuted" align="center">
      {t("history:retention")}
    </AppText>
  );
}

const styles = StyleSheet.create({
  state: { flex: 1, paddingHorizontal: sizes.screenMargin, paddingBottom: 2 * sizes.button },
  dayHeader: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.xs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm
  }
});
