import { isSameAddress, withRegionOf } from "@/address/address";
import { getCurrentLeg, updateDestination } from "@/jobs/job";
import { finishJob, replaceJob } from "@/jobs/reducer/job-state";
import { selectJob } from "@/jobs/select-stops";

const MAX_ADDRESS_USE_COUNT = 100;

/** Ignores coordinates that arrive after the address has changed. */
export function applyStopLocated(state, { stop, location }) {
  const job = selectJob(state, stop.jobId);
  const address = job?.[stop.leg]?.address;
  if (!address || !isSameAddress(address, stop.address)) return state;
  const changes = {
    lat: location.lat,
    lng: location.lng,
    address: withRegionOf(address, location)
  };
  return replaceJob(state, updateDestination(job, stop.leg, changes));
}

/** Guidance to a later leg does not count: that leg still opens when its turn comes. */
export function applyGuidanceRequested(state, { jobId, leg }) {
  const job = selectJob(state, jobId);
  const nextState = { ...state, lastGuidance: { jobId, leg } };
  if (!job || getCurrentLeg(job) !== leg) return nextState;
  return replaceJob(nextState, updateDestination(job, leg, { isGuided: true }));
}

export function applyAddressUsed(state, { jobId, addressUse }) {
  const job = selectJob(state, jobId);
  return job ? replaceJob(state, addAddressUse(job, addressUse)) : state;
}

export function addAddressUse(job, addressUse) {
  return { ...job, addressUses: [...job.addressUses, addressUse].slice(-MAX_ADDRESS_USE_COUNT) };
}

/** With `awaitsHandover`, the next stop opens after the delivery app shows the completion. */
export function applyArrival(state, { jobId, awaitsHandover }, context) {
  const job = selectJob(state, jobId);
  const nextState = finishJob(state, job, "arrival", context);
  return { ...nextState, awaitedApp: awaitsHandover ? job.sourceApp : null };
}

export function applyAddressNotFound(state, { jobId }) {
  const job = selectJob(state, jobId);
  const nextState = replaceJob(state, { ...job, missingAddressLeg: getCurrentLeg(job) });
  return { ...nextState, addressNotFoundJobId: jobId };
}

export function applyJobsLoaded(state, { jobs }) {
  const newJobs = jobs.filter((job) => !selectJob(state, job.id));
  const allJobs = [...state.jobs, ...newJobs];
  return { ...state, jobs: allJobs.sort((first, second) => first.createdAt - second.createdAt) };
}
