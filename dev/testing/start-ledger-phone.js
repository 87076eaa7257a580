import { createStoredLedger } from "./ledger-entries";
import { startTestPhone } from "./start-test-phone";

/** A test phone at noon on 22 January 2027 whose ledger holds `entries`. */
export function startLedgerPhone(entries = [], options) {
  const time = Date.parse("2027-01-22T12:00:00+09:00");
  return startTestPhone({ time, storedValues: createStoredLedger(entries), ...options });
}
