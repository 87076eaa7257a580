import { millisecondsInHour } from "date-fns/constants";
import { z } from "zod";

import { findStopToOpen, isUpdateExpired, mergeUpdates, relayedStopSchema } from "@/relay/update";
import { createTimer } from "@/runtime/create-timer";

const VERSIONS_KEY = "relay:versions";
const STOP_KEY = "relay:stop";
const STOP_LIFETIME_MS = 12 * millisecondsInHour;

const versionsSchema = z.record(z.string(), z.int());
const receivedSchema = z.object({
  stop: relayedStopSchema,
  receivedAt: z.number(),
  /** Guidance was requested, and waits for the last update of a backlog. */
  shouldOpenGuidance: z.boolean()
});

/** Applies decrypted updates on the navigation phone, and keeps `received` in `store`. */
export function createInbox(runtime, { store }) {
  const { services, persistence, settings, notices, guidance, withErrorReporting } = runtime;
  const expiryTimer = createTimer(runtime);
  /** The last applied version by partner public key. It outlives the pairing, as the keys do. */
  let lastVersions = {};

  async function load() {
    lastVersions = (await persistence.readValue(VERSIONS_KEY, versionsSchema)) ?? {};
    store.setState({ received: await persistence.readValue(STOP_KEY, receivedSchema) });
  }

  function deleteStop() {
    expiryTimer.cancel();
    store.setState({ received: null });
    return persistence.removeByPrefix(STOP_KEY);
  }

  function deleteStopAtExpiry() {
    const { received } = store.getState();
    if (!received) return;
    const remainingMs = received.receivedAt + STOP_LIFETIME_MS - services.clock.getTime();
    if (remainingMs > 0) expiryTimer.schedule(remainingMs, deleteStopAtExpiry);
    else withErrorReporting(deleteStop)();
  }

  /** Returns the `updates` that are newer than every one before them, and records the last. */
  function takeNewUpdates(updates, partnerPublicKey) {
    return updates.filter(({ version }) => {
      if (version <= (lastVersions[partnerPublicKey] ?? 0)) return false;
      lastVersions = { ...lastVersions, [partnerPublicKey]: version };
      return true;
    });
  }

  function applyMergedUpdate(update, { isSuperseded }) {
    const { stop, shouldOpenGuidance } = update;
    const hadStop = store.getState().received !== null;
    const received = stop && {
      stop,
      receivedAt: services.clock.getTime(),
      shouldOpenGuidance: shouldOpenGuidance && isSuperseded
    };
    store.setState({ received });
    deleteStopAtExpiry();
    if (isSuperseded || !settings.store.getState().isAssistantEnabled) return;
    const stopToOpen = findStopToOpen([update]);
    if (stopToOpen) withErrorReporting(guidance.openOnThisPhone)(stopToOpen);
    if (hadStop && !stop) notices.showNotice({ messageKey: "pairing:notices.stopEnded" });
  }

  /** Applies `updates`, in order of arrival, as one change. Resolves after storing the result. */
  async function applyUpdates(updates, partnerPublicKey) {
    const newUpdates = takeNewUpdates(updates, partnerPublicKey);
    if (newUpdates.length === 0) return;
    const now = services.clock.getTime();
    const liveUpdates = newUpdates.filter((update) => !isUpdateExpired(update, now));
    if (liveUpdates.length > 0) {
      const previous = store.getState().received ?? { stop: null, shouldOpenGuidance: false };
      applyMergedUpdate(liveUpdates.reduce(mergeUpdates, previous), liveUpdates.at(-1));
    } else {
      notices.showNotice({ messageKey: "pairing:notices.receivedTooLate", tone: "warning" });
    }
    await persistence.writeValues([
      [VERSIONS_KEY, lastVersions],
      [STOP_KEY, store.getState().received ?? undefined]
    ]);
  }

  function reset() {
    lastVersions = {};
    return deleteStop();
  }

  return { load, stop: expiryTimer.cancel, applyUpdates, deleteStop, deleteStopAtExpiry, reset };
}
