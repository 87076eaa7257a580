import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Screen } from "@/components/screen";
import { colors, radii, spacing } from "@/design/tokens";

const STEP_NUMBERS = [1, 2, 3, 4, 5];

/** The frame of one step. The first step omits `title` and draws its own. */
export function OnboardingStep({ stepNumber, title, body, footer, children }) {
  return (
    <Screen
      header={<StepProgress stepNumber={stepNumber} />}
      footer={footer}
      hasPermissionBanner={false}
    >
      {Boolean(title) && (
        <View style={styles.introduction}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="textSecondary">{body}</AppText>
        </View>
      )}
      {children}
    </Screen>
  );
}

function StepProgress({ stepNumber }) {
  const { t } = useTranslation();
  const label = t("onboarding:progress", { stepNumber, stepCount: STEP_NUMBERS.length });
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.progress}>
      {STEP_NUMBERS.map((number) => (
        <View key={number} style={[styles.segment, number <= stepNumber && styles.reached]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingTop: spacing.md, paddingBottom: spacing.xxs },
  progress: { flexDirection: "row", gap: 6, paddingVertical: spacing.xs },
  segment: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.track },
  reached: { backgroundColor: colors.accent }
});
