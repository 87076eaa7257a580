import { millisecondsInHour } from "date-fns/constants";

import { createOrder } from "../../../dev/simulator/orders";
import { disableTimers } from "../../../dev/testing/disable-timers";
import {
  completeDeliveryInApp,
  getCurrentStop,
  getNoticeKey,
  listJobs,
  listJobStates,
  listLaunches
} from "../../../dev/testing/job-queries";
import { startTestPhone } from "../../../dev/testing/start-test-phone";

disableTimers();

const { pickup, storeName } = createOrder();
const SAME_STORE = { pickup, storeName };

describe.each(["baemin", "coupang"])("%s", (app) => {
  test("creates one job per order of a bundle, with each order's fee", async () => {
    const phone = await startTestPhone();

    await phone.acceptOffer(app, { orders: [{ fee: 3600 }, { fee: 3150 }] });

    expect(listJobs(phone)).toMatchObject([
      { fee: 3600, isBundle: true },
      { fee: 3150, isBundle: true }
    ]);
  });

  test("guides through a bundle in the delivery app's order", async () => {
    const phone = await startTestPhone();
    const [first, second] = await phone.acceptOffer(app, { orderCount: 2 });

    await phone.perform(phone.simulator[app].completePickup);
    await phone.perform(phone.simulator[app].completePickup);
    await completeDeliveryInApp(phone, app);
    await completeDeliveryInApp(phone, app);

    expect(listLaunches(phone)).toEqual([
      first.pickup,
      second.pickup,
      second.delivery,
      first.delivery
    ]);
    expect(listJobStates(phone)).toEqual(["done", "done"]);
  });

  test("guides to a store once for two orders from it", async () => {
    const phone = await startTestPhone();
    const [first, second] = await phone.acceptOffer(app, { orders: [SAME_STORE, SAME_STORE] });

    await phone.perform(phone.simulator[app].completePickup);
    await phone.perform(phone.simulator[app].completePickup);
    await completeDeliveryInApp(phone, app);
    await completeDeliveryInApp(phone, app);

    expect(listLaunches(phone)).toEqual([pickup, second.delivery, first.delivery]);
    expect(listJobStates(phone)).toEqual(["done", "done"]);
  });

  test("guides to a building once for two deliveries in it", async () => {
    const phone = await startTestPhone();
    const { delivery } = createOrder();
    await phone.acceptOffer(app, { orders: [{ delivery }, { delivery }] });
    await phone.perform(phone.simulator[app].completePickup);
    await phone.perform(phone.simulator[app].completePickup);

    await completeDeliveryInApp(phone, app);
    await completeDeliveryInApp(phone, app);

    expect(listLaunches(phone).filter((building) => building === delivery)).toHaveLength(1);
    expect(listJobStates(phone)).toEqual(["done", "done"]);
  });

  test("keeps the leg in progress when a second job is accepted", async () => {
    const phone = await startTestPhone();
    const [first] = await phone.acceptOffer(app);
    await phone.perform(phone.simulator[app].completePickup);

    await phone.acceptOffer(app);

    expect(listLaunches(phone)).toEqual([first.pickup, first.delivery]);
    expect(listJobStates(phone)).toEqual(["to_delivery", "to_pickup"]);
  });

  test("guides to the second job when the delivery app moves on to it", async () => {
    const phone = await startTestPhone();
    await phone.acceptOffer(app);
    const [second] = await phone.acceptOffer(app);

    await phone.perform(() => phone.simulator[app].selectJob(second.code));

    expect(listLaunches(phone).at(-1)).toBe(second.pickup);
  });

  test("guides to the same addresses again an hour later", async () => {
    const phone = await startTestPhone();
    const [order] = await phone.acceptOffer(app);
    await phone.perform(phone.simulator[app].completePickup);
    await completeDeliveryInApp(phone, app);
    await phone.advance(millisecondsInHour);

    await phone.perform(() => phone.simulator[app].assignJob(order));
    await phone.perform(phone.simulator[app].completePickup);

    expect(listLaunches(phone)).toEqual([
      order.pickup,
      order.delivery,
      order.pickup,
      order.delivery
    ]);
    expect(listJobStates(phone)).toEqual(["done", "to_delivery"]);
  });

  test("finishes one job however often its completion is captured", async () => {
    const phone = await startTestPhone();
    await phone.acceptOffer(app, { orders: [SAME_STORE, SAME_STORE] });
    await phone.perform(phone.simulator[app].completePickup);
    await phone.perform(phone.simulator[app].completePickup);
    await phone.perform(phone.simulator[app].completeDelivery);

    for (let captureIndex = 0; captureIndex < 50; captureIndex += 1) {
      await phone.perform(phone.runtime.screenMonitor.requestCapture);
    }

    expect(listJobStates(phone).sort()).toEqual(["done", "to_delivery"]);
  });
});

