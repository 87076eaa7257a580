const path = require("node:path");

const { version } = require("./package.json");
const { blockedPermissions } = require("./plugins/blocked-permissions");

const BACKGROUND_COLOR = "#080D19";
const BRAND_COLOR = "#2F5FF0";
const FONT_WEIGHTS = ["Medium", "SemiBold", "Bold"];

// Paths are absolute because dev/ is a second project directory that uses this config.
const resolveAsset = (fileName) => path.join(__dirname, "assets", fileName);
const resolveFont = (weight) =>
  require.resolve(`pretendard/dist/public/static/Pretendard-${weight}.otf`);

module.exports = {
  name: "Gotjang",
  locales: { ko: { android: { app_name: "곧장" } } },
  slug: "gotjang",
  scheme: "gotjang",
  version,
  platforms: ["android"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: BACKGROUND_COLOR,
  primaryColor: BRAND_COLOR,
  icon: resolveAsset("icon.png"),
  android: {
    package: "app.gotjang",
    versionCode: 1,
    allowBackup: false,
    blockedPermissions,
    adaptiveIcon: {
      foregroundImage: resolveAsset("adaptive-foreground.png"),
      backgroundImage: resolveAsset("adaptive-background.png"),
      monochromeImage: resolveAsset("adaptive-foreground.png")
    }
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-build-properties", { android: { minSdkVersion: 26, usesCleartextTraffic: false } }],
    ["expo-font", { fonts: FONT_WEIGHTS.map(resolveFont) }],
    ["expo-notifications", { icon: resolveAsset("notification-icon.png"), color: BRAND_COLOR }],
    ["expo-secure-store", { configureAndroidBackup: false }],
    [
      "expo-splash-screen",
      { image: resolveAsset("splash-icon.png"), imageWidth: 120, backgroundColor: BACKGROUND_COLOR }
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
    require.resolve("./plugins/with-storage-size"),
    require.resolve("./plugins/without-data-extraction")
  ],
  extra: {
    serverUrl: process.env.SERVER_URL,
    googleWebClientId: process.env.GOOGLE_WEB_CLIENT_ID,
    kakaoAppKey: process.env.KAKAO_APP_KEY,
    kakaoKeyHash: process.env.KAKAO_KEY_HASH,
    mapboxAccessToken: process.env.MAPBOX_ACCESS_TOKEN,
    hasGoogleMapsApiKey: Boolean(process.env.GOOGLE_MAPS_API_KEY)
  }
};
