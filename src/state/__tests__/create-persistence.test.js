import { z } from "zod";

import { getNoticeKey } from "../../../dev/testing/job-queries";
import { startTestPhone } from "../../../dev/testing/start-test-phone";

const KEY = "example";
const schema = z.object({ count: z.int() });

function getStoredTexts({ simulator }) {
  const { storage } = simulator.getState();
  return Object.keys(storage)
    .filter((key) => key.startsWith(KEY))
    .map((key) => storage[key]);
}

function storeText({ simulator }, text) {
  simulator.setState({ storage: { ...simulator.getState().storage, [KEY]: text } });
}

test("a value is stored with its format version and read after a restart", async () => {
  const phone = await startTestPhone();
  await phone.runtime.persistence.writeValue(KEY, { count: 1 });

  await phone.restart();

  expect(getStoredTexts(phone)).toEqual(['{"version":1,"data":{"count":1}}']);
  expect(await phone.runtime.persistence.readValue(KEY, schema)).toEqual({ count: 1 });
});

test("a failed write is reported", async () => {
  const phone = await startTestPhone();
  phone.simulator.setState({ isStorageFailing: true });

  expect(await phone.runtime.persistence.writeValue(KEY, { count: 1 })).toBe(false);
  expect(getNoticeKey(phone)).toBe("notices:storageWriteFailed");
});

test("a failed write is retried until storage takes its latest value", async () => {
  const phone = await startTestPhone();
  phone.simulator.setState({ isStorageFailing: true });
  await phone.runtime.persistence.writeValue(KEY, { count: 1 });
  await phone.runtime.persistence.writeValue(KEY, { count: 2 });
  await phone.advance(20_000);

  await phone.perform(() => phone.simulator.setState({ isStorageFailing: false }), 5000);

  expect(getStoredTexts(phone)).toEqual([expect.stringContaining('"count":2')]);
});

describe.each([
  ["damaged JSON", '{"version":1,"da'],
  ["a newer format version", '{"version":2,"data":{"count":1}}'],
  ["another shape", '{"version":1,"data":{"count":"one"}}']
])("a value with %s", (_, storedText) => {
  test("reads as absent, with a notice", async () => {
    const phone = await startTestPhone();
    storeText(phone, storedText);

    expect(await phone.runtime.persistence.readValue(KEY, schema)).toBeNull();
    expect(getNoticeKey(phone)).toBe("notices:storageUnreadable");
  });

  test("is set aside before its key is written", async () => {
    const phone = await startTestPhone();
    storeText(phone, storedText);
    await phone.runtime.persistence.readValue(KEY, schema);

    await phone.runtime.persistence.writeValue(KEY, { count: 2 });

    expect(getStoredTexts(phone)).toEqual([expect.stringContaining('"count":2'), storedText]);
  });
});

test("a value that could not be read is not overwritten while reads keep failing", async () => {
  const phone = await startTestPhone();
  storeText(phone, "original");
  phone.simulator.setState({ areStorageReadsFailing: true });
  await phone.runtime.persistence.readValue(KEY, schema);

  await phone.runtime.persistence.writeValue(KEY, { count: 2 });

  expect(getStoredTexts(phone)).toEqual(["original"]);
});

describe("while one key's value cannot be read at all", () => {
  async function startPhoneWithUnreadableKey() {
    const phone = await startTestPhone();
    const { persistence, services } = phone.runtime;
    const { getItem } = services.storage;
    storeText(phone, "oversized");
    services.storage.getItem = (key) =>
      key === KEY ? Promise.reject(new Error("Row too big")) : getItem(key);
    await persistence.readValue(KEY, schema);
    return { phone, persistence };
  }

  test("other keys are still written", async () => {
    const { phone, persistence } = await startPhoneWithUnreadableKey();
    expect(await persistence.writeValue(KEY, { count: 1 })).toBe(false);

    expect(await persistence.writeValue("other", { count: 2 })).toBe(true);

    expect(phone.simulator.getState().storage.other).toContain('"count":2');
  });

  test("no key of its transaction is written", async () => {
    const { phone, persistence } = await startPhoneWithUnreadableKey();

    const isStored = await persistence.writeValues([
      [KEY, { count: 1 }],
      ["other", { count: 2 }]
    ]);

    expect(isStored).toBe(false);
    expect(phone.simulator.getState().storage).not.toHaveProperty("other");
  });
});

test("removal by prefix includes copies that were set aside and writes in flight", async () => {
  const phone = await startTestPhone();
  const { persistence } = phone.runtime;
  storeText(phone, "damaged");
  await persistence.readValue(KEY, schema);
  phone.simulator.setState({ storageDelayMs: 100 });

  persistence.writeValue(KEY, { count: 1 });
  await phone.perform(() => persistence.removeByPrefix(KEY), 5000);

  expect(getStoredTexts(phone)).toEqual([]);
});
