import { buildGuidanceUrl } from "@/guidance/build-guidance-url";
import { NAVIGATION_APP_IDS } from "@/guidance/navigation-apps";

import { decodeGuidanceUrl } from "../apps/decode-guidance-url";

const config = { applicationId: "app.gotjang", kakaoAppKey: "key", kakaoKeyHash: "hash" };
const address = "서울 강남구 테헤란로 152";

function decodeUrlFor(navApp, coordinates) {
  const destination = { address, ...coordinates };
  return decodeGuidanceUrl(buildGuidanceUrl({ navApp, vehicle: "car", destination, config }));
}

test.each(NAVIGATION_APP_IDS)("a route URL for %s gives its coordinates", (navApp) => {
  const coordinates = { lat: 37.49981, lng: 127.036629 };
  expect(decodeUrlFor(navApp, coordinates)).toMatchObject({ navApp, destination: coordinates });
});

test.each(["naver", "kakaomap", "tmap"])("a search URL for %s gives its address", (navApp) => {
  const coordinates = { lat: null, lng: null };
  expect(decodeUrlFor(navApp, coordinates).destination).toEqual({ name: address, ...coordinates });
});
