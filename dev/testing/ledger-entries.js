import { subDays } from "date-fns/subDays";

import { formatDay } from "@/jobs/work-day";
import { groupEntries } from "@/ledger/entry";
import { getMonth } from "@/ledger/ledger-dates";

let entryCount = 0;

/** A valid ledger entry with a new ID: manual Baemin income, unless `overrides` differ. */
export function createEntry(overrides) {
  entryCount += 1;
  return {
    id: `00000000-0000-4000-8000-${String(entryCount).padStart(12, "0")}`,
    date: "2027-01-21",
    type: "income",
    amount: 100_000,
    category: "baemin",
    orderCount: null,
    distanceKm: null,
    source: "manual",
    sourceApp: null,
    note: "",
    updatedAt: Date.UTC(2027, 0, 1),
    ...overrides
  };
}

export function createImportedEntry({ sourceApp = "baemin", ...overrides } = {}) {
  return createEntry({ source: "import", sourceApp, category: sourceApp, ...overrides });
}

export function createExpense(overrides) {
  return createEntry({ type: "expense", category: "fuel", amount: 12_000, ...overrides });
}

export function createDrivingEntry(overrides) {
  const defaults = { type: "driving", category: "driving", amount: 0, distanceKm: 86 };
  return createEntry({ ...defaults, ...overrides });
}

/** Entries of every type, spread evenly over the `dayCount` days up to `endTime`, newest first. */
export function createSpreadEntries({ entryCount, dayCount, endTime }) {
  const factories = [createEntry, createExpense, createEntry, createDrivingEntry];
  return Array.from({ length: entryCount }, (_, index) => {
    const date = formatDay(subDays(endTime, Math.floor((index * dayCount) / entryCount)));
    const note = index % 5 === 0 ? "비 오는 날, 엔진오일 교환" : "";
    return factories[index % factories.length]({ date, note });
  });
}

/** The `storedValues` of a phone whose ledger holds `entries`. */
export function createStoredLedger(entries) {
  return Object.fromEntries(groupEntries(entries, ({ date }) => `ledger:${getMonth(date)}`));
}

/** The entries in the simulated phone's storage, oldest month first. */
export function listStoredEntries({ simulator }) {
  const { storage } = simulator.getState();
  return Object.keys(storage)
    .filter((key) => /^ledger:\d{4}-\d{2}$/.test(key))
    .sort()
    .flatMap((key) => JSON.parse(storage[key]).data);
}
