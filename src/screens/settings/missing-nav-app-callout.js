import { useTranslation } from "react-i18next";

import { Callout } from "@/components/callout";
import { useFeatureState } from "@/runtime/runtime-context";
import { useNavAppStorePage } from "@/screens/settings/use-nav-app-store-page";

export function MissingNavAppCallout() {
  const { t } = useTranslation();
  const openStorePage = useNavAppStorePage();
  const navApp = useFeatureState("settings", (settings) => settings.navApp);
  const installedNavApps = useFeatureState("deviceStatus", (status) => status.installedNavApps);
  if (installedNavApps.includes(navApp)) return null;

  return (
    <Callout
      tone="warning"
      message={t("settings:navApp.missing", { app: t(`common:navApp.${navApp}`) })}
      action={{ label: t("settings:navApp.install"), onPress: () => openStorePage(navApp) }}
    />
  );
}
