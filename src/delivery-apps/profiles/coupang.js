import { createHashKey } from "@/address/create-hash-key";
import { parseAddress } from "@/address/parse-address";
import {
  createStoreKey,
  findNumber,
  parseAmount,
  parseStoreLines
} from "@/delivery-apps/field-values";
import { inferDate } from "@/delivery-apps/income-dates";
import { createBannerTarget, createClickTarget, findAncestorWith } from "@/delivery-apps/node-tree";
import {
  findLabel,
  findMatchingLabel,
  getLabelAfter,
  hasLabel,
  readScreenText,
  sliceLabels,
  takeLabels
} from "@/delivery-apps/screen-text";

const ACCEPT_LABEL = "주문 수락";
const REJECT_LABELS = ["거절", "✕"];
const CARD_BADGES = ["즉시배정", "일반", "멀티"];
const DISTANCE_PATTERN = /^배달거리 ?\d/;
const ORDER_COUNT_PATTERN = /^주문 (\d+)건$/;
const COUNTDOWN_PATTERN = /^(\d+)초$/;
const BANNER_PATTERN = /^\[(\d+)건 (?:단일|묶음)\](?: ?([\d,]+원)(?! ?할증))?/;
/** An amount under one of these captions is not the fee. */
const OTHER_AMOUNT_CAPTION_PATTERN = /^(?:.{0,4}할증|지원금|.{0,4}보너스|미션|주문금액)$/;
const CARD_FOOTER_PATTERN = /미션(?:$|[이 ])|^\d+%$|^(?:거절|✕|주문 수락)$/;
const NON_STORE_PATTERN =
  /^(?:지도|NAVER|즉시배정|일반|멀티|상세|메뉴|[\d.]+P|주문 \d+건|배달거리.*|\+?[\d,]+ ?[원￦]|.*(?:할증| 포함))$/;
const MAX_CARD_HEADER_LENGTH = 12;

const LEG_HEADINGS = { pickup: "픽업", delivery: "고객님께 배달중" };
const ORDER_CODE_PATTERN = /^[A-Z\d]{6}$/;
const FREE_TEXT_HEADINGS = ["고객 요청", "매장찾기 팁"];
const ADDRESS_TERMINATORS = ["복사", "주문 내역", "배정 취소하기", ...FREE_TEXT_HEADINGS];
const COMPLETED_SUFFIX = " 배달 완료";

const INCOME_DAY_PATTERN = /^(\d{1,2})\/(\d{1,2}) ([일월화수목금토])(?:\s+배달 (\d+)건)?$/;

const DISPATCH_ON_LABELS = ["가까운 주문을 찾는 중", "온라인 상태입니다", "온라인"];
const DISPATCH_OFF_LABELS = ["배달을 시작해보세요", "오프라인"];
const DISPATCH_BUTTON_LABELS = ["온라인", "온라인 상태입니다", "오프라인", "배달 시작하기"];
const JOB_DISPATCH_SWITCH_LABEL = "신규 주문";

export const coupangProfile = {
  offerNotificationPattern: /\[\d+건 (?:단일|묶음)\]/,

  parseNodes(nodes, capturedAt) {
    const screen = readScreenText(nodes, {
      freeTextHeadings: FREE_TEXT_HEADINGS,
      shouldSplitLines: true
    });
    // Messages can imitate any label.
    if (screen.labels[0] === "채팅" || hasLabel(screen, ["메시지 입력", "전송"])) return {};
    const fields =
      parseOfferCard(screen) ??
      parseOfferBanner(screen) ??
      parseRejection(screen) ??
      parseJobEnd(screen) ??
      parseJob(screen) ??
      parseIncome(screen, capturedAt) ??
      parseAcceptedCard(screen) ??
      parseIdle(screen);
    return { ...fields, dispatch: parseDispatch(screen) };
  }
};

function parseOfferCard(screen) {
  const { nodes, labels, nodeIndexes } = screen;
  const acceptIndex = labels.indexOf(ACCEPT_LABEL);
  if (acceptIndex < 0) return null;
  const { header, body, distanceLabel } = splitCard(screen, acceptIndex);
  const isClickable = findAncestorWith(nodes, nodeIndexes[acceptIndex], "isClickable") >= 0;
  if (!distanceLabel && !isClickable) return null;

  const fee = parseFee(header);
  const cardLabels = [...header.labels, ...body.labels];
  const orderCount = findNumber(cardLabels, ORDER_COUNT_PATTERN) ?? 1;
  const stores = listStores(cardLabels).slice(0, orderCount);
  // Only a single order has its store in the header, so a bundle without its count is incomplete.
  const hasStore = orderCount > 1 ? stores.length > 0 : listStores(header.labels).length > 0;
  const isComplete = fee !== null && distanceLabel !== null && hasStore;
  return {
    kind: "offer",
    fee,
    orderCount,
    orders: stores.map((store) => ({
      fee: orderCount > 1 ? store.share : fee,
      storeKey: createStoreKey(store.name),
      pickupAddress: null,
      deliveryAddress: null
    })),
    offerKey: createHashKey(fee, orderCount, distanceLabel, ...stores.map((store) => store.name)),
    countdownSeconds: findNumber(labels.slice(acceptIndex + 1, acceptIndex + 2), COUNTDOWN_PATTERN),
    pressTargets: isComplete ? createOfferTargets(screen, acceptIndex, [header, body]) : null
  };
}

