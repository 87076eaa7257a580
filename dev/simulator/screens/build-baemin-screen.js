import { DELIVERY_APP_PACKAGES } from "@/delivery-apps/delivery-apps";

import {
  INITIAL_DELIVERY_APP_STATE,
  NO_ACTION,
  SHOW_INCOME_PAGE,
  SHOW_MAIN_PAGE
} from "../apps/delivery-app-state";
import { formatStreet } from "../orders";
import { createBaeminOfferBanner, createBaeminOfferPanel } from "./baemin-offer-views";
import { createBaeminButton, createBaeminField, createBaeminText } from "./baemin-views";
import { layoutScreen } from "./layout-screen";
import { createCard, createPage, createRow, formatWon } from "./views";

const PRIMARY = { appearance: "primaryButton" };
const CHIP = { appearance: "chip" };

function createMapViews({ isDispatchOn, isDispatchControlHidden }, banner) {
  const dispatchButton = createBaeminButton(
    isDispatchOn ? "신규배차_끄기버튼" : "신규배차_켜기버튼",
    ["신규배차"],
    { type: "setDispatch", isOn: !isDispatchOn },
    { appearance: isDispatchOn ? "activeChip" : "chip" }
  );
  const myPageButton = {
    appearance: "chip",
    label: "마이페이지",
    node: { contentDescription: "배차대기중_상단_마이페이지_버튼", isClickable: true },
    action: SHOW_INCOME_PAGE
  };
  return [
    { appearance: "map", dock: "fill", node: { contentDescription: "지도" } },
    {
      children: [createRow([!isDispatchControlHidden && dispatchButton, {}, myPageButton]), banner]
    }
  ];
}

function createJobButton({ leg, hasArrived }) {
  const [label, type] = {
    pickup: hasArrived ? ["픽업 완료", "completePickup"] : ["가게 도착", "arrive"],
    delivery: hasArrived ? ["전달 완료", "completeDelivery"] : ["전달 사진 촬영", "arrive"]
  }[leg];
  const options = { ...PRIMARY, isLast: true };
  return createBaeminButton("ai-mode-delivery-status-cta-button", [label], { type }, options);
}

function createHeading(title, contactLabel) {
  return createRow([
    createBaeminText(title, "body", { weight: 2.5 }),
    createBaeminButton(contactLabel, [contactLabel], NO_ACTION, CHIP)
  ]);
}

function createPickupViews(job, isLayoutBroken) {
  return [
    createHeading(job.hasArrived ? "조리완료" : "픽업지로 이동해주세요", "가게전화"),
    createBaeminText(job.storeName, "title"),
    !isLayoutBroken && createBaeminText(`${formatStreet(job.pickup)} 1층(${job.pickup.dong})`)
  ];
}

function createDeliveryViews(job, isLayoutBroken) {
  const { delivery } = job;
  const address = `${formatStreet(delivery)} ${delivery.name} ${job.unit} (${delivery.dong})`;
  return [
    createHeading("전달지로 이동해주세요", "고객연결"),
    !isLayoutBroken && createBaeminText(address, "title"),
    createBaeminField("고객 요청사항", `${job.requestText} ${job.phoneNumber}`),
    createBaeminField("공동현관 비밀번호", job.doorCode),
    createBaeminField("주문정보", `T2AA0000${job.code}`),
    createBaeminField("메뉴금액", "23,000원"),
    createBaeminField("가게명", job.storeName)
  ];
}

function createJobSheet(job, isLayoutBroken) {
  const createLegViews = job.leg === "pickup" ? createPickupViews : createDeliveryViews;
  return createCard([createJobButton(job), ...createLegViews(job, isLayoutBroken)], {
    dock: "bottom",
    node: { contentDescription: "Bottom Sheet" }
  });
}

function createMainPage(state) {
  const { offer, jobs, isDispatchOn, isLayoutBroken } = state;
  const idleText = isDispatchOn ? "배차를 기다리고 있어요" : "신규배차를 켜고 배달을 시작하세요!";
  return [
    ...createMapViews(state, offer?.isBanner && !offer.outcome && createBaeminOfferBanner(offer)),
    jobs.length > 0
      ? createJobSheet(jobs[0], isLayoutBroken)
      : createCard([createBaeminText(idleText)], { dock: "bottom" })
  ];
}

function createDialog(children, viewId, buttonLabel) {
  const button = createBaeminButton(viewId, [buttonLabel], SHOW_MAIN_PAGE, PRIMARY);
  return [createPage(), createCard([...children, button], { dock: "center" })];
}

function createIncomePage({ incomeRows, incomePageIndex, isIncomeLoading }) {
  const row = (!isIncomeLoading && incomeRows[incomePageIndex]) || { orderCount: 0, amount: 0 };
  const tabs = ["오늘", "어제"].map((label, pageIndex) => {
    const isSelected = pageIndex === incomePageIndex;
    return {
      appearance: isSelected ? "activeChip" : "chip",
      label,
      node: { text: label, viewId: "bros-textview", ...(isSelected && { isSelected }) },
      action: { type: "showIncomePage", pageIndex }
    };
  });
  return createSubpage([
    createBaeminText("마이페이지", "title"),
    createRow(tabs),
    createBaeminField("완료건수", `${row.orderCount}건`, "title"),
    createBaeminField("수입", formatWon(row.amount), "title"),
    createBaeminText("배달내역", "caption"),
    createBaeminText("무제한 4만원 혜택받기", "caption")
  ]);
}

function createSubpage(children) {
  const backButton = createBaeminButton("뒤로가기", ["뒤로"], SHOW_MAIN_PAGE, { dock: "bottom" });
  return [createPage(), createCard(children), backButton];
}

const pageBuilders = {
  main: createMainPage,
  income: createIncomePage,
  completed: ({ finishedOrder }) =>
    createDialog(
      [
        createBaeminText("배달완료", "title"),
        createBaeminField("배달료", formatWon(finishedOrder.fee))
      ],
      "bros-react-button",
      "배달 이어서 하기"
    ),
  cancelled: () =>
    createDialog(
      [createBaeminText("배차취소", "title"), createBaeminText("배차가 취소되었습니다.")],
      "bros-confirm-button",
      "확인"
    ),
  chat: ({ chatText }) =>
    createSubpage([
      createBaeminText("도움이 필요하세요", "title"),
      createBaeminText("채팅문의", "caption"),
      createBaeminText(chatText, "bubble")
    ])
};

// A running job stays in the tree behind a new offer.
function createOfferPage(state) {
  const offerViews = [...createMapViews(state), createBaeminOfferPanel(state.offer)];
  const coveredViews = state.jobs.length > 0 ? createMainPage(state) : [];
  return [...offerViews.map((view) => ({ ...view, layer: 1 })), ...coveredViews];
}

/** Returns Baemin Connect's window for any subset of the fields of a delivery app's state. */
export function buildBaeminScreen(partialState, display) {
  const state = { ...INITIAL_DELIVERY_APP_STATE, ...partialState };
  const createViews = state.offer?.isBanner === false ? createOfferPage : pageBuilders[state.page];
  return {
    packageName: DELIVERY_APP_PACKAGES.baemin,
    ...layoutScreen(createViews(state), display)
  };
}
