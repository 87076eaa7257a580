import { expect } from "@playwright/test";

import { formatStreet } from "../../dev/simulator/orders";
import { listScans, ROUTE_ORDERS } from "../../dev/testing/route-orders";

/** Adds a job for each order, as Address Scan does. */
export async function addJobs(phone, orders = ROUTE_ORDERS) {
  for (const scan of listScans(orders)) {
    await phone.evaluate(({ runtime }, value) => runtime.jobs.addScannedAddress(value), scan);
  }
}

export async function showRouteTab(phone) {
  await phone.simulate("openApp", "gotjang");
  await phone.evaluate(({ runtime }) => runtime.notices.dismissNotice());
  await phone.navigate("/route");
}

/** Adds the jobs and waits until the Route tab shows the first one's pickup. */
export async function openRoute(phone, orders = ROUTE_ORDERS) {
  await addJobs(phone, orders);
  await showRouteTab(phone);
  await expect(getPin(phone, orders[0].pickup).first()).toBeVisible();
}

export function getPin({ page }, building) {
  return page.getByTestId("route-map").getByLabel(`, ${formatStreet(building)},`);
}

export async function expectPinOrder(phone, buildings) {
  for (const [index, building] of buildings.entries()) {
    await expect(getPin(phone, building)).toHaveText(`${index + 1}`);
  }
}

/** Presses "Start" and waits for the navigation app. */
export async function startRoute(phone) {
  const { length } = await phone.getRecords("openedUrls");
  await phone.getButton("route:action.start").click();
  await expect.poll(() => phone.getRecords("openedUrls")).toHaveLength(length + 1);
}
