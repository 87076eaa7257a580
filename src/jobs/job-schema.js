import { z } from "zod";

import { addressSchema } from "@/address/address";
import { JOB_STATES, LEGS } from "@/jobs/job";

const legSchema = z.enum(LEGS);

const destinationSchema = z.object({
  address: addressSchema,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  receivedAt: z.number(),
  source: z.enum(["offer", "screen", "rider"]),
  /** What the delivery app shows, after the rider corrected `address`. */
  replacedAddress: addressSchema.nullable(),
  /** Guidance was opened for this leg, so it does not open again by itself. */
  isGuided: z.boolean()
});

const addressUseSchema = z.object({
  leg: legSchema,
  type: z.enum(["navigation", "transfer"]),
  /** A navigation app ID, or the name of the paired phone. */
  recipient: z.string(),
  usedAt: z.number()
});

export const jobSchema = z.object({
  id: z.string(),
  sourceApp: z.string(),
  workDay: z.string(),
  createdAt: z.number(),
  updatedAt: z.number(),
  state: z.enum(JOB_STATES),
  endReason: z.enum(["app", "rider", "arrival", "timeout"]).nullable(),
  fee: z.int().nullable(),
  isBundle: z.boolean(),
  pickup: destinationSchema.nullable(),
  delivery: destinationSchema.nullable(),
  addressUses: z.array(addressUseSchema),
  /** `offerKey`, `orderCode` and `storeKey` come from `parseScreen` and match screens to the job. */
  offerKey: z.string().nullable(),
  orderCode: z.string().nullable(),
  storeKey: z.string().nullable(),
  /** The furthest leg that the delivery app has shown. */
  reportedLeg: legSchema.nullable(),
  /** The delivery app has shown the completion or cancellation. */
  isEndReported: z.boolean(),
  /** The rider undid a finish, so arrival does not finish the job again. */
  isArrivalIgnored: z.boolean(),
  /** The leg for which "Address not found" was shown. */
  missingAddressLeg: legSchema.nullable()
});
