import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { Callout } from "@/components/callout";
import { BackHeader } from "@/components/headers";
import { Pill } from "@/components/pill";
import { SegmentedControl } from "@/components/segmented-control";
import { getPairingKey } from "@/relay/create-pairing";
import { useFeatureState, useRuntime } from "@/runtime/runtime-context";
import { CodeDisplay } from "@/screens/pairing/code-display";
import { CodeEntry } from "@/screens/pairing/code-entry";
import { PairedView } from "@/screens/pairing/paired-view";
import { PairingRequirement } from "@/screens/pairing/pairing-requirement";

const ROLES = ["delivery", "nav"];

export function PairingScreen() {
  const { t } = useTranslation();
  const { relay } = useRuntime();
  const { isSignedIn, isPremium } = useFeatureState("account");
  const pairingKey = useFeatureState("relay", (state) => getPairingKey(state.partner));

  useEffect(() => {
    relay.refreshPairing();
  }, [relay]);

  const header = (
    <BackHeader title={t("pairing:title")}>
      {!isPremium && <Pill tone="premium" label={t("common:premium")} />}
    </BackHeader>
  );

  if (!isSignedIn) return <PairingRequirement header={header} requirement="signIn" />;
  if (!isPremium) return <PairingRequirement header={header} requirement="premium" />;
  // The key ends a replacement in progress as soon as the pairing changes.
  return <PairingSteps key={pairingKey} header={header} />;
}

function PairingSteps({ header }) {
  const { t } = useTranslation();
  const partnerName = useFeatureState("relay", (state) => state.partner?.name);
  const phoneMode = useFeatureState("settings", (state) => state.phoneMode);
  const [role, setRole] = useState(phoneMode === "dual_nav" ? "nav" : "delivery");
  const [isReplacing, setIsReplacing] = useState(false);
  const endReplacement = () => setIsReplacing(false);

  if (partnerName && !isReplacing) {
    return <PairedView header={header} onReplace={() => setIsReplacing(true)} />;
  }

  const RoleView = role === "delivery" ? CodeDisplay : CodeEntry;
  return (
    <RoleView header={header} onPaired={endReplacement}>
      <SegmentedControl
        options={ROLES.map((value) => ({ value, label: t(`pairing:role.${value}`) }))}
        value={role}
        onChange={setRole}
      />
      {isReplacing && (
        <Callout
          message={t("pairing:paired.replaceNote", { name: partnerName })}
          action={{ label: t("common:action.cancel"), onPress: endReplacement }}
        />
      )}
    </RoleView>
  );
}
