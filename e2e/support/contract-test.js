import { randomBytes, randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";

import { test as baseTest, expect } from "@playwright/test";
import { WebSocket } from "ws";

import { createHttpClient } from "@/api/create-http-client";

import { createInMemoryServer } from "../../dev/in-memory-server/create-in-memory-server";
import { SERVER_URL } from "./environment";

const BACKEND_FACTORIES = {
  "in-memory server": () =>
    createInMemoryServer({ clock: { getTime: Date.now, waitForDelay: setTimeout } }),
  "Go server": () => ({
    openSocket: (path) => new WebSocket(`${SERVER_URL.replace("http", "ws")}${path}`)
  })
};

function createApi({ adapter, openSocket }, sockets) {
  const http = createHttpClient({ baseUrl: SERVER_URL, adapter });

  /** `route` is "METHOD /path". Resolves to `{ status, data }` for any status. */
  async function send(route, { token, body, query } = {}) {
    const [method, url] = route.split(" ");
    const headers = token && { Authorization: `Bearer ${token}` };
    const config = { method, url, headers, data: body, params: query, validateStatus: () => true };
    const { status, data } = await http.request(config);
    return { status, data };
  }

  function connect(firstMessage) {
    const socket = openSocket("/relay/socket");
    const connection = { socket, messages: [], closeCode: null };
    socket.onopen = () => socket.send(JSON.stringify(firstMessage));
    socket.onmessage = ({ data }) => connection.messages.push(JSON.parse(data));
    socket.onclose = ({ code }) => Object.assign(connection, { closeCode: code });
    sockets.push(socket);
    return connection;
  }

  /** Signs in as `subject`, by default on a new device. */
  async function signIn(subject, device = createDevice()) {
    const body = { idToken: `dev:${subject}`, device };
    const { token, accountId } = (await send("POST /auth/google", { body })).data;
    return {
      subject,
      device,
      token,
      accountId,
      send: (route, options) => send(route, { token, ...options }),
      /** Resolves after the socket's opening `ready` and `pairing` messages. */
      async connect() {
        const connection = connect({ type: "authenticate", token });
        await expect.poll(() => connection.messages.length).toBeGreaterThan(1);
        return connection;
      }
    };
  }

  async function signInTwice() {
    const subject = createSubject();
    return { delivery: await signIn(subject), nav: await signIn(subject) };
  }

  async function createPair() {
    const phones = await signInTwice();
    await joinWithCode(phones.nav, await issueCode(phones.delivery));
    return phones;
  }

  return { send, connect, signIn, signInTwice, createPair };
}

export const test = baseTest.extend({
  backendName: [null, { option: true }],
  api: async ({ backendName }, provide) => {
    const sockets = [];
    await provide(createApi(BACKEND_FACTORIES[backendName](), sockets));
    sockets.forEach((socket) => socket.close());
  }
});

/** Declares the tests of `declareTests` once for each server. */
export function describeBothServers(declareTests) {
  for (const backendName of Object.keys(BACKEND_FACTORIES)) {
    test.describe(backendName, () => {
      test.use({ backendName });
      declareTests();
    });
  }
}

/** Test logins that start with "rider" are premium, and those with "free" are not. */
export function createSubject(prefix = "rider") {
  return `${prefix}-${randomUUID()}`;
}

export function createDevice() {
  return { id: randomUUID(), name: "갤럭시 S25", publicKey: randomBytes(32).toString("base64") };
}

export async function issueCode(phone) {
  return (await phone.send("POST /pairing/code")).data.code;
}

export function joinWithCode(phone, code) {
  return phone.send("POST /pairing/join", { body: { code } });
}

export async function getPartner(phone) {
  return (await phone.send("GET /pairing")).data.partner;
}

export function expectError(response, status, code, details) {
  expect(response).toEqual({ status, data: { code, message: expect.any(String), ...details } });
}

export { expect };
