import { millisecondsInDay } from "date-fns/constants";

import { getShortProvince } from "@/address/address";
import { createStreetCache, getEntryId } from "@/address/create-street-cache";
import { findPoint, packStreet } from "@/address/packed-street";
import { resolveBuilding } from "@/address/resolve-building";
import { fetchStreets } from "@/api/geocode-api";
import { calculateDistanceMeters } from "@/geo/calculate-distance";

/** After this long, a building that a cached street lacks may have been added on the server. */
const REFETCH_AGE_MS = millisecondsInDay;

/** The server lists streets within 50 km, and choosing one needs all those within 40 km. */
const MAX_REUSE_DISTANCE_METERS = 10_000;

/** Turns addresses into coordinates. The server is asked for whole streets, never a building. */
export function createGeocoder(runtime) {
  const { services, withErrorReporting } = runtime;
  const cache = createStreetCache(runtime);
  const requestsInFlight = new Map();

  /**
   * Resolves to null for an address that cannot be placed with certainty, and rejects when the
   * street is not cached and the server is unreachable.
   *
   * @param {import("@/address/address").Address} address
   * @param {{ near?: ?{ lat: number, lng: number } }} [options] Chooses among streets of one name.
   * @returns {Promise<?{ lat: number, lng: number, province: string, district: ?string }>}
   */
  async function geocodeAddress(address, { near = null } = {}) {
    const query = createQuery(address, near);
    const entryId = getEntryId(query);
    const wasDeleted = cache.trackDeletions();
    const cachedEntry = await cache.readEntry(entryId);
    const isReusable =
      cachedEntry && coversPosition(cachedEntry, near) && !isOutdated(cachedEntry, address);
    const { streets } = isReusable ? cachedEntry : await fetchOnce(entryId, query, wasDeleted);
    return resolveBuilding(address, streets, near);
  }

  function isOutdated({ fetchedAt, streets }, address) {
    const isOld = services.clock.getTime() - fetchedAt >= REFETCH_AGE_MS;
    return isOld && !streets.some((street) => findPoint(street, address));
  }

  function fetchOnce(entryId, query, wasDeleted) {
    const requestKey = JSON.stringify(query);
    if (!requestsInFlight.has(requestKey)) {
      const request = fetchEntry(entryId, query, wasDeleted);
      requestsInFlight.set(
        requestKey,
        request.finally(() => requestsInFlight.delete(requestKey))
      );
    }
    return requestsInFlight.get(requestKey);
  }

  async function fetchEntry(entryId, query, wasDeleted) {
    const streets = await fetchStreets(services.http, query);
    const entry = {
      fetchedAt: services.clock.getTime(),
      approximateLocation: query.approximateLocation,
      streets: streets.map(packStreet)
    };
    // Guidance does not wait for the write.
    if (streets.length > 0 && !wasDeleted()) withErrorReporting(cache.writeEntry)(entryId, entry);
    return entry;
  }

  return {
    geocodeAddress,
    trackDeletions: cache.trackDeletions,
    countCachedStreets: cache.countStreets,
    deleteExpiredStreets: cache.deleteExpiredEntries,
    deleteAddresses: cache.deleteEntries
  };
}

/** The position is sent only when the address names no district, and only to about 10 km. */
function createQuery({ type, street, province, district }, near) {
  const approximateLocation =
    near && !district ? { lat: roundToTenth(near.lat), lng: roundToTenth(near.lng) } : null;
  return { type, street, province: getShortProvince(province), district, approximateLocation };
}

function roundToTenth(degrees) {
  return Math.round(degrees * 10) / 10;
}

/** An answer that was limited to one area says nothing about streets of that name elsewhere. */
function coversPosition({ approximateLocation, streets }, near) {
  if (!approximateLocation || streets.length === 1) return true;
  return (
    near !== null && calculateDistanceMeters(near, approximateLocation) <= MAX_REUSE_DISTANCE_METERS
  );
}
