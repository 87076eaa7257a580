import { formatRoadAddress, sumFees } from "../orders";
import { createBaeminButton, createBaeminField, createBaeminText } from "./baemin-views";
import { createCard, createRow, formatWon } from "./views";

const OUTCOME_TEXTS = {
  accepted: "배달리스트에 추가되었습니다.",
  rejected: "배차 취소되었습니다."
};

function formatMaskedAddress(building) {
  return `${formatRoadAddress(building)} **** (${building.dong})`;
}

function createFeeField(name, fee, { outcome, isFeeReadable }) {
  if (outcome) return createBaeminField(name, OUTCOME_TEXTS[outcome]);
  return createBaeminField(name, isFeeReadable && formatWon(fee), "title");
}

function createOrderFields(order) {
  return [
    createBaeminText("배민배달", "caption"),
    createBaeminField("픽업지", order.storeName),
    createBaeminField("전달지", formatMaskedAddress(order.delivery))
  ];
}

function createSingleCard(offer) {
  const [order] = offer.orders;
  const address = formatMaskedAddress(order.delivery);
  const contentDescription = `배민배달, 픽업지, ${order.storeName}, 전달지, ${address}, 포인트, 12.4P`;
  return createCard(
    [
      ...createOrderFields(order),
      createBaeminField("포인트", "12.4P"),
      createFeeField("배달료 ", order.fee, offer)
    ],
    { node: { viewId: "신규배차_카드", contentDescription } }
  );
}

function createBundleCards(offer) {
  const orderCards = offer.orders.map((order) =>
    createCard([
      { appearance: "hidden", node: { viewId: "신규묶음배차_카드" } },
      ...createOrderFields(order),
      createBaeminField("배달료", offer.isFeeReadable && formatWon(order.fee))
    ])
  );
  return [...orderCards, createCard([createFeeField("총 합계", sumFees(offer.orders), offer)])];
}

function createOfferButtons({ orders, secondsLeft }) {
  const isBundle = orders.length > 1;
  return createRow([
    createBaeminButton(
      isBundle ? "신규배차_모두거절버튼" : "신규배차_거절버튼",
      [isBundle ? "모두 거절" : "거절"],
      { type: "rejectOffer" }
    ),
    createBaeminButton(
      isBundle ? "신규배차_모두수락버튼" : "신규배차_수락버튼",
      [isBundle ? `${orders.length}건 모두 수락` : "배차수락", `${secondsLeft}초`],
      { type: "acceptOffer" },
      { appearance: "primaryButton", weight: 2 }
    )
  ]);
}

export function createBaeminOfferPanel(offer) {
  const cards = offer.orders.length > 1 ? createBundleCards(offer) : [createSingleCard(offer)];
  return { dock: "bottom", children: [...cards, createOfferButtons(offer)] };
}

/** No node of the banner is clickable: only a tap on its coordinates opens the offer. */
export function createBaeminOfferBanner({ orders }) {
  const itemId = "ai-mode-notification-item-0";
  return {
    appearance: "banner",
    node: { viewId: "신규배차_주황색_토스트바" },
    action: { type: "openOffer" },
    children: [
      {
        node: { viewId: itemId, contentDescription: itemId },
        children: [createBaeminText(`신규배달 ${orders.length}건을 수락해주세요`)]
      }
    ]
  };
}
