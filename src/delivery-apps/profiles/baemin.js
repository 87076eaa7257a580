import { createHashKey } from "@/address/create-hash-key";
import { parseAddress } from "@/address/parse-address";
import {
  createStoreKey,
  findNumber,
  parseStoreLines,
  readCaptionedAmount
} from "@/delivery-apps/field-values";
import { getPlatformDay } from "@/delivery-apps/income-dates";
import {
  createBannerTarget,
  createClickTarget,
  findAncestorWith,
  findSubtreeEnd
} from "@/delivery-apps/node-tree";
import {
  findMatchingLabel,
  getLabelAfter,
  hasLabel,
  readScreenText,
  sliceByNodes,
  takeLabels
} from "@/delivery-apps/screen-text";

const SINGLE_OFFER = {
  cardId: "신규배차_카드",
  acceptId: "신규배차_수락버튼",
  rejectId: "신규배차_거절버튼",
  acceptLabel: /^배차 ?수락$/,
  rejectLabel: /^거절$/
};
const BUNDLE_OFFER = {
  cardId: "신규묶음배차_카드",
  acceptId: "신규배차_모두수락버튼",
  rejectId: "신규배차_모두거절버튼",
  acceptLabel: /^(\d+)건 모두 수락$/,
  rejectLabel: /^모두 거절$/
};
const BANNER_ID = "신규배차_주황색_토스트바";
const BANNER_PATTERN = /신규배달 (\d+)건을 수락해 ?주세요/;
const COUNTDOWN_PATTERN = /^(\d+)초$/;
const ACCEPTED_LABELS = ["배달리스트에 추가되었습니다.", "배차 수락됨"];
const REJECTED_LABELS = ["배차 취소되었습니다.", "거절됨"];
const CARD_CAPTIONS = ["픽업지", "전달지", "포인트", "배달료"];
const MAX_CARD_NODE_COUNT = 60;

const STATUS_BUTTON_ID = "ai-mode-delivery-status-cta-button";
const LEGS = [
  {
    kind: "pickup",
    heading: "픽업지로 이동해주세요",
    buttonLabels: ["조리요청 대기중", "가게 도착", "픽업 완료"],
    contactLabel: "가게전화"
  },
  {
    kind: "delivery",
    heading: "전달지로 이동해주세요",
    buttonLabels: ["전달 사진 촬영", "전달 완료"],
    contactLabel: "고객연결"
  }
];
const FREE_TEXT_HEADINGS = ["고객 요청사항", "가게 요청사항", "공동현관 비밀번호"];
const ADDRESS_TERMINATORS = ["도움요청", "길찾기", "주문정보", "가게명", ...FREE_TEXT_HEADINGS];
const ORDER_CODE_PATTERN = /^[A-Z\d]{8,16}$/;

/** The ID names the action, so 켜기 (turn on) is shown while dispatch is off. */
const DISPATCH_OFF_IDS = ["신규배차_켜기버튼", "start-work-button"];
const DISPATCH_ON_ID = "신규배차_끄기버튼";

export const baeminProfile = {
  offerNotificationPattern: /신규 ?(?:배달|배차).{0,20}(?:수락|도착|요청|왔)|배차 ?요청/,

  parseNodes(nodes, capturedAt) {
    const screen = {
      ...readScreenText(nodes, { freeTextHeadings: FREE_TEXT_HEADINGS }),
      viewIds: nodes.map((node) => node.viewId)
    };
    const fields =
      parseOfferCards(screen) ??
      parseOfferBanner(screen) ??
      parseIncome(screen, capturedAt) ??
      parseChatOrHistory(screen) ??
      parseJobEnd(screen) ??
      parseJobSheet(screen) ??
      parseIdle(screen);
    return { ...fields, dispatch: parseDispatch(screen) };
  }
};

