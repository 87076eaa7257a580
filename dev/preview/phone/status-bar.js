import BatteryFull from "lucide-react-native/icons/battery-full";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Plane from "lucide-react-native/icons/plane";
import Wifi from "lucide-react-native/icons/wifi";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Icon } from "@/components/icon";
import { colors, radii, spacing } from "@/design/tokens";

import { GOTJANG_PACKAGE } from "../../simulator/apps/app-catalog";
import { DEFAULT_DISPLAY } from "../../simulator/screens/layout-screen";
import { usePhone, useSimulatorState } from "../phone-context";

function StatusBarButton({ label, icon, onPress }) {
  return (
    <Pressable role="button" testID="simulator-button" onPress={onPress} style={styles.button}>
      <Icon icon={icon} size={14} color={colors.text} />
      <AppText variant="tiny">{label}</AppText>
    </Pressable>
  );
}

/** Holds the simulator's handle, which therefore covers no part of an app. */
export function StatusBar({ isOverLightApp, isPanelOpen, onTogglePanel }) {
  const { t } = useTranslation();
  const { simulator } = usePhone();
  const isOnline = useSimulatorState((state) => state.isOnline);
  const foregroundPackage = useSimulatorState((state) => state.foregroundPackage);
  const iconColor = isOverLightApp ? colors.textOnAccent : colors.textSecondary;

  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {foregroundPackage !== GOTJANG_PACKAGE && !isPanelOpen && (
          <StatusBarButton
            label={t("simulator:app.gotjang")}
            icon={ChevronLeft}
            onPress={() => simulator.openApp(GOTJANG_PACKAGE)}
          />
        )}
      </View>
      {onTogglePanel && (
        <StatusBarButton
          label={t("simulator:title")}
          icon={isPanelOpen ? ChevronUp : ChevronDown}
          onPress={onTogglePanel}
        />
      )}
      <View style={[styles.side, styles.indicators]}>
        <Icon icon={isOnline ? Wifi : Plane} size={14} color={iconColor} />
        <Icon icon={BatteryFull} size={16} color={iconColor} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    top: 0,
    right: 0,
    left: 0,
    flexDirection: "row",
    alignItems: "center",
    height: DEFAULT_DISPLAY.topInset,
    paddingHorizontal: spacing.lg
  },
  side: { flex: 1, flexDirection: "row", alignItems: "center" },
  indicators: { justifyContent: "flex-end", gap: 6 },
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    height: DEFAULT_DISPLAY.topInset,
    paddingRight: spacing.sm,
    paddingLeft: spacing.xs,
    borderBottomLeftRadius: radii.sm,
    borderBottomRightRadius: radii.sm,
    backgroundColor: colors.surfaceSelected
  }
});
