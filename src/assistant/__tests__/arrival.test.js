import { disableTimers } from "../../../dev/testing/disable-timers";
import {
  completeCurrentStop,
  listJobs,
  listJobStates,
  listLaunches
} from "../../../dev/testing/job-queries";
import { startDelivery } from "../../../dev/testing/start-delivery";
import { startTestPhone } from "../../../dev/testing/start-test-phone";

disableTimers();

const POLL_DURATION_MS = 30_000;
const DEGREES_PER_METER = 1 / 111_195;

function moveNear(phone, { lat, lng }, { distanceMeters = 0, accuracyMeters = 10 } = {}) {
  const position = { lat: lat + distanceMeters * DEGREES_PER_METER, lng, accuracyMeters };
  return phone.perform(() => phone.simulator.moveTo(position), POLL_DURATION_MS);
}

test.each([
  { distanceMeters: 49, accuracyMeters: 50, expectedState: "done" },
  { distanceMeters: 51, accuracyMeters: 10, expectedState: "to_delivery" },
  { distanceMeters: 0, accuracyMeters: 51, expectedState: "to_delivery" }
])(
  "a fix $distanceMeters m away, accurate to $accuracyMeters m, leaves the job $expectedState",
  async ({ expectedState, ...fix }) => {
    const { phone, order } = await startDelivery("baemin");

    await moveNear(phone, order.delivery, fix);

    expect(listJobStates(phone)).toEqual([expectedState]);
  }
);

test("passing the delivery address before the pickup does not finish the job", async () => {
  const phone = await startTestPhone();
  const [order] = await phone.acceptOffer("baemin");

  await moveNear(phone, order.delivery);

  expect(listJobStates(phone)).toEqual(["to_pickup"]);
});

test("arrival is not detected while location is denied", async () => {
  const { phone, order } = await startDelivery("baemin", {
    state: { locationPermission: "denied" }
  });

  await moveNear(phone, order.delivery);

  expect(listJobStates(phone)).toEqual(["to_delivery"]);
});

test("the delivery app comes forward, and its address starts no new job", async () => {
  const { phone, order } = await startDelivery("baemin");

  await moveNear(phone, order.delivery);

  expect(phone.simulator.getState().foregroundPackage).toBe("com.woowahan.bros");
  expect(listJobs(phone)).toHaveLength(1);
  expect(listLaunches(phone)).toHaveLength(2);
});

test("the next stop opens after the hand-over", async () => {
  const { phone, order } = await startDelivery("baemin");
  const [nextOrder] = await phone.acceptOffer("coupang");
  await moveNear(phone, order.delivery);
  expect(listLaunches(phone)).toHaveLength(2);

  await phone.perform(phone.simulator.baemin.completeDelivery);

  expect(listLaunches(phone).at(-1)).toBe(nextOrder.pickup);
});

test("undo reopens the job, and arrival does not finish it again", async () => {
  const { phone, order } = await startDelivery("baemin");
  await moveNear(phone, order.delivery);

  await phone.perform(phone.runtime.jobs.undoFinish, POLL_DURATION_MS);

  expect(listJobStates(phone)).toEqual(["to_delivery"]);
  expect(listLaunches(phone)).toHaveLength(2);
});

test("undo is offered for two minutes", async () => {
  const { phone } = await startDelivery("baemin");
  await completeCurrentStop(phone);
  expect(phone.runtime.jobs.store.getState().undoableJobId).not.toBeNull();

  await phone.advance(2 * 60_000);

  expect(phone.runtime.jobs.store.getState().undoableJobId).toBeNull();
});

test("arrival does not cover another app's offer", async () => {
  const { phone, order } = await startDelivery("baemin");
  await phone.perform(() => phone.simulator.coupang.showOffer());

  await moveNear(phone, order.delivery);

  expect(phone.simulator.getState().foregroundPackage).toBe("com.coupang.mobile.eats.courier");
});

describe("another app's offer accepted during the hand-over", () => {
  async function acceptOfferDuringHandover() {
    const { phone, order } = await startDelivery("baemin");
    await moveNear(phone, order.delivery);
    const { coupang } = phone.simulator;
    const [nextOrder] = await phone.perform(() => coupang.showOffer({ isInBackground: true }));
    await phone.perform(coupang.acceptOffer, 5000);
    return { phone, nextOrder };
  }

  test("returns to the hand-over instead of opening guidance", async () => {
    const { phone } = await acceptOfferDuringHandover();

    expect(listLaunches(phone)).toHaveLength(2);
    expect(phone.simulator.getState().foregroundPackage).toBe("com.woowahan.bros");
  });

  test("gets guidance from its own screen when no completion is seen for five minutes", async () => {
    const { phone, nextOrder } = await acceptOfferDuringHandover();
    await phone.advance(5 * 60_000);

    await phone.perform(() => phone.simulator.openApp("coupang"));

    expect(listLaunches(phone).at(-1)).toBe(nextOrder.pickup);
  });
});
