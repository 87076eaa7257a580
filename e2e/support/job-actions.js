import { expect } from "@playwright/test";

/** Waits for launch number `launchCount`, then returns to Gotjang. */
export async function returnFromGuidance(phone, launchCount = 1) {
  await expect.poll(() => phone.getRecords("openedUrls")).toHaveLength(launchCount);
  await phone.simulate("openApp", "gotjang");
}

export async function startPickupLeg(phone) {
  await phone.acceptOffer("baemin");
  await returnFromGuidance(phone);
}

export async function startDeliveryLeg(phone) {
  await phone.acceptOffer("baemin");
  await expect.poll(() => phone.getRecords("openedUrls")).toHaveLength(1);
  await phone.simulate("baemin.completePickup");
  await returnFromGuidance(phone, 2);
}

/** Presses the list row whose title is the message `messageKey`. */
export function pressRow({ page, t }, messageKey) {
  return page.getByRole("button", { name: t(messageKey) }).click();
}

export async function openJobMenuItem(phone, messageKey) {
  await phone.getButton("home:menu.title").click();
  await pressRow(phone, messageKey);
}

export function openFirstJobDetail({ page }) {
  return page
    .getByRole("button", { name: /^\d\d:\d\d · / })
    .first()
    .click();
}
