import * as fc from "fast-check";

import { findDeliveryApp } from "@/delivery-apps/delivery-apps";

import { sumFees } from "../../../dev/simulator/orders";
import { startAutoAcceptPhone } from "../../../dev/testing/start-auto-accept-phone";

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 150 };

const offerArbitrary = fc.record({
  // Around the limits of the single range, and of the bundle range for two orders.
  fee: fc.constantFrom(2999, 3000, 3499, 3500, 5000, 5001, 6000, 6001, 7000),
  orderCount: fc.constantFrom(1, 1, 2),
  isFeeReadable: fc.constantFrom(true, true, true, false),
  isBanner: fc.constantFrom(false, false, true),
  // One store and address make consecutive offers differ by their fee alone.
  storeName: fc.constantFrom("예시김밥", "예시치킨")
});

const stepArbitrary = fc.record({
  app: fc.constantFrom("baemin", "coupang"),
  offer: offerArbitrary,
  /** Replaces the screen between the decision and its press. */
  replacement: fc.option(offerArbitrary, { freq: 2 }),
  durationMs: fc.constantFrom(0, 100, 600, 4000)
});

/** States the rule again, apart from `evaluateOffer` and the screen parser. */
function getAllowedAction({ orders, isFeeReadable }, autoReject) {
  if (!isFeeReadable) return null;
  const [min, max] = orders.length > 1 ? [7000, 10_000] : [3000, 6000];
  const fee = sumFees(orders);
  if (fee >= min && fee <= max) return "acceptOffer";
  return autoReject ? "rejectOffer" : null;
}

/** Resolves to `{ offer, actionType }` for each accept or reject press that reached an app. */
async function playSteps(steps, { autoReject, arePressesIgnored }) {
  const phone = await startAutoAcceptPhone({ autoReject }, { state: { arePressesIgnored } });
  const { simulator } = phone;
  const offersAtPress = [];
  let replacement = null;
  simulator.hooks.beforePress = ({ packageName }) => {
    const deliveryApp = simulator[findDeliveryApp(packageName)];
    if (replacement) deliveryApp.showOffer(replacement);
    replacement = null;
    offersAtPress.push(deliveryApp.getState().offer);
  };
  for (const step of steps) {
    replacement = step.replacement;
    await phone.perform(() => simulator[step.app].showOffer(step.offer), step.durationMs);
  }
  await phone.advance(5000);
  simulator.killProcess();
  return simulator.records.presses
    .map(({ actionType }, index) => ({ offer: offersAtPress[index], actionType }))
    .filter(({ actionType }) => actionType === "acceptOffer" || actionType === "rejectOffer");
}

function checkProperty(checkPresses) {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 3, maxLength: 8 }),
    fc.record({ autoReject: fc.boolean(), arePressesIgnored: fc.boolean() }),
    async (steps, options) => checkPresses(await playSteps(steps, options), options)
  );
  return fc.assert(property, PROPERTY_OPTIONS);
}

test("every press is the one that the rule calls for on the offer then on screen", async () => {
  let pressCount = 0;

  await checkProperty((presses, { autoReject }) => {
    pressCount += presses.length;
    for (const { offer, actionType } of presses) {
      expect(actionType).toBe(getAllowedAction(offer, autoReject));
    }
  });

  expect(pressCount).toBeGreaterThan(PROPERTY_OPTIONS.numRuns);
});

test("no offer is pressed twice", () =>
  checkProperty((presses) => {
    expect(new Set(presses.map(({ offer }) => offer.orders)).size).toBe(presses.length);
  }));
