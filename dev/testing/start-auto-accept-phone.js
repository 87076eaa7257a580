import { mapApps } from "@/auto-accept/accept-rule";

import { startTestPhone } from "./start-test-phone";

export const TEST_ACCEPT_RULE = {
  enabled: true,
  singleMin: 3000,
  singleMax: 6000,
  bundleMin: 7000,
  bundleMax: 10_000,
  autoReject: false
};

/** A premium phone with `TEST_ACCEPT_RULE`, changed by `ruleChanges`, for both apps. */
export async function startAutoAcceptPhone(ruleChanges, options) {
  const phone = await startTestPhone(options);
  await phone.perform(phone.runtime.account.signIn);
  await phone.runtime.autoAccept.saveRules(
    mapApps(() => ({ ...TEST_ACCEPT_RULE, ...ruleChanges }))
  );
  return phone;
}

/** What each press that reached a delivery app did, such as "acceptOffer". */
export function listPressedActions({ simulator }) {
  return simulator.records.presses
    .filter(({ result }) => result === "pressed")
    .map(({ actionType }) => actionType);
}
