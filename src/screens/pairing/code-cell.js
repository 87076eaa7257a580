import { StyleSheet } from "react-native";

import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { colors, radii, spacing } from "@/design/tokens";
import { PAIRING_CODE_LENGTH } from "@/relay/create-pairing";

/** One digit of a pairing code, for a row with `codeRowStyle`. */
export function CodeCell({ index, isFocused, isInvalid, isDimmed, children }) {
  return (
    <Card
      aria-hidden
      isHighlighted={!isDimmed}
      style={[
        styles.cell,
        index === PAIRING_CODE_LENGTH / 2 && styles.groupStart,
        isInvalid && styles.invalid,
        isFocused && styles.focused
      ]}
    >
      <AppText
        variant="title"
        color={isDimmed ? "textMuted" : "text"}
        maxFontSizeMultiplier={1.3}
        style={isDimmed && styles.dimmed}
      >
        {children}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", width: "100%", maxWidth: 380, gap: 6 },
  cell: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    aspectRatio: 0.74,
    padding: 0,
    overflow: "hidden",
    borderRadius: radii.md
  },
  groupStart: { marginLeft: spacing.xs },
  focused: { borderWidth: 2, borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  dimmed: { textDecorationLine: "line-through" }
});

export const codeRowStyle = styles.row;
