import { screen } from "expo-router/testing-library";

import { pressControl } from "../../../../dev/testing/press-control";
import { performAndRender, renderApp } from "../../../../dev/testing/render-app";
import { startTestPhone } from "../../../../dev/testing/start-test-phone";

async function renderPhone(path, options) {
  const phone = await startTestPhone(options);
  await renderApp(phone, path);
  return phone;
}

describe("the banner", () => {
  test.each([
    [{ accessibility: "off" }, "접근성 권한이 꺼졌어요"],
    [{ accessibility: "disconnected" }, "접근성 연결이 끊겼어요"],
    [{ canDrawOverlays: false }, "표시 권한이 꺼졌어요"],
    [{ locationPermission: "denied" }, "위치 권한이 꺼졌어요"]
  ])("names the missing permission in %j", async (state, expectedTitle) => {
    await renderPhone("/", { state });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test.each(["/settings", "/history", "/job", "/privacy"])("shows on %s", async (path) => {
    await renderPhone(path, { state: { accessibility: "off" } });

    expect(screen.getByRole("button", { name: "해결" })).toBeOnTheScreen();
  });

  test("appears when accessibility is revoked, and the master switch stays on", async () => {
    const phone = await renderPhone("/");
    expect(screen.queryByRole("button", { name: "해결" })).toBeNull();

    await performAndRender(phone, () => phone.simulator.setState({ accessibility: "off" }));

    expect(screen.getByRole("button", { name: "해결" })).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: "자동 길안내" })).toBeChecked();
  });

  test.each([
    [false, 0],
    [true, 1]
  ])(
    "on a navigation phone with autoStart %s, shows %i times for accessibility",
    async (autoStart, expectedCount) => {
      await renderPhone("/", {
        state: { accessibility: "off", locationPermission: "denied" },
        settings: { phoneMode: "dual_nav", autoStart }
      });

      expect(screen.queryAllByRole("button", { name: "해결" })).toHaveLength(expectedCount);
    }
  );

  test("leads to the accessibility settings", async () => {
    const phone = await renderPhone("/", { state: { accessibility: "off" } });

    await pressControl(phone, "해결");
    await pressControl(phone, "설정 열기");

    expect(phone.simulator.getState().systemSettingsScreen).toBe("accessibility");
  });
});

test.each([
  ["동의", "accessibility"],
  ["동의 안 함", null]
])("without consent, answering %s to the disclosure opens %s", async (answer, expectedScreen) => {
  const phone = await renderPhone("/permissions", {
    state: { accessibility: "off" },
    settings: { hasAccessibilityConsent: false }
  });

  await pressControl(phone, "안내 읽고 동의하기");
  await pressControl(phone, answer);

  expect(phone.simulator.getState().systemSettingsScreen).toBe(expectedScreen);
});

test("the restricted-settings help opens App info", async () => {
  const phone = await renderPhone("/permissions", { state: { accessibility: "off" } });

  await pressControl(phone, "스위치가 잠겨 있나요?");
  await pressControl(phone, "앱 정보 열기");

  expect(phone.simulator.getState().systemSettingsScreen).toBe("appDetails");
});

test("granting the last permission offers the way back to Home", async () => {
  const phone = await renderPhone("/permissions", { state: { locationPermission: "denied" } });

  await pressControl(phone, "위치 허용하기");
  await pressControl(phone, "확인");

  expect(screen).toHavePathname("/");
});

test("a blocked location permission opens App info", async () => {
  const phone = await renderPhone("/permissions", { state: { locationPermission: "blocked" } });

  await pressControl(phone, "설정 열기");

  expect(phone.simulator.getState().systemSettingsScreen).toBe("appDetails");
});

test("denied notifications offer the notification settings", async () => {
  const phone = await renderPhone("/permissions", {
    state: { areNotificationsEnabled: false, notificationsAnswer: false }
  });

  await pressControl(phone, /^알림,/);
  await pressControl(phone, "설정 열기");

  expect(phone.simulator.getState().systemSettingsScreen).toBe("notifications");
});
