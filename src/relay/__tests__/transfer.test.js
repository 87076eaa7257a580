import { millisecondsInMinute } from "date-fns/constants";

import { parseAddress } from "@/address/parse-address";
import { selectTodayStops } from "@/jobs/select-stops";
import { selectTransferStatus } from "@/relay/select-relay-state";

import { findBuilding, formatRoadAddress } from "../../../dev/simulator/orders";
import { disableTimers } from "../../../dev/testing/disable-timers";
import {
  completeCurrentStop,
  getCurrentStop,
  getNoticeKey,
  listLaunches
} from "../../../dev/testing/job-queries";
import { getRelayState, setOnline, startPairedPhones } from "../../../dev/testing/two-phones";

disableTimers();

const getTransferStatus = (phone) => selectTransferStatus(getRelayState(phone));
const listPushes = (server) =>
  server.requests.filter(({ method, path }) => method === "POST" && path === "/relay/jobs");
const completePickup = (phone) => phone.perform(phone.simulator.baemin.completePickup);

describe("with both phones connected", () => {
  test("each leg opens once on the navigation phone", async () => {
    const { delivery, nav } = await startPairedPhones();
    const [order] = await delivery.acceptOffer("baemin");

    await completePickup(delivery);

    expect(listLaunches(nav)).toEqual([order.pickup, order.delivery]);
    expect(getTransferStatus(delivery)).toBe("delivered");
  });

  test("a scanned address opens", async () => {
    const { delivery, nav } = await startPairedPhones();
    const building = findBuilding("코엑스");
    const address = parseAddress(formatRoadAddress(building));

    await delivery.perform(() =>
      delivery.runtime.jobs.addScannedAddress({ address, leg: "delivery" })
    );

    expect(listLaunches(nav)).toEqual([building]);
  });

  test("a tap in the history opens that stop again", async () => {
    const { delivery, nav } = await startPairedPhones();
    const [order] = await delivery.acceptOffer("baemin");
    await completePickup(delivery);
    const { jobs } = delivery.runtime;
    const stop = selectTodayStops(jobs.store.getState()).find(({ leg }) => leg === "pickup");

    await delivery.perform(() => jobs.openGuidance(stop));

    expect(listLaunches(nav)).toEqual([order.pickup, order.delivery, order.pickup]);
  });

  test("a cancellation clears the navigation phone's stop and says so", async () => {
    const { delivery, nav } = await startPairedPhones();
    await delivery.acceptOffer("baemin");

    await delivery.perform(delivery.simulator.baemin.cancelJob);

    expect(getRelayState(nav).received).toBeNull();
    expect(getNoticeKey(nav)).toBe("pairing:notices.stopEnded");
  });

  test("a paused navigation phone shows the stop without opening guidance", async () => {
    const { delivery, nav } = await startPairedPhones();
    nav.runtime.settings.updateSettings({ isAssistantEnabled: false });

    await delivery.acceptOffer("baemin");

    expect(getRelayState(nav).received.stop.id).toBe(getCurrentStop(delivery).id);
    expect(listLaunches(nav)).toEqual([]);
  });

  test("the navigation phone needs no accessibility permission", async () => {
    const { delivery, nav } = await startPairedPhones();
    await nav.perform(() => nav.simulator.setState({ accessibility: "off" }));

    const [order] = await delivery.acceptOffer("baemin");

    expect(listLaunches(nav)).toEqual([order.pickup]);
  });
});

describe("with the delivery phone offline", () => {
  async function acceptWhileOffline() {
    const phones = await startPairedPhones();
    await setOnline(phones.delivery, false);
    const [order] = await phones.delivery.acceptOffer("baemin");
    return { ...phones, order };
  }

  test("acceptance check 8: the job arrives on reconnect, geocoded by the navigation phone", async () => {
    const { delivery, nav, order } = await acceptWhileOffline();
    await delivery.advance(5 * millisecondsInMinute);
    expect(getTransferStatus(delivery)).toBe("queued");

    await setOnline(delivery, true);

    expect(listLaunches(nav)).toEqual([order.pickup]);
  });

  test("the queue survives a restart", async () => {
    const { delivery, nav, order } = await acceptWhileOffline();

    await delivery.restart();
    await setOnline(delivery, true);

    expect(listLaunches(nav)).toEqual([order.pickup]);
  });

  test("a backlog goes out oldest first, and only its last leg opens", async () => {
    const { delivery, nav, server, order } = await acceptWhileOffline();
    await completePickup(delivery);
    const queuedIds = getRelayState(delivery).updates.map((update) => update.id);

    await setOnline(delivery, true);

    expect(queuedIds.length).toBeGreaterThan(1);
    expect(listPushes(server).map(({ body }) => body.id)).toEqual(queuedIds);
    expect(listLaunches(nav)).toEqual([order.delivery]);
  });

  test("a job that ended before the reconnect opens nothing", async () => {
    const { delivery, nav } = await acceptWhileOffline();
    await delivery.perform(delivery.simulator.baemin.cancelJob);

    await setOnline(delivery, true);

    expect(listLaunches(nav)).toEqual([]);
  });

  test("an update is dropped with a notice 30 minutes after it was queued", async () => {
    const { delivery, server, clock } = await acceptWhileOffline();
    await clock.advance(1500);
    const { queuedAt } = getRelayState(delivery).updates.at(-1);
    await clock.advance(queuedAt + 30 * millisecondsInMinute - clock.getTime() - 1);
    expect(getTransferStatus(delivery)).toBe("queued");

    await clock.advance(1);
    await setOnline(delivery, true);

    expect(getNoticeKey(delivery)).toBe("pairing:notices.updateExpired");
    expect(getTransferStatus(delivery)).toBe("expired");
    expect(listPushes(server)).toEqual([]);
  });

  test("an update that expired while the app was not running is not sent", async () => {
    const { delivery, server, clock } = await acceptWhileOffline();
    delivery.simulator.killProcess();
    await clock.jumpTo(clock.getTime() + 31 * millisecondsInMinute);
    delivery.simulator.setState({ isOnline: true });

    await delivery.restart();

    expect(listPushes(server)).toEqual([]);
  });

  test("when the pairing ended meanwhile, guidance opens on the phone in hand", async () => {
    const { delivery, nav, order } = await acceptWhileOffline();
    await nav.perform(nav.runtime.relay.unpair);

    await setOnline(delivery, true);

    expect([delivery, nav].map(listLaunches)).toEqual([[order.pickup], []]);
    expect(getNoticeKey(delivery)).toBe("pairing:notices.guidingHereAfterUnpairing");
  });

  test("when premium lapsed meanwhile, guidance opens on the phone in hand", async () => {
    const { delivery, nav, server, clock, order } = await acceptWhileOffline();
    server.setPremiumUntil("rider-a", clock.getTime());

    await setOnline(delivery, true);

    expect([delivery, nav].map(listLaunches)).toEqual([[order.pickup], []]);
    expect(getNoticeKey(delivery)).toBe("pairing:notices.guidingHereAfterPremium");
  });

  test("a 401 keeps the queue, guides here meanwhile, and sends after sign-in", async () => {
    const { delivery, nav, server, order } = await acceptWhileOffline();
    server.revokeSession(delivery.simulator.getState().deviceName);
    await setOnline(delivery, true);
    await completePickup(delivery);
    await delivery.restart();
    expect([delivery, nav].map(listLaunches)).toEqual([[order.pickup, order.delivery], []]);

    await delivery.perform(delivery.runtime.account.signIn);

    expect(listLaunches(nav)).toEqual([order.delivery]);
  });
});

