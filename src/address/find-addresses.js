import { formatStreetAddress } from "@/address/address";
import { isOrdinaryLotWord, isOrdinaryRoadWord } from "@/address/ordinary-words";
import { findNextNumber, isAmbiguousNumber } from "@/address/parse-number";
import { parseRegion } from "@/address/parse-region";
import { parseStreet } from "@/address/parse-street";
import { ROAD_LIKE_DONG_DISTRICTS } from "@/address/region-names";

/** Full-width digits, dashes, the Korean middle dot, and every kind of space but the plain one. */
const VARIANT_CHARACTER_PATTERN = /[０-９－‐-―−ㆍ\t-\r\u00a0\u2000-\u200f\u202f\u2060\u3000]/g;

/**
 * Finds every road and lot address in `text`, in order. Time is linear in the text's length.
 *
 * @returns {{ address: import("@/address/address").Address, startIndex: number, endIndex: number }[]}
 */
export function findAddresses(text) {
  const normalizedText = normalizeCharacters(text);
  const matches = [];
  let match = findNextAddress(normalizedText, 0);
  while (match) {
    matches.push(match);
    match = findNextAddress(normalizedText, match.endIndex);
  }
  return matches;
}

/** Replaces one character by one, so that an index refers to the original text as well. */
export function normalizeCharacters(text) {
  return text.replace(VARIANT_CHARACTER_PATTERN, normalizeCharacter);
}

function normalizeCharacter(character) {
  if (character >= "－") return character.normalize("NFKC");
  if (character === "ㆍ") return "·";
  return /[‐-―−]/.test(character) ? "-" : " ";
}

/** The first address that starts at or after `minIndex` in `normalizedText`, or null. */
export function findNextAddress(normalizedText, minIndex) {
  let number = findNextNumber(normalizedText, minIndex);
  while (number) {
    const match = parseCandidate(normalizedText, minIndex, number);
    if (match) return match;
    number = findNextNumber(normalizedText, number.endIndex);
  }
  return null;
}

function parseCandidate(text, minIndex, number) {
  const name = parseStreet(text, minIndex, number.streetEndIndex);
  if (!name) return null;
  const { street, precedingWords, wordIndexes } = name;
  const { mainNumber, subNumber, isUnderground, isMountain } = number;
  const { province, district, regionText, wordCount } = parseRegion(precedingWords);
  const type = ROAD_LIKE_DONG_DISTRICTS.get(street) === district ? "lot" : name.type;
  if (type === "lot" ? isUnderground : isMountain) return null;
  if (wordCount === 0 && !isPlausibleWithoutRegion(name, number)) return null;

  const address = {
    type,
    province,
    district,
    street,
    mainNumber,
    subNumber,
    isUnderground,
    isMountain,
    text: regionText
  };
  address.text += formatStreetAddress(address);
  const startIndex = wordIndexes[precedingWords.length - wordCount];
  return { address, startIndex, endIndex: number.endIndex };
}

/** Without a region, a menu line ("닭다리 2") or a request ("뒤로 2") has the same shape. */
function isPlausibleWithoutRegion({ type, street, isRespaced }, number) {
  const { mainNumber, subNumber, isMountain, hasLotMarker } = number;
  if (isAmbiguousNumber(number)) return false;
  if (type === "road") return !isOrdinaryRoadWord(street);
  if (hasLotMarker || isMountain) return true;
  // "래미안 3동 201" is a building of a complex, and "가동 102-1504" a building and a unit.
  if (isRespaced && !street.endsWith("가")) return false;
  if (isOrdinaryLotWord(street)) return mainNumber >= 10 && subNumber > 0 && subNumber < 100;
  // Many nouns end in 리, and a ri is rarely written without its 읍 or 면.
  return !street.endsWith("리") || mainNumber >= (subNumber > 0 ? 10 : 100);
}
