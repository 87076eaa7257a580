import { useRuntime } from "@/runtime/runtime-context";

/** Returns a function that opens a screen of `device.openSystemSettings`, or shows a notice. */
export function useSystemSettings() {
  const { services, notices } = useRuntime();
  return async function openSystemSettings(screenName) {
    if (await services.device.openSystemSettings(screenName)) return;
    notices.showNotice({
      messageKey: "onboarding:permissions.settingsUnavailable",
      tone: "warning"
    });
  };
}
