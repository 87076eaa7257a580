import * as fc from "fast-check";

import { calculateDistanceMeters, hasCoordinates } from "@/geo/calculate-distance";
import { calculateRouteMeters } from "@/route/measure-route";
import { findShortestOrder, MAX_EXACT_STOP_COUNT, sortNearestNeighbor } from "@/route/sort-stops";

const PROPERTY_OPTIONS = { seed: 20261014, numRuns: 200 };
const ORIGIN = { lat: 37.5, lng: 127 };
const UNPLACED = { lat: null, lng: null };

/** `offset` is in hundredths of a degree east of `ORIGIN`, or null for no coordinates. */
function createStop(jobId, leg, offset) {
  const coordinates = offset === null ? UNPLACED : { ...ORIGIN, lng: ORIGIN.lng + offset / 100 };
  return { id: `${jobId} ${leg}`, jobId, leg, ...coordinates };
}

const listIds = (stops) => stops.map((stop) => stop.id);

// A coarse grid, so that shared buildings and equal distances are common.
const points = fc
  .tuple(fc.nat(8), fc.nat(8))
  .map(([row, column]) => ({ lat: 37.48 + row / 200, lng: 127 + column / 200 }));
const optionalPoints = fc.option(points, { nil: UNPLACED });

function createStopLists(coordinates, maxJobCount) {
  const jobs = fc.record({ pickup: fc.option(coordinates, { freq: 3 }), delivery: coordinates });
  return fc
    .array(jobs, { maxLength: maxJobCount, size: "max" })
    .map((jobList) =>
      jobList.flatMap((job, jobId) =>
        ["pickup", "delivery"]
          .filter((leg) => job[leg])
          .map((leg) => ({ id: `${jobId} ${leg}`, jobId, leg, ...job[leg] }))
      )
    )
    .chain((stops) => fc.shuffledSubarray(stops, { minLength: stops.length }));
}

function isAvailable(stop, remainingStops) {
  return !remainingStops.some(
    (other) => other !== stop && other.jobId === stop.jobId && other.leg === "pickup"
  );
}

function listValidOrders(stops) {
  if (stops.length === 0) return [[]];
  return stops
    .filter((stop) => isAvailable(stop, stops))
    .flatMap((stop) =>
      listValidOrders(stops.filter((other) => other !== stop)).map((rest) => [stop, ...rest])
    );
}

describe.each([
  ["sortNearestNeighbor", sortNearestNeighbor],
  ["findShortestOrder", findShortestOrder]
])("%s", (_, sortStops) => {
  test("keeps each stop once and each pickup before its delivery", () => {
    fc.assert(
      fc.property(createStopLists(optionalPoints, 8), fc.option(points), (stops, origin) => {
        const order = sortStops(Object.freeze(stops), origin);

        expect(listIds(order).sort()).toEqual(listIds(stops).sort());
        expect(order.every((stop, index) => isAvailable(stop, order.slice(index)))).toBe(true);
      }),
      PROPERTY_OPTIONS
    );
  });

  test("starts at the first available stop with coordinates when there is no origin", () => {
    fc.assert(
      fc.property(createStopLists(optionalPoints, 5), (stops) => {
        const firstStop = stops.find((stop) => hasCoordinates(stop) && isAvailable(stop, stops));
        fc.pre(firstStop !== undefined);

        expect(sortStops(stops, null)[0]).toBe(firstStop);
      }),
      PROPERTY_OPTIONS
    );
  });

  test("can start with the delivery of a job that is already picked up", () => {
    const stops = [
      createStop("a", "pickup", 2),
      createStop("a", "delivery", 3),
      createStop("b", "delivery", 1)
    ];

    expect(listIds(sortStops(stops, ORIGIN))).toEqual(["b delivery", "a pickup", "a delivery"]);
  });

  test("puts an unplaced pickup and its delivery last", () => {
    const stops = [
      createStop("a", "pickup", null),
      createStop("a", "delivery", 1),
      createStop("b", "delivery", 5)
    ];

    expect(listIds(sortStops(stops, ORIGIN))).toEqual(["b delivery", "a pickup", "a delivery"]);
  });
});

test("each step of the nearest-neighbor order goes to the nearest available stop", () => {
  fc.assert(
    fc.property(createStopLists(points, 8), points, (stops, origin) => {
      sortNearestNeighbor(stops, origin).forEach((stop, index, order) => {
        const measure = (other) => calculateDistanceMeters(order[index - 1] ?? origin, other);
        const remainingStops = order.slice(index);
        const candidates = remainingStops.filter((other) => isAvailable(other, remainingStops));

        expect(measure(stop)).toBe(Math.min(...candidates.map(measure)));
      });
    }),
    PROPERTY_OPTIONS
  );
});

test("the exact order is as short as the best of all valid orders", () => {
  fc.assert(
    fc.property(createStopLists(points, 4), points, (stops, origin) => {
      const lengths = listValidOrders(stops).map((order) => calculateRouteMeters(order, origin));

      expect(calculateRouteMeters(findShortestOrder(stops, origin), origin)).toBeCloseTo(
        Math.min(...lengths)
      );
    }),
    PROPERTY_OPTIONS
  );
});

describe("the limit of the exact search", () => {
  // Nearest-neighbor goes east and then all the way back to the one western stop.
  const createStops = (count) =>
    Array.from({ length: count }, (_, index) => createStop(index, "delivery", index || -1.5));

  test("includes 10 stops", () => {
    const stops = createStops(MAX_EXACT_STOP_COUNT);

    expect(findShortestOrder(stops, ORIGIN)).toEqual(stops);
  });

  test("gives the nearest-neighbor order for 11 stops", () => {
    const [westernStop, ...easternStops] = createStops(MAX_EXACT_STOP_COUNT + 1);

    expect(findShortestOrder([westernStop, ...easternStops], ORIGIN)).toEqual([
      ...easternStops,
      westernStop
    ]);
  });
});
