import { zodResolver } from "@hookform/resolvers/zod";
import Zap from "lucide-react-native/icons/zap";
import { Fragment, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";

import { AUTO_ACCEPT_APPS } from "@/auto-accept/accept-rule";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { Screen } from "@/components/screen";
import { SegmentedControl } from "@/components/segmented-control";
import { spacing } from "@/design/tokens";
import { DiscardGuard } from "@/forms/discard-guard";
import { useRuntime } from "@/runtime/runtime-context";
import { ConfirmedSwitchCard } from "@/screens/auto-accept/confirmed-switch-card";
import { FeeRangeFields } from "@/screens/auto-accept/fee-range-fields";
import { RecentDecisions } from "@/screens/auto-accept/recent-decisions";
import { createFormSchema, createFormValues } from "@/screens/auto-accept/rules-form";

export function RulesEditor({ header }) {
  const { t } = useTranslation();
  const { autoAccept, notices } = useRuntime();
  const [app, setApp] = useState(AUTO_ACCEPT_APPS[0]);
  const { control, formState, handleSubmit, reset, resetField, trigger } = useForm({
    defaultValues: createFormValues(autoAccept.store.getState()),
    resolver: zodResolver(createFormSchema(t))
  });

  async function saveRules(rulesByApp) {
    Keyboard.dismiss();
    const isStored = await autoAccept.saveRules(rulesByApp);
    reset(createFormValues(rulesByApp));
    // A failed write shows its own notice and is retried.
    if (isStored) notices.showNotice({ messageKey: "autoAccept:notices.saved", tone: "success" });
  }

  function showInvalidApp(errors) {
    if (!errors[app]) setApp(Object.keys(errors)[0]);
  }

  // Turning the feature off must not wait for Save.
  function disableRule() {
    autoAccept.disableRules([app]);
    resetField(`${app}.enabled`, { defaultValue: false });
  }

  const saveButton = (
    <Button label={t("common:action.save")} onPress={handleSubmit(saveRules, showInvalidApp)} />
  );

  return (
    <Screen header={header} footer={saveButton}>
      <SegmentedControl
        options={AUTO_ACCEPT_APPS.map((value) => ({
          value,
          label: t(`common:deliveryApp.${value}`)
        }))}
        value={app}
        onChange={setApp}
      />
      <Fragment key={app}>
        <ConfirmedSwitchCard
          control={control}
          app={app}
          option="enabled"
          icon={Zap}
          isHighlighted
          onTurnOff={disableRule}
        />
        <Card style={styles.ranges}>
          <FeeRangeFields control={control} trigger={trigger} app={app} rangeName="single" />
          <FeeRangeFields control={control} trigger={trigger} app={app} rangeName="bundle" />
        </Card>
        <ConfirmedSwitchCard control={control} app={app} option="autoReject" />
      </Fragment>
      <RecentDecisions />
      <DiscardGuard isDirty={formState.isDirty} isFinished={false} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  ranges: { gap: spacing.md }
});
