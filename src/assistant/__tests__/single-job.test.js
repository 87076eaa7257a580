import { createOffer } from "../../../dev/simulator/apps/delivery-app-state";
import { createOrder } from "../../../dev/simulator/orders";
import { buildBaeminScreen } from "../../../dev/simulator/screens/build-baemin-screen";
import { disableTimers } from "../../../dev/testing/disable-timers";
import {
  completeCurrentStop,
  completeDeliveryInApp,
  getCurrentStop,
  getNoticeKey,
  listJobs,
  listJobStates,
  listLaunches
} from "../../../dev/testing/job-queries";
import { startTestPhone } from "../../../dev/testing/start-test-phone";

disableTimers();

test("acceptance check 1: accepting an offer opens Kakao Navi to the pickup", async () => {
  const phone = await startTestPhone({ settings: { navApp: "kakaonavi" } });

  const [order] = await phone.acceptOffer("baemin");

  expect(phone.simulator.records.openedUrls).toMatchObject([{ navApp: "kakaonavi" }]);
  expect(listLaunches(phone)).toEqual([order.pickup]);
  expect(listJobStates(phone)).toEqual(["to_pickup"]);
});

test("acceptance check 2: Pickup Complete opens guidance to the delivery address", async () => {
  const phone = await startTestPhone();
  const [order] = await phone.acceptOffer("baemin");

  await completeCurrentStop(phone);

  expect(listLaunches(phone)).toEqual([order.pickup, order.delivery]);
  expect(listJobStates(phone)).toEqual(["to_delivery"]);
});

test("an offer alone opens nothing and creates no job", async () => {
  const phone = await startTestPhone();

  await phone.perform(() => phone.simulator.baemin.showOffer(), 10_000);

  expect(listLaunches(phone)).toEqual([]);
  expect(listJobs(phone)).toEqual([]);
});

test("an acceptance is detected from the pickup screen when no confirmation is shown", async () => {
  const phone = await startTestPhone();
  const order = createOrder(0, { fee: 5200 });
  const showScreen = (state) =>
    phone.perform(() => phone.simulator.showWindow(buildBaeminScreen(state)));

  await showScreen({ offer: createOffer([order]) });
  await showScreen({ jobs: [{ ...order, leg: "pickup" }] });

  expect(listLaunches(phone)).toEqual([order.pickup]);
  expect(listJobs(phone)).toMatchObject([{ fee: 5200, delivery: { lat: order.delivery.lat } }]);
});

describe.each(["baemin", "coupang"])("%s", (app) => {
  test.each(["pickup", "delivery"])("guides to a %s whose offer was never seen", async (leg) => {
    const phone = await startTestPhone();

    const order = await phone.perform(() => phone.simulator[app].assignJob({ leg }));

    expect(listLaunches(phone)).toEqual([order[leg]]);
    expect(listJobStates(phone)).toEqual([`to_${leg}`]);
  });

  test("follows a pickup and a delivery completed in the delivery app", async () => {
    const phone = await startTestPhone();
    const [order] = await phone.acceptOffer(app);

    await phone.perform(phone.simulator[app].completePickup);
    await completeDeliveryInApp(phone, app);

    expect(listLaunches(phone)).toEqual([order.pickup, order.delivery]);
    expect(listJobs(phone)).toMatchObject([{ state: "done", fee: order.fee }]);
  });

  test("opens guidance once when the pickup is completed in both apps", async () => {
    const phone = await startTestPhone();
    const [order] = await phone.acceptOffer(app);

    await completeCurrentStop(phone);
    await phone.perform(() => phone.simulator.openApp(app));
    await phone.perform(phone.simulator[app].completePickup);

    expect(listLaunches(phone)).toEqual([order.pickup, order.delivery]);
    expect(listJobStates(phone)).toEqual(["to_delivery"]);
  });

  test("does not start a job from the delivery screen of a job finished in Gotjang", async () => {
    const phone = await startTestPhone();
    await phone.acceptOffer(app);
    await phone.perform(phone.simulator[app].completePickup);
    await completeCurrentStop(phone);

    await phone.advance(10 * 60_000);
    await phone.perform(() => phone.simulator.openApp(app));

    expect(listLaunches(phone)).toHaveLength(2);
    expect(listJobStates(phone)).toEqual(["done"]);
  });

  test("stays in the delivery app when the rider returns to read a request", async () => {
    const phone = await startTestPhone();
    await phone.acceptOffer(app);

    for (let visitIndex = 0; visitIndex < 50; visitIndex += 1) {
      await phone.perform(() => phone.simulator[app].showPage(visitIndex % 2 ? "main" : "chat"));
    }

    expect(listLaunches(phone)).toHaveLength(1);
    expect(listJobs(phone)).toHaveLength(1);
  });

  test("waits for a half-drawn screen to show its address", async () => {
    const phone = await startTestPhone();
    phone.simulator[app].update({ isLayoutBroken: true });
    const [order] = await phone.acceptOffer(app);

    await phone.perform(() => phone.simulator[app].update({ isLayoutBroken: false }), 10_000);

    expect(listLaunches(phone)).toEqual([order.pickup]);
    expect(phone.simulator.records.notifications).toEqual([]);
  });
});

