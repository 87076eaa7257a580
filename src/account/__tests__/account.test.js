import { millisecondsInHour } from "date-fns/constants";

import { disableTimers } from "../../../dev/testing/disable-timers";
import { getNoticeKey } from "../../../dev/testing/job-queries";
import { startTestPhone } from "../../../dev/testing/start-test-phone";
import {
  getRelayState,
  setOnline,
  startPairedPhones,
  startSignedInPhone
} from "../../../dev/testing/two-phones";

disableTimers();

const getAccountState = ({ runtime }) => runtime.account.store.getState();
const revokeSession = ({ server, simulator }) =>
  server.revokeSession(simulator.getState().deviceName);

describe("sign-in", () => {
  test("a phone that skips it sends no request", async () => {
    const phone = await startTestPhone();

    await phone.advance(2 * millisecondsInHour);

    expect(phone.server.requests).toEqual([]);
  });

  test.each([
    ["cancelled", { signInOutcome: "cancel" }],
    ["failed", { signInOutcome: "failure" }],
    ["offline", { isOnline: false }]
  ])("resolves to %s and stays signed out", async (expectedOutcome, state) => {
    const phone = await startTestPhone({ state });

    expect(await phone.perform(phone.runtime.account.signIn)).toBe(expectedOutcome);
    expect(getAccountState(phone).isSignedIn).toBe(false);
  });

  test("fails when the server refuses the ID token", async () => {
    const phone = await startTestPhone();
    phone.server.setRefusal(401);

    expect(await phone.perform(phone.runtime.account.signIn)).toBe("failed");
    expect(getAccountState(phone).isSessionExpired).toBe(false);
  });

  test("keeps the token and the private key in secure storage only", async () => {
    const { delivery } = await startPairedPhones();
    const { account } = delivery.runtime;
    const { storage, secureStorage } = delivery.simulator.getState();
    const { privateKey } = account.getIdentity();

    for (const secret of [account.getToken(), privateKey]) {
      expect(JSON.stringify(secureStorage)).toContain(secret);
      expect(JSON.stringify(storage)).not.toContain(secret);
    }
    expect(JSON.stringify(delivery.server.requests)).not.toContain(privateKey);
  });
});

describe("session", () => {
  test("is renewed each day", async () => {
    const phone = await startSignedInPhone();
    const firstToken = phone.runtime.account.getToken();

    await phone.advance(24 * millisecondsInHour);

    expect(phone.runtime.account.getToken()).not.toBe(firstToken);
    expect(getAccountState(phone).isSignedIn).toBe(true);
  });

  test("expires on a 401, with a notification, and stays expired after a restart", async () => {
    const phone = await startSignedInPhone();
    revokeSession(phone);

    await phone.perform(phone.runtime.account.refreshEntitlement);
    await phone.restart();

    expect(getAccountState(phone)).toMatchObject({ isSignedIn: false, isSessionExpired: true });
    expect(phone.simulator.records.notifications).toHaveLength(1);
  });

  test("expires when the server closes the socket with 4401", async () => {
    const { nav } = await startPairedPhones();

    await nav.perform(() => revokeSession(nav), 0);

    expect(getAccountState(nav).isSessionExpired).toBe(true);
  });

  test("counts as expired when secure storage is unreadable", async () => {
    const phone = await startSignedInPhone();
    phone.simulator.setState({ secureStorage: { credentials: "{" } });

    await phone.restart();

    expect(phone.simulator.records.errors.splice(0)).toHaveLength(1);
    expect(getAccountState(phone).isSessionExpired).toBe(true);
  });

  test("of another account inherits neither premium nor the pairing", async () => {
    const { delivery } = await startPairedPhones();
    await delivery.perform(() => revokeSession(delivery));
    delivery.simulator.setState({ testLogin: "free-rider" });

    await delivery.perform(delivery.runtime.account.signIn);

    expect(getAccountState(delivery)).toMatchObject({ isSignedIn: true, isPremium: false });
    expect(getRelayState(delivery).partner).toBeNull();
  });
});

