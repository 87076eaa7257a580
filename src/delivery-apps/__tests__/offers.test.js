import {
  getFixture,
  joinWindows,
  parseFixture,
  parseWindow,
  removeLabels
} from "./screen-fixtures";

const NO_TARGETS = { accept: null, reject: null, open: null };
const SINGLE_OFFERS = [
  { app: "baemin", fee: "4,500원" },
  { app: "coupang", fee: "4,200원" }
];

const getLabel = (node) => node.text ?? node.contentDescription;
const listExpectedLabels = (target) => target.expectedNodes.map(getLabel);
const removeLabel = (fixtureId, label) =>
  removeLabels(getFixture(fixtureId), (node) => getLabel(node) === label);

describe.each(SINGLE_OFFERS)("a single offer in $app", ({ app, fee }) => {
  const fixtureId = `${app}-offer-single`;

  test.each([
    ["900원", 900],
    ["12,340원", 12_340],
    ["100,000원", 100_000],
    ["3000 원", 3000],
    ["0원", null],
    ["4,50원", null],
    ["1만 2천원", null],
    ["+500원", null],
    ["3,000~5,000원", null],
    ["4,800￦", null]
  ])("reads the fee %p as %p", (label, expectedFee) => {
    expect(parseFixture(fixtureId, { [fee]: label }).fee).toBe(expectedFee);
  });

  test("keeps its key and its targets while the countdown runs", () => {
    const earlierScreen = parseFixture(fixtureId);
    const laterScreen = parseFixture(`${app}-offer-countdown`);
    expect(laterScreen.countdownSeconds).toBeLessThan(earlierScreen.countdownSeconds);
    expect(laterScreen.offerKey).toBe(earlierScreen.offerKey);
    expect(laterScreen.pressTargets).toEqual(earlierScreen.pressTargets);
  });

  test.each([{ [fee]: "4,900원" }, { 예시김밥: "예시분식" }])(
    "has another key after %p",
    (change) => {
      expect(parseFixture(fixtureId, change).offerKey).not.toBe(parseFixture(fixtureId).offerKey);
    }
  );

  test("verifies the fee and the store before either press", () => {
    const { accept, reject } = parseFixture(fixtureId).pressTargets;
    for (const target of [accept, reject]) {
      expect(listExpectedLabels(target)).toEqual(expect.arrayContaining([fee, "예시김밥 시청점"]));
    }
  });

  test.each(["테헤란로 152", "서울 중구 세종대로 110", "종로3가 1", "99초밥"])(
    "takes the store name %p for a store",
    (storeName) => {
      const screen = parseFixture(fixtureId, { "예시김밥 시청점": storeName });
      expect(screen.pickupAddress).toBeNull();
      expect(listExpectedLabels(screen.pressTargets.accept)).toContain(storeName);
    }
  );

  test.each([fee, "예시김밥 시청점"])("has no target while %p is not drawn", (label) => {
    expect(parseWindow(removeLabel(fixtureId, label)).pressTargets).toEqual(NO_TARGETS);
  });

  test("has no target in a truncated tree", () => {
    const screen = parseWindow({ ...getFixture(fixtureId), isTruncated: true });
    expect(screen).toMatchObject({ kind: "offer", pressTargets: NO_TARGETS });
  });

  test("is not accepted by coordinates when its buttons are not clickable", () => {
    const window = getFixture(fixtureId);
    const nodes = window.nodes.map((node) => ({ ...node, isClickable: false }));
    expect(parseWindow({ ...window, nodes }).pressTargets).toEqual(NO_TARGETS);
  });
});

test.each([
  ["baemin-offer-single", "신규배차_수락버튼", "신규배차_거절버튼"],
  ["baemin-offer-bundle-two", "신규배차_모두수락버튼", "신규배차_모두거절버튼"],
  ["coupang-offer-single", "주문 수락\n28초", "거절"],
  ["coupang-offer-newer-layout", "주문 수락", "✕"]
])("%s targets its own buttons", (fixtureId, acceptLabel, rejectLabel) => {
  const { nodes } = getFixture(fixtureId);
  const { accept, reject } = parseFixture(fixtureId).pressTargets;
  expect(getLabel(nodes[accept.nodeIndex])).toBe(acceptLabel);
  expect(getLabel(nodes[reject.nodeIndex])).toBe(rejectLabel);
});

