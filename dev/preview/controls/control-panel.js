import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { SegmentedControl } from "@/components/segmented-control";
import { spacing } from "@/design/tokens";

import { OtherControls } from "./other-controls";
import { DeliveryControls } from "./delivery-controls";
import { PhoneControls } from "./phone-controls";
import { QuickStart } from "./quick-start";

const TABS = { delivery: DeliveryControls, phone: PhoneControls, other: OtherControls };

/** `onShowPhone` runs after an action whose result is on the phone's screen. */
export function ControlPanel({ onShowPhone = () => {} }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState("delivery");
  const TabContent = TABS[tab];

  function withPhoneShown(action) {
    return () => {
      onShowPhone();
      return action();
    };
  }

  return (
    <ScrollView role="region" aria-label={t("simulator:title")} contentContainerStyle={styles.list}>
      <QuickStart withPhoneShown={withPhoneShown} />
      <SegmentedControl
        options={Object.keys(TABS).map((value) => ({ value, label: t(`simulator:tab.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <TabContent withPhoneShown={withPhoneShown} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm, padding: spacing.sm } });
