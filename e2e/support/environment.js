const { existsSync } = require("node:fs");
const path = require("node:path");

const { DATABASE_URL: DEV_DATABASE_URL } = require("../../dev/scripts/prerequisites");

const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

/** Tests then run against `npm run dev`, with no export and no server of their own. */
const IS_USING_DEV_SERVERS = Boolean(process.env.USE_DEV_SERVERS);

function getTestDatabaseUrl() {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = "/gotjang_e2e";
  return url.href;
}

/** Returns undefined to use the browser from `npx playwright install chromium`. */
function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    CHROMIUM_COMMANDS.map((command) => path.join(directory, command))
  );
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}

module.exports = {
  IS_USING_DEV_SERVERS,
  APP_URL: `http://localhost:${IS_USING_DEV_SERVERS ? 8081 : 8181}`,
  SERVER_URL: `http://localhost:${IS_USING_DEV_SERVERS ? 8080 : 8180}`,
  DATABASE_URL: IS_USING_DEV_SERVERS ? DEV_DATABASE_URL : getTestDatabaseUrl(),
  SERVER_LOG_PATH:
    process.env.SERVER_LOG_PATH ?? path.join(__dirname, "../../test-results/server.log"),
  findChromium
};
