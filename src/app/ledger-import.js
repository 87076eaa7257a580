export { LedgerImportScreen as default } from "@/screens/ledger-import/ledger-import-screen";
