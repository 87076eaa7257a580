import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";

const KEY_BYTE_COUNT = 8;

/** A short hash that identifies `values` without keeping their text. Spacing is ignored. */
export function createHashKey(...values) {
  const digest = sha256(utf8ToBytes(values.join("|").replace(/\s/g, "")));
  return bytesToHex(digest.subarray(0, KEY_BYTE_COUNT));
}
