import { createOrder, formatRoadAddress, formatStreet } from "../dev/simulator/orders";
import { openJobMenuItem, startDeliveryLeg, startPickupLeg } from "./support/job-actions";
import { expect, test } from "./support/test";

const SMALL_PHONE_SIZE = { width: 320, height: 640 };
const MIN_TOUCH_TARGET = 48;

test("Done counts the job, and undo restores it", async ({ openPhone }) => {
  const phone = await openPhone();
  await startDeliveryLeg(phone);

  await phone.getButton("common:completeLeg.delivery").click();
  await expect(phone.page.getByLabel("오늘 완료, 1건")).toBeVisible();
  await phone.getButton("notices:undo").click();

  await expect(phone.page.getByLabel("오늘 완료, 0건")).toBeAttached();
});

test("a tap on the backdrop closes a sheet", async ({ openPhone }) => {
  const phone = await openPhone();
  await startPickupLeg(phone);
  await phone.getButton("home:menu.title").click();
  await phone.getButton("common:action.close").hover();

  await phone.page.mouse.click(100, 100);

  await expect(phone.getButton("common:action.close")).toBeHidden();
});

test("a typed address is geocoded and opens guidance", async ({ openPhone }) => {
  const building = createOrder(3).pickup;
  const phone = await openPhone();
  await startPickupLeg(phone);

  await openJobMenuItem(phone, "home:addressForm.title.pickup");
  await phone.page.getByRole("textbox").fill(formatRoadAddress(building));
  await phone.page.getByRole("textbox").press("Enter");

  await expect
    .poll(async () => (await phone.getRecords("openedUrls"))[1]?.destination)
    .toMatchObject({ lat: building.lat, lng: building.lng });
});

test("the picker opens guidance in another navigation app", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.simulate("setAppInstalled", "kakaonavi", false);
  await phone.acceptOffer("baemin");
  const picker = phone.page.getByRole("dialog");
  await expect(picker).toContainText(formatStreet(createOrder().pickup));

  await picker.getByRole("button", { name: phone.t("common:navApp.tmap") }).click();

  await expect.poll(() => phone.getRecords("openedUrls")).toMatchObject([{ navApp: "tmap" }]);
});

test("Back closes a sheet", async ({ openPhone }) => {
  const phone = await openPhone();
  await startPickupLeg(phone);
  await phone.getButton("home:menu.title").click();
  await expect(phone.page.getByRole("dialog")).toBeVisible();

  // React Native for Web calls a modal's `onRequestClose` on Escape, as Android does on Back.
  await phone.page.keyboard.press("Escape");

  await expect(phone.page.getByRole("dialog")).toBeHidden();
});

test("on a small phone, every control of a job is large enough for a thumb", async ({
  openPhone
}) => {
  const phone = await openPhone({ viewport: SMALL_PHONE_SIZE, language: "en" });
  await startPickupLeg(phone);
  await expect(phone.getButton("common:completeLeg.pickup")).toBeInViewport({ ratio: 1 });

  const controls = await phone.page
    .locator('[role="button"], [role="switch"], [role="tab"]')
    .evaluateAll((elements) =>
      elements
        .filter((element) => !element.closest('[data-testid="simulator-button"]'))
        .map((element) => ({
          label: element.ariaLabel,
          size: Math.min(element.offsetWidth, element.offsetHeight)
        }))
    );

  expect(controls.length).toBeGreaterThan(5);
  expect(controls.filter(({ label, size }) => !label || size < MIN_TOUCH_TARGET)).toEqual([]);
});
