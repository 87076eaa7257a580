import { randomUUID } from "node:crypto";

import { test as baseTest, expect } from "@playwright/test";

import { createBrowserPhone } from "./create-browser-phone";
import { APP_URL } from "./environment";

export const PHONE_SIZE = { width: 390, height: 844 };

const DEVICE_NAMES = ["Galaxy S25", "Galaxy A36", "Pixel 9"];

// Chromium itself logs every 4xx response, which the app expects and handles.
const CLIENT_ERROR_LOG = /^Failed to load resource: the server responded with a status of 4/;

function collectConsoleErrors(page, consoleErrors) {
  page.on("pageerror", (error) => consoleErrors.push(error.stack ?? error.message));
  page.on("console", (message) => {
    const isError = message.type() === "error" && !CLIENT_ERROR_LOG.test(message.text());
    if (isError) consoleErrors.push(message.text());
  });
}

/** Keeps an edit during the test from reloading a page that Metro serves. */
function ignoreHotReloads(context) {
  const { host } = new URL(APP_URL);
  return context.routeWebSocket(
    (url) => url.host === host,
    () => {}
  );
}

export const test = baseTest.extend({
  /** Errors of every phone. The test fails unless this is empty when it ends. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  consoleErrors: async ({}, provide) => {
    const consoleErrors = [];
    await provide(consoleErrors);
    expect(consoleErrors, "console errors").toEqual([]);
  },

  /**
   * `openPhone(options)` opens a phone with its own storage. The phones of one test share a new
   * premium account. dev/README.md lists the options.
   */
  openPhone: async ({ browser, consoleErrors }, provide, testInfo) => {
    const testLogin = `rider-${randomUUID()}`;
    const contexts = [];

    async function openPhone({
      path = "/",
      language = "ko",
      viewport = PHONE_SIZE,
      ...startOptions
    } = {}) {
      const deviceName = DEVICE_NAMES[contexts.length % DEVICE_NAMES.length];
      const state = { testLogin, deviceName, ...startOptions.state };
      const context = await browser.newContext({
        viewport,
        locale: language,
        timezoneId: "Asia/Seoul"
      });
      contexts.push(context);
      await ignoreHotReloads(context);
      await context.addInitScript(
        (options) => {
          window.gotjangStartOptions = options;
        },
        { ...startOptions, state }
      );
      const page = await context.newPage();
      collectConsoleErrors(page, consoleErrors);
      const phone = createBrowserPhone(page, language);
      await phone.open(path);
      return phone;
    }

    await provide(openPhone);

    if (testInfo.status !== testInfo.expectedStatus) {
      for (const [index, page] of contexts.flatMap((context) => context.pages()).entries()) {
        await page.screenshot({ path: testInfo.outputPath(`phone-${index + 1}.png`) });
      }
    }
    await Promise.all(contexts.map((context) => context.close()));
  }
});

export { expect };
