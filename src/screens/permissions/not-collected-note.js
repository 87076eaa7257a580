import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Icon } from "@/components/icon";
import { colors, spacing } from "@/design/tokens";

export function NotCollectedNote() {
  const { t } = useTranslation();
  return (
    <View style={styles.note}>
      <Icon icon={Lock} size={16} color={colors.textSecondary} />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {t("privacy:notCollected")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", gap: spacing.xs, paddingTop: spacing.xxs },
  text: { flex: 1 }
});
