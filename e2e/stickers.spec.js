import { getPackageName } from "../dev/simulator/apps/app-catalog";
import { formatRoadAddress, formatStreet } from "../dev/simulator/orders";
import { AGENCY_ORDERS } from "../dev/simulator/screens/build-agency-screen";
import {
  dragTo,
  getOverlay,
  startGuidance,
  switchToApp,
  tapOverlayButton,
  tapSticker
} from "./support/overlay-actions";
import { expect, test } from "./support/test";

const OPTIONS = { settings: { navApp: "tmap", motorcycleNoticeApps: ["tmap"] } };
const GREY = "rgb(91, 97, 112)";

function expectAppInFront(phone, app) {
  const getForegroundPackage = async () => (await phone.simulate("getState")).foregroundPackage;
  return expect.poll(getForegroundPackage).toBe(getPackageName(app));
}

function expectLaunchCount(phone, launchCount) {
  return expect.poll(() => phone.getRecords("openedUrls")).toHaveLength(launchCount);
}

function expectPosition(locator, { x, y }) {
  return expect.poll(() => locator.boundingBox()).toMatchObject({ x, y: expect.closeTo(y, -0.5) });
}

test("the switch sticker goes back and forth without restarting guidance", async ({
  openPhone
}) => {
  const phone = await openPhone(OPTIONS);
  await startGuidance(phone);

  await tapSticker(phone, "switch");
  await expectAppInFront(phone, "baemin");
  await expect(getOverlay(phone, "job-bar")).toBeHidden();

  await tapSticker(phone, "switch");
  await expectAppInFront(phone, "tmap");
  await expectLaunchCount(phone, 1);
});

for (const app of ["baemin", "coupang"]) {
  test(`the ${app} sticker turns dispatch off and on, and returns`, async ({ openPhone }) => {
    const phone = await openPhone(OPTIONS);
    const sticker = getOverlay(phone, `sticker:${app}_toggle`);
    await switchToApp(phone, "tmap");

    for (const isDispatchOn of [false, true]) {
      await sticker.click();
      await expect(sticker).toContainText(isDispatchOn ? "ON" : "OFF");
      expect(await phone.simulate(`${app}.getState`)).toMatchObject({ isDispatchOn });
      await expectAppInFront(phone, "tmap");
    }
  });
}

test("the job bar completes both legs and undoes the finish", async ({ openPhone }) => {
  const phone = await openPhone(OPTIONS);
  const order = await startGuidance(phone);
  const jobBar = getOverlay(phone, "job-bar");

  await tapOverlayButton(phone, "job-bar", "픽업 완료");
  await expect(jobBar).toContainText(formatStreet(order.delivery));
  await phone.skipTime(2000);
  await tapOverlayButton(phone, "job-bar", "전달 완료");
  await expect(jobBar).toContainText("배달을 마쳤어요");
  await phone.skipTime(2000);
  await tapOverlayButton(phone, "job-bar", "되돌리기");

  await expect(jobBar).toContainText(formatStreet(order.delivery));
});

test("a history row reopens guidance", async ({ openPhone }) => {
  const phone = await openPhone(OPTIONS);
  const order = await startGuidance(phone);
  await phone.skipTime(60_000);

  await tapSticker(phone, "history");
  await tapOverlayButton(phone, "history", formatStreet(order.pickup));

  await expectLaunchCount(phone, 2);
  await expect(getOverlay(phone, "history")).toBeHidden();
});

test("two scans in an agency app form one job", async ({ openPhone }) => {
  const phone = await openPhone(OPTIONS);
  const [{ pickup, delivery }] = AGENCY_ORDERS;
  await switchToApp(phone, "agency");

  await tapSticker(phone, "scan");
  await tapOverlayButton(phone, "scan", formatRoadAddress(pickup));
  await tapOverlayButton(phone, "scan", "픽업지로");
  await expect(getOverlay(phone, "job-bar")).toContainText(formatStreet(pickup));

  await tapSticker(phone, "switch");
  await expectAppInFront(phone, "agency");
  await tapSticker(phone, "scan");
  await tapOverlayButton(phone, "scan", formatRoadAddress(delivery));
  await tapOverlayButton(phone, "scan", "전달지로");

  await expect
    .poll(async () => (await phone.getFeatureState("jobs")).jobs)
    .toMatchObject([{ pickup: { lat: pickup.lat }, delivery: { lat: delivery.lat } }]);
});

