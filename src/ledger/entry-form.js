import { z } from "zod";

import { createNumberSchema, createWonSchema } from "@/forms/number-schemas";
import { formatNumber } from "@/i18n/format";
import {
  CATEGORIES_BY_TYPE,
  MAX_AMOUNT,
  MAX_DISTANCE_KM,
  MAX_NOTE_LENGTH,
  MAX_ORDER_COUNT
} from "@/ledger/entry";
import { FIRST_YEAR, isYearSupported, LAST_YEAR } from "@/ledger/ledger-dates";

/** The editor keeps the text of fields that the selected type hides, but does not save it. */
function createHiddenFieldSchema(savedValue) {
  return z.string().transform(() => savedValue);
}

/** From the editor's text fields to the fields of `ledger.saveEntry`, without the ID. */
export function createEntryFormSchema(t) {
  const dateError = t("ledger:editor.dateOutOfRange", { first: FIRST_YEAR, last: LAST_YEAR });
  const noteError = t("ledger:editor.noteTooLong", { limit: MAX_NOTE_LENGTH });
  const amount = createWonSchema(t, { min: 1, max: MAX_AMOUNT });
  const orderCount = createNumberSchema(t, {
    min: 0,
    max: MAX_ORDER_COUNT,
    unitPattern: /건$/,
    emptyValue: null
  });
  const distanceKm = createNumberSchema(t, {
    min: 0.1,
    max: MAX_DISTANCE_KM,
    unitPattern: /km$/i,
    fractionDigits: 2
  });
  const createTypeSchema = (type, visibleFields) =>
    z.object({
      type: z.literal(type),
      date: z.string().refine(isYearSupported, dateError),
      category: z.enum(CATEGORIES_BY_TYPE[type]),
      note: z.string().trim().max(MAX_NOTE_LENGTH, noteError),
      amount: createHiddenFieldSchema(0),
      orderCount: createHiddenFieldSchema(null),
      distanceKm: createHiddenFieldSchema(null),
      ...visibleFields
    });
  return z.discriminatedUnion("type", [
    createTypeSchema("income", { amount, orderCount }),
    createTypeSchema("expense", { amount }),
    createTypeSchema("driving", { distanceKm })
  ]);
}

/** The editor's text fields for a stored entry, or for `{ type, date }` of a new one. */
export function createEntryFormValues({
  type,
  date,
  category,
  amount,
  orderCount,
  distanceKm,
  note
}) {
  return {
    type,
    date,
    category: category ?? CATEGORIES_BY_TYPE[type][0],
    amount: amount ? formatNumber(amount) : "",
    orderCount: String(orderCount ?? ""),
    distanceKm: String(distanceKm ?? ""),
    note: note ?? ""
  };
}
