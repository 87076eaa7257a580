import { expect } from "@playwright/test";
import { millisecondsInMinute } from "date-fns/constants";

import { captureState } from "../support/capture-state";
import { enterCode, openSignedInPhone, pairPhones, readCode, signIn } from "../support/two-phones";

const WRONG_CODE = "482917";
const onPairingScreen = { path: "/pairing" };

function waitForText({ page, t }, messageKey) {
  return expect(page.getByText(t(messageKey)).filter({ visible: true })).toBeVisible();
}

/** Registers a state of a signed-in phone on the Pairing screen. */
function captureSignedInState(name, setUp, options) {
  captureState(`pairing/${name}`, { ...onPairingScreen, ...options }, async (phone, fixtures) => {
    await signIn(phone);
    await setUp(phone, fixtures);
  });
}

/** Registers a state of the delivery phone, or of the phone that `setUp` returns. */
function capturePairedState(name, options, setUp) {
  captureState(`pairing/${name}`, options, async (delivery, { openPhone }) => {
    await signIn(delivery);
    const nav = await openSignedInPhone(openPhone);
    await pairPhones(delivery, nav);
    return setUp?.({ delivery, nav });
  });
}

async function acceptOfferAndOpenHome(delivery, expectedMessageKey) {
  await delivery.acceptOffer("baemin");
  await expect
    .poll(async () => (await delivery.getFeatureState("jobs")).jobs[0]?.addressUses)
    .toHaveLength(1);
  await delivery.simulate("openApp", "gotjang");
  await waitForText(delivery, expectedMessageKey);
}

const goOffline = (phone) => phone.simulate("setState", { isOnline: false });

captureState("pairing/sign-in-required", onPairingScreen);
captureState(
  "pairing/premium-required",
  { ...onPairingScreen, state: { billingMode: "free" } },
  signIn
);

captureSignedInState("code", readCode);

captureSignedInState("code-expired", async (phone) => {
  await readCode(phone);
  await phone.skipTime(5 * millisecondsInMinute);
  await waitForText(phone, "pairing:code.expiredHeading");
});

captureState("pairing/code-offline", {}, async (phone) => {
  await signIn(phone);
  await goOffline(phone);
  await phone.navigate("/pairing");
  await waitForText(phone, "pairing:failure.offline.title");
});

captureSignedInState("entry", (phone) => enterCode(phone, "482"));

captureSignedInState("wrong-code", async (phone) => {
  await enterCode(phone, WRONG_CODE);
  await waitForText(phone, "pairing:failure.wrongCode.title");
});

captureSignedInState("locked", async (phone) => {
  for (let attempt = 0; attempt < 4; attempt += 1) {
    await phone.evaluate(({ runtime }, code) => runtime.relay.joinPairing(code), WRONG_CODE);
  }
  await enterCode(phone, WRONG_CODE);
  await waitForText(phone, "pairing:entry.lockedHeading");
});

captureSignedInState("different-account", async (phone, { openPhone }) => {
  const state = { testLogin: "rider-b" };
  const otherPhone = await openSignedInPhone(openPhone, { ...onPairingScreen, state });
  await enterCode(phone, await readCode(otherPhone));
  await waitForText(phone, "pairing:failure.differentAccount.title");
});

capturePairedState("paired", onPairingScreen);

capturePairedState("partner-offline", onPairingScreen, async ({ delivery, nav }) => {
  await goOffline(nav);
  await waitForText(delivery, "pairing:link.partnerOffline");
});

capturePairedState("unpair", onPairingScreen, ({ delivery }) =>
  delivery.getButton("pairing:paired.unpair").click()
);

capturePairedState("replace", onPairingScreen, async ({ delivery }) => {
  await delivery.getButton("pairing:paired.replace").click();
  await readCode(delivery);
});

capturePairedState("home-delivered", {}, ({ delivery }) =>
  acceptOfferAndOpenHome(delivery, "pairing:transfer.delivered.title")
);

capturePairedState("home-sent", {}, async ({ delivery, nav }) => {
  await goOffline(nav);
  await acceptOfferAndOpenHome(delivery, "pairing:transfer.sent.title");
});

capturePairedState("home-queued", {}, async ({ delivery }) => {
  await goOffline(delivery);
  await acceptOfferAndOpenHome(delivery, "pairing:transfer.queued.title");
});

captureState("pairing/navigation-phone-unpaired", { settings: { phoneMode: "dual_nav" } });

capturePairedState("navigation-phone-waiting", {}, ({ nav }) => nav);

capturePairedState("navigation-phone-stop", {}, async ({ delivery, nav }) => {
  await delivery.acceptOffer("baemin");
  await expect.poll(() => nav.getRecords("openedUrls")).toHaveLength(1);
  await nav.simulate("openApp", "gotjang");
  return nav;
});
