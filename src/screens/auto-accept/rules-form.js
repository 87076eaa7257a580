import { z } from "zod";

import { isRangeValid, mapApps, MAX_FEE, MIN_FEE } from "@/auto-accept/accept-rule";
import { getFeeRange } from "@/auto-accept/evaluate-offer";
import { createWonSchema } from "@/forms/number-schemas";
import { formatNumber } from "@/i18n/format";

/** The form's values, which are text, for the stored rules. */
export function createFormValues(rulesByApp) {
  const formatRange = ({ min, max }) => ({ min: formatNumber(min), max: formatNumber(max) });
  return mapApps((app) => {
    const rule = rulesByApp[app];
    return {
      enabled: rule.enabled,
      single: formatRange(getFeeRange(rule, false)),
      bundle: formatRange(getFeeRange(rule, true)),
      autoReject: rule.autoReject
    };
  });
}

/** A schema from the form's values to the rules to store. */
export function createFormSchema(t) {
  const feeSchema = createWonSchema(t, { min: MIN_FEE, max: MAX_FEE });
  const rangeSchema = z.object({ min: feeSchema, max: feeSchema }).refine(isRangeValid, {
    path: ["max"],
    message: t("autoAccept:range.minAboveMax"),
    when: ({ issues }) => issues.length === 0
  });
  const ruleSchema = z
    .object({
      enabled: z.boolean(),
      single: rangeSchema,
      bundle: rangeSchema,
      autoReject: z.boolean()
    })
    .transform(({ enabled, single, bundle, autoReject }) => ({
      enabled,
      singleMin: single.min,
      singleMax: single.max,
      bundleMin: bundle.min,
      bundleMax: bundle.max,
      autoReject
    }));
  return z.object(mapApps(() => ruleSchema));
}
