import { useTranslation } from "react-i18next";

import { TabHeader } from "@/components/headers";
import { Screen } from "@/components/screen";
import { AccountSection } from "@/screens/settings/account-section";
import { AppSection } from "@/screens/settings/app-section";
import { GuidanceSection } from "@/screens/settings/guidance-section";
import { LedgerSection } from "@/screens/settings/ledger-section";
import { PremiumCard } from "@/screens/settings/premium-card";

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t("common:tab.settings")} />}>
      <PremiumCard />
      <GuidanceSection />
      <LedgerSection />
      <AccountSection />
      <AppSection />
    </Screen>
  );
}
