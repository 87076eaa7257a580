import { withRegionOf } from "@/address/address";
import { findAddresses } from "@/address/find-addresses";

/**
 * Parses the Korean address in `text`. Delivery apps show the lot and road forms of one building
 * together, in either order; the road form is preferred.
 *
 * @param {string} text
 * @returns {?import("@/address/address").Address}
 */
export function parseAddress(text) {
  const [firstMatch, secondMatch] = findAddresses(text.normalize("NFC"));
  if (!firstMatch) return null;
  const isLotThenRoad = firstMatch.address.type === "lot" && secondMatch?.address.type === "road";
  return isLotThenRoad ? withRegionOf(secondMatch.address, firstMatch.address) : firstMatch.address;
}
