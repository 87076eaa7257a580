import { createContext } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/card";

export const RowDividerContext = createContext(false);

/**
 * Separates the rows inside it. Each row draws its own top divider and the group clips the first,
 * so a child may render null or several rows.
 */
export function ListGroup({ children, ...viewProps }) {
  return (
    <View {...viewProps} style={styles.clip}>
      <View style={styles.rows}>
        <RowDividerContext value>{children}</RowDividerContext>
      </View>
    </View>
  );
}

export function ListCard({ children, style, ...cardProps }) {
  return (
    <Card {...cardProps} style={[styles.card, style]}>
      <ListGroup>{children}</ListGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
  clip: { overflow: "hidden" },
  rows: { marginTop: -1 }
});
