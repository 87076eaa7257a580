import { parseAddress } from "@/address/parse-address";

import { createOrder, formatRoadAddress } from "../../../dev/simulator/orders";
import { disableTimers } from "../../../dev/testing/disable-timers";
import {
  completeCurrentStop,
  getCurrentStop,
  getNoticeKey,
  listJobs,
  listJobStates,
  listLaunches
} from "../../../dev/testing/job-queries";
import { startTestPhone } from "../../../dev/testing/start-test-phone";

disableTimers();

test("a rejected offer is recorded without an address", async () => {
  const phone = await startTestPhone();
  await phone.perform(() => phone.simulator.baemin.showOffer({ fee: 2500 }));

  await phone.perform(phone.simulator.baemin.rejectOffer);

  expect(listJobs(phone)).toMatchObject([
    { state: "rejected", fee: 2500, pickup: null, delivery: null, storeKey: null }
  ]);
});

test("an offer that expired unseen does not lend its address to the next job", async () => {
  const phone = await startTestPhone();
  await phone.perform(() => phone.simulator.baemin.showOffer());
  await phone.perform(() => phone.simulator.openApp("messenger"), 45_000);

  const order = await phone.perform(() => phone.simulator.baemin.assignJob());
  await completeCurrentStop(phone);

  expect(listLaunches(phone)).toEqual([order.pickup]);
  expect(listJobs(phone)).toMatchObject([{ delivery: null }]);
});

describe.each(["baemin", "coupang", "insung"])("%s", (app) => {
  test("keeps the running job when a second offer is rejected", async () => {
    const phone = await startTestPhone();
    await phone.acceptOffer(app);
    await phone.perform(() => phone.simulator[app].showOffer({ fee: 2500 }));

    await phone.perform(phone.simulator[app].rejectOffer);

    expect(listJobStates(phone).filter((state) => state !== "rejected")).toEqual(["to_pickup"]);
  });

  test("cancels the job that the delivery app cancels", async () => {
    const phone = await startTestPhone();
    await phone.acceptOffer(app);

    await phone.perform(phone.simulator[app].cancelJob);

    expect(listJobStates(phone)).toEqual(["cancelled"]);
    expect(getNoticeKey(phone)).toBe("notices:jobCancelled");
  });

  test("does not bring back a job that the rider cancelled in Gotjang", async () => {
    const phone = await startTestPhone();
    await phone.acceptOffer(app);
    await phone.perform(() => phone.runtime.jobs.cancelJob(listJobs(phone)[0].id));

    await phone.perform(phone.runtime.screenMonitor.requestCapture);
    await phone.perform(() => phone.simulator.openApp(app));

    expect(listJobStates(phone)).toEqual(["cancelled"]);
  });
});

test("a cancellation that names no order cancels neither of two jobs, and says so", async () => {
  const phone = await startTestPhone();
  await phone.acceptOffer("baemin", { orderCount: 2 });

  await phone.perform(phone.simulator.baemin.cancelJob);

  expect(listJobStates(phone)).toEqual(["to_pickup", "to_pickup"]);
  expect(getNoticeKey(phone)).toBe("notices:unknownJobCancelled");
});

test("a new order from the store of a job cancelled in Gotjang gets guidance", async () => {
  const phone = await startTestPhone();
  const [{ pickup, storeName }] = await phone.acceptOffer("baemin");
  await phone.perform(() => phone.runtime.jobs.cancelJob(listJobs(phone)[0].id));
  phone.simulator.baemin.update({ jobs: [] });

  await phone.acceptOffer("baemin", { pickup, storeName });

  expect(listLaunches(phone)).toEqual([pickup, pickup]);
});

describe("a corrected address", () => {
  const correctBuilding = createOrder(5).pickup;

  async function correctPickup(phone) {
    const address = parseAddress(formatRoadAddress(correctBuilding));
    const { jobId } = getCurrentStop(phone);
    await phone.perform(() => phone.runtime.jobs.correctAddress({ jobId, leg: "pickup", address }));
  }

  test("opens guidance", async () => {
    const phone = await startTestPhone();
    const [order] = await phone.acceptOffer("baemin");

    await correctPickup(phone);

    expect(listLaunches(phone)).toEqual([order.pickup, correctBuilding]);
  });

  test.each(["baemin", "coupang"])("outlasts the old address on the %s screen", async (app) => {
    const phone = await startTestPhone();
    await phone.acceptOffer(app);
    await correctPickup(phone);

    await phone.perform(() => phone.simulator.openApp(app));

    expect(listLaunches(phone)).toHaveLength(2);
    expect(listJobs(phone)).toMatchObject([{ pickup: { lat: correctBuilding.lat } }]);
  });
});

test("a delivery address that changed after the offer replaces the offer's", async () => {
  const phone = await startTestPhone();
  const [order] = await phone.acceptOffer("baemin");
  const { delivery } = createOrder(5);

  await phone.perform(() => {
    phone.simulator.baemin.update({ jobs: [{ ...order, leg: "delivery", delivery }] });
    phone.simulator.openApp("baemin");
  });

  expect(listLaunches(phone)).toEqual([order.pickup, delivery]);
  expect(listJobs(phone)).toHaveLength(1);
});
