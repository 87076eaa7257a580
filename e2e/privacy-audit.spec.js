import { formatStreet } from "../dev/simulator/orders";
import { JOB_BUILDINGS, PERSONAL_FIELDS, RIDER_POSITION } from "./privacy/canaries";
import { createAudit, dumpStreets } from "./privacy/create-audit";
import { playCanaryShift } from "./privacy/play-canary-shift";
import { expect, test } from "./support/test";

const GEOCODING_FIELDS = ["type", "street", "province", "district", "approximateLocation"];

async function auditShift(openPhone) {
  const phone = await openPhone({ state: { position: RIDER_POSITION } });
  const navPhone = await openPhone({ state: { position: RIDER_POSITION } });
  const audit = createAudit([phone, navPhone]);
  await playCanaryShift(phone, navPhone, audit);
  return { audit, phones: [phone, navPhone] };
}

test("a shift leaves each canary only where the privacy promise allows", async ({ openPhone }) => {
  const streetsBeforeShift = dumpStreets();

  const { audit } = await auditShift(openPhone);

  expect(audit.findLeaks()).toEqual([]);
  expect(dumpStreets()).toBe(streetsBeforeShift);
  for (const { approximateLocation, ...body } of audit.geocodingBodies) {
    expect(GEOCODING_FIELDS).toEqual(expect.arrayContaining(Object.keys(body)));
    expect([undefined, { lat: 37.5, lng: 127 }]).toContainEqual(approximateLocation);
  }
  // The channels were really observed.
  expect(audit.getText("storage")).toContain(formatStreet(JOB_BUILDINGS[0]));
  expect(audit.getText("geocodingRequests")).toContain(JOB_BUILDINGS[0].road);
  expect(audit.getText("requestBodies")).toContain("ciphertext");
  expect(audit.getText("serverLog")).toContain("/geocode/streets");
  expect(audit.getText("database")).toMatch(/COPY public\.relay_jobs .*\n[^\\]/);
});

test("deleting all addresses after a shift leaves none on either phone", async ({ openPhone }) => {
  const { phones } = await auditShift(openPhone);

  for (const phone of phones) {
    await phone.evaluate(({ runtime }) => runtime.deleteAllAddresses());

    const storedText = JSON.stringify((await phone.simulate("getState")).storage);
    for (const { road, lat } of JOB_BUILDINGS) {
      expect(storedText).not.toContain(road);
      expect(storedText).not.toContain(String(lat));
    }
  }
});

test.describe("the audit finds an added leak", () => {
  const { doorCode } = PERSONAL_FIELDS;
  const leaksByChannel = {
    console: (_, text) => console.info(text),
    storage: ({ runtime }, text) => runtime.persistence.writeValue("leak", text),
    notifications: ({ runtime }, text) =>
      runtime.services.notifications.postNotification({ title: "", body: text }),
    requestUrls: ({ runtime }, text) => runtime.services.http.get("/healthz", { params: { text } }),
    requestBodies: ({ runtime }, text) => {
      const ciphertext = btoa(String.fromCharCode(...new TextEncoder().encode(text.repeat(3))));
      return runtime.services.http.post("/relay/jobs", { ciphertext }, { validateStatus: null });
    }
  };

  for (const [channel, addLeak] of Object.entries(leaksByChannel)) {
    test(`in ${channel}`, async ({ openPhone }) => {
      const phone = await openPhone();
      const audit = createAudit([phone]);

      await phone.evaluate(addLeak, doorCode);
      await audit.takeSnapshot();

      expect(audit.findLeaks()).toContain(`${doorCode} in ${channel}`);
    });
  }
});
