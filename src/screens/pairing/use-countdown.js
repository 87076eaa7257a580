import { useEffect, useReducer } from "react";

import { createTimer } from "@/runtime/create-timer";
import { useRuntime } from "@/runtime/runtime-context";

/** Returns the time until `deadline` (epoch ms or null) as "m:ss", or null once it has passed. */
export function useCountdown(deadline) {
  const runtime = useRuntime();
  const [renderCount, requestRender] = useReducer((count) => count + 1, 0);
  const remainingMs = (deadline ?? 0) - runtime.services.clock.getTime();

  useEffect(() => {
    if (remainingMs <= 0) return;
    const timer = createTimer(runtime);
    timer.schedule(remainingMs % 1000 || 1000, requestRender);
    return timer.cancel;
  }, [runtime, remainingMs, renderCount]);

  if (remainingMs <= 0) return null;
  const seconds = Math.ceil(remainingMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}
