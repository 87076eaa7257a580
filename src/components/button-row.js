import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/design/tokens";

/** Lays its children out side by side, in equal widths. */
export function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignSelf: "stretch", alignItems: "center", gap: spacing.xs },
  cell: { flex: 1 }
});
