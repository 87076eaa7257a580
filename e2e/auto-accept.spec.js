import {
  fillRange,
  openAutoAccept,
  saveRule,
  waitForDecision
} from "./support/auto-accept-actions";
import { expect, test } from "./support/test";

for (const app of ["baemin", "coupang"]) {
  test(`acceptance check 3: ${app} accepts an offer inside the range`, async ({ openPhone }) => {
    const phone = await openAutoAccept(openPhone, app);
    await saveRule(phone, ["enabled"]);

    const [{ pickup }] = await phone.simulate(`${app}.showOffer`, { fee: 4500 });

    await expect
      .poll(() => phone.getRecords("openedUrls"))
      .toMatchObject([{ destination: { lat: pickup.lat, lng: pickup.lng } }]);
    expect(await phone.getRecords("presses")).toMatchObject([{ actionType: "acceptOffer" }]);
  });

  test(`acceptance check 4: ${app} rejects an offer outside the range`, async ({ openPhone }) => {
    const phone = await openAutoAccept(openPhone, app);
    await saveRule(phone, ["enabled", "autoReject"]);

    await phone.simulate(`${app}.showOffer`, { fee: 2500 });

    await waitForDecision(phone, "rejected");
    expect(await phone.getRecords("presses")).toMatchObject([{ actionType: "rejectOffer" }]);
  });

  test(`acceptance check 4: ${app} leaves it without auto-reject`, async ({ openPhone }) => {
    const phone = await openAutoAccept(openPhone, app);
    await saveRule(phone, ["enabled"]);

    await phone.simulate(`${app}.showOffer`, { fee: 2500 });

    await waitForDecision(phone, "ignored");
    expect(await phone.getRecords("presses")).toEqual([]);
  });

  test(`acceptance check 5: a reversed ${app} range is not saved`, async ({ openPhone }) => {
    const phone = await openAutoAccept(openPhone, app);
    const storedRules = await phone.getFeatureState("autoAccept");

    await fillRange(phone, "single", "7,000", "5,000");
    await phone.getButton("common:action.save").click();

    await expect(phone.page.getByText(phone.t("autoAccept:range.minAboveMax"))).toBeVisible();
    expect(await phone.getFeatureState("autoAccept")).toEqual(storedRules);
  });
}
