import { fireEvent, screen } from "expo-router/testing-library";

import { pressControl } from "../../../../dev/testing/press-control";
import { performAndRender, renderApp } from "../../../../dev/testing/render-app";
import { startTestPhone } from "../../../../dev/testing/start-test-phone";
import { startSignedInPhone } from "../../../../dev/testing/two-phones";

const state = { languageCode: "en" };

test("sign-in can be skipped", async () => {
  const phone = await startTestPhone({ state });
  await renderApp(phone, "/sign-in");

  await pressControl(phone, "Not now");

  expect(screen).toHavePathname("/");
});

test.each([
  [{ signInOutcome: "cancel" }, /^Sign-in was cancelled/],
  [{ signInOutcome: "failure" }, /^Couldn't sign in/],
  [{ isOnline: false }, /^Couldn't reach the server/]
])("with %j the screen stays and explains", async (changes, expectedText) => {
  const phone = await startTestPhone({ state: { ...state, ...changes } });
  await renderApp(phone, "/sign-in");

  await pressControl(phone, "Sign in with Google");

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("a 401 opens sign-in, which then returns to the previous screen", async () => {
  const phone = await startSignedInPhone({ state });
  await renderApp(phone, "/settings");
  phone.server.revokeSession(phone.simulator.getState().deviceName);

  await performAndRender(phone, phone.runtime.account.refreshEntitlement);
  expect(screen).toHavePathname("/sign-in");
  await pressControl(phone, "Sign in with Google");

  expect(screen).toHavePathname("/settings");
});

test("a session that expired in the background opens sign-in with the app", async () => {
  const phone = await startSignedInPhone({ state });
  phone.server.revokeSession(phone.simulator.getState().deviceName);
  await phone.restart();

  await renderApp(phone);

  expect(screen).toHavePathname("/sign-in");
});

test("a sign-out that cannot reach the server says so in its dialog", async () => {
  const phone = await startSignedInPhone({ state });
  await renderApp(phone, "/settings");
  phone.server.setOffline(true);
  await pressControl(phone, "Sign out");

  fireEvent.press(screen.getAllByRole("button", { name: "Sign out" }).at(-1));
  await performAndRender(phone);

  expect(screen.getByText(/^Couldn't sign out/)).toBeOnTheScreen();
});
