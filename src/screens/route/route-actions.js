import { router } from "expo-router";
import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import Check from "lucide-react-native/icons/check";
import Crown from "lucide-react-native/icons/crown";
import Navigation from "lucide-react-native/icons/navigation";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/button";
import { ButtonRow } from "@/components/button-row";
import { ConfirmDialog } from "@/components/confirm-dialog";
import { useIsNarrow } from "@/components/use-is-narrow";
import { spacing } from "@/design/tokens";
import { DOUBLE_TAP_INTERVAL_MS } from "@/jobs/create-jobs";
import { useFeatureState, useRuntime } from "@/runtime/runtime-context";

export function RouteActions({ route }) {
  const { t } = useTranslation();
  const { planner, isStarted, stops } = route;

  if (route.isTapping) {
    return (
      <ButtonRow>
        <Button
          label={t("route:action.undo")}
          icon={Undo2}
          variant="secondary"
          onPress={planner.undoChange}
        />
        <Button label={t("route:action.done")} icon={Check} onPress={planner.applyTaps} />
      </ButtonRow>
    );
  }
  return (
    <ButtonRow>
      {route.canReorder && <SortButton route={route} />}
      {isStarted ? (
        <CompleteButton key={stops[0].id} stop={stops[0]} />
      ) : (
        <Button
          label={t("route:action.start")}
          icon={Navigation}
          isDisabled={route.isSorting}
          onPress={planner.startRoute}
        />
      )}
    </ButtonRow>
  );
}

/** It replaces the button that was just pressed, so a double tap must not finish `stop` too. */
function CompleteButton({ stop }) {
  const { t } = useTranslation();
  const { jobs, notices } = useRuntime();
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  function completeStop() {
    if (stop.leg === "delivery") {
      const action = { labelKey: "notices:undo", onPress: jobs.undoFinish };
      notices.showNotice({ messageKey: "home:finished", tone: "success", action });
    }
    return jobs.completeStop(stop);
  }

  return (
    <Button
      label={t(`common:completeLeg.${stop.leg}`)}
      isDisabled={!isEnabled}
      onPress={completeStop}
      style={styles.completeButton}
    />
  );
}

function SortButton({ route: { planner, isSorting } }) {
  const { t } = useTranslation();
  const isPremium = useFeatureState("account", (account) => account.isPremium);
  const isNarrow = useIsNarrow();
  const icon = isPremium ? ArrowDownUp : Crown;
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  async function sortStops() {
    if (!(await planner.sortShortest())) setIsDialogVisible(true);
  }

  function openPremium() {
    setIsDialogVisible(false);
    router.navigate("/premium");
  }

  return (
    <>
      <Button
        label={t("route:action.sort")}
        icon={isNarrow ? undefined : icon}
        variant="secondary"
        isLoading={isSorting}
        onPress={sortStops}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        title={t("route:premium.title")}
        message={t("route:premium.message")}
        confirmLabel={t("route:premium.open")}
        cancelLabel={t("common:action.close")}
        onConfirm={openPremium}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ completeButton: { paddingHorizontal: spacing.xxs } });
