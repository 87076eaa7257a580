import { calculateDistanceMeters, RADIANS_PER_DEGREE } from "@/geo/calculate-distance";
import { clamp } from "@/math/clamp";

/**
 * Web Mercator, as the tile map uses it: the world is 256 dp wide at zoom 0.
 *
 * @typedef {{ lat: number, lng: number }} Coordinate
 * @typedef {{ center: Coordinate, zoom: number }} Camera
 * @typedef {{ width: number, height: number }} Viewport In dp.
 */

export const MIN_ZOOM = 5;
export const MAX_ZOOM = 19;
const MAX_FITTED_ZOOM = 16;
const BASE_WORLD_SIZE = 256;
const SCALE_FACTORS = [5, 2, 1];

function getWorldSize(zoom) {
  return BASE_WORLD_SIZE * 2 ** zoom;
}

/** In dp from the world's north-west corner. */
export function projectToWorld({ lat, lng }, zoom) {
  const northing = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  const size = getWorldSize(zoom);
  return { x: (0.5 + lng / 360) * size, y: (0.5 - northing / (2 * Math.PI)) * size };
}

export function unprojectFromWorld({ x, y }, zoom) {
  const size = getWorldSize(zoom);
  const northing = (0.5 - y / size) * 2 * Math.PI;
  return { lat: Math.atan(Math.sinh(northing)) / RADIANS_PER_DEGREE, lng: (x / size - 0.5) * 360 };
}

/** In dp from the viewport's top left corner. */
export function projectToViewport(coordinate, { center, zoom }, { width, height }) {
  const point = projectToWorld(coordinate, zoom);
  const centerPoint = projectToWorld(center, zoom);
  return { x: point.x - centerPoint.x + width / 2, y: point.y - centerPoint.y + height / 2 };
}

/** The zoom at which `width` dp span `longitudeDelta` degrees. */
export function calculateZoom(longitudeDelta, width) {
  return Math.log2((360 * width) / (BASE_WORLD_SIZE * longitudeDelta));
}

/** Moves the map's content by `x` and `y` dp, then scales it about the viewport's center. */
export function moveCamera({ center, zoom }, { x = 0, y = 0, scale = 1 }) {
  const point = projectToWorld(center, zoom);
  return {
    center: unprojectFromWorld({ x: point.x - x, y: point.y - y }, zoom),
    zoom: clamp(zoom + Math.log2(scale), MIN_ZOOM, MAX_ZOOM)
  };
}

/**
 * The camera that shows every coordinate inside `padding`.
 *
 * @param {Coordinate[]} coordinates At least one.
 * @param {Viewport} viewport
 * @param {{ top: number, bottom: number, horizontal: number }} padding
 * @param {Coordinate} [focus] Lies at the center of the padded area.
 * @returns {Camera}
 */
export function fitCamera(coordinates, viewport, padding, focus) {
  const points = coordinates.map((coordinate) => projectToWorld(coordinate, 0));
  const focusPoint = focus && projectToWorld(focus, 0);
  const fitAxis = (axis, length) => {
    const values = points.map((point) => point[axis]);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    const middle = focusPoint?.[axis] ?? (min + max) / 2;
    const span = 2 * Math.max(max - middle, middle - min);
    return { middle, zoom: Math.log2(Math.max(length, 1) / span) };
  };
  const x = fitAxis("x", viewport.width - 2 * padding.horizontal);
  const y = fitAxis("y", viewport.height - padding.top - padding.bottom);
  const camera = {
    center: unprojectFromWorld({ x: x.middle, y: y.middle }, 0),
    zoom: clamp(Math.min(x.zoom, y.zoom), MIN_ZOOM, MAX_FITTED_ZOOM)
  };
  return moveCamera(camera, { y: (padding.top - padding.bottom) / 2 });
}

/** The longest distance of 1, 2 or 5 × 10ⁿ meters that is at most `maxLength` dp long. */
export function calculateScale(camera, maxLength) {
  const maxMeters = calculateDistanceMeters(
    camera.center,
    moveCamera(camera, { x: maxLength }).center
  );
  const magnitude = 10 ** Math.floor(Math.log10(maxMeters));
  const meters = magnitude * SCALE_FACTORS.find((factor) => factor * magnitude <= maxMeters);
  return { meters, length: (maxLength * meters) / maxMeters };
}
