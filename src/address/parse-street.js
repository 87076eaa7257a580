import { isRegionName, isTownshipName, splitRegionNames } from "@/address/parse-region";

/** Longer than any region and street together. It bounds the work for one candidate. */
const MAX_PREFIX_LENGTH = 64;
const MAX_STREET_LENGTH = 24;

// Any other visible character is a word of its own, so punctuation ends a region.
const WORD_PATTERN = /[가-힣A-Z\d]+(?:[.·]\d[가-힣\d]*)*|\S/g;

/** The part of a name that people separate with a space: "장신로 82번길", "금남로 5가". */
const NAME_CONTINUATION_PATTERN =
  /^(?:\d+번?[가-힣]?길|\d+번[가-힣]{2}길|\d{1,2}(?:로(?:\d.*)?|가|동|리)|번[가-힣]?길|[가나다라안]?길|대?로|가)$/;

const ROAD_PATTERN = /^[가-힣A-Z\d][가-힣A-Z\d.·]*(?:로|길|거리|고개)$/;
const LOT_PATTERN = /^[가-힣]+(?:\d{1,2}(?:[.·]\d{1,2})*가?)?[동리]$|^[가-힣]{2,}\d{1,2}가$/;

/**
 * Reads the street name that ends at `endIndex`, without looking in front of `minIndex`.
 *
 * @returns {?{ type: "road" | "lot", street: string, isRespaced: boolean,
 *   precedingWords: string[], wordIndexes: number[] }} `wordIndexes` holds the start of each
 *   preceding word, then the start of the street.
 */
export function parseStreet(text, minIndex, endIndex) {
  const { words, wordIndexes } = splitWords(text, minIndex, endIndex);
  const wordCount = words.length;
  let street = words.pop();
  while (words.length > 0 && isNameContinued(words, street)) street = words.pop() + street;

  const type = getStreetType(street);
  if (!type) return null;
  const isRespaced = words.length < wordCount - 1;
  return { type, street, isRespaced, precedingWords: words, wordIndexes };
}

function splitWords(text, minIndex, endIndex) {
  const startIndex = Math.max(minIndex, endIndex - MAX_PREFIX_LENGTH);
  const prefix = text.slice(startIndex, endIndex);
  const words = [];
  const wordIndexes = [];
  let offset = 0;
  for (const word of prefix.match(WORD_PATTERN)) {
    offset = prefix.indexOf(word, offset);
    for (const part of splitRegionNames(word)) {
      words.push(part);
      wordIndexes.push(startIndex + offset);
      offset += part.length;
    }
  }
  return { words, wordIndexes };
}

/** Whether the last of `words` is the first part of the name that ends with `street`. */
function isNameContinued(words, street) {
  const previousWord = words.at(-1);
  if (!/[가-힣\d]$/.test(previousWord)) return false;
  if (/^\d+$/.test(previousWord)) return /^(?:번[가-힣]?)?길$|^가$/.test(street);
  if (isRegionName(previousWord) && previousWord.length > 2) return false;
  if (isTownshipName(previousWord)) return false;
  if (NAME_CONTINUATION_PATTERN.test(street)) {
    // "역삼동 3동" is a dong followed by a building.
    return !(/[동리]$/.test(street) && /[동리가\d]$/.test(previousWord));
  }
  // A short word between the region and a road belongs to the road: "남구 테크노 산업로".
  const regionWord = words.at(-2) ?? "";
  return (
    previousWord.length <= 4 &&
    !/.[동리가시군구]$/.test(previousWord) &&
    !isRegionName(previousWord) &&
    !isRegionName(`${previousWord}시`) &&
    /[로길]$/.test(street) &&
    (isRegionName(regionWord) || isTownshipName(regionWord))
  );
}

function getStreetType(street) {
  if (street.length > MAX_STREET_LENGTH) return null;
  // 섬거리 is a ri; 젊음의거리 is a road.
  if (LOT_PATTERN.test(street) && !/...거리$/.test(street)) return "lot";
  return ROAD_PATTERN.test(street) && !/^\d+번?.?길$/.test(street) ? "road" : null;
}
