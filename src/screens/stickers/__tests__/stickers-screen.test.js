import { fireEvent, screen } from "expo-router/testing-library";

import { MAX_APP_STICKER_COUNT } from "@/overlays/stickers/sticker";

import { listOverlayIds } from "../../../../dev/testing/overlay-queries";
import { pressControl } from "../../../../dev/testing/press-control";
import { performAndRender, renderApp } from "../../../../dev/testing/render-app";
import { startTestPhone } from "../../../../dev/testing/start-test-phone";

const MUSIC_APP = { packageName: "com.example.music", label: "음악" };

async function renderStickers({ apps = [], ...options } = {}) {
  const phone = await startTestPhone(options);
  await phone.perform(() => apps.forEach(phone.runtime.overlays.addAppSticker));
  await phone.restart();
  await renderApp(phone, "/stickers");
  return phone;
}

function getPreviewLabel() {
  return screen.getByLabelText(/^미리보기:/).props["aria-label"];
}

test("a switch removes the sticker from the preview and from other apps", async () => {
  const phone = await renderStickers();
  await pressControl(phone, "주소 스캔", "switch");
  await performAndRender(phone, () => phone.simulator.openApp("messenger"));

  expect(getPreviewLabel()).not.toContain("주소 스캔");
  expect(listOverlayIds(phone)).toHaveLength(5);
  expect(listOverlayIds(phone)).not.toContain("sticker:scan");
});

test("buttons reorder the stickers without dragging", async () => {
  const phone = await renderStickers();
  await pressControl(phone, "순서 바꾸기");
  await pressControl(phone, "앱 전환 아래로");
  await pressControl(phone, "앱 전환 아래로");

  expect(getPreviewLabel()).toMatch(/^미리보기: 주소 스캔, 배민 배차, 앱 전환,/);
  expect(screen.getByRole("button", { name: "주소 스캔 위로" })).toBeDisabled();
});

test("an app is found by name and added", async () => {
  const phone = await renderStickers();
  await pressControl(phone, "앱 추가");
  fireEvent.changeText(screen.getByLabelText("앱 이름으로 찾기"), "음");
  await pressControl(phone, "음악");

  expect(getPreviewLabel()).toMatch(/음악$/);
});

test("the picker says when no app matches", async () => {
  const phone = await renderStickers();
  await pressControl(phone, "앱 추가");
  await performAndRender(phone, () =>
    fireEvent.changeText(screen.getByLabelText("앱 이름으로 찾기"), "없는 앱")
  );

  expect(screen.getByText("찾는 앱이 없어요")).toBeOnTheScreen();
});

test("the picker retries after the apps could not be listed", async () => {
  const phone = await renderStickers();
  jest
    .spyOn(phone.runtime.services.device, "listLaunchableApps")
    .mockRejectedValueOnce(new Error());
  await pressControl(phone, "앱 추가");
  expect(screen.getByText("앱 목록을 읽지 못했어요")).toBeOnTheScreen();

  await pressControl(phone, "다시 시도");
  expect(screen.getByLabelText("앱 이름으로 찾기")).toBeOnTheScreen();
});

test("an app sticker can be removed", async () => {
  const phone = await renderStickers({ apps: [MUSIC_APP] });
  await pressControl(phone, "음악 스티커 빼기");

  expect(screen.queryByText("음악")).toBeNull();
});

test("an app that was uninstalled is marked when the rider returns", async () => {
  const phone = await renderStickers({ apps: [MUSIC_APP] });
  await performAndRender(phone, () => phone.simulator.openApp("settings"));
  phone.simulator.setAppInstalled(MUSIC_APP.packageName, false);
  await performAndRender(phone, () => phone.simulator.openApp("gotjang"));

  expect(screen.getByText("이 폰에서 삭제된 앱이에요")).toBeOnTheScreen();
  expect(getPreviewLabel()).not.toContain("음악");
});

test("at the limit an explanation replaces Add app", async () => {
  const apps = Array.from({ length: MAX_APP_STICKER_COUNT }, (_, index) => ({
    packageName: `com.example.app${index}`,
    label: `App ${index}`
  }));
  await renderStickers({ apps });

  expect(screen.getByText(/앱은 10개까지/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "앱 추가" })).toBeNull();
});

test("the preview explains grey stickers", async () => {
  await renderStickers({ state: { accessibility: "off" } });

  expect(screen.getByText(/회색으로 멈춰 있어요/)).toBeOnTheScreen();
});

test("dragged positions can be reset", async () => {
  const phone = await renderStickers();
  const { overlays } = phone.runtime;
  await performAndRender(phone, () =>
    overlays.setStickerAnchor("scan", { edge: "left", fraction: 0 })
  );
  await pressControl(phone, /^처음 위치로/);

  expect(overlays.store.getState().stickers.filter(({ anchor }) => anchor)).toEqual([]);
});
