import { fireEvent, screen } from "expo-router/testing-library";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { formatStreet } from "../../../../dev/simulator/orders";
import {
  completeCurrentStop,
  listJobStates,
  listLaunches
} from "../../../../dev/testing/job-queries";
import { pressControl } from "../../../../dev/testing/press-control";
import { performAndRender, renderApp } from "../../../../dev/testing/render-app";
import {
  ACCEPTED_ORDER,
  NEAREST_ORDER,
  ROUTE_ORDERS,
  SHORTEST_ORDER,
  UNKNOWN_BUILDING
} from "../../../../dev/testing/route-orders";
import { startRoutePhone } from "../../../../dev/testing/start-route-phone";

const [first, second, third] = ROUTE_ORDERS;

async function renderRoute(options, prepare) {
  const phone = await startRoutePhone({ settings: { navApp: "tmap", language: "en" }, ...options });
  await prepare?.(phone);
  await phone.perform(() => phone.simulator.openApp("gotjang"));
  phone.simulator.records.openedUrls.splice(0);
  await renderApp(phone, "/route");
  return phone;
}

const getPinName = (building) => new RegExp(`^Pin: .*, ${formatStreet(building)},`);
const getRowName = (building) => new RegExp(`^(?!Pin).*, ${formatStreet(building)},`);
const getPinStyle = (building) => screen.getByLabelText(getPinName(building)).props.style;

function getPinPoint(building) {
  const { left, top } = Object.assign({}, ...[getPinStyle(building)].flat(Infinity));
  return { left, top };
}

function expectPinOrder(buildings) {
  buildings.forEach((building, index) =>
    expect(screen.getByLabelText(getPinName(building))).toHaveTextContent(`${index + 1}`)
  );
}

test("acceptance check 9: Sort shortest numbers each pickup first, and Start opens stop 1", async () => {
  const phone = await renderRoute();
  expectPinOrder(ACCEPTED_ORDER);

  await pressControl(phone, "Sort shortest");
  expectPinOrder(NEAREST_ORDER);
  expect(screen.getByText("6 stops · 8.5 km straight-line")).toBeOnTheScreen();

  await pressControl(phone, "Start");
  expect(listLaunches(phone)).toEqual([NEAREST_ORDER[0]]);
});

test("three accepted offers sort with each pending delivery after its pickup", async () => {
  const phone = await renderRoute({ orders: [] }, async (newPhone) => {
    await newPhone.acceptOffer("baemin", { pickup: first.pickup, delivery: first.delivery });
    await newPhone.acceptOffer("coupang", { pickup: second.pickup });
    await newPhone.perform(() => newPhone.simulator.coupang.assignJob({ pickup: third.pickup }));
  });

  await pressControl(phone, "Sort shortest");
  await pressControl(phone, "Start");

  expectPinOrder([second.pickup, first.pickup]);
  expect(screen.getByRole("button", { name: /^Stop 6, Address pending/ })).toBeOnTheScreen();
  expect(listLaunches(phone)).toEqual([second.pickup]);
});

