import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { getDayOfYear } from "date-fns/getDayOfYear";
import { isMonday } from "date-fns/isMonday";
import { parseISO } from "date-fns/parseISO";
import { startOfMonth } from "date-fns/startOfMonth";
import { subDays } from "date-fns/subDays";
import { subMonths } from "date-fns/subMonths";

import { parseAddress } from "@/address/parse-address";
import { createDestination, createOfferedJob, LEGS } from "@/jobs/job";
import { formatDay, getWorkDay } from "@/jobs/work-day";
import { groupEntries } from "@/ledger/entry";
import { getMonth } from "@/ledger/ledger-dates";

import { createOrder, formatRoadAddress } from "./orders";

const WORK_DAY_START_HOUR = 6;
const JOB_DAY_COUNT = 7;
const JOBS_PER_DAY = 8;
const JOB_INTERVAL_MS = 27 * millisecondsInMinute;
const LEG_DURATION_MS = 11 * millisecondsInMinute;
const LEDGER_MONTH_COUNT = 12;
const SOURCE_APPS = ["baemin", "coupang", "baemin", "baemin", "coupang", "insung"];

export const DEMO_SETTINGS = { monthlyGoal: 3_500_000 };

function createDemoJob(jobIndex, time) {
  const workDay = getWorkDay(time, WORK_DAY_START_HOUR);
  const context = { time, workDay, createId: () => crypto.randomUUID() };
  const sourceApp = SOURCE_APPS[jobIndex % SOURCE_APPS.length];
  const fee = sourceApp === "insung" ? 14_000 : 3200 + ((jobIndex * 7) % 9) * 300;
  const job = createOfferedJob({ sourceApp, fee, endReason: "app", isEndReported: true }, context);
  if (jobIndex % 11 === 6) return { ...job, state: "rejected" };

  const order = createOrder(jobIndex + 5);
  const isCancelled = jobIndex % 13 === 10;
  for (const [legIndex, leg] of LEGS.slice(0, isCancelled ? 1 : 2).entries()) {
    const usedAt = time + legIndex * LEG_DURATION_MS;
    const address = parseAddress(formatRoadAddress(order[leg]));
    const { lat, lng } = order[leg];
    job[leg] = {
      ...createDestination(address, "screen", { time: usedAt }),
      lat,
      lng,
      isGuided: true
    };
    job.addressUses.push({ leg, type: "navigation", recipient: "kakaonavi", usedAt });
  }
  const updatedAt = time + 2 * LEG_DURATION_MS;
  return { ...job, state: isCancelled ? "cancelled" : "done", updatedAt };
}

/** Oldest first. The newest job ends shortly before `time`. */
function createDemoJobs(time) {
  return Array.from({ length: JOB_DAY_COUNT * JOBS_PER_DAY }, (_, jobIndex) => {
    const dayOffset = Math.floor(jobIndex / JOBS_PER_DAY);
    const ageMs = dayOffset * millisecondsInDay + ((jobIndex % JOBS_PER_DAY) + 1) * JOB_INTERVAL_MS;
    return createDemoJob(jobIndex, time - ageMs);
  }).reverse();
}

function createDayEntries(day) {
  const variation = ((getDayOfYear(day) * 7) % 11) + ((day.getMonth() * 5) % 7);
  const createIncome = (category, orderCount) => ({
    type: "income",
    category,
    orderCount,
    amount: orderCount * (4100 + variation * 20)
  });
  const entries = [
    createIncome("baemin", 14 + variation),
    createIncome("coupang", 9 + (variation % 5)),
    { type: "expense", category: "fuel", amount: 9000 + (variation % 4) * 1000 },
    variation % 3 === 0 && { type: "expense", category: "meal", amount: 9500 },
    day.getDate() === 10 && { type: "expense", category: "insurance", amount: 168_000 },
    { type: "driving", category: "driving", amount: 0, distanceKm: 72 + variation * 3 }
  ];
  return entries.filter(Boolean).map((fields) => ({
    id: crypto.randomUUID(),
    date: formatDay(day),
    orderCount: null,
    distanceKm: null,
    source: "manual",
    sourceApp: null,
    note: "",
    updatedAt: day.getTime(),
    ...fields
  }));
}

/** Up to yesterday, with Mondays off. */
function createDemoEntries(time) {
  const end = subDays(parseISO(getWorkDay(time, WORK_DAY_START_HOUR)), 1);
  const start = startOfMonth(subMonths(end, LEDGER_MONTH_COUNT));
  return eachDayOfInterval({ start, end })
    .filter((day) => !isMonday(day))
    .flatMap(createDayEntries);
}

/** A week of finished jobs and a year of ledger entries before `time`, by storage key. */
export function createDemoValues(time) {
  return Object.fromEntries([
    ...groupEntries(createDemoJobs(time), (job) => `jobs:${job.workDay}`),
    ...groupEntries(createDemoEntries(time), (entry) => `ledger:${getMonth(entry.date)}`)
  ]);
}
