import { findBuilding } from "../../dev/simulator/orders";
import { NEAREST_ORDER, ROUTE_ORDERS, UNKNOWN_BUILDING } from "../../dev/testing/route-orders";
import { captureState, SCREENSHOT_TIME } from "../support/capture-state";
import {
  addJobs,
  expectPinOrder,
  getPin,
  openRoute,
  showRouteTab,
  startRoute
} from "../support/route-actions";
import { signIn } from "../support/two-phones";

const OPTIONS = { time: SCREENSHOT_TIME, settings: { navApp: "tmap" } };
const [first, second, third] = ROUTE_ORDERS;

async function openSortedRoute(phone) {
  await signIn(phone);
  await openRoute(phone);
  await phone.getButton("route:action.sort").click();
  await phone.getButton("route:action.undo").waitFor();
}

async function openShortestRoute(phone) {
  await openSortedRoute(phone);
  await phone.getButton("route:suggestion.apply").click();
}

captureState("route/no-stops", { ...OPTIONS, path: "/route" });

captureState("route/suggestion", OPTIONS, async (phone) => {
  await openSortedRoute(phone);
  await expectPinOrder(phone, NEAREST_ORDER);
});

captureState("route/sorted", OPTIONS, openShortestRoute);

captureState("route/expanded", OPTIONS, async (phone) => {
  await openShortestRoute(phone);
  await phone.getButton("route:sheet.expand").click();
});

captureState("route/ordering-by-tap", OPTIONS, async (phone) => {
  await openRoute(phone);
  await getPin(phone, second.pickup).click();
  await getPin(phone, first.pickup).click();
});

captureState("route/pickup-first", OPTIONS, async (phone) => {
  await openRoute(phone);
  await getPin(phone, second.pickup).click();
  await getPin(phone, first.delivery).click();
});

captureState("route/running", OPTIONS, async (phone) => {
  await openShortestRoute(phone);
  await startRoute(phone);
  await showRouteTab(phone);
});

captureState("route/same-building", OPTIONS, (phone) =>
  openRoute(phone, [
    first,
    { ...second, pickup: first.pickup },
    { ...third, pickup: first.pickup, delivery: findBuilding("코엑스") }
  ])
);

captureState("route/unplaced", OPTIONS, (phone) =>
  openRoute(phone, [
    { ...first, delivery: UNKNOWN_BUILDING },
    { ...second, delivery: null }
  ])
);

captureState(
  "route/no-location",
  { ...OPTIONS, state: { locationPermission: "denied" } },
  (phone) => openRoute(phone)
);

captureState("route/no-tiles", OPTIONS, async (phone) => {
  await openRoute(phone, [first, second]);
  await phone.simulate("setState", { isOnline: false });
  await addJobs(phone, [third]);
  await showRouteTab(phone);
});

captureState("route/premium-required", OPTIONS, async (phone) => {
  await openRoute(phone);
  await phone.getButton("route:action.sort").click();
});

captureState("route/finished", { ...OPTIONS, hasDemoData: true }, async (phone) => {
  await openRoute(phone, [first]);
  await phone.page.getByRole("switch", { name: phone.t("route:map.showFinished") }).click();
});
