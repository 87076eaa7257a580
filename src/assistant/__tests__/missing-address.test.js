import { disableTimers } from "../../../dev/testing/disable-timers";
import {
  completeCurrentStop,
  getCurrentStop,
  getNoticeKey,
  listJobs
} from "../../../dev/testing/job-queries";
import { startTestPhone } from "../../../dev/testing/start-test-phone";

disableTimers();

function getErrorJobId({ runtime }) {
  return runtime.jobs.store.getState().addressNotFoundJobId;
}

test.each(["baemin", "coupang"])(
  "a %s screen without its address is reported once",
  async (app) => {
    const phone = await startTestPhone({ settings: { language: "en" } });
    phone.simulator[app].update({ isLayoutBroken: true });
    await phone.acceptOffer(app);

    await phone.advance(5000);
    await phone.perform(phone.runtime.screenMonitor.requestCapture, 10_000);

    expect(phone.simulator.records.notifications).toMatchObject([
      { body: "Address not found — use Scan" }
    ]);
    expect(getErrorJobId(phone)).toBe(listJobs(phone)[0].id);
  }
);

test("an unrecognized screen after an acceptance is reported", async () => {
  const phone = await startTestPhone();
  await phone.perform(() => phone.simulator.baemin.showOffer());
  await phone.perform(phone.simulator.baemin.acceptOffer, 200);

  const nodes = [{ text: "새로운 화면", bounds: [0, 0, 300, 100], parentIndex: -1 }];
  await phone.perform(
    () => phone.simulator.showWindow({ packageName: "com.woowahan.bros", nodes }),
    5000
  );

  expect(getNoticeKey(phone)).toBe("notices:addressNotFound");
});

test("the report is cleared when the address appears", async () => {
  const phone = await startTestPhone();
  phone.simulator.baemin.update({ isLayoutBroken: true });
  await phone.acceptOffer("baemin");
  await phone.advance(5000);

  await phone.perform(() => phone.simulator.baemin.update({ isLayoutBroken: false }));

  expect(getErrorJobId(phone)).toBeNull();
});

test("an Insung address that the rider has not opened is pending", async () => {
  const phone = await startTestPhone();
  await phone.acceptOffer("insung");

  await phone.advance(20_000);

  expect(phone.simulator.records.notifications).toEqual([]);
  expect(getCurrentStop(phone)).toMatchObject({ leg: "pickup", address: null });
});

test("a Coupang delivery address before the pickup is pending", async () => {
  const phone = await startTestPhone();
  await phone.acceptOffer("coupang");

  await completeCurrentStop(phone);
  await phone.advance(20_000);

  expect(phone.simulator.records.notifications).toEqual([]);
});
