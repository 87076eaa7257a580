import Download from "lucide-react-native/icons/download";
import Navigation from "lucide-react-native/icons/navigation";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { ListGroup } from "@/components/list-card";
import { ListRow } from "@/components/list-row";
import { Sheet } from "@/components/sheet";
import { StopAddress } from "@/components/stop-address";
import { NAVIGATION_APP_IDS } from "@/guidance/navigation-apps";
import { useFeatureState, useRuntime } from "@/runtime/runtime-context";
import { useNavAppStorePage } from "@/screens/settings/use-nav-app-store-page";

/** Shows the stop that no navigation app could take, and lets the rider choose or install one. */
export function BlockedStopSheet() {
  const { t } = useTranslation();
  const { guidance } = useRuntime();
  const stop = useFeatureState("guidance", (state) => state.blockedStop);
  if (!stop) return null;

  return (
    <Sheet isVisible title={t("home:blockedStop.title")} onClose={guidance.dismissBlockedStop}>
      <Card isHighlighted>
        <StopAddress address={stop.address} detail={t(`common:legPlace.${stop.leg}`)} />
      </Card>
      <NavAppChoices />
    </Sheet>
  );
}

function NavAppChoices() {
  const { t } = useTranslation();
  const { guidance, settings } = useRuntime();
  const openStorePage = useNavAppStorePage();
  const selectedNavApp = useFeatureState("settings", (state) => state.navApp);
  const installedNavApps = useFeatureState("deviceStatus", (status) => status.installedNavApps);
  const otherNavApps = NAVIGATION_APP_IDS.filter((navApp) => !installedNavApps.includes(navApp));
  const reasonKey = installedNavApps.includes(selectedNavApp)
    ? "home:blockedStop.unsupported"
    : "home:blockedStop.notInstalled";

  function openWithNavApp(navApp) {
    settings.updateSettings({ navApp });
    return guidance.retryBlockedStop();
  }

  return (
    <>
      <AppText color="textSecondary">
        {t(reasonKey, { app: t(`common:navApp.${selectedNavApp}`) })}
      </AppText>
      <ListGroup>
        {installedNavApps.map((navApp) => (
          <ListRow
            key={navApp}
            icon={Navigation}
            title={t(`common:navApp.${navApp}`)}
            subtitle={t("home:blockedStop.open")}
            onPress={() => openWithNavApp(navApp)}
          />
        ))}
        {otherNavApps.map((navApp) => (
          <ListRow
            key={navApp}
            icon={Download}
            tone="neutral"
            title={t(`common:navApp.${navApp}`)}
            subtitle={t("home:blockedStop.install")}
            onPress={() => openStorePage(navApp)}
          />
        ))}
      </ListGroup>
    </>
  );
}
