import { subDays } from "date-fns/subDays";

import { parseAddress } from "@/address/parse-address";
import { createAcceptedJob, createDestination } from "@/jobs/job";
import { getWorkDay } from "@/jobs/work-day";

import { createOrder, formatRoadAddress } from "../simulator/orders";

export const JOB_INTERVAL_MS = 5 * 60_000;

function createFinishedJob(orderIndex, context) {
  const order = createOrder(orderIndex);
  const toDestination = (building) => ({
    ...createDestination(parseAddress(formatRoadAddress(building)), "screen", context),
    lat: building.lat,
    lng: building.lng
  });
  const job = createAcceptedJob({ sourceApp: "baemin", fee: order.fee }, context);
  return {
    ...job,
    state: "done",
    endReason: "app",
    pickup: toDestination(order.pickup),
    delivery: toDestination(order.delivery)
  };
}

/** `storedValues` with finished jobs on each of the `dayCount` work days before `time`. */
export function createStoredJobs({ time, dayCount, jobsPerDay }) {
  const entries = Array.from({ length: dayCount }, (_, dayIndex) => {
    const startTime = subDays(time, dayIndex + 1).getTime();
    const workDay = getWorkDay(startTime, 6);
    const jobs = Array.from({ length: jobsPerDay }, (_, jobIndex) =>
      createFinishedJob(dayIndex * jobsPerDay + jobIndex, {
        time: startTime + jobIndex * JOB_INTERVAL_MS,
        workDay,
        createId: () => `${workDay}-${jobIndex}`
      })
    );
    return [`jobs:${workDay}`, jobs];
  });
  return Object.fromEntries(entries);
}
