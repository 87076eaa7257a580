import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/list-card";
import { ListRow } from "@/components/list-row";
import { OptionRow } from "@/components/option-row";
import { Section } from "@/components/section";
import { useMissingPermissions } from "@/components/use-missing-permissions";
import { useFeatureState, useRuntime } from "@/runtime/runtime-context";
import { LANGUAGES } from "@/state/create-settings";

export function AppSection() {
  const { t } = useTranslation();
  const { settings, services } = useRuntime();
  const language = useFeatureState("settings", (state) => state.language);
  const missingCount = useMissingPermissions().length;
  const languageOptions = LANGUAGES.map((value) => ({
    value,
    label: t(`settings:language.option.${value}`)
  }));

  return (
    <Section title={t("settings:section.app")}>
      <ListCard>
        <ListRow
          title={t("privacy:title")}
          subtitle={t("settings:privacyDescription")}
          onPress={() => router.navigate("/privacy")}
        />
        <ListRow
          title={t("settings:permissions.title")}
          value={
            missingCount > 0
              ? t("settings:permissions.missing", { missingCount })
              : t("settings:permissions.granted")
          }
          valueColor={missingCount > 0 ? "danger" : "textSecondary"}
          onPress={() => router.navigate("/permissions")}
        />
        <OptionRow
          title={t("settings:language.title")}
          options={languageOptions}
          value={language}
          onChange={(value) => settings.updateSettings({ language: value })}
        />
        <ListRow title={t("settings:version")} value={services.config.appVersion} />
      </ListCard>
    </Section>
  );
}
