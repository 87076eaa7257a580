import { router } from "expo-router";
import Zap from "lucide-react-native/icons/zap";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AUTO_ACCEPT_APPS } from "@/auto-accept/accept-rule";
import { ListRow } from "@/components/list-row";
import { Switch } from "@/components/switch";
import { spacing } from "@/design/tokens";
import { useFormatters } from "@/i18n/use-formatters";
import { useFeatureState, useRuntime } from "@/runtime/runtime-context";

export function AutoAcceptRow() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { autoAccept, notices } = useRuntime();
  const rulesByApp = useFeatureState("autoAccept");
  const isPremium = useFeatureState("account", (state) => state.isPremium);
  const enabledApps = AUTO_ACCEPT_APPS.filter((app) => isPremium && rulesByApp[app].enabled);
  const rowProps = {
    icon: Zap,
    tone: "premium",
    title: t("autoAccept:title"),
    onPress: () => router.navigate("/auto-accept")
  };

  function describeRule(app) {
    const { singleMin, singleMax } = rulesByApp[app];
    return t("autoAccept:summary", {
      app: t(`common:deliveryAppShort.${app}`),
      min: formatNumber(singleMin),
      max: formatNumber(singleMax)
    });
  }

  function turnOff() {
    autoAccept.disableRules(enabledApps);
    notices.showNotice({ messageKey: "autoAccept:notices.turnedOff" });
  }

  if (enabledApps.length === 0) {
    const pill = isPremium
      ? { label: t("common:off"), tone: "neutral" }
      : { label: t("common:premium"), tone: "premium" };
    return <ListRow {...rowProps} subtitle={t("autoAccept:pitch")} pill={pill} />;
  }
  // The switch is the row's sibling, so that TalkBack reaches both.
  return (
    <View style={styles.container}>
      <ListRow
        {...rowProps}
        subtitle={enabledApps.map(describeRule).join("\n")}
        hasChevron={false}
        style={styles.row}
      />
      <Switch label={t("autoAccept:title")} isOn onChange={turnOff} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  row: { flex: 1 }
});
