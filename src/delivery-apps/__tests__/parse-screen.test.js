import { DELIVERY_APP_PACKAGES } from "@/delivery-apps/delivery-apps";
import { isOfferNotification } from "@/delivery-apps/is-offer-notification";

import {
  SCREEN_FIXTURES,
  getFixture,
  padWindow,
  parseFixture,
  parseWindow,
  removeLabels
} from "./screen-fixtures";

function summarizeScreen(screen) {
  return {
    ...screen,
    pickupAddress: screen.pickupAddress?.text ?? null,
    deliveryAddress: screen.deliveryAddress?.text ?? null
  };
}

describe.each(SCREEN_FIXTURES)("$id", (fixture) => {
  test("parses as expected", () => {
    expect(summarizeScreen(parseWindow(fixture))).toMatchObject(fixture.expected);
  });

  test("parses alike in a tree of 3,000 nodes", () => {
    expect(parseWindow(padWindow(fixture, 3000))).toEqual(parseWindow(fixture));
  });
});

// Without certain labels, these are rightly another screen: an open offer, or the running job.
const singleStateFixtures = SCREEN_FIXTURES.filter(
  (fixture) => !parseWindow(fixture).offerOutcome && !fixture.id.includes("over-running")
);

describe.each(singleStateFixtures)("$id with one or two labels not yet drawn", (fixture) => {
  const completeScreen = parseWindow(fixture);
  const parsePartialScreens = () =>
    fixture.nodes.flatMap((_, firstIndex) =>
      fixture.nodes.slice(firstIndex).map((__, offset) => {
        const isMissing = (node, index) => index === firstIndex || index === firstIndex + offset;
        return parseWindow(removeLabels(fixture, isMissing));
      })
    );

  test("yields no other address", () => {
    const listAddresses = (screen) =>
      [screen, ...screen.orders].flatMap(({ pickupAddress, deliveryAddress }) => [
        pickupAddress && `pickup ${pickupAddress.text}`,
        deliveryAddress && `delivery ${deliveryAddress.text}`
      ]);
    const knownAddresses = [null, ...listAddresses(completeScreen)];
    const addresses = parsePartialScreens().flatMap(listAddresses);
    expect(addresses.filter((address) => !knownAddresses.includes(address))).toEqual([]);
  });

  test("has no target on another fee or bundle flag", () => {
    const misreadScreens = parsePartialScreens()
      .filter(({ pressTargets }) => pressTargets.accept || pressTargets.reject)
      .filter(
        ({ fee, isBundle }) => fee !== completeScreen.fee || isBundle !== completeScreen.isBundle
      );
    expect(misreadScreens).toEqual([]);
  });
});

test("an empty tree and an unsupported app give a screen with every field", () => {
  const fieldNames = Object.keys(parseFixture("baemin-offer-single")).sort();
  const unsupportedWindow = { ...getFixture("baemin-offer-single"), packageName: "com.example" };
  const emptyWindows = Object.values(DELIVERY_APP_PACKAGES).map((packageName) => ({
    packageName,
    nodes: []
  }));
  for (const screen of [unsupportedWindow, ...emptyWindows].map(parseWindow)) {
    expect(screen).toMatchObject({ kind: "other", isIdle: false });
    expect(Object.keys(screen).sort()).toEqual(fieldNames);
  }
});

test("only waiting screens and the order list are idle", () => {
  const idleFixtures = SCREEN_FIXTURES.filter((fixture) => parseWindow(fixture).isIdle);
  expect(idleFixtures.map((fixture) => fixture.id)).toEqual([
    "baemin-idle-dispatch-off-mission",
    "coupang-idle-with-hotspot-address",
    "insung-order-list"
  ]);
});

test.each([
  ["baemin", "신규배달 1건을 수락해주세요", true],
  ["baemin", "배차취소", false],
  ["baemin", "신규배차가 꺼졌습니다", false],
  ["coupang", "[1건 단일] 3,750원 / 2.2km", true],
  ["coupang", "[2건 묶음] 6,500원 / 3.4km", true],
  ["coupang", "3건 배달하면 6,000원 보너스", false],
  ["coupang", undefined, false],
  ["insung", "신규배달 1건을 수락해주세요", false],
  ["unsupported", "[1건 단일] 3,750원", false]
])("isOfferNotification of %s with %p is %p", (app, text, expected) => {
  expect(isOfferNotification({ packageName: DELIVERY_APP_PACKAGES[app], text })).toBe(expected);
});
