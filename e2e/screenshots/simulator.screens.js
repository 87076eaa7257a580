import { captureState, OUTPUT_DIRECTORY } from "../support/capture-state";
import { expect, test } from "../support/test";

const APP_STATES = {
  "baemin-offer": ["baemin.showOffer"],
  "baemin-bundle": ["baemin.showOffer", { orderCount: 2 }],
  "baemin-banner": ["baemin.showOffer", { isBanner: true }],
  "baemin-delivery": ["baemin.assignJob", { leg: "delivery" }],
  "coupang-offer": ["coupang.showOffer"],
  "coupang-pickup": ["coupang.assignJob"],
  "insung-offer": ["insung.showOffer"],
  agency: ["openApp", "agency"],
  "system-settings": ["openApp", "settings"]
};

// With the master switch off, the assistant leaves each app in front.
for (const [name, simulatorCall] of Object.entries(APP_STATES)) {
  captureState(`simulator/${name}`, { settings: { isAssistantEnabled: false } }, (phone) =>
    phone.simulate(...simulatorCall)
  );
}

for (const tab of ["delivery", "phone", "other"]) {
  captureState(`simulator/controls-${tab}`, {}, async ({ page, t, getButton }) => {
    await getButton("simulator:title").click();
    await page.getByRole("tab", { name: t(`simulator:tab.${tab}`) }).click();
  });
}

for (const language of ["ko", "en"]) {
  test(`simulator/wide-window (${language})`, async ({ openPhone }) => {
    const phone = await openPhone({ language, viewport: { width: 1280, height: 890 } });
    const frame = phone.page.frameLocator("iframe");
    await phone.getButton("simulator:quickStart.send").click();
    await frame.getByRole("button", { name: "배차수락" }).click();
    await expect(frame.getByRole("button", { name: "안내시작" })).toBeVisible();
    await phone.page.screenshot({
      path: `${OUTPUT_DIRECTORY}/simulator/wide-window.${language}.png`
    });
  });
}
