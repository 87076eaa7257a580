import { isOrdinaryTownshipWord } from "@/address/ordinary-words";
import {
  BOROUGH_NAMES,
  CITY_NAMES,
  COUNTY_NAMES,
  PROVINCE_SHORT_NAMES
} from "@/address/region-names";

const LOCALITY_PATTERN = /^[가-힣][가-힣\d.·]{0,7}(?:동|리|\d가)$/;
const TOWNSHIP_PATTERN = /^[가-힣][가-힣\d]{0,4}[읍면]$/;
const DISTRICT_PATTERN = /^[가-힣]{1,5}[시군구]$/;
const MAX_REGION_NAME_LENGTH = 9;

// What can follow a district inside one word. It keeps 동구릉로 and 김포시청로 whole.
const STREET_START_PATTERN = /^(?:[가-힣][동리]|[^청장민립][^로길].*[로길동리가읍면구])/;
const LEADING_TOWNSHIP_PATTERN = /^[가-힣]{2,3}[읍면](?=[가-힣][^로길].|[가-힣]리$)/;

function isDistrictName(text) {
  return BOROUGH_NAMES.has(text) || CITY_NAMES.has(text) || COUNTY_NAMES.has(text);
}

export function isRegionName(text) {
  return PROVINCE_SHORT_NAMES.has(text) || isDistrictName(text);
}

export function isTownshipName(text) {
  return TOWNSHIP_PATTERN.test(text);
}

/**
 * Splits region names off the start of a word that was typed without spaces:
 * "서울강남구테헤란로" gives ["서울", "강남구", "테헤란로"], and "세종대로" stays whole.
 */
export function splitRegionNames(text) {
  if (text.length < 4 || isRegionName(text)) return [text];
  for (let length = Math.min(MAX_REGION_NAME_LENGTH, text.length - 2); length >= 2; length -= 1) {
    const name = text.slice(0, length);
    if (!isRegionName(name)) continue;
    const parts = splitRegionNames(text.slice(length));
    if (isDistrictName(parts[0])) return [name, ...parts];
    const isFullName = length > 2 || isDistrictName(name);
    if (isFullName && STREET_START_PATTERN.test(parts[0])) {
      return [name, ...splitTownshipName(parts[0])];
    }
  }
  return [text];
}

function splitTownshipName(text) {
  const township = LEADING_TOWNSHIP_PATTERN.exec(text)?.[0];
  return township ? [township, text.slice(township.length)] : [text];
}

/**
 * Reads the region from the end of `words`, the words in front of a street name.
 *
 * @param {string[]} words
 * @returns {{ province: ?string, district: ?string, township: ?string, wordCount: number }}
 *   `wordCount` counts the trailing words that belong to the address.
 */
export function parseRegion(words) {
  const remainingWords = [...words];
  const takeWord = (isMatch) =>
    isMatch(remainingWords.at(-1) ?? "") ? remainingWords.pop() : null;

  // A dong or ri in front of a road is skipped: it adds nothing, and it can be a person's name.
  takeWord((word) => LOCALITY_PATTERN.test(word) && !isRegionName(`${word}시`));
  const township = takeWord(isTownshipName);
  const district = takeDistrict(remainingWords);
  const province = takeWord((word) => PROVINCE_SHORT_NAMES.has(word));

  if (!province && !district && (!township || isOrdinaryTownshipWord(township))) {
    return { province: null, district: null, township: null, wordCount: 0 };
  }
  return { province, district, township, wordCount: words.length - remainingWords.length };
}

/** Removes the district from the end of `words` and returns it, such as "성남시 분당구". */
function takeDistrict(words) {
  const lastWord = words.at(-1) ?? "";
  const previousWord = words.at(-2) ?? "";
  // A district that was created after the name lists is recognized by the name in front of it.
  const isUnlistedDistrict =
    DISTRICT_PATTERN.test(lastWord) && !isRegionName(lastWord) && isRegionName(previousWord);
  if (!isDistrictName(lastWord) && !isUnlistedDistrict) return takeCity(words);

  words.pop();
  // 광주시 in front of a borough is the former metropolitan city, not the city in 경기도.
  const hasCity = lastWord.endsWith("구") && !PROVINCE_SHORT_NAMES.has(previousWord);
  const city = hasCity ? takeCity(words) : null;
  return city ? `${city} ${lastWord}` : lastWord;
}

/** Also accepts a city without its suffix: "수원" gives "수원시". */
function takeCity(words) {
  const lastWord = words.at(-1) ?? "";
  if (CITY_NAMES.has(lastWord)) return words.pop();
  const isProvince = PROVINCE_SHORT_NAMES.has(lastWord) && !PROVINCE_SHORT_NAMES.has(words.at(-2));
  return CITY_NAMES.has(`${lastWord}시`) && !isProvince ? `${words.pop()}시` : null;
}
