import { disableTimers } from "../../../dev/testing/disable-timers";
import {
  completeCurrentStop,
  getCurrentStop,
  getNoticeKey,
  listLaunches
} from "../../../dev/testing/job-queries";
import { startTestPhone } from "../../../dev/testing/start-test-phone";

disableTimers();

const TMAP = "com.skt.tmap.ku";
const AUTO_START_SETTINGS = { navApp: "tmap", autoStart: true };

function getBlockedStop({ runtime }) {
  return runtime.guidance.store.getState().blockedStop;
}

describe("choosing the navigation app", () => {
  test.each(["naver", "kakaomap", "tmap", "kakaonavi"])("opens the chosen %s", async (navApp) => {
    const phone = await startTestPhone({ settings: { navApp } });

    const [{ pickup }] = await phone.acceptOffer("baemin");

    expect(phone.simulator.records.openedUrls).toMatchObject([
      { navApp, destination: { lat: pickup.lat, lng: pickup.lng } }
    ]);
  });

  test("opens no URL and asks for another app when the chosen one is not installed", async () => {
    const phone = await startTestPhone();
    phone.simulator.setAppInstalled("kakaonavi", false);

    await phone.acceptOffer("baemin");

    expect(listLaunches(phone)).toEqual([]);
    expect(getBlockedStop(phone)).toMatchObject({ leg: "pickup" });
    expect(phone.simulator.getState().foregroundPackage).toBe("app.gotjang");
  });

  test("opens the blocked stop in the app that the rider picks", async () => {
    const phone = await startTestPhone();
    phone.simulator.setAppInstalled("kakaonavi", false);
    const [order] = await phone.acceptOffer("baemin");

    phone.runtime.settings.updateSettings({ navApp: "naver" });
    await phone.perform(phone.runtime.guidance.retryBlockedStop);

    expect(listLaunches(phone)).toEqual([order.pickup]);
    expect(getBlockedStop(phone)).toBeNull();
  });

  test.each([
    ["coordinates", { state: { isOnline: false } }],
    ["its key", { services: { config: { kakaoAppKey: "" } } }]
  ])("uses another app, and says so, when Kakao Navi lacks %s", async (_, options) => {
    const phone = await startTestPhone(options);

    await phone.acceptOffer("baemin");

    expect(phone.simulator.records.openedUrls).toMatchObject([{ navApp: "tmap" }]);
    expect(getNoticeKey(phone)).toBe("notices:openedInOtherApp");
  });

  test("asks for another app when only Kakao Navi is installed and has no coordinates", async () => {
    const phone = await startTestPhone({ state: { isOnline: false } });
    ["tmap", "naver", "kakaomap"].forEach((app) => phone.simulator.setAppInstalled(app, false));

    await phone.acceptOffer("baemin");

    expect(getBlockedStop(phone).address).not.toBeNull();
  });

  test("tells a motorcycle rider once to set the two-wheeler route", async () => {
    const phone = await startTestPhone({ settings: { navApp: "naver" } });

    await phone.acceptOffer("baemin");
    await completeCurrentStop(phone);

    expect(phone.simulator.records.notifications).toMatchObject([
      { body: expect.stringContaining("이륜차") }
    ]);
  });
});

test("a launch that waits for a slow native call does not replace a newer one", async () => {
  const phone = await startTestPhone();
  const { device } = phone.runtime.services;
  const answerLate = () => phone.clock.waitForDelay(3000).then(() => true);
  jest.spyOn(device, "isAppInstalled").mockImplementationOnce(answerLate);
  const order = await phone.perform(() => phone.simulator.baemin.assignJob());

  await phone.perform(phone.simulator.baemin.completePickup, 5000);

  expect(listLaunches(phone)).toEqual([order.delivery]);
});

test("a stop that is geocoded for its launch gets its region", async () => {
  const phone = await startTestPhone({ settings: { navApp: "tmap" } });

  const order = await phone.perform(() => phone.simulator.baemin.assignJob());

  const [{ destination }] = phone.simulator.records.openedUrls;
  expect(destination.name).toContain(order.pickup.district);
});

describe("auto-start", () => {
  test("presses the start button once per leg", async () => {
    const phone = await startTestPhone({ settings: AUTO_START_SETTINGS });
    await phone.acceptOffer("baemin");

    await phone.perform(() => phone.runtime.jobs.openGuidance(getCurrentStop(phone)), 10_000);
    await completeCurrentStop(phone);

    const press = { packageName: TMAP, result: "pressed" };
    expect(phone.simulator.records.presses).toMatchObject([press, press]);
  });

  test.each([
    { delayMs: 6500, expectedPressCount: 1 },
    { delayMs: 8000, expectedPressCount: 0 }
  ])("presses $expectedPressCount times for a button $delayMs ms late", async (example) => {
    const phone = await startTestPhone({
      settings: AUTO_START_SETTINGS,
      state: { hasStartButton: false }
    });
    await phone.perform(() => phone.simulator.baemin.assignJob(), example.delayMs);

    await phone.perform(() => phone.simulator.setState({ hasStartButton: true }));

    expect(phone.simulator.records.presses).toHaveLength(example.expectedPressCount);
  });

  test("presses no start button in another app", async () => {
    const phone = await startTestPhone({ settings: AUTO_START_SETTINGS });
    await phone.perform(() => phone.simulator.baemin.assignJob(), 0);

    const nodes = [
      { text: "안내시작", isClickable: true, bounds: [0, 0, 300, 100], parentIndex: -1 }
    ];
    await phone.perform(
      () => phone.simulator.showWindow({ packageName: "com.woowahan.bros", nodes }),
      10_000
    );

    expect(phone.simulator.records.presses).toEqual([]);
  });

  test("captures nothing of the navigation app while it is off", async () => {
    const phone = await startTestPhone({ settings: { navApp: "tmap" } });

    await phone.acceptOffer("baemin");
    await phone.advance(10_000);

    expect(phone.simulator.records.captures).not.toContain(TMAP);
  });
});
