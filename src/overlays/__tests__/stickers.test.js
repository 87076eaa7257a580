import { colors } from "@/design/tokens";
import { overlayColors } from "@/overlays/elements";

import { disableTimers } from "../../../dev/testing/disable-timers";
import { getNoticeKey, listLaunches } from "../../../dev/testing/job-queries";
import {
  areOverlapping,
  getOverlay,
  getOverlayRectangle,
  isAppInFront,
  listElements,
  listOverlayIds,
  listOverlayTexts,
  rotateDisplay,
  startPhoneInApp,
  switchToApp,
  tapOverlay,
  tapSticker
} from "../../../dev/testing/overlay-queries";

const MUSIC_APP = { packageName: "com.example.music", label: "음악" };
const MUSIC_STICKER_ID = "app:com.example.music";

disableTimers();

function dragSticker(phone, stickerId, position) {
  return phone.perform(() => phone.simulator.dragOverlay(`sticker:${stickerId}`, position));
}

function updateSettings(phone, changes) {
  return phone.perform(() => phone.runtime.settings.updateSettings(changes));
}

function updateSimulator(phone, changes) {
  return phone.perform(() => phone.simulator.setState(changes));
}

describe("visibility", () => {
  test("six stickers float over another app", async () => {
    const phone = await startPhoneInApp("messenger");

    expect(listOverlayIds(phone)).toEqual([
      "sticker:switch",
      "sticker:scan",
      "sticker:baemin_toggle",
      "sticker:coupang_toggle",
      "sticker:history",
      "sticker:volume"
    ]);
  });

  test("they hide while Gotjang is in front", async () => {
    const phone = await startPhoneInApp("messenger");
    await switchToApp(phone, "gotjang");

    expect(listOverlayIds(phone)).toEqual([]);
  });

  test("they hide when the master switch is off", async () => {
    const phone = await startPhoneInApp("messenger");
    await updateSettings(phone, { isAssistantEnabled: false });

    expect(listOverlayIds(phone)).toEqual([]);
  });

  test("they return when the overlay permission is granted again", async () => {
    const phone = await startPhoneInApp("messenger");
    await updateSimulator(phone, { canDrawOverlays: false });
    await updateSimulator(phone, { canDrawOverlays: true });

    expect(listOverlayIds(phone)).toHaveLength(6);
  });

  test("a navigation phone shows the volume sticker in color without accessibility", async () => {
    const phone = await startPhoneInApp("tmap", {
      settings: { phoneMode: "dual_nav" },
      state: { accessibility: "off" }
    });

    expect(listOverlayIds(phone)).toEqual(["sticker:volume"]);
    expect(getOverlay(phone, "sticker:volume").root.background).toBe(colors.surface);
  });

  test("they follow the language", async () => {
    const phone = await startPhoneInApp("messenger");
    await updateSettings(phone, { language: "en" });

    expect(getOverlay(phone, "sticker:scan").root.accessibilityLabel).toBe("Scan address");
  });

  test("only a changed description reaches the device", async () => {
    const phone = await startPhoneInApp("messenger");
    const setOverlay = jest.spyOn(phone.runtime.services.device, "setOverlay");

    await switchToApp(phone, "baemin");
    await phone.perform(() => phone.simulator.baemin.showOffer(), 5000);

    expect(setOverlay.mock.calls.map(([{ id }]) => id)).toEqual(["sticker:baemin_toggle"]);
  });
});

describe("acceptance check 11: revoked accessibility", () => {
  const listBackgrounds = (phone) =>
    listOverlayIds(phone).map((id) => getOverlay(phone, id).root.background);

  test("every sticker turns grey, and regains its color with the permission", async () => {
    const phone = await startPhoneInApp("baemin");
    await updateSimulator(phone, { accessibility: "off" });
    expect(listBackgrounds(phone)).toEqual(Array(6).fill(overlayColors.disabled));

    await updateSimulator(phone, { accessibility: "connected" });
    expect(listBackgrounds(phone)).not.toContain(overlayColors.disabled);
  });

  test("a tap opens the fix instead of the sticker's action", async () => {
    const phone = await startPhoneInApp("baemin", { state: { accessibility: "off" } });
    await tapSticker(phone, "switch");

    expect(isAppInFront(phone, "gotjang")).toBe(true);
    expect(phone.simulator.getState().deepLink).toEqual({ url: "gotjang://permissions" });
  });
});

describe("dragging", () => {
  test("a sticker snaps to the nearest edge", async () => {
    const phone = await startPhoneInApp("messenger");
    await dragSticker(phone, "scan", { x: 120, y: 500 });

    expect(getOverlay(phone, "sticker:scan")).toMatchObject({ x: 8, y: 500 });
  });

  test("a sticker dropped beside its position returns to it", async () => {
    const phone = await startPhoneInApp("messenger");
    const { x, y } = getOverlay(phone, "sticker:scan");
    await dragSticker(phone, "scan", { x: x - 60, y });

    expect(getOverlay(phone, "sticker:scan")).toMatchObject({ x, y });
  });

  test("a sticker dropped on another does not overlap it", async () => {
    const phone = await startPhoneInApp("messenger");
    await dragSticker(phone, "volume", getOverlayRectangle(phone, "sticker:scan"));

    const [volume, scan] = ["volume", "scan"].map((id) =>
      getOverlayRectangle(phone, `sticker:${id}`)
    );
    expect(areOverlapping(volume, scan)).toBe(false);
  });

  test("positions survive a restart", async () => {
    const phone = await startPhoneInApp("messenger");
    await dragSticker(phone, "scan", { x: 0, y: 500 });
    await phone.restart();

    expect(getOverlay(phone, "sticker:scan")).toMatchObject({ x: 8, y: 500 });
  });

  test("a sticker keeps its edge in landscape and its position after rotating back", async () => {
    const phone = await startPhoneInApp("messenger");
    await dragSticker(phone, "scan", { x: 300, y: 700 });

    await rotateDisplay(phone);
    expect(getOverlay(phone, "sticker:scan")).toMatchObject({ x: 780, y: 286 });

    await rotateDisplay(phone);
    expect(getOverlay(phone, "sticker:scan")).toMatchObject({ x: 326, y: 700 });
  });
});

