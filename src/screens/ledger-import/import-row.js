import Check from "lucide-react-native/icons/check";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Callout } from "@/components/callout";
import { Icon } from "@/components/icon";
import { ListRow } from "@/components/list-row";
import { colors, spacing } from "@/design/tokens";
import { joinDetails } from "@/i18n/join-details";
import { useLedgerFormatters } from "@/screens/ledger/use-ledger-formatters";

const NO_BREAK_SPACE = "\u00a0";
const TONES_BY_STATUS = { new: "success", unchanged: "neutral", replacing: "warning" };

/** `row` is a result of `reviewRows`. An unchanged row cannot be selected. */
export function ImportRow({ row, isSelected, onChange }) {
  const { t } = useTranslation();
  const { formatPeriod, formatWon } = useLedgerFormatters();
  const { date, status, previousEntry, manualAmount } = row;
  const isSelectable = status !== "unchanged";
  const checkboxIcon = isSelected ? SquareCheck : Square;
  const formatFigures = ({ amount, orderCount }) =>
    joinDetails(
      formatWon(amount),
      orderCount && t("common:orderCount", { count: orderCount }).replace(" ", NO_BREAK_SPACE)
    );
  const subtitleLines = [
    formatFigures(row),
    status === "replacing" && t("ledger:import.previous", { figures: formatFigures(previousEntry) })
  ];

  return (
    <View>
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        leading={
          <Icon
            icon={isSelectable ? checkboxIcon : Check}
            size={24}
            color={isSelected ? colors.accent : colors.textMuted}
          />
        }
        title={formatPeriod(date, "importDate")}
        titleColor={isSelectable ? "text" : "textMuted"}
        subtitle={subtitleLines.filter(Boolean).join("\n")}
        pill={{ label: t(`ledger:import.statuses.${status}`), tone: TONES_BY_STATUS[status] }}
        hasChevron={false}
        onPress={isSelectable ? () => onChange(!isSelected) : undefined}
      />
      {manualAmount > 0 && (
        <Callout
          tone="warning"
          message={t("ledger:import.manualEntry", { amount: formatWon(manualAmount) })}
          style={styles.warning}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ warning: { marginBottom: spacing.sm } });
