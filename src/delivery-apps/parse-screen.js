import { findProfile } from "@/delivery-apps/find-profile";

/**
 * Recognizes one window of a delivery app. Every field is always present, and an unknown screen
 * has the kind "other". docs/delivery-app-profiles.md describes the fields.
 *
 * @param {{ packageName: string, nodes: object[], isTruncated?: boolean }} window
 * @param {Date} capturedAt Dates the income rows, which show no year or no date at all.
 */
export function parseScreen({ packageName, nodes, isTruncated = false }, capturedAt) {
  const fields = findProfile(packageName)?.parseNodes(nodes, capturedAt) ?? {};
  const isOffer = fields.kind === "offer";
  const firstOrder = fields.orders?.[0];
  return {
    kind: "other",
    fee: null,
    isBundle: isOffer ? fields.orderCount > 1 : null,
    orderCount: null,
    orderCode: null,
    pickupAddress: firstOrder?.pickupAddress ?? null,
    deliveryAddress: firstOrder?.deliveryAddress ?? null,
    incomeRows: null,
    orders: [],
    offerKey: null,
    countdownSeconds: null,
    offerOutcome: null,
    storeKey: null,
    isAddressExpected: false,
    isAddressOnly: false,
    isIdle: false,
    ...fields,
    pressTargets: {
      accept: null,
      reject: null,
      open: null,
      ...(!isTruncated && fields.pressTargets)
    },
    dispatch: {
      isOn: null,
      toggle: null,
      confirm: null,
      ...fields.dispatch,
      // Switching dispatch off under an open offer could count as a rejection.
      ...((isTruncated || isOffer) && { toggle: null, confirm: null })
    }
  };
}
