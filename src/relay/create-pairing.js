import { z } from "zod";

import { createPairingApi } from "@/api/pairing-api";
import { createTimer } from "@/runtime/create-timer";

export const PAIRING_CODE_LENGTH = 6;

const STORAGE_KEY = "relay:partner";
const CODE_LIFETIME_MS = 5 * 60_000;

const FAILURE_BY_ERROR_CODE = {
  invalid_code: "wrongCode",
  different_account: "differentAccount"
};

const partnerSchema = z.object({
  id: z.string(),
  name: z.string(),
  publicKey: z.string(),
  role: z.enum(["delivery", "nav"])
});

/** Returns the phone mode in which this phone works with `partner`. */
export function getPhoneModeFor(partner) {
  return partner.role === "nav" ? "dual_delivery" : "dual_nav";
}

/** Equal for two partner values of one pairing, and null without a partner. */
export function getPairingKey(partner) {
  return partner && `${partner.role} ${partner.publicKey}`;
}

function describeFailure({ status, data }) {
  if (status === null) return { failure: "offline" };
  const failure = FAILURE_BY_ERROR_CODE[data?.code] ?? "failed";
  return { failure, remainingAttemptCount: data?.remainingAttemptCount };
}

/**
 * Keeps `partner`, `pairingCode` and `lockedUntil` in `store`. Each action resolves to
 * `{ failure }`, where `failure` is null, "offline", "failed", "wrongCode",
 * "differentAccount" or "locked".
 */
export function createPairing(runtime, { store }) {
  const { services, persistence, settings, account } = runtime;
  const pairingApi = createPairingApi(services.http);
  const codeTimer = createTimer(runtime);
  let partnerChangeCount = 0;

  async function load() {
    const partner = await persistence.readValue(STORAGE_KEY, partnerSchema);
    if (partner) store.setState({ partner: { ...partner, isConnected: false } });
  }

  function applyNewPairing(partner) {
    codeTimer.cancel();
    const phoneMode = getPhoneModeFor(partner);
    // A navigation phone that was just paired must be ready to guide.
    const assistantChange = phoneMode === "dual_nav" && { isAssistantEnabled: true };
    store.setState({ partner, pairingCode: null });
    settings.updateSettings({ phoneMode, ...assistantChange });
  }

  function setPartner(partner) {
    const previousPartner = store.getState().partner;
    const isNewPairing = partner && getPairingKey(partner) !== getPairingKey(previousPartner);
    partnerChangeCount += 1;
    if (isNewPairing) applyNewPairing(partner);
    else store.setState({ partner });
    if (!partner) return persistence.removeValues([STORAGE_KEY]);
    return persistence.writeValue(STORAGE_KEY, partnerSchema.parse(partner));
  }

  async function refreshPairing() {
    const expectedChangeCount = partnerChangeCount;
    const { isOk, data } = await account.sendRequest(pairingApi.getPairing);
    // The socket can report a newer state while the request is in flight.
    if (isOk && partnerChangeCount === expectedChangeCount) await setPartner(data.partner);
  }

  async function requestCode() {
    // The phone's clock can differ from the server's, so the lifetime is measured here.
    const expiresAt = services.clock.getTime() + CODE_LIFETIME_MS;
    const result = await account.sendRequest(pairingApi.createCode);
    if (!result.isOk) return describeFailure(result);
    const pairingCode = { code: result.data.code, expiresAt, isExpired: false };
    store.setState({ pairingCode });
    codeTimer.schedule(expiresAt - services.clock.getTime(), async () => {
      store.setState({ pairingCode: { ...pairingCode, isExpired: true } });
      await refreshPairing();
    });
    return { failure: null };
  }

  async function joinPairing(code) {
    const result = await account.sendRequest((token) => pairingApi.joinPairing(token, code));
    if (result.isOk) {
      await setPartner(result.data.partner);
      return { failure: null };
    }
    const { remainingAttemptCount, retryAfterSeconds } = result.data ?? {};
    if (remainingAttemptCount !== 0) return describeFailure(result);
    store.setState({ lockedUntil: services.clock.getTime() + retryAfterSeconds * 1000 });
    return { failure: "locked" };
  }

  async function unpair() {
    const result = await account.sendRequest(pairingApi.deletePairing);
    if (!result.isOk) return describeFailure(result);
    await setPartner(null);
    return { failure: null };
  }

  function clear() {
    codeTimer.cancel();
    store.setState({ pairingCode: null, lockedUntil: null });
    return setPartner(null);
  }

  return {
    load,
    stop: codeTimer.cancel,
    clear,
    setPartner,
    refreshPairing,
    requestCode,
    joinPairing,
    unpair
  };
}
