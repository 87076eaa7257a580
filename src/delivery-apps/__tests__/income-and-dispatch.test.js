import { getFixture, parseFixture, parseWindow } from "./screen-fixtures";

function parseBaeminIncome(selectedTabs, capturedAt) {
  const window = getFixture("baemin-income-today");
  const nodes = window.nodes.map((node) => ({
    ...node,
    isSelected: selectedTabs.includes(node.text)
  }));
  return parseWindow({ ...window, nodes, capturedAt }).incomeRows;
}

function parseCoupangDates(printedDates, capturedAt) {
  const nodes = printedDates.map((date) => ({ contentDescription: `${date}  배달 6건\n21,300원` }));
  const { incomeRows } = parseWindow({ ...getFixture("coupang-income-week"), nodes, capturedAt });
  return incomeRows.map((row) => row.date);
}

describe("income", () => {
  test.each([
    ["오늘", "2026-10-14T06:00:00+09:00", "2026-10-14"],
    ["오늘", "2026-10-14T05:59:00+09:00", "2026-10-13"],
    ["어제", "2026-10-14T15:00:00+09:00", "2026-10-13"],
    ["어제", "2027-01-01T02:00:00+09:00", "2026-12-30"]
  ])("Baemin's %s tab at %s is %s", (tab, capturedAt, date) => {
    expect(parseBaeminIncome([tab], capturedAt)).toEqual([{ date, amount: 63200, orderCount: 17 }]);
  });

  test.each([[[]], [["오늘", "어제"]]])("Baemin gives no row with the tabs %p selected", (tabs) => {
    expect(parseBaeminIncome(tabs, "2026-10-14T15:00:00+09:00")).toEqual([]);
  });

  test("Baemin gives no row while only the count has loaded", () => {
    expect(parseFixture("baemin-income-today", { "63,200원": "0원" }).incomeRows).toEqual([]);
  });

  test("Coupang's week across New Year gets both years", () => {
    expect(parseCoupangDates(["12/30 수", "01/02 토"], "2027-01-02T09:00:00+09:00")).toEqual([
      "2026-12-30",
      "2027-01-02"
    ]);
  });

  test("the weekday dates a Coupang row that is more than a year old", () => {
    expect(parseCoupangDates(["10/07 화", "02/29 목"], "2026-10-14T15:00:00+09:00")).toEqual([
      "2025-10-07",
      "2024-02-29"
    ]);
  });

  test("a Coupang row that is no calendar date is left out", () => {
    expect(parseCoupangDates(["02/30 월", "13/01 목"], "2026-10-14T15:00:00+09:00")).toEqual([]);
  });

  test("a Coupang row whose amount has not loaded is left out", () => {
    const { incomeRows } = parseFixture("coupang-income-week", { "21,300원": "0원" });
    expect(incomeRows.map((row) => row.date)).toEqual(["2026-10-09", "2026-10-12"]);
  });
});

describe("dispatch", () => {
  const parseNodes = (fixtureId, nodes) => parseWindow({ ...getFixture(fixtureId), nodes });

  test.each([
    ["baemin-idle-dispatch-off-mission", false],
    ["baemin-pickup-at-store", true]
  ])("%s has the state %p and a toggle", (fixtureId, isOn) => {
    expect(parseFixture(fixtureId).dispatch).toMatchObject({ isOn, toggle: { nodeIndex: 2 } });
  });

  test("Baemin's toggle before a shift is the button that starts it", () => {
    const nodes = [{ viewId: "start-work-button", isClickable: true, parentIndex: -1 }];
    const { dispatch } = parseNodes("baemin-offer-single", nodes);
    expect(dispatch).toMatchObject({ isOn: false, toggle: { nodeIndex: 0 } });
  });

  test("there is no toggle under an open offer", () => {
    expect(parseFixture("baemin-offer-single").dispatch).toMatchObject({
      isOn: true,
      toggle: null
    });
  });

  test.each([
    [{ contentDescription: "오프라인" }, false],
    [{ contentDescription: "온라인 상태입니다" }, true],
    [{ contentDescription: "신규 주문" }, false],
    [{ contentDescription: "신규 주문", isChecked: true }, true]
  ])("Coupang's switch %p has the state %p", (node, isOn) => {
    const { dispatch } = parseNodes("coupang-offer-single", [{ ...node, isClickable: true }]);
    expect(dispatch).toMatchObject({ isOn, toggle: { nodeIndex: 0 } });
  });

  test("a Coupang label that is not clickable tells nothing and is no toggle", () => {
    const { dispatch } = parseFixture("coupang-delivery-plain");
    expect(dispatch).toEqual({ isOn: null, toggle: null, confirm: null });
  });

  test("Coupang's question about stopping is confirmed with 그만 받기", () => {
    const { nodes } = getFixture("coupang-stop-orders-dialog");
    const { confirm } = parseFixture("coupang-stop-orders-dialog").dispatch;
    expect(nodes[confirm.nodeIndex].contentDescription).toBe("그만 받기");
  });
});
