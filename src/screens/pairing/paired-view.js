import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import Navigation from "lucide-react-native/icons/navigation";
import Smartphone from "lucide-react-native/icons/smartphone";
import Unplug from "lucide-react-native/icons/unplug";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { ButtonRow } from "@/components/button-row";
import { ListCard } from "@/components/list-card";
import { ListRow } from "@/components/list-row";
import { Screen } from "@/components/screen";
import { getPhoneModeFor } from "@/relay/create-pairing";
import { useRuntime } from "@/runtime/runtime-context";
import { LinkWarning } from "@/screens/pairing/link-warning";
import { FactRow } from "@/screens/pairing/pairing-facts";
import { PairingHero } from "@/screens/pairing/pairing-hero";
import { UnpairButton } from "@/screens/pairing/unpair-button";
import { useLink } from "@/screens/pairing/use-link";

const ROLE_ICONS = { delivery: Smartphone, nav: Navigation };
const STATUS_ICONS = { connected: Check, offline: Unplug, partnerOffline: Unplug };

export function PairedView({ header, onReplace }) {
  const { t } = useTranslation();
  const { settings } = useRuntime();
  const { partner, role, status, tone } = useLink();
  const { name } = partner;
  const isUnreachable = tone === "warning";
  const partnerTone = status === "connected" ? "info" : "neutral";

  const footer = (
    <>
      {status === "unused" ? (
        <Button
          label={t("pairing:paired.resume")}
          onPress={() => settings.updateSettings({ phoneMode: getPhoneModeFor(partner) })}
        />
      ) : (
        <Button label={t("pairing:paired.openHome")} onPress={() => router.dismissTo("/")} />
      )}
      <ButtonRow>
        <Button label={t("pairing:paired.replace")} variant="secondary" onPress={onReplace} />
        <UnpairButton partnerName={name} />
      </ButtonRow>
    </>
  );

  return (
    <Screen header={header} footer={footer} hasPermissionBanner={false}>
      <PairingHero
        heading={
          isUnreachable
            ? t("pairing:paired.unreachableHeading", { name })
            : t("pairing:paired.heading", { name })
        }
        phoneTones={{ [role]: "info", [partner.role]: partnerTone }}
        linkTone={tone}
        linkIcon={STATUS_ICONS[status]}
      >
        {!isUnreachable && (
          <AppText color="textSecondary" align="center">
            {status === "unused"
              ? t("pairing:paired.unused")
              : t(`pairing:paired.explanation.${role}`)}
          </AppText>
        )}
      </PairingHero>
      <LinkWarning />
      <ListCard>
        <ListRow
          icon={ROLE_ICONS[role]}
          title={t("pairing:thisPhone")}
          subtitle={t(`pairing:role.${role}`)}
        />
        <ListRow
          icon={ROLE_ICONS[partner.role]}
          tone={partnerTone}
          title={name}
          subtitle={t(`pairing:role.${partner.role}`)}
          pill={{ label: t(`pairing:link.${status}`), tone }}
        />
        <FactRow name="encryption" />
      </ListCard>
    </Screen>
  );
}
