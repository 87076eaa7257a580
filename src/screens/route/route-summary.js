import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Undo2 from "lucide-react-native/icons/undo-2";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Icon } from "@/components/icon";
import { IconButton } from "@/components/icon-button";
import { useIsNarrow } from "@/components/use-is-narrow";
import { colors, sizes, spacing } from "@/design/tokens";
import { joinDetails } from "@/i18n/join-details";
import { useFormatters } from "@/i18n/use-formatters";
import { useRuntime } from "@/runtime/runtime-context";

export function RouteSummary({ route }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { jobs } = useRuntime();
  const isNarrow = useIsNarrow();
  const { planner, stops, totalMeters, isTapping } = route;
  const { messageKey, color = "textMuted", icon } = getStatus(route);
  const totals = joinDetails(
    t("common:stopCount", { count: stops.length }),
    totalMeters > 0 &&
      t("route:summary.straightDistance", { distance: formatDistance(totalMeters) })
  );

  return (
    <View style={styles.summary}>
      <View accessible aria-live="polite" style={styles.texts}>
        <AppText role="heading" variant={isNarrow ? "label" : "section"}>
          {isTapping ? t("route:summary.tapping", { number: route.nextNumber }) : totals}
        </AppText>
        <View style={styles.status}>
          {icon && <Icon icon={icon} size={15} color={colors[color]} />}
          <AppText variant={icon ? "captionStrong" : "caption"} color={color} style={styles.texts}>
            {t(messageKey)}
          </AppText>
        </View>
      </View>
      {route.undoState && (
        <IconButton icon={Undo2} label={t("route:action.undo")} onPress={planner.undoChange} />
      )}
      {isTapping && (
        <IconButton icon={X} label={t("common:action.cancel")} onPress={planner.discardTaps} />
      )}
      {route.isStarted && !isTapping && (
        <Button
          label={t("route:action.stop")}
          variant="danger"
          size="small"
          onPress={jobs.stopRoute}
        />
      )}
    </View>
  );
}

function getStatus(route) {
  if (route.requiredPickupId) {
    return { messageKey: "route:summary.pickupFirst", color: "warning", icon: TriangleAlert };
  }
  if (route.isTapping) return { messageKey: "route:summary.tappingHint", color: "accent" };
  if (route.isStarted) return { messageKey: "route:summary.running", color: "success" };
  if (route.isSorted && route.position) return { messageKey: "route:summary.sorted" };
  if (route.isSorted) return { messageKey: "route:summary.sortedFromFirstStop" };
  if (route.undoState) return { messageKey: "route:summary.changed" };
  if (!route.canReorder) return { messageKey: "route:summary.oneStop" };
  if (!route.position) return { messageKey: "route:summary.noPosition" };
  return { messageKey: "route:summary.tapHint" };
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginBottom: 6
  },
  texts: { flex: 1, gap: 2 },
  status: { flexDirection: "row", alignItems: "center", gap: spacing.xxs }
});
