import { createHashKey } from "@/address/create-hash-key";
import { parseAddress } from "@/address/parse-address";

const AMOUNT_PATTERN = /^(\d{1,3}(?:,\d{3}){1,2}|\d{1,8}) ?원$/;

/** The won in a label that holds only an amount, such as "4,500원"; null for zero or other text. */
export function parseAmount(label) {
  const digits = AMOUNT_PATTERN.exec(label ?? "")?.[1];
  return (digits && Number(digits.replaceAll(",", ""))) || null;
}

/**
 * Reads the amount that follows `caption`, in the same label or in the next one.
 *
 * @returns {{ amount: ?number, nodeIndexes: number[] }} with the nodes of both labels
 */
export function readCaptionedAmount({ labels, nodeIndexes }, caption) {
  const captionIndex = labels.findIndex(
    (label) =>
      label.startsWith(caption) &&
      (label === caption || parseAmount(label.slice(caption.length).trim()))
  );
  if (captionIndex < 0) return { amount: null, nodeIndexes: [] };
  const inlineAmount = parseAmount(labels[captionIndex].slice(caption.length).trim());
  return {
    amount: inlineAmount ?? parseAmount(labels[captionIndex + 1]),
    nodeIndexes: nodeIndexes.slice(captionIndex, captionIndex + (inlineAmount ? 1 : 2))
  };
}

/** The number that `pattern` captures in the first of `labels` that matches it, or null. */
export function findNumber(labels, pattern) {
  const label = labels.find((candidate) => pattern.test(candidate));
  return label === undefined ? null : Number(pattern.exec(label)[1]);
}

export function createStoreKey(storeName) {
  return storeName ? createHashKey(storeName) : null;
}

/**
 * Reads the lines of a pickup stop: the store's name, then its address. The name is never the
 * address, however it looks, and a single line that looks like an address could be either.
 */
export function parseStoreLines([storeName = "", ...addressLines]) {
  const isAmbiguous = addressLines.length === 0 && parseAddress(storeName) !== null;
  return {
    storeKey: isAmbiguous ? null : createStoreKey(storeName),
    pickupAddress: parseAddress(addressLines.join("\n"))
  };
}
