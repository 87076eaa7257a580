export { LedgerEntryScreen as default } from "@/screens/ledger-entry/ledger-entry-screen";
