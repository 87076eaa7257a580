import { createRelayApi } from "@/api/relay-api";
import { createTimer } from "@/runtime/create-timer";

const RETRY_DELAYS_MS = [1000, 2000, 4000];
// A server fault can end without any change of network or socket.
const RESUME_DELAY_MS = 60_000;

/** Pushes the queue's unsent updates one at a time, oldest first. */
export function createSender(runtime, { store, queue, pairing, getCipher }) {
  const { services, account, withErrorReporting } = runtime;
  const relayApi = createRelayApi(services.http);
  const retryTimer = createTimer(runtime);
  let isSending = false;
  let isStopped = false;
  let failureCount = 0;

  function findNextUpdate() {
    const canSend = store.getState().isTransferActive && account.store.getState().isSignedIn;
    if (isStopped || !canSend) return null;
    queue.dropExpiredUpdates();
    return queue.getUpdates().find((update) => !update.isSent);
  }

  /** Resolves to whether the server stored `update`. */
  async function pushUpdate(update) {
    const isSuperseded = update !== queue.getUpdates().at(-1);
    const job = getCipher().encryptUpdate({ ...update, isSuperseded });
    const result = await account.sendRequest((token) => relayApi.pushJob(token, job));
    if (result.status === 409) await pairing.refreshPairing();
    if (!result.isOk) return false;
    if (result.data.isDelivered) queue.markDelivered(update.id);
    else queue.markSent(update.id);
    return true;
  }

  function scheduleRetry() {
    const delayMs = RETRY_DELAYS_MS[failureCount];
    failureCount += 1;
    if (delayMs) retryTimer.schedule(delayMs, sendUpdates);
    else retryTimer.schedule(RESUME_DELAY_MS, flushQueue);
  }

  async function sendUpdates() {
    if (isSending) return;
    isSending = true;
    retryTimer.cancel();
    try {
      for (let update = findNextUpdate(); update; update = findNextUpdate()) {
        if (!(await pushUpdate(update))) return scheduleRetry();
        failureCount = 0;
      }
    } finally {
      isSending = false;
    }
  }

  /** Sends now, with a full set of retries. */
  const flushQueue = withErrorReporting(() => {
    failureCount = 0;
    return sendUpdates();
  });

  function start() {
    isStopped = false;
    flushQueue();
    return () => {
      isStopped = true;
      retryTimer.cancel();
    };
  }

  return { start, flushQueue };
}
