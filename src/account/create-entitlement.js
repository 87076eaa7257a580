import { millisecondsInHour } from "date-fns/constants";
import { z } from "zod";

import { clamp } from "@/math/clamp";
import { createTimer } from "@/runtime/create-timer";

const STORAGE_KEY = "entitlement";
const REFRESH_INTERVAL_MS = millisecondsInHour;

const entitlementSchema = z.object({ premium: z.boolean(), expiresAt: z.number().nullable() });

/**
 * Keeps `entitlement` and `isPremium` in the account's `store`. The last answer holds until its
 * expiry, so premium features work without a network.
 */
export function createEntitlement(runtime, { store, session }) {
  const { services, persistence, notices } = runtime;
  const refreshTimer = createTimer(runtime);
  let latestRequestNumber = 0;

  function calculateRemainingMs({ premium, expiresAt }) {
    return premium ? (expiresAt ?? Infinity) - services.clock.getTime() : 0;
  }

  async function load() {
    const entitlement = await persistence.readValue(STORAGE_KEY, entitlementSchema);
    if (!entitlement) return;
    store.setState({ entitlement, isPremium: calculateRemainingMs(entitlement) > 0 });
  }

  function applyEntitlement({ premium, expiresAt }) {
    const isPremium = calculateRemainingMs({ premium, expiresAt }) > 0;
    if (store.getState().entitlement?.premium && !isPremium) {
      notices.showNotice({
        messageKey: "account:notices.premiumEnded",
        tone: "warning",
        shouldNotify: true
      });
    }
    const entitlement = { premium: isPremium, expiresAt };
    store.setState({ entitlement, isPremium });
    persistence.writeValue(STORAGE_KEY, entitlement);
  }

  async function fetchEntitlement() {
    const { isOk, data } = await session.sendRequest(services.billing.fetchEntitlement);
    if (!isOk) return null;
    return { premium: data.premium, expiresAt: data.expiresAt ? Date.parse(data.expiresAt) : null };
  }

  function scheduleRefresh() {
    const { entitlement } = store.getState();
    const remainingMs = entitlement?.premium ? calculateRemainingMs(entitlement) : Infinity;
    refreshTimer.schedule(clamp(remainingMs, 0, REFRESH_INTERVAL_MS), refresh);
  }

  /** Resolves to whether the server answered. It also runs at expiry, to find a renewal. */
  async function refresh() {
    if (!store.getState().accountId) return false;
    latestRequestNumber += 1;
    const requestNumber = latestRequestNumber;
    const fetchedEntitlement = await fetchEntitlement();
    if (requestNumber === latestRequestNumber) {
      const entitlement = fetchedEntitlement ?? store.getState().entitlement;
      if (entitlement) applyEntitlement(entitlement);
      scheduleRefresh();
    }
    return Boolean(fetchedEntitlement);
  }

  function stop() {
    latestRequestNumber += 1;
    refreshTimer.cancel();
  }

  function clear() {
    stop();
    return persistence.removeValues([STORAGE_KEY]);
  }

  return { load, refresh, stop, clear };
}
