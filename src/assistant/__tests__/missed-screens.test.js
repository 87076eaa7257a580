import { disableTimers } from "../../../dev/testing/disable-timers";
import { listJobStates, listLaunches } from "../../../dev/testing/job-queries";
import { startDelivery } from "../../../dev/testing/start-delivery";
import { startTestPhone } from "../../../dev/testing/start-test-phone";

disableTimers();

const IDLE_DURATION_MS = 6000;
const ARRIVAL_DURATION_MS = 30_000;

/** The delivery app goes to its waiting screen without a captured completion or cancellation. */
function showIdleScreen(phone, app, durationMs = IDLE_DURATION_MS) {
  return phone.perform(() => {
    phone.simulator[app].update({ jobs: [], page: "main" });
    phone.simulator.openApp(app);
  }, durationMs);
}

describe.each([
  ["baemin", "coupang"],
  ["coupang", "baemin"]
])("the waiting screen of %s", (app, otherApp) => {
  test("finishes a delivery whose completion was missed", async () => {
    const { phone } = await startDelivery(app);

    await showIdleScreen(phone, app);

    expect(listJobStates(phone)).toEqual(["done"]);
  });

  test("cancels a pickup whose cancellation was missed", async () => {
    const phone = await startTestPhone();
    await phone.acceptOffer(app);

    await showIdleScreen(phone, app);

    expect(listJobStates(phone)).toEqual(["cancelled"]);
  });

  test("opens the other app's pickup after a missed completion", async () => {
    const { phone } = await startDelivery(app);
    const [nextOrder] = await phone.acceptOffer(otherApp);

    await showIdleScreen(phone, app);

    expect(listLaunches(phone).at(-1)).toBe(nextOrder.pickup);
  });

  test("ends the hand-over after an arrival", async () => {
    const { phone, order } = await startDelivery(app);
    const [nextOrder] = await phone.acceptOffer(otherApp);
    await phone.perform(() => phone.simulator.moveTo(order.delivery), ARRIVAL_DURATION_MS);

    await showIdleScreen(phone, app);

    expect(listLaunches(phone).at(-1)).toBe(nextOrder.pickup);
  });

  test("ends no job when it shows only while the job's screen loads", async () => {
    const { phone } = await startDelivery(app);
    const { jobs } = phone.simulator[app].getState();
    await showIdleScreen(phone, app, 3000);

    await phone.perform(() => phone.simulator[app].update({ jobs }), IDLE_DURATION_MS);

    expect(listJobStates(phone)).toEqual(["to_delivery"]);
  });
});

test("a cancellation applies to the running job after an earlier completion was missed", async () => {
  const { phone, order } = await startDelivery("baemin");
  await phone.perform(() => phone.simulator.moveTo(order.delivery), ARRIVAL_DURATION_MS);
  await showIdleScreen(phone, "baemin");
  await phone.acceptOffer("baemin");

  await phone.perform(phone.simulator.baemin.cancelJob);

  expect(listJobStates(phone)).toEqual(["done", "cancelled"]);
});

test("Insung's order list ends no job", async () => {
  const { phone } = await startDelivery("insung");

  await showIdleScreen(phone, "insung");

  expect(listJobStates(phone)).toEqual(["to_delivery"]);
});
