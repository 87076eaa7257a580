import { NAVIGATION_APP_PACKAGES } from "@/guidance/navigation-apps";

import { captureState } from "../support/capture-state";
import { pressRow } from "../support/job-actions";

const hasConsent = { hasAccessibilityConsent: true };

function captureStep(name, step, options, setUp) {
  captureState(
    `onboarding/${name}`,
    { isOnboarded: false, path: `/onboarding/${step}`, ...options },
    setUp
  );
}

function capturePermissions(name, options, setUp) {
  captureState(`permissions/${name}`, { path: "/permissions", ...options }, setUp);
}

captureStep("safety", "");
captureStep("disclosure", "disclosure");
captureStep("declined", "disclosure", {}, (phone) =>
  phone.getButton("onboarding:disclosure.decline").click()
);
captureStep("accessibility", "permissions", { settings: hasConsent });
captureStep("restricted-settings", "permissions", { settings: hasConsent }, (phone) =>
  pressRow(phone, "onboarding:help.restricted.title")
);
captureStep("overlay", "permissions", {
  settings: hasConsent,
  state: { accessibility: "connected" }
});
captureStep("navigation", "navigation");
captureStep("navigation-not-installed", "navigation", {
  state: { installedPackages: NAVIGATION_APP_PACKAGES.tmap }
});
captureStep("phone-mode", "phone-mode", {}, ({ page, t }) =>
  page.getByRole("radio", { name: t("settings:phoneMode.option.dual_delivery.label") }).click()
);

capturePermissions("granted");
capturePermissions("disconnected", { state: { accessibility: "disconnected" } });
capturePermissions("location-blocked", { state: { locationPermission: "blocked" } });
capturePermissions("battery", { state: { isBatteryUnrestricted: false } }, (phone) =>
  pressRow(phone, "onboarding:permissions.battery.title")
);
capturePermissions("consent", { settings: { hasAccessibilityConsent: false } }, (phone) =>
  pressRow(phone, "onboarding:permissions.accessibility.review")
);
