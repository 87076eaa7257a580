import Navigation from "lucide-react-native/icons/navigation";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/icon-button";
import { LegMarker } from "@/components/leg-marker";
import { ListGroup } from "@/components/list-card";
import { ListRow } from "@/components/list-row";
import { Section } from "@/components/section";
import { colors, spacing } from "@/design/tokens";
import { useFormatters } from "@/i18n/use-formatters";
import { useRuntime } from "@/runtime/runtime-context";
import { describeStop, isUnplaced } from "@/screens/route/describe-stop";

/** Memoized, because the sheet renders again when it is measured, expanded or collapsed. */
export const StopList = memo(function StopList({
  route: { planner, stops, isStarted, canReorder }
}) {
  return (
    <View>
      {stops.map((stop, index) => {
        const isCurrent = isStarted && index === 0;
        return (
          <StopRow
            key={stop.id}
            stop={stop}
            isCurrent={isCurrent}
            hasDivider={index > 0}
            onPress={canReorder && !isCurrent ? () => planner.tapStop(stop.id) : undefined}
          />
        );
      })}
    </View>
  );
});

function StopRow({ stop, isCurrent, hasDivider, onPress }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { jobs } = useRuntime();
  const { title, subtitle, label } = describeStop(stop, t);
  const distance = stop.legMeters === null ? null : formatDistance(stop.legMeters);
  const distanceLabel = distance && t("route:summary.straightDistance", { distance });

  return (
    <View style={[styles.row, hasDivider && styles.divider]}>
      <ListRow
        leading={<LegMarker leg={stop.leg} number={stop.number} isHollow={!stop.number} />}
        title={title}
        titleColor={getTitleColor(stop)}
        subtitle={isCurrent ? t(`common:legInProgress.${stop.leg}`) : subtitle}
        subtitleColor={getSubtitleColor(stop, isCurrent)}
        value={distance}
        label={[label, distanceLabel].filter(Boolean).join(", ")}
        accessibilityHint={t("route:stop.tapHint")}
        hasChevron={false}
        onPress={onPress}
        style={styles.content}
      />
      {(isCurrent || isUnplaced(stop)) && (
        <IconButton
          icon={Navigation}
          label={t("route:stop.open", { address: title })}
          color="accent"
          onPress={() => jobs.openGuidance(stop)}
        />
      )}
    </View>
  );
}

function getTitleColor(stop) {
  if (stop.isRequired) return "warning";
  return stop.address ? "text" : "textSecondary";
}

function getSubtitleColor(stop, isCurrent) {
  if (isCurrent) return stop.leg;
  return isUnplaced(stop) ? "warning" : "textMuted";
}

export function FinishedStopList({ stops }) {
  const { t } = useTranslation();
  return (
    <Section title={t("route:sheet.finished")}>
      <ListGroup>
        {stops.map((stop) => {
          const { title, subtitle } = describeStop(stop, t);
          const marker = (
            <View style={styles.dimmed}>
              <LegMarker leg={stop.leg} />
            </View>
          );
          return (
            <ListRow
              key={stop.id}
              leading={marker}
              title={title}
              titleColor="textMuted"
              subtitle={subtitle}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  divider: { borderTopWidth: 1, borderTopColor: colors.divider },
  content: { flex: 1, minHeight: 56, paddingVertical: 6 },
  dimmed: { opacity: 0.4 }
});
