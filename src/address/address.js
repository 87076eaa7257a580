import { z } from "zod";

import { PROVINCE_SHORT_NAMES } from "@/address/region-names";

/** @typedef {z.infer<typeof addressSchema>} Address */
export const addressSchema = z.object({
  type: z.enum(["road", "lot"]),
  province: z.string().nullable(),
  district: z.string().nullable(),
  street: z.string().min(1),
  mainNumber: z.int().positive(),
  subNumber: z.int().nonnegative(),
  isUnderground: z.boolean(),
  isMountain: z.boolean(),
  text: z.string().min(1)
});

/** Former and current names of one area. Both are in use. */
const RENAMED_REGIONS = new Set([
  "광주>전남광주",
  "전남>전남광주",
  "중구>제물포구",
  "중구>영종구",
  "동구>제물포구",
  "서구>서해구",
  "서구>검단구",
  "남구>미추홀구"
]);

/** Whether both name one building. An absent province or district is compatible with any. */
export function isSameAddress(first, second) {
  return (
    first.street === second.street &&
    hasSameNumber(first, second) &&
    areNamesCompatible(getTownship(first), getTownship(second)) &&
    areRegionsCompatible(first, second)
  );
}

function hasSameNumber(first, second) {
  return (
    first.mainNumber === second.mainNumber &&
    first.subNumber === second.subNumber &&
    first.isUnderground === second.isUnderground &&
    first.isMountain === second.isMountain
  );
}

/** Compares two `{ province, district }` values, in short, former or current spellings. */
export function areRegionsCompatible(first, second) {
  return (
    areNamesCompatible(getShortProvince(first.province), getShortProvince(second.province)) &&
    areNamesCompatible(first.district, second.district)
  );
}

/** "성남시 분당구" is compatible with "성남시" and with "분당구". */
function areNamesCompatible(first, second) {
  if (!first || !second || first === second) return true;
  return (
    first.split(" ").includes(second) ||
    second.split(" ").includes(first) ||
    RENAMED_REGIONS.has(`${first}>${second}`) ||
    RENAMED_REGIONS.has(`${second}>${first}`)
  );
}

export function getShortProvince(province) {
  return PROVINCE_SHORT_NAMES.get(province) ?? province;
}

/** The 읍 or 면 that the address names, or null. It tells two villages of one name apart. */
export function getTownship({ text }) {
  return text.split(" ").find((word) => /[읍면]$/.test(word)) ?? null;
}

/** Returns `address` with the province and district of `source`, if it has neither itself. */
export function withRegionOf(address, { province, district }) {
  if (address.province || address.district) return address;
  const text = [province, district, address.text].filter(Boolean).join(" ");
  return { ...address, province, district, text };
}

/** "테헤란로 152", "중앙대로 지하 786" or "월정리 산 19-1". */
export function formatStreetAddress({ street, mainNumber, subNumber, isUnderground, isMountain }) {
  const modifier = (isUnderground && "지하 ") || (isMountain && "산 ") || "";
  return `${street} ${modifier}${mainNumber}${subNumber > 0 ? `-${subNumber}` : ""}`;
}

/** "서울 강남구", or "" for an address without a region. */
export function formatRegion({ province, district }) {
  return [getShortProvince(province), district].filter(Boolean).join(" ");
}