function parseOfferCards(screen) {
  const shownOffers = [BUNDLE_OFFER, SINGLE_OFFER].filter(
    ({ cardId, acceptId }) => screen.viewIds.includes(cardId) || screen.viewIds.includes(acceptId)
  );
  const [offer] = shownOffers;
  if (!offer) return null;

  const cards = listCards(screen, offer);
  const acceptButton = getSubtreeText(screen, offer.acceptId);
  const rejectButton = getSubtreeText(screen, offer.rejectId);
  const offerOutcome = parseOutcome([...cards, acceptButton, rejectButton]);
  if (offerOutcome) return { offerOutcome };

  const isBundle = offer === BUNDLE_OFFER;
  const orders = cards.map(parseCard);
  const total = isBundle ? readCaptionedAmount(screen, "총 합계") : orders[0]?.fee;
  // While one offer replaces another, it is unknown which of them the buttons belong to.
  const isAmbiguous = shownOffers.length > 1 || (!isBundle && cards.length > 1);
  const fee = isAmbiguous ? null : (total?.amount ?? null);
  const orderCount = isBundle
    ? (findNumber(acceptButton.labels, offer.acceptLabel) ?? Math.max(cards.length, 2))
    : 1;

  const isComplete = fee !== null && orders.length > 0 && orders.every((order) => order.isComplete);
  const cardNodeIndexes = isComplete
    ? [...orders, total].flatMap((part) => part.nodeIndexes)
    : null;
  return {
    kind: "offer",
    fee,
    orderCount,
    orders: orders.map((order) => order.summary),
    offerKey: createHashKey(fee, orderCount, ...orders.map((order) => order.identity)),
    countdownSeconds: findNumber(acceptButton.labels, COUNTDOWN_PATTERN),
    pressTargets:
      cardNodeIndexes && createOfferTargets(offer, acceptButton, rejectButton, cardNodeIndexes)
  };
}

/** The accept label holds a bundle's order count, so a rejection rests on it too. */
function createOfferTargets(offer, acceptButton, rejectButton, cardNodeIndexes) {
  const acceptIndex = acceptButton.nodeIndexes[findMatchingLabel(acceptButton, offer.acceptLabel)];
  const rejectIndex = rejectButton.nodeIndexes[findMatchingLabel(rejectButton, offer.rejectLabel)];
  if (acceptIndex === undefined) return null;
  const createTarget = (nodeIndex) =>
    createClickTarget(acceptButton.nodes, nodeIndex, [...cardNodeIndexes, acceptIndex, nodeIndex]);
  return { accept: createTarget(acceptIndex), reject: createTarget(rejectIndex) };
}

/** A card's labels are its descendants or, in a flattened tree, the nodes up to the next part. */
function listCards(screen, { cardId, acceptId, rejectId }) {
  const { nodes, viewIds } = screen;
  const cards = [];
  let cardIndex = viewIds.indexOf(cardId);
  while (cardIndex >= 0) {
    const subtreeEnd = findSubtreeEnd(nodes, cardIndex);
    const siblingIds = viewIds.slice(cardIndex + 1, cardIndex + MAX_CARD_NODE_COUNT);
    const siblingCount = [...siblingIds, cardId].findIndex((viewId) =>
      [cardId, acceptId, rejectId, STATUS_BUTTON_ID].includes(viewId)
    );
    const endIndex = subtreeEnd > cardIndex + 1 ? subtreeEnd : cardIndex + 1 + siblingCount;
    cards.push(sliceByNodes(screen, cardIndex + 1, endIndex));
    cardIndex = viewIds.indexOf(cardId, endIndex);
  }
  return cards;
}

function getSubtreeText(screen, viewId) {
  const nodeIndex = screen.viewIds.indexOf(viewId);
  const endIndex = nodeIndex < 0 ? nodeIndex : findSubtreeEnd(screen.nodes, nodeIndex);
  return sliceByNodes(screen, nodeIndex, endIndex);
}

function parseOutcome(offerParts) {
  if (offerParts.some((part) => hasLabel(part, ACCEPTED_LABELS))) return "accepted";
  return offerParts.some((part) => hasLabel(part, REJECTED_LABELS)) ? "rejected" : null;
}

function parseCard(card) {
  const origin = readCardField(card, "픽업지");
  const destination = readCardField(card, "전달지");
  const fee = readCaptionedAmount(card, "배달료");
  // A return job has the customer's masked address under 픽업지 and the store under 전달지.
  const isReturnJob = origin.text.includes("****") && !destination.text.includes("****");
  const [store, customer] = isReturnJob ? [destination, origin] : [origin, destination];
  const [storeName] = store.text.split("\n");
  const isComplete = Boolean(origin.text && destination.text);
  const customerAddress = isComplete ? parseAddress(customer.text) : null;
  return {
    fee,
    summary: {
      fee: fee.amount,
      storeKey: createStoreKey(storeName),
      pickupAddress: isReturnJob ? customerAddress : null,
      deliveryAddress: isReturnJob ? null : customerAddress
    },
    isComplete,
    identity: [storeName, customerAddress?.text ?? customer.text],
    nodeIndexes: [...origin.nodeIndexes, ...destination.nodeIndexes, ...fee.nodeIndexes]
  };
}

function readCardField(card, caption) {
  const valueIndex = card.labels.indexOf(caption) + 1;
  if (valueIndex === 0) return { text: "", nodeIndexes: [] };
  const lines = takeLabels(card, valueIndex, { maxCount: 2, terminators: CARD_CAPTIONS });
  return {
    text: lines.join("\n"),
    nodeIndexes: card.nodeIndexes.slice(valueIndex - 1, valueIndex + lines.length)
  };
}

