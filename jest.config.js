const packagesPublishedUntranspiled = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@shopify/flash-list",
  "@noble",
  "@scure",
  "lucide-react-native",
  "pretendard"
];

const babelTransformer = [
  "babel-jest",
  {
    presets: ["expo/internal/babel-preset"],
    caller: { name: "metro", bundler: "metro", platform: "android" }
  }
];

// Work days and ledger dates follow the device's time zone.
process.env.TZ = "Asia/Seoul";

module.exports = {
  preset: "jest-expo/android",
  resolver: "react-native-worklets/jest/resolver",
  testMatch: ["**/__tests__/**/*.test.js"],
  // The first test that renders a route also transforms every screen.
  testTimeout: 180_000,
  setupFilesAfterEnv: ["<rootDir>/dev/testing/set-up-jest.js"],
  modulePathIgnorePatterns: ["<rootDir>/android", "<rootDir>/dev/dist", "<rootDir>/.ci"],
  transform: { "\\.[jt]sx?$": babelTransformer, "\\.mjs$": babelTransformer },
  transformIgnorePatterns: [
    `/node_modules/(?!(${packagesPublishedUntranspiled.join("|")}))`,
    "/node_modules/@react-native/babel-preset/"
  ]
};
