import { NAVIGATION_APP_PACKAGES } from "@/guidance/navigation-apps";
import { useRuntime } from "@/runtime/runtime-context";

const PLAY_STORE_URL = "https://play.google.com/store/apps/details";

/** Returns a function that opens the Play Store page of a navigation app. */
export function useNavAppStorePage() {
  const { services, notices } = useRuntime();
  return async function openStorePage(navApp) {
    try {
      await services.linking.openUrl(`${PLAY_STORE_URL}?id=${NAVIGATION_APP_PACKAGES[navApp][0]}`);
    } catch {
      notices.showNotice({ messageKey: "settings:navApp.storeUnavailable", tone: "warning" });
    }
  };
}
