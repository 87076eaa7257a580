import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { useIsNarrow } from "@/components/use-is-narrow";
import { colors, sizes, spacing } from "@/design/tokens";

/** A card of `Stat` columns, which wrap when they do not fit. It clips the first divider. */
export function StatRow({ children }) {
  return (
    <Card style={styles.card}>
      <View style={styles.clip}>
        <View style={styles.columns}>{children}</View>
      </View>
    </Card>
  );
}

export function Stat({ label, value, color, onPress }) {
  const isNarrow = useIsNarrow();
  const Container = onPress ? AppPressable : View;
  const description = `${label}, ${value}`;
  const containerProps = onPress
    ? { label: description, onPress }
    : { accessible: true, "aria-label": description };
  return (
    <Container {...containerProps} style={styles.stat}>
      <AppText variant="caption" color="textMuted" align="center">
        {label}
      </AppText>
      <AppText variant={isNarrow ? "row" : "section"} color={color} align="center">
        {value}
      </AppText>
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xxs, paddingVertical: spacing.sm },
  clip: { overflow: "hidden" },
  columns: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.xs, marginLeft: -1 },
  stat: {
    flexGrow: 1,
    justifyContent: "center",
    gap: 2,
    minWidth: "25%",
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xxs,
    borderLeftWidth: 1,
    borderLeftColor: colors.divider
  }
});
