import { isSameAddress } from "@/address/address";
import { createAcceptedJob, createDestination, hasAddress, isJobOpen } from "@/jobs/job";
import { acceptOffer } from "@/jobs/reducer/apply-offer-screen";
import {
  addJobs,
  clearAwaitedApp,
  completePickup,
  replaceJob,
  setDisplayedJob,
  setOffer,
  updateJobs
} from "@/jobs/reducer/job-state";
import {
  findEarlierJob,
  findShownJob,
  getLegAddress,
  identifiesOrder,
  isCompatible,
  listCandidateJobs
} from "@/jobs/reducer/match-job";
import { isCurrentStopGuided } from "@/jobs/select-guidance";
import { selectJob } from "@/jobs/select-stops";

/** After an arrival, other apps' screens open no guidance for at most this long. */
const HANDOVER_TIMEOUT_MS = 5 * 60_000;

/** Applies a screen of kind "pickup" or "delivery". */
export function applyLegScreen(state, app, screen, context) {
  if (screen.isAddressOnly) return applyAddressPopup(state, app, screen, context);

  const candidates = listCandidateJobs(state, app, screen, context);
  const shownJob = findShownJob(candidates, screen);
  if (shownJob) return applyToJob(state, shownJob, screen, context);

  if (followsOffer(state.offers[app], screen, candidates)) {
    return applyLegScreen(acceptOffer(state, app, context), app, screen, context);
  }
  if (findEarlierJob(candidates, screen, context)) return state;
  if (!identifiesOrder(screen) && candidates.length > 0) return state;

  const newJob = createAcceptedJob({ sourceApp: app, fee: screen.fee }, context);
  const unconfirmedJob = findUnconfirmedJob(candidates, screen);
  if (!unconfirmedJob) return applyToJob(addJobs(state, [newJob]), newJob, screen, context);

  // The offer named another store, so its addresses are not this order's.
  const job = { ...unconfirmedJob, storeKey: null, delivery: null };
  return applyToJob(replaceJob(state, job), job, screen, context);
}

function followsOffer(offer, screen, candidates) {
  if (!offer || screen.kind !== "pickup") return false;
  if (!identifiesOrder(screen)) return !candidates.some(isJobOpen);
  const hasUnseenCards = offer.orders.length < (offer.orderCount ?? 1);
  return hasUnseenCards || offer.orders.some((order) => isPickupOfOrder(screen, order));
}

/** A return trip's offer names the store, and its pickup is at the customer's address. */
function isPickupOfOrder(screen, { storeKey, pickupAddress }) {
  if (isCompatible(storeKey, screen.storeKey)) return true;
  return (
    Boolean(pickupAddress && screen.pickupAddress) &&
    isSameAddress(pickupAddress, screen.pickupAddress)
  );
}

/** The oldest accepted job that no screen has shown yet. */
function findUnconfirmedJob(candidates, screen) {
  if (!screen.pickupAddress) return null;
  return candidates.find((job) => job.state === "to_pickup" && !job.reportedLeg && !job.pickup);
}

/** A popup names no order, so it belongs to the order that was on screen when it opened. */
function applyAddressPopup(state, app, screen, context) {
  const job = selectJob(state, state.displayedJobIds[app]);
  const address = getLegAddress(screen);
  if (!job || !isJobOpen(job) || job[screen.kind] || !address || state.offers[app]) return state;
  const destination = createDestination(address, "screen", context);
  const nextState = replaceJob(state, { ...job, [screen.kind]: destination });
  return isCurrentStopGuided(state) ? nextState : followJob(nextState, job);
}

function applyToJob(state, job, screen, context) {
  const app = job.sourceApp;
  const wasDisplayed = state.displayedJobIds[app] === job.id;
  let nextState = setDisplayedJob(setOffer(state, app, null), app, job.id);
  if (!isJobOpen(job)) return nextState;

  nextState = replaceJob(nextState, mergeScreen(job, screen, context));
  nextState = shareStoreAddress(nextState, job.sourceApp, screen, context);
  const isPickedUp = screen.kind === "delivery" && job.reportedLeg !== "delivery";
  if (isPickedUp) nextState = completeShownPickups(nextState, job, context);

  const hasAppMovedOn =
    screen.isAddressExpected &&
    !wasDisplayed &&
    selectJob(state, state.activeJobId).sourceApp === app;
  const isNextStop = hasAppMovedOn || !isCurrentStopGuided(state);
  const shouldFollow = isPickedUp || (isNextStop && !isHandoverInOtherApp(state, app, context));
  return shouldFollow ? followJob(nextState, job) : clearAwaitedApp(nextState, app);
}

function isHandoverInOtherApp({ jobs, awaitedApp }, app, { time }) {
  if (!awaitedApp || awaitedApp === app) return false;
  return jobs
    .filter((job) => job.sourceApp === awaitedApp && job.endReason === "arrival")
    .some((job) => !job.isEndReported && time - job.updatedAt < HANDOVER_TIMEOUT_MS);
}

/** Once a bundle's deliveries begin, the stores that the app has led to are all visited. */
function completeShownPickups(state, shownJob, context) {
  const isVisitedInBundle = (job) =>
    shownJob.isBundle && job.offerKey === shownJob.offerKey && job.reportedLeg === "pickup";
  return state.jobs
    .filter((job) => job.state === "to_pickup")
    .filter((job) => job.id === shownJob.id || isVisitedInBundle(job))
    .reduce((nextState, job) => completePickup(nextState, job.id, context), state);
}

/** A route that the rider has started takes precedence over the delivery app's order. */
function followJob(state, job) {
  const activeJobId = state.route.isStarted ? state.activeJobId : job.id;
  return { ...state, activeJobId, awaitedApp: null };
}

/** Returns `job` itself when the screen adds nothing. */
function mergeScreen(job, screen, context) {
  const leg = screen.kind;
  const address = getLegAddress(screen);
  const isNewAddress = address && !hasAddress(job, leg, address) && canReplace(job[leg], address);
  const changes = {
    orderCode: job.orderCode ?? screen.orderCode,
    storeKey: job.storeKey ?? screen.storeKey,
    reportedLeg: job.reportedLeg === "delivery" ? "delivery" : leg,
    [leg]: isNewAddress ? createDestination(address, "screen", context) : job[leg]
  };
  const hasChanges = Object.entries(changes).some(([field, value]) => job[field] !== value);
  return hasChanges ? { ...job, ...changes, updatedAt: context.time } : job;
}

/** A screen can show the road form and the lot form of one building in turn. */
function canReplace(destination, address) {
  if (!destination || destination.source === "offer") return true;
  return destination.source === "screen" && destination.address.type === address.type;
}

/** One pickup screen can stand for several orders from its store. */
function shareStoreAddress(state, app, { pickupAddress, storeKey }, context) {
  if (!pickupAddress || storeKey === null) return state;
  return updateJobs(state, (job) =>
    job.sourceApp === app && job.storeKey === storeKey && job.state === "to_pickup" && !job.pickup
      ? { ...job, pickup: createDestination(pickupAddress, "screen", context) }
      : job
  );
}
