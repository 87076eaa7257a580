import { addDays } from "date-fns/addDays";
import { parseISO } from "date-fns/parseISO";

import { LEGS } from "@/jobs/job";
import { addAddressUse } from "@/jobs/reducer/apply-assistant-event";
import { selectJob } from "@/jobs/select-stops";
import { formatDay } from "@/jobs/work-day";

const JOB_RETENTION_DAYS = 90;

/** Stored jobs of any day: reading them, recording their address uses, and deleting them. */
export function createJobHistory({ services, persistence, geocoder, relay }, tracker, jobStorage) {
  async function listWorkDays() {
    return (await jobStorage.listWorkDays()).reverse();
  }

  /** @param {"navigation" | "transfer"} type */
  function recordAddressUse({ jobId, leg, workDay }, type, recipient) {
    const addressUse = { leg, type, recipient, usedAt: services.clock.getTime() };
    if (selectJob(tracker.getState(), jobId)) {
      return tracker.dispatch({ type: "addressUsed", jobId, addressUse });
    }
    return jobStorage.updateDay(workDay, (jobs) =>
      jobs.map((job) => (job.id === jobId ? addAddressUse(job, addressUse) : job))
    );
  }

  /** Resolves to whether storage no longer holds the job, its streets or its queued updates. */
  async function deleteJob(job) {
    tracker.dispatch({ type: "jobDeleted", jobId: job.id });
    const [isDayUpdated] = await Promise.all([
      jobStorage.updateDay(job.workDay, (jobs) => jobs.filter(({ id }) => id !== job.id)),
      relay.deleteJobUpdates(job.id),
      // The job does not remember every address that it had, so all cached streets go.
      geocoder.deleteAddresses()
    ]);
    return (await persistence.flushWrites()) && isDayUpdated;
  }

  function deleteExpiredJobs() {
    const today = tracker.getState().workDay;
    return jobStorage.deleteDays((workDay) => getExpiryDay(workDay) <= today);
  }

  async function summarizeStoredAddresses() {
    let addressCount = 0;
    let lastExpiryDay = null;
    for (const workDay of await jobStorage.listWorkDays()) {
      const jobs = await jobStorage.loadWorkDay(workDay);
      const dayCount = jobs.flatMap((job) => LEGS.filter((leg) => job[leg])).length;
      addressCount += dayCount;
      if (dayCount > 0) lastExpiryDay = getExpiryDay(workDay);
    }
    return { addressCount, lastExpiryDay };
  }

  return { listWorkDays, recordAddressUse, deleteJob, deleteExpiredJobs, summarizeStoredAddresses };
}

function getExpiryDay(workDay) {
  return formatDay(addDays(parseISO(workDay), JOB_RETENTION_DAYS));
}