function createOfferTargets(screen, acceptIndex, cardParts) {
  const { nodes, nodeIndexes } = screen;
  const acceptNodeIndex = nodeIndexes[acceptIndex];
  const rejectNodeIndex = nodeIndexes[findLabel(screen, REJECT_LABELS)];
  const expectedNodeIndexes = cardParts.flatMap((part) => part.nodeIndexes);
  if (rejectNodeIndex !== undefined) expectedNodeIndexes.push(rejectNodeIndex);
  // A second line in the accept button's description is the countdown, which keeps changing.
  if (nodeIndexes[acceptIndex + 1] !== acceptNodeIndex) expectedNodeIndexes.push(acceptNodeIndex);
  return {
    accept: createClickTarget(nodes, acceptNodeIndex, expectedNodeIndexes),
    reject: createClickTarget(nodes, rejectNodeIndex, expectedNodeIndexes)
  };
}

/**
 * A card has no container. Its header runs from the first badge to the distance line and holds
 * the total; its body runs on to the missions and buttons and holds each store's share.
 */
function splitCard(screen, acceptIndex) {
  const { labels } = screen;
  const distanceIndex = labels
    .slice(0, acceptIndex)
    .findLastIndex((label) => DISTANCE_PATTERN.test(label));
  const hasDistance = distanceIndex >= 0;
  const minIndex = Math.max(
    0,
    (hasDistance ? distanceIndex : acceptIndex) - MAX_CARD_HEADER_LENGTH
  );
  const badgeOffset = labels
    .slice(minIndex, acceptIndex)
    .findIndex((label) => CARD_BADGES.includes(label));
  const startIndex = minIndex + Math.max(0, badgeOffset);
  const footerIndex = labels.findIndex(
    (label, index) =>
      index >= Math.max(startIndex, distanceIndex) && CARD_FOOTER_PATTERN.test(label)
  );
  const bodyIndex = hasDistance ? distanceIndex : footerIndex;
  return {
    header: sliceLabels(screen, startIndex, bodyIndex),
    body: sliceLabels(screen, bodyIndex, footerIndex),
    distanceLabel: labels[distanceIndex] ?? null
  };
}

/** The fee has no caption, so it must be the header's only unexplained amount. */
function parseFee({ labels }) {
  const amounts = labels.filter(
    (label, index) =>
      parseAmount(label) && !OTHER_AMOUNT_CAPTION_PATTERN.test(labels[index - 1] ?? "")
  );
  return amounts.length === 1 ? parseAmount(amounts[0]) : null;
}

function listStores(cardLabels) {
  return cardLabels.flatMap((name, index) =>
    NON_STORE_PATTERN.test(name) ? [] : { name, share: parseAmount(cardLabels[index + 1]) }
  );
}

function parseOfferBanner(screen) {
  const labelIndex = findMatchingLabel(screen, BANNER_PATTERN);
  if (labelIndex < 0) return null;
  const label = screen.labels[labelIndex];
  const [, orderCount, amount] = BANNER_PATTERN.exec(label);
  return {
    kind: "offer",
    fee: parseAmount(amount),
    orderCount: Number(orderCount),
    offerKey: createHashKey(label),
    pressTargets: { open: createBannerTarget(screen.nodes, screen.nodeIndexes[labelIndex]) }
  };
}

function parseRejection(screen) {
  return hasLabel(screen, ["주문을 거절했습니다."]) ? { offerOutcome: "rejected" } : null;
}

/** An accepted card stays for a moment without its fee and buttons. */
function parseAcceptedCard(screen) {
  const { labels } = screen;
  const distanceIndex = findMatchingLabel(screen, DISTANCE_PATTERN);
  if (distanceIndex < 0 || !hasLabel(screen, CARD_BADGES)) return null;
  const isDrawn = labels.slice(distanceIndex).some((label) => CARD_FOOTER_PATTERN.test(label));
  const isOpen = hasLabel(screen, REJECT_LABELS) || labels.some(parseAmount);
  return { offerOutcome: isDrawn && !isOpen ? "accepted" : null };
}

