import { z } from "zod";

import { createDeviceIdentity, identitySchema } from "@/account/device-identity";

const STORAGE_KEY = "credentials";

const credentialsSchema = z.object({ identity: identitySchema, token: z.string().nullable() });

/** The session token and this phone's key pair. They exist only in secure storage and in memory. */
export function createCredentials({ secureStorage, random, reportError }) {
  let identity = null;
  let token = null;

  async function load() {
    try {
      const storedText = await secureStorage.getItem(STORAGE_KEY);
      if (storedText) ({ identity, token } = credentialsSchema.parse(JSON.parse(storedText)));
    } catch (error) {
      // Android can invalidate Keystore entries. The next sign-in creates a new identity.
      reportError(error);
    }
  }

  function getOrCreateIdentity() {
    identity ??= createDeviceIdentity(random);
    return identity;
  }

  function saveToken(newToken) {
    token = newToken;
    return secureStorage.setItem(STORAGE_KEY, JSON.stringify({ identity, token }));
  }

  function deleteCredentials() {
    identity = null;
    token = null;
    return secureStorage.removeItem(STORAGE_KEY);
  }

  return { load, getToken: () => token, getOrCreateIdentity, saveToken, deleteCredentials };
}
