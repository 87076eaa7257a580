import { getPhoneModeFor } from "@/relay/create-pairing";

/** Derives what the relay should do from the states of the stores that it depends on. */
export function selectActivity({ relay, account, settings, deviceStatus }) {
  const { partner, pairingCode } = relay;
  const isInUse =
    partner !== null && account.isPremium && settings.phoneMode === getPhoneModeFor(partner);
  // Without the master switch no foreground service keeps the process alive.
  const isAwake = settings.isAssistantEnabled || deviceStatus.isAppActive;
  const isAwaitingJoin = pairingCode !== null && !pairingCode.isExpired;
  const hasSession = account.isSignedIn && !account.isSigningOut;
  return {
    isTransferActive: isInUse && partner.role === "nav",
    isReceivingActive: isInUse && partner.role === "delivery",
    shouldConnect: hasSession && (isAwaitingJoin || (isInUse && isAwake))
  };
}

/** @returns {"queued" | "sent" | "delivered" | "expired" | null} The state of the last update. */
export function selectTransferStatus({ updates, lastOutcome }) {
  if (updates.length === 0) return lastOutcome;
  return updates.at(-1).isSent ? "sent" : "queued";
}

/** @returns {"unused" | "connecting" | "offline" | "partnerOffline" | "connected"} */
export function selectLinkStatus(state) {
  const { isTransferActive, isReceivingActive, connectionStatus, partner } = state;
  if (!isTransferActive && !isReceivingActive) return "unused";
  if (connectionStatus === "connecting") return "connecting";
  if (connectionStatus === "disconnected") return "offline";
  return partner?.isConnected ? "connected" : "partnerOffline";
}
