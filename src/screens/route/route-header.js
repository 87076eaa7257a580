import CheckCheck from "lucide-react-native/icons/check-check";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GradientFill } from "@/components/gradient-fill";
import { TabHeader } from "@/components/headers";
import { IconButton } from "@/components/icon-button";
import { PermissionBanner } from "@/components/permission-banner";
import { colors, sizes, spacing } from "@/design/tokens";

const SCRIM_COLORS = [colors.glow, `${colors.glow}00`];

export function RouteHeader({
  hasFinishedStops,
  areFinishedShown,
  onToggleFinished,
  onFit,
  onLayout
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View onLayout={onLayout} style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <GradientFill colors={SCRIM_COLORS} direction="down" />
      <TabHeader title={t("route:title")}>
        {hasFinishedStops && (
          <IconButton
            icon={CheckCheck}
            label={t("route:map.showFinished")}
            role="switch"
            aria-checked={areFinishedShown}
            color={areFinishedShown ? "accent" : "text"}
            onPress={onToggleFinished}
            style={[styles.button, areFinishedShown && styles.selectedButton]}
          />
        )}
        <IconButton
          icon={LocateFixed}
          label={t("route:map.fit")}
          onPress={onFit}
          style={styles.button}
        />
      </TabHeader>
      <PermissionBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    gap: spacing.xs,
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: spacing.xxs
  },
  button: { backgroundColor: colors.surface },
  selectedButton: { borderColor: colors.accent, backgroundColor: colors.surfaceSelected }
});
