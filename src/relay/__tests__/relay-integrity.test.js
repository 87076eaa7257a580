import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";

import { disableTimers } from "../../../dev/testing/disable-timers";
import { getStoredText } from "../../../dev/testing/get-stored-text";
import { getNoticeKey, listLaunches } from "../../../dev/testing/job-queries";
import {
  DELIVERY_PHONE_NAME,
  getRelayState,
  NAV_PHONE_NAME,
  pairPhones,
  setOnline,
  startOtherPhone,
  startPairedPhones
} from "../../../dev/testing/two-phones";

disableTimers();

/** Plays both legs of a job. The navigation phone receives nothing unless `isReceived`. */
async function recordJobs({ isReceived }) {
  const phones = await startPairedPhones();
  const { delivery, nav, server } = phones;
  server.setSocketsSilent(!isReceived);
  const [order] = await delivery.acceptOffer("baemin");
  await delivery.perform(delivery.simulator.baemin.completePickup);
  server.setSocketsSilent(false);
  const jobs = server.requests
    .filter(({ method, path }) => method === "POST" && path === "/relay/jobs")
    .map(({ body }, index) => ({ ...body, sequenceNumber: index + 1 }));
  const injectJob = (job) =>
    nav.perform(() => server.sendSocketMessage(NAV_PHONE_NAME, { type: "job", job }));
  return { ...phones, order, pickupJob: jobs[0], deliveryJob: jobs.at(-1), injectJob };
}

const getStoredRelayText = ({ simulator }) =>
  JSON.stringify(
    Object.entries(simulator.getState().storage).filter(([key]) => key.startsWith("relay:"))
  );

describe("a payload that the server alters", () => {
  test("is dropped with a notice when tampered with", async () => {
    const { nav, pickupJob, injectJob } = await recordJobs({ isReceived: false });
    const bytes = Buffer.from(pickupJob.ciphertext, "base64");
    bytes[100] ^= 1;

    await injectJob({ ...pickupJob, ciphertext: bytes.toString("base64") });

    expect(listLaunches(nav)).toEqual([]);
    expect(getNoticeKey(nav)).toBe("pairing:notices.unreadableUpdate");
  });

  test("is dropped when it arrives after a newer one", async () => {
    const { nav, order, pickupJob, deliveryJob, injectJob } = await recordJobs({
      isReceived: false
    });

    await injectJob(deliveryJob);
    await injectJob(pickupJob);

    expect(listLaunches(nav)).toEqual([order.delivery]);
  });

  test("is dropped when it was held back for 30 minutes", async () => {
    const { nav, clock, server, pickupJob, injectJob } = await recordJobs({ isReceived: false });
    await clock.jumpTo(clock.getTime() + 30 * millisecondsInMinute);
    expect(server.listPendingJobs(NAV_PHONE_NAME)).toEqual([]);

    await injectJob(pickupJob);

    expect(listLaunches(nav)).toEqual([]);
    expect(getNoticeKey(nav)).toBe("pairing:notices.receivedTooLate");
  });

  test.each([
    ["at once", () => {}],
    ["after a restart", ({ nav }) => nav.restart()],
    ["after all addresses were deleted", ({ nav }) => nav.perform(nav.runtime.deleteAllAddresses)],
    [
      "after the same phones paired again",
      async ({ delivery, nav }) => {
        await delivery.perform(delivery.simulator.baemin.cancelJob);
        await nav.perform(nav.runtime.relay.unpair);
        await pairPhones(delivery, nav);
      }
    ],
    [
      "after the delivery phone was reinstalled",
      async ({ nav }) =>
        pairPhones(await startOtherPhone(nav, { deviceName: DELIVERY_PHONE_NAME }), nav)
    ]
  ])("is dropped when replayed %s", async (_, prepare) => {
    const recording = await recordJobs({ isReceived: true });
    const { nav, order, deliveryJob, injectJob } = recording;
    await prepare(recording);

    await injectJob(deliveryJob);

    expect(listLaunches(nav)).toEqual([order.pickup, order.delivery]);
  });

  test("is dropped when replayed to a reinstalled navigation phone", async () => {
    const { delivery, deliveryJob, injectJob } = await recordJobs({ isReceived: true });
    await delivery.perform(delivery.simulator.baemin.cancelJob);
    const reinstalledNav = await startOtherPhone(delivery);
    await pairPhones(delivery, reinstalledNav);

    await injectJob(deliveryJob);

    expect(listLaunches(reinstalledNav)).toEqual([]);
    expect(getNoticeKey(reinstalledNav)).toBe("pairing:notices.unreadableUpdate");
  });
});

