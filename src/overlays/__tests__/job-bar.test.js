import { formatStreet } from "../../../dev/simulator/orders";
import { disableTimers } from "../../../dev/testing/disable-timers";
import { listJobStates, listLaunches } from "../../../dev/testing/job-queries";
import {
  areOverlapping,
  getOverlay,
  getOverlayRectangle,
  isAppInFront,
  listOverlayIds,
  listOverlayTexts,
  startPhoneInApp,
  switchToApp,
  tapOverlay,
  tapSticker
} from "../../../dev/testing/overlay-queries";

disableTimers();

async function startPickup(settings) {
  const phone = await startPhoneInApp("baemin", { settings: { navApp: "tmap", ...settings } });
  const [order] = await phone.acceptOffer("baemin");
  return { phone, order };
}

async function startDelivery() {
  const { phone, order } = await startPickup();
  await phone.perform(phone.simulator.baemin.completePickup);
  return { phone, order };
}

test("shows the leg and its address over the navigation app", async () => {
  const { phone, order } = await startPickup();

  expect(listOverlayTexts(phone, "job-bar")).toEqual([
    "픽업 · 배민",
    formatStreet(order.pickup),
    "픽업 완료"
  ]);
});

test("Pickup Complete opens guidance to the delivery address", async () => {
  const { phone, order } = await startPickup();
  await tapOverlay(phone, "job-bar", "픽업 완료");

  expect(listJobStates(phone)).toEqual(["to_delivery"]);
  expect(listLaunches(phone)).toEqual([order.pickup, order.delivery]);
});

test("a double tap completes one stop", async () => {
  const { phone } = await startPickup();
  await tapOverlay(phone, "job-bar", "픽업 완료", 300);
  await tapOverlay(phone, "job-bar", "전달 완료");

  expect(listJobStates(phone)).toEqual(["to_delivery"]);
});

test("a double tap on Done does not undo the finish", async () => {
  const { phone } = await startDelivery();

  await tapOverlay(phone, "job-bar", "전달 완료", 300);
  await tapOverlay(phone, "job-bar", "되돌리기");

  expect(listJobStates(phone)).toEqual(["done"]);
});

test("a tap on the address reopens guidance", async () => {
  const { phone, order } = await startPickup();
  await phone.advance(5000);
  await tapOverlay(phone, "job-bar", formatStreet(order.pickup));

  expect(listLaunches(phone)).toEqual([order.pickup, order.pickup]);
});

test("a tap on a missing address opens the delivery app", async () => {
  const phone = await startPhoneInApp("coupang", { settings: { navApp: "tmap" } });
  await phone.acceptOffer("coupang");
  await tapOverlay(phone, "job-bar", "픽업 완료");
  await switchToApp(phone, "tmap");
  await tapOverlay(phone, "job-bar", "주소 대기 중");

  expect(isAppInFront(phone, "coupang")).toBe(true);
});

test("Done finishes the job, and Undo restores it", async () => {
  const { phone } = await startDelivery();
  await tapOverlay(phone, "job-bar", "전달 완료");
  expect(listJobStates(phone)).toEqual(["done"]);

  await tapOverlay(phone, "job-bar", "되돌리기");
  expect(listJobStates(phone)).toEqual(["to_delivery"]);
});

test("disappears when the finish can no longer be undone", async () => {
  const { phone } = await startDelivery();
  await tapOverlay(phone, "job-bar", "전달 완료", 10 * 60_000);

  expect(getOverlay(phone, "job-bar")).toBeNull();
});

test.each(["baemin", "coupang", "insung"])("is not shown over %s", async (app) => {
  const { phone } = await startPickup();
  await switchToApp(phone, app);

  expect(getOverlay(phone, "job-bar")).toBeNull();
});

test("returns with the navigation app", async () => {
  const { phone } = await startPickup();
  await tapSticker(phone, "switch");
  await tapSticker(phone, "switch");

  expect(getOverlay(phone, "job-bar")).not.toBeNull();
});

test("is not shown without accessibility, when the app in front is unknown", async () => {
  const { phone } = await startPickup();
  await phone.perform(() => phone.simulator.setState({ accessibility: "off" }));

  expect(getOverlay(phone, "job-bar")).toBeNull();
});

test("can be turned off", async () => {
  const { phone } = await startPickup({ isJobBarEnabled: false });

  expect(getOverlay(phone, "job-bar")).toBeNull();
});

test("keeps a dragged position across a restart", async () => {
  const { phone } = await startPickup();
  await phone.perform(() => phone.simulator.dragOverlay("job-bar", { x: 90, y: 60 }));
  await phone.restart();
  await switchToApp(phone, "messenger");
  await switchToApp(phone, "tmap");

  expect(getOverlay(phone, "job-bar")).toMatchObject({ x: 8, y: 60 });
});

test("narrows beside the stickers", async () => {
  const { phone } = await startPickup();
  await phone.perform(() => phone.simulator.dragOverlay("job-bar", { x: 8, y: 300 }));

  const bar = getOverlayRectangle(phone, "job-bar");
  const overlappingIds = listOverlayIds(phone).filter(
    (id) => id.startsWith("sticker:") && areOverlapping(bar, getOverlayRectangle(phone, id))
  );
  expect(bar.y).toBe(300);
  expect(overlappingIds).toEqual([]);
});
