import { getPackageName } from "../simulator/apps/app-catalog";
import { startTestPhone } from "./start-test-phone";

/** Starts a phone with `app` in front, so that overlays are on screen. */
export async function startPhoneInApp(app, options) {
  const phone = await startTestPhone(options);
  await switchToApp(phone, app);
  return phone;
}

export function switchToApp(phone, app) {
  return phone.perform(() => phone.simulator.openApp(app));
}

export function isAppInFront({ simulator }, app) {
  return simulator.getState().foregroundPackage === getPackageName(app);
}

export function getOverlay({ simulator }, overlayId) {
  return simulator.getState().overlays[overlayId] ?? null;
}

export function listOverlayIds({ simulator }) {
  return Object.keys(simulator.getState().overlays);
}

/** Returns `element` and its descendants in preorder. */
export function listElements(element) {
  return [element, ...(element.children ?? []).flatMap(listElements)];
}

export function listOverlayTexts(phone, overlayId) {
  return listElements(getOverlay(phone, overlayId).root).flatMap(({ text }) => text ?? []);
}

export function tapSticker(phone, stickerId, durationMs) {
  const press = () => phone.simulator.pressOverlay(`sticker:${stickerId}`, "activate");
  return phone.perform(press, durationMs);
}

/** Taps the innermost button of the overlay that shows `text` or has it as its label. */
export function tapOverlay(phone, overlayId, text, durationMs) {
  const hasText = (element) => element.text === text || element.accessibilityLabel === text;
  const button = listElements(getOverlay(phone, overlayId).root).findLast(
    (element) => element.pressId && listElements(element).some(hasText)
  );
  if (!button) throw new Error(`Overlay "${overlayId}" has no button with the text "${text}"`);
  return phone.perform(() => phone.simulator.pressOverlay(overlayId, button.pressId), durationMs);
}

/** Rectangles are `{ x, y, width, height }`. */
export function areOverlapping(first, second) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

/** The rectangle of an overlay whose root has a fixed size. */
export function getOverlayRectangle(phone, overlayId) {
  const { x, y, root } = getOverlay(phone, overlayId);
  return { x, y, width: root.width, height: root.height ?? root.minHeight };
}

export function rotateDisplay({ simulator, perform }) {
  const { display } = simulator.getState();
  return perform(() =>
    simulator.setState({ display: { ...display, width: display.height, height: display.width } })
  );
}