test("updates are still accepted after the sender loses its stored counter", async () => {
  const { delivery, nav } = await recordJobs({ isReceived: true });
  await delivery.perform(delivery.simulator.baemin.cancelJob);
  const { "relay:queue": _, ...storage } = delivery.simulator.getState().storage;
  delivery.simulator.setState({ storage });
  await delivery.restart();

  const [order] = await delivery.acceptOffer("coupang");

  expect(listLaunches(nav).at(-1)).toEqual(order.pickup);
});

describe("addresses", () => {
  test("reach the relay only as ciphertext", async () => {
    const { server, order } = await recordJobs({ isReceived: true });

    const relayRequests = server.requests.filter(({ path }) => path !== "/geocode/streets");

    expect(JSON.stringify(relayRequests)).not.toContain(order.delivery.road);
  });

  test("leave the delivery phone's queue on delivery", async () => {
    const { delivery, order } = await recordJobs({ isReceived: true });

    expect(getStoredRelayText(delivery)).not.toContain(order.delivery.road);
  });

  test("leave the queue with their job", async () => {
    const { delivery } = await startPairedPhones();
    await setOnline(delivery, false);
    const [order] = await delivery.acceptOffer("baemin");
    const { jobs } = delivery.runtime;
    expect(getStoredRelayText(delivery)).toContain(order.pickup.road);

    await delivery.perform(() => jobs.deleteJob(jobs.store.getState().jobs[0]));

    expect(getStoredRelayText(delivery)).not.toContain(order.pickup.road);
  });

  test("are deleted from the queue, and then from the partner", async () => {
    const { delivery, nav, order } = await recordJobs({ isReceived: true });
    await setOnline(delivery, false);
    await delivery.perform(() =>
      delivery.runtime.jobs.openGuidance(getRelayState(nav).received.stop)
    );

    await delivery.perform(delivery.runtime.deleteAllAddresses);
    await setOnline(delivery, true);

    expect(getStoredText(delivery)).not.toContain(order.delivery.road);
    expect(getRelayState(nav).received).toBeNull();
  });

  test("are deleted on the navigation phone on request", async () => {
    const { nav, order } = await recordJobs({ isReceived: true });
    expect(getStoredText(nav)).toContain(order.delivery.road);

    await nav.perform(nav.runtime.deleteAllAddresses);

    expect(getStoredText(nav)).not.toContain(order.delivery.road);
  });

  test("expire on the navigation phone after 12 hours, also across a restart", async () => {
    const { nav, clock, order } = await recordJobs({ isReceived: true });
    await nav.restart();
    expect(getRelayState(nav).received).not.toBeNull();

    await clock.jumpTo(clock.getTime() + 12 * millisecondsInHour);

    expect(getStoredRelayText(nav)).not.toContain(order.delivery.road);
  });
});

test.each(["delivery", "nav"])(
  "deleting all data on the %s phone leaves nothing and unpairs the other",
  async (role) => {
    const phones = await recordJobs({ isReceived: true });
    const phone = phones[role];

    await phone.perform(phone.runtime.deleteAllData);

    const { storage, secureStorage } = phone.simulator.getState();
    expect({ storage, secureStorage }).toEqual({ storage: {}, secureStorage: {} });
    expect(getRelayState(phones[role === "nav" ? "delivery" : "nav"]).partner).toBeNull();
  }
);