describe("with the navigation phone offline", () => {
  async function startWithBacklog() {
    const phones = await startPairedPhones();
    await setOnline(phones.nav, false);
    const [order] = await phones.delivery.acceptOffer("baemin");
    await completePickup(phones.delivery);
    return { ...phones, order };
  }

  test("the status stays at sent, and the backlog then opens only the current leg", async () => {
    const { delivery, nav, order } = await startWithBacklog();
    expect(getTransferStatus(delivery)).toBe("sent");

    await setOnline(nav, true);

    expect(listLaunches(nav)).toEqual([order.delivery]);
    expect(getTransferStatus(delivery)).toBe("delivered");
  });

  test("a delivery that the sender missed is reported on its next socket", async () => {
    const { delivery, nav } = await startWithBacklog();
    await setOnline(delivery, false);
    await setOnline(nav, true);

    await setOnline(delivery, true);

    expect(getTransferStatus(delivery)).toBe("delivered");
  });

  test("a backlog that ends with a finished job opens nothing", async () => {
    const { delivery, nav } = await startWithBacklog();
    await completeCurrentStop(delivery);

    await setOnline(nav, true);

    expect(listLaunches(nav)).toEqual([]);
  });

  test("an update that is never received expires with a notice", async () => {
    const { delivery } = await startWithBacklog();

    await delivery.advance(30 * millisecondsInMinute);

    expect(getNoticeKey(delivery)).toBe("pairing:notices.updateExpired");
  });
});

describe("with a failing server", () => {
  /** After an accepted job, `tapStop` queues exactly one update. */
  async function startWithJob() {
    const phones = await startPairedPhones();
    const { delivery, server } = phones;
    const [order] = await delivery.acceptOffer("baemin");
    server.requests.length = 0;
    const tapStop = () =>
      delivery.perform(() => delivery.runtime.jobs.openGuidance(getCurrentStop(delivery)), 0);
    return { ...phones, order, tapStop };
  }

  test("a push is retried three times, then waits in the queue until the server recovers", async () => {
    const { delivery, nav, server, clock, order, tapStop } = await startWithJob();
    server.setRefusal(503);
    await tapStop();
    await clock.advance(50_000);
    expect(listPushes(server)).toHaveLength(4);
    expect(getTransferStatus(delivery)).toBe("queued");

    server.setRefusal(null);
    await clock.advance(millisecondsInMinute);

    expect(listLaunches(nav)).toEqual([order.pickup, order.pickup]);
  });

  test("a push times out after ten seconds, and its retry is not applied twice", async () => {
    const { nav, server, clock, order, tapStop } = await startWithJob();
    await setOnline(nav, false);
    server.setDelay(millisecondsInMinute);
    await tapStop();
    await clock.advance(10_999);
    expect(listPushes(server)).toHaveLength(1);

    server.setDelay(0);
    await clock.advance(1);
    await setOnline(nav, true);

    expect(listPushes(server)).toHaveLength(2);
    expect(listLaunches(nav)).toEqual([order.pickup, order.pickup]);
  });

  test("a failed acknowledgement is retried", async () => {
    const { delivery, nav } = await startPairedPhones();
    nav.simulator.setState({ httpDelayMs: millisecondsInMinute });
    await delivery.acceptOffer("baemin");
    expect(getTransferStatus(delivery)).toBe("sent");

    nav.simulator.setState({ httpDelayMs: 0 });
    await nav.advance(15_000);

    expect(getTransferStatus(delivery)).toBe("delivered");
  });
});
