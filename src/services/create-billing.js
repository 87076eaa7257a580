import { withBearerToken } from "@/api/with-bearer-token";
import { linking } from "@/services/linking";

const STORE_PAGE_URL = "https://play.google.com/store/apps/details";

/** The app has no billing library: the server holds the entitlement. */
export function createBilling({ http, applicationId }) {
  return {
    fetchEntitlement: async (sessionToken) =>
      (await http.get("/entitlement", withBearerToken(sessionToken))).data,

    openStorePage: () => linking.openUrl(`${STORE_PAGE_URL}?id=${applicationId}`)
  };
}
