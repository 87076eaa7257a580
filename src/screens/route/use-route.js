import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useMemo, useState } from "react";

import { useVisibleState } from "@/components/use-visible-state";
import { selectOpenStops } from "@/jobs/select-stops";
import { createRoutePlanner } from "@/route/create-route-planner";
import { calculateRouteMeters, listLegMeters } from "@/route/measure-route";
import { selectFinishedStops } from "@/route/select-finished-stops";
import { useFeatureState, useRuntime } from "@/runtime/runtime-context";

const POSITION_INTERVAL_MS = 10_000;

/**
 * What the map and the sheet show. `stops` are the open stops in the stored order. Each also has
 * a `number` (null until it is tapped in a draft), `legMeters` and `isRequired`.
 */
export function useRoute() {
  const runtime = useRuntime();
  const [planner] = useState(() => createRoutePlanner(runtime));
  useEffect(() => planner.subscribeToJobs(), [planner]);
  const plan = useVisibleState(planner.store);
  const jobsState = useVisibleState(runtime.jobs.store);
  const position = useRiderPosition();

  return useMemo(() => {
    const openStops = selectOpenStops(jobsState);
    const { isStarted } = jobsState.route;
    const isTapping = plan.tappedIds.length > 0;
    const openIds = openStops.map((stop) => stop.id);
    const fixedIds = openIds.slice(0, isStarted ? 1 : 0);
    const numberedIds = isTapping ? [...fixedIds, ...plan.tappedIds] : openIds;
    const legMeters = listLegMeters(openStops, position);
    const stops = openStops.map((stop, index) => ({
      ...stop,
      number: numberedIds.indexOf(stop.id) + 1 || null,
      legMeters: isTapping ? null : legMeters[index],
      isRequired: stop.id === plan.requiredPickupId
    }));
    return {
      ...plan,
      planner,
      position,
      stops,
      finishedStops: selectFinishedStops(jobsState),
      totalMeters: calculateRouteMeters(openStops, position),
      nextNumber: numberedIds.length + 1,
      canReorder: openIds.length - fixedIds.length > 1,
      isStarted,
      isTapping
    };
  }, [jobsState, plan, planner, position]);
}

/** Polls only while the rider can see this tab. */
function useRiderPosition() {
  const { position, withErrorReporting } = useRuntime();
  const isAppActive = useFeatureState("deviceStatus", (status) => status.isAppActive);
  const isGranted = useFeatureState(
    "deviceStatus",
    (status) => status.locationPermission === "granted"
  );
  const recentPosition = useVisibleState(position.store, position.getRecentPosition);

  useFocusEffect(
    useCallback(() => {
      if (!isAppActive || !isGranted) return;
      const refreshPosition = withErrorReporting(position.refreshPosition);
      refreshPosition();
      const intervalId = setInterval(refreshPosition, POSITION_INTERVAL_MS);
      return () => clearInterval(intervalId);
    }, [isAppActive, isGranted, position, withErrorReporting])
  );
  return isGranted ? recentPosition : null;
}
