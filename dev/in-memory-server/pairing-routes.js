import { z } from "zod";

import { requirePremium, requireSession } from "./guards";
import { HttpError, parseRequest } from "./http-error";

const CODE_LIFETIME_MS = 5 * 60_000;
const LOCK_DURATION_MS = 10 * 60_000;
const MAX_ATTEMPT_COUNT = 5;
// A prime, so that consecutive serial numbers give distinct codes that look unrelated.
const CODE_MULTIPLIER = 482_917;

const joinSchema = z.object({ code: z.string().regex(/^\d{6}$/) });

function createCode({ device }, database) {
  const code = String((database.takeSerialNumber() * CODE_MULTIPLIER) % 1e6).padStart(6, "0");
  const expiresAt = database.clock.getTime() + CODE_LIFETIME_MS;
  device.pairingCode = { code, expiresAt };
  return { code, expiresAt: new Date(expiresAt).toISOString() };
}

function assertNotLocked(account, now) {
  const remainingMs = account.lastFailedAt + LOCK_DURATION_MS - now;
  if (remainingMs <= 0) account.failedAttemptCount = 0;
  if (account.failedAttemptCount < MAX_ATTEMPT_COUNT) return;
  throw new HttpError(429, "pairing_locked", {
    remainingAttemptCount: 0,
    retryAfterSeconds: Math.ceil(remainingMs / 1000)
  });
}

/** Returns the details of the error body. */
function recordFailure(account, now) {
  account.failedAttemptCount += 1;
  account.lastFailedAt = now;
  const remainingAttemptCount = MAX_ATTEMPT_COUNT - account.failedAttemptCount;
  const lock = remainingAttemptCount === 0 && { retryAfterSeconds: LOCK_DURATION_MS / 1000 };
  return { remainingAttemptCount, ...lock };
}

function joinPairing({ device, body }, database) {
  const { code } = parseRequest(joinSchema, body);
  const { account } = device;
  const now = database.clock.getTime();
  assertNotLocked(account, now);
  const issuer = database
    .listDevices()
    .find(({ pairingCode }) => pairingCode?.code === code && pairingCode.expiresAt > now);
  if (!issuer || issuer === device) {
    throw new HttpError(422, "invalid_code", recordFailure(account, now));
  }
  if (issuer.account !== account) {
    throw new HttpError(403, "different_account", recordFailure(account, now));
  }
  account.failedAttemptCount = 0;
  database.pairDevices(issuer, device);
  return database.describePairing(device);
}

export const pairingRoutes = {
  "GET /pairing": requireSession(({ device }, database) => database.describePairing(device)),
  "DELETE /pairing": requireSession(({ device }, database) => database.unpairDevice(device)),
  "POST /pairing/code": requirePremium(createCode),
  "POST /pairing/join": requirePremium(joinPairing)
};
