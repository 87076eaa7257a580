import { findNoticeY } from "@/overlays/notice/notice-position";

import { disableTimers } from "../../../dev/testing/disable-timers";
import {
  areOverlapping,
  getOverlay,
  getOverlayRectangle,
  listOverlayIds,
  listOverlayTexts,
  startPhoneInApp,
  tapOverlay
} from "../../../dev/testing/overlay-queries";

const NOTICE = { messageKey: "notices:addressSaved" };
const MESSAGE = "주소를 등록했어요";

disableTimers();

function showNotice(phone, notice = NOTICE) {
  return phone.perform(() => phone.runtime.notices.showNotice(notice));
}

function listCoveredButtons(phone) {
  const notice = getOverlayRectangle(phone, "notice");
  const { views } = phone.simulator.getScreen();
  return views.filter(({ action, frame }) => action && areOverlapping(frame, notice));
}

test("shows over another app until it expires", async () => {
  const phone = await startPhoneInApp("messenger");
  await showNotice(phone);
  expect(listOverlayTexts(phone, "notice")).toEqual([MESSAGE]);

  await phone.advance(4000);
  expect(getOverlay(phone, "notice")).toBeNull();
});

test("is left to the toast while Gotjang is in front", async () => {
  const phone = await startPhoneInApp("gotjang");
  await showNotice(phone);

  expect(listOverlayIds(phone)).toEqual([]);
});

test("shows with the master switch off", async () => {
  const phone = await startPhoneInApp("baemin", { settings: { isAssistantEnabled: false } });
  await showNotice(phone);

  expect(listOverlayIds(phone)).toEqual(["notice"]);
});

test("its button runs the action", async () => {
  const phone = await startPhoneInApp("messenger");
  const onPress = jest.fn();
  await showNotice(phone, { ...NOTICE, action: { labelKey: "notices:undo", onPress } });
  await tapOverlay(phone, "notice", "되돌리기");

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(getOverlay(phone, "notice")).toBeNull();
});

test("a tap on the message dismisses it without running the action", async () => {
  const phone = await startPhoneInApp("messenger");
  const onPress = jest.fn();
  await showNotice(phone, { ...NOTICE, action: { labelKey: "notices:undo", onPress } });
  await tapOverlay(phone, "notice", MESSAGE);

  expect(onPress).not.toHaveBeenCalled();
  expect(getOverlay(phone, "notice")).toBeNull();
});

test.each([
  ["baemin", {}],
  ["baemin", { isBanner: true }],
  ["coupang", {}],
  ["coupang", { isBanner: true }],
  ["insung", {}]
])("covers no button of %s with the offer %j", async (app, offerOptions) => {
  const phone = await startPhoneInApp(app);
  await phone.perform(() => phone.simulator[app].showOffer(offerOptions));
  await showNotice(phone);

  expect(listCoveredButtons(phone)).toEqual([]);
});

test("moves away when a button appears under it", async () => {
  const phone = await startPhoneInApp("baemin");
  await showNotice(phone);
  const { y, height } = getOverlayRectangle(phone, "notice");
  const button = { text: "확인", isClickable: true, bounds: [0, y * 3, 1080, (y + height) * 3] };
  const { packageName } = phone.simulator.getScreen();
  await phone.perform(() => phone.simulator.showWindow({ packageName, nodes: [button] }));

  expect(Math.abs(getOverlay(phone, "notice").y - y)).toBeGreaterThanOrEqual(height);
});

test("on a screen full of buttons it covers part of a large one, not a small one", () => {
  const obstacles = [
    { top: 0, bottom: 100 },
    { top: 100, bottom: 200 },
    { top: 200, bottom: 500 }
  ];

  expect(findNoticeY(70, obstacles, { top: 0, bottom: 500 })).toBeGreaterThanOrEqual(200);
});
