import { StyleSheet, Text } from "react-native";

import { colors, typography } from "@/design/tokens";

/**
 * @param {object} props Other props go to `Text`.
 * @param {keyof typeof typography} [props.variant]
 * @param {keyof typeof colors} [props.color]
 */
export function AppText({ variant = "body", color = "text", align, style, ...textProps }) {
  return (
    <Text
      {...textProps}
      style={[styles.text, typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ["tabular-nums"], includeFontPadding: false }
});
