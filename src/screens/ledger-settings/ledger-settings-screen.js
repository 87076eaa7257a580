import { zodResolver } from "@hookform/resolvers/zod";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { Chip, ChipGroup } from "@/components/chip";
import { BackHeader } from "@/components/headers";
import { Screen } from "@/components/screen";
import { spacing } from "@/design/tokens";
import { DiscardGuard } from "@/forms/discard-guard";
import { FormTextField } from "@/forms/form-text-field";
import {
  createSettingsFormSchema,
  createSettingsFormValues,
  TAX_PERCENT_PRESETS
} from "@/ledger/settings-form";
import { useRuntime } from "@/runtime/runtime-context";

export function LedgerSettingsScreen() {
  const { t } = useTranslation();
  const { settings } = useRuntime();
  const { field: focusedField } = useLocalSearchParams();
  const [isFinished, setIsFinished] = useState(false);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createSettingsFormSchema(t)),
    defaultValues: createSettingsFormValues(settings.store.getState())
  });
  const taxPercent = useWatch({ control, name: "taxRate" });

  // The settings apply even when the write fails; persistence reports that and retries.
  const saveSettings = handleSubmit(async (changes) => {
    await settings.updateSettings(changes);
    setIsFinished(true);
  });

  const getFieldProps = (name) => ({
    control,
    name,
    label: t(`ledger:settings.${name}`),
    autoFocus: name === focusedField,
    selectTextOnFocus: true
  });
  const rateProps = { inputMode: "decimal", placeholder: "0", suffix: "%" };

  return (
    <Screen
      header={<BackHeader title={t("ledger:settings.title")} />}
      footer={<Button label={t("common:action.save")} onPress={saveSettings} />}
      hasPermissionBanner={false}
    >
      <Card style={styles.card}>
        <FormTextField
          {...getFieldProps("monthlyGoal")}
          isAmount
          inputMode="numeric"
          placeholder={t("ledger:settings.noGoal")}
          suffix={t("ledger:settings.wonSuffix")}
          hint={t("ledger:settings.monthlyGoalHint")}
        />
        <FormTextField
          {...getFieldProps("workDaysPerMonth")}
          inputMode="numeric"
          suffix={t("ledger:settings.daySuffix")}
        />
      </Card>
      <Card style={styles.card}>
        <FormTextField
          {...getFieldProps("taxRate")}
          {...rateProps}
          hint={t("ledger:settings.taxRateHint")}
        />
        <ChipGroup
          role="radiogroup"
          aria-label={t("ledger:settings.taxPresets")}
          style={styles.presets}
        >
          {TAX_PERCENT_PRESETS.map((percent) => (
            <Chip
              key={percent}
              label={`${percent}%`}
              isSelected={percent === taxPercent}
              onPress={() =>
                setValue("taxRate", percent, { shouldDirty: true, shouldValidate: true })
              }
            />
          ))}
        </ChipGroup>
        <FormTextField
          {...getFieldProps("feeRate")}
          {...rateProps}
          hint={t("ledger:settings.feeRateHint")}
        />
      </Card>
      <DiscardGuard isDirty={formState.isDirty} isFinished={isFinished} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  presets: { marginTop: -spacing.xs }
});
