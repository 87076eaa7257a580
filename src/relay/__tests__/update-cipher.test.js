import { getRandomValues, randomUUID } from "node:crypto";

import * as fc from "fast-check";

import { createDeviceIdentity } from "@/account/device-identity";
import { parseAddress } from "@/address/parse-address";
import { createUpdateCipher } from "@/relay/update-cipher";

const random = { getRandomValues, createUuid: randomUUID };
const [sender, recipient, stranger] = [1, 2, 3].map(() => createDeviceIdentity(random));
const createCipher = (identity, partner) =>
  createUpdateCipher({ identity, partnerPublicKey: partner.publicKey, random });
const senderCipher = createCipher(sender, recipient);
const recipientCipher = createCipher(recipient, sender);

const update = {
  id: randomUUID(),
  version: 1,
  queuedAt: 1_790_000_000_000,
  shouldOpenGuidance: true,
  isSuperseded: false,
  stop: {
    id: `${randomUUID()}:delivery`,
    jobId: randomUUID(),
    leg: "delivery",
    sourceApp: "baemin",
    fee: 4500,
    address: parseAddress("경기도 성남시 분당구 판교역로146번길 20-15"),
    lat: 37.500024,
    lng: 127.036509
  }
};
const job = senderCipher.encryptUpdate(update);

test("the partner decrypts an update", () => {
  expect(recipientCipher.decryptUpdate(job)).toEqual(update);
});

test("the ciphertext does not contain the address", () => {
  expect(Buffer.from(job.ciphertext, "base64").includes("판교역로")).toBe(false);
});

test("encrypting one update twice gives different ciphertexts", () => {
  expect(senderCipher.encryptUpdate(update).ciphertext).not.toBe(job.ciphertext);
});

test("an update without a stop has the length of one with a long address", () => {
  const { ciphertext } = senderCipher.encryptUpdate({ ...update, stop: null });

  expect(ciphertext).toHaveLength(job.ciphertext.length);
});

test("fields outside the schema do not leave the phone", () => {
  const extendedJob = senderCipher.encryptUpdate({
    ...update,
    stop: { ...update.stop, note: "x" }
  });

  expect(recipientCipher.decryptUpdate(extendedJob)).toEqual(update);
});

test("a change to any bit is dropped", () => {
  const bytes = Buffer.from(job.ciphertext, "base64");

  fc.assert(
    fc.property(fc.nat(bytes.length - 1), fc.nat(7), (byteIndex, bitIndex) => {
      const changedBytes = Buffer.from(bytes);
      changedBytes[byteIndex] ^= 1 << bitIndex;
      const ciphertext = changedBytes.toString("base64");
      expect(recipientCipher.decryptUpdate({ id: job.id, ciphertext })).toBeNull();
    })
  );
});

test.each(["", "AAAA", "not base64", job.ciphertext.slice(0, 400)])(
  "malformed ciphertext %# is dropped",
  (ciphertext) => {
    expect(recipientCipher.decryptUpdate({ id: job.id, ciphertext })).toBeNull();
  }
);

test("a payload under another ID is dropped", () => {
  expect(recipientCipher.decryptUpdate({ ...job, id: randomUUID() })).toBeNull();
});

test("a payload that is reflected to its sender is dropped", () => {
  expect(senderCipher.decryptUpdate(job)).toBeNull();
});

test("a third phone cannot decrypt", () => {
  expect(createCipher(stranger, sender).decryptUpdate(job)).toBeNull();
});

test("a payload from a third phone is dropped", () => {
  const foreignJob = createCipher(stranger, recipient).encryptUpdate(update);

  expect(recipientCipher.decryptUpdate(foreignJob)).toBeNull();
});
