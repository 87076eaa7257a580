const { defineConfig } = require("@playwright/test");

const environment = require("./e2e/support/environment");

const SERVER_START_TIMEOUT_MS = 10 * 60_000;

const webServers = [
  {
    name: "server",
    command: "node e2e/support/start-go-server.js",
    url: `${environment.SERVER_URL}/healthz`
  },
  {
    name: "app",
    command: "expo export dev --platform web && node e2e/support/serve-export.js",
    env: { EXPO_PUBLIC_SERVER_URL: environment.SERVER_URL },
    url: environment.APP_URL
  }
].map((webServer) => ({ ...webServer, cwd: __dirname, timeout: SERVER_START_TIMEOUT_MS }));

module.exports = defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.js",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: environment.APP_URL,
    actionTimeout: 20_000,
    launchOptions: { executablePath: environment.findChromium() }
  },
  webServer: environment.IS_USING_DEV_SERVERS ? [] : webServers
});
