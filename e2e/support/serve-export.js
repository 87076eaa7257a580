const { createReadStream, statSync } = require("node:fs");
const { createServer } = require("node:http");
const path = require("node:path");

const { APP_URL } = require("./environment");

const EXPORT_DIRECTORY = path.join(__dirname, "../../dev/dist");
const CONTENT_TYPES = { ".html": "text/html", ".js": "text/javascript", ".css": "text/css" };

// Every route of the app is served by index.html.
function resolveFile(requestUrl) {
  const filePath = path.join(EXPORT_DIRECTORY, new URL(requestUrl, APP_URL).pathname);
  const isFile = statSync(filePath, { throwIfNoEntry: false })?.isFile();
  return isFile ? filePath : path.join(EXPORT_DIRECTORY, "index.html");
}

createServer((request, response) => {
  const filePath = resolveFile(request.url);
  const contentType = CONTENT_TYPES[path.extname(filePath)] ?? "application/octet-stream";
  response.setHeader("Content-Type", contentType);
  createReadStream(filePath).pipe(response);
}).listen(new URL(APP_URL).port, "localhost");
