/** The inclusive fee range of `acceptRule` for a single order or a bundle's total. */
export function getFeeRange(acceptRule, isBundle) {
  return isBundle
    ? { min: acceptRule.bundleMin, max: acceptRule.bundleMax }
    : { min: acceptRule.singleMin, max: acceptRule.singleMax };
}

/**
 * @param {{ fee: number | null, isBundle: boolean }} offer
 * @returns {"accept" | "reject" | "ignore" | "unreadable"}
 */
export function evaluateOffer({ fee, isBundle }, acceptRule) {
  if (!acceptRule.enabled) return "ignore";
  if (!Number.isFinite(fee)) return "unreadable";
  const { min, max } = getFeeRange(acceptRule, isBundle);
  if (min <= fee && fee <= max) return "accept";
  return acceptRule.autoReject ? "reject" : "ignore";
}
