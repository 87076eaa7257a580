export { LedgerScreen as default } from "@/screens/ledger/ledger-screen";
