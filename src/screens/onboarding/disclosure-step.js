import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useRuntime } from "@/runtime/runtime-context";
import { OnboardingStep } from "@/screens/onboarding/onboarding-step";
import {
  AccessibilityDisclosure,
  ConsentButtons
} from "@/screens/permissions/accessibility-disclosure";

export function DisclosureStep() {
  const { t } = useTranslation();
  const { settings } = useRuntime();

  function recordConsent(hasAccessibilityConsent) {
    settings.updateSettings({ hasAccessibilityConsent });
    router.navigate("/onboarding/permissions");
  }

  return (
    <OnboardingStep
      stepNumber={2}
      title={t("onboarding:disclosure.title")}
      body={t("onboarding:disclosure.body")}
      footer={<ConsentButtons onAnswer={recordConsent} />}
    >
      <AccessibilityDisclosure />
    </OnboardingStep>
  );
}
