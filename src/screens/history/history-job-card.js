import { router } from "expo-router";
import Navigation from "lucide-react-native/icons/navigation";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { formatRegion, formatStreetAddress } from "@/address/address";
import { Icon } from "@/components/icon";
import { LegMarker } from "@/components/leg-marker";
import { ListCard } from "@/components/list-card";
import { ListRow } from "@/components/list-row";
import { colors, spacing } from "@/design/tokens";
import { joinDetails } from "@/i18n/join-details";
import { useFormatters } from "@/i18n/use-formatters";
import { listJobStops } from "@/jobs/select-stops";
import { useRuntime } from "@/runtime/runtime-context";
import { getJobStatusPill } from "@/screens/history/job-status";

export function HistoryJobCard({ job }) {
  const { t } = useTranslation();
  const { formatTime, formatWon } = useFormatters();
  const appName = t(`common:deliveryAppShort.${job.sourceApp}`);
  const stops = listJobStops(job).filter((stop) => stop.address);

  return (
    <ListCard style={styles.card}>
      <ListRow
        title={joinDetails(formatTime(job.createdAt), appName)}
        titleColor="textSecondary"
        subtitle={joinDetails(
          job.fee !== null && formatWon(job.fee),
          job.isBundle && t("history:bundle")
        )}
        pill={getJobStatusPill(job, t)}
        accessibilityHint={t("history:detail.title")}
        onPress={() =>
          router.navigate({ pathname: "/job", params: { id: job.id, workDay: job.workDay } })
        }
      />
      {stops.map((stop) => (
        <HistoryStopRow key={stop.leg} stop={stop} />
      ))}
    </ListCard>
  );
}

export function HistoryStopRow({ stop }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { jobs } = useRuntime();
  const details = joinDetails(
    t(`common:leg.${stop.leg}`),
    formatTime(stop.receivedAt),
    formatRegion(stop.address)
  );

  return (
    <ListRow
      leading={<LegMarker leg={stop.leg} size={14} />}
      title={formatStreetAddress(stop.address)}
      subtitle={details}
      trailing={<Icon icon={Navigation} color={colors.accent} />}
      hasChevron={false}
      accessibilityHint={t("history:openGuidance")}
      onPress={() => jobs.openGuidance(stop)}
    />
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.sm } });
