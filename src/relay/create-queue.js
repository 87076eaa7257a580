import { z } from "zod";

import { isUpdateExpired, UPDATE_LIFETIME_MS, updateSchema } from "@/relay/update";
import { createTimer } from "@/runtime/create-timer";

const STORAGE_KEY = "relay:queue";

const queueSchema = z.object({
  lastVersion: z.int(),
  updates: z.array(updateSchema.extend({ isSent: z.boolean() }))
});

/**
 * The delivery phone's updates, oldest first, until the partner acknowledges them or they expire.
 * Keeps `updates` and `lastOutcome` (null, "delivered" or "expired") in `store`.
 */
export function createQueue(runtime, { store }) {
  const { services, persistence, notices } = runtime;
  const expiryTimer = createTimer(runtime);
  let lastVersion = 0;

  const getUpdates = () => store.getState().updates;

  async function load() {
    const storedQueue = await persistence.readValue(STORAGE_KEY, queueSchema);
    if (!storedQueue) return;
    lastVersion = storedQueue.lastVersion;
    store.setState({ updates: storedQueue.updates });
  }

  function scheduleExpiry() {
    const [oldestUpdate] = getUpdates();
    if (!oldestUpdate) return expiryTimer.cancel();
    const delayMs = oldestUpdate.queuedAt + UPDATE_LIFETIME_MS - services.clock.getTime();
    expiryTimer.schedule(Math.max(0, delayMs), dropExpiredUpdates);
  }

  function saveUpdates(updates, lastOutcome = null) {
    store.setState({ updates, lastOutcome });
    scheduleExpiry();
    return persistence.writeValue(STORAGE_KEY, { lastVersion, updates });
  }

  function enqueue({ stop, shouldOpenGuidance }) {
    const queuedAt = services.clock.getTime();
    // The time keeps versions increasing if the stored counter is lost, and the counter if the
    // clock is set back.
    lastVersion = Math.max(lastVersion + 1, Math.floor(queuedAt));
    const update = updateSchema.parse({
      id: services.random.createUuid(),
      version: lastVersion,
      queuedAt,
      stop,
      shouldOpenGuidance
    });
    return saveUpdates([...getUpdates(), { ...update, isSent: false }]);
  }

  function markSent(id) {
    if (!getUpdates().some((update) => update.id === id)) return;
    saveUpdates(
      getUpdates().map((update) => (update.id === id ? { ...update, isSent: true } : update))
    );
  }

  /** The partner receives in order, so this also settles every earlier update. */
  function markDelivered(id) {
    const index = getUpdates().findIndex((update) => update.id === id);
    if (index >= 0) saveUpdates(getUpdates().slice(index + 1), "delivered");
  }

  function dropExpiredUpdates() {
    const now = services.clock.getTime();
    const expiredUpdates = getUpdates().filter((update) => isUpdateExpired(update, now));
    if (expiredUpdates.length === 0) return scheduleExpiry();
    const hasLostStop = expiredUpdates.some((update) => update.stop?.address);
    const remainingUpdates = getUpdates().filter((update) => !expiredUpdates.includes(update));
    saveUpdates(remainingUpdates, hasLostStop ? "expired" : null);
    if (!hasLostStop) return;
    notices.showNotice({
      messageKey: "pairing:notices.updateExpired",
      tone: "warning",
      shouldNotify: true
    });
  }

  /** Keeps the updates without a stop, which clear the navigation phone's. */
  async function deleteAddresses() {
    await saveUpdates(getUpdates().filter((update) => !update.stop));
    await persistence.removeByPrefix(STORAGE_KEY, (key) => key !== STORAGE_KEY);
  }

  function deleteJobUpdates(jobId) {
    const updates = getUpdates().filter((update) => update.stop?.jobId !== jobId);
    if (updates.length < getUpdates().length) saveUpdates(updates);
  }

  return {
    load,
    stop: expiryTimer.cancel,
    getUpdates,
    enqueue,
    markSent,
    markDelivered,
    dropExpiredUpdates,
    deleteAddresses,
    deleteJobUpdates,
    clear: () => saveUpdates([])
  };
}
