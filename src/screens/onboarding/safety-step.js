import { router } from "expo-router";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { BrandMark } from "@/components/brand-mark";
import { Button } from "@/components/button";
import { ListCard } from "@/components/list-card";
import { ListRow } from "@/components/list-row";
import { shadows, spacing } from "@/design/tokens";
import { OnboardingStep } from "@/screens/onboarding/onboarding-step";

export function SafetyStep() {
  const { t } = useTranslation();
  const footer = (
    <Button
      label={t("onboarding:safety.start")}
      onPress={() => router.navigate("/onboarding/disclosure")}
    />
  );

  return (
    <OnboardingStep stepNumber={1} footer={footer}>
      <View style={styles.spaceAbove} />
      <BrandMark size={84} style={styles.mark} />
      <AppText role="heading" variant="display">
        {t("onboarding:safety.title")}
      </AppText>
      <AppText color="textSecondary" style={styles.body}>
        {t("onboarding:safety.body")}
      </AppText>
      <ListCard>
        <ListRow
          icon={TriangleAlert}
          tone="warning"
          title={t("onboarding:safety.drivingTitle")}
          subtitle={t("onboarding:safety.drivingBody")}
        />
        <ListRow
          icon={ShieldCheck}
          tone="success"
          title={t("onboarding:safety.addressTitle")}
          subtitle={t("onboarding:safety.addressBody")}
        />
      </ListCard>
      <View style={styles.spaceBelow} />
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({
  spaceAbove: { flex: 2 },
  spaceBelow: { flex: 3 },
  mark: { marginBottom: spacing.xs, boxShadow: shadows.primary },
  body: { marginBottom: spacing.md }
});
