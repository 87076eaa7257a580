import Papa from "papaparse";

import { sortEntries } from "@/ledger/entry";

// Without it, Korean Excel decodes the file as CP949.
const BYTE_ORDER_MARK = "\ufeff";
// Papa Parse's default pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;

const COLUMNS = {
  date: ({ date }) => date,
  type: ({ type }, t) => t(`ledger:types.${type}`),
  category: ({ category }, t) => t(`ledger:categories.${category}`),
  income: ({ type, amount }) => (type === "income" ? amount : null),
  expense: ({ type, amount }) => (type === "expense" ? amount : null),
  orderCount: ({ orderCount }) => orderCount,
  distanceKm: ({ distanceKm }) => distanceKm,
  source: ({ source }, t) => t(`ledger:sources.${source}`),
  note: ({ note }) => note
};

/** One row per entry, oldest first, with headers and labels in the language of `t`. */
export function formatCsv(entries, t) {
  const fields = Object.keys(COLUMNS).map((name) => t(`ledger:csv.${name}`));
  const data = sortEntries(entries).map((entry) =>
    Object.values(COLUMNS).map((getValue) => getValue(entry, t))
  );
  return BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_PATTERN });
}
