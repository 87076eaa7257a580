import { parseAddress } from "@/address/parse-address";
import { buildStop } from "@/jobs/select-stops";

import { createOrder, formatRoadAddress } from "../../../dev/simulator/orders";
import { disableTimers } from "../../../dev/testing/disable-timers";
import {
  completeCurrentStop,
  listJobs,
  listJobStates,
  listLaunches
} from "../../../dev/testing/job-queries";
import { getRecordedWindow } from "../../../dev/testing/recorded-windows";
import { startTestPhone } from "../../../dev/testing/start-test-phone";

disableTimers();

const { delivery: newBuilding } = createOrder(5);

function showNewDelivery(phone, app, order) {
  return phone.perform(() => {
    phone.simulator[app].update({ jobs: [{ ...order, leg: "delivery", delivery: newBuilding }] });
    phone.simulator.openApp(app);
  });
}

test.each(["baemin", "coupang"])(
  "guidance follows a delivery address that %s changes during the leg",
  async (app) => {
    const phone = await startTestPhone();
    const [order] = await phone.acceptOffer(app);
    await phone.perform(phone.simulator[app].completePickup);

    await showNewDelivery(phone, app, order);

    expect(listLaunches(phone)).toEqual([order.pickup, order.delivery, newBuilding]);
  }
);

test("a changed address after guidance to the offer's address starts no second job", async () => {
  const phone = await startTestPhone();
  const [order] = await phone.acceptOffer("baemin");
  await completeCurrentStop(phone);

  await showNewDelivery(phone, "baemin", order);

  expect(listJobStates(phone)).toEqual(["to_delivery"]);
  expect(listLaunches(phone).at(-1)).toBe(newBuilding);
});

test("a later leg that was opened by a tap and then corrected opens at the new address", async () => {
  const phone = await startTestPhone();
  await phone.acceptOffer("baemin");
  const { jobs } = phone.runtime;
  const [job] = listJobs(phone);
  await phone.perform(() => jobs.openGuidance(buildStop(job, "delivery")));
  const address = parseAddress(formatRoadAddress(newBuilding));
  await phone.perform(() => jobs.correctAddress({ jobId: job.id, leg: "delivery", address }));

  await completeCurrentStop(phone);

  expect(listLaunches(phone).at(-1)).toBe(newBuilding);
});

test("the lot form of a road address on the same order's screen opens nothing", async () => {
  const phone = await startTestPhone();
  const showDelivery = (replacements) =>
    phone.perform(() =>
      phone.simulator.showWindow(getRecordedWindow("coupang-delivery-plain", replacements))
    );
  await showDelivery();

  await showDelivery({ "세종대로 209": "세종로 77-6" });

  expect(listLaunches(phone)).toHaveLength(1);
  expect(listJobs(phone)).toMatchObject([{ delivery: { address: { type: "road" } } }]);
});
