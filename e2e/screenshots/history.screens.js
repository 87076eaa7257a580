import { millisecondsInDay } from "date-fns/constants";

import { captureState, SCREENSHOT_TIME } from "../support/capture-state";
import {
  openFirstJobDetail,
  openJobMenuItem,
  startDeliveryLeg,
  startPickupLeg
} from "../support/job-actions";

const withDemoData = { time: SCREENSHOT_TIME, hasDemoData: true };
/** Longer than the time for which the simulator shows an offer and its outcome. */
const OFFER_DURATION_MS = 1000;

async function openDetailOfOpenJob(phone) {
  await startDeliveryLeg(phone);
  await phone.navigate("/history");
  await openFirstJobDetail(phone);
}

captureState("history/empty", { path: "/history" });
captureState("history/today", { ...withDemoData, path: "/history" });
captureState("history/earlier-days", withDemoData, async (phone) => {
  await phone.skipTime(millisecondsInDay);
  await phone.navigate("/history");
});
captureState("history/rejected-and-cancelled", withDemoData, async (phone) => {
  await startPickupLeg(phone);
  await openJobMenuItem(phone, "home:menu.cancel");
  await phone.getButton("home:menu.cancel").click();
  for (const action of ["coupang.showOffer", "coupang.rejectOffer"]) {
    await phone.simulate(action);
    await phone.page.waitForTimeout(OFFER_DURATION_MS);
  }
  await phone.simulate("openApp", "gotjang");
  await phone.navigate("/history");
});
captureState("history/job", withDemoData, openDetailOfOpenJob);
captureState("history/delete-job", withDemoData, async (phone) => {
  await openDetailOfOpenJob(phone);
  await phone.getButton("history:deletion.title").click();
});
captureState("history/job-not-found", { path: "/job" });
