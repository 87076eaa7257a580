import { expect } from "./test";

export const LEDGER_TIME = Date.parse("2027-01-22T12:41:00+09:00");

export function selectTab({ page, t }, messageKey) {
  return page.getByRole("tab", { name: t(messageKey), exact: true }).click();
}

export function getField({ page, t }, messageKey) {
  return page.getByRole("textbox", { name: t(messageKey), exact: true });
}

/** From the ledger, starts an import and waits until the delivery app `app` is in front. */
export async function startImport(phone, app) {
  await phone.getButton("ledger:import.title").first().click();
  await phone.page.getByRole("button", { name: phone.t(`ledger:import.screens.${app}`) }).click();
  await expect
    .poll(async () => (await phone.simulate("getState")).foregroundPackage)
    .not.toBe("app.gotjang");
}

export function expectDaysRead({ page, t }, count) {
  const notice = page.getByTestId("overlay-notice");
  return expect(notice).toContainText(t("ledger:import.progressNotice", { count }));
}

export function returnToGotjang({ page, t }) {
  const name = t("ledger:import.returnAction");
  return page.getByTestId("overlay-notice").getByRole("button", { name, exact: true }).click();
}

export async function pickBackupFile(phone, text) {
  await phone.simulate("setState", { fileToPick: { name: "gotjang-ledger.json", text } });
  await phone.getButton("ledger:backup.pick").click();
}
