import { AGENCY_PACKAGE } from "../../../dev/simulator/apps/app-catalog";
import { formatRoadAddress, formatStreet } from "../../../dev/simulator/orders";
import { AGENCY_ORDERS } from "../../../dev/simulator/screens/build-agency-screen";
import { disableTimers } from "../../../dev/testing/disable-timers";
import { getNoticeKey, listJobs, listLaunches } from "../../../dev/testing/job-queries";
import {
  getOverlay,
  isAppInFront,
  listOverlayTexts,
  rotateDisplay,
  startPhoneInApp,
  tapOverlay,
  tapSticker
} from "../../../dev/testing/overlay-queries";
import { createListNodes } from "../../../dev/testing/overlay-states";

const [firstOrder, secondOrder] = AGENCY_ORDERS;

disableTimers();

async function scanAgencyApp(content = "several") {
  const phone = await startPhoneInApp("agency", {
    settings: { navApp: "tmap" },
    state: { agency: { content } }
  });
  await tapSticker(phone, "scan");
  return phone;
}

async function scanNodes(nodes) {
  const phone = await startPhoneInApp("agency");
  await phone.perform(() => phone.simulator.showWindow({ packageName: AGENCY_PACKAGE, nodes }));
  await tapSticker(phone, "scan");
  return phone;
}

async function confirmAddress(phone, building, legLabel) {
  await tapOverlay(phone, "scan", formatRoadAddress(building));
  await tapOverlay(phone, "scan", legLabel);
}

function listHighlights(phone) {
  return getOverlay(phone, "scan").root.children.filter(({ pressId }) => pressId);
}

test("highlights a plain address, a split one, and two in one node", async () => {
  const phone = await scanAgencyApp();
  const buildings = [
    firstOrder.pickup,
    firstOrder.delivery,
    secondOrder.pickup,
    secondOrder.delivery
  ];

  expect(listHighlights(phone).map((highlight) => highlight.accessibilityLabel)).toEqual(
    buildings.map(formatRoadAddress)
  );
});

test("a highlight covers its text and is large enough to tap", async () => {
  const bounds = [150, 900, 900, 960];
  const phone = await scanNodes([{ text: "서울 강남구 테헤란로 152", bounds }]);

  expect(listHighlights(phone)).toMatchObject([{ left: 38, top: 288, width: 274, height: 56 }]);
});

test("a confirmed pickup creates a job and opens guidance", async () => {
  const phone = await scanAgencyApp();
  await confirmAddress(phone, firstOrder.pickup, "픽업지로");

  expect(listJobs(phone)).toMatchObject([{ sourceApp: "scan", state: "to_pickup" }]);
  expect(listLaunches(phone)).toEqual([firstOrder.pickup]);
  expect(getOverlay(phone, "scan")).toBeNull();
});

test("a scanned pickup and a scanned delivery form one job", async () => {
  const phone = await scanAgencyApp();
  await confirmAddress(phone, firstOrder.pickup, "픽업지로");
  await tapSticker(phone, "switch");
  await tapSticker(phone, "scan");
  await confirmAddress(phone, firstOrder.delivery, "전달지로");

  expect(listJobs(phone)).toMatchObject([
    {
      pickup: { address: { text: formatRoadAddress(firstOrder.pickup) } },
      delivery: { address: { text: formatRoadAddress(firstOrder.delivery) } }
    }
  ]);
});

test("the switch sticker returns to the scanned app, without the job bar", async () => {
  const phone = await scanAgencyApp();
  await confirmAddress(phone, firstOrder.pickup, "픽업지로");
  await tapSticker(phone, "switch");

  expect(isAppInFront(phone, "agency")).toBe(true);
  expect(getOverlay(phone, "job-bar")).toBeNull();
});

