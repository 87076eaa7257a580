import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { Icon } from "@/components/icon";
import { colors, radii, sizes, spacing, tones } from "@/design/tokens";

/** A radio button when `isSelected` is given, and a plain button otherwise. */
export function Chip({ label, icon, isSelected, style, ...pressableProps }) {
  const color = isSelected ? "accent" : "textSecondary";
  return (
    <AppPressable
      {...pressableProps}
      label={label}
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {icon && <Icon icon={icon} size={18} color={colors[color]} />}
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </AppPressable>
  );
}

export function ChipGroup({ style, ...viewProps }) {
  return <View {...viewProps} style={[styles.group, style]} />;
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill
  },
  selected: { borderColor: colors.accent, backgroundColor: tones.info.fill }
});
