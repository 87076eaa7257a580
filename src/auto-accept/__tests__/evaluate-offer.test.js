import { evaluateOffer } from "@/auto-accept/evaluate-offer";

import { TEST_ACCEPT_RULE } from "../../../dev/testing/start-auto-accept-phone";

test.each([
  [2999, false, "ignore"],
  [3000, false, "accept"],
  [6000, false, "accept"],
  [6001, false, "ignore"],
  [6999, true, "ignore"],
  [7000, true, "accept"],
  [10_000, true, "accept"],
  [10_001, true, "ignore"]
])("a fee of %i with isBundle %s gives %s", (fee, isBundle, expectedAction) => {
  expect(evaluateOffer({ fee, isBundle }, TEST_ACCEPT_RULE)).toBe(expectedAction);
});

test.each([
  [2999, "reject"],
  [6001, "reject"],
  [null, "unreadable"]
])("with auto-reject, a fee of %s gives %s", (fee, expectedAction) => {
  const rule = { ...TEST_ACCEPT_RULE, autoReject: true };
  expect(evaluateOffer({ fee, isBundle: false }, rule)).toBe(expectedAction);
});

test("a disabled rule ignores an offer in its range", () => {
  const rule = { ...TEST_ACCEPT_RULE, enabled: false };
  expect(evaluateOffer({ fee: 4500, isBundle: false }, rule)).toBe("ignore");
});
