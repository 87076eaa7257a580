import { z } from "zod";

import {
  convertRateToPercent,
  createNumberSchema,
  createRateSchema,
  createWonSchema
} from "@/forms/number-schemas";
import { formatNumber } from "@/i18n/format";
import { MAX_AMOUNT } from "@/ledger/entry";

/** Withholding with local tax: 2.2% on payments from 2027, 3.3% before. */
export const TAX_PERCENT_PRESETS = ["2.2", "3.3"];

/** From the text fields to changes for `settings.updateSettings`. An empty goal means no goal. */
export function createSettingsFormSchema(t) {
  const rateSchema = createRateSchema(t, { maxPercent: 50 });
  return z.object({
    monthlyGoal: createWonSchema(t, { min: 0, max: MAX_AMOUNT, emptyValue: 0 }),
    workDaysPerMonth: createNumberSchema(t, { min: 1, max: 31, unitPattern: /일$/ }),
    taxRate: rateSchema,
    feeRate: rateSchema
  });
}

export function createSettingsFormValues(settings) {
  return {
    monthlyGoal: settings.monthlyGoal ? formatNumber(settings.monthlyGoal) : "",
    workDaysPerMonth: String(settings.workDaysPerMonth),
    taxRate: String(convertRateToPercent(settings.taxRate)),
    feeRate: String(convertRateToPercent(settings.feeRate))
  };
}
