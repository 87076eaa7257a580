const { spawnSync } = require("node:child_process");
const { mkdirSync, openSync, readFileSync } = require("node:fs");
const path = require("node:path");

const { findMissingPrerequisite } = require("../../dev/scripts/prerequisites");
const { DATABASE_URL, SERVER_LOG_PATH, SERVER_URL } = require("./environment");

/** Runs the dev server with its whole output in SERVER_LOG_PATH, and returns it after the exit. */
function runServer() {
  mkdirSync(path.dirname(SERVER_LOG_PATH), { recursive: true });
  const logDescriptor = openSync(SERVER_LOG_PATH, "w");
  spawnSync("go", ["-C", "server", "run", "./dev"], {
    env: { ...process.env, DATABASE_URL, LISTEN_ADDRESS: new URL(SERVER_URL).host },
    stdio: ["ignore", logDescriptor, logDescriptor]
  });
  return readFileSync(SERVER_LOG_PATH, "utf8");
}

// Playwright kills this process group after the tests, so any exit here is a failure.
findMissingPrerequisite().then((missingPrerequisite) => {
  console.error(missingPrerequisite ?? runServer());
  process.exitCode = 1;
});
