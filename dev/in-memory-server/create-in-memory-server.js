import { AxiosError } from "axios";

import { accountRoutes } from "./account-routes";
import { createDatabase } from "./create-database";
import { createRelaySocket } from "./create-relay-socket";
import { geocodeRoutes } from "./geocode-routes";
import { HttpError } from "./http-error";
import { pairingRoutes } from "./pairing-routes";
import { relayRoutes } from "./relay-routes";

const MAX_BODY_LENGTH = 16 * 1024;

/** A handler takes `(request, database)` and returns the body, or nothing for 204. */
const routes = {
  "GET /healthz": () => ({ status: "ok" }),
  ...geocodeRoutes,
  ...accountRoutes,
  ...pairingRoutes,
  ...relayRoutes
};

function toRequest(config) {
  return {
    method: config.method.toUpperCase(),
    path: config.url,
    query: config.params ?? {},
    token: config.headers.get("Authorization")?.replace("Bearer ", ""),
    body: config.data ? JSON.parse(config.data) : undefined
  };
}

function findHandler({ method, path }) {
  const handler =
    routes[`${method} ${path}`] ?? routes[`${method} ${path.replace(/[^/]+$/, "{id}")}`];
  if (!handler) throw new HttpError(404, "not_found");
  return handler;
}

/**
 * The routes of server/openapi.yaml as an axios `adapter` and an `openSocket` function.
 *
 * @param {{ clock: { getTime(): number, waitForDelay(durationMs: number): Promise<void> } }} options
 */
export function createInMemoryServer({ clock }) {
  const database = createDatabase(clock);
  const switches = { delayMs: 0, isOffline: false, refusalStatus: null, areSocketsSilent: false };
  const requests = [];
  const sockets = new Set();

  function handleRequest(request, bodyLength) {
    try {
      if (switches.refusalStatus) throw new HttpError(switches.refusalStatus, "internal_error");
      if (bodyLength > MAX_BODY_LENGTH) throw new HttpError(413, "body_too_large");
      const body = findHandler(request)(request, database);
      return { status: body ? 200 : 204, body };
    } catch (error) {
      if (error instanceof HttpError) return error;
      throw error;
    }
  }

  async function adapter(config) {
    if (switches.isOffline) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    const request = toRequest(config);
    requests.push(request);
    const { delayMs } = switches;
    const { status, body } = handleRequest(request, config.data?.length ?? 0);
    if (delayMs > 0) await clock.waitForDelay(Math.min(delayMs, config.timeout || delayMs));
    if (config.timeout > 0 && delayMs >= config.timeout) {
      throw new AxiosError("Timeout exceeded", AxiosError.ECONNABORTED, config);
    }
    const response = { status, data: JSON.stringify(body) ?? "", headers: {}, config };
    if (config.validateStatus(status)) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  }

  function openSocket() {
    const socket = createRelaySocket(database, switches, (closed) => sockets.delete(closed));
    sockets.add(socket);
    return socket.client;
  }

  function dropSockets() {
    sockets.forEach((socket) => socket.closeFromServer(1006));
  }

  function setOffline(isOffline) {
    switches.isOffline = isOffline;
    if (isOffline) dropSockets();
  }

  function findDevice(name) {
    return database.listDevices().findLast((device) => device.name === name);
  }

  return {
    adapter,
    openSocket,
    requests,
    setOffline,
    dropSockets,
    /** Delays each response. The request takes effect even when the response comes too late. */
    setDelay: (delayMs) => Object.assign(switches, { delayMs }),
    /** Answers every request with the HTTP status `refusalStatus`; null ends it. */
    setRefusal: (refusalStatus) => Object.assign(switches, { refusalStatus }),
    /** Keeps sockets open and loses their messages, as a dead connection does. */
    setSocketsSilent: (areSocketsSilent) => Object.assign(switches, { areSocketsSilent }),
    /** `subject` is the login without "dev:", and `premiumUntil` is in epoch milliseconds. */
    setPremiumUntil: (subject, premiumUntil) =>
      Object.assign(database.getOrCreateAccount(subject), { premiumUntil }),
    revokeSession: (deviceName) => database.revokeTokens(findDevice(deviceName)),
    listPendingJobs: (deviceName) => database.listPendingJobs(findDevice(deviceName)),
    sendSocketMessage: (deviceName, message) =>
      database.sendMessage(findDevice(deviceName), message)
  };
}
