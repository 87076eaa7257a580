import { createHashKey } from "@/address/create-hash-key";
import { parseAddress } from "@/address/parse-address";
import { parseAmount } from "@/delivery-apps/field-values";

/** The same screens exist with two ID prefixes. */
const VIEW_ID_PATTERN = /:id\/(?:q|kor)_(\w+)$/;
const POPUP_KINDS = new Map([
  ["출발지 상세", "pickup"],
  ["도착지 상세", "delivery"]
]);
const END_STATUS_KINDS = new Map([
  ["완료", "completed"],
  ["취소", "cancelled"]
]);
/** "18,000(신용)": the fare, then how it is paid. */
const FARE_PATTERN = /^([\d,]+) ?원? ?(?:\(|$)/;

/** Riders choose from a shared list, so there is no offer notification and nothing is pressed. */
export const insungProfile = {
  offerNotificationPattern: null,

  parseNodes(nodes) {
    const texts = readTextsById(nodes);
    return parseAddressPopup(texts) ?? parseOrder(texts) ?? { isIdle: texts.has("OrderList") };
  }
};

/** Maps each view ID, without its prefix, to its text. A popup's title replaces an order's. */
function readTextsById(nodes) {
  const texts = new Map();
  for (const { viewId, text = "" } of nodes) {
    const name = viewId && VIEW_ID_PATTERN.exec(viewId)?.[1];
    if (name && !POPUP_KINDS.has(texts.get(name))) texts.set(name, text.trim());
  }
  return texts;
}

/** A rider can open either popup at any time, so it says nothing about the current leg. */
function parseAddressPopup(texts) {
  const kind = POPUP_KINDS.get(texts.get("CustTitle"));
  if (!kind) return null;
  return {
    kind,
    [`${kind}Address`]: parseAddress(texts.get("etPositionDetail") ?? ""),
    isAddressExpected: true,
    isAddressOnly: true
  };
}

function parseOrder(texts) {
  const fareDigits = FARE_PATTERN.exec(texts.get("tvMoney") ?? "")?.[1];
  const fee = fareDigits ? parseAmount(`${fareDigits}원`) : null;
  const identity = [texts.get("tvStart"), texts.get("tvDest"), fee];
  const storeKey = identity.every(Boolean) ? createHashKey(...identity) : null;
  const status = texts.get("tvStatus");

  if (END_STATUS_KINDS.has(status)) return { kind: END_STATUS_KINDS.get(status), storeKey };
  // One button accepts, closes or completes an order, depending on its label.
  if (texts.get("btnClose")?.startsWith("확정")) {
    const order = { fee, storeKey, pickupAddress: null, deliveryAddress: null };
    return {
      kind: "offer",
      fee,
      orderCount: 1,
      orders: [order],
      offerKey: createHashKey(...identity)
    };
  }
  if (!status || !texts.has("btnClose")) return null;
  return { kind: texts.get("btnPickup") === "픽업" ? "pickup" : "delivery", fee, storeKey };
}
