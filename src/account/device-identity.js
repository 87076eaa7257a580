import { x25519 } from "@noble/curves/ed25519.js";
import { base64 } from "@scure/base";
import { z } from "zod";

const PRIVATE_KEY_LENGTH = 32;

export const identitySchema = z.object({
  deviceId: z.uuid(),
  privateKey: z.base64(),
  publicKey: z.base64()
});

/** Returns a new device ID and X25519 key pair. `random` is `services.random`. */
export function createDeviceIdentity(random) {
  const privateKey = random.getRandomValues(new Uint8Array(PRIVATE_KEY_LENGTH));
  return {
    deviceId: random.createUuid(),
    privateKey: base64.encode(privateKey),
    publicKey: base64.encode(x25519.getPublicKey(privateKey))
  };
}
