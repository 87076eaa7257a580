import { disableTimers } from "../../../dev/testing/disable-timers";
import { listLaunches } from "../../../dev/testing/job-queries";
import { startTestPhone } from "../../../dev/testing/start-test-phone";

disableTimers();

const BAEMIN = "com.woowahan.bros";
const COUPANG = "com.coupang.mobile.eats.courier";
const KAKAO_NAVI = "com.locnall.KimGiSa";

function getForegroundPackage({ simulator }) {
  return simulator.getState().foregroundPackage;
}

async function startGuidedJob(options) {
  const phone = await startTestPhone(options);
  await phone.acceptOffer("baemin");
  return phone;
}

function receiveBackgroundOffer(phone, app) {
  return phone.perform(() => phone.simulator[app].showOffer({ isInBackground: true }));
}

test("an offer notification brings its app forward", async () => {
  const phone = await startGuidedJob();

  await receiveBackgroundOffer(phone, "coupang");

  expect(getForegroundPackage(phone)).toBe(COUPANG);
});

test.each(["acceptOffer", "rejectOffer"])(
  "guidance returns without a restart after %s",
  async (action) => {
    const phone = await startGuidedJob();
    await receiveBackgroundOffer(phone, "coupang");

    await phone.perform(phone.simulator.coupang[action], 3000);

    expect(getForegroundPackage(phone)).toBe(KAKAO_NAVI);
    expect(listLaunches(phone)).toHaveLength(1);
  }
);

test("guidance returns after the offer expires", async () => {
  const phone = await startGuidedJob();
  await receiveBackgroundOffer(phone, "baemin");

  await phone.advance(45_000);

  expect(getForegroundPackage(phone)).toBe(KAKAO_NAVI);
});

test("a rider who was reading the delivery app stays in it after the offer", async () => {
  const phone = await startGuidedJob();
  await phone.perform(() => phone.simulator.openApp("baemin"));
  await receiveBackgroundOffer(phone, "baemin");

  await phone.perform(phone.simulator.baemin.rejectOffer, 5000);

  expect(getForegroundPackage(phone)).toBe(BAEMIN);
});

test("an offer brings its app forward after the rider left it for an unobserved app", async () => {
  const phone = await startTestPhone();
  await phone.perform(() => phone.simulator.openApp("baemin"));
  await phone.perform(() => phone.simulator.openApp("messenger"));

  await receiveBackgroundOffer(phone, "baemin");

  expect(getForegroundPackage(phone)).toBe(BAEMIN);
});

test("guidance does not return over an app that the rider opened during the offer", async () => {
  const phone = await startGuidedJob();
  await receiveBackgroundOffer(phone, "coupang");

  await phone.perform(() => phone.simulator.openApp("messenger"), 90_000);

  expect(getForegroundPackage(phone)).not.toBe(KAKAO_NAVI);
});

test("guidance returns to a fallback app that was slow to come forward", async () => {
  const phone = await startTestPhone({ services: { config: { kakaoAppKey: "" } } });
  const { linking } = phone.runtime.services;
  const { openUrl } = linking;
  linking.openUrl = async (url) => void phone.clock.waitForDelay(600).then(() => openUrl(url));
  await phone.perform(() => phone.simulator.baemin.assignJob(), 300);
  await phone.perform(phone.runtime.screenMonitor.requestCapture, 3000);
  await receiveBackgroundOffer(phone, "coupang");

  await phone.perform(phone.simulator.coupang.rejectOffer, 3000);

  expect(getForegroundPackage(phone)).toBe("com.skt.tmap.ku");
});

test("a second app's offer waits until the first is answered", async () => {
  const phone = await startGuidedJob();
  await receiveBackgroundOffer(phone, "baemin");

  await receiveBackgroundOffer(phone, "coupang");
  expect(getForegroundPackage(phone)).toBe(BAEMIN);

  await phone.perform(phone.simulator.baemin.rejectOffer, 3000);
  expect(getForegroundPackage(phone)).toBe(COUPANG);
});

test("a notification that is not an offer switches nothing", async () => {
  const phone = await startGuidedJob();

  await phone.perform(() => phone.simulator.postNotification("baemin", "오늘의 미션이 시작됐어요"));

  expect(getForegroundPackage(phone)).toBe(KAKAO_NAVI);
});

test("the delivery phone of a pair does not switch apps", async () => {
  const phone = await startTestPhone({ settings: { phoneMode: "dual_delivery" } });

  await receiveBackgroundOffer(phone, "coupang");

  expect(getForegroundPackage(phone)).toBe("app.gotjang");
});

test("guidance returns after an offer that follows a restart", async () => {
  const phone = await startGuidedJob();
  await phone.restart();
  await phone.perform(() => phone.simulator.openApp("baemin"));
  await phone.perform(() => phone.simulator.openApp("kakaonavi"));
  await receiveBackgroundOffer(phone, "coupang");

  await phone.perform(phone.simulator.coupang.rejectOffer, 3000);

  expect(getForegroundPackage(phone)).toBe(KAKAO_NAVI);
});
