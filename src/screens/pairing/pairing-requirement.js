import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Screen } from "@/components/screen";
import { useFeatureState } from "@/runtime/runtime-context";
import { PairingFacts } from "@/screens/pairing/pairing-facts";
import { PairingHero } from "@/screens/pairing/pairing-hero";
import { UnpairButton } from "@/screens/pairing/unpair-button";

const REQUIREMENT_PATHS = { signIn: "/sign-in", premium: "/premium" };

/** @param {{ requirement: "signIn" | "premium" }} props */
export function PairingRequirement({ header, requirement }) {
  const { t } = useTranslation();
  const partner = useFeatureState("relay", (state) => state.partner);
  const footer = (
    <>
      <Button
        label={t(`pairing:requirement.${requirement}.action`)}
        onPress={() => router.navigate(REQUIREMENT_PATHS[requirement])}
      />
      {partner && requirement === "premium" && <UnpairButton partnerName={partner.name} />}
    </>
  );

  return (
    <Screen header={header} footer={footer} hasPermissionBanner={false}>
      <PairingHero
        heading={t("pairing:requirement.heading")}
        phoneTones={{ delivery: "info", nav: "premium" }}
      >
        <AppText color="textSecondary" align="center">
          {t(`pairing:requirement.${requirement}.body`)}
        </AppText>
      </PairingHero>
      <PairingFacts />
    </Screen>
  );
}
