import { DELIVERY_APP_PACKAGES } from "@/delivery-apps/delivery-apps";

import { INITIAL_DELIVERY_APP_STATE, NO_ACTION, SHOW_MAIN_PAGE } from "../apps/delivery-app-state";
import { formatLotAddress, formatRegion, formatRoadAddress } from "../orders";
import { layoutScreen } from "./layout-screen";
import { createCard, createPage, createRow, createText } from "./views";

const AGENCY_TITLE = "예시퀵서비스-02-000-0000";

function getViewId(name) {
  return `${DELIVERY_APP_PACKAGES.insung}:id/q_${name}`;
}

function createView(name, label, appearance, options) {
  return createText(label, appearance, { viewId: getViewId(name), ...options });
}

function createField(caption, name, label, action) {
  return createRow([
    createText(caption, "caption"),
    createView(name, label, action ? "chip" : "body", { action, weight: 3 })
  ]);
}

function createButton(name, label, action, appearance = "button") {
  return createView(name, label, appearance, { action });
}

function createForm(title, fields, buttons) {
  return [
    createPage(),
    createCard([createView("CustTitle", title, "title"), ...fields]),
    createRow(buttons, { dock: "bottom" })
  ];
}

/** `status` is null until the order is accepted; only then can the address popups open. */
function createOrderPage(order, status, buttons) {
  const getPopupAction = (page) => (status === "배송" ? { type: "showPage", page } : NO_ACTION);
  const fields = [
    status && createField("상태 :", "tvStatus", status),
    createField("차량", "tvCar", "오토바이"),
    order.fee !== null &&
      createField("요금", "tvMoney", `${order.fee.toLocaleString("en-US")}(신용)`),
    createField("구분", "tvDivision", "편도"),
    createField("적요상세", "tvJukyo", `${order.requestText} ${order.phoneNumber}`),
    createField("출발지", "tvStart", formatRegion(order.pickup), getPopupAction("pickupAddress")),
    createField("도착지", "tvDest", formatRegion(order.delivery), getPopupAction("deliveryAddress"))
  ];
  return createForm(AGENCY_TITLE, fields, buttons);
}

function createOfferPage({ offer: { orders, isFeeReadable } }) {
  return createOrderPage({ ...orders[0], ...(!isFeeReadable && { fee: null }) }, null, [
    createButton("btnClose", "확정", { type: "acceptOffer" }, "primaryButton"),
    createButton("btnCard", "취소", { type: "rejectOffer" })
  ]);
}

function createJobPage(job) {
  const legButtons =
    job.leg === "pickup"
      ? [
          createButton("btnPickup", "픽업", { type: "completePickup" }, "primaryButton"),
          createButton("btnClose", "닫기", NO_ACTION)
        ]
      : [createButton("btnClose", "완료", { type: "completeDelivery" }, "primaryButton")];
  const cancelButton = createButton("btnCard", "취소", { type: "cancelJob" });
  return createOrderPage(job, "배송", [...legButtons, cancelButton]);
}

function createOrderList() {
  const tabs = [
    createButton("btnNew", "신규", NO_ACTION, "activeChip"),
    createButton("btnComplete", "완료", NO_ACTION, "chip"),
    createButton("btnMessage", "메시지", NO_ACTION, "chip")
  ];
  const headings = ["거리", "출발지", "도착지", "요금"].map((text) => createText(text, "caption"));
  const cells = ["1.4", "태평로1가", "삼성동", "18,000"].map((text) => createText(text));
  const orderRow = createRow(cells, { node: { viewId: getViewId("LOrderSub") } });
  const list = { node: { viewId: getViewId("OrderList") }, children: [orderRow] };
  return [createPage(), { children: [createRow(tabs), createCard([createRow(headings), list])] }];
}

function createAddressPopup({ jobs: [job], isLayoutBroken }, leg) {
  const building = job[leg];
  const unit = leg === "pickup" ? "1층" : job.unit;
  const position = `${formatLotAddress(building)} (${formatRoadAddress(building)}), ${unit}`;
  const fields = [
    createRow([
      createText("고객", "caption"),
      createText(`${job.customerName} 님`, "body", { weight: 3 })
    ]),
    !isLayoutBroken && createField("위치", "etPositionDetail", position)
  ];
  const closeButton = createButton("btnClose", "닫기", SHOW_MAIN_PAGE);
  return createForm(leg === "pickup" ? "출발지 상세" : "도착지 상세", fields, [closeButton]);
}

const pageBuilders = {
  main: ({ jobs }) => (jobs.length > 0 ? createJobPage(jobs[0]) : createOrderList()),
  pickupAddress: (state) => createAddressPopup(state, "pickup"),
  deliveryAddress: (state) => createAddressPopup(state, "delivery"),
  completed: () =>
    createForm(
      AGENCY_TITLE,
      [createField("상태 :", "tvStatus", "완료")],
      [createButton("btnClose", "완료", SHOW_MAIN_PAGE, "primaryButton")]
    ),
  cancelled: ({ finishedOrder }) =>
    createOrderPage(finishedOrder, "취소", [createButton("btnClose", "닫기", SHOW_MAIN_PAGE)])
};

/** Returns Insung Quick's window for any subset of the fields of a delivery app's state. */
export function buildInsungScreen(partialState, display) {
  const state = { ...INITIAL_DELIVERY_APP_STATE, ...partialState };
  const createViews = state.offer ? createOfferPage : pageBuilders[state.page];
  return {
    packageName: DELIVERY_APP_PACKAGES.insung,
    ...layoutScreen(createViews(state), display)
  };
}
