const { concurrently } = require("concurrently");

const { DATABASE_URL, findMissingPrerequisite } = require("./prerequisites");

const LISTEN_ADDRESS = process.env.LISTEN_ADDRESS ?? "localhost:8080";
const SERVER_URL = `http://localhost:${LISTEN_ADDRESS.split(":").at(-1)}`;

async function startDev() {
  const missingPrerequisite = await findMissingPrerequisite();
  if (missingPrerequisite) {
    console.error(missingPrerequisite);
    process.exit(1);
  }
  const { result } = concurrently(
    [
      { name: "server", command: "go -C server run ./dev", env: { DATABASE_URL, LISTEN_ADDRESS } },
      { name: "app", command: "expo start dev", env: { EXPO_PUBLIC_SERVER_URL: SERVER_URL } }
    ],
    { killOthersOn: ["failure", "success"], prefixColors: ["cyan", "magenta"] }
  );
  // Each command has already printed its own error.
  await result.catch(() => process.exit(1));
}

startDev();
