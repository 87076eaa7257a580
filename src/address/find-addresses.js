import { formatStreetAddress } from "@/address/address";
import { isOrdinaryDongWord, isOrdinaryRoadWord } from "@/address/ordinary-words";
import { parseRegion } from "@/address/parse-region";
import { parseStreet } from "@/address/parse-street";
import { ROAD_LIKE_DONG_NAMES } from "@/address/region-names";

/** The last syllable of a street name, 지하 or 산, and the numbers: "-4" or "번지 4호". */
const NUMBER_PATTERN =
  /[로길동리가개]\s{0,8}(?:(지하|산)\s{0,3})?(\d{1,5})(?!\d)(?:(?: ?- ?|의 ?)(\d{1,4})(?![\d층동])| ?번지 ?(\d{1,2})호)?( ?번지)?/g;

/** After the number, these make it an amount, a time, a phone number or part of a street name. */
const NON_ADDRESS_SUFFIX_PATTERN = new RegExp(
  "^(?:[.:/]\\d|-\\d+-|,\\d{3}(?:,\\d{3})* ?[원￦₩]|,[05]00(?![\\d호동])|[%#*a-z]|[A-Z](?![\\d동-])|" +
    "[가-힣\\d.]{0,6}[로길] ?(?:지하 ?)?\\d| ?번 ?[가-힣]{0,2}길| 길 ?\\d|" +
    " ?(?:원|개|건|분|초|층|호|번|인분|km|m)(?![가-힣A-Za-z]))"
);

/** A counter, or the ending of a street name, attached to the number. */
const COUNTER_PATTERN =
  /^(?:[원개건분초층호번동가리길차시명칸잔병장인회일월년만천통반]|[가-힣]길|단지|공구|미터|블[록럭]|세트|마리|그릇|공기)/;
const MAX_SUFFIX_LENGTH = 16;

// Each replacement has the length of what it replaces, so indexes refer to the original text.
const VARIANT_CHARACTER_PATTERN = /[０-９‐-―−－ㆍ\u200b-\u200f\u2060]/g;

/**
 * Finds every road and lot address in `text`, in order. Time is linear in the text's length.
 *
 * @returns {{ address: object, startIndex: number, endIndex: number }[]}
 */
export function findAddresses(text) {
  const normalizedText = text.replace(VARIANT_CHARACTER_PATTERN, normalizeCharacter);
  const matches = [];
  let minIndex = 0;
  let numberMatch;
  NUMBER_PATTERN.lastIndex = 0;
  while ((numberMatch = NUMBER_PATTERN.exec(normalizedText))) {
    const match = parseCandidate(normalizedText, minIndex, numberMatch);
    if (!match) continue;
    matches.push(match);
    minIndex = match.endIndex;
  }
  return matches;
}

function normalizeCharacter(character) {
  if (character >= "０") return character.normalize("NFKC");
  if (character === "ㆍ") return "·";
  return /[‐-―−－]/.test(character) ? "-" : " ";
}

function parseCandidate(text, minIndex, numberMatch) {
  const [matchedText, modifier, mainDigits, subDigits, lotSubDigits, lotMarker] = numberMatch;
  const endIndex = numberMatch.index + matchedText.length;
  const hasLotMarker = Boolean(lotMarker ?? lotSubDigits);
  const suffix = hasLotMarker ? "" : text.slice(endIndex, endIndex + MAX_SUFFIX_LENGTH);
  const subNumber = Number(subDigits ?? lotSubDigits ?? 0);
  if (Number(mainDigits) === 0 || NON_ADDRESS_SUFFIX_PATTERN.test(suffix)) return null;
  if (subNumber === 0 && COUNTER_PATTERN.test(suffix)) return null;

  const name = parseStreet(text, minIndex, numberMatch.index + 1);
  if (!name) return null;
  const { province, district, township, wordCount } = parseRegion(name.precedingWords);
  const type = ROAD_LIKE_DONG_NAMES.has(`${district} ${name.street}`) ? "lot" : name.type;
  if (modifier === (type === "lot" ? "지하" : "산")) return null;

  const address = {
    type,
    province,
    district,
    street: name.street,
    mainNumber: Number(mainDigits),
    subNumber,
    isUnderground: modifier === "지하",
    isMountain: modifier === "산"
  };
  const hasRegion = wordCount > 0;
  if (!hasRegion && !isPlausibleWithoutRegion(address, { ...name, hasLotMarker, suffix })) {
    return null;
  }
  const parts = [province, district, township, formatStreetAddress(address)];
  address.text = parts.filter(Boolean).join(" ");
  const startIndex = name.wordIndexes[name.precedingWords.length - wordCount];
  return { address, startIndex, endIndex };
}

/** Without a region, a menu line ("닭다리 2") or a request ("뒤로 2") has the same shape. */
function isPlausibleWithoutRegion(address, { isRespaced, hasLotMarker, suffix }) {
  const { type, street, mainNumber, subNumber, isMountain } = address;
  if (subNumber === 0 && /^[가-힣]/.test(suffix)) return false;
  if (type === "road") return !isOrdinaryRoadWord(street) && !/(?:거리|고개)$/.test(street);
  if (hasLotMarker || isMountain) return true;
  // "래미안 3동 201" is a building of a complex, and "102-1504" a building and a unit.
  if (isRespaced && !street.endsWith("가")) return false;
  const isRoundPrice = mainNumber >= 1000 && mainNumber % 100 === 0;
  const hasLotNumberShape = subNumber > 0 ? subNumber < 1000 : mainNumber >= 100 && !isRoundPrice;
  if (street.endsWith("리")) return hasLotNumberShape;
  return !isOrdinaryDongWord(street) || (subNumber > 0 && hasLotNumberShape);
}
