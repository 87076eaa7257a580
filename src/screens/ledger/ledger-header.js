import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Download from "lucide-react-native/icons/download";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { IconButton } from "@/components/icon-button";
import { useIsNarrow } from "@/components/use-is-narrow";
import { sizes, spacing } from "@/design/tokens";
import { getMonth, isYearSupported, offsetMonth } from "@/ledger/ledger-dates";
import { openEntryEditor, openIncomeImport } from "@/screens/ledger/ledger-routes";
import { useLedgerFormatters } from "@/screens/ledger/use-ledger-formatters";

const MONTHS_PER_UNIT = { month: 1, year: 12 };

/** @param {{ unit: "month" | "year" }} props `unit` is the period that the arrows step through. */
export function LedgerHeader({ date, unit, onSelectMonth, onSelectToday }) {
  const { t } = useTranslation();
  const { formatPeriod } = useLedgerFormatters();
  const isNarrow = useIsNarrow();
  const period = formatPeriod(date, unit);

  function renderArrow(direction, icon, label) {
    const month = offsetMonth(getMonth(date), direction * MONTHS_PER_UNIT[unit]);
    return (
      <IconButton
        icon={icon}
        label={label}
        variant="ghost"
        color="textMuted"
        isDisabled={!isYearSupported(month)}
        onPress={() => onSelectMonth(month)}
        style={styles.arrow}
      />
    );
  }

  return (
    <View style={styles.header}>
      <View style={styles.period}>
        {renderArrow(-1, ChevronLeft, t(`ledger:header.previous.${unit}`))}
        <AppPressable
          label={t("ledger:header.showToday", { period })}
          onPress={onSelectToday}
          style={styles.title}
        >
          <AppText
            variant={isNarrow ? "section" : "heading"}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {period}
          </AppText>
        </AppPressable>
        {renderArrow(1, ChevronRight, t(`ledger:header.next.${unit}`))}
      </View>
      <IconButton icon={Download} label={t("ledger:import.title")} onPress={openIncomeImport} />
      <IconButton
        icon={Plus}
        label={t("ledger:header.newEntry")}
        variant="primary"
        onPress={() => openEntryEditor({ date })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  period: { flex: 1, flexDirection: "row", alignItems: "center", marginLeft: -spacing.xxs },
  arrow: { marginHorizontal: -spacing.xs, zIndex: 1 },
  title: { flexShrink: 1, justifyContent: "center", minHeight: sizes.touchTarget }
});
