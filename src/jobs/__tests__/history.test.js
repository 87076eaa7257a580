import { millisecondsInDay } from "date-fns/constants";

import { listJobStops } from "@/jobs/select-stops";

import { getStoredText } from "../../../dev/testing/get-stored-text";
import {
  completeDeliveryInApp,
  listJobs,
  listJobStates,
  listLaunches
} from "../../../dev/testing/job-queries";
import { startTestPhone } from "../../../dev/testing/start-test-phone";

const FIRST_WORK_DAY = "2026-10-14";

async function startPhoneWithFinishedJob(options) {
  const phone = await startTestPhone(options);
  const [order] = await phone.acceptOffer("baemin");
  await phone.perform(phone.simulator.baemin.completePickup);
  await completeDeliveryInApp(phone, "baemin");
  return { phone, order };
}

function skipDays(phone, dayCount) {
  return phone.clock.jumpTo(phone.clock.getTime() + dayCount * millisecondsInDay);
}

test("a job records each navigation app that received its addresses", async () => {
  const { phone } = await startPhoneWithFinishedJob();

  expect(listJobs(phone)[0].addressUses).toMatchObject([
    { leg: "pickup", type: "navigation", recipient: "kakaonavi" },
    { leg: "delivery", type: "navigation", recipient: "kakaonavi" }
  ]);
});

test("a tap on an earlier day's stop opens guidance and is recorded on that day", async () => {
  const { phone, order } = await startPhoneWithFinishedJob();
  await skipDays(phone, 3);
  const [job] = await phone.runtime.jobs.loadWorkDay(FIRST_WORK_DAY);

  await phone.perform(() => phone.runtime.jobs.openGuidance(listJobStops(job)[0]));

  const [storedJob] = await phone.runtime.jobs.loadWorkDay(FIRST_WORK_DAY);
  expect(listLaunches(phone).at(-1)).toBe(order.pickup);
  expect(storedJob.addressUses).toHaveLength(3);
});

test("the summary counts stored addresses and names their last expiry", async () => {
  const { phone } = await startPhoneWithFinishedJob();

  expect(await phone.runtime.jobs.summarizeStoredAddresses()).toEqual({
    addressCount: 2,
    lastExpiryDay: "2027-01-12"
  });
});

test("a job is kept for 89 days", async () => {
  const { phone } = await startPhoneWithFinishedJob();

  await skipDays(phone, 89);

  expect(await phone.runtime.jobs.listWorkDays()).toEqual([FIRST_WORK_DAY]);
});

test.each(["running", "restarted"])(
  "a %s app deletes jobs and streets after 90 days",
  async (mode) => {
    const { phone, order } = await startPhoneWithFinishedJob();
    if (mode === "restarted") phone.simulator.killProcess();

    await skipDays(phone, 90);
    if (mode === "restarted") await phone.restart();

    expect(getStoredText(phone)).not.toContain(order.delivery.road);
    expect(await phone.runtime.geocoder.countCachedStreets()).toBe(0);
  }
);

test("start-up reads no earlier day", async () => {
  const { phone } = await startPhoneWithFinishedJob();
  await skipDays(phone, 3);

  await phone.restart();

  expect(listJobs(phone)).toEqual([]);
});

test("moving the start of the work day back keeps the jobs of the day it returns to", async () => {
  const { phone } = await startPhoneWithFinishedJob({ settings: { workDayStartHour: 0 } });
  await phone.clock.jumpTo(Date.parse("2026-10-15T03:00:00+09:00"));
  await phone.restart();

  await phone.perform(() => phone.runtime.settings.updateSettings({ workDayStartHour: 6 }));
  await phone.acceptOffer("baemin");

  expect(listJobStates(phone)).toEqual(["done", "to_pickup"]);
  expect(await phone.runtime.jobs.loadWorkDay(FIRST_WORK_DAY)).toHaveLength(2);
});

describe("deletion", () => {
  test("of one job leaves no address or cached street, and keeps the other job", async () => {
    const { phone, order } = await startPhoneWithFinishedJob();
    await phone.acceptOffer("coupang");

    await phone.perform(() => phone.runtime.jobs.deleteJob(listJobs(phone)[0]));

    expect(getStoredText(phone)).not.toContain(order.delivery.road);
    expect(await phone.runtime.geocoder.countCachedStreets()).toBe(0);
    expect(await phone.runtime.jobs.loadWorkDay(FIRST_WORK_DAY)).toMatchObject([
      { sourceApp: "coupang" }
    ]);
  });

  test("of all addresses is not undone by writes and requests in flight", async () => {
    const phone = await startTestPhone({ state: { httpDelayMs: 700 } });
    phone.simulator.setState({ storageDelayMs: 300 });
    const order = await phone.perform(() => phone.simulator.baemin.assignJob(), 100);
    phone.simulator.openApp("gotjang");

    await phone.perform(phone.runtime.deleteAllAddresses, 60_000);

    expect(getStoredText(phone)).not.toContain(order.pickup.road);
    expect(await phone.perform(phone.runtime.geocoder.countCachedStreets)).toBe(0);
    expect(listLaunches(phone)).toEqual([]);
  });

  test("of all addresses is not undone by geocoding that waits for a position", async () => {
    const phone = await startTestPhone();
    phone.runtime.services.location.getCurrentPosition = () =>
      phone.clock.waitForDelay(8000).then(() => phone.simulator.getState().position);
    await phone.perform(() => phone.simulator.baemin.assignJob());
    phone.simulator.openApp("gotjang");

    await phone.perform(phone.runtime.deleteAllAddresses, 60_000);

    expect(await phone.runtime.geocoder.countCachedStreets()).toBe(0);
  });

  test("of one job leaves no copy of a day whose first read failed", async () => {
    const { phone, order } = await startPhoneWithFinishedJob();
    await skipDays(phone, 3);
    await phone.restart();
    phone.simulator.setState({ areStorageReadsFailing: true });
    await phone.runtime.jobs.loadWorkDay(FIRST_WORK_DAY);
    phone.simulator.setState({ areStorageReadsFailing: false });
    const [job] = await phone.runtime.jobs.loadWorkDay(FIRST_WORK_DAY);

    await phone.perform(() => phone.runtime.jobs.deleteJob(job));

    expect(getStoredText(phone)).not.toContain(order.delivery.road);
  });

  test("of one job fails and keeps its day when that day cannot be read", async () => {
    const { phone } = await startPhoneWithFinishedJob();
    await skipDays(phone, 3);
    await phone.restart();
    const { jobs, services } = phone.runtime;
    const [job] = await jobs.loadWorkDay(FIRST_WORK_DAY);
    jest.spyOn(services.storage, "getItem").mockRejectedValueOnce(new Error("Database is locked"));

    const isDeleted = await phone.perform(() => jobs.deleteJob(job));

    expect(isDeleted).toBe(false);
    expect(await jobs.loadWorkDay(FIRST_WORK_DAY)).toEqual([job]);
  });

  test("of everything empties storage and returns to onboarding", async () => {
    const { phone } = await startPhoneWithFinishedJob();
    phone.simulator.openApp("gotjang");

    await phone.perform(phone.runtime.deleteAllData, 60_000);

    expect(phone.simulator.getState()).toMatchObject({ observedPackages: [] });
    expect(phone.simulator.getState().storage).toEqual({});
    expect(phone.runtime.settings.store.getState().hasCompletedOnboarding).toBe(false);
  });
});
