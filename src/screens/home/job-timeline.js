import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatRegion, formatStreetAddress } from "@/address/address";
import { AppText } from "@/components/app-text";
import { LegMarker } from "@/components/leg-marker";
import { StopAddress } from "@/components/stop-address";
import { useVisibleState } from "@/components/use-visible-state";
import { colors, spacing } from "@/design/tokens";
import { calculateDistanceMeters, hasCoordinates } from "@/geo/calculate-distance";
import { joinDetails } from "@/i18n/join-details";
import { useFormatters } from "@/i18n/use-formatters";
import { listJobStops } from "@/jobs/select-stops";
import { useFeatureState, useRuntime } from "@/runtime/runtime-context";

/** Both stops of `job`, pickup first, with the one of `currentLeg` in large type. */
export function JobTimeline({ job, currentLeg, isAddressNotFound }) {
  const stops = listJobStops(job).filter((stop) => stop.address || !stop.isFinished);
  return (
    <View>
      {stops.map((stop, index) => {
        const isCurrent = stop.leg === currentLeg;
        const isLast = index === stops.length - 1;
        return (
          <View key={stop.id} style={styles.stop}>
            <View style={[styles.rail, isCurrent && styles.currentRail]}>
              <LegMarker leg={stop.leg} size={isCurrent ? 18 : 14} isHollow={!isCurrent} />
              {!isLast && <View style={styles.connector} />}
            </View>
            <View style={[styles.texts, !isLast && styles.spaced]}>
              {isCurrent ? (
                <CurrentStop stop={stop} isAddressNotFound={isAddressNotFound} />
              ) : (
                <OtherStop stop={stop} />
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}

function CurrentStop({ stop, isAddressNotFound }) {
  const { t } = useTranslation();
  const distance = useDistanceLabel(stop);
  if (stop.address) return <StopAddress address={stop.address} detail={distance} />;

  const pendingState = stop.sourceApp === "scan" ? "unscanned" : "pending";
  const state = isAddressNotFound ? "notFound" : pendingState;
  return (
    <View accessible aria-live="polite" style={styles.missingAddress}>
      <AppText variant="section" color={isAddressNotFound ? "warning" : "text"}>
        {t(`home:missingAddress.${state}.title`)}
      </AppText>
      <AppText color="textSecondary">{t(`home:missingAddress.${state}.body`)}</AppText>
    </View>
  );
}

function OtherStop({ stop }) {
  const { t } = useTranslation();
  const legLabel = stop.isFinished ? t("home:pickedUp") : t(`common:leg.${stop.leg}`);
  const caption = stop.address
    ? joinDetails(formatRegion(stop.address), legLabel)
    : t("home:addressLater");
  return (
    <View accessible>
      <AppText variant="row" color={stop.isFinished || !stop.address ? "textSecondary" : "text"}>
        {stop.address ? formatStreetAddress(stop.address) : legLabel}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {caption}
      </AppText>
    </View>
  );
}

/** The straight-line distance to `stop`, measured whenever the app comes to the front. */
function useDistanceLabel(stop) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { position, withErrorReporting } = useRuntime();
  const isAppActive = useFeatureState("deviceStatus", (status) => status.isAppActive);
  const origin = useVisibleState(position.store, position.getRecentPosition);

  useEffect(() => {
    if (isAppActive) withErrorReporting(position.refreshPosition)();
  }, [isAppActive, position, withErrorReporting]);

  if (!origin || !hasCoordinates(stop)) return null;
  return t("home:straightDistance", {
    distance: formatDistance(calculateDistanceMeters(origin, stop))
  });
}

const styles = StyleSheet.create({
  stop: { flexDirection: "row", gap: spacing.sm },
  rail: { alignItems: "center", gap: spacing.xxs, width: 18, paddingTop: spacing.xxs },
  currentRail: { paddingTop: 9 },
  connector: { flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.track },
  texts: { flex: 1 },
  spaced: { paddingBottom: spacing.sm },
  missingAddress: { gap: 2, paddingTop: 6 }
});
