import * as fc from "fast-check";

import { createRoutePlanner } from "@/route/create-route-planner";
import { findRequiredPickup } from "@/route/sort-stops";

import { findBuilding, formatStreet } from "../../../dev/simulator/orders";
import { disableTimers } from "../../../dev/testing/disable-timers";
import { getCurrentStop, listLaunches } from "../../../dev/testing/job-queries";
import {
  ACCEPTED_ORDER,
  NEAREST_ORDER,
  ROUTE_ORDERS,
  SHORTEST_ORDER
} from "../../../dev/testing/route-orders";
import {
  addJobs,
  findStop,
  listOpenStops,
  listStreets,
  startRoutePhone
} from "../../../dev/testing/start-route-phone";

disableTimers();

const [first, second, third] = ROUTE_ORDERS;

async function startPlanner(options) {
  const phone = await startRoutePhone(options);
  const planner = createRoutePlanner(phone.runtime);
  planner.subscribeToJobs();
  const tapStops = (...buildings) =>
    buildings.forEach((building) => planner.tapStop(findStop(phone, building).id));
  return { phone, planner, tapStops, getPlan: planner.store.getState };
}

function expectOrder(phone, buildings) {
  expect(listStreets(phone)).toEqual(buildings.map(formatStreet));
}

describe("sorting", () => {
  test("goes to the nearest stop from the rider's position", async () => {
    const { phone, planner } = await startPlanner();

    await phone.perform(planner.sortShortest);

    expectOrder(phone, NEAREST_ORDER);
  });

  test("uses a new position", async () => {
    const { phone, planner } = await startPlanner();
    phone.simulator.moveTo(findBuilding("코엑스"));

    await phone.perform(planner.sortShortest);

    expect(listStreets(phone)[0]).toBe(formatStreet(third.pickup));
  });

  test("does not wait more than 2 s for a position", async () => {
    const { phone, planner, getPlan } = await startPlanner();
    phone.runtime.services.location.getCurrentPosition = () => new Promise(() => {});

    await phone.perform(planner.sortShortest, 2000);

    expect(getPlan()).toMatchObject({ isSorting: false, isSorted: true });
  });

  test("starts at the first stop when location is denied", async () => {
    const { phone, planner } = await startPlanner({ state: { locationPermission: "denied" } });

    await phone.perform(planner.sortShortest);

    expect(listStreets(phone).slice(0, 2)).toEqual([first.pickup, second.pickup].map(formatStreet));
  });

  test("changes nothing without premium", async () => {
    const { phone, planner } = await startPlanner({ state: { testLogin: "free-rider" } });

    expect(await phone.perform(planner.sortShortest)).toBe(false);
    expectOrder(phone, ACCEPTED_ORDER);
  });

  test("can be undone", async () => {
    const { phone, planner } = await startPlanner();
    await phone.perform(planner.sortShortest);

    planner.undoChange();

    expectOrder(phone, ACCEPTED_ORDER);
  });

  test("keeps the leg in progress of a started route first", async () => {
    const { phone, planner } = await startPlanner();
    await phone.perform(planner.startRoute);
    const launches = listLaunches(phone);

    await phone.perform(planner.sortShortest);

    expect(listStreets(phone).slice(0, 2)).toEqual([first.pickup, second.pickup].map(formatStreet));
    expect(phone.runtime.jobs.store.getState().route.isStarted).toBe(true);
    expect(listLaunches(phone)).toEqual(launches);
  });
});

describe("the suggestion", () => {
  test("offers the shortest order with the distance saved", async () => {
    const { phone, planner, getPlan } = await startPlanner();
    await phone.perform(planner.sortShortest);
    expect(getPlan().suggestion.savedMeters).toBeCloseTo(1130, -1);

    planner.applySuggestion();

    expectOrder(phone, SHORTEST_ORDER);
    expect(getPlan().suggestion).toBeNull();
  });

  test.each([
    ["is absent when it saves 4.5%", 127.0355, false],
    ["is present when it saves 5.1%", 127.035, true]
  ])("%s", async (_, lng, isExpected) => {
    const names = ["국립어린이청소년도서관", "캐피탈타워", "센터필드"];
    const apps = ["baemin", "coupang", "agency"];
    const orders = names.map((name, index) => ({ app: apps[index], delivery: findBuilding(name) }));
    const { phone, planner, getPlan } = await startPlanner({ orders });
    phone.simulator.moveTo({ lat: 37.49, lng });

    await phone.perform(planner.sortShortest);

    expect(getPlan().suggestion !== null).toBe(isExpected);
  });

  test("expires, like undo, when a job is cancelled", async () => {
    const { phone, planner, getPlan } = await startPlanner();
    await phone.perform(planner.sortShortest);

    await phone.perform(() => phone.runtime.jobs.cancelJob(findStop(phone, third.pickup).jobId));

    expect(getPlan()).toMatchObject({ suggestion: null, undoState: null });
  });
});

