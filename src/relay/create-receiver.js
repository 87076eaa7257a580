import { createRelayApi } from "@/api/relay-api";
import { createTimer } from "@/runtime/create-timer";

const ACKNOWLEDGEMENT_RETRY_DELAY_MS = 5000;

/** Takes jobs from the socket and from the catch-up request to the inbox, then acknowledges. */
export function createReceiver(runtime, { store, inbox, getCipher }) {
  const { services, account, notices } = runtime;
  const relayApi = createRelayApi(services.http);
  const retryTimer = createTimer(runtime);
  const unacknowledgedIds = new Set();
  let bufferedJobs = [];
  let catchUpCount = 0;
  let isAcknowledging = false;
  let lastSequenceNumber = 0;

  async function acknowledgeJobs() {
    if (isAcknowledging) return;
    isAcknowledging = true;
    try {
      for (const id of unacknowledgedIds) {
        const { isOk } = await account.sendRequest((token) => relayApi.acknowledgeJob(token, id));
        if (!isOk) return scheduleAcknowledgement();
        unacknowledgedIds.delete(id);
      }
    } finally {
      isAcknowledging = false;
    }
  }

  // A new socket repeats every unacknowledged job, so only a live one needs a retry.
  function scheduleAcknowledgement() {
    if (store.getState().connectionStatus !== "connected") return unacknowledgedIds.clear();
    retryTimer.schedule(ACKNOWLEDGEMENT_RETRY_DELAY_MS, acknowledgeJobs);
  }

  async function applyJobs(jobs) {
    const { partner, isReceivingActive } = store.getState();
    if (!isReceivingActive || jobs.length === 0) return;
    const updates = jobs.map(getCipher().decryptUpdate).filter(Boolean);
    if (updates.length < jobs.length) {
      notices.showNotice({ messageKey: "pairing:notices.unreadableUpdate", tone: "warning" });
    }
    lastSequenceNumber = jobs.at(-1).sequenceNumber;
    await inbox.applyUpdates(updates, partner.publicKey);
    jobs.forEach(({ id }) => unacknowledgedIds.add(id));
    await acknowledgeJobs();
  }

  async function receiveJob(job) {
    if (catchUpCount > 0) bufferedJobs.push(job);
    else await applyJobs([job]);
  }

  /** A socket sends a backlog job by job. One request returns it whole, so guidance opens once. */
  async function catchUp() {
    if (!store.getState().isReceivingActive) return;
    catchUpCount += 1;
    try {
      const { isOk, data } = await account.sendRequest((token) =>
        relayApi.listJobs(token, lastSequenceNumber)
      );
      if (isOk) bufferedJobs.push(...data.jobs);
    } finally {
      catchUpCount -= 1;
    }
    if (catchUpCount > 0) return;
    const jobsById = new Map(bufferedJobs.map((job) => [job.id, job]));
    bufferedJobs = [];
    const jobs = [...jobsById.values()];
    await applyJobs(jobs.sort((first, second) => first.sequenceNumber - second.sequenceNumber));
  }

  return { receiveJob, catchUp, stop: retryTimer.cancel };
}
