const testConfig = require("../../playwright.config");

module.exports = {
  ...testConfig,
  testDir: ".",
  testMatch: "*.screens.js",
  outputDir: "../../test-results",
  use: { ...testConfig.use, deviceScaleFactor: 2 }
};
