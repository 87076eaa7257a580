import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { spacing } from "@/design/tokens";

import { PermissionSwitches } from "../controls/permission-switches";
import { usePhone, useSimulatorState } from "../phone-context";

export function SystemSettings() {
  const { t } = useTranslation();
  const { simulator } = usePhone();
  const settingsScreen = useSimulatorState((state) => state.systemSettingsScreen);

  function returnToGotjang() {
    simulator.setState({ systemSettingsScreen: null });
    simulator.openApp("gotjang");
  }

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <AppText role="heading" variant="title">
        {t("simulator:systemSettings.title")}
      </AppText>
      <AppText color="textSecondary">{t("simulator:systemSettings.description")}</AppText>
      <PermissionSwitches settingsScreen={settingsScreen} />
      <Button
        label={t("simulator:systemSettings.back")}
        variant="secondary"
        onPress={returnToGotjang}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: "#000000" },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: 72 }
});
