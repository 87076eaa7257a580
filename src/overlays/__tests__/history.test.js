import { describeOverlays } from "@/overlays/describe-overlays";

import { formatStreet } from "../../../dev/simulator/orders";
import { disableTimers } from "../../../dev/testing/disable-timers";
import { listLaunches } from "../../../dev/testing/job-queries";
import {
  getOverlay,
  listElements,
  listOverlayIds,
  listOverlayTexts,
  startPhoneInApp,
  switchToApp,
  tapOverlay,
  tapSticker
} from "../../../dev/testing/overlay-queries";
import { createOverlayStates } from "../../../dev/testing/overlay-states";

disableTimers();

async function openHistory() {
  const phone = await startPhoneInApp("coupang", { settings: { navApp: "tmap" } });
  const [order] = await phone.acceptOffer("coupang");
  await phone.advance(10 * 60_000);
  await phone.perform(phone.simulator.coupang.completePickup);
  await tapSticker(phone, "history");
  return { phone, order };
}

test("lists today's addresses with leg and time, newest first", async () => {
  const { phone, order } = await openHistory();

  expect(listOverlayTexts(phone, "history")).toEqual([
    ...["오늘 받은 주소", "2"],
    ...["전달", formatStreet(order.delivery), "12:10 · 쿠팡이츠"],
    ...["픽업", formatStreet(order.pickup), "12:00 · 쿠팡이츠"]
  ]);
});

test("a tap opens guidance and closes the panel", async () => {
  const { phone, order } = await openHistory();
  await tapOverlay(phone, "history", formatStreet(order.pickup));

  expect(listLaunches(phone)).toEqual([order.pickup, order.delivery, order.pickup]);
  expect(getOverlay(phone, "history")).toBeNull();
});

test("the stickers make way for the panel and return when it closes", async () => {
  const { phone } = await openHistory();
  expect(listOverlayIds(phone)).toEqual(["history"]);

  await tapOverlay(phone, "history", "닫기");
  expect(listOverlayIds(phone)).toContain("sticker:history");
});

test("has an empty state", async () => {
  const phone = await startPhoneInApp("kakaonavi");
  await tapSticker(phone, "history");

  expect(listOverlayTexts(phone, "history")).toContain("아직 받은 주소가 없어요");
});

test("150 rows scroll inside a panel that leaves part of the screen free", () => {
  const state = createOverlayStates()["history, 150 rows"];
  const [history] = describeOverlays(state);
  const list = listElements(history.root).find(({ type }) => type === "scroll");

  expect(listElements(list).filter(({ pressId }) => pressId)).toHaveLength(150);
  expect(list.maxHeight).toBeLessThan(state.metrics.height * 0.6);
});

test("closes for an offer in the app behind it", async () => {
  const phone = await startPhoneInApp("baemin");
  await tapSticker(phone, "history");
  await phone.perform(() => phone.simulator.baemin.showOffer());

  expect(getOverlay(phone, "history")).toBeNull();
});

test("does not reappear after a visit to Gotjang", async () => {
  const { phone } = await openHistory();
  await switchToApp(phone, "gotjang");
  await switchToApp(phone, "tmap");

  expect(getOverlay(phone, "history")).toBeNull();
});

test("closes by itself after a minute", async () => {
  const { phone } = await openHistory();
  await phone.advance(60_000);

  expect(getOverlay(phone, "history")).toBeNull();
});
