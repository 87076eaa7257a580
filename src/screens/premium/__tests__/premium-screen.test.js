import { screen } from "expo-router/testing-library";

import { pressControl } from "../../../../dev/testing/press-control";
import { renderApp } from "../../../../dev/testing/render-app";
import { startSignedInPhone } from "../../../../dev/testing/two-phones";

async function renderPremium(billingMode) {
  const phone = await startSignedInPhone({ state: { languageCode: "en", billingMode } });
  await renderApp(phone, "/premium");
  return phone;
}

test.each([
  ["free", "Free plan"],
  ["premium", "Until Nov 13, 2026"],
  ["expired", "Ended Sep 14, 2026"],
  ["unavailable", "Couldn't check your plan"]
])("billing mode %s shows %s", async (billingMode, expectedText) => {
  await renderPremium(billingMode);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("the main action opens the store's page", async () => {
  const phone = await renderPremium("free");

  await pressControl(phone, "View on Google Play");

  expect(phone.simulator.records.storePageVisits).toHaveLength(1);
});

test("checking again finds a new entitlement", async () => {
  const phone = await renderPremium("free");
  phone.simulator.setState({ billingMode: "premium" });

  await pressControl(phone, "Check my plan again");

  expect(screen.getByText("Premium is active")).toBeOnTheScreen();
});

test("an active plan's feature row opens that feature", async () => {
  const phone = await renderPremium("premium");

  await pressControl(phone, /^Two phones/);

  expect(screen).toHavePathname("/pairing");
});