describe("jobs in two apps", () => {
  async function startTwoJobs() {
    const phone = await startTestPhone();
    const [baeminOrder] = await phone.acceptOffer("baemin");
    const [coupangOrder] = await phone.acceptOffer("coupang");
    return { phone, baeminOrder, coupangOrder };
  }

  test("the second app's pickup screen does not redirect the leg in progress", async () => {
    const { phone, baeminOrder } = await startTwoJobs();

    expect(listLaunches(phone)).toEqual([baeminOrder.pickup]);
    expect(getCurrentStop(phone).sourceApp).toBe("baemin");
  });

  test("finishing the first job opens the other app's pickup", async () => {
    const { phone, baeminOrder, coupangOrder } = await startTwoJobs();
    await phone.perform(phone.simulator.baemin.completePickup);

    await phone.perform(phone.simulator.baemin.completeDelivery);

    expect(listLaunches(phone)).toEqual([
      baeminOrder.pickup,
      baeminOrder.delivery,
      coupangOrder.pickup
    ]);
  });

  test("a pickup completed in the other app is followed", async () => {
    const { phone, coupangOrder } = await startTwoJobs();

    await phone.perform(phone.simulator.coupang.completePickup);

    expect(listLaunches(phone).at(-1)).toBe(coupangOrder.delivery);
  });

  test("a leg that had guidance before is offered again instead of launched", async () => {
    const { phone, baeminOrder } = await startTwoJobs();
    await phone.perform(phone.simulator.coupang.completePickup);

    await phone.perform(phone.simulator.coupang.completeDelivery);
    expect(listLaunches(phone)).toHaveLength(2);
    expect(getNoticeKey(phone)).toBe("notices:destinationChanged");

    await phone.perform(phone.runtime.notices.runNoticeAction);
    expect(listLaunches(phone).at(-1)).toBe(baeminOrder.pickup);
  });

  test("the offer to resume a leg opens nothing after its job was cancelled", async () => {
    const { phone } = await startTwoJobs();
    await phone.perform(phone.simulator.coupang.completePickup);
    await phone.perform(phone.simulator.coupang.completeDelivery);
    await phone.perform(() => phone.runtime.jobs.cancelJob(listJobs(phone)[0].id));

    await phone.perform(phone.runtime.notices.runNoticeAction);

    expect(listLaunches(phone)).toHaveLength(2);
  });

  test("the rider can switch to the other job", async () => {
    const { phone, coupangOrder } = await startTwoJobs();

    await phone.perform(() => phone.runtime.jobs.activateJob(listJobs(phone)[1].id));
    await phone.perform(() => phone.simulator.openApp("baemin"));

    expect(listLaunches(phone).at(-1)).toBe(coupangOrder.pickup);
    expect(getCurrentStop(phone).sourceApp).toBe("coupang");
  });
});

test("an earlier Insung leg is offered again after another order's completion", async () => {
  const phone = await startTestPhone();
  const { insung } = phone.simulator;
  const showPage = (page) => phone.perform(() => insung.showPage(page));
  await phone.acceptOffer("insung");
  await showPage("pickupAddress");
  await phone.perform(() => insung.assignJob({ leg: "delivery", fee: 9000 }));
  await showPage("deliveryAddress");

  await completeDeliveryInApp(phone, "insung");

  expect(getNoticeKey(phone)).toBe("notices:destinationChanged");
});
