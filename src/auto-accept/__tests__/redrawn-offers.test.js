import { createOffer } from "../../../dev/simulator/apps/delivery-app-state";
import { createOrder } from "../../../dev/simulator/orders";
import { buildBaeminScreen } from "../../../dev/simulator/screens/build-baemin-screen";
import { disableTimers } from "../../../dev/testing/disable-timers";
import { getRecordedWindow } from "../../../dev/testing/recorded-windows";
import { startAutoAcceptPhone } from "../../../dev/testing/start-auto-accept-phone";

disableTimers();

const SCREEN_DURATION_MS = 400;

async function showWindows(phone, windows) {
  for (const window of windows) {
    await phone.perform(() => phone.simulator.showWindow(window), SCREEN_DURATION_MS);
  }
}

test.each(["baemin-offer-single", "baemin-offer-countdown"])(
  "%s drawn again after its acceptance is not pressed again",
  async (fixtureId) => {
    const phone = await startAutoAcceptPhone();
    const fixtureIds = ["baemin-offer-single", "baemin-offer-just-accepted", fixtureId];

    await showWindows(
      phone,
      fixtureIds.map((id) => getRecordedWindow(id))
    );

    expect(phone.simulator.records.presses).toHaveLength(1);
  }
);

test("a bundle whose second card enters the tree late is pressed once", async () => {
  const phone = await startAutoAcceptPhone();
  const bundle = buildBaeminScreen({ offer: createOffer([createOrder(0), createOrder(1)]) });
  const cardIndex = bundle.nodes.findLastIndex(({ viewId }) => viewId === "신규묶음배차_카드");
  const totalIndex = bundle.nodes.findIndex(({ text }) => text === "총 합계");
  const nodes = bundle.nodes.map((node, index) =>
    index >= cardIndex && index < totalIndex
      ? { parentIndex: node.parentIndex, bounds: node.bounds }
      : node
  );

  await showWindows(phone, [{ ...bundle, nodes }, bundle]);

  expect(phone.simulator.records.presses).toHaveLength(1);
});

test("a new banner is opened after an accepted card vanished without a confirmation", async () => {
  const phone = await startAutoAcceptPhone();
  const fixtureIds = ["baemin-offer-single", "baemin-pickup-at-store", "baemin-offer-banner-only"];

  await showWindows(
    phone,
    fixtureIds.map((id) => getRecordedWindow(id))
  );

  expect(phone.simulator.records.presses).toMatchObject([
    { method: "click" },
    { method: "gesture" }
  ]);
});

test("the outcome of the next offer does not confirm an earlier press", async () => {
  const phone = await startAutoAcceptPhone();
  const nextOrders = [createOrder(1, { fee: 5000 })];

  await showWindows(phone, [
    buildBaeminScreen({ offer: createOffer([createOrder(0, { fee: 4000 })]) }),
    buildBaeminScreen({ offer: createOffer(nextOrders) }),
    buildBaeminScreen({ offer: createOffer(nextOrders, { outcome: "accepted" }) })
  ]);

  expect(phone.runtime.autoAccept.decisionStore.getState().decisions).toMatchObject([
    { fee: 5000, result: "accepted" },
    { fee: 4000, result: "unconfirmed" }
  ]);
});
