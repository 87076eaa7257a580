const READY_STATE = { connecting: 0, open: 1, closed: 3 };

function parseMessage(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Both ends of `GET /relay/socket`: `client` has the WebSocket interface, and the other members
 * are the server's. Events are asynchronous and keep their order.
 *
 * @param {object} database
 * @param {{ isOffline: boolean, areSocketsSilent: boolean }} switches
 * @param {(socket: object) => void} onClose
 */
export function createRelaySocket(database, switches, onClose) {
  const runLater = (callback) => Promise.resolve().then(callback);
  let device = null;

  function sendToClient(message) {
    if (switches.areSocketsSilent) return;
    runLater(() => client.onmessage?.({ data: JSON.stringify(message) }));
  }

  function closeFromServer(code) {
    if (client.readyState === READY_STATE.closed) return;
    client.readyState = READY_STATE.closed;
    onClose(socket);
    device?.sockets.delete(socket);
    if (device?.sockets.size === 0) database.announcePairing(device.partner);
    runLater(() => client.onclose?.({ code }));
  }

  function authenticate(token) {
    device = database.findDeviceByToken(token) ?? null;
    if (!device) return closeFromServer(4401);
    device.sockets.add(socket);
    sendToClient({ type: "ready" });
    sendToClient({ type: "pairing", ...database.describePairing(device) });
    const deliveredJob = device.partner?.jobs.findLast((job) => job.ciphertext === null);
    if (deliveredJob) sendToClient({ type: "delivered", id: deliveredJob.id });
    database.listPendingJobs(device).forEach((job) => sendToClient({ type: "job", job }));
    if (device.sockets.size === 1) database.announcePairing(device.partner);
  }

  function handleClientMessage(text) {
    if (client.readyState !== READY_STATE.open) return;
    const message = parseMessage(text);
    if (!device && message?.type === "authenticate") authenticate(message.token);
    else if (device && message?.type === "ping") sendToClient({ type: "pong" });
    else closeFromServer(4400);
  }

  const client = {
    readyState: READY_STATE.connecting,
    send: (text) => runLater(() => handleClientMessage(text)),
    close: () => runLater(() => closeFromServer(1000))
  };
  const socket = { client, sendToClient, closeFromServer };

  runLater(() => {
    if (switches.isOffline) return closeFromServer(1006);
    if (client.readyState !== READY_STATE.connecting) return;
    client.readyState = READY_STATE.open;
    client.onopen?.({});
  });
  return socket;
}
