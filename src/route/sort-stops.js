import { calculateDistanceMeters, hasCoordinates } from "@/geo/calculate-distance";

/**
 * @typedef {{ lat: number, lng: number }} Point
 * @typedef {object} Stop A delivery without a pickup in the same list is already picked up.
 * @property {string} id
 * @property {string} jobId
 * @property {"pickup" | "delivery"} leg
 * @property {number | null} lat
 * @property {number | null} lng
 */

export const MAX_EXACT_STOP_COUNT = 10;

/** The stop of `stops` that must be visited before `stop`, if there is one. */
export function findRequiredPickup(stop, stops) {
  if (stop.leg === "pickup") return undefined;
  return stops.find(({ jobId, leg }) => jobId === stop.jobId && leg === "pickup");
}

/**
 * Visits the nearest stop next, each pickup before its delivery. A stop without coordinates is
 * visited only when no other is available. Ties keep the order of `stops`.
 *
 * @param {Stop[]} stops
 * @param {Point | null} origin With null, the order starts at the first available stop.
 * @returns {Stop[]}
 */
export function sortNearestNeighbor(stops, origin) {
  const remainingStops = [...stops];
  const uncollectedJobIds = new Set(
    stops.filter((stop) => stop.leg === "pickup").map((stop) => stop.jobId)
  );
  const isAvailable = (stop) => stop.leg === "pickup" || !uncollectedJobIds.has(stop.jobId);
  const order = [];
  let position = origin;

  while (remainingStops.length > 0) {
    const stop = findNearestStop(remainingStops.filter(isAvailable), position);
    remainingStops.splice(remainingStops.indexOf(stop), 1);
    uncollectedJobIds.delete(stop.jobId);
    order.push(stop);
    if (hasCoordinates(stop)) position = stop;
  }
  return order;
}

function findNearestStop(stops, position) {
  const distances = stops.map((stop) => {
    if (!hasCoordinates(stop)) return Infinity;
    return position ? calculateDistanceMeters(position, stop) : 0;
  });
  return stops[distances.indexOf(Math.min(...distances))];
}

/**
 * The order with the least straight-line distance, each pickup before its delivery. Stops that
 * lack coordinates, or follow a pickup that does, come last. With more than
 * `MAX_EXACT_STOP_COUNT` other stops, the result is the nearest-neighbor order.
 *
 * @param {Stop[]} stops
 * @param {Point | null} origin With null, the order starts at the first available stop.
 * @returns {Stop[]}
 */
export function findShortestOrder(stops, origin) {
  const nearestOrder = sortNearestNeighbor(stops, origin);
  const unplacedIndex = nearestOrder.findIndex((stop) => !hasCoordinates(stop));
  const placedCount = unplacedIndex < 0 ? stops.length : unplacedIndex;
  if (placedCount === 0 || placedCount > MAX_EXACT_STOP_COUNT) return nearestOrder;

  const fixedStops = origin ? [] : [nearestOrder[0]];
  const searchedStops = nearestOrder.slice(fixedStops.length, placedCount);
  const order = [...fixedStops, ...searchOrders(searchedStops, origin ?? fixedStops[0])];
  return [...order, ...sortNearestNeighbor(nearestOrder.slice(placedCount), order.at(-1))];
}

/** Held-Karp: the best way to finish depends only on the last stop and the set of visited stops. */
function searchOrders(stops, origin) {
  const points = [...stops, origin];
  const distances = points.map((from) => stops.map((to) => calculateDistanceMeters(from, to)));
  const requiredMasks = stops.map((stop) => {
    const pickup = findRequiredPickup(stop, stops);
    return pickup ? 1 << stops.indexOf(pickup) : 0;
  });
  const completeMask = (1 << stops.length) - 1;
  const pathsByLastIndex = stops.map(() => Array(completeMask + 1).fill(null));

  function findBestPath(lastIndex, visitedMask) {
    const bestPath = {
      meters: visitedMask === completeMask ? 0 : Infinity,
      stop: null,
      rest: null
    };
    for (let index = 0; index < stops.length; index += 1) {
      const nextMask = visitedMask | (1 << index);
      if (nextMask === visitedMask || requiredMasks[index] & ~visitedMask) continue;
      const rest = (pathsByLastIndex[index][nextMask] ??= findBestPath(index, nextMask));
      const meters = distances[lastIndex][index] + rest.meters;
      if (meters >= bestPath.meters) continue;
      bestPath.meters = meters;
      bestPath.stop = stops[index];
      bestPath.rest = rest;
    }
    return bestPath;
  }

  const order = [];
  for (let path = findBestPath(stops.length, 0); path.stop; path = path.rest) order.push(path.stop);
  return order;
}
