import { z } from "zod";

/**
 * A street as it is cached. A dong has thousands of lots, so its points are one string of
 * "number:lat,lng" lines, which loads and is searched without building an object for each.
 */
export const packedStreetSchema = z.object({
  province: z.string(),
  district: z.string().nullable(),
  township: z.string().nullable(),
  bounds: z.object({ south: z.number(), north: z.number(), west: z.number(), east: z.number() }),
  pointLines: z.string()
});

/** @param {{ province, district, township, addressPoints }} street from `fetchStreets` */
export function packStreet({ province, district, township, addressPoints }) {
  const bounds = { south: 90, north: -90, west: 180, east: -180 };
  for (const { lat, lng } of addressPoints) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
    bounds.west = Math.min(bounds.west, lng);
    bounds.east = Math.max(bounds.east, lng);
  }
  const lines = addressPoints.map((point) => `${getLinePrefix(point)}${point.lat},${point.lng}`);
  return {
    province,
    district: district || null,
    township: township || null,
    bounds,
    pointLines: `${lines.join("")}\n`
  };
}

/** The `{ lat, lng }` of the building with the numbers of `address`, or null. */
export function findPoint({ pointLines }, address) {
  const linePrefix = getLinePrefix(address);
  const lineIndex = pointLines.indexOf(linePrefix);
  if (lineIndex < 0) return null;
  const valueIndex = lineIndex + linePrefix.length;
  const [lat, lng] = pointLines.slice(valueIndex, pointLines.indexOf("\n", valueIndex)).split(",");
  return { lat: Number(lat), lng: Number(lng) };
}

function getLinePrefix({ mainNumber, subNumber, isUnderground, isMountain }) {
  return `\n${isUnderground ? "u" : ""}${isMountain ? "m" : ""}${mainNumber}-${subNumber}:`;
}
