import { useLocalSearchParams } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import Trash from "lucide-react-native/icons/trash";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { ConfirmDialog } from "@/components/confirm-dialog";
import { goBack } from "@/components/go-back";
import { BackHeader } from "@/components/headers";
import { ListCard } from "@/components/list-card";
import { Pill } from "@/components/pill";
import { Screen } from "@/components/screen";
import { EmptyState, ErrorState, LoadingState } from "@/components/state-views";
import { sizes, spacing } from "@/design/tokens";
import { useFormatters } from "@/i18n/use-formatters";
import { listJobStops } from "@/jobs/select-stops";
import { useRuntime } from "@/runtime/runtime-context";
import { HistoryStopRow } from "@/screens/history/history-job-card";
import { getJobStatusPill } from "@/screens/history/job-status";
import { useStoredJobs } from "@/screens/history/use-stored-jobs";
import { AddressUses } from "@/screens/job/address-uses";

export function JobScreen() {
  const { t } = useTranslation();
  const { jobs } = useRuntime();
  // A deep link can repeat a parameter, which then is a new array on every render.
  const params = useLocalSearchParams();
  const id = String(params.id);
  const workDay = String(params.workDay);
  const loadJob = useCallback(async () => {
    const isStoredDay = (await jobs.listWorkDays()).includes(workDay);
    const dayJobs = isStoredDay ? await jobs.loadWorkDay(workDay) : [];
    return dayJobs.find((job) => job.id === id) ?? null;
  }, [jobs, id, workDay]);
  const { value: job, hasFailed, reload } = useStoredJobs(loadJob);

  return (
    <Screen
      header={<BackHeader title={t("history:detail.title")} />}
      footer={job && <DeleteJobButton job={job} />}
      contentStyle={!job && styles.centered}
    >
      {hasFailed && <ErrorState title={t("history:loadFailed")} onRetry={reload} />}
      {!hasFailed && job === undefined && <LoadingState />}
      {job === null && (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t("history:detail.notFound")}
          body={t("history:detail.notFoundBody")}
        />
      )}
      {job && <JobDetails job={job} />}
    </Screen>
  );
}

function JobDetails({ job }) {
  const { t } = useTranslation();
  const { formatDateWithWeekday, formatTime, formatWon } = useFormatters();
  const stops = listJobStops(job).filter((stop) => stop.address);

  return (
    <>
      <Card isHighlighted accessible style={styles.summary}>
        <View style={styles.summaryHeader}>
          <AppText variant="row" color="textSecondary" style={styles.appName}>
            {t(`common:deliveryApp.${job.sourceApp}`)}
            {job.isBundle && ` · ${t("history:bundle")}`}
          </AppText>
          <Pill {...getJobStatusPill(job, t)} />
        </View>
        {job.fee !== null && <AppText variant="title">{formatWon(job.fee)}</AppText>}
        <AppText variant="caption" color="textMuted">
          {`${formatDateWithWeekday(job.createdAt)} ${formatTime(job.createdAt)}`}
        </AppText>
      </Card>
      {stops.length > 0 && (
        <ListCard>
          {stops.map((stop) => (
            <HistoryStopRow key={stop.leg} stop={stop} />
          ))}
        </ListCard>
      )}
      <AddressUses job={job} />
    </>
  );
}

function DeleteJobButton({ job }) {
  const { t } = useTranslation();
  const { jobs, notices } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteJob() {
    setIsConfirming(false);
    // Storage operations run in call order, so History reads the day after this deletion.
    const deletion = jobs.deleteJob(job);
    goBack();
    const isDeleted = await deletion;
    notices.showNotice(
      isDeleted
        ? { messageKey: "history:deletion.done", tone: "success" }
        : { messageKey: "privacy:deletionFailed", tone: "danger" }
    );
  }

  return (
    <>
      <Button
        label={t("history:deletion.title")}
        icon={Trash}
        variant="danger"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t("history:deletion.question")}
        message={t("history:deletion.consequence")}
        confirmLabel={t("common:action.delete")}
        isDestructive
        onConfirm={deleteJob}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: "center", paddingBottom: 2 * sizes.button },
  summary: { gap: spacing.xxs },
  summaryHeader: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  appName: { flex: 1 }
});
