import { hasCoordinates } from "@/geo/calculate-distance";

const NAVER_ACTIONS = { bicycle: "route/bicycle", walking: "route/walk" };
const KAKAO_MAP_MODES = { bicycle: "bicycle", walking: "foot" };

// Only cars may use motor-only roads. Tmap and Kakao Navi have no bicycle or walking mode, so
// those get the motorcycle route too. Naver and Kakao Map have no motorcycle parameter.
const TMAP_MOTORCYCLE_PARAMETERS = { guideoption: 6 };
const KAKAO_NAVI_MOTORCYCLE_OPTIONS = { vehicle_type: "7", rpoption: "4" };
const KAKAO_NAVI_CAR_OPTIONS = { vehicle_type: "1" };

const urlBuilders = {
  naver: buildNaverUrl,
  kakaomap: buildKakaoMapUrl,
  tmap: buildTmapUrl,
  kakaonavi: buildKakaoNaviUrl
};

/**
 * Builds the URL that starts guidance or, without coordinates, opens the app's address search.
 *
 * @param {object} request
 * @param {"naver" | "kakaomap" | "tmap" | "kakaonavi"} request.navApp
 * @param {"motorcycle" | "bicycle" | "walking" | "car"} request.vehicle
 * @param {{ address: string, lat: ?number, lng: ?number }} request.destination
 * @param {{ applicationId: string, kakaoAppKey?: string, kakaoKeyHash?: string }} request.config
 * @returns {?string} null if `navApp` cannot take the destination
 */
export function buildGuidanceUrl(request) {
  const { navApp, destination } = request;
  if (!hasCoordinates(destination) && !destination.address) return null;
  return urlBuilders[navApp](request);
}

function buildNaverUrl({ vehicle, destination, config }) {
  const { address, lat, lng } = destination;
  const appname = config.applicationId;
  if (!hasCoordinates(destination)) return buildUrl("nmap://search", { query: address, appname });
  const action = NAVER_ACTIONS[vehicle] ?? "navigation";
  return buildUrl(`nmap://${action}`, { dlat: lat, dlng: lng, dname: address, appname });
}

function buildKakaoMapUrl({ vehicle, destination }) {
  const { address, lat, lng } = destination;
  if (!hasCoordinates(destination)) return buildUrl("kakaomap://search", { q: address });
  return `kakaomap://route?ep=${lat},${lng}&by=${KAKAO_MAP_MODES[vehicle] ?? "car"}`;
}

function buildTmapUrl({ vehicle, destination }) {
  const { address, lat, lng } = destination;
  if (!hasCoordinates(destination)) return buildUrl("tmap://search", { name: address });
  return buildUrl("tmap://route", {
    goalname: address,
    goalx: lng,
    goaly: lat,
    ...(vehicle !== "car" && TMAP_MOTORCYCLE_PARAMETERS)
  });
}

/** Kakao Navi has no address search, and it authenticates the calling app. */
function buildKakaoNaviUrl({ vehicle, destination, config }) {
  const { applicationId, kakaoAppKey, kakaoKeyHash } = config;
  if (!hasCoordinates(destination) || !kakaoAppKey || !kakaoKeyHash) return null;
  const vehicleOptions = vehicle === "car" ? KAKAO_NAVI_CAR_OPTIONS : KAKAO_NAVI_MOTORCYCLE_OPTIONS;
  const { address, lat, lng } = destination;
  return buildUrl("kakaonavi-sdk://navigate", {
    param: JSON.stringify({
      destination: { name: address, x: String(lng), y: String(lat) },
      option: { coord_type: "wgs84", ...vehicleOptions }
    }),
    apiver: "1.0",
    appkey: kakaoAppKey,
    extras: JSON.stringify({
      KA: `sdk/2.1.0 os/android lang/ko-KR origin/${kakaoKeyHash} android_pkg/${applicationId}`,
      appPkg: applicationId,
      keyHash: kakaoKeyHash
    })
  });
}

/** URLSearchParams would write a space as "+", which a URL scheme does not decode. */
function buildUrl(baseUrl, parameters) {
  const pairs = Object.entries(parameters).map(
    ([name, value]) => `${name}=${encodeURIComponent(value)}`
  );
  return `${baseUrl}?${pairs.join("&")}`;
}
