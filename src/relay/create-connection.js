import { createTimer } from "@/runtime/create-timer";

const SOCKET_PATH = "/relay/socket";
const UNAUTHORIZED_CLOSE_CODE = 4401;
const RESPONSE_TIMEOUT_MS = 10_000;
const HEARTBEAT_INTERVAL_MS = 20_000;
const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 10_000;

/** The random part keeps all phones from returning at once after a server restart. */
function calculateReconnectDelay(failureCount) {
  const delayMs = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return Math.round(delayMs * (0.5 + Math.random() / 2));
}

/**
 * Keeps one authenticated socket open while enabled, and `connectionStatus` in `store` current:
 * "connecting" for the first attempt, then "connected" or "disconnected".
 *
 * @param {object} runtime
 * @param {object} options
 * @param {object} options.store
 * @param {(message: import("@/api/schema").components["schemas"]["ServerMessage"]) => void} options.onMessage
 */
export function createConnection(runtime, { store, onMessage }) {
  const { services, account, withErrorReporting } = runtime;
  // At any time one thing is due: a response, a heartbeat or a reconnection.
  const timer = createTimer(runtime);
  let socket = null;
  let isEnabled = false;
  let failureCount = 0;

  function sendAndExpectResponse(message) {
    timer.schedule(RESPONSE_TIMEOUT_MS, reconnectAfterDelay);
    socket.send(JSON.stringify(message));
  }

  function handleMessage({ data }) {
    const message = JSON.parse(data);
    timer.schedule(HEARTBEAT_INTERVAL_MS, () => sendAndExpectResponse({ type: "ping" }));
    if (message.type === "ready") {
      failureCount = 0;
      store.setState({ connectionStatus: "connected" });
    }
    return onMessage(message);
  }

  function connect() {
    closeSocket();
    const token = account.getToken();
    timer.schedule(RESPONSE_TIMEOUT_MS, reconnectAfterDelay);
    socket = services.openSocket(SOCKET_PATH);
    socket.onopen = withErrorReporting(() =>
      sendAndExpectResponse({ type: "authenticate", token })
    );
    socket.onmessage = withErrorReporting(handleMessage);
    socket.onclose = withErrorReporting(async ({ code }) => {
      reconnectAfterDelay();
      if (code === UNAUTHORIZED_CLOSE_CODE) await account.expireSession(token);
    });
  }

  function closeSocket() {
    if (!socket) return;
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    socket = null;
  }

  function reconnectAfterDelay() {
    closeSocket();
    timer.schedule(calculateReconnectDelay(failureCount), connect);
    failureCount += 1;
    store.setState({ connectionStatus: "disconnected" });
  }

  /** Replaces the socket without delay, since one from an earlier network can be dead. */
  function reconnect() {
    if (!isEnabled) return;
    failureCount = 0;
    connect();
    store.setState({ connectionStatus: "connecting" });
  }

  function setEnabled(shouldEnable) {
    if (shouldEnable === isEnabled) return;
    isEnabled = shouldEnable;
    if (isEnabled) return reconnect();
    closeSocket();
    timer.cancel();
    store.setState({ connectionStatus: "disconnected" });
  }

  return { setEnabled, reconnect };
}
