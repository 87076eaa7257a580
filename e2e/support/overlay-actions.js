import { expect } from "@playwright/test";

export function getOverlay({ page }, overlayId) {
  return page.getByTestId(`overlay-${overlayId}`);
}

export function tapSticker(phone, stickerId) {
  return getOverlay(phone, `sticker:${stickerId}`).click();
}

/** Taps the button of an overlay whose name contains `name`. */
export function tapOverlayButton(phone, overlayId, name) {
  return getOverlay(phone, overlayId).getByRole("button", { name }).last().click();
}

/** `app` is a simulator app ID or a package name. */
export async function switchToApp(phone, app) {
  await phone.simulate("openApp", app);
  await expect(getOverlay(phone, "sticker:volume")).toBeVisible();
}

/** Accepts an offer and waits until guidance is in front. Resolves to the order. */
export async function startGuidance(phone, app = "baemin") {
  const [order] = await phone.acceptOffer(app);
  await expect(getOverlay(phone, "job-bar")).toBeVisible();
  return order;
}

/** A sortable list measures, lifts and reorders its rows on later frames, with no DOM signal. */
const DRAG_STEP_DURATION_MS = 400;

/** Presses the center of `locator` and moves the pointer to `target`, without releasing it. */
export async function startDrag(locator, target) {
  const page = locator.page();
  const { mouse } = page;
  await page.waitForTimeout(DRAG_STEP_DURATION_MS);
  const { x, y, width, height } = await locator.boundingBox();
  await mouse.move(x + width / 2, y + height / 2);
  await mouse.down();
  await page.waitForTimeout(DRAG_STEP_DURATION_MS);
  await mouse.move(target.x ?? x + width / 2, target.y, { steps: 12 });
  await page.waitForTimeout(DRAG_STEP_DURATION_MS);
}

export async function dragTo(locator, target) {
  await startDrag(locator, target);
  await locator.page().mouse.up();
}
