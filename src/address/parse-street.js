import {
  completeDistrictName,
  isRegionName,
  isTownshipName,
  splitRegionNames
} from "@/address/parse-region";

/** Longer than any region and street together. It bounds the work for one candidate. */
const MAX_PREFIX_LENGTH = 64;
const MAX_STREET_LENGTH = 24;

/** Everything up to the last character that cannot be part of a region or a street name. */
const LEADING_TEXT_PATTERN = /^.*(?:[^가-힣A-Z\d .·]|[.·](?!\d))/s;
const SEPARATOR_PATTERN = /[^가-힣\d ]/;

/** The part of a name that people separate with a space: "장신로 82번길", "금남로 5가". */
const NAME_CONTINUATION_PATTERN =
  /^(?:\d+번?[가-힣]?길|\d+번[가-힣]{2}길|\d{1,2}(?:로(?:\d.*)?|가|동|리)|번[가-힣]?길|[가나다라안]?길|대?로|가)$/;

/** No region name follows these, so the next word is a street however it starts. */
const LAST_REGION_LEVEL_PATTERN = /(?:[^대]구|..대구|군|읍|면)$/;
const ROAD_PATTERN = /^[가-힣A-Z\d][가-힣A-Z\d.·]*(?:로|길|거리|고개)$/;
const LOT_PATTERN =
  /^[가-힣]+(?:\d{1,2}(?:[.·]\d{1,2})*(?:가제?\d?)?)?[동리]$|^[가-힣]{2,}\d{1,2}가$/;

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
  let prefix = text.slice(Math.max(minIndex, endIndex - MAX_PREFIX_LENGTH), endIndex);
  if (SEPARATOR_PATTERN.test(prefix)) prefix = prefix.replace(LEADING_TEXT_PATTERN, "");
  const words = [];
  const wordIndexes = [];
  let wordIndex = endIndex - prefix.length;
  const addWord = (word) => {
    words.push(word);
    wordIndexes.push(wordIndex);
    wordIndex += word.length;
  };
  prefix.split(" ").forEach((word) => {
    if (canHoldRegionName(word, words)) splitRegionNames(word).forEach(addWord);
    else if (word) addWord(word);
    wordIndex += 1;
  });
  return { words, wordIndexes };
}

function canHoldRegionName(word, precedingWords) {
  if (word.length < 4 || isRegionName(word)) return false;
  return !LAST_REGION_LEVEL_PATTERN.test(precedingWords[precedingWords.length - 1] ?? "");
}

/** Whether the last of `words` is the first part of the name that ends with `street`. */
function isNameContinued(words, street) {
  const previousWord = words[words.length - 1];
  if (isRegionName(previousWord) || isTownshipName(previousWord)) return false;
  if (/\d$/.test(previousWord)) return /^(?:번[가-힣]?)?길$|^가$/.test(street);
  if (!/[가-힣]$/.test(previousWord)) return false;
  if (NAME_CONTINUATION_PATTERN.test(street)) {
    // "역삼동 3동" is a dong followed by a building.
    return !(/[동리]$/.test(street) && /[동리가]$/.test(previousWord));
  }
  // A short word between the region and a road belongs to the road: "남구 테크노 산업로".
  const regionWord = words.at(-2) ?? "";
  return (
    previousWord.length <= 4 &&
    !/.[동리가시군구]$/.test(previousWord) &&
    !completeDistrictName(previousWord) &&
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
