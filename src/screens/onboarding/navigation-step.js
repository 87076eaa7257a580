import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/button";
import { Chip, ChipGroup } from "@/components/chip";
import { ListCard } from "@/components/list-card";
import { OptionList } from "@/components/option-list";
import { Section } from "@/components/section";
import { useFeatureState, useRuntime } from "@/runtime/runtime-context";
import { OnboardingStep } from "@/screens/onboarding/onboarding-step";
import { MissingNavAppCallout } from "@/screens/settings/missing-nav-app-callout";
import { useGuidanceOptions } from "@/screens/settings/use-guidance-options";

export function NavigationStep() {
  const { t } = useTranslation();
  const { updateSettings } = useRuntime().settings;
  const { navApp, vehicle } = useFeatureState("settings");
  const { navAppOptions, vehicleOptions } = useGuidanceOptions();
  const footer = (
    <Button
      label={t("onboarding:next")}
      onPress={() => router.navigate("/onboarding/phone-mode")}
    />
  );

  return (
    <OnboardingStep
      stepNumber={4}
      title={t("onboarding:navigation.title")}
      body={t("onboarding:navigation.body")}
      footer={footer}
    >
      <ListCard>
        <OptionList
          label={t("settings:navApp.title")}
          options={navAppOptions}
          value={navApp}
          onChange={(value) => updateSettings({ navApp: value })}
        />
      </ListCard>
      <MissingNavAppCallout />
      <Section title={t("settings:vehicle.title")}>
        <ChipGroup role="radiogroup" aria-label={t("settings:vehicle.title")}>
          {vehicleOptions.map(({ value, label, icon }) => (
            <Chip
              key={value}
              label={label}
              icon={icon}
              isSelected={value === vehicle}
              onPress={() => updateSettings({ vehicle: value })}
              style={styles.chip}
            />
          ))}
        </ChipGroup>
      </Section>
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1, flexBasis: "45%" } });
