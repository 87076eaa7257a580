import { AGENCY_PACKAGE } from "../apps/app-catalog";
import { createOrder, formatRegion, formatRoadAddress } from "../orders";
import { layoutScreen } from "./layout-screen";
import { createCard, createPage, createText, formatWon } from "./views";

export const AGENCY_ORDERS = [createOrder(3), createOrder(4)];

function createSingleAddressCard({ code, storeName, pickup, fee }) {
  return createCard([
    createText(`주문 ${code} · ${formatWon(fee)}`, "caption"),
    createText(storeName),
    createText(`${formatRoadAddress(pickup)} 1층`)
  ]);
}

/** The street and its number are in separate nodes. */
function createSplitAddressCard({ delivery, unit, doorCode, phoneNumber }) {
  return createCard([
    createText("전달지", "caption"),
    createText(`${formatRegion(delivery)} ${delivery.road}`),
    createText(`${formatRoadAddress(delivery).split(" ").at(-1)} ${delivery.name} ${unit}`),
    createText(`공동현관 ${doorCode} · ${phoneNumber}`, "caption")
  ]);
}

/** Both addresses are in one node. */
function createTwoAddressCard({ code, pickup, delivery, fee }) {
  return createCard([
    createText(`주문 ${code} · ${formatWon(fee)}`, "caption"),
    createText(`출발 ${formatRoadAddress(pickup)}\n도착 ${formatRoadAddress(delivery)}`)
  ]);
}

/**
 * Returns the window of an agency app that has no profile and works only through Scan.
 * @param {{ content?: "several" | "one" | "none", orders?: object[] }} state
 */
export function buildAgencyScreen({ content = "several", orders = AGENCY_ORDERS } = {}, display) {
  const [firstOrder, secondOrder] = orders;
  const cards = {
    several: [
      createSingleAddressCard(firstOrder),
      createSplitAddressCard(firstOrder),
      createTwoAddressCard(secondOrder)
    ],
    one: [createSingleAddressCard(firstOrder)],
    none: [createCard([createText("대기 중인 주문이 없습니다")])]
  }[content];
  const views = [createPage(), { children: [createText("예시배달대행", "title"), ...cards] }];
  return { packageName: AGENCY_PACKAGE, ...layoutScreen(views, display) };
}
