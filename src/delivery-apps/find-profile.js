import { findDeliveryApp } from "@/delivery-apps/delivery-apps";
import { baeminProfile } from "@/delivery-apps/profiles/baemin";
import { coupangProfile } from "@/delivery-apps/profiles/coupang";
import { insungProfile } from "@/delivery-apps/profiles/insung";

const profiles = { baemin: baeminProfile, coupang: coupangProfile, insung: insungProfile };

/**
 * Returns the profile of the delivery app with `packageName`, or null.
 *
 * @returns {?{ offerNotificationPattern: ?RegExp,
 *   parseNodes: (nodes: object[], capturedAt: Date) => object }} `parseNodes` returns the fields
 *   of a screen that differ from their defaults.
 */
export function findProfile(packageName) {
  return profiles[findDeliveryApp(packageName)] ?? null;
}
