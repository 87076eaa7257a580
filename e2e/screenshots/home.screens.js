import { expect } from "@playwright/test";

import { captureState, SCREENSHOT_TIME } from "../support/capture-state";
import {
  openJobMenuItem,
  returnFromGuidance,
  startDeliveryLeg,
  startPickupLeg
} from "../support/job-actions";

function captureHome(name, options, setUp) {
  captureState(`home/${name}`, { time: SCREENSHOT_TIME, hasDemoData: true, ...options }, setUp);
}

function captureJob(name, setUp) {
  captureHome(name, {}, async (phone) => {
    await startPickupLeg(phone);
    await setUp?.(phone);
  });
}

function waitForJobs(phone, isExpected) {
  return expect
    .poll(async () => isExpected(await phone.getFeatureState("jobs")), { timeout: 20_000 })
    .toBeTruthy();
}

captureHome("waiting", { hasDemoData: false });
captureHome("paused", { settings: { isAssistantEnabled: false } });
captureHome("accessibility-off", { state: { accessibility: "off" } });
captureHome("accessibility-disconnected", { state: { accessibility: "disconnected" } });
captureHome("overlay-off", { state: { canDrawOverlays: false } });
captureHome("location-off", { state: { locationPermission: "denied" } });

captureJob("pickup");
captureHome("delivery", {}, startDeliveryLeg);

captureHome("address-pending", {}, async (phone) => {
  await phone.acceptOffer("insung");
  await waitForJobs(phone, (jobs) => jobs.activeJobId);
  await phone.simulate("openApp", "gotjang");
});

captureHome("address-not-found", {}, async (phone) => {
  await phone.simulate("baemin.update", { isLayoutBroken: true });
  await phone.acceptOffer("baemin");
  await waitForJobs(phone, (jobs) => jobs.addressNotFoundJobId);
  await phone.simulate("openApp", "gotjang");
});

captureHome("several-jobs", {}, async (phone) => {
  await startPickupLeg(phone);
  await phone.acceptOffer("coupang");
  await waitForJobs(
    phone,
    ({ jobs }) => jobs.at(-1).state === "to_pickup" && jobs.at(-1).sourceApp === "coupang"
  );
  await returnFromGuidance(phone);
});

captureHome("finished", {}, async (phone) => {
  await startDeliveryLeg(phone);
  await phone.getButton("common:completeLeg.delivery").click();
});

captureJob("menu", (phone) => phone.getButton("home:menu.title").click());
captureJob("cancel", (phone) => openJobMenuItem(phone, "home:menu.cancel"));
captureJob("edit-address", (phone) => openJobMenuItem(phone, "home:addressForm.title.pickup"));
captureJob("invalid-address", async (phone) => {
  await openJobMenuItem(phone, "home:addressForm.title.delivery");
  await phone.page.getByRole("textbox").fill("선릉역 근처");
  await phone.getButton("common:action.save").click();
});

captureHome("navigation-app-picker", {}, async (phone) => {
  await phone.simulate("setAppInstalled", "kakaonavi", false);
  await phone.acceptOffer("baemin");
  await expect(phone.page.getByText(phone.t("home:blockedStop.title"))).toBeVisible();
});