describe("tapping", () => {
  test("applies the order with the last tap, without premium", async () => {
    const { phone, tapStops } = await startPlanner({ state: { testLogin: "free-rider" } });

    tapStops(...SHORTEST_ORDER.slice(0, -1));
    expectOrder(phone, ACCEPTED_ORDER);

    tapStops(SHORTEST_ORDER.at(-1));
    expectOrder(phone, SHORTEST_ORDER);
  });

  test("leaves the untapped stops in their order after the tapped ones", async () => {
    const { phone, planner, tapStops } = await startPlanner();
    tapStops(third.pickup);

    planner.applyTaps();

    expectOrder(phone, [third.pickup, ...ACCEPTED_ORDER.filter((stop) => stop !== third.pickup)]);
  });

  test("refuses a delivery before its pickup", async () => {
    const { phone, tapStops, getPlan } = await startPlanner();

    tapStops(second.delivery);

    expect(getPlan()).toMatchObject({
      tappedIds: [],
      requiredPickupId: findStop(phone, second.pickup).id
    });
  });

  test("takes the latest stop back on a second tap, and ignores an earlier one", async () => {
    const { phone, tapStops, getPlan } = await startPlanner();

    tapStops(second.pickup, third.pickup, second.pickup, third.pickup);

    expect(getPlan().tappedIds).toEqual([findStop(phone, second.pickup).id]);
  });

  test("undoes the last tap of a complete order", async () => {
    const { phone, planner, tapStops, getPlan } = await startPlanner();
    tapStops(...SHORTEST_ORDER);

    planner.undoChange();

    expectOrder(phone, ACCEPTED_ORDER);
    expect(getPlan().tappedIds).toHaveLength(5);
  });

  test("keeps the draft when one job arrives and another is cancelled", async () => {
    const { phone, planner, tapStops } = await startPlanner({ orders: [first, second] });
    tapStops(first.pickup, second.pickup);

    await addJobs(phone, [third]);
    await phone.perform(() => phone.runtime.jobs.cancelJob(findStop(phone, first.pickup).jobId));
    tapStops(third.pickup);
    planner.applyTaps();

    expectOrder(phone, [second.pickup, third.pickup, second.delivery, third.delivery]);
  });
});

test("any sequence of actions keeps each pickup first and a started route on its current stop", async () => {
  const actionNames = ["undoChange", "applyTaps", "discardTaps", "sortShortest", "startRoute"];
  const jobActionNames = ["completeStop", "activateJob", "cancelJob", "undoFinish", "stopRoute"];
  const actions = fc.record({
    name: fc.oneof(fc.constant("tapStop"), fc.constantFrom(...actionNames, ...jobActionNames)),
    stopIndex: fc.nat(5)
  });

  function runAction({ phone, planner }, { name, stopIndex }) {
    const stops = listOpenStops(phone);
    const stop = stops[stopIndex % stops.length];
    if (!stop) return;
    if (name === "completeStop") return phone.runtime.jobs.completeStop(getCurrentStop(phone));
    return name in planner ? planner[name](stop.id) : phone.runtime.jobs[name](stop.jobId);
  }

  await fc.assert(
    fc.asyncProperty(fc.array(actions, { maxLength: 40, size: "max" }), async (sequence) => {
      const context = await startPlanner();
      const { phone } = context;
      for (const action of sequence) {
        await phone.perform(() => runAction(context, action), 0);

        const stops = listOpenStops(phone);
        const { isStarted, stopIds } = phone.runtime.jobs.store.getState().route;
        expect(new Set(stopIds).size).toBe(stopIds.length);
        expect(stops.filter((stop, index) => findRequiredPickup(stop, stops.slice(index)))).toEqual(
          []
        );
        if (isStarted) expect(stops[0]).toEqual(getCurrentStop(phone));
      }
    }),
    { seed: 20261014, numRuns: 60 }
  );
});
