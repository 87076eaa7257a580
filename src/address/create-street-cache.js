import { millisecondsInDay } from "date-fns/constants";
import { z } from "zod";

import { createHashKey } from "@/address/create-hash-key";
import { packedStreetSchema } from "@/address/packed-street";

const KEY_PREFIX = "street:";

/** One day less than jobs are kept, so that a daily deletion never keeps a street longer. */
const MAX_AGE_MS = 89 * millisecondsInDay;
const MAX_STORED_COUNT = 500;
const MAX_STORED_LENGTH = 4_000_000;
/** Android cannot read a stored value of more than about 2 MB. */
const MAX_ENTRY_LENGTH = 1_000_000;
const MAX_LOADED_COUNT = 30;

const entrySchema = z.object({
  fetchedAt: z.number(),
  approximateLocation: z.object({ lat: z.number(), lng: z.number() }).nullable(),
  streets: z.array(packedStreetSchema)
});

/**
 * The server's answers, one stored value for each street and region, read on first use.
 *
 * A key is "street:<street hash>:<region hash>:<fetchedAt>:<length>", so that expiry and the size
 * limit need no value to be read.
 */
export function createStreetCache({ persistence, services: { clock } }) {
  /** Entry ID to entry, least recently used first. */
  const loadedEntries = new Map();
  let deletionCount = 0;

  function isExpired({ fetchedAt }) {
    return Math.abs(clock.getTime() - fetchedAt) >= MAX_AGE_MS;
  }

  /** Returns a function that tells whether anything has been deleted since this call. */
  function trackDeletions() {
    const initialCount = deletionCount;
    return () => deletionCount !== initialCount;
  }

  function keepLoaded(entryId, entry) {
    loadedEntries.delete(entryId);
    loadedEntries.set(entryId, entry);
    if (loadedEntries.size > MAX_LOADED_COUNT) {
      loadedEntries.delete(loadedEntries.keys().next().value);
    }
  }

  async function readStoredEntry(entryId) {
    const key = (await persistence.listKeys(entryId)).at(-1);
    return key ? persistence.readValue(key, entrySchema) : null;
  }

  async function readEntry(entryId) {
    const wasDeleted = trackDeletions();
    const entry = loadedEntries.get(entryId) ?? (await readStoredEntry(entryId));
    if (!entry || isExpired(entry) || wasDeleted()) return null;
    keepLoaded(entryId, entry);
    return entry;
  }

  /** Replaces the entry, then removes the oldest entries that exceed the limits. */
  async function writeEntry(entryId, entry) {
    keepLoaded(entryId, entry);
    const length = entry.streets.reduce((sum, street) => sum + street.pointLines.length, 0);
    if (length > MAX_ENTRY_LENGTH) return;
    await persistence.writeValue(`${entryId}${entry.fetchedAt}:${length}`, entry);
    await deleteExpiredEntries();
  }

  async function deleteExpiredEntries() {
    for (const [entryId, entry] of loadedEntries) {
      if (isExpired(entry)) loadedEntries.delete(entryId);
    }
    const storedEntries = (await persistence.listKeys(KEY_PREFIX)).map(parseKey);
    const surplusKeys = listSurplusKeys(storedEntries);
    // The predicate also sees the copies of unreadable values, which must expire as well.
    await persistence.removeByPrefix(
      KEY_PREFIX,
      (key) => surplusKeys.has(key) || isExpired(parseKey(key))
    );
  }

  async function countStreets() {
    const storedEntries = (await persistence.listKeys(KEY_PREFIX)).map(parseKey);
    return new Set(storedEntries.map((entry) => entry.streetHash)).size;
  }

  function deleteEntries() {
    deletionCount += 1;
    loadedEntries.clear();
    return persistence.removeByPrefix(KEY_PREFIX);
  }

  return {
    readEntry,
    writeEntry,
    trackDeletions,
    countStreets,
    deleteEntries,
    deleteExpiredEntries
  };
}

export function getEntryId({ type, street, province, district }) {
  return `${KEY_PREFIX}${createHashKey(type, street)}:${createHashKey(province, district)}:`;
}

function parseKey(key) {
  const [, streetHash, regionHash, fetchedAt, length] = key.split(":");
  return { key, streetHash, regionHash, fetchedAt: Number(fetchedAt), length: Number(length) };
}

/** The keys that a newer entry has replaced, and the oldest keys beyond the limits. */
function listSurplusKeys(storedEntries) {
  const keptIds = new Set();
  const surplusKeys = new Set();
  let totalLength = 0;
  storedEntries.sort((first, second) => second.fetchedAt - first.fetchedAt);
  for (const { key, streetHash, regionHash, length } of storedEntries) {
    const isFull = keptIds.size >= MAX_STORED_COUNT || totalLength + length > MAX_STORED_LENGTH;
    if (isFull || keptIds.has(streetHash + regionHash)) {
      surplusKeys.add(key);
    } else {
      keptIds.add(streetHash + regionHash);
      totalLength += length;
    }
  }
  return surplusKeys;
}
