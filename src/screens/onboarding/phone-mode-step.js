import { router } from "expo-router";
import Crown from "lucide-react-native/icons/crown";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { Callout } from "@/components/callout";
import { ListCard } from "@/components/list-card";
import { OptionList } from "@/components/option-list";
import { useRuntime } from "@/runtime/runtime-context";
import { OnboardingStep } from "@/screens/onboarding/onboarding-step";
import { useGuidanceOptions } from "@/screens/settings/use-guidance-options";

export function PhoneModeStep() {
  const { t } = useTranslation();
  const { updateSettings } = useRuntime().settings;
  const { phoneModeOptions } = useGuidanceOptions();
  const [phoneMode, setPhoneMode] = useState("single");
  const needsPairing = phoneMode !== "single";

  // The root layout replaces Onboarding with Home when `hasCompletedOnboarding` turns true.
  async function finishOnboarding() {
    await updateSettings({ phoneMode, hasCompletedOnboarding: true, isAssistantEnabled: true });
    if (needsPairing) router.navigate("/pairing");
  }

  const footer = (
    <Button
      label={t(needsPairing ? "onboarding:phoneMode.pair" : "onboarding:phoneMode.finish")}
      onPress={finishOnboarding}
    />
  );

  return (
    <OnboardingStep
      stepNumber={5}
      title={t("onboarding:phoneMode.title")}
      body={t("onboarding:phoneMode.body")}
      footer={footer}
    >
      <ListCard>
        <OptionList
          label={t("settings:phoneMode.title")}
          options={phoneModeOptions}
          value={phoneMode}
          onChange={setPhoneMode}
        />
      </ListCard>
      {needsPairing && (
        <Callout tone="premium" icon={Crown} message={t("settings:phoneMode.requirements")} />
      )}
    </OnboardingStep>
  );
}
