const FORMAT_VERSION = 1;
const RETRY_DELAY_MS = 5000;
const UNREADABLE_MARKER = ":unreadable:";

/**
 * Versioned JSON values on top of `services.storage`.
 *
 * Writes and removals reach storage one batch at a time, and the latest change to a key wins, so
 * a write in flight never restores a removed value. A failed batch stays pending and is retried.
 */
export function createPersistence({ services, notices }) {
  const { storage, device, clock } = services;
  /** Key to `{ data, transaction }`, where `undefined` data removes the key. */
  const pendingChanges = new Map();
  /** Keys whose stored text could not be used. It is copied before the key is written. */
  const unreadableKeys = new Set();
  let latestFlush = Promise.resolve();
  let isRetryScheduled = false;
  let hasReportedFailure = false;

  /** Resolves to the value parsed by the zod `schema`, or null when it is absent or unreadable. */
  async function readValue(key, schema) {
    try {
      const storedText = pendingChanges.has(key) ? null : await storage.getItem(key);
      if (pendingChanges.has(key)) return pendingChanges.get(key).data ?? null;
      const value = storedText === null ? null : decodeValue(storedText, schema);
      unreadableKeys.delete(key);
      return value;
    } catch {
      unreadableKeys.add(key);
      notices.showNotice({ messageKey: "notices:storageUnreadable", tone: "danger" });
      return null;
    }
  }

  /** Writes `[key, data]` pairs in one transaction. Resolves to whether storage has them. */
  async function writeValues(entries) {
    const transaction = Symbol("transaction");
    for (const [key, data] of entries) pendingChanges.set(key, { data, transaction });
    const failedKeys = await scheduleFlush();
    return entries.every(([key]) => !failedKeys.has(key));
  }

  function writeValue(key, data) {
    return writeValues([[key, data]]);
  }

  function removeValues(keys) {
    return writeValues(keys.map((key) => [key, undefined]));
  }

  async function listAllKeys(prefix) {
    const keys = new Set(await storage.getAllKeys());
    for (const [key, { data }] of pendingChanges) {
      if (data === undefined) keys.delete(key);
      else keys.add(key);
    }
    return [...keys].filter((key) => key.startsWith(prefix)).sort();
  }

  /** Resolves to the sorted keys that start with `prefix`, without copies that were set aside. */
  async function listKeys(prefix) {
    return (await listAllKeys(prefix)).filter((key) => !key.includes(UNREADABLE_MARKER));
  }

  /** Also removes copies that were set aside. `shouldRemove` receives each key. */
  async function removeByPrefix(prefix, shouldRemove = () => true) {
    await latestFlush;
    const keys = (await listAllKeys(prefix)).filter(shouldRemove);
    keys.forEach((key) => unreadableKeys.delete(key));
    return removeValues(keys);
  }

  /** Resolves to whether storage has every change made so far. */
  async function flushWrites() {
    return (await scheduleFlush()).size === 0;
  }

  /** Resolves to the set of keys whose changes did not reach storage. */
  function scheduleFlush() {
    latestFlush = latestFlush.then(applyPendingChanges);
    return latestFlush;
  }

  async function applyPendingChanges() {
    const changes = [...pendingChanges];
    const failedKeys = new Set(pendingChanges.keys());
    const storedChanges = await storeChanges(await setAsideUnreadableValues(changes)).catch(
      () => []
    );
    for (const [key, change] of storedChanges) {
      failedKeys.delete(key);
      if (pendingChanges.get(key) === change) pendingChanges.delete(key);
    }
    if (failedKeys.size > 0) reportFailure();
    else hasReportedFailure = false;
    return failedKeys;
  }

  /** Resolves to `changes` without the transactions that would overwrite an uncopied value. */
  async function setAsideUnreadableValues(changes) {
    const blockedTransactions = new Set();
    for (const [key, { transaction }] of changes) {
      if (!unreadableKeys.has(key)) continue;
      await setAside(key).catch(() => blockedTransactions.add(transaction));
    }
    return changes.filter(([, { transaction }]) => !blockedTransactions.has(transaction));
  }

  async function storeChanges(changes) {
    const writes = changes.filter(([, { data }]) => data !== undefined);
    const removals = changes.filter(([, { data }]) => data === undefined);
    if (writes.length > 0) {
      await storage.multiSet(writes.map(([key, { data }]) => [key, encodeValue(data)]));
    }
    if (removals.length > 0) await storage.multiRemove(removals.map(([key]) => key));
    return changes;
  }

  async function setAside(key) {
    const storedText = await storage.getItem(key);
    if (storedText !== null) {
      await storage.multiSet([[`${key}${UNREADABLE_MARKER}${clock.getTime()}`, storedText]]);
    }
    unreadableKeys.delete(key);
  }

  function reportFailure() {
    if (!hasReportedFailure) {
      notices.showNotice({ messageKey: "notices:storageWriteFailed", tone: "danger" });
    }
    hasReportedFailure = true;
    if (!isRetryScheduled) retryAfterDelay();
  }

  async function retryAfterDelay() {
    isRetryScheduled = true;
    await device.waitForDelay(RETRY_DELAY_MS);
    isRetryScheduled = false;
    flushWrites();
  }

  return {
    readValue,
    writeValue,
    writeValues,
    removeValues,
    listKeys,
    removeByPrefix,
    flushWrites
  };
}

function encodeValue(data) {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

function decodeValue(storedText, schema) {
  const { version, data } = JSON.parse(storedText);
  if (version !== FORMAT_VERSION) throw new Error(`Unsupported format version ${version}`);
  return schema.parse(data);
}
