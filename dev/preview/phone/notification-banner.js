import { useEffect } from "react";
import { Pressable, StyleSheet } from "react-native";

import { AppText } from "@/components/app-text";
import { colors, radii, shadows, spacing } from "@/design/tokens";

import { getAppLabel } from "../../simulator/apps/app-catalog";
import { DEFAULT_DISPLAY } from "../../simulator/screens/layout-screen";
import { usePhone, useSimulatorState } from "../phone-context";

const DISPLAY_DURATION_MS = 3000;

/** Android's heads-up notification. A tap opens the app that posted it. */
export function NotificationBanner() {
  const { simulator } = usePhone();
  const notification = useSimulatorState((state) => state.latestNotification);
  const foregroundPackage = useSimulatorState((state) => state.foregroundPackage);

  useEffect(() => {
    const dismiss = () => simulator.setState({ latestNotification: null });
    const timeoutId = notification && setTimeout(dismiss, DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [notification, simulator]);

  if (!notification || notification.packageName === foregroundPackage) return null;
  return (
    <Pressable
      testID="system-notification"
      onPress={() => simulator.openApp(notification.packageName)}
      style={styles.banner}
    >
      <AppText variant="tiny" color="textOnAccent">
        {getAppLabel(notification.packageName)}
      </AppText>
      <AppText color="textOnAccent">{notification.text}</AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: "absolute",
    top: DEFAULT_DISPLAY.topInset + spacing.xxs,
    right: spacing.xs,
    left: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.text,
    boxShadow: shadows.floating
  }
});
