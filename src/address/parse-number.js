/** The last syllable of a street name, 지하 or 산, and the numbers: "-4", "의 4" or "번지 4호". */
const NUMBER_PATTERN =
  /[로길동리가개] {0,8}(?:(지하|산) {0,3})?(\d{1,5})(?!\d)(?:(?: ?- ?|의 ?)(\d{1,4})(?![\d층동])| ?번지 ?(?:의 ?|(?=\d{1,2}호))(\d{1,3})호?)?( ?번지)?/g;

/** After the number, these make it an amount, a time, a phone number or part of a street name. */
const NON_ADDRESS_SUFFIX_PATTERN = new RegExp(
  "^(?:[.:]\\d|[/-]\\d+(?![\\d층호동])|,\\d{3}(?:,\\d{3})* ?[원￦₩]|,[05]00(?![\\d호동])|[%#*a-z]|" +
    "[A-Z](?![\\d동-])|[가-힣\\d.]{0,6}[로길] ?(?:지하 ?)?\\d| ?번 ?[가-힣]{0,2}길| 길 ?\\d)"
);

/** A counter, or the ending of a street name, attached to the number. */
const COUNTER_PATTERN =
  /^(?:[원개건분초층호번동가리길차시명칸잔병장인회일월년만천통반]|[가-힣]길|단지|공구|미터|블[록럭]|세트|마리|그릇|공기)/;
const SPACED_COUNTER_PATTERN = /^ (?:원|개|건|분|초|층|호|번|인분|km|m)(?![가-힣A-Za-z])/;
const SHORT_WORD_PATTERN = /^[가-힣]{1,2}(?![가-힣])/;
const PHONE_NUMBER_PATTERN = /^\D+(?:0\d{1,2}(?!\d)|1[5-8]\d\d-\d{4})/;
const MAX_SUFFIX_LENGTH = 16;

/**
 * Finds, from `startIndex`, the next number that follows the last syllable of a street name and
 * can be a building or lot number. `streetEndIndex` is the index after that syllable.
 */
export function findNextNumber(text, startIndex) {
  NUMBER_PATTERN.lastIndex = startIndex;
  for (let match = NUMBER_PATTERN.exec(text); match; match = NUMBER_PATTERN.exec(text)) {
    const number = parseNumber(text, match);
    if (number) return number;
  }
  return null;
}

function parseNumber(text, match) {
  const {
    0: matchedText,
    1: modifier,
    2: mainDigits,
    3: subDigits,
    4: lotDigits,
    5: marker
  } = match;
  const endIndex = match.index + matchedText.length;
  const hasLotMarker = Boolean(marker ?? lotDigits);
  const suffix = hasLotMarker ? "" : text.slice(endIndex, endIndex + MAX_SUFFIX_LENGTH);
  const mainNumber = Number(mainDigits);
  const subNumber = Number(subDigits ?? lotDigits ?? 0);
  if (mainNumber === 0) return null;
  if (suffix && subNumber === 0 && COUNTER_PATTERN.test(suffix)) return null;
  if (suffix && NON_ADDRESS_SUFFIX_PATTERN.test(suffix)) return null;
  return {
    mainNumber,
    subNumber,
    isUnderground: modifier === "지하",
    isMountain: modifier === "산",
    hasLotMarker,
    matchedText,
    suffix,
    streetEndIndex: match.index + 1,
    endIndex
  };
}

/** Whether a number that `findNextNumber` returned could also be a quantity or a phone number. */
export function isAmbiguousNumber({ matchedText, subNumber, suffix }) {
  return (
    (subNumber === 0 && SHORT_WORD_PATTERN.test(suffix)) ||
    SPACED_COUNTER_PATTERN.test(suffix) ||
    PHONE_NUMBER_PATTERN.test(matchedText)
  );
}
