import { millisecondsInMinute } from "date-fns/constants";

import { selectLinkStatus } from "@/relay/select-relay-state";

import { disableTimers } from "../../../dev/testing/disable-timers";
import { getNoticeKey, listLaunches } from "../../../dev/testing/job-queries";
import {
  DELIVERY_PHONE_NAME,
  enterCode,
  getRelayState,
  NAV_PHONE_NAME,
  pairPhones,
  requestCode,
  setOnline,
  startOtherPhone,
  startPairedPhones,
  startSignedInPhone
} from "../../../dev/testing/two-phones";

const WRONG_CODE = "000000";

disableTimers();

async function startUnpairedPhones(navState) {
  const delivery = await startSignedInPhone();
  return { delivery, nav: await startOtherPhone(delivery, navState) };
}

const getLinkStatus = (phone) => selectLinkStatus(getRelayState(phone));
const getPhoneMode = ({ runtime }) => runtime.settings.store.getState().phoneMode;

test("acceptance check 6: paired phones name each other, and an accepted job guides on the other", async () => {
  const { delivery, nav } = await startPairedPhones();

  const [order] = await delivery.acceptOffer("baemin");

  expect(getRelayState(delivery).partner.name).toBe(NAV_PHONE_NAME);
  expect(getRelayState(nav).partner.name).toBe(DELIVERY_PHONE_NAME);
  expect(listLaunches(nav)).toEqual([order.pickup]);
  expect(listLaunches(delivery)).toEqual([]);
});

test("acceptance check 7: a valid code of another account is refused", async () => {
  const { delivery, nav } = await startUnpairedPhones({ testLogin: "rider-b" });

  const result = await pairPhones(delivery, nav);

  expect(result).toEqual({ failure: "differentAccount", remainingAttemptCount: 4 });
  expect([delivery, nav].map((phone) => getRelayState(phone).partner)).toEqual([null, null]);
});

test("pairing sets the phone mode of both phones", async () => {
  const { delivery, nav } = await startPairedPhones();

  expect([delivery, nav].map(getPhoneMode)).toEqual(["dual_delivery", "dual_nav"]);
});

test("pairing during a job sends its current stop", async () => {
  const { delivery, nav } = await startUnpairedPhones();
  const [order] = await delivery.acceptOffer("baemin");

  await pairPhones(delivery, nav);

  expect(listLaunches(nav)).toEqual([order.pickup]);
});

test("a code expires after five minutes", async () => {
  const { delivery, nav } = await startUnpairedPhones();
  const code = await requestCode(delivery);

  await delivery.advance(5 * millisecondsInMinute);

  expect(getRelayState(delivery).pairingCode.isExpired).toBe(true);
  expect(await enterCode(nav, code)).toMatchObject({ failure: "wrongCode" });
});

test("the fifth wrong code locks entry for ten minutes", async () => {
  const { delivery, nav } = await startUnpairedPhones();
  for (let attempt = 0; attempt < 4; attempt += 1) await enterCode(nav, WRONG_CODE);

  expect(await enterCode(nav, WRONG_CODE)).toEqual({ failure: "locked" });
  expect(getRelayState(nav).lockedUntil).toBe(nav.clock.getTime() + 10 * millisecondsInMinute);
  await nav.advance(10 * millisecondsInMinute - 1);
  expect(await pairPhones(delivery, nav)).toEqual({ failure: "locked" });
  await nav.advance(1);
  expect(await pairPhones(delivery, nav)).toEqual({ failure: null });
});

test("a delivery phone that was not running when the other joined finds the pairing", async () => {
  const { delivery, nav } = await startUnpairedPhones();
  const code = await requestCode(delivery);
  delivery.simulator.killProcess();
  await enterCode(nav, code);

  await delivery.restart();

  expect(getLinkStatus(delivery)).toBe("connected");
});

test("the pairing survives a restart without a network", async () => {
  const { delivery } = await startPairedPhones();
  await setOnline(delivery, false);

  await delivery.restart();

  expect(delivery.runtime.relay.isTransferActive()).toBe(true);
});

