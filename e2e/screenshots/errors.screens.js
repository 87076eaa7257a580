import { expect } from "@playwright/test";

import { captureState, SCREENSHOT_TIME } from "../support/capture-state";

const withDemoData = { time: SCREENSHOT_TIME, hasDemoData: true };
const withError = { ...withDemoData, isErrorExpected: true };
const PATHS_BY_STATE_PREFIX = {
  "history/list": "/history",
  "history/job": "/job",
  "privacy/summary": "/privacy"
};

for (const [prefix, path] of Object.entries(PATHS_BY_STATE_PREFIX)) {
  captureState(`${prefix}-loading`, withDemoData, async (phone) => {
    await phone.evaluate(({ runtime: { jobs } }) => {
      jobs.listWorkDays = jobs.summarizeStoredAddresses = () => new Promise(() => {});
    });
    await phone.navigate(path);
    await expect(phone.page.getByText(phone.t("common:loading"))).toBeVisible();
  });

  captureState(`${prefix}-load-failed`, withError, async (phone) => {
    await phone.simulate("setState", { areStorageReadsFailing: true });
    await phone.navigate(path);
    await expect(phone.getButton("common:action.retry")).toBeVisible();
  });
}

captureState("home/render-error", withError, async (phone) => {
  // Settings shows `appVersion`, and React cannot render an object.
  await phone.evaluate(({ runtime }) => {
    runtime.services.config.appVersion = {};
  });
  await phone.navigate("/settings");
  await expect(phone.getButton("common:action.retry")).toBeVisible();
});