describe("the switch sticker", () => {
  test("moves between the last delivery app and guidance without restarting it", async () => {
    const phone = await startPhoneInApp("baemin");
    await phone.acceptOffer("coupang");

    await tapSticker(phone, "switch");
    expect(isAppInFront(phone, "coupang")).toBe(true);

    await tapSticker(phone, "switch");
    expect(listLaunches(phone)).toHaveLength(1);
    expect(isAppInFront(phone, phone.simulator.records.openedUrls[0].navApp)).toBe(true);
  });

  test("opens the navigation app after the rider left it for an unobserved app", async () => {
    const phone = await startPhoneInApp("kakaonavi");
    await switchToApp(phone, "messenger");
    await tapSticker(phone, "switch");

    expect(isAppInFront(phone, "kakaonavi")).toBe(true);
  });

  test("opens an installed delivery app when none was used yet", async () => {
    const phone = await startPhoneInApp("kakaonavi");
    phone.simulator.setAppInstalled("baemin", false);
    await tapSticker(phone, "switch");

    expect(isAppInFront(phone, "coupang")).toBe(true);
  });
});

describe("the volume sticker", () => {
  async function openVolumePanel(options) {
    const phone = await startPhoneInApp("kakaonavi", options);
    await tapSticker(phone, "volume");
    return phone;
  }

  test("changes each stream and shows its level", async () => {
    const phone = await openVolumePanel();
    await tapOverlay(phone, "volume", "미디어 음량 키우기");
    await tapOverlay(phone, "volume", "통화 음량 줄이기");

    expect(phone.simulator.getState().volume).toEqual({ media: 9, call: 3 });
    expect(listOverlayTexts(phone, "volume")).toEqual(["음량", "미디어", "9/15", "통화", "3/7"]);
  });

  test("stops silently at the maximum", async () => {
    const phone = await openVolumePanel({ state: { volume: { media: 15, call: 4 } } });
    await tapOverlay(phone, "volume", "미디어 음량 키우기");

    expect(getNoticeKey(phone)).toBeNull();
  });

  test("says so when Android ignores the change", async () => {
    const phone = await openVolumePanel();
    const { device } = phone.runtime.services;
    jest.spyOn(device, "adjustVolume").mockResolvedValue({ index: 8, maxIndex: 15 });
    await tapOverlay(phone, "volume", "미디어 음량 키우기");

    expect(getNoticeKey(phone)).toBe("overlays:volume.refused");
  });

  test("closes six seconds after the last touch", async () => {
    const phone = await openVolumePanel();
    await phone.advance(4000);
    await tapOverlay(phone, "volume", "미디어 음량 키우기", 5900);
    expect(getOverlay(phone, "volume")).not.toBeNull();

    await phone.advance(100);
    expect(getOverlay(phone, "volume")).toBeNull();
  });

  test("a second tap closes the panel", async () => {
    const phone = await openVolumePanel();
    await tapSticker(phone, "volume");

    expect(getOverlay(phone, "volume")).toBeNull();
  });
});

describe("an app sticker", () => {
  async function startWithMusicSticker() {
    const phone = await startPhoneInApp("messenger");
    await phone.perform(() => phone.runtime.overlays.addAppSticker(MUSIC_APP));
    await phone.restart();
    return phone;
  }

  test("shows the app's icon and opens the app", async () => {
    const phone = await startWithMusicSticker();
    const [, icon] = listElements(getOverlay(phone, `sticker:${MUSIC_STICKER_ID}`).root);
    await tapSticker(phone, MUSIC_STICKER_ID);

    expect(icon.iconUri).toMatch(/^data:image/);
    expect(isAppInFront(phone, MUSIC_APP.packageName)).toBe(true);
  });

  test("says that its app was uninstalled, and leaves the screen", async () => {
    const phone = await startWithMusicSticker();
    phone.simulator.setAppInstalled(MUSIC_APP.packageName, false);
    await tapSticker(phone, MUSIC_STICKER_ID);

    expect(getNoticeKey(phone)).toBe("notices:appNotInstalled");
    expect(getOverlay(phone, `sticker:${MUSIC_STICKER_ID}`)).toBeNull();
  });

  test("returning to Gotjang does not list the apps again when nothing changed", async () => {
    const phone = await startWithMusicSticker();
    const listApps = jest.spyOn(phone.runtime.services.device, "listLaunchableApps");
    await switchToApp(phone, "gotjang");

    expect(listApps).not.toHaveBeenCalled();
  });
});
