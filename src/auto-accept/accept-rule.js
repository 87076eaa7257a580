import { z } from "zod";

import { getFeeRange } from "@/auto-accept/evaluate-offer";

export const AUTO_ACCEPT_APPS = ["baemin", "coupang"];
export const MIN_FEE = 0;
export const MAX_FEE = 100_000;

export const DEFAULT_ACCEPT_RULE = {
  enabled: false,
  singleMin: 3000,
  singleMax: 30_000,
  bundleMin: 6000,
  bundleMax: 50_000,
  autoReject: false
};

const feeSchema = z.int().min(MIN_FEE).max(MAX_FEE);

export function isRangeValid({ min, max }) {
  return min <= max;
}

const acceptRuleSchema = z
  .object({
    enabled: z.boolean(),
    singleMin: feeSchema,
    singleMax: feeSchema,
    bundleMin: feeSchema,
    bundleMax: feeSchema,
    autoReject: z.boolean()
  })
  .refine((rule) => [false, true].every((isBundle) => isRangeValid(getFeeRange(rule, isBundle))));

/** One rule for each of `AUTO_ACCEPT_APPS`. */
export const acceptRulesSchema = z.record(z.enum(AUTO_ACCEPT_APPS), acceptRuleSchema);

/** An object with `getValue(app)` under each of `AUTO_ACCEPT_APPS`. */
export function mapApps(getValue) {
  return Object.fromEntries(AUTO_ACCEPT_APPS.map((app) => [app, getValue(app)]));
}