test("the volume panel changes both streams", async ({ openPhone }) => {
  const phone = await openPhone(OPTIONS);
  await switchToApp(phone, "tmap");

  await tapSticker(phone, "volume");
  await tapOverlayButton(phone, "volume", "미디어 음량 키우기");
  await tapOverlayButton(phone, "volume", "통화 음량 줄이기");

  await expect(getOverlay(phone, "volume")).toContainText(/9\/15.*3\/7/);
});

test("an app added in the picker opens from its sticker", async ({ openPhone }) => {
  const phone = await openPhone({ ...OPTIONS, path: "/stickers" });
  await phone.getButton("stickers:addApp").click();
  await phone.page.getByLabel("앱 이름으로 찾기").fill("ㅇㅇ");
  await phone.page.getByRole("button", { name: "음악", exact: true }).click();
  await expect(phone.page.getByRole("switch", { name: "음악" })).toBeChecked();

  await switchToApp(phone, "tmap");
  await tapSticker(phone, "app:com.example.music");

  await expectAppInFront(phone, "com.example.music");
});

test("a dragged sticker snaps, is not pressed, and stays after a restart", async ({
  openPhone
}) => {
  const phone = await openPhone(OPTIONS);
  const sticker = getOverlay(phone, "sticker:history");
  await switchToApp(phone, "tmap");

  await dragTo(sticker, { x: 120, y: 628 });
  await expectPosition(sticker, { x: 8, y: 600 });
  await expect(getOverlay(phone, "history")).toBeHidden();

  await phone.open();
  await switchToApp(phone, "tmap");
  await expectPosition(sticker, { x: 8, y: 600 });
});

test("dragging the job bar by its button completes nothing", async ({ openPhone }) => {
  const phone = await openPhone(OPTIONS);
  await startGuidance(phone);
  const jobBar = getOverlay(phone, "job-bar");

  await dragTo(jobBar.getByRole("button", { name: "픽업 완료" }), { y: 110 });

  await expectPosition(jobBar, { x: 8, y: 70 });
  expect((await phone.getFeatureState("jobs")).jobs).toMatchObject([{ state: "to_pickup" }]);
});

test("dragging a row changes the order of the stickers", async ({ openPhone }) => {
  const phone = await openPhone({ ...OPTIONS, path: "/stickers" });
  const targetRow = await phone.page.getByTestId("sticker-handle-baemin_toggle").boundingBox();

  await dragTo(phone.page.getByTestId("sticker-handle-switch"), { y: targetRow.y + 40 });

  await expect(
    phone.page.getByRole("img", { name: /^미리보기: 주소 스캔, 배민 배차, 앱 전환,/ })
  ).toBeVisible();
});

test("acceptance check 11: stickers turn grey and lead to the fix", async ({ openPhone }) => {
  const phone = await openPhone(OPTIONS);
  const stickers = phone.page.getByTestId(/^overlay-sticker:/).getByRole("button");
  await switchToApp(phone, "baemin");

  await phone.simulate("setState", { accessibility: "off" });
  await expect(stickers).toHaveCount(6);
  for (const sticker of await stickers.all())
    await expect(sticker).toHaveCSS("background-color", GREY);
  await phone.acceptOffer("baemin");
  await tapSticker(phone, "scan");

  await expect(phone.page).toHaveURL(/\/permissions$/);
  await expect(stickers).toHaveCount(0);
  expect(await phone.getRecords("openedUrls")).toEqual([]);
});
