import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";

import { useFeatureState, useRuntime } from "@/runtime/runtime-context";

/**
 * The result of the memoized async function `load`, which reads stored jobs. It runs whenever the
 * screen becomes visible, and when the jobs change while it is visible. `value` is undefined at
 * first, and keeps the previous result during a reload.
 */
export function useStoredJobs(load) {
  const { services } = useRuntime();
  const currentJobs = useFeatureState("jobs", (state) => state.jobs);
  const isAppActive = useFeatureState("deviceStatus", (status) => status.isAppActive);
  const isVisible = useIsFocused() && isAppActive;
  const [result, setResult] = useState({ value: undefined, hasFailed: false });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (!isVisible) return;
    let isCurrent = true;
    load().then(
      (value) => isCurrent && setResult({ value, hasFailed: false }),
      (error) => {
        services.reportError(error);
        if (isCurrent) setResult({ value: undefined, hasFailed: true });
      }
    );
    return () => {
      isCurrent = false;
    };
  }, [load, isVisible, currentJobs, attemptCount, services]);

  return { ...result, reload: () => setAttemptCount((count) => count + 1) };
}
