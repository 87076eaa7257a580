const { spawnSync } = require("node:child_process");
const { once } = require("node:events");
const { connect } = require("node:net");

const DATABASE_URL = process.env.DATABASE_URL ?? "postgres://localhost:5432/gotjang_dev";
const DEFAULT_POSTGRESQL_PORT = 5432;

async function isPortOpen(host, port) {
  const socket = connect({ host, port });
  try {
    await once(socket, "connect");
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Resolves to one line that says what to install or start, or to null. */
async function findMissingPrerequisite() {
  if (spawnSync("go", ["version"]).error) {
    return "Go is not installed. Install it from https://go.dev/dl and try again.";
  }
  // A URL without a host names a Unix socket, which the server checks itself.
  const url = new URL(DATABASE_URL);
  const port = url.port || DEFAULT_POSTGRESQL_PORT;
  if (url.hostname && !(await isPortOpen(url.hostname, port))) {
    return `PostgreSQL is not running at ${url.hostname}:${port}. Start it, or set DATABASE_URL.`;
  }
  return null;
}

module.exports = { DATABASE_URL, findMissingPrerequisite };
