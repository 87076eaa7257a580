import { isAssistantRunning } from "@/assistant/is-assistant-running";

/** Whether the master switch is on without accessibility, which a navigation phone does not need. */
export function isSuspended(runtime) {
  const { isAssistantEnabled, phoneMode } = runtime.settings.store.getState();
  return isAssistantEnabled && phoneMode !== "dual_nav" && !isAssistantRunning(runtime);
}
