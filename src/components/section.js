import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { spacing } from "@/design/tokens";

export function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="caption" color="textMuted" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, marginTop: spacing.xs },
  title: { paddingHorizontal: spacing.xxs }
});
