import { fireEvent, screen } from "expo-router/testing-library";

import { pressControl } from "../../../../dev/testing/press-control";
import { performAndRender, renderApp } from "../../../../dev/testing/render-app";
import { startTestPhone } from "../../../../dev/testing/start-test-phone";

async function renderSettings() {
  const phone = await startTestPhone();
  await renderApp(phone, "/settings");
  return phone;
}

test.each([
  [/^내비 앱/, /^네이버 지도/, { navApp: "naver" }],
  [/^이동 수단/, "도보", { vehicle: "walking" }]
])("the picker %s stores %s", async (rowName, optionName, expectedSettings) => {
  const phone = await renderSettings();

  await pressControl(phone, rowName);
  await pressControl(phone, optionName, "radio");

  expect((await phone.restart()).settings.store.getState()).toMatchObject(expectedSettings);
});

test.each([
  ["안내 시작 자동 누르기", { autoStart: true }],
  ["진행 바 표시", { isJobBarEnabled: false }]
])("the switch %s stores its value", async (name, expectedSettings) => {
  const phone = await renderSettings();

  await pressControl(phone, name, "switch");

  expect((await phone.restart()).settings.store.getState()).toMatchObject(expectedSettings);
});

test("a language applies at once", async () => {
  const phone = await renderSettings();

  await pressControl(phone, /^언어/);
  await pressControl(phone, "English", "radio");

  expect(screen.getByRole("tab", { name: "Settings" })).toBeOnTheScreen();
});

test("a two-phone mode opens Pairing", async () => {
  const phone = await renderSettings();

  await pressControl(phone, /^폰 사용 방식/);
  await pressControl(phone, /배달 폰/, "radio");

  expect(screen).toHavePathname("/pairing");
});

test("a double tap on a row opens its screen once", async () => {
  const phone = await renderSettings();
  const signInRow = screen.getByRole("button", { name: /^Google.*로그인/ });

  fireEvent.press(signInRow);
  fireEvent.press(signInRow);
  await performAndRender(phone);
  await pressControl(phone, "뒤로");

  expect(screen).toHavePathname("/settings");
});
