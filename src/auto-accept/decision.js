import { z } from "zod";

import { AUTO_ACCEPT_APPS } from "@/auto-accept/accept-rule";
import { getFeeRange } from "@/auto-accept/evaluate-offer";

/** Results after which the rider must answer the offer, with the reason for each. */
export const FAILED_RESULTS = ["unreadable", "notOpened", "noEffect", "unconfirmed"];

export const decisionSchema = z.object({
  time: z.number(),
  app: z.enum(AUTO_ACCEPT_APPS),
  fee: z.int().nullable(),
  isBundle: z.boolean(),
  result: z.enum(["accepted", "rejected", "ignored", ...FAILED_RESULTS]),
  /** Where the fee lies against the range; null when it was not evaluated. */
  feePosition: z.enum(["inRange", "belowMin", "aboveMax"]).nullable()
});

export function getFeePosition({ fee, isBundle }, acceptRule) {
  const { min, max } = getFeeRange(acceptRule, isBundle);
  if (fee < min) return "belowMin";
  return fee > max ? "aboveMax" : "inRange";
}

/**
 * What `screen`, captured after a press, says about it.
 *
 * @param {"accept" | "reject"} action
 * @returns {"accepted" | "rejected" | "noEffect" | null} Null when it says nothing yet.
 */
export function readPressResult(action, screen) {
  const expectedResult = action === "accept" ? "accepted" : "rejected";
  if (screen.offerOutcome) {
    return screen.offerOutcome === expectedResult ? expectedResult : "noEffect";
  }
  const showsJob = screen.kind === "pickup" || screen.kind === "delivery";
  return showsJob || (action === "reject" && screen.isIdle) ? expectedResult : null;
}
