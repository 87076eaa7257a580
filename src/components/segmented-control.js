import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { colors, radii, sizes, spacing } from "@/design/tokens";

/** @param {{ options: { value: unknown, label: string }[] }} props */
export function SegmentedControl({ options, value, onChange }) {
  return (
    <View role="tablist" style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.value}
            label={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="label"
                color={isSelected ? "text" : "textMuted"}
                numberOfLines={1}
                adjustsFontSizeToFit
                align="center"
              >
                {option.label}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: "row",
    paddingHorizontal: 2,
    borderRadius: radii.md,
    backgroundColor: colors.control
  },
  target: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 2,
    paddingVertical: spacing.xxs
  },
  segment: { flexGrow: 1, justifyContent: "center", padding: spacing.xxs, borderRadius: radii.sm },
  selected: { backgroundColor: colors.surfaceSelected }
});
