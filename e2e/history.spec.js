import { createOrder } from "../dev/simulator/orders";
import { createStoredJobs } from "../dev/testing/stored-jobs";
import { openFirstJobDetail, pressRow, startPickupLeg } from "./support/job-actions";
import { expect, test } from "./support/test";

const TIME = Date.parse("2026-10-14T12:00:00+09:00");

function readStorage(phone) {
  return phone.evaluate(({ simulator }) => JSON.stringify(simulator.getState().storage));
}

test("scrolling History loads earlier days down to the oldest", async ({ openPhone }) => {
  const storedValues = createStoredJobs({ time: TIME, dayCount: 8, jobsPerDay: 10 });
  const { page, t } = await openPhone({ time: TIME, storedValues, path: "/history" });
  const endNote = page.getByText(t("history:retention"));
  await expect(page.getByText("10건 · 45,000원").first()).toBeVisible();
  await expect(endNote).toBeHidden();

  await page.mouse.move(195, 400);

  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(endNote).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [100] });
});

test("a job's detail names the navigation app, and deletes the job", async ({ openPhone }) => {
  const phone = await openPhone();
  await startPickupLeg(phone);
  await pressRow(phone, "home:todayAddresses");
  await openFirstJobDetail(phone);
  await expect(phone.page.getByText("카카오내비에서 열었어요")).toBeVisible();

  await phone.getButton("history:deletion.title").click();
  await phone.getButton("common:action.delete").click();

  await expect(phone.page.getByText(phone.t("history:empty.title"))).toBeVisible();
});

test("deleting everything returns to Onboarding and leaves no address", async ({ openPhone }) => {
  const phone = await openPhone();
  await startPickupLeg(phone);
  await phone.page.getByRole("tab", { name: phone.t("common:tab.settings") }).click();
  await pressRow(phone, "privacy:title");

  await pressRow(phone, "privacy:deletion.everything.title");
  await phone.getButton("common:action.delete").click();

  await expect(phone.getButton("onboarding:safety.start")).toBeVisible();
  await expect.poll(() => readStorage(phone)).not.toContain(createOrder().pickup.road);
});