test.each([
  ["baemin-offer-bundle-two", [3600, 3150], ["6,750원", "2건 모두 수락"]],
  ["coupang-offer-bundle-three-amounts", [4100, 2400], ["6,500원", "주문 2건"]]
])("%s lists each order and verifies the total and count", (fixtureId, fees, labels) => {
  const { orders, orderCount, pressTargets } = parseFixture(fixtureId);
  expect(orderCount).toBe(2);
  expect(orders.map((order) => order.fee)).toEqual(fees);
  expect(listExpectedLabels(pressTargets.reject)).toEqual(expect.arrayContaining(labels));
});

test.each([
  ["baemin-offer-bundle-two", "6,750원"],
  ["coupang-offer-bundle-three-amounts", "6,500원"]
])("%s does not take one order's share for a missing total", (fixtureId, total) => {
  const screen = parseWindow(removeLabel(fixtureId, total));
  expect(screen).toMatchObject({ fee: null, pressTargets: NO_TARGETS });
});

test.each([
  ["baemin-offer-banner-only", "gesture"],
  ["coupang-offer-banner-over-camera", "click"]
])("%s can only be opened, by %s", (fixtureId, method) => {
  expect(parseFixture(fixtureId).pressTargets).toMatchObject({ ...NO_TARGETS, open: { method } });
});

test.each([
  ["baemin-offer-just-accepted", {}, "accepted"],
  ["baemin-offer-single", { 배차수락: "배차 수락됨" }, "accepted"],
  ["baemin-offer-just-rejected", {}, "rejected"],
  ["coupang-offer-just-accepted", {}, "accepted"],
  ["coupang-idle-with-hotspot-address", { "4,800￦": "주문을 거절했습니다." }, "rejected"],
  ["coupang-offer-single", { "주문 수락": "" }, null]
])("%s with %p has the outcome %p", (fixtureId, replacements, offerOutcome) => {
  expect(parseFixture(fixtureId, replacements)).toMatchObject({
    kind: "other",
    offerOutcome,
    pressTargets: NO_TARGETS
  });
});

describe("Baemin", () => {
  test("an offer to another address has another key", () => {
    const otherOffer = parseFixture("baemin-offer-single", { "세종대로 209": "세종대로 175" });
    expect(otherOffer.offerKey).not.toBe(parseFixture("baemin-offer-single").offerKey);
  });

  test("a bundle's count comes from its button, since cards can be missing", () => {
    const screen = parseFixture("baemin-offer-bundle-two", { "2건 모두": "3건 모두" });
    expect([screen.orderCount, screen.orders.length]).toEqual([3, 2]);
  });

  test.each(["baemin-offer-low-fee-stale-toast", "baemin-offer-bundle-two"])(
    "an offer that shares the tree with %s has no fee and no target",
    (fixtureId) => {
      const window = joinWindows(getFixture("baemin-offer-single"), getFixture(fixtureId));
      expect(parseWindow(window)).toMatchObject({ fee: null, pressTargets: NO_TARGETS });
    }
  );

  test("an empty banner container is no offer", () => {
    const window = removeLabel("baemin-offer-banner-only", "신규배달 1건을 수락해주세요");
    expect(parseWindow(window).kind).toBe("other");
  });
});

describe("Coupang", () => {
  test("a bundle has no target while its order count is not drawn", () => {
    const window = removeLabel("coupang-offer-bundle-three-amounts", "주문 2건");
    expect(parseWindow(window).pressTargets).toEqual(NO_TARGETS);
  });

  test("a card whose fields share one node is read alike", () => {
    const window = getFixture("coupang-offer-single");
    const contentDescription = window.nodes.slice(2, 7).map(getLabel).join("\n");
    const nodes = [{ contentDescription, parentIndex: -1 }, ...window.nodes.slice(7)];
    expect(parseWindow({ ...window, nodes }).offerKey).toBe(parseWindow(window).offerKey);
  });

  test("the prices of a running job behind the card are not the fee", () => {
    const job = getFixture("coupang-pickup-order-total");
    const offer = getFixture("coupang-offer-single");
    const screens = [joinWindows(job, offer), joinWindows(offer, job)].map(parseWindow);
    expect(screens.map((screen) => screen.fee)).toEqual([4200, 4200]);
  });

  test("a surcharge under its own caption is not the fee", () => {
    expect(parseFixture("coupang-offer-single", { "4,200원": "기상할증\n500원" }).fee).toBeNull();
  });

  test("a surcharge in a banner is not the fee", () => {
    const screen = parseFixture("coupang-offer-banner-over-camera", { "3,750원": "500원 할증" });
    expect(screen).toMatchObject({ kind: "offer", fee: null });
  });
});
