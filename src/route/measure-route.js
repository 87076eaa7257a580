import { calculateDistanceMeters, hasCoordinates } from "@/geo/calculate-distance";

/**
 * For each stop, the straight-line distance from the previous stop with coordinates, or from
 * `origin`. It is null when either end is unknown.
 */
export function listLegMeters(stops, origin) {
  let position = origin;
  return stops.map((stop) => {
    if (!hasCoordinates(stop)) return null;
    const meters = position ? calculateDistanceMeters(position, stop) : null;
    position = stop;
    return meters;
  });
}

export function calculateRouteMeters(stops, origin) {
  return listLegMeters(stops, origin).reduce((total, meters) => total + (meters ?? 0), 0);
}
