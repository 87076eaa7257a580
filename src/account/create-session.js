import { millisecondsInDay } from "date-fns/constants";

import { createAccountApi } from "@/api/account-api";
import { settleRequest } from "@/api/settle-request";
import { createTimer } from "@/runtime/create-timer";

const RENEWAL_INTERVAL_MS = millisecondsInDay;

/** Sends requests with the session token, renews the token daily, and handles its refusal. */
export function createSession(runtime, { store, credentials }) {
  const accountApi = createAccountApi(runtime.services.http);
  const renewalTimer = createTimer(runtime);

  /** A late refusal of an earlier `token` leaves the current session alone. */
  async function expireSession(token) {
    if (token !== credentials.getToken()) return;
    const tokenRemoval = credentials.saveToken(null);
    runtime.notices.showNotice({
      messageKey: "account:notices.sessionExpired",
      tone: "warning",
      shouldNotify: true
    });
    store.setState({ isSignedIn: false, isSessionExpired: true });
    await tokenRemoval;
  }

  /**
   * @param {(token: string) => Promise<unknown>} callApi
   * @returns {Promise<import("@/api/settle-request").RequestResult>}
   */
  async function sendRequest(callApi) {
    const token = credentials.getToken();
    if (token === null) return { isOk: false, status: 401 };
    const result = await settleRequest(callApi(token));
    if (result.status === 401) await expireSession(token);
    return result;
  }

  function scheduleRenewal() {
    renewalTimer.schedule(RENEWAL_INTERVAL_MS, renewSession);
  }

  async function renewSession() {
    const token = credentials.getToken();
    if (token === null) return;
    scheduleRenewal();
    const { isOk, data } = await sendRequest(accountApi.renewSession);
    if (isOk && token === credentials.getToken()) await credentials.saveToken(data.token);
  }

  return { sendRequest, expireSession, renewSession, scheduleRenewal, stop: renewalTimer.cancel };
}
