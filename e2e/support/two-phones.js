import { expect } from "@playwright/test";

/** Opens a phone with the options of `openPhone` and signs in without the screen. */
export async function openSignedInPhone(openPhone, options) {
  const phone = await openPhone(options);
  await signIn(phone);
  return phone;
}

export async function signIn(phone) {
  expect(await phone.evaluate(({ runtime }) => runtime.account.signIn())).toBe("signedIn");
}

/** Pairs two signed-in phones without the screen, and waits until both are connected. */
export async function pairPhones(delivery, nav) {
  await delivery.evaluate(({ runtime }) => runtime.relay.requestCode());
  const { code } = (await delivery.getFeatureState("relay")).pairingCode;
  await nav.evaluate(({ runtime }, value) => runtime.relay.joinPairing(value), code);
  for (const phone of [delivery, nav]) {
    await expect
      .poll(() => phone.getFeatureState("relay"))
      .toMatchObject({ connectionStatus: "connected", partner: { isConnected: true } });
  }
}

/** Returns the code that the Pairing screen shows. */
export async function readCode({ page, t }) {
  const name = t("pairing:code.label", { digits: "" }).trim();
  return (await page.getByRole("img", { name }).innerText()).replace(/\s/g, "");
}

export async function enterCode({ page, t }, code) {
  await page.getByRole("tab", { name: t("pairing:role.nav") }).click();
  await page.getByLabel(t("pairing:entry.label")).fill(code);
}
