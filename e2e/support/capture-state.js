import path from "node:path";

import { expect, PHONE_SIZE, test } from "./test";

export const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots");
const LANGUAGES = ["ko", "en"];
const SIZES = [PHONE_SIZE, { width: 320, height: 640 }];
/** Longer than the app's slowest transition. */
const TRANSITION_DURATION_MS = 350;
const HIDE_SIMULATOR_BUTTONS = '[data-testid="simulator-button"] { visibility: hidden; }';

/** Wednesday 14 October 2026, 12:41 in Seoul. */
export const SCREENSHOT_TIME = Date.parse("2026-10-14T12:41:00+09:00");

async function captureSizes({ page }, name, language, beforeCapture) {
  for (const size of SIZES) {
    await page.setViewportSize(size);
    await page.evaluate(() => document.fonts.ready);
    await beforeCapture?.(page);
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.${language}.${size.width}.png`),
      style: name.startsWith("simulator/") ? undefined : HIDE_SIMULATOR_BUTTONS
    });
  }
}

/**
 * Registers a state for `npm run screenshots`.
 * @param {string} name "area/state", which is also the path of its files.
 * @param {object} [options] Those of `openPhone`, and:
 * @param {boolean} [options.isSetUpPerLanguage] For text that a language change leaves as it is.
 * @param {boolean} [options.isErrorExpected] The state must log a console error.
 * @param {(page: object) => Promise<unknown>} [options.beforeCapture] Runs after each resize.
 * @param {(phone: object, fixtures: { openPhone: Function }) => Promise<unknown>} [setUp] May
 *   return another phone, which is then the one captured.
 */
export function captureState(
  name,
  { isSetUpPerLanguage, isErrorExpected, beforeCapture, ...options } = {},
  setUp
) {
  const languageGroups = isSetUpPerLanguage ? LANGUAGES.map((code) => [code]) : [LANGUAGES];
  for (const languages of languageGroups) {
    test(`${name} (${languages.join(", ")})`, async ({ openPhone, consoleErrors }) => {
      const openedPhone = await openPhone({ language: languages[0], ...options });
      const result = await setUp?.(openedPhone, { openPhone });
      const phone = result?.page && result.simulate ? result : openedPhone;
      await phone.page.mouse.move(0, 0);
      // Notices and countdowns stay as they are until the last picture.
      await phone.evaluate(({ clock }) => clock.pause());
      for (const [index, language] of languages.entries()) {
        if (index > 0) await changeLanguage(phone, language);
        await captureSizes(phone, name, language, beforeCapture);
      }
      if (isErrorExpected) expect(consoleErrors.splice(0)).not.toEqual([]);
    });
  }
}

function changeLanguage(phone, language) {
  return phone.evaluate(({ runtime }, code) => {
    runtime.settings.updateSettings({ language: code });
  }, language);
}
