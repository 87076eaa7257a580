import { captureState, SCREENSHOT_TIME } from "../support/capture-state";
import { pressRow } from "../support/job-actions";

const withDemoData = { time: SCREENSHOT_TIME, hasDemoData: true };
const onSettings = { ...withDemoData, path: "/settings" };
const onPrivacy = { ...withDemoData, path: "/privacy" };

async function scrollToEnd(page) {
  await page.mouse.move(160, 320);
  await page.mouse.wheel(0, 5000);
}

captureState("settings/top", onSettings);
captureState("settings/end", { ...onSettings, beforeCapture: scrollToEnd });
for (const [name, setting] of Object.entries({
  "navigation-app": "navApp",
  vehicle: "vehicle",
  "phone-mode": "phoneMode",
  language: "language"
})) {
  captureState(`settings/${name}`, onSettings, (phone) =>
    pressRow(phone, `settings:${setting}.title`)
  );
}

captureState("settings/work-day-start", onSettings, (phone) =>
  pressRow(phone, "ledger:settings.workDayStartHour")
);

captureState("privacy/top", onPrivacy);
captureState("privacy/end", { ...onPrivacy, beforeCapture: scrollToEnd });
for (const scope of ["addresses", "everything"]) {
  captureState(`privacy/delete-${scope}`, onPrivacy, (phone) =>
    pressRow(phone, `privacy:deletion.${scope}.title`)
  );
}
