import { screen } from "expo-router/testing-library";

import { pressControl } from "../../../../dev/testing/press-control";
import { renderApp } from "../../../../dev/testing/render-app";
import { startTestPhone } from "../../../../dev/testing/start-test-phone";

async function renderFreshInstall(path, state) {
  const phone = await startTestPhone({ isOnboarded: false, state });
  await renderApp(phone, path);
  return phone;
}

test.each(["/", "/settings", "/permissions", "/history", "/unknown"])(
  "a fresh install opens the safety notice from %s",
  async (path) => {
    await renderFreshInstall(path);

    expect(screen.getByText("주행 중에는 조작하지 마세요")).toBeOnTheScreen();
  }
);

test("finishing stores the choices, turns the master switch on and opens Home", async () => {
  const phone = await renderFreshInstall("/");

  await pressControl(phone, "확인하고 시작하기");
  await pressControl(phone, "동의");
  await pressControl(phone, "나중에 할게요");
  await pressControl(phone, /티맵/, "radio");
  await pressControl(phone, "자전거", "radio");
  await pressControl(phone, "다음");
  await pressControl(phone, "운행 시작하기");

  expect(screen.getByRole("switch", { name: "자동 길안내" })).toBeChecked();
  expect((await phone.restart()).settings.store.getState()).toMatchObject({
    hasCompletedOnboarding: true,
    hasAccessibilityConsent: true,
    navApp: "tmap",
    vehicle: "bicycle",
    phoneMode: "single"
  });
});

test("declining the disclosure continues without consent", async () => {
  const phone = await renderFreshInstall("/onboarding/disclosure");

  await pressControl(phone, "동의 안 함");

  expect(phone.runtime.settings.store.getState().hasAccessibilityConsent).toBe(false);
  expect(screen.getByRole("button", { name: "안내 읽고 동의하기" })).toBeOnTheScreen();
});

test("a navigation app that is not installed links to the Play Store", async () => {
  const phone = await renderFreshInstall("/onboarding/navigation", { installedPackages: [] });

  await pressControl(phone, "설치");

  expect(JSON.stringify(phone.simulator.records.otherUrls)).toContain("id=com.locnall.KimGiSa");
});

test("a two-phone mode continues to Pairing", async () => {
  const phone = await renderFreshInstall("/onboarding/phone-mode");

  await pressControl(phone, /내비 폰/, "radio");
  await pressControl(phone, "폰 연결하러 가기");

  expect(phone.runtime.settings.store.getState().phoneMode).toBe("dual_nav");
  expect(screen).toHavePathname("/pairing");
});
