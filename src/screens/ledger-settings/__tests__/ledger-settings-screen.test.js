import { screen } from "expo-router/testing-library";

import { renderLedger } from "../../../../dev/testing/ledger-screen-actions";

test("saves typed percentages as rates and shows them in Settings", async () => {
  const { phone, press, enterText } = await renderLedger("/settings");
  await press("Monthly goal, None");
  await enterText("Monthly goal", "3,500,000원");
  await enterText("Platform fee rate", "3%");
  await press("3.3%", "radio");
  await press("Save");

  const expectedSettings = { monthlyGoal: 3_500_000, feeRate: 0.03, taxRate: 0.033 };
  expect(phone.runtime.settings.store.getState()).toMatchObject(expectedSettings);
  expect(screen.getByLabelText("Tax rate, 3.3%")).toBeOnTheScreen();
});

test("refuses values outside their ranges", async () => {
  const { phone, press, enterText } = await renderLedger("/ledger-settings");
  await enterText("Tax rate", "51");
  await enterText("Work days per month", "32");
  await press("Save");

  expect(screen.getByText("Enter a number from 0 to 50")).toBeOnTheScreen();
  expect(screen.getByText("Enter a number from 1 to 31")).toBeOnTheScreen();
  expect(phone.runtime.settings.store.getState().taxRate).toBe(0.022);
});

test("changes the start of the work day", async () => {
  const { phone, press } = await renderLedger("/settings");
  await press("Work day starts at, 6 a.m.");
  await press(/^Midnight/, "radio");
  expect(phone.runtime.settings.store.getState().workDayStartHour).toBe(0);
});
