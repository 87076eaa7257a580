import { useTranslation } from "react-i18next";

import { BackHeader } from "@/components/headers";
import { Pill } from "@/components/pill";
import { useFeatureState } from "@/runtime/runtime-context";
import { PremiumRequirement } from "@/screens/auto-accept/premium-requirement";
import { RulesEditor } from "@/screens/auto-accept/rules-editor";

export function AutoAcceptScreen() {
  const { t } = useTranslation();
  const isPremium = useFeatureState("account", (state) => state.isPremium);
  const header = (
    <BackHeader title={t("autoAccept:title")}>
      <Pill tone="premium" label={t("common:premium")} />
    </BackHeader>
  );
  return isPremium ? <RulesEditor header={header} /> : <PremiumRequirement header={header} />;
}
