import { selectFinishedStops } from "@/route/select-finished-stops";

import { findBuilding, formatStreet } from "../../../dev/simulator/orders";
import { disableTimers } from "../../../dev/testing/disable-timers";
import {
  completeCurrentStop,
  getCurrentStop,
  listLaunches
} from "../../../dev/testing/job-queries";
import { listOverlayTexts, tapOverlay } from "../../../dev/testing/overlay-queries";
import { NEAREST_ORDER, ROUTE_ORDERS } from "../../../dev/testing/route-orders";
import {
  addJobs,
  findStop,
  listOpenStops,
  listStreets,
  startRoutePhone
} from "../../../dev/testing/start-route-phone";
import { setOnline, startPairedPhones } from "../../../dev/testing/two-phones";

disableTimers();

const [first, second, third] = ROUTE_ORDERS;

function startNearestRoute(phone) {
  const stopIds = NEAREST_ORDER.map((building) => findStop(phone, building).id);
  return phone.perform(() => phone.runtime.jobs.startRoute(stopIds));
}

/** Forgets the launches before the route's. */
async function startPhoneOnRoute() {
  const phone = await startRoutePhone();
  phone.simulator.records.openedUrls.splice(0);
  await startNearestRoute(phone);
  return phone;
}

function cancelJob(phone, building) {
  return phone.perform(() => phone.runtime.jobs.cancelJob(findStop(phone, building).jobId));
}

test("finishing each stop opens guidance to the next", async () => {
  const phone = await startPhoneOnRoute();

  while (getCurrentStop(phone)) await completeCurrentStop(phone);

  expect(listLaunches(phone)).toEqual(NEAREST_ORDER);
  expect(phone.runtime.jobs.store.getState().route.isStarted).toBe(false);
});

test("the job bar follows the order", async () => {
  const phone = await startPhoneOnRoute();
  expect(listOverlayTexts(phone, "job-bar")).toContain(formatStreet(NEAREST_ORDER[0]));

  await tapOverlay(phone, "job-bar", "픽업 완료");

  expect(listOverlayTexts(phone, "job-bar")).toContain(formatStreet(NEAREST_ORDER[1]));
});

test("a started route continues after a restart", async () => {
  const phone = await startPhoneOnRoute();
  await completeCurrentStop(phone);

  await phone.restart();
  await completeCurrentStop(phone);

  expect(listLaunches(phone)).toEqual(NEAREST_ORDER.slice(0, 3));
  expect(listStreets(phone)).toEqual(NEAREST_ORDER.slice(2).map(formatStreet));
});

test("a new job joins the end without changing the leg in progress", async () => {
  const phone = await startPhoneOnRoute();
  const pickup = findBuilding("코엑스");

  await phone.acceptOffer("coupang", { pickup });

  expect(listStreets(phone)).toEqual([...[...NEAREST_ORDER, pickup].map(formatStreet), null]);
  expect(getCurrentStop(phone)).toEqual(findStop(phone, NEAREST_ORDER[0]));
  expect(listLaunches(phone)).toEqual([NEAREST_ORDER[0]]);
});

test("a cancelled job leaves the order without changing the leg in progress", async () => {
  const phone = await startPhoneOnRoute();

  await cancelJob(phone, first.pickup);

  expect(listStreets(phone)).toEqual(
    [second.pickup, second.delivery, third.pickup, third.delivery].map(formatStreet)
  );
  expect(listLaunches(phone)).toEqual([second.pickup]);
});

test("cancelling the job in progress opens the next stop", async () => {
  const phone = await startPhoneOnRoute();

  await cancelJob(phone, second.pickup);

  expect(listLaunches(phone)).toEqual([second.pickup, first.pickup]);
});

test("undoing a delivery puts it back at the front", async () => {
  const phone = await startPhoneOnRoute();
  for (let count = 0; count < 3; count += 1) await completeCurrentStop(phone);

  await phone.perform(phone.runtime.jobs.undoFinish);

  expect(listStreets(phone)).toEqual(NEAREST_ORDER.slice(2).map(formatStreet));
});

test("a job that the rider picks on Home moves to the front", async () => {
  const phone = await startPhoneOnRoute();

  await phone.perform(() => phone.runtime.jobs.activateJob(findStop(phone, third.pickup).jobId));

  expect(listStreets(phone).slice(0, 2)).toEqual([third.pickup, second.pickup].map(formatStreet));
});

test("in two-phone mode the route is guided on the navigation phone", async () => {
  const { delivery, nav } = await startPairedPhones();
  await addJobs(delivery, ROUTE_ORDERS);
  nav.simulator.records.openedUrls.splice(0);

  await startNearestRoute(delivery);
  await completeCurrentStop(delivery);

  expect(listLaunches(nav)).toEqual(NEAREST_ORDER.slice(0, 2));
  expect(listLaunches(delivery)).toEqual([]);
});

test("unplaced stops get their coordinates on reconnect", async () => {
  const phone = await startRoutePhone({ orders: [] });
  await setOnline(phone, false);
  await addJobs(phone, [first]);
  expect(listOpenStops(phone).map((stop) => stop.lat)).toEqual([null, null]);

  await setOnline(phone, true);

  expect(listOpenStops(phone).map((stop) => stop.lat)).toEqual([
    first.pickup.lat,
    first.delivery.lat
  ]);
});

test("the stops of a cancelled job do not count as finished", async () => {
  const phone = await startPhoneOnRoute();
  await completeCurrentStop(phone);

  await cancelJob(phone, third.pickup);

  expect(selectFinishedStops(phone.runtime.jobs.store.getState())).toMatchObject([
    { lat: second.pickup.lat, leg: "pickup" }
  ]);
});
