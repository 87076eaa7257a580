import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/list-card";
import { OptionRow } from "@/components/option-row";
import { Section } from "@/components/section";
import { SwitchRow } from "@/components/switch";
import { useFeatureState, useRuntime } from "@/runtime/runtime-context";
import { MissingNavAppCallout } from "@/screens/settings/missing-nav-app-callout";
import { useGuidanceOptions } from "@/screens/settings/use-guidance-options";

export function GuidanceSection() {
  const { t } = useTranslation();
  const { updateSettings } = useRuntime().settings;
  const settings = useFeatureState("settings");
  const { navAppOptions, vehicleOptions, phoneModeOptions } = useGuidanceOptions();

  function changePhoneMode(phoneMode) {
    updateSettings({ phoneMode });
    if (phoneMode !== "single") router.navigate("/pairing");
  }

  return (
    <Section title={t("settings:section.guidance")}>
      <ListCard>
        <OptionRow
          title={t("settings:navApp.title")}
          options={navAppOptions}
          value={settings.navApp}
          onChange={(navApp) => updateSettings({ navApp })}
        />
        <OptionRow
          title={t("settings:vehicle.title")}
          description={t("settings:vehicle.description")}
          options={vehicleOptions}
          value={settings.vehicle}
          onChange={(vehicle) => updateSettings({ vehicle })}
        />
        <SwitchRow
          title={t("settings:autoStart.title")}
          subtitle={t("settings:autoStart.description")}
          isOn={settings.autoStart}
          onChange={(autoStart) => updateSettings({ autoStart })}
        />
        <SwitchRow
          title={t("settings:jobBar.title")}
          subtitle={t("settings:jobBar.description")}
          isOn={settings.isJobBarEnabled}
          onChange={(isJobBarEnabled) => updateSettings({ isJobBarEnabled })}
        />
        <OptionRow
          title={t("settings:phoneMode.title")}
          description={t("settings:phoneMode.requirements")}
          options={phoneModeOptions}
          value={settings.phoneMode}
          onChange={changePhoneMode}
        />
      </ListCard>
      <MissingNavAppCallout />
    </Section>
  );
}
