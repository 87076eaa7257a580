import { expect } from "@playwright/test";

import { captureState } from "../support/capture-state";
import { startDrag } from "../support/overlay-actions";

const OPTIONS = { path: "/stickers" };

function addApps(phone) {
  return phone.evaluate(({ runtime: { overlays } }) => {
    overlays.addAppSticker({ packageName: "com.example.music", label: "음악" });
    overlays.addAppSticker({ packageName: "com.example.weather", label: "날씨" });
    return overlays.refreshInstalledApps();
  });
}

async function searchApps(phone, query) {
  await addApps(phone);
  await phone.getButton("stickers:addApp").click();
  await phone.page.getByLabel(phone.t("stickers:picker.search")).fill(query);
}

captureState("stickers/list", OPTIONS, async (phone) => {
  await phone.simulate("openApp", "baemin");
  await expect(phone.page.getByTestId("overlay-sticker:baemin_toggle")).toContainText("ON");
  await phone.simulate("openApp", "gotjang");
  await phone.page.getByRole("switch", { name: phone.t("stickers:title.coupang_toggle") }).click();
});

captureState("stickers/dragging", {
  ...OPTIONS,
  async beforeCapture(page) {
    await page.mouse.up();
    await page.waitForTimeout(500);
    const handle = page.getByTestId("sticker-handle-scan");
    await startDrag(handle, { y: (await handle.boundingBox()).y + 56 });
  }
});

captureState("stickers/reorder-buttons", OPTIONS, (phone) =>
  phone.getButton("stickers:reorder.start").click()
);

captureState("stickers/picker", OPTIONS, (phone) => searchApps(phone, ""));
captureState("stickers/picker-search", OPTIONS, (phone) => searchApps(phone, "카카오"));
captureState("stickers/picker-no-match", OPTIONS, (phone) => searchApps(phone, "라디오"));

const scrollToEnd = (page) =>
  page
    .getByRole("switch")
    .last()
    .evaluate((node) => node.scrollIntoView());

captureState("stickers/uninstalled", { ...OPTIONS, beforeCapture: scrollToEnd }, async (phone) => {
  await phone.simulate("setAppInstalled", "com.example.weather", false);
  await addApps(phone);
});

captureState("stickers/grey", { ...OPTIONS, state: { accessibility: "off" } });
captureState("stickers/paused", { ...OPTIONS, settings: { isAssistantEnabled: false } });