describe("sign-out and account deletion", () => {
  test("sign-out removes the credentials and unpairs, without an expiry notice", async () => {
    const { delivery, nav } = await startPairedPhones();

    expect(await delivery.perform(delivery.runtime.account.signOut)).toBe(true);

    expect(getAccountState(delivery)).toMatchObject({ isSignedIn: false, isPremium: false });
    expect(delivery.simulator.getState().secureStorage).toEqual({});
    expect(delivery.simulator.records.notifications).toEqual([]);
    expect([delivery, nav].map((phone) => getRelayState(phone).partner)).toEqual([null, null]);
  });

  test.each(["signOut", "deleteAccount"])("%s fails without a network", async (actionName) => {
    const phone = await startSignedInPhone();
    await setOnline(phone, false);

    expect(await phone.perform(phone.runtime.account[actionName])).toBe(false);
    expect(getAccountState(phone).isSignedIn).toBe(true);
  });

  test("deleting the account ends the other phone's session at once", async () => {
    const { delivery, nav } = await startPairedPhones();

    await delivery.perform(delivery.runtime.account.deleteAccount, 0);

    expect([delivery, nav].map((phone) => getAccountState(phone).isSignedIn)).toEqual([
      false,
      false
    ]);
  });
});

describe("premium", () => {
  async function startPhoneWithPremiumFor(durationMs) {
    const phone = await startTestPhone();
    phone.server.setPremiumUntil("rider-a", phone.clock.getTime() + durationMs);
    await phone.perform(phone.runtime.account.signIn, 0);
    return phone;
  }

  test("holds without a network until its expiry, then ends with a notice", async () => {
    const phone = await startPhoneWithPremiumFor(2.5 * millisecondsInHour);
    await setOnline(phone, false);
    await phone.restart();
    await phone.advance(2.5 * millisecondsInHour - 1);
    expect(getAccountState(phone).isPremium).toBe(true);

    await phone.advance(1);

    expect(getAccountState(phone).isPremium).toBe(false);
    expect(getNoticeKey(phone)).toBe("account:notices.premiumEnded");
  });

  test("continues without a gap when it was renewed before its expiry", async () => {
    const phone = await startPhoneWithPremiumFor(millisecondsInHour / 2);
    phone.server.setPremiumUntil("rider-a", phone.clock.getTime() + 48 * millisecondsInHour);

    await phone.advance(millisecondsInHour);

    expect(getAccountState(phone).isPremium).toBe(true);
    expect(phone.simulator.records.notifications).toEqual([]);
  });

  test("that ended while the app was not running is reported once", async () => {
    const phone = await startPhoneWithPremiumFor(millisecondsInHour);
    phone.simulator.killProcess();
    await phone.advance(2 * millisecondsInHour);

    await phone.restart();
    await phone.restart();

    expect(getAccountState(phone).isPremium).toBe(false);
    expect(phone.simulator.records.notifications).toHaveLength(1);
  });

  test("starts when the rider returns from the store", async () => {
    const phone = await startSignedInPhone({ state: { testLogin: "free-rider" } });
    await phone.perform(() => phone.simulator.openApp("messenger"));
    phone.server.setPremiumUntil("free-rider", phone.clock.getTime() + millisecondsInHour);

    await phone.perform(() => phone.simulator.openApp("gotjang"));

    expect(getAccountState(phone).isPremium).toBe(true);
  });

  test("is not restored by an answer that arrives after sign-out", async () => {
    const phone = await startSignedInPhone();
    phone.server.setDelay(5000);
    await phone.perform(() => void phone.runtime.account.refreshEntitlement(), 0);
    phone.server.setDelay(0);

    await phone.perform(phone.runtime.account.signOut, 5000);

    expect(getAccountState(phone)).toMatchObject({ isPremium: false, entitlement: null });
  });
});
