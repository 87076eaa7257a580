import { z } from "zod";

import { entryDateSchema, MAX_AMOUNT, MAX_ORDER_COUNT, upsertEntry } from "@/ledger/entry";

// A zero is what a delivery app shows while it loads, and must not replace a recorded day.
const incomeRowSchema = z.object({
  date: entryDateSchema,
  amount: z.int().min(1).max(MAX_AMOUNT),
  orderCount: z.int().min(0).max(MAX_ORDER_COUNT).nullable()
});

/**
 * Adds the rows of one capture to `rows`, newest date first. The latest capture of a date wins.
 * Returns `rows` itself when the capture shows nothing new.
 */
export function collectRows(rows, capturedRows) {
  // Just after a tab switch, a one-day screen can show the previous tab's figures.
  if (capturedRows.length === 1 && rows.some((row) => hasSameFigures(row, capturedRows[0]))) {
    return rows;
  }
  const rowsByDate = new Map(rows.map((row) => [row.date, row]));
  const changedRows = capturedRows.filter(
    (row) =>
      incomeRowSchema.safeParse(row).success && !hasSameFigures(rowsByDate.get(row.date), row)
  );
  if (changedRows.length === 0) return rows;
  for (const row of changedRows) rowsByDate.set(row.date, row);
  return [...rowsByDate.keys()]
    .sort()
    .reverse()
    .map((date) => rowsByDate.get(date));
}

/**
 * Marks each row "new", "unchanged" or "replacing". `manualAmount` is the income that the rider
 * typed for the same app and date, or 0.
 */
export function reviewRows({ app, rows, entries }) {
  return rows.map((row) => {
    const previousEntry = findImportedEntry(entries, app, row.date);
    const manualAmount = entries
      .filter(({ source, date }) => source === "manual" && date === row.date)
      .filter(({ category }) => category === app)
      .reduce((total, { amount }) => total + amount, 0);
    return { ...row, status: getRowStatus(previousEntry, row), previousEntry, manualAmount };
  });
}

/** A new row beside a manual entry would count that day twice, so the rider must select it. */
export function isSelectedByDefault({ status, manualAmount }) {
  return status === "replacing" || (status === "new" && manualAmount === 0);
}

/** Returns `entries` with `rows` applied. A replaced entry keeps its ID and its note. */
export function applyRows({ app, rows, entries, createUuid, updatedAt }) {
  return rows.reduce((updatedEntries, row) => {
    const previousEntry = findImportedEntry(updatedEntries, app, row.date);
    if (hasSameFigures(previousEntry, row)) return updatedEntries;
    return upsertEntry(updatedEntries, {
      id: previousEntry?.id ?? createUuid(),
      date: row.date,
      type: "income",
      amount: row.amount,
      category: app,
      orderCount: row.orderCount,
      distanceKm: null,
      source: "import",
      sourceApp: app,
      note: previousEntry?.note ?? "",
      updatedAt
    });
  }, entries);
}

export function findImportedEntry(entries, app, date) {
  return entries.find(
    (entry) => entry.date === date && entry.source === "import" && entry.sourceApp === app
  );
}

function getRowStatus(previousEntry, row) {
  if (!previousEntry) return "new";
  return hasSameFigures(previousEntry, row) ? "unchanged" : "replacing";
}

function hasSameFigures(previous, row) {
  return previous?.amount === row.amount && previous.orderCount === row.orderCount;
}
