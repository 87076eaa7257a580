import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { Stat, StatRow } from "@/components/stat-row";
import { colors, radii, spacing } from "@/design/tokens";
import { useFeatureState } from "@/runtime/runtime-context";
import { useLedgerFormatters } from "@/screens/ledger/use-ledger-formatters";

/** Gross income, each deduction and the work totals of a month's or a year's `summary`. */
export function EarningsBreakdown({ summary }) {
  const { t } = useTranslation();
  const { formatKilometers, formatNumber, formatOptionalWon, formatPercent, formatWon } =
    useLedgerFormatters();
  const { feeRate, taxRate } = useFeatureState("settings");
  const feeLabel = t("ledger:summary.fee", { rate: formatPercent(feeRate) });
  const taxLabel = t("ledger:summary.tax", { rate: formatPercent(taxRate) });
  const deductions = [
    { label: feeLabel, amount: summary.fee, color: colors.premium },
    { label: taxLabel, amount: summary.tax, color: colors.warning },
    { label: t("ledger:summary.expenses"), amount: summary.expenses, color: colors.danger }
  ];
  const segments = [{ amount: summary.net, color: colors.accent }, ...deductions].filter(
    ({ amount }) => amount > 0
  );

  return (
    <>
      <Card>
        <View accessible style={styles.line}>
          <AppText variant="label" style={styles.label}>
            {t("ledger:summary.gross")}
          </AppText>
          <AppText variant="section">{formatWon(summary.income)}</AppText>
        </View>
        {segments.length > 0 && (
          <View style={styles.bar}>
            {segments.map(({ amount, color }) => (
              <View
                key={color}
                style={[styles.segment, { flex: amount, backgroundColor: color }]}
              />
            ))}
          </View>
        )}
        {deductions.map(({ label, amount, color }) => (
          <View key={color} accessible style={styles.line}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <AppText color="textSecondary" style={styles.label}>
              {label}
            </AppText>
            <AppText variant="label">{formatWon(-amount)}</AppText>
          </View>
        ))}
      </Card>
      <StatRow>
        <Stat
          label={t("ledger:summary.orders")}
          value={t("ledger:summary.orderTotal", { total: formatNumber(summary.orderCount) })}
        />
        <Stat
          label={t("ledger:summary.averagePerOrder")}
          value={formatOptionalWon(summary.averagePerOrder)}
        />
        <Stat label={t("ledger:editor.distance")} value={formatKilometers(summary.distanceKm)} />
      </StatRow>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  label: { flex: 1 },
  bar: { flexDirection: "row", gap: 3 },
  segment: { minWidth: 4, height: 12, borderRadius: radii.xs / 2 },
  swatch: { width: 9, height: 9, borderRadius: 3 }
});
