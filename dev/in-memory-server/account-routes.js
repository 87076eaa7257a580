import { z } from "zod";

import { requireSession } from "./guards";
import { HttpError, parseRequest } from "./http-error";

const ID_TOKEN_PATTERN = /^dev:(.+)$/;

const signInSchema = z.object({
  idToken: z.string().min(1),
  device: z.object({
    id: z.guid(),
    name: z.string().min(1).max(100),
    publicKey: z.base64().length(44)
  })
});

function signIn({ body }, database) {
  const { idToken, device: description } = parseRequest(signInSchema, body);
  const subject = ID_TOKEN_PATTERN.exec(idToken)?.[1];
  if (!subject) throw new HttpError(401, "invalid_id_token");
  const account = database.getOrCreateAccount(subject);
  const device = database
    .listDevices()
    .find((known) => known.account === account && known.id === description.id) ?? {
    account,
    partner: null,
    role: null,
    pairingCode: null,
    jobs: [],
    sockets: new Set()
  };
  database.revokeTokens(device);
  if (device.publicKey !== description.publicKey) database.unpairDevice(device);
  database.addDevice(Object.assign(device, description));
  return database.issueToken(device);
}

function deleteAccount({ device: { account } }, database) {
  const devices = database.listDevices().filter((device) => device.account === account);
  devices.forEach(database.revokeTokens);
  devices.forEach(database.deleteDevice);
  database.accounts.delete(account.subject);
}

function getEntitlement({ device: { account } }, database) {
  const expiresAt = account.premiumUntil && new Date(account.premiumUntil).toISOString();
  return { premium: database.isPremium(account), expiresAt };
}

export const accountRoutes = {
  "POST /auth/google": signIn,
  "POST /auth/session": requireSession(({ device }, database) => database.issueToken(device)),
  "DELETE /auth/session": requireSession(({ device }, database) => database.deleteDevice(device)),
  "DELETE /account": requireSession(deleteAccount),
  "GET /entitlement": requireSession(getEntitlement)
};
