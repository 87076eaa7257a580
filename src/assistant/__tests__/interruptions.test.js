import { millisecondsInHour } from "date-fns/constants";

import { selectTodayTotals } from "@/jobs/select-stops";

import { formatStreet } from "../../../dev/simulator/orders";
import { disableTimers } from "../../../dev/testing/disable-timers";
import {
  completeCurrentStop,
  completeDeliveryInApp,
  getCurrentStop,
  listJobs,
  listJobStates,
  listLaunches
} from "../../../dev/testing/job-queries";
import { startTestPhone } from "../../../dev/testing/start-test-phone";

disableTimers();

describe("after the process dies", () => {
  test("the job is restored and its guidance does not open again", async () => {
    const phone = await startTestPhone();
    const [order] = await phone.acceptOffer("baemin");
    phone.simulator.openApp("baemin");

    await phone.restart();
    await phone.advance(1000);

    expect(listLaunches(phone)).toEqual([order.pickup]);
    expect(getCurrentStop(phone)).toMatchObject({ leg: "pickup", lat: order.pickup.lat });
  });

  test("a completion still finishes the job that was on screen", async () => {
    const phone = await startTestPhone();
    await phone.acceptOffer("coupang");
    await phone.perform(phone.simulator.coupang.completePickup);
    await phone.restart();

    await completeDeliveryInApp(phone, "coupang");

    expect(listJobStates(phone)).toEqual(["done"]);
  });

  test("a job left open overnight does not capture the next day's screens", async () => {
    const phone = await startTestPhone();
    const [order] = await phone.acceptOffer("baemin");
    phone.simulator.killProcess();
    await phone.clock.jumpTo(phone.clock.getTime() + 22 * millisecondsInHour);
    await phone.restart();

    await phone.perform(() => phone.simulator.baemin.assignJob(order));

    expect(listLaunches(phone)).toEqual([order.pickup, order.pickup]);
    expect(await phone.runtime.jobs.loadWorkDay("2026-10-14")).toMatchObject([
      { state: "cancelled", endReason: "timeout" }
    ]);
  });
});

describe("when the work day changes during a job", () => {
  const time = Date.parse("2026-10-15T05:50:00+09:00");

  test("the job continues, also across a restart", async () => {
    const phone = await startTestPhone({ time });
    const [order] = await phone.acceptOffer("baemin");
    await phone.advance(20 * 60_000);
    await phone.restart();

    await phone.perform(phone.simulator.baemin.completePickup);

    expect(listLaunches(phone)).toEqual([order.pickup, order.delivery]);
    expect(listJobs(phone)).toMatchObject([{ workDay: "2026-10-14", state: "to_delivery" }]);
  });

  test("today's count starts again without any event", async () => {
    const phone = await startTestPhone({ time });
    await phone.acceptOffer("baemin");
    await completeCurrentStop(phone);
    await completeCurrentStop(phone);
    const getDoneCount = () => selectTodayTotals(phone.runtime.jobs.store.getState()).doneCount;
    expect(getDoneCount()).toBe(1);

    await phone.advance(11 * 60_000);

    expect(getDoneCount()).toBe(0);
  });
});

describe("with a slow or unreachable geocoder", () => {
  test("the address search opens after 1.5 seconds, and nothing when the answer arrives", async () => {
    const phone = await startTestPhone({
      settings: { navApp: "tmap" },
      state: { httpDelayMs: 4000 }
    });

    const order = await phone.perform(() => phone.simulator.baemin.assignJob(), 1499);
    expect(listLaunches(phone)).toEqual([]);
    await phone.advance(5000);

    expect(listLaunches(phone)).toEqual([formatStreet(order.pickup)]);
    expect(getCurrentStop(phone).lat).toBe(order.pickup.lat);
  });

  test("an answer for a leg that has ended opens nothing", async () => {
    const phone = await startTestPhone({ state: { httpDelayMs: 1000 } });
    const order = await phone.perform(() => phone.simulator.baemin.assignJob(), 300);

    await phone.perform(phone.simulator.baemin.completePickup, 5000);

    expect(listLaunches(phone)).toEqual([order.delivery]);
  });

  test("the address search opens at once while offline", async () => {
    const phone = await startTestPhone({
      settings: { navApp: "naver" },
      state: { isOnline: false }
    });

    const order = await phone.perform(() => phone.simulator.baemin.assignJob(), 0);

    expect(listLaunches(phone)).toEqual([formatStreet(order.pickup)]);
  });

  test("an unplaced stop is geocoded on reconnection", async () => {
    const phone = await startTestPhone({ state: { isOnline: false } });
    const [order] = await phone.acceptOffer("baemin");

    await phone.perform(() => phone.simulator.setState({ isOnline: true }));

    expect(getCurrentStop(phone).lat).toBe(order.pickup.lat);
    expect(listLaunches(phone)).toHaveLength(1);
  });

  test("an unplaced stop is geocoded again after a server failure", async () => {
    const phone = await startTestPhone();
    phone.server.setRefusal(503);
    const [order] = await phone.acceptOffer("baemin");

    await phone.perform(() => phone.server.setRefusal(null), 30_000);

    expect(getCurrentStop(phone).lat).toBe(order.pickup.lat);
  });
});

describe("while the assistant is suspended or off", () => {
  test.each(["off", "disconnected"])(
    "acceptance check 11: no guidance opens with accessibility %s",
    async (accessibility) => {
      const phone = await startTestPhone();
      await phone.perform(() => phone.simulator.setState({ accessibility }));

      await phone.acceptOffer("baemin");

      expect(listLaunches(phone)).toEqual([]);
      expect(phone.runtime.settings.store.getState().isAssistantEnabled).toBe(true);
    }
  );

  test("a launch that waits for the geocoder is dropped when accessibility is revoked", async () => {
    const phone = await startTestPhone({ state: { httpDelayMs: 1000 } });
    await phone.perform(() => phone.simulator.baemin.assignJob(), 300);

    await phone.perform(() => phone.simulator.setState({ accessibility: "off" }), 5000);

    expect(listLaunches(phone)).toEqual([]);
  });

  test("the job on screen is picked up when accessibility returns", async () => {
    const phone = await startTestPhone({ state: { accessibility: "off" } });
    const [order] = await phone.acceptOffer("baemin");

    await phone.perform(() => phone.simulator.setState({ accessibility: "connected" }));

    expect(listLaunches(phone)).toEqual([order.pickup]);
  });

  test("the rider's own tap still opens guidance", async () => {
    const phone = await startTestPhone();
    const [order] = await phone.acceptOffer("baemin");
    await phone.perform(() => phone.simulator.setState({ accessibility: "off" }));

    await completeCurrentStop(phone);

    expect(listLaunches(phone)).toEqual([order.pickup, order.delivery]);
  });

  test("the master switch stops all observation and the foreground service", async () => {
    const phone = await startTestPhone();
    await phone.perform(() => phone.runtime.settings.updateSettings({ isAssistantEnabled: false }));

    await phone.acceptOffer("baemin");

    expect(phone.simulator.records.captures).toEqual([]);
    expect(phone.simulator.getState()).toMatchObject({
      observedPackages: [],
      foregroundService: null
    });
  });
});

test("guidance opens to an address without a region while location is denied", async () => {
  const phone = await startTestPhone({ state: { locationPermission: "denied" } });

  const [order] = await phone.acceptOffer("baemin");

  expect(listLaunches(phone)).toEqual([order.pickup]);
});
