import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Pill } from "@/components/pill";
import { Sheet } from "@/components/sheet";
import { spacing } from "@/design/tokens";
import { useSystemSettings } from "@/screens/permissions/use-system-settings";

const SETTINGS_SCREENS = { restricted: "appDetails", battery: "battery" };
const STEP_NUMBERS = [1, 2, 3];

/** @param {{ topic: keyof typeof SETTINGS_SCREENS }} props */
export function HelpSheet({ topic, isVisible, onClose }) {
  const { t } = useTranslation();
  const openSystemSettings = useSystemSettings();

  function openSettings() {
    onClose();
    return openSystemSettings(SETTINGS_SCREENS[topic]);
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t(`onboarding:help.${topic}.title`)}
      description={t(`onboarding:help.${topic}.body`)}
      footer={<Button label={t(`onboarding:help.${topic}.action`)} onPress={openSettings} />}
    >
      {STEP_NUMBERS.map((stepNumber) => (
        <View key={stepNumber} accessible style={styles.step}>
          <Pill label={stepNumber} />
          <AppText style={styles.stepText}>
            {t(`onboarding:help.${topic}.step${stepNumber}`)}
          </AppText>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  stepText: { flex: 1, paddingTop: 3 }
});
