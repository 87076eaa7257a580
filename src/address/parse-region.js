import { isOrdinaryTownshipWord } from "@/address/ordinary-words";
import { CITY_NAMES, DISTRICT_NAMES, PROVINCE_SHORT_NAMES } from "@/address/region-names";

const LOCALITY_PATTERN = /^[가-힣][가-힣\d.·]{0,7}(?:동|리|\d가)$/;
const TOWNSHIP_PATTERN = /^[가-힣][가-힣\d]{0,4}[읍면]$/;
const DISTRICT_PATTERN = /^[가-힣]{1,5}[시군구]$/;
const MAX_REGION_NAME_LENGTH = 9;

// What can follow a district inside one word. It keeps 동구릉로 and 김포시청로 whole.
const STREET_START_PATTERN = /^(?:[가-힣][동리]|[^청장민립][^로길].*[로길동리가읍면구])/;
const LEADING_TOWNSHIP_PATTERN = /^[가-힣]{2,3}[읍면](?=[가-힣][^로길].|[가-힣]리$)/;

const NO_REGION = { province: null, district: null, regionText: "", wordCount: 0 };

function isProvinceName(text) {
  return PROVINCE_SHORT_NAMES.has(text);
}

function isLocalityName(text) {
  return !isDistrictName(text) && LOCALITY_PATTERN.test(text) && !completeDistrictName(text);
}

function isDistrictName(text) {
  return DISTRICT_NAMES.has(text);
}

export function isRegionName(text) {
  return DISTRICT_NAMES.has(text) || PROVINCE_SHORT_NAMES.has(text);
}

/** The district whose name is `stem` and a suffix, such as "강남구" for "강남", or null. */
export function completeDistrictName(stem) {
  if (stem.length < 2) return null;
  return [`${stem}시`, `${stem}구`, `${stem}군`].find(isDistrictName) ?? null;
}

export function isTownshipName(text) {
  return (text.endsWith("읍") || text.endsWith("면")) && TOWNSHIP_PATTERN.test(text);
}

/**
 * Splits region names off the start of a word that was typed without spaces:
 * "서울강남구테헤란로" gives ["서울", "강남구", "테헤란로"], and "세종대로" stays whole.
 */
export function splitRegionNames(text, followsRegionName = false) {
  if (text.length < 4 || isRegionName(text)) return [text];
  for (let length = Math.min(MAX_REGION_NAME_LENGTH, text.length - 2); length >= 2; length -= 1) {
    const name = text.slice(0, length);
    if (!isRegionName(name)) continue;
    const parts = splitRegionNames(text.slice(length), true);
    if (isDistrictName(parts[0])) return [name, ...parts];
    const isFullName = length > 2 || isDistrictName(name);
    const isStreetStart =
      STREET_START_PATTERN.test(parts[0]) || (followsRegionName && parts[0].length > 2);
    if (isFullName && isStreetStart) return [name, ...splitTownshipName(parts[0])];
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
 * @returns {{ province: ?string, district: ?string, regionText: string, wordCount: number }}
 *   `regionText` ends with a space; `wordCount` counts the trailing words that it came from.
 */
export function parseRegion(words) {
  const remainingWords = words.slice();
  // A dong or ri in front of a road is skipped: it adds nothing, and it can be a person's name.
  takeWord(remainingWords, isLocalityName);
  const township = takeWord(remainingWords, isTownshipName);
  const district = takeDistrict(remainingWords);
  const province = takeWord(remainingWords, isProvinceName);

  if (!province && !district && (!township || isOrdinaryTownshipWord(township))) return NO_REGION;
  const regionText = appendSpace(province) + appendSpace(district) + appendSpace(township);
  return { province, district, regionText, wordCount: words.length - remainingWords.length };
}

function takeWord(words, isMatch) {
  return words.length > 0 && isMatch(words[words.length - 1]) ? words.pop() : null;
}

function appendSpace(name) {
  return name ? `${name} ` : "";
}

/** Removes the district from the end of `words` and returns it, such as "성남시 분당구". */
function takeDistrict(words) {
  if (words.length === 0) return null;
  const previousWord = words[words.length - 2];
  const district = getDistrictName(words[words.length - 1], previousWord);
  if (!district) return takeCity(words);

  words.pop();
  // 광주시 in front of a borough is the former metropolitan city, not the city in 경기도.
  const city = district.endsWith("구") && !isProvinceName(previousWord) ? takeCity(words) : null;
  return city ? `${city} ${district}` : district;
}

/**
 * After another region name, a district may lack its suffix or be newer than the name lists. On
 * its own, "강남" often means a wider area, and "부재시" is no city.
 */
function getDistrictName(word, previousWord) {
  if (isDistrictName(word)) return word;
  if (!isRegionName(previousWord)) return null;
  const isUnlistedDistrict = DISTRICT_PATTERN.test(word) && !isProvinceName(word);
  return completeDistrictName(word) ?? (isUnlistedDistrict ? word : null);
}

/** Also accepts a city without its suffix: "수원" gives "수원시". */
function takeCity(words) {
  const lastWord = words[words.length - 1];
  if (CITY_NAMES.has(lastWord)) return words.pop();
  return !isProvinceName(lastWord) && CITY_NAMES.has(`${lastWord}시`) ? `${words.pop()}시` : null;
}
