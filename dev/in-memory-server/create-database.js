import { millisecondsInDay } from "date-fns/constants";

const DEV_PREMIUM_DURATION_MS = 30 * millisecondsInDay;
const JOB_LIFETIME_MS = 30 * 60_000;

/** The server's records, and the changes that must also reach open sockets. */
export function createDatabase(clock) {
  /** By Google subject. */
  const accounts = new Map();
  const devices = new Set();
  const devicesByToken = new Map();
  let lastSerialNumber = 0;

  function takeSerialNumber() {
    lastSerialNumber += 1;
    return lastSerialNumber;
  }

  function getOrCreateAccount(subject) {
    if (!accounts.has(subject)) {
      accounts.set(subject, {
        id: `00000000-0000-4000-8000-${String(takeSerialNumber()).padStart(12, "0")}`,
        subject,
        premiumUntil: subject.startsWith("rider-")
          ? clock.getTime() + DEV_PREMIUM_DURATION_MS
          : null,
        failedAttemptCount: 0,
        lastFailedAt: 0
      });
    }
    return accounts.get(subject);
  }

  const isPremium = (account) => (account.premiumUntil ?? 0) > clock.getTime();

  /** Includes acknowledged jobs, which are kept without ciphertext to recognize a repeated ID. */
  function listRecentJobs(device) {
    return device.jobs.filter((job) => clock.getTime() - job.storedAt < JOB_LIFETIME_MS);
  }

  function listPendingJobs(device) {
    return listRecentJobs(device)
      .filter((job) => job.ciphertext !== null)
      .map(({ storedAt, ...job }) => ({ ...job, createdAt: new Date(storedAt).toISOString() }));
  }

  function describePairing({ partner }) {
    if (!partner) return { partner: null };
    const { id, name, publicKey, role, sockets } = partner;
    return { partner: { id, name, publicKey, role, isConnected: sockets.size > 0 } };
  }

  function sendMessage(device, message) {
    device.sockets.forEach((socket) => socket.sendToClient(message));
  }

  function announcePairing(device) {
    if (device) sendMessage(device, { type: "pairing", ...describePairing(device) });
  }

  /** Returns the devices whose pairing ended. */
  function detachPartner(device) {
    const members = device.partner ? [device, device.partner] : [];
    members.forEach((member) => Object.assign(member, { partner: null, role: null, jobs: [] }));
    return members;
  }

  function unpairDevice(device) {
    detachPartner(device).forEach(announcePairing);
  }

  function pairDevices(deliveryDevice, navDevice) {
    const formerMembers = [...detachPartner(deliveryDevice), ...detachPartner(navDevice)];
    Object.assign(deliveryDevice, { partner: navDevice, role: "delivery", pairingCode: null });
    Object.assign(navDevice, { partner: deliveryDevice, role: "nav", pairingCode: null });
    new Set([...formerMembers, deliveryDevice, navDevice]).forEach(announcePairing);
  }

  function issueToken(device) {
    const token = `session-${takeSerialNumber()}`;
    devicesByToken.set(token, device);
    return { token, accountId: device.account.id };
  }

  function revokeTokens(device) {
    for (const [token, owner] of devicesByToken) {
      if (owner === device) devicesByToken.delete(token);
    }
    device.sockets.forEach((socket) => socket.closeFromServer(4401));
  }

  function deleteDevice(device) {
    revokeTokens(device);
    unpairDevice(device);
    devices.delete(device);
  }

  return {
    clock,
    accounts,
    listDevices: () => [...devices],
    addDevice: (device) => devices.add(device),
    findDeviceByToken: (token) => devicesByToken.get(token),
    takeSerialNumber,
    getOrCreateAccount,
    isPremium,
    listRecentJobs,
    listPendingJobs,
    describePairing,
    sendMessage,
    announcePairing,
    unpairDevice,
    pairDevices,
    issueToken,
    revokeTokens,
    deleteDevice
  };
}
