import { findAddresses } from "@/address/find-addresses";
import { parseScreen } from "@/delivery-apps/parse-screen";

import { TEST_START_TIME } from "../../testing/create-manual-clock";
import { createIncomeRows } from "../apps/create-delivery-app";
import { createOffer } from "../apps/delivery-app-state";
import { BUILDINGS, createOrder, formatStreet } from "../orders";
import { buildAgencyScreen } from "../screens/build-agency-screen";
import { buildBaeminScreen } from "../screens/build-baemin-screen";
import { buildCoupangScreen } from "../screens/build-coupang-screen";
import { buildInsungScreen } from "../screens/build-insung-screen";
import { DEFAULT_DISPLAY } from "../screens/layout-screen";

const SMALL_DISPLAY = { ...DEFAULT_DISPLAY, width: 320, height: 640 };
const order = createOrder(0);
const pickupJob = { ...order, leg: "pickup" };
const deliveryJob = { ...order, leg: "delivery" };
const incomeRows = createIncomeRows(TEST_START_TIME);
const anyTarget = expect.objectContaining({ nodeIndex: expect.any(Number) });

function parse(window) {
  return parseScreen(window, new Date(TEST_START_TIME));
}

function matchBuilding({ road, mainNumber }) {
  return { street: road, mainNumber };
}

const commonCases = [
  ["idle", {}, { kind: "other", isIdle: true }],
  ["an offer", { offer: createOffer([order]) }, { kind: "offer", fee: order.fee }],
  [
    "an offer without a fee",
    { offer: createOffer([order], { isFeeReadable: false }) },
    { kind: "offer", fee: null }
  ],
  ["a pickup", { jobs: [pickupJob] }, { kind: "pickup" }],
  ["a delivery", { jobs: [deliveryJob] }, { kind: "delivery" }],
  ["a completion", { page: "completed", finishedOrder: order }, { kind: "completed" }],
  ["a cancellation", { page: "cancelled", finishedOrder: order }, { kind: "cancelled" }]
];

const platformCases = [
  [
    "a bundle",
    { offer: createOffer([order, createOrder(1)]) },
    { fee: 9000, orderCount: 2, pressTargets: { accept: anyTarget, reject: anyTarget } }
  ],
  [
    "an offer over a job",
    { offer: createOffer([createOrder(1, { fee: 3900 })]), jobs: [deliveryJob] },
    { kind: "offer", fee: 3900, pressTargets: { accept: anyTarget } }
  ],
  [
    "a banner over a job",
    { offer: createOffer([order], { isBanner: true }), jobs: [deliveryJob] },
    { kind: "offer", pressTargets: { open: anyTarget } }
  ],
  ...["accepted", "rejected"].flatMap((outcome) =>
    [[order], [order, createOrder(1)]].map((orders) => [
      `an offer of ${orders.length} that was ${outcome}`,
      { offer: createOffer(orders, { outcome }) },
      { offerOutcome: outcome }
    ])
  ),
  [
    "a broken layout",
    { jobs: [deliveryJob], isLayoutBroken: true },
    { deliveryAddress: null, isAddressExpected: true }
  ],
  ["dispatch off", { isDispatchOn: false }, { dispatch: { isOn: false, toggle: anyTarget } }],
  ["dispatch during a job", { jobs: [pickupJob] }, { dispatch: { isOn: true, toggle: anyTarget } }],
  ["a chat", { page: "chat" }, { kind: "other", pickupAddress: null, deliveryAddress: null }],
  [
    "income",
    { page: "income", incomeRows },
    { incomeRows: expect.arrayContaining([incomeRows[0]]) }
  ]
];

describe.each([
  ["Baemin", buildBaeminScreen, [...commonCases, ...platformCases], {}],
  ["Coupang", buildCoupangScreen, [...commonCases, ...platformCases], {}],
  [
    "Insung",
    buildInsungScreen,
    commonCases,
    { pickup: "pickupAddress", delivery: "deliveryAddress" }
  ]
])("%s", (_, buildScreen, cases, addressPages) => {
  test.each(cases)("the profile recognizes %s", (_, state, expected) => {
    expect(parse(buildScreen(state))).toMatchObject(expected);
  });

  test.each(cases)("%s fits a small display", (_, state) => {
    const { views } = buildScreen(state, SMALL_DISPLAY);
    const overflowingViews = views.filter(
      ({ frame }) => frame.y < 0 || frame.y + frame.height > SMALL_DISPLAY.height
    );
    expect(overflowingViews).toEqual([]);
  });

  test.each(["pickup", "delivery"])("every seed building is recognized as a %s", (leg) => {
    const addresses = BUILDINGS.map((building) => {
      const jobs = [{ ...createOrder(0, { [leg]: building }), leg }];
      return parse(buildScreen({ jobs, page: addressPages[leg] ?? "main" }))[`${leg}Address`];
    });
    expect(addresses).toMatchObject(BUILDINGS.map(matchBuilding));
  });
});

test("the agency app has a node with two addresses and one that is split", () => {
  const orders = [createOrder(0), createOrder(1)];
  const { nodes } = buildAgencyScreen({ orders });
  const addressCounts = nodes.map(({ text }) => findAddresses(text).length);
  expect(addressCounts.filter(Boolean)).toEqual([1, 2]);
  expect(nodes.map(({ text }) => text).join(" ")).toContain(formatStreet(orders[0].delivery));
});
