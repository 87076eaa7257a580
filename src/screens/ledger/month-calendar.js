import { parseISO } from "date-fns/parseISO";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { colors, radii, sizes, spacing } from "@/design/tokens";
import { getMonth, listCalendarWeeks } from "@/ledger/ledger-dates";
import { sumEntriesByDate } from "@/ledger/summarize-entries";
import { useRuntime } from "@/runtime/runtime-context";
import { useLedgerFormatters } from "@/screens/ledger/use-ledger-formatters";
import { useToday } from "@/screens/ledger/use-ledger-months";

const MIN_FILL_OPACITY = 0.08;
const FILL_OPACITY_RANGE = 0.34;

export function MonthCalendar({ selectedDate, entries }) {
  const { formatPattern } = useLedgerFormatters();
  const weeks = listCalendarWeeks(getMonth(selectedDate));
  const totalsByDate = sumEntriesByDate(entries);
  const highestIncome = Math.max(1, ...[...totalsByDate.values()].map(({ income }) => income));
  // The second week never has an empty cell.
  const weekdayLabels = weeks[1].map((date) => formatPattern(parseISO(date), "EEEEE"));

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.week}>
        {weekdayLabels.map((label, index) => (
          <AppText
            key={index}
            variant="caption"
            color={index === 0 ? "danger" : "textMuted"}
            align="center"
            style={styles.weekday}
          >
            {label}
          </AppText>
        ))}
      </View>
      {weeks.map((dates, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {dates.map((date, index) => (
            <View key={index} style={styles.column}>
              {date && (
                <DayCell
                  date={date}
                  income={totalsByDate.get(date)?.income ?? 0}
                  hasEntries={totalsByDate.has(date)}
                  highestIncome={highestIncome}
                  isSelected={date === selectedDate}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

/** Memoized, so that selecting a date renders two cells. */
const DayCell = memo(function DayCell({ date, income, hasEntries, highestIncome, isSelected }) {
  const { t } = useTranslation();
  const { ledger } = useRuntime();
  const { formatCompactAmount, formatDateWithWeekday, formatWon } = useLedgerFormatters();
  const today = useToday();
  const hasOnlyOtherEntries = hasEntries && income === 0;
  const opacity = MIN_FILL_OPACITY + FILL_OPACITY_RANGE * (income / highestIncome) ** 2;
  const labelParts = [
    formatDateWithWeekday(parseISO(date)),
    date === today && t("ledger:calendar.today"),
    income > 0 && `${t("ledger:types.income")} ${formatWon(income)}`,
    hasOnlyOtherEntries && t("ledger:calendar.hasEntries")
  ];

  return (
    <AppPressable
      label={labelParts.filter(Boolean).join(", ")}
      aria-selected={isSelected}
      onPress={() => ledger.selectDate(date)}
      style={styles.cell}
    >
      {income > 0 && <View style={[styles.layer, styles.fill, { opacity }]} />}
      {isSelected && <View style={[styles.layer, styles.selection]} />}
      <AppText
        variant="label"
        color={date > today ? "textMuted" : "text"}
        maxFontSizeMultiplier={1.3}
        style={date === today && styles.today}
      >
        {Number(date.slice(-2))}
      </AppText>
      {income > 0 && (
        <AppText
          variant="tiny"
          color="accent"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.income}
        >
          {formatCompactAmount(income)}
        </AppText>
      )}
      {hasOnlyOtherEntries && <View style={styles.dot} />}
    </AppPressable>
  );
});

const styles = StyleSheet.create({
  card: { gap: 3, paddingHorizontal: 6, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  week: { flexDirection: "row" },
  weekday: { flex: 1, marginBottom: spacing.xxs },
  column: { flex: 1 },
  cell: { flexGrow: 1, alignItems: "center", minHeight: sizes.touchTarget, paddingVertical: 6 },
  layer: { position: "absolute", top: 0, right: 1, bottom: 0, left: 1, borderRadius: radii.sm },
  fill: { backgroundColor: colors.primary },
  selection: { borderWidth: 2, borderColor: colors.accent },
  today: {
    minWidth: 26,
    paddingHorizontal: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    color: colors.textOnAccent,
    textAlign: "center"
  },
  income: { letterSpacing: -0.5, fontVariant: ["proportional-nums"] },
  dot: {
    width: 5,
    height: 5,
    marginTop: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.textMuted
  }
});
