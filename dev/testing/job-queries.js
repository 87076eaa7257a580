import { selectCurrentStop } from "@/jobs/select-stops";

import { BUILDINGS } from "../simulator/orders";

/** The seed building of each guidance launch, or the search text of a launch without coordinates. */
export function listLaunches({ simulator }) {
  return simulator.records.openedUrls.map(
    ({ destination }) =>
      BUILDINGS.find(({ lat, lng }) => lat === destination.lat && lng === destination.lng) ??
      destination.name
  );
}

export function listJobs({ runtime }) {
  return runtime.jobs.store.getState().jobs;
}

export function listJobStates(phone) {
  return listJobs(phone).map((job) => job.state);
}

export function getNoticeKey({ runtime }) {
  return runtime.notices.store.getState().notice?.messageKey ?? null;
}

export function getCurrentStop({ runtime }) {
  return selectCurrentStop(runtime.jobs.store.getState());
}

/** The rider taps "Pickup Complete" or "Done" in Gotjang. */
export function completeCurrentStop(phone) {
  return phone.perform(() => phone.runtime.jobs.completeStop(getCurrentStop(phone)));
}

/** The rider completes the delivery in the delivery app and closes its dialog. */
export async function completeDeliveryInApp(phone, app) {
  await phone.perform(phone.simulator[app].completeDelivery);
  await phone.perform(() => phone.simulator[app].showPage("main"));
}
