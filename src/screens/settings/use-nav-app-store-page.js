import { buildStorePageUrl } from "@/api/build-store-page-url";
import { NAVIGATION_APP_PACKAGES } from "@/guidance/navigation-apps";
import { useRuntime } from "@/runtime/runtime-context";

/** Returns a function that opens the Play Store page of a navigation app. */
export function useNavAppStorePage() {
  const { services, notices } = useRuntime();
  return async function openStorePage(navApp) {
    try {
      await services.linking.openUrl(buildStorePageUrl(NAVIGATION_APP_PACKAGES[navApp][0]));
    } catch {
      notices.showNotice({ messageKey: "settings:navApp.storeUnavailable", tone: "warning" });
    }
  };
}
