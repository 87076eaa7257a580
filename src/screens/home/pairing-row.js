import { router } from "expo-router";
import Smartphone from "lucide-react-native/icons/smartphone";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/list-row";
import { useFeatureState } from "@/runtime/runtime-context";
import { useLink } from "@/screens/pairing/use-link";

export function PairingRow() {
  const { t } = useTranslation();
  const { partner, status, tone } = useLink();
  const isPremium = useFeatureState("account", (state) => state.isPremium);
  const isSinglePhone = useFeatureState("settings", (state) => state.phoneMode === "single");

  function getSubtitle() {
    if (!partner) return isSinglePhone ? t("pairing:row.pitch") : t("pairing:row.notPaired");
    const isConnected = status === "connected";
    return isConnected ? t("pairing:row.pairedWith", { name: partner.name }) : partner.name;
  }

  function getPill() {
    if (!isPremium) return { label: t("common:premium"), tone: "premium" };
    return partner && status !== "connected" && { label: t(`pairing:link.${status}`), tone };
  }

  return (
    <ListRow
      icon={Smartphone}
      title={t("pairing:title")}
      subtitle={getSubtitle()}
      pill={getPill()}
      onPress={() => router.navigate("/pairing")}
    />
  );
}
