import { projectToWorld, unprojectFromWorld } from "@/route/map-projection";

/** Between the centers of two pins, in dp. */
export const PIN_SPACING = 44;
const RIDER_SPACING = 32;
const RADIUS_STEP = PIN_SPACING / 4;
const ANGLES = [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5, 6].map((step) => (step * Math.PI) / 6);

/**
 * Where to draw each pin at `zoom` so that none covers another pin or the rider. Earlier pins keep
 * their position. A pin that stays is returned as the same object.
 *
 * @param {{ lat: number, lng: number }[]} coordinates
 * @param {{ lat: number, lng: number } | null} riderPosition
 */
export function spreadPins(coordinates, zoom, riderPosition) {
  const anchors = coordinates.map((coordinate) => projectToWorld(coordinate, zoom));
  const getMean = (axis) => anchors.reduce((sum, point) => sum + point[axis], 0) / anchors.length;
  const centroid = { x: getMean("x"), y: getMean("y") };
  const obstacles = riderPosition
    ? [{ ...projectToWorld(riderPosition, zoom), spacing: RIDER_SPACING }]
    : [];

  return anchors.map((anchor, index) => {
    const point = findFreePoint(anchor, centroid, obstacles);
    obstacles.push({ ...point, spacing: PIN_SPACING });
    return point === anchor ? coordinates[index] : unprojectFromWorld(point, zoom);
  });
}

export function isUnderPin(coordinate, pinCoordinate, zoom) {
  const point = projectToWorld(coordinate, zoom);
  const pin = projectToWorld(pinCoordinate, zoom);
  return Math.hypot(point.x - pin.x, point.y - pin.y) < PIN_SPACING / 2;
}

/** Searches in growing circles, first toward `centroid`, which keeps a moved pin in view. */
function findFreePoint(anchor, centroid, obstacles) {
  const isFree = ({ x, y }) =>
    obstacles.every((obstacle) => Math.hypot(obstacle.x - x, obstacle.y - y) > obstacle.spacing);
  if (isFree(anchor)) return anchor;

  const bearing = Math.atan2(Math.round(centroid.y - anchor.y), Math.round(centroid.x - anchor.x));
  for (let radius = RADIUS_STEP + 1; ; radius += RADIUS_STEP) {
    const point = ANGLES.map((angle) => ({
      x: anchor.x + radius * Math.cos(bearing + angle),
      y: anchor.y + radius * Math.sin(bearing + angle)
    })).find(isFree);
    if (point) return point;
  }
}
