import { z } from "zod";
import { createStore } from "zustand/vanilla";

import { createCredentials } from "@/account/create-credentials";
import { createEntitlement } from "@/account/create-entitlement";
import { createSession } from "@/account/create-session";
import { createAccountApi } from "@/api/account-api";
import { settleRequest } from "@/api/settle-request";
import { subscribeToChange } from "@/state/subscribe-to-change";

const STORAGE_KEY = "account";

const storedAccountSchema = z.object({ accountId: z.string() });

const SIGNED_OUT_STATE = {
  accountId: null,
  isSignedIn: false,
  /** The server refused the token. Pairing, queue and entitlement wait for the next sign-in. */
  isSessionExpired: false,
  isSigningOut: false,
  isPremium: false,
  /** `{ premium, expiresAt }`, or null until the server first answers. */
  entitlement: null
};

export function createAccount(runtime) {
  const { services, persistence, deviceStatus, withErrorReporting } = runtime;
  const store = createStore(() => SIGNED_OUT_STATE);
  const credentials = createCredentials(services);
  const { getToken } = credentials;
  const session = createSession(runtime, { store, credentials });
  const entitlement = createEntitlement(runtime, { store, session });
  const accountApi = createAccountApi(services.http);
  const refreshEntitlement = withErrorReporting(entitlement.refresh);

  async function load() {
    const storedAccount = await persistence.readValue(STORAGE_KEY, storedAccountSchema);
    if (!storedAccount) return;
    await credentials.load();
    const isSignedIn = getToken() !== null;
    store.setState({ ...storedAccount, isSignedIn, isSessionExpired: !isSignedIn });
    await entitlement.load();
  }

  function start() {
    const refreshIfTrue = (value) => value && refreshEntitlement();
    withErrorReporting(session.renewSession)();
    refreshEntitlement();
    return [
      subscribeToChange(deviceStatus.store, (status) => status.isOnline, refreshIfTrue),
      subscribeToChange(deviceStatus.store, (status) => status.isAppActive, refreshIfTrue),
      session.stop,
      entitlement.stop
    ];
  }

  async function exchangeIdToken(idToken) {
    const { deviceId, publicKey } = credentials.getOrCreateIdentity();
    const device = { id: deviceId, name: await services.signIn.getDeviceName(), publicKey };
    const { isOk, status, data } = await settleRequest(
      accountApi.createSession({ idToken, device })
    );
    if (!isOk) return status === null ? "offline" : "failed";
    const { token, accountId } = data;
    if (accountId !== store.getState().accountId) await clearAccount();
    await credentials.saveToken(token);
    await persistence.writeValue(STORAGE_KEY, { accountId });
    store.setState({ accountId, isSignedIn: true, isSessionExpired: false });
    session.scheduleRenewal();
    await refreshEntitlement();
    return "signedIn";
  }

  /** @returns {Promise<"signedIn" | "cancelled" | "offline" | "failed">} */
  async function signIn() {
    try {
      const idToken = await services.signIn.requestIdToken();
      return idToken === null ? "cancelled" : await exchangeIdToken(idToken);
    } catch {
      return deviceStatus.store.getState().isOnline ? "failed" : "offline";
    }
  }

  /** `session.sendRequest`, which also refreshes the entitlement after a 402. */
  async function sendRequest(callApi) {
    const result = await session.sendRequest(callApi);
    if (result.status === 402) await refreshEntitlement();
    return result;
  }

  function clearAccount() {
    store.setState(SIGNED_OUT_STATE);
    return Promise.all([entitlement.clear(), persistence.removeValues([STORAGE_KEY])]);
  }

  async function signOutLocally() {
    const hadAccount = store.getState().accountId !== null;
    await Promise.all([credentials.deleteCredentials(), clearAccount()]);
    if (hadAccount) await withErrorReporting(services.signIn.signOut)();
  }

  /** Resolves to whether the server no longer accepts the token. */
  async function revokeSession() {
    const token = getToken();
    if (token === null) return true;
    const { isOk, status } = await settleRequest(accountApi.deleteSession(token));
    return isOk || status === 401;
  }

  /** Runs `revoke`, and signs out only when it resolves to true. Resolves to that value. */
  async function signOutAfter(revoke) {
    // The server closes the socket with 4401 before it answers, which is not an expiry.
    store.setState({ isSigningOut: true });
    try {
      const isRevoked = await revoke();
      if (isRevoked) await signOutLocally();
      return isRevoked;
    } finally {
      store.setState({ isSigningOut: false });
    }
  }

  // Deleting the phone's data must also work offline, so it does not wait for the server.
  function reset() {
    withErrorReporting(revokeSession)();
    return signOutLocally();
  }

  return {
    store,
    load,
    start,
    reset,
    signIn,
    signOut: () => signOutAfter(revokeSession),
    deleteAccount: () =>
      signOutAfter(async () => (await sendRequest(accountApi.deleteAccount)).isOk),
    refreshEntitlement,
    sendRequest,
    expireSession: session.expireSession,
    getToken,
    getIdentity: credentials.getOrCreateIdentity
  };
}
