import { router } from "expo-router";
import History from "lucide-react-native/icons/history";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/list-card";
import { ListRow } from "@/components/list-row";
import { Screen } from "@/components/screen";
import { Stat, StatRow } from "@/components/stat-row";
import { useVisibleState } from "@/components/use-visible-state";
import { useFormatters } from "@/i18n/use-formatters";
import { selectTodayStops, selectTodayTotals } from "@/jobs/select-stops";
import { useFeatureState, useRuntime } from "@/runtime/runtime-context";
import { AutoAcceptRow } from "@/screens/home/auto-accept-row";
import { CurrentJob } from "@/screens/home/current-job";
import { DailyTargetStat } from "@/screens/home/daily-target-stat";
import { HomeHeader } from "@/screens/home/home-header";
import { NavigationPhoneCard } from "@/screens/home/navigation-phone-card";
import { PairingRow } from "@/screens/home/pairing-row";
import { TransferStatus } from "@/screens/home/transfer-status";
import { UpcomingStops } from "@/screens/home/upcoming-stops";

export function HomeScreen() {
  const isNavigationPhone = useFeatureState("settings", (state) => state.phoneMode === "dual_nav");
  return (
    <Screen header={<HomeHeader />}>
      {isNavigationPhone ? <NavigationPhoneCard /> : <CurrentJob />}
      <TransferStatus />
      {!isNavigationPhone && <UpcomingStops />}
      {!isNavigationPhone && <TodayStats />}
      <ListCard>
        {!isNavigationPhone && <AutoAcceptRow />}
        <PairingRow />
        {!isNavigationPhone && <HistoryRow />}
      </ListCard>
    </Screen>
  );
}

function TodayStats() {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const { jobs } = useRuntime();
  const { doneCount, feeTotal } = selectTodayTotals(useVisibleState(jobs.store));
  return (
    <StatRow>
      <Stat label={t("home:stats.done")} value={t("home:stats.doneCount", { doneCount })} />
      <Stat label={t("home:stats.fees")} value={formatWon(feeTotal)} />
      <DailyTargetStat />
    </StatRow>
  );
}

function HistoryRow() {
  const { t } = useTranslation();
  const { jobs } = useRuntime();
  const count = useVisibleState(jobs.store, (state) => selectTodayStops(state).length);
  return (
    <ListRow
      icon={History}
      title={t("home:todayAddresses")}
      value={t("common:stopCount", { count })}
      onPress={() => router.navigate("/history")}
    />
  );
}
