import {
  getFixture,
  joinWindows,
  parseFixture,
  parseWindow,
  removeLabels
} from "./screen-fixtures";

const ADDRESSES = [
  "테헤란로7길 21",
  "역삼동 737",
  "경기 성남시 분당구 판교역로 225-14",
  "부산 해운대구 우동 2",
  "대구 중구 달구벌대로 지하 2100",
  "제주시 애월읍 하귀1리 산 200-3"
];

describe.each([
  ["baemin-pickup-at-store", "pickupAddress", "세종대로 110"],
  ["baemin-delivery-door-code", "deliveryAddress", "세종대로 209"],
  ["coupang-pickup-to-store", "pickupAddress", "서울특별시 중구 세종대로 110"],
  ["coupang-delivery-plain", "deliveryAddress", "서울 종로구 세종대로 209"]
])("%s", (fixtureId, field, shownAddress) => {
  test.each(ADDRESSES)("reads %p without the unit", (address) => {
    expect(parseFixture(fixtureId, { [shownAddress]: address })[field].text).toBe(address);
  });

  test("ignores a store name that looks like an address", () => {
    const screen = parseFixture(fixtureId, { "예시김밥 시청점": "서울 마포구 월드컵로 212" });
    expect(screen[field].text).toBe(shownAddress);
  });

  test("takes no store name, tip or request for a missing address", () => {
    const otherAddress = "서울 마포구 월드컵로 212";
    const window = getFixture(fixtureId, {
      "예시김밥 시청점": otherAddress,
      "후문 옆입니다": otherAddress,
      "안내 데스크에 맡겨 주세요.": otherAddress,
      "문 앞에 놔주세요": otherAddress
    });
    const isAddressNode = (node) => (node.text ?? node.contentDescription)?.includes(shownAddress);
    const screen = parseWindow(removeLabels(window, isAddressNode));
    expect(screen).toMatchObject({ [field]: null, isAddressExpected: true });
  });

  test("has the store key of its offer", () => {
    const [order] = parseFixture(`${fixtureId.split("-")[0]}-offer-single`).orders;
    expect(parseFixture(fixtureId).storeKey).toBe(order.storeKey);
  });
});

test.each([
  ["baemin-delivery-door-code", "안내 데스크에 맡겨 주세요.", "이미 전달완료된 배달입니다."],
  ["baemin-delivery-door-code", "안내 데스크에 맡겨 주세요.", "픽업지로 이동해주세요"],
  ["coupang-delivery-plain", "문 앞에 놔주세요", "\n[1건 단일] 9,000원\n"],
  ["coupang-pickup-to-store", "후문 옆입니다", "고객님께 배달중\n9Z8Y7X\n서울 중구 을지로 12"]
])("free text in %s cannot imitate a label", (fixtureId, freeText, imitation) => {
  expect(parseFixture(fixtureId, { [freeText]: imitation })).toEqual(parseFixture(fixtureId));
});

test("a screen keeps no door code, phone number, unit or name", () => {
  const screens = [
    parseFixture("baemin-delivery-door-code", { "0000": "7391" }),
    parseFixture("coupang-delivery-two-forms-and-phone"),
    parseFixture("insung-pickup-address-popup")
  ].map((screen) => ({ ...screen, orderCode: null, storeKey: null }));
  expect(JSON.stringify(screens)).not.toMatch(/7391|010-|301호|홍길동|예시김밥|주세요/);
});

test.each([
  ["baemin-delivery-door-code", "T2AA0000K7QX"],
  ["baemin-pickup-at-store", null],
  ["coupang-pickup-to-store", "1A2B3C"],
  ["coupang-delivery-plain", "1A2B3C"]
])("%s has the order code %p", (fixtureId, orderCode) => {
  expect(parseFixture(fixtureId).orderCode).toBe(orderCode);
});

test.each([
  ["coupang-completed-with-breakdown", "coupang-offer-single"],
  ["coupang-cancelled-running-job", "coupang-offer-single"],
  ["insung-accepted-address-not-opened", "insung-offer-detail"],
  ["insung-cancelled", "insung-offer-detail"]
])("%s has the store key of %s", (fixtureId, offerFixtureId) => {
  expect(parseFixture(fixtureId).storeKey).toBe(parseFixture(offerFixtureId).orders[0].storeKey);
});

describe("Baemin", () => {
  test("a sheet whose button and heading name different legs is no job screen", () => {
    const screen = parseFixture("baemin-pickup-road-without-region", { "가게 도착": "전달 완료" });
    expect(screen).toMatchObject({ kind: "other", pickupAddress: null, deliveryAddress: null });
  });

  test("the store's address is not the delivery address when only the button has changed", () => {
    const screen = parseFixture("baemin-pickup-at-store", { "픽업 완료": "전달 사진 촬영" });
    expect(screen.deliveryAddress).toBeNull();
  });

  test("a question about cancelling cancels nothing", () => {
    const screen = parseFixture("baemin-cancelled-running-job", { 취소되었습니다: "취소될까요" });
    expect(screen.kind).toBe("other");
  });

  test("the completion fee is also read from one node", () => {
    const replacements = { "1,400원": "", 배달료: "배달료 3,150원" };
    expect(parseFixture("baemin-completed-split-fee", replacements).fee).toBe(3150);
  });
});

test("Coupang's list of several stops is no job screen", () => {
  const window = joinWindows(
    getFixture("coupang-pickup-to-store"),
    getFixture("coupang-delivery-plain")
  );
  expect(parseWindow(window).kind).toBe("other");
});

describe("Insung", () => {
  test("an order detail expects no address", () => {
    const screen = parseFixture("insung-accepted-address-not-opened");
    expect(screen).toMatchObject({ isAddressExpected: false, isAddressOnly: false });
  });

  test("an accepted order without its pickup button is on the delivery leg", () => {
    const window = getFixture("insung-accepted-address-not-opened");
    expect(parseWindow(removeLabels(window, (node) => node.text === "픽업")).kind).toBe("delivery");
  });

  test("a popup over the order detail supplies only an address", () => {
    const popup = getFixture("insung-delivery-address-popup");
    const detail = getFixture("insung-accepted-address-not-opened");
    for (const window of [joinWindows(popup, detail), joinWindows(detail, popup)]) {
      expect(parseWindow(window)).toMatchObject({
        isAddressOnly: true,
        deliveryAddress: { text: "서울 강남구 학동로 426" }
      });
    }
  });
});
