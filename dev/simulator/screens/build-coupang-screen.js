import { format } from "date-fns/format";
import { ko } from "date-fns/locale/ko";
import { parseISO } from "date-fns/parseISO";

import { DELIVERY_APP_PACKAGES } from "@/delivery-apps/delivery-apps";

import {
  INITIAL_DELIVERY_APP_STATE,
  NO_ACTION,
  SHOW_INCOME_PAGE,
  SHOW_MAIN_PAGE
} from "../apps/delivery-app-state";
import { formatRoadAddress, formatStreet, sumFees } from "../orders";
import { layoutScreen } from "./layout-screen";
import { createCard, createPage, createRow, formatWon } from "./views";

const INCOME_ROWS_PER_PAGE = 4;
const MAP = { appearance: "map", dock: "fill", node: { contentDescription: "지도" } };

/** Flutter exposes each label as a description, with no text and no view ID. */
function createLabel(label, appearance = "body", action, options) {
  const node = { contentDescription: label, ...(action && { isClickable: true }) };
  return { appearance, label, node, action, ...options };
}

export function formatCoupangOfferSummary({ orders }) {
  const orderKind = orders.length > 1 ? "묶음" : "단일";
  return `[${orders.length}건 ${orderKind}] ${formatWon(sumFees(orders))} / 2.1km`;
}

function createOfferDetails({ orders, isFeeReadable, outcome }) {
  const hasFee = isFeeReadable && !outcome;
  const fee = hasFee && createLabel(formatWon(sumFees(orders)), "title");
  const distance = createLabel("배달거리 2.1km(실제경로)", "caption");
  const surcharge = !isFeeReadable && createLabel("500원 할증");
  if (orders.length === 1) {
    const store = createLabel(orders[0].storeName);
    return [createLabel("일반", "caption"), store, fee, distance, surcharge];
  }
  const stores = orders.map((order) =>
    createRow([createLabel(order.storeName), hasFee && createLabel(formatWon(order.fee))])
  );
  const orderCount = createLabel(`주문 ${orders.length}건`);
  return [createLabel("멀티", "caption"), fee, orderCount, distance, ...stores, surcharge];
}

function createOfferPage({ offer }) {
  if (offer.outcome === "rejected") {
    return [MAP, createCard([createLabel("주문을 거절했습니다.")], { dock: "bottom" })];
  }
  const acceptLabel = `주문 수락\n${offer.secondsLeft}초`;
  const buttons = createRow([
    createLabel("거절", "button", { type: "rejectOffer" }),
    createLabel(acceptLabel, "primaryButton", { type: "acceptOffer" }, { weight: 2 })
  ]);
  const mission = createLabel("조건에 맞거나 진행중인 미션이 없습니다", "caption");
  const children = [...createOfferDetails(offer), mission, !offer.outcome && buttons];
  return [MAP, createCard(children, { dock: "bottom" })];
}

function createPickupViews(job, isLayoutBroken) {
  const { pickup } = job;
  const address = `${pickup.province} ${pickup.district} ${formatStreet(pickup)} 1층(${pickup.dong})`;
  return [
    createRow([createLabel("픽업", "caption"), createLabel(`1A${job.code}`, "caption")]),
    createLabel(job.storeName, "title"),
    !isLayoutBroken && createLabel(address),
    createLabel("복사", "caption"),
    createLabel("배정 취소하기", "chip", { type: "cancelJob" }),
    job.hasArrived
      ? createLabel("픽업 완료", "primaryButton", { type: "completePickup" })
      : createLabel("매장 도착", "primaryButton", { type: "arrive" })
  ];
}

function createDeliveryViews(job, isLayoutBroken) {
  const address = `${formatRoadAddress(job.delivery)} ${job.delivery.name} ${job.unit}`;
  return [
    createRow([createLabel("고객님께 배달중", "caption"), createLabel(`1A${job.code}`, "caption")]),
    !isLayoutBroken && createLabel(address, "title"),
    createLabel("복사", "caption"),
    createLabel("고객 요청", "caption"),
    createLabel(`"${job.requestText} 공동현관 #${job.doorCode}* ${job.phoneNumber}"`),
    createLabel("주문 내역", "caption"),
    createLabel(job.storeName),
    createLabel("배달상태 촬영", "primaryButton", { type: "completeDelivery" })
  ];
}

function createIdleViews({ isDispatchOn }) {
  if (!isDispatchOn) return [createLabel("배달을 시작해보세요", "title")];
  return [
    createLabel("가까운 주문을 찾는 중", "title"),
    createLabel("서울특별시 송파구 올림픽로 326 근처"),
    createLabel("이동하면 배차 확률이 높아집니다.", "caption")
  ];
}

