import { expect } from "@playwright/test";

import { formatRoadAddress } from "../../dev/simulator/orders";
import { AGENCY_ORDERS } from "../../dev/simulator/screens/build-agency-screen";
import { createStoredJobs } from "../../dev/testing/stored-jobs";
import { captureState, SCREENSHOT_TIME } from "../support/capture-state";
import {
  getOverlay,
  startGuidance,
  switchToApp,
  tapOverlayButton,
  tapSticker
} from "../support/overlay-actions";

const OPTIONS = {
  time: SCREENSHOT_TIME,
  settings: { navApp: "tmap", motorcycleNoticeApps: ["tmap"] }
};

async function openPanel(phone, app, stickerId) {
  await switchToApp(phone, app);
  await tapSticker(phone, stickerId);
  await expect(getOverlay(phone, stickerId)).toBeVisible();
}

captureState("overlays/job-bar", OPTIONS, async (phone) => {
  await phone.simulate("coupang.update", { isDispatchOn: false });
  await switchToApp(phone, "coupang");
  await expect(getOverlay(phone, "sticker:coupang_toggle")).toContainText("OFF");
  await phone.evaluate(({ runtime: { overlays } }) => {
    overlays.addAppSticker({ packageName: "com.example.music", label: "음악" });
    return overlays.refreshInstalledApps();
  });
  await startGuidance(phone);
});

captureState("overlays/job-bar-undo", OPTIONS, async (phone) => {
  await phone.acceptOffer("baemin");
  await phone.acceptOffer("coupang");
  await switchToApp(phone, "tmap");
  await tapOverlayButton(phone, "job-bar", "픽업 완료");
  await phone.skipTime(2000);
  await tapOverlayButton(phone, "job-bar", "전달 완료");
  await expect(getOverlay(phone, "job-bar")).toContainText("되돌리기");
});

captureState("overlays/job-bar-moved", OPTIONS, async (phone) => {
  await startGuidance(phone);
  await phone.simulate("dragOverlay", "job-bar", { x: 8, y: 260 });
});

captureState("overlays/grey", { ...OPTIONS, state: { accessibility: "off" } }, (phone) =>
  switchToApp(phone, "baemin")
);

// 75 jobs from 15:05, which is in the same work day in Seoul and in UTC.
const storedValues = createStoredJobs({
  time: Date.parse("2026-10-15T15:05:00+09:00"),
  dayCount: 1,
  jobsPerDay: 75
});
const eveningTime = Date.parse("2026-10-14T21:20:00+09:00");
captureState("overlays/history", { ...OPTIONS, time: eveningTime, storedValues }, async (phone) => {
  await openPanel(phone, "tmap", "history");
  await expect(getOverlay(phone, "history")).toContainText("오늘 받은 주소150");
});
captureState("overlays/history-empty", OPTIONS, (phone) => openPanel(phone, "tmap", "history"));
captureState("overlays/volume", OPTIONS, (phone) => openPanel(phone, "tmap", "volume"));

/** A change of size closes a scan, so each picture scans again. */
function captureScan(name, content, selectedBuilding) {
  async function scan(page) {
    const phone = { page };
    if (await getOverlay(phone, "scan").isVisible()) {
      await tapOverlayButton(phone, "scan", /^(닫기|Close)$/);
    }
    await tapSticker(phone, "scan");
    await expect(getOverlay(phone, "scan")).toBeVisible();
    if (selectedBuilding)
      await tapOverlayButton(phone, "scan", formatRoadAddress(selectedBuilding));
  }
  const beforeCapture = (page) => expect(() => scan(page)).toPass();
  captureState(name, { ...OPTIONS, state: { agency: { content } }, beforeCapture }, (phone) =>
    switchToApp(phone, "agency")
  );
}

captureScan("overlays/scan-several", "several");
captureScan("overlays/scan-selected", "several", AGENCY_ORDERS[1].delivery);
captureScan("overlays/scan-one", "one");
captureScan("overlays/scan-none", "none");

captureState("overlays/notice", { ...OPTIONS, isSetUpPerLanguage: true }, async (phone) => {
  await phone.simulate("baemin.update", { isDispatchControlHidden: true });
  await switchToApp(phone, "tmap");
  await tapSticker(phone, "baemin_toggle");
  await expect(getOverlay(phone, "notice")).toBeVisible({ timeout: 10_000 });
});

captureState("overlays/notice-action", OPTIONS, async (phone) => {
  const order = await startGuidance(phone);
  await phone.simulate("baemin.completePickup");
  await expect(getOverlay(phone, "job-bar")).toContainText("전달 완료");
  await phone.simulate("moveTo", order.delivery);
  await expect(async () => {
    await phone.skipTime(5000);
    await expect(getOverlay(phone, "notice")).toBeVisible({ timeout: 500 });
  }).toPass();
});
