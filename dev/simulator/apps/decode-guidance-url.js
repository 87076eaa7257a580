/** Each decoder returns `[name, lat, lng]` from the query parameters of its scheme. */
const SCHEMES = {
  nmap: {
    navApp: "naver",
    decode: (query) => [
      query.get("dname") ?? query.get("query"),
      query.get("dlat"),
      query.get("dlng")
    ]
  },
  kakaomap: {
    navApp: "kakaomap",
    decode: (query) => [query.get("q"), ...(query.get("ep")?.split(",") ?? [])]
  },
  tmap: {
    navApp: "tmap",
    decode: (query) => [
      query.get("goalname") ?? query.get("name"),
      query.get("goaly"),
      query.get("goalx")
    ]
  },
  "kakaonavi-sdk": {
    navApp: "kakaonavi",
    decode(query) {
      const { name, x, y } = JSON.parse(query.get("param")).destination;
      return [name, y, x];
    }
  }
};

/**
 * Returns `{ navApp, destination: { name, lat, lng } }`, or null for another scheme.
 * A search URL has null coordinates, and Kakao Map's route URL has a null name.
 */
export function decodeGuidanceUrl(url) {
  const scheme = SCHEMES[url.split(":")[0]];
  if (!scheme) return null;
  const [name, lat, lng] = scheme.decode(new URLSearchParams(url.split("?")[1]));
  return {
    navApp: scheme.navApp,
    destination: { name, lat: lat ? Number(lat) : null, lng: lng ? Number(lng) : null }
  };
}
