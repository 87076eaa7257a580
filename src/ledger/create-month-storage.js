import { z } from "zod";
import { shallow } from "zustand/shallow";
import { createStore } from "zustand/vanilla";

import { entrySchema, groupEntries } from "@/ledger/entry";
import { getMonth } from "@/ledger/ledger-dates";
import { createSerialQueue } from "@/runtime/create-serial-queue";

/** Android cannot read back a stored value above 2 MB. */
export const MAX_ENTRIES_PER_MONTH = 2000;

const KEY_PREFIX = "ledger:";
const INITIAL_STATE = { entriesByMonth: {}, unreadableMonths: [] };
const monthSchema = z.array(entrySchema);

/**
 * @typedef {object} LedgerError
 * @property {string} code Names a message under `ledger:errors`. Other properties are its
 *   parameters.
 * @property {string} [month]
 */

/**
 * One stored value per month. A month is absent from `entriesByMonth` until it has been read.
 * Reads and writes run one at a time, and the store shows a change only after storage has it.
 */
export function createMonthStorage({ persistence }) {
  const store = createStore(() => INITIAL_STATE);
  const enqueue = createSerialQueue();

  /** Resolves to null when storage cannot list its keys. */
  async function listStoredMonths() {
    const keys = await persistence.listKeys(KEY_PREFIX).catch(() => null);
    return keys && keys.map((key) => key.slice(KEY_PREFIX.length));
  }

  /** Resolves to those of `months` that are stored but cannot be read. */
  async function readMonths(months) {
    const unloadedMonths = months.filter((month) => !store.getState().entriesByMonth[month]);
    if (unloadedMonths.length === 0) return [];
    // `readValue` gives null for an absent value and for an unreadable one. The key list tells them
    // apart; when that list fails too, no month may be assumed empty.
    const storedMonths = (await listStoredMonths()) ?? unloadedMonths;
    const results = await Promise.all(
      unloadedMonths.map(async (month) => [
        month,
        storedMonths.includes(month)
          ? await persistence.readValue(KEY_PREFIX + month, monthSchema)
          : []
      ])
    );
    const failedMonths = results.filter(([, entries]) => !entries).map(([month]) => month);
    publishMonths(
      results.filter(([, entries]) => entries),
      failedMonths
    );
    return failedMonths;
  }

  function publishMonths(monthPairs, failedMonths = []) {
    const state = store.getState();
    const entriesByMonth = { ...state.entriesByMonth, ...Object.fromEntries(monthPairs) };
    const unreadableMonths = [...new Set([...state.unreadableMonths, ...failedMonths])];
    store.setState({
      entriesByMonth,
      unreadableMonths: unreadableMonths.filter((month) => !entriesByMonth[month])
    });
  }

  // An emptied month is written as an empty list, so that a move between months is one transaction.
  function writeMonths(monthPairs) {
    return persistence.writeValues(
      monthPairs.map(([month, entries]) => [KEY_PREFIX + month, entries])
    );
  }

  async function commitEntries(months, entries) {
    const { entriesByMonth } = store.getState();
    const groups = groupEntries(entries, ({ date }) => getMonth(date));
    const otherMonth = [...groups.keys()].find((month) => !months.includes(month));
    if (otherMonth) throw new Error(`Cannot write month ${otherMonth}: it is not in months`);

    const changes = months
      .map((month) => [month, groups.get(month) ?? []])
      .filter(([month, monthEntries]) => !shallow(monthEntries, entriesByMonth[month]));
    if (changes.length === 0) return {};
    const fullMonth = changes.find(([, { length }]) => length > MAX_ENTRIES_PER_MONTH)?.[0];
    if (fullMonth) {
      return { error: { code: "monthFull", month: fullMonth, limit: MAX_ENTRIES_PER_MONTH } };
    }
    if (!(await writeMonths(changes))) {
      // Persistence retries a failed write. Replace it, or a change reported as failed would
      // appear later, beside the copy that the rider entered again.
      await writeMonths(changes.map(([month]) => [month, entriesByMonth[month]]));
      return { error: { code: "writeFailed" } };
    }
    publishMonths(changes);
    return {};
  }

  function listLoadedEntries() {
    return Object.values(store.getState().entriesByMonth).flat();
  }

  /** Resolves to those of `months` that are unreadable. Each call tries such a month again. */
  function loadMonths(months) {
    return enqueue(() => readMonths(months));
  }

  async function transformMonths(months, transform) {
    const [month] = await readMonths(months);
    if (month) return { error: { code: "monthUnreadable", month } };
    const { entriesByMonth } = store.getState();
    return commitEntries(months, transform(months.flatMap((month) => entriesByMonth[month])));
  }

  /**
   * Loads the distinct `months`, then replaces their entries with `transform(entries)`, or changes
   * nothing.
   *
   * @returns {Promise<{ error?: LedgerError }>}
   */
  function updateEntries(months, transform) {
    return enqueue(() => transformMonths(months, transform));
  }

  /** `updateEntries` for the month of `date` and whichever loaded month holds the entry `id`. */
  function updateEntryMonths({ id, date }, transform) {
    return enqueue(() => {
      const { entriesByMonth } = store.getState();
      const previousMonths = Object.keys(entriesByMonth).filter((month) =>
        entriesByMonth[month].some((entry) => entry.id === id)
      );
      return transformMonths([...new Set([getMonth(date), ...previousMonths])], transform);
    });
  }

  /** Empties `month` if it is still unreadable. Persistence keeps a copy of the stored text. */
  function clearUnreadableMonth(month) {
    return enqueue(async () => {
      if ((await readMonths([month])).length === 0) return {};
      // Without a successful read of storage, the month may be intact.
      if (!(await listStoredMonths())) return { error: { code: "storageUnreadable" } };
      if (!(await writeMonths([[month, []]]))) return { error: { code: "writeFailed" } };
      publishMonths([[month, []]]);
      return {};
    });
  }

  function reset() {
    return enqueue(async () => {
      await persistence.removeByPrefix(KEY_PREFIX);
      store.setState(INITIAL_STATE);
    });
  }

  return {
    store,
    listStoredMonths,
    listLoadedEntries,
    loadMonths,
    updateEntries,
    updateEntryMonths,
    clearUnreadableMonth,
    reset
  };
}
