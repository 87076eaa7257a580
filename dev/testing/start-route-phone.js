import { formatStreetAddress } from "@/address/address";
import { selectOpenStops } from "@/jobs/select-stops";

import { formatStreet } from "../simulator/orders";
import { listScans, ROUTE_ORDERS } from "./route-orders";
import { startSignedInPhone } from "./two-phones";

/** A premium phone with a job for each of `orders`. Other options are those of `startTestPhone`. */
export async function startRoutePhone({ orders = ROUTE_ORDERS, ...options } = {}) {
  const phone = await startSignedInPhone({ settings: { navApp: "tmap" }, ...options });
  await addJobs(phone, orders);
  return phone;
}

export async function addJobs(phone, orders) {
  for (const scan of listScans(orders)) {
    await phone.perform(() => phone.runtime.jobs.addScannedAddress(scan));
  }
  await phone.perform(() => phone.simulator.openApp("gotjang"));
}

export function listOpenStops({ runtime }) {
  return selectOpenStops(runtime.jobs.store.getState());
}

/** In visiting order, with null for a pending address. */
export function listStreets(phone) {
  return listOpenStops(phone).map(({ address }) => address && formatStreetAddress(address));
}

export function findStop(phone, building) {
  return listOpenStops(phone)[listStreets(phone).indexOf(formatStreet(building))];
}
