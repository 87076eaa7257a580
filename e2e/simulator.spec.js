import { expect, test } from "./support/test";

const WIDE_WINDOW = { width: 1280, height: 800 };

async function openWorkbench(openPhone, options) {
  const phone = await openPhone({ viewport: WIDE_WINDOW, ...options });
  return { ...phone, frame: phone.page.frameLocator("iframe") };
}

async function clickOtherAction({ page, t }, actionName) {
  await page.getByRole("tab", { name: t("simulator:tab.other") }).click();
  await page.getByRole("button", { name: t(`simulator:action.${actionName}.title`) }).click();
}

test("two clicks open guidance on a first start in a wide window", async ({ openPhone }) => {
  const { frame, getButton, t } = await openWorkbench(openPhone, { isOnboarded: false });

  await getButton("simulator:quickStart.skipAndSend").click();
  await frame.getByRole("button", { name: "배차수락" }).click();

  await expect(frame.getByRole("application", { name: "카카오내비" })).toBeVisible();
  await frame.getByRole("button", { name: t("simulator:app.gotjang"), exact: true }).click();
  await expect(frame.getByRole("button", { name: t("common:completeLeg.pickup") })).toBeVisible();
});

test("the second phone has its own storage", async ({ openPhone }) => {
  const phone = await openWorkbench(openPhone, { isOnboarded: false });
  await phone.getButton("simulator:quickStart.skipAndSend").click();

  const secondPagePromise = phone.page.context().waitForEvent("page");
  await clickOtherAction(phone, "openSecondPhone");
  const secondPage = await secondPagePromise;

  const skipLabel = phone.t("simulator:quickStart.skipAndSend");
  await expect(secondPage.getByRole("button", { name: skipLabel })).toBeVisible({
    timeout: 60_000
  });
  await phone.open();
  await expect(phone.getButton("simulator:quickStart.send")).toBeVisible();
});

test("demo data appears on Home", async ({ openPhone }) => {
  const time = Date.parse("2026-10-14T18:00:00+09:00");
  const phone = await openWorkbench(openPhone, { time });

  await clickOtherAction(phone, "addDemoData");

  await expect(phone.frame.getByText("7건")).toBeVisible({ timeout: 60_000 });
});

test("a reset returns to Onboarding", async ({ openPhone }) => {
  const phone = await openWorkbench(openPhone, { isOnboarded: false });
  await phone.getButton("simulator:quickStart.skipAndSend").click();

  await clickOtherAction(phone, "reinstall");

  const startButton = phone.frame.getByRole("button", { name: phone.t("onboarding:safety.start") });
  await expect(startButton).toBeVisible({ timeout: 60_000 });
});
