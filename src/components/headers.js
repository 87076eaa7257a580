import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { goBack } from "@/components/go-back";
import { IconButton } from "@/components/icon-button";
import { sizes, spacing } from "@/design/tokens";

/** The header of a tab. `children` are drawn at its right end. */
export function TabHeader({ title, children }) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

/** The header of a pushed screen. `children` are drawn at its right end. */
export function BackHeader({ title, onBack = goBack, children }) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={ChevronLeft}
        label={t("common:action.back")}
        variant="ghost"
        onPress={onBack}
        style={styles.backButton}
      />
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: sizes.touchTarget
  },
  title: { flex: 1 },
  backButton: { marginLeft: -spacing.sm, marginRight: -spacing.sm }
});
