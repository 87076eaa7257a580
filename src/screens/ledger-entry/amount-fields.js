import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Chip, ChipGroup } from "@/components/chip";
import { spacing } from "@/design/tokens";
import { useTextFieldProps } from "@/forms/form-text-field";
import { createWonSchema } from "@/forms/number-schemas";
import { MAX_AMOUNT } from "@/ledger/entry";
import { LargeNumberInput } from "@/screens/ledger-entry/large-number-input";

const QUICK_AMOUNTS = [1000, 5000, 10_000, 50_000];

export function AmountField({ control, autoFocus }) {
  const { t } = useTranslation();
  const fieldProps = useTextFieldProps({ control, name: "amount", isAmount: true });
  const schema = createWonSchema(t, { min: 0, max: MAX_AMOUNT, emptyValue: 0 });
  const { data: amount, success: isAmountValid } = schema.safeParse(fieldProps.value);
  return (
    <>
      <LargeNumberInput
        {...fieldProps}
        label={t("ledger:editor.amount")}
        prefix={t("ledger:editor.currencyPrefix")}
        suffix={t("ledger:editor.currencySuffix")}
        inputMode="numeric"
        autoFocus={autoFocus}
      />
      <ChipGroup style={styles.quickAmounts}>
        {QUICK_AMOUNTS.map((increment) => (
          <Chip
            key={increment}
            label={t(`ledger:editor.quickAmounts.${increment}`)}
            isDisabled={!isAmountValid}
            onPress={() => fieldProps.onChangeText(String(amount + increment))}
          />
        ))}
      </ChipGroup>
    </>
  );
}

export function DistanceField({ control, autoFocus }) {
  const { t } = useTranslation();
  return (
    <LargeNumberInput
      {...useTextFieldProps({ control, name: "distanceKm" })}
      label={t("ledger:editor.distance")}
      suffix="km"
      inputMode="decimal"
      autoFocus={autoFocus}
    />
  );
}

const styles = StyleSheet.create({
  quickAmounts: { justifyContent: "center", gap: 6, marginBottom: spacing.xxs }
});
