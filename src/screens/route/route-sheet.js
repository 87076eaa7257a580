import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from "react-native-reanimated";

import { AppPressable } from "@/components/app-pressable";
import { GradientFill } from "@/components/gradient-fill";
import { useBottomClearance } from "@/components/use-bottom-clearance";
import { colors, durations, radii, sizes, spacing } from "@/design/tokens";
import { NoStops } from "@/screens/route/no-stops";
import { RouteActions } from "@/screens/route/route-actions";
import { RouteCallouts } from "@/screens/route/route-callouts";
import { RouteSummary } from "@/screens/route/route-summary";
import { FinishedStopList, StopList } from "@/screens/route/stop-list";

const DRAG_THRESHOLD = 12;
const LIST_FADE_COLORS = [`${colors.surface}00`, colors.surface];

/**
 * `collapsedTop` and `expandedTop` are distances from the top of the screen. Memoized, because the
 * screen renders on every frame of a map gesture.
 */
export const RouteSheet = memo(function RouteSheet({
  route,
  finishedStops,
  collapsedTop,
  expandedTop
}) {
  const { t } = useTranslation();
  const bottomClearance = useBottomClearance();
  const [isExpansionRequested, setIsExpansionRequested] = useState(false);
  const hasStops = route.stops.length > 0;
  const canExpand = hasStops || finishedStops.length > 0;
  const isExpanded = canExpand && isExpansionRequested;

  const expansion = useDerivedValue(() =>
    withTiming(isExpanded ? 1 : 0, { duration: durations.slow })
  );
  const positionStyle = useAnimatedStyle(() => ({
    top: collapsedTop + (expandedTop - collapsedTop) * expansion.get()
  }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onEnd(({ translationY }) => setIsExpansionRequested(translationY < 0));

  return (
    <Animated.View
      style={[styles.sheet, { paddingBottom: bottomClearance - spacing.xxs }, positionStyle]}
    >
      <View style={styles.column}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.inset}>
            {canExpand && (
              <AppPressable
                label={isExpanded ? t("route:sheet.collapse") : t("route:sheet.expand")}
                onPress={() => setIsExpansionRequested(!isExpanded)}
                style={styles.handle}
              >
                <View style={styles.grip} />
              </AppPressable>
            )}
            {hasStops && <RouteSummary route={route} />}
          </View>
        </GestureDetector>
        {/* The key scrolls to the top when a suggestion appears there. */}
        <ScrollView
          key={String(route.suggestion !== null)}
          contentContainerStyle={[styles.inset, styles.list]}
        >
          {hasStops ? (
            <>
              <RouteCallouts route={route} />
              <StopList route={route} />
            </>
          ) : (
            <NoStops finishedCount={route.finishedStops.length} />
          )}
          {finishedStops.length > 0 && <FinishedStopList stops={finishedStops} />}
        </ScrollView>
        {hasStops && (
          <View style={[styles.inset, styles.actions]}>
            <View style={styles.listFade}>
              <GradientFill colors={LIST_FADE_COLORS} direction="down" />
            </View>
            <RouteActions route={route} />
          </View>
        )}
      </View>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  sheet: {
    position: "absolute",
    left: -1,
    right: -1,
    bottom: 0,
    alignItems: "center",
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface
  },
  column: { flex: 1, width: "100%", maxWidth: sizes.contentMaxWidth },
  inset: { paddingHorizontal: sizes.screenMargin },
  // The touch target overlaps the summary's text, because hitSlop loses to a later sibling.
  handle: {
    alignSelf: "center",
    alignItems: "center",
    width: sizes.button,
    height: sizes.touchTarget,
    marginBottom: spacing.lg - sizes.touchTarget,
    paddingTop: spacing.xs,
    zIndex: 1
  },
  grip: { width: 40, height: 4, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  list: { flexGrow: 1, gap: spacing.xxs, paddingBottom: spacing.xxs },
  listFade: {
    position: "absolute",
    top: -spacing.sm,
    left: 0,
    right: 0,
    height: spacing.sm,
    pointerEvents: "none"
  },
  actions: { paddingTop: spacing.xs }
});
