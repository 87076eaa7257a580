import {
  createAcceptedJob,
  createDestination,
  createOfferedJob,
  hasAddress,
  transitionJob
} from "@/jobs/job";
import { addJobs, setOffer } from "@/jobs/reducer/job-state";

/** Longer than any delivery app's countdown. */
export const OFFER_TIMEOUT_MS = 60_000;

export function recordOffer(state, app, screen, { time }) {
  const { offerKey, fee, isBundle, orderCount, orders } = screen;
  const isCardMissing = fee === null && orders.length === 0;
  if (isCardMissing && state.offers[app]) return state;
  return setOffer(state, app, { offerKey, fee, isBundle, orderCount, orders, seenAt: time });
}

/** Creates one job per order of the offer that `app` showed last. */
export function acceptOffer(state, app, context) {
  const offer = state.offers[app];
  if (!offer) return state;
  const stateWithoutOffer = setOffer(state, app, null);
  if (isAlreadyAccepted(state, offer, context)) return stateWithoutOffer;

  const jobs = listOrderFees(offer).map((fee, orderIndex) => {
    const { storeKey = null, pickupAddress, deliveryAddress } = offer.orders[orderIndex] ?? {};
    const fields = {
      sourceApp: app,
      fee,
      isBundle: offer.isBundle,
      offerKey: offer.offerKey,
      storeKey,
      pickup: pickupAddress ? createDestination(pickupAddress, "offer", context) : null,
      delivery: deliveryAddress ? createDestination(deliveryAddress, "offer", context) : null
    };
    return createAcceptedJob(fields, context);
  });
  return addJobs(stateWithoutOffer, jobs);
}

/** Records the offer without its addresses. */
export function rejectOffer(state, app, context) {
  const offer = state.offers[app];
  if (!offer) return state;
  const fields = { sourceApp: app, fee: offer.fee, isBundle: offer.isBundle, endReason: "app" };
  const rejectedJob = transitionJob(createOfferedJob(fields, context), "rejected", context);
  return { ...setOffer(state, app, null), jobs: [...state.jobs, rejectedJob] };
}

/** The card can be drawn again after the delivery app has confirmed the acceptance. */
function isAlreadyAccepted(state, { offerKey, orders }, { time }) {
  const isJobOfOrder = (job, { storeKey, deliveryAddress }) =>
    job.storeKey === storeKey && deliveryAddress && hasAddress(job, "delivery", deliveryAddress);
  return state.jobs
    .filter((job) => time - job.createdAt < OFFER_TIMEOUT_MS)
    .some((job) => job.offerKey === offerKey || orders.some((order) => isJobOfOrder(job, order)));
}

/** Each card's own fee, or equal shares of the total when the cards do not add up to it. */
function listOrderFees({ fee, orderCount, orders }) {
  const jobCount = Math.max(orderCount ?? 1, 1);
  const cardFees = Array.from({ length: jobCount }, (_, index) => orders[index]?.fee ?? null);
  const cardTotal = cardFees.reduce((total, cardFee) => total + (cardFee ?? 0), 0);
  if (fee === null || cardTotal === fee) return cardFees;
  const share = Math.floor(fee / jobCount);
  return cardFees.map((_, index) => (index === 0 ? fee - share * (jobCount - 1) : share));
}
