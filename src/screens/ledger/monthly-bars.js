import { StyleSheet, View } from "react-native";

import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { GradientFill } from "@/components/gradient-fill";
import { Pill } from "@/components/pill";
import { colors, radii, spacing, tones } from "@/design/tokens";
import { layoutBars } from "@/ledger/layout-bars";
import { useLedgerFormatters } from "@/screens/ledger/use-ledger-formatters";

const CHART_HEIGHT = 150;
const BAR_RADIUS = radii.xs - 2;
const LABEL_WIDTH = 120;
const LABEL_OFFSET = 34;
const SELECTED_GRADIENT = [colors.accent, colors.primary];

/** `months` are the twelve summaries of `summarizeYear`. */
export function MonthlyBars({ months, selectedMonth, onSelect }) {
  const { formatCompactAmount, formatPeriod, formatWon } = useLedgerFormatters();
  const nets = months.map(({ net }) => net);
  const { baseline, bars } = layoutBars(nets, CHART_HEIGHT);

  return (
    <View style={styles.chart}>
      {nets.some((net) => net < 0) && <View style={[styles.baseline, { top: baseline }]} />}
      {months.map(({ month, net }, index) => {
        const isSelected = month === selectedMonth;
        return (
          <AppPressable
            key={month}
            label={`${formatPeriod(month, "monthName")}, ${formatWon(net)}`}
            aria-selected={isSelected}
            onPress={() => onSelect(month)}
            style={styles.column}
          >
            <View style={styles.plot}>
              <Bar layout={bars[index]} isLoss={net < 0} isSelected={isSelected} />
              {isSelected && (
                <>
                  <View style={[styles.stem, { height: Math.max(0, bars[index].top) }]} />
                  <View style={[styles.label, getLabelAlignment(index, bars.length)]}>
                    <Pill label={formatCompactAmount(net)} tone={net < 0 ? "danger" : "info"} />
                  </View>
                </>
              )}
            </View>
            <AppText
              variant="tiny"
              color={isSelected ? "accent" : "textMuted"}
              align="center"
              maxFontSizeMultiplier={1.2}
            >
              {index + 1}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

/** Centered over its bar, but inside the chart at either end. */
function getLabelAlignment(index, barCount) {
  if (index === 0) return { left: -spacing.xs, alignItems: "flex-start" };
  if (index === barCount - 1) return { right: -spacing.xs, alignItems: "flex-end" };
  return { left: "50%", marginLeft: -LABEL_WIDTH / 2, alignItems: "center" };
}

function Bar({ layout, isLoss, isSelected }) {
  const lossColor = isSelected ? colors.danger : tones.danger.border;
  return (
    <View style={[styles.bar, layout, isLoss && { backgroundColor: lossColor }]}>
      {isSelected && !isLoss && (
        <GradientFill colors={SELECTED_GRADIENT} direction="down" borderRadius={BAR_RADIUS} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", marginTop: LABEL_OFFSET - spacing.xxs },
  baseline: { position: "absolute", left: 0, right: 0, height: 1, backgroundColor: colors.border },
  column: { flex: 1, gap: spacing.xs },
  plot: { height: CHART_HEIGHT },
  bar: {
    position: "absolute",
    left: "12%",
    right: "12%",
    borderRadius: BAR_RADIUS,
    backgroundColor: colors.borderStrong
  },
  stem: {
    alignSelf: "center",
    width: 1,
    marginTop: -spacing.xxs,
    backgroundColor: colors.textMuted
  },
  label: { position: "absolute", top: -LABEL_OFFSET, width: LABEL_WIDTH, pointerEvents: "none" }
});
