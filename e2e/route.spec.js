import { formatStreet } from "../dev/simulator/orders";
import { NEAREST_ORDER, ROUTE_ORDERS, SHORTEST_ORDER } from "../dev/testing/route-orders";
import {
  addJobs,
  expectPinOrder,
  getPin,
  openRoute,
  showRouteTab,
  startRoute
} from "./support/route-actions";
import { expect, test } from "./support/test";
import { openSignedInPhone } from "./support/two-phones";

const OPTIONS = { language: "en", settings: { navApp: "tmap" } };
const [first, second, third] = ROUTE_ORDERS;

async function expectLastDestination(phone, { lat, lng }) {
  await expect
    .poll(async () => (await phone.getRecords("openedUrls")).at(-1)?.destination)
    .toMatchObject({ lat, lng });
}

test("acceptance check 9: Sort shortest numbers each pickup first, and Start opens stop 1", async ({
  openPhone
}) => {
  const phone = await openSignedInPhone(openPhone, OPTIONS);
  await openRoute(phone);

  await phone.page.getByRole("button", { name: "Sort shortest" }).click();
  await expectPinOrder(phone, NEAREST_ORDER);

  await startRoute(phone);
  await expectLastDestination(phone, NEAREST_ORDER[0]);
});

test("acceptance check 12: an empty app shows No stops today", async ({ openPhone }) => {
  const { page } = await openPhone(OPTIONS);

  await page.getByRole("tab", { name: "Route" }).click();

  await expect(page.getByText("No stops today")).toBeVisible();
});

test("a tapped order survives a restart and advances stop by stop", async ({ openPhone }) => {
  const phone = await openPhone(OPTIONS);
  await openRoute(phone);
  for (const building of SHORTEST_ORDER) await getPin(phone, building).click();
  await startRoute(phone);

  await phone.open("/route");
  await showRouteTab(phone);
  await expectPinOrder(phone, SHORTEST_ORDER);

  await phone.getButton("common:completeLeg.pickup").click();
  await expectLastDestination(phone, SHORTEST_ORDER[1]);
});

test("each pin at one building can be tapped on a small phone", async ({ openPhone }) => {
  const phone = await openPhone({ ...OPTIONS, viewport: { width: 320, height: 640 } });
  const { pickup } = first;
  await openRoute(phone, [first, { ...second, pickup }, { ...third, pickup }]);
  await expect(getPin(phone, pickup)).toHaveCount(3);

  for (const pin of await getPin(phone, pickup).all()) await pin.click();

  await expect(getPin(phone, pickup)).toHaveText(["1", "2", "3"]);
});

test("unplaced stops get their pins on reconnect", async ({ openPhone }) => {
  const phone = await openPhone({ ...OPTIONS, state: { isOnline: false } });
  await addJobs(phone, [first]);
  await showRouteTab(phone);
  await expect(phone.page.getByText(/^Unplaced/)).toHaveCount(2);

  await phone.simulate("setState", { isOnline: true });

  await expectPinOrder(phone, [first.pickup, first.delivery]);
});

test("the map pans and the sheet expands by dragging", async ({ openPhone }) => {
  const phone = await openPhone(OPTIONS);
  await openRoute(phone);
  await expect(getPin(phone, third.delivery)).toBeVisible();
  const { mouse } = phone.page;
  const drag = async ([x, y], [endX, endY]) => {
    await mouse.move(x, y);
    await mouse.down();
    await mouse.move(endX, endY, { steps: 10 });
    await mouse.up();
  };
  const getPinX = async () => (await getPin(phone, first.pickup).boundingBox()).x;
  const fittedX = await getPinX();

  await drag([20, 200], [120, 200]);
  await expect.poll(getPinX).toBeGreaterThan(fittedX + 50);

  const { y } = await phone.getButton("route:sheet.expand").boundingBox();
  await drag([100, y + 40], [100, y - 100]);
  await expect(phone.page.getByText(formatStreet(third.delivery)).last()).toBeInViewport();
});