function parseJobEnd(screen) {
  const { labels } = screen;
  if (!hasLabel(screen, ["다음 배달 시작하기", "확인", "닫기"])) return null;
  // A bare "배달 완료" is the button of the photo check.
  const titleIndex = labels.findIndex((label) => label.endsWith(COMPLETED_SUFFIX));
  if (titleIndex >= 0) {
    const storeKey = createStoreKey(labels[titleIndex].slice(0, -COMPLETED_SUFFIX.length));
    return { kind: "completed", fee: parseAmount(labels[titleIndex + 1]), storeKey };
  }
  const cancelledIndex = findLabel(screen, ["주문이 취소되었습니다", "주문이 취소되었습니다."]);
  if (cancelledIndex < 0) return null;
  const [storeName] = takeLabels(screen, cancelledIndex + 1, {
    maxCount: 1,
    terminators: ["확인", "닫기"]
  });
  return { kind: "cancelled", storeKey: createStoreKey(storeName) };
}

function parseJob(screen) {
  const { labels } = screen;
  const headings = Object.values(LEG_HEADINGS);
  const headingIndexes = labels.flatMap((label, index) =>
    headings.includes(label) && ORDER_CODE_PATTERN.test(labels[index + 1]) ? index : []
  );
  if (headingIndexes.length === 0) return null;
  // The list of running jobs shows several stops and does not say which one is next.
  if (headingIndexes.length > 1) return { kind: "other" };

  const [headingIndex] = headingIndexes;
  const kind = labels[headingIndex] === LEG_HEADINGS.pickup ? "pickup" : "delivery";
  const lines = takeLabels(screen, headingIndex + 2, {
    maxCount: 5,
    terminators: ADDRESS_TERMINATORS
  });
  return {
    kind,
    orderCode: labels[headingIndex + 1],
    isAddressExpected: true,
    ...(kind === "pickup"
      ? parseStoreLines(lines)
      : {
          storeKey: createStoreKey(getLabelAfter(screen, "주문 내역")),
          deliveryAddress: parseAddress(lines.join("\n"))
        })
  };
}

/** A week has "10/07 수  배달 6건" above each amount; a day has "10/12 월" above its total. */
function parseIncome(screen, capturedAt) {
  const { labels } = screen;
  const totalIndex = labels.indexOf("총 배달 수수료");
  const rows = labels.flatMap((label, index) => {
    const match = INCOME_DAY_PATTERN.exec(label);
    if (!match) return [];
    const [, month, day, weekdayName, orderCount] = match;
    const date = inferDate({ month: Number(month), day: Number(day), weekdayName }, capturedAt);
    if (orderCount) {
      return { date, amount: parseAmount(labels[index + 1]), orderCount: Number(orderCount) };
    }
    if (totalIndex !== index + 1) return [];
    const [amountLabel, countLabel = ""] = labels.slice(totalIndex + 1, totalIndex + 3);
    const dayOrderCount = findNumber([countLabel], /^배달 (\d+)건$/);
    return { date, amount: parseAmount(amountLabel), orderCount: dayOrderCount };
  });
  if (rows.length === 0 && labels[0] !== "내 수입" && totalIndex < 0) return null;
  return {
    kind: "income",
    incomeRows: rows.filter(({ date, amount, orderCount }) => date && amount && orderCount)
  };
}

function parseIdle(screen) {
  return { isIdle: hasLabel(screen, ["가까운 주문을 찾는 중", ...DISPATCH_OFF_LABELS]) };
}

function parseDispatch(screen) {
  const { nodes, nodeIndexes } = screen;
  const createTarget = (label) => createClickTarget(nodes, nodeIndexes[findLabel(screen, [label])]);

  const questionIndex = findLabel(screen, ["신규 주문을 그만 받으시겠어요?"]);
  const stopNodeIndex = nodeIndexes[findLabel(screen, ["그만 받기"])];
  if (questionIndex >= 0) {
    const expectedNodeIndexes = [nodeIndexes[questionIndex], stopNodeIndex];
    return { isOn: true, confirm: createClickTarget(nodes, stopNodeIndex, expectedNodeIndexes) };
  }
  const jobSwitch = createTarget(JOB_DISPATCH_SWITCH_LABEL);
  if (jobSwitch) return { isOn: Boolean(nodes[jobSwitch.nodeIndex].isChecked), toggle: jobSwitch };

  const isOn = hasLabel(screen, DISPATCH_ON_LABELS);
  if (isOn === hasLabel(screen, DISPATCH_OFF_LABELS)) return {};
  return { isOn, toggle: DISPATCH_BUTTON_LABELS.map(createTarget).find(Boolean) ?? null };
}
