import { router } from "expo-router";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Zap from "lucide-react-native/icons/zap";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/button";
import { ListCard } from "@/components/list-card";
import { ListRow } from "@/components/list-row";
import { Screen } from "@/components/screen";
import { EmptyState } from "@/components/state-views";
import { spacing } from "@/design/tokens";

const BENEFIT_ICONS = { ranges: SlidersHorizontal, certainty: ShieldCheck };

export function PremiumRequirement({ header }) {
  const { t } = useTranslation();
  const footer = (
    <Button label={t("autoAccept:premium.action")} onPress={() => router.navigate("/premium")} />
  );
  return (
    <Screen header={header} footer={footer}>
      <EmptyState
        icon={Zap}
        tone="premium"
        title={t("autoAccept:premium.title")}
        body={t("autoAccept:premium.body")}
        style={styles.introduction}
      />
      <ListCard>
        {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
          <ListRow
            key={benefit}
            icon={icon}
            tone="premium"
            title={t(`autoAccept:premium.benefits.${benefit}.title`)}
            subtitle={t(`autoAccept:premium.benefits.${benefit}.subtitle`)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, paddingBottom: spacing.md }
});
