import { z } from "zod";

import { DELIVERY_APP_IDS } from "@/delivery-apps/delivery-apps";
import { isYearSupported } from "@/ledger/ledger-dates";

export const MAX_AMOUNT = 99_999_999;
export const MAX_ORDER_COUNT = 9999;
export const MAX_DISTANCE_KM = 9999;
export const MAX_NOTE_LENGTH = 200;

/** The first category of a type is its default. */
export const CATEGORIES_BY_TYPE = {
  income: [...DELIVERY_APP_IDS, "agency", "bonus", "other"],
  expense: ["fuel", "maintenance", "insurance", "meal", "lease", "other"],
  driving: ["driving"]
};
export const ENTRY_TYPES = Object.keys(CATEGORIES_BY_TYPE);

export const entryDateSchema = z.iso.date().refine(isYearSupported);

const uncompiledEntrySchema = z
  .object({
    id: z.guid(),
    date: entryDateSchema,
    type: z.enum(ENTRY_TYPES),
    amount: z.int().min(0).max(MAX_AMOUNT),
    category: z.string(),
    orderCount: z.int().min(0).max(MAX_ORDER_COUNT).nullable(),
    distanceKm: z.number().min(0).max(MAX_DISTANCE_KM).nullable(),
    source: z.enum(["manual", "import"]),
    sourceApp: z.enum(DELIVERY_APP_IDS).nullable(),
    note: z.string().max(MAX_NOTE_LENGTH),
    /** Decides which version of an entry a restore keeps. */
    updatedAt: z.int()
  })
  .refine(hasConsistentCategory, { path: ["category"] })
  .refine(({ type, distanceKm }) => (type === "driving") === (distanceKm !== null), {
    path: ["distanceKm"]
  });

/** Compiled, because validation is most of the time that reading a year takes. */
export const entrySchema = z.compile(uncompiledEntrySchema);

function hasConsistentCategory({ type, category, source, sourceApp }) {
  if (source === "import") return type === "income" && category === sourceApp;
  return CATEGORIES_BY_TYPE[type].includes(category);
}

/** The ledger holds at most one entry for each import key. A manual entry has none. */
export function getImportKey({ source, sourceApp, date }) {
  return source === "import" ? `${sourceApp}:${date}` : null;
}

/** Returns `entries` with `entry` in the position of its previous version, or else at the end. */
export function upsertEntry(entries, entry) {
  const index = entries.findIndex(({ id }) => id === entry.id);
  if (index === -1) return [...entries, entry];
  // The new version must be the later one even after the device clock was set back.
  const updatedAt = Math.max(entry.updatedAt, entries[index].updatedAt + 1);
  return entries.map((other) => (other.id === entry.id ? { ...entry, updatedAt } : other));
}

/** An imported entry stays imported only while it describes the same app and date. */
export function getSourceAfterEdit(previousEntry, { type, category, date }) {
  const isStillImported =
    previousEntry?.source === "import" &&
    previousEntry.type === type &&
    previousEntry.category === category &&
    previousEntry.date === date;
  return isStillImported
    ? { source: "import", sourceApp: previousEntry.sourceApp }
    : { source: "manual", sourceApp: null };
}

/** Returns a Map from `getKey(entry)` to the entries with that key, in their original order. */
export function groupEntries(entries, getKey) {
  const groups = new Map();
  for (const entry of entries) {
    const key = getKey(entry);
    if (groups.has(key)) groups.get(key).push(entry);
    else groups.set(key, [entry]);
  }
  return groups;
}

/** Orders by date, then income before expenses before driving. */
export function sortEntries(entries) {
  const getSortKey = ({ date, type }) => `${date}:${ENTRY_TYPES.indexOf(type)}`;
  const groups = groupEntries(entries, getSortKey);
  return [...groups.keys()].sort().flatMap((key) => groups.get(key));
}