test.each(["delivery", "nav"])("unpairing on the %s phone unpairs both", async (role) => {
  const phones = await startPairedPhones();

  await phones[role].perform(phones[role].runtime.relay.unpair);

  for (const phone of [phones.delivery, phones.nav]) {
    expect(getRelayState(phone).partner).toBeNull();
    expect(getNoticeKey(phone)).toBe("pairing:notices.unpaired");
  }
});

test("unpairing without a network fails and keeps the partner", async () => {
  const { delivery } = await startPairedPhones();
  await setOnline(delivery, false);

  expect(await delivery.perform(delivery.runtime.relay.unpair)).toEqual({ failure: "offline" });
  expect(getRelayState(delivery).partner).not.toBeNull();
});

test("pairing again replaces the partner, which then receives the current stop", async () => {
  const { delivery, nav } = await startPairedPhones();
  const [order] = await delivery.acceptOffer("baemin");
  const newNav = await startOtherPhone(delivery, { deviceName: "Pixel 9" });

  await pairPhones(delivery, newNav);

  expect(getRelayState(nav)).toMatchObject({ partner: null, received: null });
  expect(listLaunches(newNav)).toEqual([order.pickup]);
});

test("two phones can swap roles", async () => {
  const { delivery, nav } = await startPairedPhones();

  await pairPhones(nav, delivery);
  const [order] = await nav.acceptOffer("baemin");

  expect(listLaunches(delivery)).toEqual([order.pickup]);
});

test("single-phone mode guides on the phone in hand and keeps the pairing", async () => {
  const { delivery, nav } = await startPairedPhones();
  await delivery.perform(() => delivery.runtime.settings.updateSettings({ phoneMode: "single" }));

  const [order] = await delivery.acceptOffer("baemin");

  expect([delivery, nav].map(listLaunches)).toEqual([[order.pickup], []]);
  expect(getLinkStatus(delivery)).toBe("unused");
});

describe("connection", () => {
  test("each phone knows which of the two is offline", async () => {
    const { delivery, nav } = await startPairedPhones();

    await setOnline(nav, false);

    expect([delivery, nav].map(getLinkStatus)).toEqual(["partnerOffline", "offline"]);
  });

  test("sockets reconnect within ten seconds of the end of a long outage", async () => {
    const { delivery, nav, server, clock } = await startPairedPhones();
    server.setOffline(true);
    await clock.advance(10 * millisecondsInMinute);

    server.setOffline(false);
    await clock.advance(10_000);

    expect([delivery, nav].map(getLinkStatus)).toEqual(["connected", "connected"]);
  });

  test("heartbeats keep an idle socket open", async () => {
    const { nav } = await startPairedPhones();

    await nav.advance(5 * millisecondsInMinute);

    const types = nav.simulator.records.socketMessages.map((text) => JSON.parse(text).type);
    expect(types).toEqual(["authenticate", ...Array(15).fill("ping")]);
  });

  test("a socket that falls silent is replaced, and the missed stop arrives", async () => {
    const { delivery, nav, server } = await startPairedPhones();
    server.setSocketsSilent(true);
    const [order] = await delivery.acceptOffer("baemin");
    await nav.advance(28_000);
    expect(getLinkStatus(nav)).toBe("offline");

    server.setSocketsSilent(false);
    await nav.advance(1000);

    expect(listLaunches(nav)).toEqual([order.pickup]);
  });

  test("a paused phone in the background disconnects, so its partner is warned", async () => {
    const { delivery, nav } = await startPairedPhones();

    nav.runtime.settings.updateSettings({ isAssistantEnabled: false });
    await nav.perform(() => nav.simulator.openApp("messenger"));

    expect(getLinkStatus(delivery)).toBe("partnerOffline");
  });

  test("an unpaired phone opens no socket", async () => {
    const phone = await startSignedInPhone();

    expect(phone.simulator.records.socketMessages).toEqual([]);
  });
});
