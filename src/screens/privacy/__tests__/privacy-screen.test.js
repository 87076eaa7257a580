import { screen } from "expo-router/testing-library";

import { createOrder } from "../../../../dev/simulator/orders";
import { getStoredText } from "../../../../dev/testing/get-stored-text";
import { pressControl } from "../../../../dev/testing/press-control";
import { performAndRender, renderApp } from "../../../../dev/testing/render-app";
import { startTestPhone } from "../../../../dev/testing/start-test-phone";

async function renderPrivacy() {
  const phone = await startTestPhone({ settings: { navApp: "tmap" } });
  await phone.acceptOffer("baemin");
  await phone.perform(phone.simulator.baemin.completePickup);
  await phone.perform(() => phone.simulator.openApp("gotjang"), 10_000);
  await renderApp(phone, "/privacy");
  return phone;
}

test("it shows how many addresses are stored and until when", async () => {
  await renderPrivacy();

  expect(screen.getByText("2곳")).toBeOnTheScreen();
  expect(screen.getByText(/2027년 1월 12일까지/)).toBeOnTheScreen();
});

test("it leads to the accessibility switch", async () => {
  const phone = await renderPrivacy();

  await pressControl(phone, /^접근성 권한 끄기/);

  expect(phone.simulator.getState().systemSettingsScreen).toBe("accessibility");
});

test("a cancelled deletion deletes nothing", async () => {
  const phone = await renderPrivacy();

  await pressControl(phone, /^주소 모두 삭제/);
  await pressControl(phone, "취소");

  expect(getStoredText(phone)).toContain(createOrder().pickup.road);
});

test("deleting all addresses keeps the settings", async () => {
  const phone = await renderPrivacy();

  await pressControl(phone, /^주소 모두 삭제/);
  await pressControl(phone, "삭제");

  expect(screen.getByText("0곳")).toBeOnTheScreen();
  expect(screen.queryByText(/빨리 찾으려고/)).toBeNull();
  expect(getStoredText(phone)).not.toContain(createOrder().pickup.road);
  expect(getStoredText(phone)).toContain("tmap");
});

test("deleting everything returns to Onboarding", async () => {
  const phone = await renderPrivacy();

  await pressControl(phone, /^모든 데이터 삭제/);
  await pressControl(phone, "삭제");

  expect(screen).toHavePathname("/onboarding");
  expect(phone.simulator.getState().storage).toEqual({});
});

test("a failed deletion is reported to the rider", async () => {
  const phone = await renderPrivacy();
  await performAndRender(phone, () => phone.simulator.setState({ isStorageFailing: true }));

  await pressControl(phone, /^주소 모두 삭제/);
  await pressControl(phone, "삭제");

  expect(screen.getByText(/다 지우지 못했어요/)).toBeOnTheScreen();
});
