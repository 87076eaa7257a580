import { buildGuidanceUrl } from "@/guidance/build-guidance-url";
import { NAVIGATION_APP_IDS } from "@/guidance/navigation-apps";

const ADDRESS = "서울 중구 세종대로 110";
const NAME = "%EC%84%9C%EC%9A%B8%20%EC%A4%91%EA%B5%AC%20%EC%84%B8%EC%A2%85%EB%8C%80%EB%A1%9C%20110";
const DESTINATION = { address: ADDRESS, lat: 37.566535, lng: 126.977969 };
const UNPLACED_DESTINATION = { address: ADDRESS, lat: null, lng: null };
const CONFIG = { applicationId: "app.gotjang", kakaoAppKey: "key", kakaoKeyHash: "a+b/c=" };

const NAVER_QUERY = `dlat=37.566535&dlng=126.977969&dname=${NAME}&appname=app.gotjang`;
const TMAP_URL = `tmap://route?goalname=${NAME}&goalx=126.977969&goaly=37.566535`;

function buildUrl(navApp, request) {
  const defaults = { vehicle: "motorcycle", destination: DESTINATION, config: CONFIG };
  return buildGuidanceUrl({ navApp, ...defaults, ...request });
}

function readParameter(url, name) {
  const pairs = url.split("?")[1].split("&");
  return decodeURIComponent(pairs.find((pair) => pair.startsWith(`${name}=`)).split("=")[1]);
}

test.each([
  ["naver", "motorcycle", `nmap://navigation?${NAVER_QUERY}`],
  ["naver", "car", `nmap://navigation?${NAVER_QUERY}`],
  ["naver", "bicycle", `nmap://route/bicycle?${NAVER_QUERY}`],
  ["naver", "walking", `nmap://route/walk?${NAVER_QUERY}`],
  ["kakaomap", "motorcycle", "kakaomap://route?ep=37.566535,126.977969&by=car"],
  ["kakaomap", "bicycle", "kakaomap://route?ep=37.566535,126.977969&by=bicycle"],
  ["kakaomap", "walking", "kakaomap://route?ep=37.566535,126.977969&by=foot"],
  ["tmap", "car", TMAP_URL],
  ["tmap", "motorcycle", `${TMAP_URL}&guideoption=6`],
  ["tmap", "bicycle", `${TMAP_URL}&guideoption=6`]
])("%s routes a %s to the coordinates", (navApp, vehicle, expectedUrl) => {
  expect(buildUrl(navApp, { vehicle })).toBe(expectedUrl);
});

test.each([
  ["naver", `nmap://search?query=${NAME}&appname=app.gotjang`],
  ["kakaomap", `kakaomap://search?q=${NAME}`],
  ["tmap", `tmap://search?name=${NAME}`],
  ["kakaonavi", null]
])("%s searches for an address without coordinates, if it can", (navApp, expectedUrl) => {
  expect(buildUrl(navApp, { destination: UNPLACED_DESTINATION })).toBe(expectedUrl);
});

test.each([
  ["motorcycle", { vehicle_type: "7", rpoption: "4" }],
  ["bicycle", { vehicle_type: "7", rpoption: "4" }],
  ["car", { vehicle_type: "1" }]
])("Kakao Navi gets WGS84 coordinates and the options for a %s", (vehicle, options) => {
  expect(JSON.parse(readParameter(buildUrl("kakaonavi", { vehicle }), "param"))).toEqual({
    destination: { name: ADDRESS, x: "126.977969", y: "37.566535" },
    option: { coord_type: "wgs84", ...options }
  });
});

test("Kakao Navi gets the app's credentials", () => {
  const url = buildUrl("kakaonavi");
  expect(readParameter(url, "appkey")).toBe("key");
  expect(JSON.parse(readParameter(url, "extras"))).toMatchObject({
    appPkg: "app.gotjang",
    keyHash: "a+b/c="
  });
});

test("Kakao Navi cannot be opened without an app key", () => {
  expect(buildUrl("kakaonavi", { config: { ...CONFIG, kakaoAppKey: "" } })).toBeNull();
});

test("an address stays one parameter, whatever it contains", () => {
  const address = "세종대로 110&goalx=0#100%";
  const url = buildUrl("tmap", { destination: { ...DESTINATION, address } });
  expect(readParameter(url, "goalname")).toBe(address);
  expect(readParameter(url, "goalx")).toBe("126.977969");
});

test.each(NAVIGATION_APP_IDS)("%s has no URL for an empty destination", (navApp) => {
  expect(buildUrl(navApp, { destination: { address: "", lat: null, lng: null } })).toBeNull();
});
