import { parseAddress } from "@/address/parse-address";

import { createOrder, formatRoadAddress } from "../../../dev/simulator/orders";
import {
  completeCurrentStop,
  getNoticeKey,
  listJobs,
  listJobStates,
  listLaunches
} from "../../../dev/testing/job-queries";
import { startTestPhone } from "../../../dev/testing/start-test-phone";

const AGENCY_PACKAGE = "com.example.agency";
const order = createOrder(7);

function scan(phone, leg, building, packageName = AGENCY_PACKAGE) {
  const address = parseAddress(formatRoadAddress(building));
  return phone.perform(() => phone.runtime.jobs.addScannedAddress({ address, leg, packageName }));
}

test("a scanned pickup and a scanned delivery form one job", async () => {
  const phone = await startTestPhone();

  await scan(phone, "pickup", order.pickup);
  await scan(phone, "delivery", order.delivery);
  await completeCurrentStop(phone);

  expect(listJobStates(phone)).toEqual(["to_delivery"]);
  expect(listLaunches(phone)).toEqual([order.pickup, order.delivery]);
});

test("a pickup scanned after its delivery comes first", async () => {
  const phone = await startTestPhone();

  await scan(phone, "delivery", order.delivery);
  await scan(phone, "pickup", order.pickup);

  expect(listJobStates(phone)).toEqual(["to_pickup"]);
  expect(listLaunches(phone).at(-1)).toBe(order.pickup);
});

test("a pickup scanned long after a lone delivery starts another job", async () => {
  const phone = await startTestPhone();
  await scan(phone, "delivery", order.delivery);
  await phone.advance(10 * 60_000);

  await scan(phone, "pickup", order.pickup);

  expect(listJobStates(phone)).toEqual(["to_delivery", "to_pickup"]);
  expect(getNoticeKey(phone)).toBe("notices:addressSaved");
});

test("scanning an address again adds nothing", async () => {
  const phone = await startTestPhone();

  await scan(phone, "pickup", order.pickup);
  await scan(phone, "pickup", order.pickup);

  expect(listJobs(phone)).toHaveLength(1);
  expect(listLaunches(phone)).toHaveLength(1);
});

test("a scan in a delivery app fills that app's waiting job", async () => {
  const phone = await startTestPhone();
  phone.simulator.baemin.update({ isLayoutBroken: true });
  await phone.acceptOffer("baemin");

  await scan(phone, "pickup", order.pickup, "com.woowahan.bros");

  expect(listJobs(phone)).toMatchObject([{ sourceApp: "baemin" }]);
  expect(listLaunches(phone)).toEqual([order.pickup]);
});

test("a scan in another app leaves a delivery app's pending address alone", async () => {
  const phone = await startTestPhone();
  await phone.acceptOffer("coupang");

  await scan(phone, "delivery", order.delivery);

  expect(listJobs(phone)).toMatchObject([
    { sourceApp: "coupang", delivery: null },
    { sourceApp: "scan" }
  ]);
});
