import { expect } from "@playwright/test";

import { createI18n } from "@/i18n/create-i18n";

import { en } from "../../dev/preview/messages/en";
import { ko } from "../../dev/preview/messages/ko";

/** Drives the preview in `page`. `language` selects the messages of `t`. */
export function createBrowserPhone(page, language) {
  const i18n = createI18n(language);
  i18n.addResourceBundle("ko", "simulator", ko).addResourceBundle("en", "simulator", en);

  /** Runs `pageFunction({ simulator, runtime, clock, router }, argument)` in the page. */
  async function evaluate(pageFunction, argument) {
    const phoneHandle = await page.evaluateHandle(() => (window.frames[0] ?? window).gotjang);
    return phoneHandle.evaluate(pageFunction, argument);
  }

  async function waitUntilStarted() {
    await page.waitForFunction(
      () => {
        // In a wide window the phone is the page's only frame.
        const { gotjang, document } = window.frames[0] ?? window;
        const isStarted = gotjang?.runtime.lifecycleStore.getState().isStarted;
        return isStarted && document.getElementById("root").textContent !== "";
      },
      undefined,
      { timeout: 60_000 }
    );
  }

  async function open(path = "/") {
    await page.goto(path);
    await waitUntilStarted();
  }

  /** Calls a simulator function by its path, such as "openApp" or "baemin.showOffer". */
  function simulate(functionPath, ...functionArguments) {
    return evaluate(
      ({ simulator }, [keys, values]) =>
        keys.reduce((object, key) => object[key], simulator)(...values),
      [functionPath.split("."), functionArguments]
    );
  }

  /** Shows an offer, taps its accept button and waits until the delivery app has the job. */
  async function acceptOffer(app, offerOptions) {
    const orders = await simulate(`${app}.showOffer`, offerOptions);
    await page.getByRole("button", { name: /^(배차수락|\d건 모두 수락|주문 수락|확정)/ }).click();
    await expect.poll(async () => (await simulate(`${app}.getState`)).offer).toBeNull();
    return orders;
  }

  return {
    page,
    t: i18n.t,
    evaluate,
    simulate,
    acceptOffer,
    open,
    navigate: (path) => evaluate(({ router }, href) => router.navigate(href), path),
    getButton: (messageKey, params) =>
      page.getByRole("button", { name: i18n.t(messageKey, params), exact: true }),
    getRecords: (name) => evaluate(({ simulator }, key) => simulator.records[key], name),
    getFeatureState: (name) => evaluate(({ runtime }, key) => runtime[key].store.getState(), name),
    skipTime: (durationMs) => evaluate(({ clock }, value) => clock.skip(value), durationMs)
  };
}