/** The banner's container stays in the tree when it is empty. */
function parseOfferBanner(screen) {
  const banner = getSubtreeText(screen, BANNER_ID);
  const labelIndex = findMatchingLabel(banner, BANNER_PATTERN);
  if (labelIndex < 0) return null;
  return {
    kind: "offer",
    orderCount: findNumber(banner.labels, BANNER_PATTERN),
    offerKey: createHashKey(banner.labels[labelIndex]),
    pressTargets: { open: createBannerTarget(screen.nodes, banner.nodeIndexes[labelIndex]) }
  };
}

/** The page prints no date, and shows zeros while it loads. */
function parseIncome(screen, capturedAt) {
  const { nodes, labels, nodeIndexes } = screen;
  const countIndex = labels.indexOf("완료건수");
  if (countIndex < 0 || !labels.includes("마이페이지")) return null;
  const [isToday, isYesterday] = ["오늘", "어제"].map(
    (tab) => findAncestorWith(nodes, nodeIndexes[labels.indexOf(tab)], "isSelected") >= 0
  );
  const orderCount = findNumber(labels.slice(countIndex + 1, countIndex + 2), /^(\d+)건$/);
  const { amount } = readCaptionedAmount(screen, "수입");
  if (isToday === isYesterday || !orderCount || !amount) return { kind: "income", incomeRows: [] };
  const date = getPlatformDay(capturedAt, isToday ? 0 : 1);
  return { kind: "income", incomeRows: [{ date, amount, orderCount }] };
}

/** Messages and past orders hold addresses, fees and status words. */
function parseChatOrHistory(screen) {
  return hasLabel(screen, ["채팅문의", "이전내역"]) ? { kind: "other" } : null;
}

function parseJobEnd(screen) {
  const hasDialogButton = hasLabel(screen, ["배달 이어서 하기", "확인", "신규배차 켜기"]);
  if (hasDialogButton && hasLabel(screen, ["배달완료"])) {
    return { kind: "completed", fee: readCaptionedAmount(screen, "배달료").amount };
  }
  if (hasLabel(screen, ["이미 전달완료된 배달입니다."])) return { kind: "completed" };
  const isCancelled = hasDialogButton && hasLabel(screen, ["배차가 취소되었습니다."]);
  return isCancelled ? { kind: "cancelled" } : null;
}

function parseJobSheet(screen) {
  const { labels } = screen;
  const statusButton = getSubtreeText(screen, STATUS_BUTTON_ID);
  const shownLegs = LEGS.filter(
    ({ heading, buttonLabels, contactLabel }) =>
      hasLabel(statusButton, buttonLabels) ||
      (labels.includes(heading) &&
        (statusButton.labels.length > 0 || labels.includes(contactLabel)))
  );
  if (shownLegs.length === 0) return null;
  // Between two legs the button and the heading can disagree, and the address be either leg's.
  if (shownLegs.length > 1) return { kind: "other" };

  const [{ kind, contactLabel }] = shownLegs;
  const lines = readStopLines(screen, contactLabel);
  const orderCode = getLabelAfter(screen, "주문정보");
  return {
    kind,
    orderCode: ORDER_CODE_PATTERN.test(orderCode) ? orderCode : null,
    isAddressExpected: true,
    ...(kind === "pickup"
      ? parseStoreLines(lines)
      : {
          storeKey: createStoreKey(getLabelAfter(screen, "가게명")),
          deliveryAddress: parseAddress(lines.join("\n"))
        })
  };
}

/** The stop stands below the leg's contact button, which has its label twice. */
function readStopLines(screen, contactLabel) {
  const contactIndex = screen.labels.indexOf(contactLabel);
  if (contactIndex < 0) return [];
  const startIndex = contactIndex + (screen.labels[contactIndex + 1] === contactLabel ? 2 : 1);
  return takeLabels(screen, startIndex, { maxCount: 3, terminators: ADDRESS_TERMINATORS });
}

function parseIdle(screen) {
  const hasMap = hasLabel(screen, ["배차대기중_상단_마이페이지_버튼", "운행시작"]);
  return { isIdle: hasMap && !hasLabel(screen, ["Bottom Sheet"]) };
}

function parseDispatch({ nodes, viewIds }) {
  const toggleId = [DISPATCH_ON_ID, ...DISPATCH_OFF_IDS].find((id) => viewIds.includes(id));
  if (!toggleId) return {};
  const toggle = createClickTarget(nodes, viewIds.indexOf(toggleId));
  return { isOn: toggleId === DISPATCH_ON_ID, toggle };
}
