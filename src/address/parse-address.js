import { withRegionOf } from "@/address/address";
import { findNextAddress, normalizeCharacters } from "@/address/find-addresses";

/**
 * Parses the Korean address in `text`. Delivery apps show the lot and road forms of one building
 * together, in either order; the road form is preferred.
 *
 * @param {string} text
 * @returns {?import("@/address/address").Address}
 */
export function parseAddress(text) {
  const normalizedText = normalizeCharacters(text.normalize("NFC"));
  const match = findNextAddress(normalizedText, 0);
  if (match?.address.type !== "lot") return match?.address ?? null;
  const nextAddress = findNextAddress(normalizedText, match.endIndex)?.address;
  return nextAddress?.type === "road" ? withRegionOf(nextAddress, match.address) : match.address;
}
