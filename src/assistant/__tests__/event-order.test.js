import * as fc from "fast-check";

import { formatStreetAddress } from "@/address/address";

import { createOffer } from "../../../dev/simulator/apps/delivery-app-state";
import { createOrder, formatStreet } from "../../../dev/simulator/orders";
import { buildBaeminScreen } from "../../../dev/simulator/screens/build-baemin-screen";
import { buildCoupangScreen } from "../../../dev/simulator/screens/build-coupang-screen";
import { disableTimers } from "../../../dev/testing/disable-timers";
import { getCurrentStop, listJobs, listLaunches } from "../../../dev/testing/job-queries";
import { startTestPhone } from "../../../dev/testing/start-test-phone";

disableTimers();

const SCREEN_BUILDERS = { baemin: buildBaeminScreen, coupang: buildCoupangScreen };
const EVENT_INTERVAL_MS = 200;
const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 150 };
const ORDERS = [0, 1, 2].map((orderIndex) => createOrder(orderIndex));
const TAP = { isTap: true };

/** What a delivery app shows for one order, in order. */
function listOrderEvents(app, order) {
  const showLeg = (leg, isLayoutBroken) => ({ jobs: [{ ...order, leg }], isLayoutBroken });
  const appStates = [
    { offer: createOffer([order]) },
    { offer: createOffer([order], { secondsLeft: 31 }) },
    { offer: createOffer([order], { outcome: "accepted" }) },
    showLeg("pickup", true),
    showLeg("pickup", false),
    showLeg("delivery", true),
    showLeg("delivery", false),
    { page: "completed", finishedOrder: order }
  ];
  return appStates.map((state, stepIndex) => ({
    window: SCREEN_BUILDERS[app](state),
    [fc.toStringMethod]: () => `${app} ${order.code} step ${stepIndex}`
  }));
}

/** Drops or repeats each event, moves it by up to `maxShift` positions, and adds rider's taps. */
function createEventsArbitrary(maxShift) {
  const appsArbitrary = fc.tuple(...ORDERS.map(() => fc.constantFrom("baemin", "coupang")));
  const disturbanceArbitrary = fc.record({
    repeatCount: fc.constantFrom(1, 1, 0, 2),
    shift: fc.nat(maxShift),
    hasTap: fc.constantFrom(false, false, false, false, false, true)
  });
  return appsArbitrary.chain((apps) => {
    const events = apps.flatMap((app, index) => listOrderEvents(app, ORDERS[index]));
    return fc.tuple(...events.map(() => disturbanceArbitrary)).map((disturbances) =>
      events
        .map((event, index) => ({ event, index, ...disturbances[index] }))
        .sort((first, second) => first.index + first.shift - (second.index + second.shift))
        .flatMap(({ event, repeatCount, hasTap }) => [
          ...Array(repeatCount).fill(event),
          ...(hasTap ? [TAP] : [])
        ])
    );
  });
}

async function replayEvents(events) {
  const phone = await startTestPhone();
  for (const { isTap, window } of events) {
    const stop = getCurrentStop(phone);
    // The rider taps "Pickup Complete" or "Done" only at a stop that has an address.
    if (isTap && stop?.address) phone.runtime.jobs.completeStop(stop);
    if (window) phone.simulator.showWindow(window);
    await phone.advance(EVENT_INTERVAL_MS);
  }
  phone.simulator.killProcess();
  return phone;
}

function findOrderIndex(destination, leg) {
  const street = formatStreetAddress(destination.address);
  return ORDERS.findIndex((order) => formatStreet(order[leg]) === street);
}

describe.each([0, 3, 24])("with events dropped, repeated and moved by up to %i", (maxShift) => {
  function checkProperty(checkPhone) {
    const property = fc.asyncProperty(createEventsArbitrary(maxShift), async (events) =>
      checkPhone(await replayEvents(events))
    );
    return fc.assert(property, PROPERTY_OPTIONS);
  }

  test("each leg opens guidance at most once", () =>
    checkProperty((phone) => {
      const launches = listLaunches(phone);
      expect(launches).toEqual([...new Set(launches)]);
    }));

  test("no job gets another order's address", () =>
    checkProperty((phone) => {
      for (const { pickup, delivery } of listJobs(phone)) {
        if (!pickup || !delivery) continue;
        expect(findOrderIndex(delivery, "delivery")).toBe(findOrderIndex(pickup, "pickup"));
      }
    }));
});
