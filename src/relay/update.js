import { z } from "zod";

import { addressSchema, isSameAddress } from "@/address/address";
import { LEGS } from "@/jobs/job";

export const UPDATE_LIFETIME_MS = 30 * 60_000;

/** The fields of a stop that leave the delivery phone. Parsing removes any other. */
export const relayedStopSchema = z.object({
  id: z.string(),
  jobId: z.string(),
  leg: z.enum(LEGS),
  sourceApp: z.string(),
  fee: z.number().nullable(),
  address: addressSchema.nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable()
});

/** One change of the delivery phone's current stop. `stop` is null when there is none. */
export const updateSchema = z.object({
  id: z.string(),
  /** Increases with each update of one sender. */
  version: z.int(),
  queuedAt: z.number(),
  stop: relayedStopSchema.nullable(),
  shouldOpenGuidance: z.boolean()
});

export function isUpdateExpired(update, now) {
  return now - update.queuedAt >= UPDATE_LIFETIME_MS;
}

function isSameDestination(first, second) {
  return Boolean(
    first?.address &&
    second?.address &&
    first.id === second.id &&
    isSameAddress(first.address, second.address)
  );
}

/**
 * Reduces consecutive updates to the last. An earlier request for guidance survives only while the
 * destination stays the same, as when coordinates follow an address.
 */
export function mergeUpdates(earlier, later) {
  const isStillRequested =
    earlier.shouldOpenGuidance && isSameDestination(earlier.stop, later.stop);
  const shouldOpenGuidance = later.shouldOpenGuidance || isStillRequested;
  return { stop: later.stop, shouldOpenGuidance };
}

/** Returns the stop to which `updates`, oldest first, finally ask for guidance, or null. */
export function findStopToOpen(updates) {
  const { stop, shouldOpenGuidance } = updates.reduce(mergeUpdates, { stop: null });
  return shouldOpenGuidance && stop?.address ? stop : null;
}
