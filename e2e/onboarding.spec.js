import { expect, test } from "./support/test";

test("after declining the disclosure, Fix asks for consent before it opens settings", async ({
  openPhone
}) => {
  const phone = await openPhone({ isOnboarded: false });
  for (const messageKey of [
    "safety.start",
    "disclosure.decline",
    "permissions.later",
    "next",
    "phoneMode.finish"
  ]) {
    await phone.getButton(`onboarding:${messageKey}`).click();
  }

  await phone.getButton("common:permissionBanner.fix").click();
  await phone.getButton("onboarding:permissions.accessibility.review").click();
  await phone.getButton("onboarding:disclosure.agree").click();

  await expect
    .poll(async () => (await phone.simulate("getState")).systemSettingsScreen)
    .toBe("accessibility");
});

test("choosing two phones continues to Pairing, and Back leads to Home", async ({ openPhone }) => {
  const phone = await openPhone({ isOnboarded: false, path: "/onboarding/phone-mode" });
  const { page, t, getButton } = phone;

  await page
    .getByRole("radio", { name: t("settings:phoneMode.option.dual_delivery.label") })
    .click();
  await getButton("onboarding:phoneMode.pair").click();
  await expect(page).toHaveURL(/\/pairing$/);
  await getButton("common:action.back").click();

  await expect(page.getByRole("switch", { name: t("home:masterSwitch") })).toBeChecked();
});
