import { expect, test } from "./support/test";
import { enterCode, openSignedInPhone, pairPhones, readCode } from "./support/two-phones";

const RECONNECT_TIMEOUT_MS = 15_000;

async function signInFromPairingScreen(phone) {
  await phone.getButton("pairing:requirement.signIn.action").click();
  await phone.getButton("account:signIn.action").click();
}

function expectText({ page, t }, messageKey, params) {
  return expect(page.getByText(t(messageKey, params)).filter({ visible: true })).toBeVisible();
}

function expectGuidanceTo(phone, { lat, lng }, options) {
  return expect
    .poll(() => phone.getRecords("openedUrls"), options)
    .toMatchObject([{ destination: { lat, lng } }]);
}

async function openPairedPhones(openPhone) {
  const delivery = await openSignedInPhone(openPhone);
  const nav = await openSignedInPhone(openPhone);
  await pairPhones(delivery, nav);
  return { delivery, nav };
}

test("acceptance check 6: two phones pair, and an accepted job guides on the other", async ({
  openPhone
}) => {
  const delivery = await openPhone({ path: "/pairing", state: { deviceName: "Galaxy S25" } });
  const nav = await openPhone({ path: "/pairing", state: { deviceName: "Galaxy A36" } });
  await signInFromPairingScreen(delivery);
  await signInFromPairingScreen(nav);

  await enterCode(nav, await readCode(delivery));

  await expectText(delivery, "pairing:paired.heading", { name: "Galaxy A36" });
  await expectText(nav, "pairing:paired.heading", { name: "Galaxy S25" });
  const [order] = await delivery.acceptOffer("baemin");
  await expectGuidanceTo(nav, order.pickup);
  expect(await delivery.getRecords("openedUrls")).toEqual([]);
});

test("acceptance check 7: a code of another account is refused with a message", async ({
  openPhone
}) => {
  const delivery = await openSignedInPhone(openPhone, { path: "/pairing" });
  const testLogin = `${(await delivery.simulate("getState")).testLogin}-other`;
  const nav = await openSignedInPhone(openPhone, { path: "/pairing", state: { testLogin } });

  await enterCode(nav, await readCode(delivery));

  await expectText(nav, "pairing:failure.differentAccount.title");
  expect((await delivery.getFeatureState("relay")).partner).toBeNull();
});

test("acceptance check 8: a job accepted in airplane mode arrives after the reconnect", async ({
  openPhone
}) => {
  const { delivery, nav } = await openPairedPhones(openPhone);
  await delivery.simulate("setState", { isOnline: false });
  const [order] = await delivery.acceptOffer("baemin");
  await expect
    .poll(async () => (await delivery.getFeatureState("relay")).updates.at(-1)?.shouldOpenGuidance)
    .toBe(true);
  await delivery.simulate("openApp", "gotjang");
  await expectText(delivery, "pairing:transfer.queued.title");

  await delivery.simulate("setState", { isOnline: true });

  await expectGuidanceTo(nav, order.pickup, { timeout: RECONNECT_TIMEOUT_MS });
  await expectText(delivery, "pairing:transfer.delivered.title");
});

test("after a backlog the navigation phone opens only the current leg", async ({ openPhone }) => {
  const { delivery, nav } = await openPairedPhones(openPhone);
  await nav.simulate("setState", { isOnline: false });
  const [order] = await delivery.acceptOffer("baemin");
  const expectSentLeg = (leg) =>
    expect
      .poll(async () => (await delivery.getFeatureState("relay")).updates.at(-1))
      .toMatchObject({ stop: { leg }, shouldOpenGuidance: true, isSent: true });
  await expectSentLeg("pickup");
  await delivery.simulate("baemin.completePickup");
  await expectSentLeg("delivery");

  await nav.simulate("setState", { isOnline: true });

  await expect.poll(async () => (await delivery.getFeatureState("relay")).updates).toEqual([]);
  await expectGuidanceTo(nav, order.delivery);
});

test("deleting the account sends the other phone to sign-in", async ({ openPhone }) => {
  const { delivery, nav } = await openPairedPhones(openPhone);
  await delivery.navigate("/settings");
  const deleteButton = delivery.getButton("account:actions.deleteAccount.label");

  await deleteButton.click();
  await delivery.page.getByRole("dialog").locator(deleteButton).click();

  await expectText(delivery, "account:actions.deleteAccount.done");
  await expectText(nav, "account:signIn.body.expired");
});
