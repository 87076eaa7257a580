import { expect } from "@playwright/test";

import { openSignedInPhone } from "./two-phones";

/** Opens the Auto-Accept screen of a premium rider on the tab of `app`. */
export async function openAutoAccept(openPhone, app, options) {
  const phone = await openSignedInPhone(openPhone, options);
  await phone.navigate("/auto-accept");
  await phone.page.getByRole("tab", { name: phone.t(`common:deliveryApp.${app}`) }).click();
  return phone;
}

/** `rangeName` is "single" or "bundle". */
export async function fillRange({ page, t }, rangeName, minText, maxText) {
  const title = t(`autoAccept:range.${rangeName}`);
  await page.getByLabel(t("autoAccept:range.min", { title })).fill(minText);
  await page.getByLabel(t("autoAccept:range.max", { title })).fill(maxText);
}

/** `option` is "enabled" or "autoReject". */
export function tapOption({ page, t }, option) {
  return page.getByRole("switch", { name: t(`autoAccept:options.${option}.title`) }).click();
}

/** Turns `options` on with a single range of 3,000 to 6,000, and saves. */
export async function saveRule(phone, options) {
  for (const option of options) {
    await tapOption(phone, option);
    await phone.getButton("autoAccept:turnOn").click();
    await expect(phone.getButton("autoAccept:turnOn")).toBeHidden();
  }
  await fillRange(phone, "single", "3,000", "6000원");
  await phone.getButton("common:action.save").click();
  await expect(phone.page.getByText(phone.t("autoAccept:notices.saved"))).toBeVisible();
}

export async function waitForDecision(phone, result) {
  const getLastResult = ({ runtime }) =>
    runtime.autoAccept.decisionStore.getState().decisions[0]?.result;
  await expect.poll(() => phone.evaluate(getLastResult)).toBe(result);
}
