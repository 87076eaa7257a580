import { AxiosError } from "axios";
import { millisecondsInDay } from "date-fns/constants";

import { withBearerToken } from "@/api/with-bearer-token";

const SUBSCRIPTION_DURATION_MS = 30 * millisecondsInDay;

/** Answers with the token of a test login, which only the dev servers accept. */
export function createSignIn({ store, process, clock }) {
  async function requestIdToken() {
    const { signInDelayMs } = store.getState();
    if (signInDelayMs > 0) await clock.waitForDelay(signInDelayMs);
    const { signInOutcome, testLogin } = store.getState();
    if (signInOutcome === "failure") throw new Error('signInOutcome is "failure"');
    return signInOutcome === "cancel" ? null : `dev:${testLogin}`;
  }

  return {
    get isAvailable() {
      return store.getState().isSignInAvailable;
    },
    getDeviceName: () => store.getState().deviceName,
    ...process.guardService({ requestIdToken, signOut: () => {} })
  };
}

/** Follows the server's entitlement unless `billingMode` overrides it. */
export function createBilling({ store, process, records, clock }, http) {
  function getExpiry(offsetMs) {
    return new Date(clock.getTime() + offsetMs).toISOString();
  }

  const entitlementSources = {
    server: async (token) => (await http.get("/entitlement", withBearerToken(token))).data,
    premium: () => ({ premium: true, expiresAt: getExpiry(SUBSCRIPTION_DURATION_MS) }),
    free: () => ({ premium: false, expiresAt: null }),
    expired: () => ({ premium: false, expiresAt: getExpiry(-SUBSCRIPTION_DURATION_MS) }),
    unavailable() {
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
    }
  };

  return process.guardService({
    fetchEntitlement: (token) => entitlementSources[store.getState().billingMode](token),
    openStorePage() {
      records.storePageVisits.push({ time: clock.getTime() });
    }
  });
}
