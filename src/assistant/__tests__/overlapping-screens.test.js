import { createOffer } from "../../../dev/simulator/apps/delivery-app-state";
import { createOrder, findBuilding } from "../../../dev/simulator/orders";
import { buildBaeminScreen } from "../../../dev/simulator/screens/build-baemin-screen";
import { disableTimers } from "../../../dev/testing/disable-timers";
import { listJobs, listJobStates, listLaunches } from "../../../dev/testing/job-queries";
import { getRecordedWindow } from "../../../dev/testing/recorded-windows";
import { startTestPhone } from "../../../dev/testing/start-test-phone";

disableTimers();

const RIDE_DURATION_MS = 5 * 60_000;

function showWindow(phone, window, durationMs) {
  return phone.perform(() => phone.simulator.showWindow(window), durationMs);
}

describe("two Baemin deliveries", () => {
  const [first, second] = [createOrder(0), createOrder(1)];
  const buildLeg = (order, leg) => buildBaeminScreen({ jobs: [{ ...order, leg }] });
  const completionDialog = buildBaeminScreen({ page: "completed", finishedOrder: first });

  async function startFirstDelivery() {
    const phone = await startTestPhone();
    for (const outcome of [null, "accepted"]) {
      const offer = createOffer([first, second], { outcome });
      await showWindow(phone, buildBaeminScreen({ offer }));
    }
    await showWindow(phone, buildLeg(first, "pickup"), RIDE_DURATION_MS);
    await showWindow(phone, buildLeg(second, "pickup"), RIDE_DURATION_MS);
    await showWindow(phone, buildLeg(first, "delivery"), RIDE_DURATION_MS);
    return phone;
  }

  test("a finished job's screen between two captures of its completion finishes no other", async () => {
    const phone = await startFirstDelivery();

    for (const window of [completionDialog, buildLeg(first, "delivery"), completionDialog]) {
      await showWindow(phone, window, 200);
    }

    expect(listJobStates(phone)).toEqual(["done", "to_delivery"]);
  });

  test("a completion drawn just after the next delivery's screen finishes the earlier job", async () => {
    const phone = await startFirstDelivery();

    await showWindow(phone, buildLeg(second, "delivery"), 200);
    await showWindow(phone, completionDialog);

    expect(listJobStates(phone)).toEqual(["done", "to_delivery"]);
  });
});

test("a return trip stays one job when its pickup screen names the customer", async () => {
  const phone = await startTestPhone();
  const pickupScreen = getRecordedWindow("baemin-pickup-at-store", {
    "예시김밥 시청점": "고객",
    "세종대로 110": "세종대로 209"
  });
  await showWindow(phone, getRecordedWindow("baemin-offer-return-trip"));

  await showWindow(phone, pickupScreen);
  await showWindow(phone, pickupScreen);
  await showWindow(
    phone,
    getRecordedWindow("baemin-delivery-door-code", { "세종대로 209": "세종대로 110" })
  );

  expect(listJobs(phone)).toMatchObject([
    { state: "to_delivery", fee: 3000, delivery: { address: { mainNumber: 110 } } }
  ]);
});

test("Coupang's photo check for a finished job is not the next job's missing address", async () => {
  const phone = await startTestPhone();
  const [order] = await phone.acceptOffer("coupang");
  await phone.perform(phone.simulator.coupang.completePickup);
  await phone.acceptOffer("coupang");
  await phone.perform(() => phone.simulator.moveTo(order.delivery), 30_000);

  await showWindow(phone, getRecordedWindow("coupang-photo-check-not-complete"), 10_000);

  expect(phone.simulator.records.notifications).toEqual([]);
});

describe("an offer that appears while a stop is being geocoded", () => {
  async function showOfferDuringGeocoding() {
    const phone = await startTestPhone({ state: { httpDelayMs: 1000 } });
    const pickup = findBuilding("코엑스");
    await phone.perform(() => phone.simulator.baemin.assignJob({ pickup }), 300);
    await phone.perform(() => phone.simulator.baemin.showOffer(), 5000);
    return { phone, pickup };
  }

  test("is not covered by guidance", async () => {
    const { phone } = await showOfferDuringGeocoding();

    expect(listLaunches(phone)).toEqual([]);
  });

  test("is followed by guidance when it ends", async () => {
    const { phone, pickup } = await showOfferDuringGeocoding();

    await phone.perform(phone.simulator.baemin.rejectOffer);

    expect(listLaunches(phone)).toEqual([pickup]);
  });
});
