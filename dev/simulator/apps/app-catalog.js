import { DELIVERY_APP_PACKAGES } from "@/delivery-apps/delivery-apps";
import { NAVIGATION_APP_IDS, NAVIGATION_APP_PACKAGES } from "@/guidance/navigation-apps";

export const GOTJANG_PACKAGE = "app.gotjang";
export const AGENCY_PACKAGE = "com.example.agency";
const MESSENGER_PACKAGE = "com.example.messenger";
export const SYSTEM_SETTINGS_PACKAGE = "com.android.settings";

/** Package names by the short IDs that the simulator's functions also accept. */
const PACKAGES_BY_APP_ID = {
  gotjang: GOTJANG_PACKAGE,
  agency: AGENCY_PACKAGE,
  messenger: MESSENGER_PACKAGE,
  settings: SYSTEM_SETTINGS_PACKAGE,
  ...DELIVERY_APP_PACKAGES,
  ...Object.fromEntries(NAVIGATION_APP_IDS.map((id) => [id, NAVIGATION_APP_PACKAGES[id][0]]))
};

export function getPackageName(appIdOrPackageName) {
  return PACKAGES_BY_APP_ID[appIdOrPackageName] ?? appIdOrPackageName;
}

const APP_LABELS = {
  [GOTJANG_PACKAGE]: "곧장",
  [getPackageName("baemin")]: "배민커넥트",
  [getPackageName("coupang")]: "쿠팡이츠 배달 파트너",
  [getPackageName("insung")]: "인성퀵",
  [getPackageName("kakaonavi")]: "카카오내비",
  [getPackageName("tmap")]: "티맵",
  [getPackageName("naver")]: "네이버 지도",
  [getPackageName("kakaomap")]: "카카오맵",
  [AGENCY_PACKAGE]: "예시배달대행",
  [MESSENGER_PACKAGE]: "메시지",
  "com.example.music": "음악",
  "com.example.weather": "날씨",
  "com.example.dialer": "전화",
  [SYSTEM_SETTINGS_PACKAGE]: "설정"
};

export const CATALOG_PACKAGES = Object.keys(APP_LABELS);

export function getAppLabel(packageName) {
  return APP_LABELS[packageName] ?? packageName;
}
