import { mapApps } from "@/auto-accept/accept-rule";
import { selectOpenStops, selectTodayTotals } from "@/jobs/select-stops";
import { sortNearestNeighbor } from "@/route/sort-stops";

import { START_POSITION } from "../../../dev/simulator/initial-state";
import { createOrder } from "../../../dev/simulator/orders";
import { disableTimers } from "../../../dev/testing/disable-timers";
import {
  completeCurrentStop,
  completeDeliveryInApp,
  listJobs,
  listLaunches
} from "../../../dev/testing/job-queries";
import {
  listPressedActions,
  startAutoAcceptPhone,
  TEST_ACCEPT_RULE
} from "../../../dev/testing/start-auto-accept-phone";
import { pairPhones, setOnline, startOtherPhone } from "../../../dev/testing/two-phones";

disableTimers();

const APPS = ["baemin", "coupang", "baemin", "coupang", "insung"];
const FEE = 4500;
const RIDE_DURATION_MS = 4 * 60_000;
const REACTION_DURATION_MS = 5000;

/** Auto-accept takes Baemin's and Coupang's offers. In Insung the rider opens both addresses. */
async function startJob(phone, app) {
  const deliveryApp = phone.simulator[app];
  const showOffer = () => deliveryApp.showOffer({ fee: FEE, isInBackground: app !== "insung" });
  const [order] = await phone.perform(showOffer, REACTION_DURATION_MS);
  if (app !== "insung") return order;
  await phone.perform(deliveryApp.acceptOffer);
  for (const page of ["pickupAddress", "main", "deliveryAddress", "main"]) {
    await phone.perform(() => deliveryApp.showPage(page));
  }
  return order;
}

/** Resolves to the buildings that guidance should have opened. */
async function playJobs(phone, jobCount, duringPickupLeg = () => phone.advance(RIDE_DURATION_MS)) {
  const buildings = [];
  for (let jobIndex = 0; jobIndex < jobCount; jobIndex += 1) {
    const app = APPS[jobIndex % APPS.length];
    const order = await startJob(phone, app);
    await duringPickupLeg();
    await phone.perform(phone.simulator[app].completePickup, RIDE_DURATION_MS);
    await completeDeliveryInApp(phone, app);
    buildings.push(order.pickup, order.delivery);
  }
  return buildings;
}

/** Scans the two addresses that the agency app shows first. */
async function playScannedJob(phone) {
  const { simulator } = phone;
  const order = createOrder(15);
  simulator.setState({ agency: { orders: [order, createOrder(16)] } });
  for (const [candidateIndex, leg] of ["pickup", "delivery"].entries()) {
    await phone.perform(() => simulator.openApp("agency"));
    await phone.perform(() => simulator.pressOverlay("sticker:scan", "activate"));
    await phone.perform(() => simulator.pressOverlay("scan", `select:${candidateIndex}`));
    await phone.perform(() => simulator.pressOverlay("scan", `confirm:${leg}`));
  }
  await completeCurrentStop(phone);
  await completeCurrentStop(phone);
  await phone.advance(RIDE_DURATION_MS);
  return [order.pickup, order.delivery];
}

/** One job in each app, driven in the sorted order with Gotjang's own buttons. */
async function playRoute(phone) {
  const { jobs } = phone.runtime;
  const orders = [];
  for (const app of ["baemin", "coupang", "insung"]) orders.push(await startJob(phone, app));
  const stops = selectOpenStops(jobs.store.getState());
  const buildingsByStopId = new Map(
    stops.map((stop, index) => [stop.id, orders[Math.floor(index / 2)][stop.leg]])
  );
  // Coupang has not revealed its delivery address, so that stop is last.
  const sortedStops = sortNearestNeighbor(stops, START_POSITION);
  await phone.perform(() => jobs.startRoute(sortedStops.map((stop) => stop.id)));
  for (const stop of sortedStops) {
    if (!stop.address) await phone.perform(phone.simulator[stop.sourceApp].completePickup);
    await completeCurrentStop(phone);
  }
  for (const app of ["baemin", "coupang", "insung"]) await completeDeliveryInApp(phone, app);
  await phone.advance(RIDE_DURATION_MS);
  return [orders[0].pickup, ...sortedStops.map((stop) => buildingsByStopId.get(stop.id))];
}

async function importBaeminIncome(phone, orderCount) {
  const { jobs, ledger } = phone.runtime;
  const date = jobs.store.getState().workDay;
  phone.simulator.baemin.update({ incomeRows: [{ date, orderCount, amount: orderCount * FEE }] });
  await phone.perform(() => ledger.incomeImport.startReading("baemin"));
  await phone.perform(() => phone.simulator.baemin.showIncomePage(0));
  await phone.perform(() => phone.simulator.openApp("gotjang"));
  await phone.perform(() => ledger.incomeImport.saveRows([date]));
}

test("a shift of 40 jobs guides to every stop in order and counts each job once", async () => {
  const phone = await startAutoAcceptPhone();
  const rule = { ...TEST_ACCEPT_RULE, autoReject: true };
  await phone.runtime.autoAccept.saveRules(mapApps(() => rule));
  const showLowOffer = () => phone.simulator.coupang.showOffer({ fee: 2000, isInBackground: true });
  const reconnect = () =>
    phone.perform(() => phone.simulator.setState({ isOnline: true }), RIDE_DURATION_MS);

  const singlePhoneBuildings = [
    ...(await playJobs(phone, 15)),
    ...(await playJobs(phone, 2, () => phone.perform(showLowOffer, RIDE_DURATION_MS))),
    ...(await playJobs(phone, 5, phone.restart)),
    ...(await playScannedJob(phone)),
    ...(await playRoute(phone))
  ];

  const navPhone = await startOtherPhone(phone);
  await pairPhones(phone, navPhone);
  const relayedBuildings = [
    ...(await playJobs(phone, 10)),
    ...(await playJobs(phone, 3, navPhone.restart))
  ];
  await setOnline(phone, false);
  relayedBuildings.push(...(await playJobs(phone, 1, reconnect)));
  await importBaeminIncome(phone, 18);

  expect(listLaunches(phone)).toEqual(singlePhoneBuildings);
  expect(listLaunches(navPhone)).toEqual(relayedBuildings);
  expect(selectTodayTotals(phone.runtime.jobs.store.getState())).toEqual({
    doneCount: 40,
    feeTotal: 39 * FEE
  });
  expect(listJobs(phone).filter((job) => job.state !== "done")).toMatchObject([
    { state: "rejected" },
    { state: "rejected" }
  ]);
  expect(listPressedActions(phone).filter((action) => action === "acceptOffer")).toHaveLength(32);
  expect(phone.runtime.ledger.store.getState().entriesByMonth["2026-10"]).toMatchObject([
    { amount: 18 * FEE, source: "import" }
  ]);
});
