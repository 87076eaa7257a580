import { StyleSheet, View } from "react-native";

import { GradientFill } from "@/components/gradient-fill";
import { colors, gradients, radii, spacing } from "@/design/tokens";

/** `isHighlighted` marks the main card of a screen. Other props go to `View`. */
export function Card({ isHighlighted = false, style, children, ...viewProps }) {
  return (
    <View {...viewProps} style={[styles.card, isHighlighted && styles.highlighted, style]}>
      <GradientFill
        colors={gradients.cardHighlight}
        direction="down"
        borderRadius={radii.card - 1}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card
  },
  highlighted: { borderColor: colors.borderStrong }
});
