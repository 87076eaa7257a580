import { getTownship } from "@/address/address";
import { findPoint } from "@/address/packed-street";
import { calculateDistanceMeters } from "@/geo/calculate-distance";
import { clamp } from "@/math/clamp";

const MAX_DISTANCE_METERS = 20_000;
const MIN_RUNNER_UP_RATIO = 2;

/** A road keeps its name and its numbering across a district border. This spans a river. */
const MAX_ROAD_GAP_METERS = 2000;

/**
 * Chooses the building that `address` means among streets of one name. When in doubt there is
 * none, because a wrong pin is worse than no pin.
 *
 * @param {import("@/address/address").Address} address
 * @param {object[]} streets Packed streets.
 * @param {?{ lat: number, lng: number }} near The rider's position.
 * @returns {?{ lat: number, lng: number, province: string, district: ?string }}
 */
export function resolveBuilding(address, streets, near) {
  const township = address.type === "lot" ? getTownship(address) : null;
  const candidates = streets
    .filter((street) => !township || !street.township || street.township === township)
    .map((street) => createCandidate(street, findPoint(street, address), near));
  const [nearest] = candidates
    .filter((candidate) => candidate.point)
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
  if (!nearest) return null;

  // A separate street competes even without the number: the building may be newer than the data.
  const roadSections = address.type === "road" ? listRoadSections(nearest.street, streets) : [];
  const competitors = candidates.filter(
    (candidate) =>
      candidate !== nearest && (candidate.point || !roadSections.includes(candidate.street))
  );
  if (candidates.length > 1 && !isUnambiguous(nearest, competitors, near)) return null;
  return { ...nearest.point, province: nearest.street.province, district: nearest.street.district };
}

function createCandidate(street, point, near) {
  const target = point ?? (near && clampToBounds(near, street.bounds));
  return { street, point, distanceMeters: near ? calculateDistanceMeters(near, target) : 0 };
}

function isUnambiguous({ distanceMeters }, competitors, near) {
  if (!near) return competitors.length === 0;
  const minCompetitorMeters = distanceMeters * MIN_RUNNER_UP_RATIO;
  return (
    distanceMeters <= MAX_DISTANCE_METERS &&
    competitors.every((competitor) => competitor.distanceMeters > minCompetitorMeters)
  );
}

/** `firstSection` and the streets that continue it, directly or through each other. */
function listRoadSections(firstSection, streets) {
  const sections = [firstSection];
  for (let index = 0; index < sections.length; index += 1) {
    const { bounds } = sections[index];
    const isNewSection = (street) =>
      !sections.includes(street) && calculateGapMeters(bounds, street.bounds) < MAX_ROAD_GAP_METERS;
    sections.push(...streets.filter(isNewSection));
  }
  return sections;
}

function calculateGapMeters(firstBounds, secondBounds) {
  const firstCorner = { lat: firstBounds.south, lng: firstBounds.west };
  const secondPoint = clampToBounds(firstCorner, secondBounds);
  return calculateDistanceMeters(clampToBounds(secondPoint, firstBounds), secondPoint);
}

function clampToBounds({ lat, lng }, { south, north, west, east }) {
  return { lat: clamp(lat, south, north), lng: clamp(lng, west, east) };
}
