import { z } from "zod";

import { OFFER_TIMEOUT_MS } from "@/jobs/reducer/apply-offer-screen";

const EXPIRY_MARGIN_MS = 2000;

/** Enough to recognize an offer again. `offerKey` is a hash, so this holds no address. */
export const offerIdentitySchema = z.object({
  offerKey: z.string(),
  countdownSeconds: z.number().nullable(),
  seenAt: z.number()
});

export function createOfferIdentity({ offerKey, countdownSeconds }, time) {
  return { offerKey, countdownSeconds, seenAt: time };
}

export function isOfferLive(identity, time) {
  if (!identity) return false;
  const { countdownSeconds, seenAt } = identity;
  const lifetimeMs = countdownSeconds === null ? OFFER_TIMEOUT_MS : countdownSeconds * 1000;
  return time - seenAt < lifetimeMs + EXPIRY_MARGIN_MS;
}

/** A countdown that runs down is the same offer. One that went up is a new, identical offer. */
export function isSameOffer(identity, screen, time) {
  if (!isOfferLive(identity, time) || identity.offerKey !== screen.offerKey) return false;
  const hasCountdowns = identity.countdownSeconds !== null && screen.countdownSeconds !== null;
  return !hasCountdowns || screen.countdownSeconds <= identity.countdownSeconds;
}
