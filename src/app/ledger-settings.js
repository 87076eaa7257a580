export { LedgerSettingsScreen as default } from "@/screens/ledger-settings/ledger-settings-screen";
