import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Icon } from "@/components/icon";
import { radii, spacing, tones } from "@/design/tokens";

export function Pill({ label, icon, tone = "info", style }) {
  const { color, fill } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill }, style]}>
      {icon && <Icon icon={icon} size={14} color={color} strokeWidth={2.4} />}
      <AppText variant="captionStrong" style={[styles.label, { color }]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xxs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.pill
  },
  label: { flexShrink: 1 }
});
