import { z } from "zod";

import { OFFER_TIMEOUT_MS } from "@/jobs/reducer/apply-offer-screen";

const EXPIRY_MARGIN_MS = 2000;
const COUNTDOWN_STEP_MS = 1000;

/** Enough to recognize an offer again. `offerKey` is a hash, so this holds no address. */
export const offerIdentitySchema = z.object({
  offerKey: z.string(),
  fee: z.int().nullable(),
  orderCount: z.int(),
  cardCount: z.int(),
  countdownSeconds: z.number().nullable(),
  seenAt: z.number(),
  /** The app has confirmed an outcome. It can still draw the card again. */
  hasEnded: z.boolean()
});

export function createOfferIdentity({ offerKey, fee, orderCount, orders, countdownSeconds }, time) {
  const cardCount = orders.length;
  return { offerKey, fee, orderCount, cardCount, countdownSeconds, seenAt: time, hasEnded: false };
}

/** Whether the rider can still answer the offer. */
export function isOfferOpen(identity, time) {
  return Boolean(identity) && !identity.hasEnded && !isExpired(identity, time);
}

/**
 * A countdown that runs down is the same offer. One that went up is a new, identical offer, and so
 * is one that has not run down since an outcome.
 */
export function isSameOffer(identity, screen, time) {
  if (!identity || isExpired(identity, time) || !hasSameContent(identity, screen)) return false;
  const hasCountdowns = identity.countdownSeconds !== null && screen.countdownSeconds !== null;
  const countdownChange = hasCountdowns ? screen.countdownSeconds - identity.countdownSeconds : 0;
  if (countdownChange !== 0) return countdownChange < 0;
  return !identity.hasEnded || time - identity.seenAt < COUNTDOWN_STEP_MS;
}

function isExpired({ countdownSeconds, seenAt }, time) {
  const lifetimeMs = countdownSeconds === null ? OFFER_TIMEOUT_MS : countdownSeconds * 1000;
  return time - seenAt >= lifetimeMs + EXPIRY_MARGIN_MS;
}

/** A bundle's `offerKey` changes as its cards enter or leave the tree. */
function hasSameContent(identity, { offerKey, fee, orderCount, orders }) {
  if (identity.offerKey === offerKey) return true;
  const isSameBundle = orderCount > 1 && identity.orderCount === orderCount && identity.fee === fee;
  return isSameBundle && Math.min(identity.cardCount, orders.length) < orderCount;
}
