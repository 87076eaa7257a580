import PartyPopper from "lucide-react-native/icons/party-popper";
import Target from "lucide-react-native/icons/target";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/card";
import { ListCard } from "@/components/list-card";
import { ListRow } from "@/components/list-row";
import { useIsNarrow } from "@/components/use-is-narrow";
import { spacing } from "@/design/tokens";
import { getMonth } from "@/ledger/ledger-dates";
import { useFeatureState } from "@/runtime/runtime-context";
import { EarningsBreakdown } from "@/screens/ledger/earnings-breakdown";
import { EmptyPeriod } from "@/screens/ledger/empty-period";
import { GoalRing } from "@/screens/ledger/goal-ring";
import { openLedgerSettings } from "@/screens/ledger/ledger-routes";
import { NetAmount } from "@/screens/ledger/net-amount";
import { useLedgerFormatters } from "@/screens/ledger/use-ledger-formatters";
import { useMonthSummary } from "@/screens/ledger/use-ledger-months";

export function SummaryView({ date, entries }) {
  const summary = useMonthSummary(getMonth(date), entries);
  const isEmpty = entries.length === 0;
  return (
    <>
      {isEmpty ? (
        <EmptyPeriod date={date} patternName="monthName" />
      ) : (
        <NetCard summary={summary} />
      )}
      <ListCard>
        <DailyTargetRow summary={summary} />
      </ListCard>
      {!isEmpty && <EarningsBreakdown summary={summary} />}
    </>
  );
}

function NetCard({ summary: { net, goalPercent } }) {
  const { t } = useTranslation();
  const { formatWon } = useLedgerFormatters();
  const isNarrow = useIsNarrow();
  const monthlyGoal = useFeatureState("settings", (settings) => settings.monthlyGoal);
  const hasGoal = goalPercent !== null;
  const isCompact = hasGoal && isNarrow;
  return (
    <Card isHighlighted style={styles.netCard}>
      <NetAmount
        label={t("ledger:summary.net")}
        amount={net}
        caption={hasGoal && t("ledger:summary.goal", { amount: formatWon(monthlyGoal) })}
        variant={isCompact ? "heading" : "title"}
        style={styles.net}
      />
      {hasGoal && <GoalRing percent={goalPercent} size={isCompact ? 76 : 104} />}
    </Card>
  );
}

function DailyTargetRow({ summary: { dailyTarget, goalPercent, remainingWorkDays } }) {
  const { t } = useTranslation();
  const { formatOptionalWon } = useLedgerFormatters();
  const isGoalReached = goalPercent >= 100;
  const openGoalSetting = () => openLedgerSettings("monthlyGoal");

  function getSubtitle() {
    if (isGoalReached) return t("ledger:summary.goalReached");
    if (remainingWorkDays === 0) return t("ledger:summary.noRemainingDays");
    return t("ledger:summary.remainingDays", { count: remainingWorkDays });
  }

  if (goalPercent === null) {
    return (
      <ListRow
        icon={Target}
        tone="info"
        title={t("ledger:summary.setGoal")}
        subtitle={t("ledger:summary.setGoalHint")}
        onPress={openGoalSetting}
      />
    );
  }
  return (
    <ListRow
      icon={isGoalReached ? PartyPopper : Target}
      tone={isGoalReached ? "success" : "info"}
      title={t("ledger:summary.dailyTarget")}
      subtitle={getSubtitle()}
      value={formatOptionalWon(dailyTarget)}
      valueColor={isGoalReached ? "success" : "accent"}
      valueVariant="section"
      hasChevron={false}
      onPress={openGoalSetting}
    />
  );
}

const styles = StyleSheet.create({
  netCard: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  net: { flex: 1 }
});
