import { createOrder, formatStreet } from "../dev/simulator/orders";
import { expect, test } from "./support/test";

const { pickup, delivery } = createOrder(0);
/** Longer than the geocoder's 1.5-second limit, after which guidance would open without it. */
const GUIDANCE_TIMEOUT_MS = 2500;

function getSwitch({ page, t }, permission) {
  return page.getByRole("switch", { name: t(`simulator:permission.${permission}`), exact: true });
}

async function allowInSystemSettings(phone, permission) {
  await getSwitch(phone, permission).click();
  await phone.getButton("simulator:systemSettings.back").click();
}

async function completeOnboarding(phone) {
  const { page, t, getButton } = phone;
  await getButton("onboarding:safety.start").click();
  await getButton("onboarding:disclosure.agree").click();
  for (const permission of ["accessibility", "overlay"]) {
    await getButton("onboarding:permissions.openSettings").first().click();
    await allowInSystemSettings(phone, permission);
  }
  await getButton("onboarding:permissions.location.allow").click();
  await getButton("onboarding:next").click();
  await page.getByRole("radio", { name: t("common:navApp.kakaonavi") }).click();
  await getButton("onboarding:next").click();
  await getButton("onboarding:phoneMode.finish").click();
}

async function acceptTestOffer({ page, getButton }) {
  await getButton("simulator:title").click();
  await getButton("simulator:quickStart.send").click();
  await page.getByRole("button", { name: "배차수락" }).click();
}

async function expectGuidanceTo({ page }, building) {
  const navigationApp = page.getByRole("application", { name: "카카오내비" });
  await expect(navigationApp).toContainText(formatStreet(building));
  await expect(navigationApp).toContainText(`${building.lat}, ${building.lng}`);
}

async function listJobStates(phone) {
  return (await phone.getFeatureState("jobs")).jobs.map((job) => job.state);
}

test("acceptance check 1: after a fresh install, an accepted offer opens guidance to the pickup", async ({
  openPhone
}) => {
  const phone = await openPhone({ isOnboarded: false });
  await completeOnboarding(phone);

  await acceptTestOffer(phone);

  await expectGuidanceTo(phone, pickup);
  expect(await listJobStates(phone)).toEqual(["to_pickup"]);
});

test("acceptance check 2: Pickup Complete opens guidance to the delivery", async ({
  openPhone
}) => {
  const phone = await openPhone();
  await acceptTestOffer(phone);
  await expectGuidanceTo(phone, pickup);

  await phone.getButton("simulator:app.gotjang").click();
  await phone.getButton("common:completeLeg.pickup").click();

  await expectGuidanceTo(phone, delivery);
  expect(await listJobStates(phone)).toEqual(["to_delivery"]);
});

test("acceptance check 11: revoked accessibility shows the banner and opens no guidance", async ({
  openPhone
}) => {
  const phone = await openPhone();
  const { page, t, getButton } = phone;
  await getButton("simulator:title").click();
  await page.getByRole("tab", { name: t("simulator:tab.phone") }).click();
  await getSwitch(phone, "accessibility").click();
  await getButton("simulator:title").click();
  await expect(page.getByRole("alert")).toContainText(
    t("common:permissionBanner.accessibility.title")
  );

  await acceptTestOffer(phone);
  await expect(page.getByText("픽업지로 이동해주세요")).toBeVisible();
  await page.waitForTimeout(GUIDANCE_TIMEOUT_MS);

  expect(await phone.getRecords("openedUrls")).toEqual([]);
  expect(await listJobStates(phone)).toEqual([]);
});

test("Coupang's own buttons take guidance through both legs", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.acceptOffer("coupang");
  await expectGuidanceTo(phone, pickup);

  await phone.simulate("openApp", "coupang");
  const deliveryApp = phone.page.getByRole("application");
  await deliveryApp.getByRole("button", { name: "매장 도착" }).click();
  await deliveryApp.getByRole("button", { name: "픽업 완료" }).click();

  await expectGuidanceTo(phone, delivery);
});

test("Insung's guidance opens when the rider opens the address", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.acceptOffer("insung");

  await phone.page.getByRole("button", { name: "서울 강남구" }).first().click();

  await expectGuidanceTo(phone, pickup);
});

test("a restart restores the job without opening guidance again", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.acceptOffer("baemin");
  await expectGuidanceTo(phone, pickup);
  await phone.simulate("openApp", "baemin");

  await phone.open();
  await phone.page.waitForTimeout(GUIDANCE_TIMEOUT_MS);

  expect(await listJobStates(phone)).toEqual(["to_pickup"]);
  expect(await phone.getRecords("openedUrls")).toEqual([]);
});
