import { buildStorePageUrl } from "@/api/build-store-page-url";
import { withBearerToken } from "@/api/with-bearer-token";
import { linking } from "@/services/linking";

/** The app has no billing library: the server holds the entitlement. */
export function createBilling({ http, applicationId }) {
  return {
    fetchEntitlement: async (sessionToken) =>
      (await http.get("/entitlement", withBearerToken(sessionToken))).data,

    openStorePage: () => linking.openUrl(buildStorePageUrl(applicationId))
  };
}
