import { expect } from "@playwright/test";

import { captureState, SCREENSHOT_TIME } from "../support/capture-state";
import { signIn } from "../support/two-phones";

const signInStates = {
  "in-progress": { signInDelayMs: 600_000 },
  cancelled: { signInOutcome: "cancel" },
  failed: { signInOutcome: "failure" },
  offline: { isOnline: false }
};

captureState("sign-in/idle", { path: "/sign-in" });
captureState("sign-in/unavailable", { path: "/sign-in", state: { isSignInAvailable: false } });
captureState("sign-in/expired", { storedValues: { account: { accountId: "account" } } }, (phone) =>
  expect(phone.getButton("account:signIn.skip")).toBeVisible()
);

for (const [name, state] of Object.entries(signInStates)) {
  captureState(`sign-in/${name}`, { path: "/sign-in", state }, (phone) =>
    phone.getButton("account:signIn.action").click()
  );
}

captureState("premium/signed-out", { path: "/premium" });

const billingModes = {
  free: "free",
  active: "premium",
  expired: "expired",
  unavailable: "unavailable"
};

for (const [name, billingMode] of Object.entries(billingModes)) {
  const options = { path: "/premium", time: SCREENSHOT_TIME, state: { billingMode } };
  captureState(`premium/${name}`, options, signIn);
}

const settingsOptions = {
  path: "/settings",
  beforeCapture: (page) =>
    page
      .getByRole("heading", { name: /^(계정|Account)$/ })
      .evaluate((node) => node.scrollIntoView())
};

captureState("sign-in/skipped", settingsOptions);
captureState("sign-in/signed-in", settingsOptions, signIn);

for (const [name, actionName] of [
  ["sign-out", "signOut"],
  ["delete-account", "deleteAccount"]
]) {
  captureState(`sign-in/${name}`, { path: "/settings" }, async (phone) => {
    await signIn(phone);
    await phone.getButton(`account:actions.${actionName}.label`).click();
  });
}
