import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import Crown from "lucide-react-native/icons/crown";
import Route from "lucide-react-native/icons/route";
import Smartphone from "lucide-react-native/icons/smartphone";
import Zap from "lucide-react-native/icons/zap";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { BackHeader } from "@/components/headers";
import { IconTile } from "@/components/icon-tile";
import { ListCard } from "@/components/list-card";
import { ListRow } from "@/components/list-row";
import { Pill } from "@/components/pill";
import { Screen } from "@/components/screen";
import { spacing } from "@/design/tokens";
import { useFeatureState } from "@/runtime/runtime-context";
import { PremiumActions } from "@/screens/premium/premium-actions";
import { usePlan } from "@/screens/premium/use-plan";

const FEATURES = [
  { name: "autoAccept", icon: Zap, tone: "premium", path: "/auto-accept" },
  { name: "twoPhones", icon: Smartphone, tone: "info", path: "/pairing" },
  { name: "routeSort", icon: Route, tone: "pickup", path: "/route" }
];

const PLAN_PILLS = {
  free: { tone: "neutral" },
  active: { tone: "success", icon: Check },
  expired: { tone: "warning" }
};

export function PremiumScreen() {
  const { t } = useTranslation();
  const { plan, period } = usePlan();
  const isPlanKnown = useFeatureState("account", (state) => state.entitlement !== null);

  return (
    <Screen
      header={<BackHeader title={t("common:premium")} />}
      footer={<PremiumActions plan={plan} />}
      hasPermissionBanner={false}
    >
      <View style={styles.hero}>
        <IconTile icon={Crown} tone={plan === "expired" ? "neutral" : "premium"} size={80} />
        <AppText role="heading" variant="title" align="center">
          {t(`account:premium.heading.${plan}`)}
        </AppText>
        {isPlanKnown && (
          <Pill {...PLAN_PILLS[plan]} label={period ?? t("account:premium.status.free")} />
        )}
      </View>
      <ListCard isHighlighted>
        {FEATURES.map(({ name, icon, tone, path }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`account:premium.features.${name}.title`)}
            subtitle={t(`account:premium.features.${name}.body`)}
            onPress={plan === "active" ? () => router.dismissTo(path) : undefined}
          />
        ))}
      </ListCard>
      <AppText variant="caption" color="textMuted" align="center">
        {plan === "expired" ? t("account:premium.expiredNote") : t("account:premium.freeNote")}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    paddingBottom: spacing.xs
  }
});
