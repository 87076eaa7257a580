import { DELIVERY_APP_PACKAGES } from "@/delivery-apps/delivery-apps";

import { createManualClock } from "../../testing/create-manual-clock";
import { createSimulator } from "../create-simulator";
import { GRANTED_PERMISSIONS } from "../initial-state";

const BAEMIN = DELIVERY_APP_PACKAGES.baemin;

async function startSimulator(state) {
  const clock = createManualClock();
  const backend = { adapter: async (config) => ({ status: 200, data: "{}", config }) };
  const simulator = createSimulator({
    clock,
    backend,
    state: { ...GRANTED_PERMISSIONS, ...state }
  });
  const services = simulator.startProcess();
  const screenListener = jest.fn();
  services.device.addListener("onScreenChanged", screenListener);
  await services.device.setObservedPackages([BAEMIN]);
  return { ...services, clock, simulator, screenListener };
}

async function createPressRequest(device, findNode, method = "click") {
  const [{ windowId, packageName, nodes }] = await device.captureObservedWindows([BAEMIN]);
  const expectedNodes = nodes.map(({ text, contentDescription }, nodeIndex) => ({
    nodeIndex,
    text,
    contentDescription
  }));
  const nodeIndex = nodes.findIndex(findNode);
  return {
    windowId,
    packageName,
    nodeIndex,
    expectedNodeCount: nodes.length,
    expectedNodes,
    method
  };
}

const isAcceptButton = (node) => node.viewId === "신규배차_수락버튼";
const isBannerText = (node) => node.text?.startsWith("신규배달");

test("only an observed package sends screen events", async () => {
  const { simulator, clock, screenListener } = await startSimulator();
  simulator.coupang.showOffer();
  simulator.openApp("baemin");
  await clock.advance();
  expect(screenListener.mock.calls).toEqual([[{ packageName: BAEMIN }]]);
});

test.each(["off", "disconnected"])("nothing is read while accessibility is %s", async (value) => {
  const { simulator, clock, device, screenListener } = await startSimulator({
    accessibility: value
  });
  simulator.baemin.showOffer();
  await clock.advance();
  expect(screenListener).not.toHaveBeenCalled();
  expect(await device.captureTopWindow()).toBeNull();
});

test("a covered app is unreadable", async () => {
  const { simulator, device } = await startSimulator();
  simulator.baemin.showOffer({ isInBackground: true });
  expect(await device.captureObservedWindows([BAEMIN])).toEqual([]);
});

test("a verified press accepts the offer", async () => {
  const { simulator, clock, device } = await startSimulator();
  const [order] = simulator.baemin.showOffer();
  expect(await device.pressNode(await createPressRequest(device, isAcceptButton))).toBe("pressed");
  await clock.advance(1000);
  expect(simulator.baemin.getState().jobs).toMatchObject([order]);
});

test("a press on a replaced offer is stale", async () => {
  const { simulator, device } = await startSimulator();
  simulator.baemin.showOffer({ fee: 4500 });
  const request = await createPressRequest(device, isAcceptButton);
  simulator.baemin.showOffer({ fee: 2500 });
  expect(await device.pressNode(request)).toBe("stale");
});

test("Baemin's banner takes a gesture and no click", async () => {
  const { simulator, device } = await startSimulator();
  simulator.baemin.showOffer({ isBanner: true });
  expect(await device.pressNode(await createPressRequest(device, isBannerText))).toBe("failed");
  await device.pressNode(await createPressRequest(device, isBannerText, "gesture"));
  expect(simulator.baemin.getState().offer.isBanner).toBe(false);
});

test("an unanswered offer expires without a job", async () => {
  const { simulator, clock } = await startSimulator();
  simulator.baemin.showOffer();
  await clock.advance(41_000);
  expect(simulator.baemin.getState()).toMatchObject({ offer: null, jobs: [] });
});

test("an accepted offer becomes a job when the next offer follows at once", async () => {
  const { simulator } = await startSimulator();
  const orders = simulator.baemin.showOffer();
  simulator.baemin.acceptOffer();
  simulator.baemin.showOffer();
  expect(simulator.baemin.getState().jobs).toMatchObject(orders);
});

test("a killed process receives no delay and no event", async () => {
  const { simulator, clock, device, screenListener } = await startSimulator();
  const delayListener = jest.fn();
  device.waitForDelay(100).then(delayListener);
  await simulator.startProcess().device.setObservedPackages([BAEMIN]);
  simulator.baemin.showOffer();
  await clock.advance(1000);
  expect(delayListener).not.toHaveBeenCalled();
  expect(screenListener).not.toHaveBeenCalled();
});

test("a background launch without the overlay permission fails silently", async () => {
  const { simulator, linking } = await startSimulator({ canDrawOverlays: false });
  simulator.openApp("baemin");
  await linking.openUrl("kakaomap://route?ep=37.5,127.1&by=car");
  expect(simulator.getState().foregroundPackage).toBe(BAEMIN);
});

test("a request fails while the phone is offline", async () => {
  const { http } = await startSimulator({ isOnline: false });
  await expect(http.get("/healthz")).rejects.toMatchObject({ code: "ERR_NETWORK" });
});

test("a tap on the label inside the start button starts guidance", async () => {
  const { simulator, linking } = await startSimulator();
  await linking.openUrl("kakaomap://route?ep=37.5,127.1&by=car");
  simulator.tapText("안내시작");
  expect(Object.values(simulator.getState().routes)).toMatchObject([{ phase: "guiding" }]);
});
