import { createOrder } from "../../dev/simulator/orders";
import { openFirstJobDetail } from "../support/job-actions";
import { getOverlay, tapOverlayButton, tapSticker } from "../support/overlay-actions";
import { expect } from "../support/test";
import { pairPhones, signIn } from "../support/two-phones";
import {
  CHAT_TEXT,
  JOB_BUILDINGS,
  PERSONAL_FIELDS,
  REJECTED_BUILDING,
  UNCONFIRMED_BUILDING
} from "./canaries";

const [firstBuilding, secondBuilding, scannedBuilding, relayedBuilding] = JOB_BUILDINGS;
const ORDER = { ...PERSONAL_FIELDS, pickup: firstBuilding, delivery: secondBuilding };

function waitForGuidance(phone, { lat }) {
  return expect
    .poll(async () => (await phone.getRecords("openedUrls")).at(-1)?.destination.lat)
    .toBe(lat);
}

function waitForLastJob(phone, state) {
  return expect
    .poll(async () => (await phone.getFeatureState("jobs")).jobs.at(-1)?.state)
    .toBe(state);
}

async function showPageUntilCaptured(phone, app, page) {
  const captureCount = (await phone.getRecords("captures")).length;
  await phone.simulate(`${app}.showPage`, page);
  await expect
    .poll(async () => (await phone.getRecords("captures")).length)
    .toBeGreaterThan(captureCount);
}

async function playJob(phone, app) {
  await phone.acceptOffer(app, ORDER);
  await waitForLastJob(phone, "to_pickup");
  if (app === "insung") await showPageUntilCaptured(phone, app, "pickupAddress");
  await waitForGuidance(phone, ORDER.pickup);
  await showPageUntilCaptured(phone, app, app === "insung" ? "deliveryAddress" : "chat");
  await phone.simulate(`${app}.completePickup`);
  await waitForGuidance(phone, ORDER.delivery);
  await phone.simulate(`${app}.completeDelivery`);
  await waitForLastJob(phone, "done");
}

async function rejectOffer(phone) {
  await phone.simulate("baemin.showOffer", { ...ORDER, delivery: REJECTED_BUILDING });
  await showPageUntilCaptured(phone, "baemin", "main");
  await phone.simulate("baemin.rejectOffer");
  await waitForLastJob(phone, "rejected");
}

async function scanAddress(phone) {
  const fields = { ...PERSONAL_FIELDS, pickup: scannedBuilding, delivery: UNCONFIRMED_BUILDING };
  const orders = [createOrder(0, fields), createOrder(1, fields)];
  await phone.simulate("setState", { agency: { orders } });
  await phone.simulate("openApp", "agency");
  await tapSticker(phone, "scan");
  await expect(getOverlay(phone, "scan")).toBeVisible();
  await phone.simulate("pressOverlay", "scan", "select:0");
  await tapOverlayButton(phone, "scan", phone.t("overlays:scan.confirm.pickup"));
  await waitForGuidance(phone, scannedBuilding);
  await phone.evaluate(({ runtime }) =>
    runtime.jobs.finishJob(runtime.jobs.store.getState().activeJobId)
  );
}

async function reportMissingAddress(phone) {
  await phone.simulate("coupang.update", { isLayoutBroken: true });
  await phone.simulate("coupang.assignJob", { ...ORDER, leg: "delivery" });
  await expect.poll(() => phone.getRecords("notifications")).not.toEqual([]);
  await phone.simulate("coupang.cancelJob");
  await waitForLastJob(phone, "cancelled");
}

/** The update rests in the phone's queue, then in the database, then on the navigation phone. */
async function relayJob(phone, navPhone, audit) {
  await Promise.all([signIn(phone), signIn(navPhone)]);
  await pairPhones(phone, navPhone);
  await navPhone.simulate("setState", { isOnline: false });
  await phone.simulate("setState", { isOnline: false });
  await phone.simulate("baemin.assignJob", { ...ORDER, pickup: relayedBuilding });
  const getUpdates = async () => (await phone.getFeatureState("relay")).updates;
  await expect.poll(getUpdates).toMatchObject([{ isSent: false }]);
  await audit.takeSnapshot();

  await phone.simulate("setState", { isOnline: true });
  await expect.poll(getUpdates).toMatchObject([{ isSent: true }]);
  await audit.takeSnapshot();

  await navPhone.simulate("setState", { isOnline: true });
  await waitForGuidance(navPhone, relayedBuilding);
}

async function exportLedger(phone) {
  await phone.evaluate(async ({ runtime }) => {
    const { workDay } = runtime.jobs.store.getState();
    const entry = { id: crypto.randomUUID(), date: workDay, type: "income", amount: 90_000 };
    const details = { category: "baemin", orderCount: 20, distanceKm: null, note: "" };
    await runtime.ledger.saveEntry({ ...entry, ...details });
    await runtime.ledger.shareBackup();
    await runtime.ledger.shareCsv(workDay.slice(0, 4));
  });
  expect(await phone.getRecords("sharedFiles")).toHaveLength(2);
}

async function openJobDetail(phone) {
  await phone.simulate("openApp", "gotjang");
  await phone.navigate("/history");
  await openFirstJobDetail(phone);
  await expect(phone.page).toHaveURL(/\/job/);
}

/** Uses every feature that handles an address, with canaries on each screen. */
export async function playCanaryShift(phone, navPhone, audit) {
  for (const app of ["baemin", "coupang", "insung"]) {
    await phone.simulate(`${app}.update`, { chatText: CHAT_TEXT });
    await playJob(phone, app);
  }
  await rejectOffer(phone);
  await scanAddress(phone);
  await reportMissingAddress(phone);
  await relayJob(phone, navPhone, audit);
  await exportLedger(phone);
  await openJobDetail(phone);
  await audit.takeSnapshot();
}
