import { router } from "expo-router";
import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import Check from "lucide-react-native/icons/check";
import Crown from "lucide-react-native/icons/crown";
import Navigation from "lucide-react-native/icons/navigation";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { ButtonRow } from "@/components/button-row";
import { ConfirmDialog } from "@/components/confirm-dialog";
import { useFeatureState, useRuntime } from "@/runtime/runtime-context";

export function RouteActions({ route }) {
  const { t } = useTranslation();
  const { jobs } = useRuntime();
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
        <Button
          label={t(`common:completeLeg.${stops[0].leg}`)}
          onPress={() => jobs.completeStop(stops[0])}
        />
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

function SortButton({ route: { planner, isSorting } }) {
  const { t } = useTranslation();
  const isPremium = useFeatureState("account", (account) => account.isPremium);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  async function sortStops() {
    if (!(await planner.sortShortest())) setIsDialogVisible(true);
  }

  function openPremium() {
    setIsDialogVisible(false);
    router.push("/premium");
  }

  return (
    <>
      <Button
        label={t("route:action.sort")}
        icon={isPremium ? ArrowDownUp : Crown}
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
