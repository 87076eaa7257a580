/** Reads History a page at a time. A day without a job in the jobs store is read only once. */
export function createHistoryPager(jobs) {
  const cachedDays = new Map();

  async function loadDay(workDay) {
    if (jobs.store.getState().jobs.some((job) => job.workDay === workDay)) {
      cachedDays.delete(workDay);
      return jobs.loadWorkDay(workDay);
    }
    if (!cachedDays.has(workDay)) cachedDays.set(workDay, await jobs.loadWorkDay(workDay));
    return cachedDays.get(workDay);
  }

  /**
   * Reads work days, newest first, until they hold `minimumJobCount` jobs. Resolves to a flat
   * list of day headers and jobs for FlashList, and whether earlier days remain.
   */
  async function loadPage(minimumJobCount) {
    const items = [];
    let jobCount = 0;
    for (const workDay of await jobs.listWorkDays()) {
      if (jobCount >= minimumJobCount) return { items, jobCount, hasMore: true };
      const dayJobs = (await loadDay(workDay)).filter((job) => job.state !== "offered");
      if (dayJobs.length === 0) continue;
      items.push(
        { type: "day", key: workDay, workDay, dayJobs },
        ...dayJobs.map((job) => ({ type: "job", key: job.id, job })).reverse()
      );
      jobCount += dayJobs.length;
    }
    return { items, jobCount, hasMore: false };
  }

  return { loadPage, clearCache: () => cachedDays.clear() };
}
