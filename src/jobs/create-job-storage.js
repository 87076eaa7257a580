import { z } from "zod";

import { LEGS } from "@/jobs/job";
import { jobSchema } from "@/jobs/job-schema";
import { createSerialQueue } from "@/runtime/create-serial-queue";

const DAY_KEY_PREFIX = "jobs:";
const TRACKING_KEY = "job-tracking";
const WORK_DAY_LENGTH = "yyyy-MM-dd".length;

const daySchema = z.compile(z.array(jobSchema));

const trackingSchema = z.object({
  /** The days that start-up must read to find every open job. */
  workDays: z.array(z.string()),
  activeJobId: z.string().nullable(),
  route: z.object({ stopIds: z.array(z.string()), isStarted: z.boolean() }),
  addressNotFoundJobId: z.string().nullable(),
  displayedJobIds: z.record(z.string(), z.string().nullable()),
  awaitedApp: z.string().nullable(),
  lastGuidance: z.object({ jobId: z.string(), leg: z.enum(LEGS) }).nullable()
});

/** Jobs under one key per work day. Operations run in call order, so none overwrites another. */
export function createJobStorage({ persistence }) {
  const enqueue = createSerialQueue();
  /** The day written last, which spares a read on every change. */
  let cachedDay = null;
  let lastTrackingText = null;

  async function readDay(workDay) {
    if (cachedDay?.workDay === workDay) return cachedDay.jobs;
    return (await persistence.readValue(DAY_KEY_PREFIX + workDay, daySchema)) ?? [];
  }

  /** Replaces the jobs of `workDay` with `updateJobs(jobs)`. Resolves to whether it had or has any. */
  function updateDay(workDay, updateJobs) {
    return enqueue(async () => {
      const storedJobs = await readDay(workDay);
      const jobs = updateJobs(storedJobs);
      // A day that could not be read is empty too, and must stay in storage.
      if (storedJobs.length === 0 && jobs.length === 0) return false;
      cachedDay = { workDay, jobs };
      persistence.writeValue(DAY_KEY_PREFIX + workDay, jobs.length > 0 ? jobs : undefined);
      return true;
    });
  }

  function saveJob(job) {
    return updateDay(job.workDay, (jobs) =>
      jobs.some(({ id }) => id === job.id)
        ? jobs.map((storedJob) => (storedJob.id === job.id ? job : storedJob))
        : [...jobs, job]
    );
  }

  function saveState(state, previousState) {
    if (state.jobs !== previousState.jobs) {
      const previousJobs = new Set(previousState.jobs);
      state.jobs.filter((job) => !previousJobs.has(job)).forEach(saveJob);
    }
    const tracking = extractTracking(state);
    const trackingText = JSON.stringify(tracking);
    if (trackingText === lastTrackingText) return;
    lastTrackingText = trackingText;
    enqueue(() => void persistence.writeValue(TRACKING_KEY, tracking));
  }

  /** Reads today and the days with open jobs, however long the history is. */
  async function loadState(today) {
    const storedTracking = await persistence.readValue(TRACKING_KEY, trackingSchema);
    const { workDays = [], ...tracking } = storedTracking ?? {};
    const days = await Promise.all([...new Set([...workDays, today])].sort().map(readDay));
    return { ...tracking, jobs: days.flat() };
  }

  function listWorkDays() {
    return enqueue(async () => (await persistence.listKeys(DAY_KEY_PREFIX)).map(getKeyDay));
  }

  function deleteDays(shouldDelete) {
    return enqueue(() => {
      cachedDay = null;
      return persistence.removeByPrefix(DAY_KEY_PREFIX, (key) => shouldDelete(getKeyDay(key)));
    });
  }

  return {
    loadState,
    saveState,
    updateDay,
    listWorkDays,
    deleteDays,
    loadWorkDay: (workDay) => enqueue(() => readDay(workDay))
  };
}

function getKeyDay(key) {
  return key.slice(DAY_KEY_PREFIX.length, DAY_KEY_PREFIX.length + WORK_DAY_LENGTH);
}

function extractTracking(state) {
  const { activeJobId, route, addressNotFoundJobId, displayedJobIds, awaitedApp, lastGuidance } =
    state;
  return {
    workDays: [...new Set(state.jobs.map((job) => job.workDay))],
    activeJobId,
    route,
    addressNotFoundJobId,
    displayedJobIds,
    awaitedApp,
    lastGuidance
  };
}
