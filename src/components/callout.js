import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { Icon } from "@/components/icon";
import { radii, sizes, spacing, tones } from "@/design/tokens";

const TONE_ICONS = { success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

export function getToneIcon(tone) {
  return TONE_ICONS[tone] ?? Info;
}

/** @param {{ action?: { label: string, onPress: () => unknown } }} props */
export function Callout({
  tone = "info",
  icon = getToneIcon(tone),
  title,
  message,
  action,
  style
}) {
  const { color, fill } = tones[tone];
  return (
    <View aria-live="polite" style={[styles.callout, { backgroundColor: fill }, style]}>
      <View accessible role={tone === "danger" ? "alert" : undefined} style={styles.content}>
        <Icon icon={icon} size={18} color={color} />
        <View style={styles.texts}>
          {Boolean(title) && (
            <AppText variant="label" style={{ color }}>
              {title}
            </AppText>
          )}
          {Boolean(message) && (
            <AppText
              variant="caption"
              color="textSecondary"
              style={!title && tone !== "neutral" && { color }}
            >
              {message}
            </AppText>
          )}
        </View>
      </View>
      {action && (
        <AppPressable label={action.label} onPress={action.onPress} style={styles.action}>
          <AppText variant="label" align="center">
            {action.label}
          </AppText>
        </AppPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { flexDirection: "row", alignItems: "center", borderRadius: radii.sm },
  content: { flex: 1, flexDirection: "row", gap: spacing.xs, padding: spacing.sm },
  texts: { flex: 1, gap: 2 },
  action: {
    alignSelf: "stretch",
    justifyContent: "center",
    maxWidth: "40%",
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.xxs,
    paddingRight: spacing.md
  }
});
