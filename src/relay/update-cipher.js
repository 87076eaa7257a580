import { xchacha20poly1305 } from "@noble/ciphers/chacha.js";
import { bytesToUtf8, concatBytes, utf8ToBytes } from "@noble/ciphers/utils.js";
import { x25519 } from "@noble/curves/ed25519.js";
import { hkdf } from "@noble/hashes/hkdf.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { base64 } from "@scure/base";
import { z } from "zod";

import { updateSchema } from "@/relay/update";

const KEY_LENGTH = 32;
const NONCE_LENGTH = 24;
const PADDING_BLOCK_LENGTH = 1024;
const SPACE_BYTE = 0x20;

const payloadSchema = updateSchema.extend({ isSuperseded: z.boolean() });

/** Pads with JSON whitespace, so that the length does not reveal the address or its absence. */
function padToBlock(bytes) {
  const blockCount = Math.ceil(bytes.length / PADDING_BLOCK_LENGTH);
  const paddedBytes = new Uint8Array(blockCount * PADDING_BLOCK_LENGTH).fill(SPACE_BYTE);
  paddedBytes.set(bytes);
  return paddedBytes;
}

/**
 * Encrypts for, and decrypts from, one partner. Each direction has its own key, so a payload that
 * is returned to its sender fails authentication. Keys are base64.
 *
 * @param {object} options
 * @param {{ privateKey: string, publicKey: string }} options.identity
 * @param {string} options.partnerPublicKey
 * @param {{ getRandomValues(array: Uint8Array): Uint8Array }} options.random
 */
export function createUpdateCipher({ identity, partnerPublicKey, random }) {
  const sharedSecret = x25519.getSharedSecret(
    base64.decode(identity.privateKey),
    base64.decode(partnerPublicKey)
  );
  const sendingKey = deriveKey(identity.publicKey, partnerPublicKey);
  const receivingKey = deriveKey(partnerPublicKey, identity.publicKey);

  function deriveKey(senderPublicKey, recipientPublicKey) {
    const context = utf8ToBytes(`gotjang relay 1 ${senderPublicKey} ${recipientPublicKey}`);
    return hkdf(sha256, sharedSecret, undefined, context, KEY_LENGTH);
  }

  /** Returns the body of `POST /relay/jobs`. */
  function encryptUpdate(update) {
    const nonce = random.getRandomValues(new Uint8Array(NONCE_LENGTH));
    const plaintext = padToBlock(utf8ToBytes(JSON.stringify(payloadSchema.parse(update))));
    const encryptedBytes = xchacha20poly1305(sendingKey, nonce).encrypt(plaintext);
    return { id: update.id, ciphertext: base64.encode(concatBytes(nonce, encryptedBytes)) };
  }

  /** Returns null unless the partner encrypted `ciphertext` for this phone under this `id`. */
  function decryptUpdate({ id, ciphertext }) {
    try {
      const bytes = base64.decode(ciphertext);
      const cipher = xchacha20poly1305(receivingKey, bytes.subarray(0, NONCE_LENGTH));
      const plaintext = cipher.decrypt(bytes.subarray(NONCE_LENGTH));
      const update = payloadSchema.parse(JSON.parse(bytesToUtf8(plaintext)));
      return update.id === id ? update : null;
    } catch {
      return null;
    }
  }

  return { encryptUpdate, decryptUpdate };
}