// Turning dispatch off during a job asks for confirmation.
function createDispatchSwitch({ isDispatchOn, jobs }) {
  const hasJob = jobs.length > 0;
  const action =
    isDispatchOn && hasJob
      ? { type: "showPage", page: "stopDialog" }
      : { type: "setDispatch", isOn: !isDispatchOn };
  const idleLabel = isDispatchOn ? "온라인 상태입니다" : "오프라인";
  const view = createLabel(
    hasJob ? "신규 주문" : idleLabel,
    isDispatchOn ? "activeChip" : "chip",
    action
  );
  return isDispatchOn ? { ...view, node: { ...view.node, isChecked: true } } : view;
}

function createMainPage(state) {
  const { offer, jobs, isLayoutBroken, isDispatchControlHidden } = state;
  const [job] = jobs;
  const createLegViews = job?.leg === "pickup" ? createPickupViews : createDeliveryViews;
  const toolbar = createRow([
    job && createLabel("배달목록", "chip", NO_ACTION),
    !isDispatchControlHidden && createDispatchSwitch(state),
    !job && createLabel("수입 보기", "chip", SHOW_INCOME_PAGE)
  ]);
  const banner =
    offer?.isBanner &&
    !offer.outcome &&
    createLabel(formatCoupangOfferSummary(offer), "primaryButton", { type: "openOffer" });
  const details = job ? createLegViews(job, isLayoutBroken) : createIdleViews(state);
  return [MAP, { children: [toolbar, banner] }, createCard(details, { dock: "bottom" })];
}

function createIncomeRow({ date, orderCount, amount }) {
  const day = format(parseISO(date), "MM/dd EEE", { locale: ko });
  return createLabel(`${day}  배달 ${orderCount}건\n${formatWon(amount)}`, "bubble");
}

// A list exposes only the rows on screen, so the page shows a few rows at a time.
function createIncomePage({ incomeRows, incomePageIndex, isIncomeLoading }) {
  const startIndex = incomePageIndex * INCOME_ROWS_PER_PAGE;
  const endIndex = startIndex + INCOME_ROWS_PER_PAGE;
  const rows = isIncomeLoading ? [] : incomeRows.slice(startIndex, endIndex);
  const scrollAction = { type: "showIncomePage", pageIndex: incomePageIndex + 1 };
  return createSubpage([
    createLabel("내 수입", "title"),
    createLabel("일별 배달 수수료", "caption"),
    ...rows.map(createIncomeRow),
    endIndex < incomeRows.length && createLabel("더 보기", "chip", scrollAction)
  ]);
}

function createSubpage(children) {
  const backButton = createLabel("뒤로", "button", SHOW_MAIN_PAGE, { dock: "bottom" });
  return [createPage(), createCard(children), backButton];
}

function createDialog(children) {
  return [createPage(), createCard(children, { dock: "center" })];
}

const pageBuilders = {
  main: createMainPage,
  income: createIncomePage,
  completed: ({ finishedOrder: { storeName, fee } }) =>
    createDialog([
      createLabel(`${storeName} 배달 완료\n${formatWon(fee)}`, "title"),
      createLabel("다음 배달 시작하기", "primaryButton", SHOW_MAIN_PAGE)
    ]),
  cancelled: ({ finishedOrder }) =>
    createDialog([
      createLabel("주문이 취소되었습니다", "title"),
      createLabel(finishedOrder.storeName),
      createLabel("확인", "primaryButton", SHOW_MAIN_PAGE)
    ]),
  stopDialog: () =>
    createDialog([
      createLabel("신규 주문을 그만 받으시겠어요?", "title"),
      createRow([
        createLabel("계속 받기", "button", SHOW_MAIN_PAGE),
        createLabel("그만 받기", "primaryButton", { type: "setDispatch", isOn: false })
      ])
    ]),
  chat: ({ chatText }) =>
    createSubpage([
      createLabel("채팅", "title"),
      createLabel(chatText, "bubble"),
      createLabel("메시지 입력", "caption")
    ])
};

/** Returns Coupang Eats' window for any subset of the fields of a delivery app's state. */
export function buildCoupangScreen(partialState, display) {
  const state = { ...INITIAL_DELIVERY_APP_STATE, ...partialState };
  const createViews = state.offer?.isBanner === false ? createOfferPage : pageBuilders[state.page];
  return {
    packageName: DELIVERY_APP_PACKAGES.coupang,
    ...layoutScreen(createViews(state), display)
  };
}
