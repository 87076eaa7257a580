import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";

import { DATABASE_URL, SERVER_LOG_PATH, SERVER_URL } from "../support/environment";
import { CANARIES } from "./canaries";

const GEOCODING_URL = `${SERVER_URL}/geocode/streets`;
const MAX_DUMP_BYTES = 256 * 1024 * 1024;

function dumpDatabase(...options) {
  const dump = execFileSync("pg_dump", [...options, DATABASE_URL], {
    encoding: "utf8",
    maxBuffer: MAX_DUMP_BYTES
  });
  // These lines hold a random key.
  return dump.replace(/^\\(un)?restrict .*$/gm, "");
}

/** The public address data, which holds every canary street and which no request may change. */
export function dumpStreets() {
  return dumpDatabase("--table=streets");
}

/** `text` followed by its percent-encoded, hexadecimal and base64 parts, decoded. */
function appendDecodedParts(text) {
  const decodeMatches = (pattern, decode) => (text.match(pattern) ?? []).map(decode);
  return [
    text,
    ...decodeMatches(/\S*%[0-9A-F]{2}\S*/g, (part) => new URLSearchParams(`v=${part}`).get("v")),
    ...decodeMatches(/(?<=\\x)[0-9a-f]+/g, (part) => Buffer.from(part, "hex").toString()),
    ...decodeMatches(/[A-Za-z0-9+/]{16,}/g, (part) => Buffer.from(part, "base64").toString())
  ].join("\n");
}

/** Records everything that leaves the phones or stays on them, by channel. */
export function createAudit(phones) {
  const textsByChannel = new Map();
  const geocodingBodies = [];

  function record(channel, value) {
    const text = typeof value === "string" ? value : JSON.stringify(value);
    textsByChannel.set(channel, `${textsByChannel.get(channel) ?? ""}\n${text}`);
  }

  function recordRequest(request) {
    const isGeocoding = request.url() === GEOCODING_URL && request.method() === "POST";
    if (isGeocoding) geocodingBodies.push(request.postDataJSON());
    record("requestUrls", [request.url(), request.headers()]);
    record(isGeocoding ? "geocodingRequests" : "requestBodies", request.postData() ?? "");
  }

  for (const { page } of phones) {
    page.on("request", recordRequest);
    page.on("console", (message) => record("console", message.text()));
    page.on("framenavigated", (frame) => record("routes", frame.url()));
  }

  /** Call it at each point where data rests only for a while, such as a queued update. */
  async function takeSnapshot() {
    record("serverLog", readFileSync(SERVER_LOG_PATH, "utf8"));
    record("database", dumpDatabase("--exclude-table=streets"));
    for (const phone of phones) {
      const { storage, secureStorage } = await phone.simulate("getState");
      record("storageKeys", Object.keys(storage));
      record("storage", Object.values(storage).join("\n"));
      record("secureStorage", secureStorage);
      record("guidanceUrls", await phone.getRecords("openedUrls"));
      for (const name of ["notifications", "sharedFiles", "socketMessages", "otherUrls"]) {
        record(name, await phone.getRecords(name));
      }
    }
  }

  /** Returns "<canary> in <channel>" for each canary outside its allowed channels. */
  function findLeaks() {
    return [...textsByChannel].flatMap(([channel, channelText]) => {
      const searchedText = appendDecodedParts(channelText);
      return CANARIES.filter(({ allowedChannels }) => !allowedChannels.includes(channel))
        .filter(({ text }) => searchedText.includes(text))
        .map(({ text }) => `${text} in ${channel}`);
    });
  }

  return {
    geocodingBodies,
    takeSnapshot,
    findLeaks,
    getText: (channel) => textsByChannel.get(channel)
  };
}