test("acceptance check 12: an empty app shows No stops today", async () => {
  await renderRoute({ orders: [] });

  expect(screen.getByText("No stops today")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Start" })).toBeNull();
});

test("the navigation phone points to the delivery phone", async () => {
  await renderRoute({ orders: [], settings: { language: "en", phoneMode: "dual_nav" } });

  expect(screen.getByText("Plan the route on the delivery phone.")).toBeOnTheScreen();
});

test("the suggestion names the distance saved and applies in one tap", async () => {
  const phone = await renderRoute();
  await pressControl(phone, "Sort shortest");
  expect(screen.getByText("Reorder to save 1.1 km straight-line")).toBeOnTheScreen();

  await pressControl(phone, "Use it");

  expectPinOrder(SHORTEST_ORDER);
});

test("without premium, Sort shortest leads to the Premium screen", async () => {
  const phone = await renderRoute({ state: { testLogin: "free-rider" } });

  await pressControl(phone, "Sort shortest");
  await pressControl(phone, "See Premium");

  expect(screen).toHavePathname("/premium");
});

test("pins and rows set the order, and Undo takes a tap back", async () => {
  const phone = await renderRoute({ state: { testLogin: "free-rider" } });

  await pressControl(phone, getPinName(third.pickup));
  await pressControl(phone, getPinName(first.pickup));
  await pressControl(phone, "Undo");
  await pressControl(phone, getRowName(second.pickup));
  await pressControl(phone, "Done");

  expectPinOrder([third.pickup, second.pickup, first.pickup]);
});

test("Cancel discards the taps", async () => {
  const phone = await renderRoute();
  await pressControl(phone, getPinName(third.pickup));

  await pressControl(phone, "Cancel");

  expectPinOrder(ACCEPTED_ORDER);
});

test("a delivery tapped before its pickup is refused with an explanation", async () => {
  const phone = await renderRoute();

  await pressControl(phone, getPinName(second.delivery));

  expect(screen.getByText("Tap its pickup first")).toBeOnTheScreen();
  expectPinOrder(ACCEPTED_ORDER);
});

test("a double tap on Start does not complete the first stop", async () => {
  const phone = await renderRoute();

  fireEvent.press(screen.getByRole("button", { name: "Start" }));

  expect(screen.getByRole("button", { name: "Pickup Complete" })).toBeDisabled();
  await performAndRender(phone);
});

test("a started route advances from its button, and Home follows", async () => {
  const phone = await renderRoute();
  await pressControl(phone, "Sort shortest");
  await pressControl(phone, "Start");

  await pressControl(phone, "Pickup Complete");
  await pressControl(phone, "Home", "tab");

  expect(listLaunches(phone)).toEqual(NEAREST_ORDER.slice(0, 2));
  const streetPattern = new RegExp(`^(${NEAREST_ORDER.map(formatStreet).join("|")})$`);
  const homeStreets = screen.getAllByText(streetPattern).map((text) => text.props.children);
  expect(homeStreets[0]).toBe(formatStreet(NEAREST_ORDER[1]));
  expect(homeStreets.slice(-4)).toEqual(NEAREST_ORDER.slice(2).map(formatStreet));
});

test("a delivery that is finished here can be undone", async () => {
  const phone = await renderRoute({ orders: [first] }, completeCurrentStop);
  await pressControl(phone, "Start");
  await pressControl(phone, "Done");
  await performAndRender(phone, () => phone.simulator.openApp("gotjang"));

  await pressControl(phone, "Undo");

  expect(listJobStates(phone)).toEqual(["to_delivery"]);
});

test("End leaves the order and offers Start again", async () => {
  const phone = await renderRoute();
  await pressControl(phone, "Sort shortest");
  await pressControl(phone, "Start");
  await performAndRender(phone, () => phone.simulator.openApp("gotjang"));

  await pressControl(phone, "End");

  expectPinOrder(NEAREST_ORDER);
  expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
});

test("an unplaced stop has no pin and opens by its address", async () => {
  const phone = await renderRoute({ orders: [{ ...first, delivery: UNKNOWN_BUILDING }] });
  expect(screen.getByText("Unplaced · Delivery · Baemin")).toBeOnTheScreen();
  expect(screen.queryByLabelText(getPinName(UNKNOWN_BUILDING))).toBeNull();

  await pressControl(phone, "Navigate to 선릉로 428");

  expect(listLaunches(phone)).toEqual(["서울 강남구 선릉로 428"]);
});

test("an address that the delivery app has not shown is pending", async () => {
  await renderRoute({ orders: [] }, (phone) => phone.acceptOffer("coupang"));

  expect(screen.getByText("Address pending")).toBeOnTheScreen();
});

test("with location denied, the map centers on the first stop", async () => {
  await renderRoute({ state: { locationPermission: "denied" } });
  const layout = { width: 400, height: 800 };

  fireEvent(screen.getByTestId("route-map"), "layout", { nativeEvent: { layout } });

  expect(getPinPoint(first.pickup).left).toBeCloseTo(layout.width / 2);
  expect(screen.queryByLabelText("My position")).toBeNull();
  expect(screen.getByText("No location: measured from stop 1")).toBeOnTheScreen();
});

test("finished stops appear on request", async () => {
  const phone = await renderRoute({}, completeCurrentStop);
  expect(screen.queryByText(formatStreet(first.pickup))).toBeNull();

  await pressControl(phone, "Show finished stops", "switch");

  expect(screen.getByText(formatStreet(first.pickup))).toBeOnTheScreen();
});

test("a dragged map returns to the stops", async () => {
  const phone = await renderRoute();
  const fittedPoint = getPinPoint(first.pickup);
  const events = [0, 0, 40, 40].map((translationX) => ({ translationX }));
  await performAndRender(phone, () => fireGestureHandler(getByGestureTestId("map-pan"), events));
  expect(getPinPoint(first.pickup).left).toBeCloseTo(fittedPoint.left + 40);

  await pressControl(phone, "Show the whole route");

  expect(getPinPoint(first.pickup)).toEqual(fittedPoint);
});