test("fills the missing address of a waiting job", async () => {
  const phone = await startPhoneInApp("coupang", { settings: { navApp: "tmap" } });
  const { simulator } = phone;
  simulator.coupang.update({ isLayoutBroken: true });
  const [order] = await phone.acceptOffer("coupang");
  const nodes = [{ text: formatRoadAddress(order.pickup), bounds: [48, 600, 1032, 684] }];
  const { packageName } = simulator.getScreen();
  await phone.perform(() => simulator.showWindow({ packageName, nodes }));
  await tapSticker(phone, "scan");
  await tapOverlay(phone, "scan", "픽업지로");

  expect(listJobs(phone)).toMatchObject([{ sourceApp: "coupang" }]);
  expect(listLaunches(phone)).toEqual([order.pickup]);
});

test("a single address is ready to confirm", async () => {
  const phone = await scanAgencyApp("one");

  expect(listOverlayTexts(phone, "scan")).toEqual(
    expect.arrayContaining(["이 주소가 맞나요?", formatStreet(firstOrder.pickup), "픽업지로"])
  );
});

test("says so when the screen has no address", async () => {
  const phone = await scanAgencyApp("none");

  expect(listOverlayTexts(phone, "scan")).toContain("이 화면에는 주소가 없어요");
});

test("says so when the screen cannot be read", async () => {
  const phone = await startPhoneInApp("agency");
  jest.spyOn(phone.runtime.services.device, "captureTopWindow").mockResolvedValue(null);
  await tapSticker(phone, "scan");

  expect(getNoticeKey(phone)).toBe("overlays:scan.unreadable");
});

test("the sheet moves to the top when it would cover the selection", async () => {
  const phone = await scanNodes([
    { text: "서울 강남구 테헤란로 152", bounds: [48, 1900, 1032, 1980] }
  ]);

  expect(listHighlights(phone)).toHaveLength(1);
  expect(getOverlay(phone, "scan").root.children.at(-1).top).toBe(0);
});

test("Next reaches every address of a long list, each with its highlight", async () => {
  const phone = await scanNodes(createListNodes(300));
  const selectedLabels = new Set();
  for (let step = 0; step < 30; step += 1) {
    await tapOverlay(phone, "scan", "다음 주소");
    const selected = listHighlights(phone).find(({ pressId }) => pressId === `select:${step}`);
    selectedLabels.add(selected.accessibilityLabel);
  }

  expect(selectedLabels.size).toBe(30);
});

test("a rotation closes it, because the highlights no longer match", async () => {
  const phone = await scanAgencyApp();
  await rotateDisplay(phone);

  expect(getOverlay(phone, "scan")).toBeNull();
});

describe("privacy", () => {
  function serializeRetainedData({ simulator }) {
    const { storage, secureStorage, overlays } = simulator.getState();
    const { httpRequests, notifications, openedUrls } = simulator.records;
    const records = { httpRequests, notifications, openedUrls };
    return JSON.stringify({ storage, secureStorage, overlays, records });
  }

  test("the screen is read once, and its app does not become observed", async () => {
    const phone = await startPhoneInApp("agency");
    const captureTopWindow = jest.spyOn(phone.runtime.services.device, "captureTopWindow");
    await tapSticker(phone, "scan");
    await confirmAddress(phone, firstOrder.pickup, "픽업지로");

    expect(captureTopWindow).toHaveBeenCalledTimes(1);
    expect(phone.simulator.getState().observedPackages).not.toContain(AGENCY_PACKAGE);
  });

  test("only the confirmed address is kept", async () => {
    const phone = await scanAgencyApp();
    await tapOverlay(phone, "scan", formatRoadAddress(secondOrder.pickup));
    await confirmAddress(phone, firstOrder.delivery, "전달지로");

    const retainedData = serializeRetainedData(phone);
    const otherTexts = [
      ...[firstOrder.pickup, secondOrder.pickup, secondOrder.delivery].map(formatStreet),
      ...[firstOrder.unit, firstOrder.phoneNumber, firstOrder.storeName, "공동현관"]
    ];
    expect(retainedData).toContain(formatStreet(firstOrder.delivery));
    expect(otherTexts.filter((text) => retainedData.includes(text))).toEqual([]);
  });

  test("closing keeps nothing", async () => {
    const phone = await scanAgencyApp("one");
    await tapOverlay(phone, "scan", "닫기");

    expect(serializeRetainedData(phone)).not.toContain(firstOrder.pickup.road);
  });
});
