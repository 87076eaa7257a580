import { searchApps } from "@/overlays/stickers/search-apps";

const APPS = ["YouTube Music", "카카오맵", "네이버 지도", "카카오내비", "C++ (beta)"].map(
  (label) => ({ label })
);

test.each([
  ["카카오", ["카카오내비", "카카오맵"]],
  [" 네이버지도 ", ["네이버 지도"]],
  ["music", ["YouTube Music"]],
  ["ㅋㅋㅇㅁ", ["카카오맵"]],
  ["카카오ㄴ", ["카카오내비"]],
  ["지도".normalize("NFD"), ["네이버 지도"]],
  ["++ (", ["C++ (beta)"]],
  ["배민", []]
])("%j finds %j", (query, expectedLabels) => {
  expect(searchApps(APPS, query, "ko").map(({ label }) => label)).toEqual(expectedLabels);
});

test("an empty query lists every app", () => {
  expect(searchApps(APPS, "", "ko")).toHaveLength(APPS.length);
});
