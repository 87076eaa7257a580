import { createHistoryPager } from "@/screens/history/create-history-pager";

import { startTestPhone } from "../../../../dev/testing/start-test-phone";
import { createStoredJobs } from "../../../../dev/testing/stored-jobs";

async function createPager() {
  const time = new Date(2026, 9, 14, 12).getTime();
  const storedValues = createStoredJobs({ time, dayCount: 4, jobsPerDay: 2 });
  const { runtime } = await startTestPhone({ time, storedValues });
  const loadWorkDay = jest.spyOn(runtime.jobs, "loadWorkDay");
  return { pager: createHistoryPager(runtime.jobs), loadWorkDay };
}

test("a page holds whole days, newest job first", async () => {
  const { pager } = await createPager();

  const page = await pager.loadPage(3);

  expect(page.items.map((item) => item.key)).toEqual([
    "2026-10-13",
    "2026-10-13-1",
    "2026-10-13-0",
    "2026-10-12",
    "2026-10-12-1",
    "2026-10-12-0"
  ]);
  expect(page.hasMore).toBe(true);
});

test("a longer page reads only the days that it adds", async () => {
  const { pager, loadWorkDay } = await createPager();
  await pager.loadPage(3);
  loadWorkDay.mockClear();

  const page = await pager.loadPage(100);

  expect(loadWorkDay.mock.calls).toEqual([["2026-10-11"], ["2026-10-10"]]);
  expect(page.hasMore).toBe(false);
});
