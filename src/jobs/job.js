import { isSameAddress } from "@/address/address";

export const LEGS = ["pickup", "delivery"];

const NEXT_STATES = {
  offered: ["accepted", "rejected"],
  accepted: ["to_pickup", "cancelled"],
  to_pickup: ["to_delivery", "cancelled"],
  to_delivery: ["done", "cancelled"],
  // Undo.
  done: ["to_delivery"],
  rejected: [],
  cancelled: []
};

export const JOB_STATES = Object.keys(NEXT_STATES);

/** @param {{ time: number, workDay: string, createId: () => string }} context */
export function createOfferedJob(fields, { time, workDay, createId }) {
  return {
    id: createId(),
    workDay,
    createdAt: time,
    updatedAt: time,
    state: "offered",
    endReason: null,
    fee: null,
    isBundle: false,
    pickup: null,
    delivery: null,
    addressUses: [],
    offerKey: null,
    orderCode: null,
    storeKey: null,
    reportedLeg: null,
    isEndReported: false,
    isArrivalIgnored: false,
    missingAddressLeg: null,
    ...fields
  };
}

export function createAcceptedJob(fields, context) {
  const acceptedJob = transitionJob(createOfferedJob(fields, context), "accepted", context);
  return transitionJob(acceptedJob, "to_pickup", context);
}

/** Returns `job` itself when the transition to `nextState` is invalid. */
export function transitionJob(job, nextState, { time }, changes = {}) {
  if (!NEXT_STATES[job.state].includes(nextState)) return job;
  return { ...job, ...changes, state: nextState, updatedAt: time };
}

/** The value of `job.pickup` or `job.delivery`. `source` is "offer", "screen" or "rider". */
export function createDestination(address, source, { time }) {
  return {
    address,
    lat: null,
    lng: null,
    receivedAt: time,
    source,
    replacedAddress: null,
    isGuided: false
  };
}

export function updateDestination(job, leg, changes) {
  return job[leg] ? { ...job, [leg]: { ...job[leg], ...changes } } : job;
}

export function isJobOpen(job) {
  return job.state === "to_pickup" || job.state === "to_delivery";
}

/** "pickup" or "delivery", or null when the job is not open. */
export function getCurrentLeg(job) {
  if (!isJobOpen(job)) return null;
  return job.state === "to_pickup" ? "pickup" : "delivery";
}

/** Also true for the address that the rider corrected, which the delivery app still shows. */
export function hasAddress(job, leg, address) {
  const destination = job[leg];
  if (!destination) return false;
  return [destination.address, destination.replacedAddress].some(
    (knownAddress) => knownAddress && isSameAddress(knownAddress, address)
  );
}