test("a tap on Pickup Complete for a leg that the delivery app has finished is ignored", async () => {
  const phone = await startTestPhone();
  await phone.acceptOffer("baemin");
  const pickupStop = getCurrentStop(phone);
  await phone.perform(phone.simulator.baemin.completePickup);

  await phone.perform(() => phone.runtime.jobs.completeStop(pickupStop));

  expect(listJobStates(phone)).toEqual(["to_delivery"]);
  expect(listLaunches(phone)).toHaveLength(2);
});

test.each([
  { intervalMs: 699, expectedState: "to_delivery" },
  { intervalMs: 700, expectedState: "done" }
])(
  "a second tap $intervalMs ms after Pickup Complete leaves the job $expectedState",
  async ({ intervalMs, expectedState }) => {
    const phone = await startTestPhone();
    await phone.acceptOffer("baemin");
    await phone.perform(() => phone.runtime.jobs.completeStop(getCurrentStop(phone)), intervalMs);

    await completeCurrentStop(phone);

    expect(listJobStates(phone)).toEqual([expectedState]);
  }
);

test("Pickup Complete brings Coupang forward while the delivery address is hidden", async () => {
  const phone = await startTestPhone();
  await phone.acceptOffer("coupang");

  await completeCurrentStop(phone);

  expect(phone.simulator.getState().foregroundPackage).toBe("com.coupang.mobile.eats.courier");
  expect(getNoticeKey(phone)).toBe("notices:addressPending");
  expect(listLaunches(phone)).toHaveLength(1);
});

test("a captured screen that changes nothing does not update the jobs store", async () => {
  const phone = await startTestPhone();
  await phone.acceptOffer("baemin");
  const listener = jest.fn();
  phone.runtime.jobs.store.subscribe(listener);

  await phone.perform(() => phone.simulator.openApp("baemin"));
  await phone.perform(() => phone.simulator.baemin.showOffer(), 20_000);

  expect(listener).not.toHaveBeenCalled();
});

describe("insung", () => {
  const openPopup = async (phone, page) => {
    await phone.perform(() => phone.simulator.insung.showPage(page));
    await phone.perform(() => phone.simulator.insung.showPage("main"));
  };

  test("guides to the pickup when the rider opens its address", async () => {
    const phone = await startTestPhone();
    const [order] = await phone.acceptOffer("insung");

    await openPopup(phone, "pickupAddress");

    expect(listLaunches(phone)).toEqual([order.pickup]);
  });

  test("keeps the pickup leg when the rider reads the delivery address early", async () => {
    const phone = await startTestPhone();
    const [order] = await phone.acceptOffer("insung");

    await openPopup(phone, "deliveryAddress");

    expect(listLaunches(phone)).toEqual([]);
    expect(listJobs(phone)).toMatchObject([
      { state: "to_pickup", delivery: { lat: order.delivery.lat } }
    ]);
  });

  test("follows an order to its completion", async () => {
    const phone = await startTestPhone();
    const [order] = await phone.acceptOffer("insung");
    await openPopup(phone, "pickupAddress");
    await openPopup(phone, "deliveryAddress");

    await phone.perform(phone.simulator.insung.completePickup);
    await completeDeliveryInApp(phone, "insung");

    expect(listLaunches(phone)).toEqual([order.pickup, order.delivery]);
    expect(listJobStates(phone)).toEqual(["done"]);
  });

  test("does not finish the running job when a past order is opened from the list", async () => {
    const phone = await startTestPhone();
    await phone.acceptOffer("insung");

    await phone.perform(() => phone.simulator.insung.update({ jobs: [] }));
    await phone.perform(() => phone.simulator.insung.showPage("completed"));

    expect(listJobStates(phone)).toEqual(["to_pickup"]);
  });
});
