import { DEFAULT_STICKERS, MAX_APP_STICKER_COUNT } from "@/overlays/stickers/sticker";

import { startTestPhone } from "../../../../dev/testing/start-test-phone";

const MUSIC_APP = { packageName: "com.example.music", label: "음악", iconUri: "data:image/png" };

function getStickers({ runtime }) {
  return runtime.overlays.store.getState().stickers;
}

test("order, switches and apps survive a restart", async () => {
  const phone = await startTestPhone();
  const { overlays } = phone.runtime;
  await phone.perform(() => {
    overlays.addAppSticker(MUSIC_APP);
    overlays.setStickerEnabled("scan", false);
    overlays.reorderStickers(["scan", "switch"]);
  });
  const expectedStickers = getStickers(phone);
  await phone.restart();

  expect(getStickers(phone)).toEqual(expectedStickers);
  expect(expectedStickers[0]).toMatchObject({ id: "scan", isEnabled: false });
});

test("reordering some stickers keeps the indexes of the others", async () => {
  const phone = await startTestPhone();
  await phone.perform(() => phone.runtime.overlays.reorderStickers(["volume", "removed", "scan"]));

  expect(getStickers(phone).map(({ id }) => id)).toEqual([
    "switch",
    "volume",
    "baemin_toggle",
    "coupang_toggle",
    "history",
    "scan"
  ]);
});

test("an app is added once", async () => {
  const phone = await startTestPhone();
  await phone.perform(() => [MUSIC_APP, MUSIC_APP].forEach(phone.runtime.overlays.addAppSticker));

  expect(getStickers(phone)).toHaveLength(DEFAULT_STICKERS.length + 1);
});

test("apps past the limit are not added", async () => {
  const phone = await startTestPhone();
  const apps = Array.from({ length: MAX_APP_STICKER_COUNT + 1 }, (_, index) => ({
    packageName: `com.example.app${index}`,
    label: `App ${index}`
  }));
  await phone.perform(() => apps.forEach(phone.runtime.overlays.addAppSticker));

  expect(getStickers(phone)).toHaveLength(DEFAULT_STICKERS.length + MAX_APP_STICKER_COUNT);
});

test("an unreadable stored value gives the default stickers", async () => {
  const phone = await startTestPhone({ storedValues: { stickers: { stickers: [{ kind: 1 }] } } });

  expect(getStickers(phone)).toEqual(DEFAULT_STICKERS);
});

test("deleting all data restores the default stickers", async () => {
  const phone = await startTestPhone();
  await phone.perform(() => phone.runtime.overlays.addAppSticker(MUSIC_APP));
  await phone.perform(phone.runtime.deleteAllData);

  expect(getStickers(phone)).toEqual(DEFAULT_STICKERS);
});
