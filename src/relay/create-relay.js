import { createStore } from "zustand/vanilla";

import { createConnection } from "@/relay/create-connection";
import { createInbox } from "@/relay/create-inbox";
import { createPairing, getPairingKey } from "@/relay/create-pairing";
import { createQueue } from "@/relay/create-queue";
import { createReceiver } from "@/relay/create-receiver";
import { createSender } from "@/relay/create-sender";
import { selectActivity } from "@/relay/select-relay-state";
import { findStopToOpen } from "@/relay/update";
import { createUpdateCipher } from "@/relay/update-cipher";
import { subscribeToChange } from "@/state/subscribe-to-change";

const INITIAL_STATE = {
  partner: null,
  /** `{ code, expiresAt, isExpired }` on the phone that requested one. */
  pairingCode: null,
  lockedUntil: null,
  connectionStatus: "disconnected",
  isTransferActive: false,
  isReceivingActive: false,
  updates: [],
  lastOutcome: null,
  /** The navigation phone's `{ stop, receivedAt }`. */
  received: null
};

/** Two-phone mode: pairing, the delivery phone's queue and the navigation phone's inbox. */
export function createRelay(runtime) {
  const { services, account, settings, deviceStatus, notices, withErrorReporting } = runtime;
  const store = createStore(() => INITIAL_STATE);
  const pairing = createPairing(runtime, { store });
  const queue = createQueue(runtime, { store });
  const inbox = createInbox(runtime, { store });
  const sender = createSender(runtime, { store, queue, pairing, getCipher });
  const receiver = createReceiver(runtime, { store, inbox, getCipher });
  const connection = createConnection(runtime, { store, onMessage: handleMessage });
  const refreshPairing = withErrorReporting(pairing.refreshPairing);
  const openOnThisPhone = withErrorReporting(runtime.guidance.openOnThisPhone);
  let cipher = null;
  let isCatchUpDue = false;

  /** The key agreement is the expensive step, so it runs once for each partner. */
  function getCipher() {
    cipher ??= createUpdateCipher({
      identity: account.getIdentity(),
      partnerPublicKey: store.getState().partner.publicKey,
      random: services.random
    });
    return cipher;
  }

  async function handleMessage(message) {
    if (message.type === "ready") isCatchUpDue = true;
    if (message.type === "delivered") queue.markDelivered(message.id);
    if (message.type === "job") await receiver.receiveJob(message.job);
    if (message.type !== "pairing") return;
    pairing.setPartner(message.partner);
    // The first pairing message of a socket names the partner whose key reads the backlog.
    if (!isCatchUpDue) return;
    isCatchUpDue = false;
    await Promise.all([sender.flushQueue(), receiver.catchUp()]);
  }

  function sendStop(stop, { shouldOpenGuidance }) {
    const update = { stop, shouldOpenGuidance };
    queue.enqueue(update).then(sender.flushQueue);
    if (account.store.getState().isSessionExpired) guideOnThisPhone([update]);
  }

  /** Returns whether `updates` asked for guidance. */
  function guideOnThisPhone(updates) {
    const stop = findStopToOpen(updates);
    if (stop) openOnThisPhone(stop);
    return stop !== null;
  }

  function abandonQueue() {
    queue.dropExpiredUpdates();
    const updates = queue.getUpdates();
    if (updates.length === 0) return;
    queue.clear();
    if (!guideOnThisPhone(updates)) return;
    const hasPremiumEnded = store.getState().partner && !account.store.getState().isPremium;
    notices.showNotice({
      messageKey: hasPremiumEnded
        ? "pairing:notices.guidingHereAfterPremium"
        : "pairing:notices.guidingHereAfterUnpairing",
      tone: "warning"
    });
  }

  function getActivity() {
    return selectActivity({
      relay: store.getState(),
      account: account.store.getState(),
      settings: settings.store.getState(),
      deviceStatus: deviceStatus.store.getState()
    });
  }

  function updateActivity() {
    const { isTransferActive, isReceivingActive } = getActivity();
    const previous = store.getState();
    if (
      isTransferActive !== previous.isTransferActive ||
      isReceivingActive !== previous.isReceivingActive
    ) {
      store.setState({ isTransferActive, isReceivingActive });
    }
    connection.setEnabled(getActivity().shouldConnect);
  }

  function handlePairingChange(pairingKey) {
    cipher = null;
    if (pairingKey) {
      // The updates were meant for the previous partner. Jobs sends the current stop again.
      queue.clear();
    } else if (account.store.getState().accountId) {
      notices.showNotice({ messageKey: "pairing:notices.unpaired" });
    }
    return inbox.deleteStop();
  }

  function handleSignInChange(isSignedIn) {
    if (isSignedIn) refreshPairing().then(sender.flushQueue);
    else if (account.store.getState().isSessionExpired) guideOnThisPhone(queue.getUpdates());
  }

  function handleOnlineChange(isOnline) {
    connection.reconnect();
    if (isOnline) sender.flushQueue();
  }

  function handleAppStateChange(isAppActive) {
    if (!isAppActive) return;
    // Delays do not advance while the CPU is suspended.
    inbox.deleteStopAtExpiry();
    queue.dropExpiredUpdates();
    sender.flushQueue();
  }

  async function load() {
    await Promise.all([pairing.load(), queue.load(), inbox.load()]);
    const { isTransferActive, isReceivingActive } = getActivity();
    store.setState({ isTransferActive, isReceivingActive });
  }

  function start() {
    const subscribe = (source, selector, listener) =>
      subscribeToChange(source, selector, withErrorReporting(listener));
    const unsubscribeFunctions = [
      subscribe(store, (state) => getPairingKey(state.partner), handlePairingChange),
      subscribe(store, (state) => state.isTransferActive, handleTransferChange),
      subscribe(account.store, (state) => state.accountId, handleAccountChange),
      subscribe(account.store, (state) => state.isSignedIn, handleSignInChange),
      subscribe(deviceStatus.store, (state) => state.isOnline, handleOnlineChange),
      subscribe(deviceStatus.store, (state) => state.isAppActive, handleAppStateChange),
      ...[store, account.store, settings.store, deviceStatus.store].map((dependency) =>
        dependency.subscribe(withErrorReporting(updateActivity))
      )
    ];
    inbox.deleteStopAtExpiry();
    queue.dropExpiredUpdates();
    handleTransferChange(store.getState().isTransferActive);
    updateActivity();
    refreshPairing();
    return [
      ...unsubscribeFunctions,
      sender.start(),
      () => connection.setEnabled(false),
      ...[pairing, queue, inbox, receiver].map((part) => part.stop)
    ];
  }

  function handleTransferChange(isTransferActive) {
    if (!isTransferActive) abandonQueue();
  }

  function handleAccountChange(accountId) {
    return accountId === null && pairing.clear();
  }

  return {
    store,
    load,
    start,
    deleteAddresses: () => Promise.all([queue.deleteAddresses(), inbox.deleteStop()]),
    reset: () => Promise.all([queue.clear(), inbox.reset()]),
    isTransferActive: () => store.getState().isTransferActive,
    sendStop,
    deleteJobUpdates: queue.deleteJobUpdates,
    refreshPairing,
    requestCode: pairing.requestCode,
    joinPairing: pairing.joinPairing,
    unpair: pairing.unpair
  };
}
