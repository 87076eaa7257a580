import { AxiosError } from "axios";

import { createHttpClient } from "@/api/create-http-client";

const ABNORMAL_CLOSE_CODE = 1006;

function createHttp({ store, process, records, clock, backend }) {
  function assertOnline(config) {
    if (!store.getState().isOnline) {
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    }
  }

  async function waitForLatency(config) {
    const { httpDelayMs } = store.getState();
    if (httpDelayMs === 0) return;
    await process.guardAsync(clock.waitForDelay)(Math.min(httpDelayMs, config.timeout));
    if (httpDelayMs >= config.timeout) {
      throw new AxiosError("Timeout exceeded", AxiosError.ECONNABORTED, config);
    }
  }

  async function sendRequest(config) {
    assertOnline(config);
    const { method, url, params, data } = config;
    records.httpRequests.push({ method, url, params, data });
    await waitForLatency(config);
    const response = await backend.adapter(config);
    assertOnline(config);
    return response;
  }

  return createHttpClient({ baseUrl: backend.baseUrl, adapter: process.guardAsync(sendRequest) });
}

/** A WebSocket that fails when the phone goes offline and falls silent when the process ends. */
function openSocket({ store, process, records, backend }, path) {
  const connection = store.getState().isOnline ? backend.openSocket(path) : null;
  let isClosed = false;
  const socket = {
    get readyState() {
      return isClosed || !connection ? 3 : connection.readyState;
    },
    send(text) {
      records.socketMessages.push(text);
      if (!isClosed) connection?.send(text);
    },
    close: (...closeArguments) => connection?.close(...closeArguments)
  };

  function forwardEvent(handlerName, event) {
    if (isClosed || !process.isAlive()) return;
    if (handlerName === "onclose") {
      isClosed = true;
      unsubscribe();
    }
    socket[handlerName]?.(event);
  }

  function dropConnection() {
    forwardEvent("onerror", {});
    forwardEvent("onclose", { code: ABNORMAL_CLOSE_CODE });
    connection?.close();
  }

  const unsubscribe = process.subscribe("network", (isOnline) => isOnline || dropConnection());
  if (!connection) {
    Promise.resolve().then(dropConnection);
    return socket;
  }
  for (const handlerName of ["onopen", "onmessage", "onerror", "onclose"]) {
    connection[handlerName] = (event) => forwardEvent(handlerName, event);
  }
  process.addCleanup(() => connection.close());
  return socket;
}

/** `network`, `http` and `openSocket`, all of which follow the `isOnline` switch. */
export function createNetwork(context) {
  const { store, process } = context;
  process.addCleanup(
    store.subscribe(({ isOnline }, previous) => {
      if (isOnline !== previous.isOnline) process.emit("network", isOnline);
    })
  );
  return {
    network: {
      isOnline: process.guardAsync(() => store.getState().isOnline),
      subscribe: (listener) => process.subscribe("network", listener)
    },
    http: createHttp(context),
    openSocket: (path) => openSocket(context, path)
  };
}
