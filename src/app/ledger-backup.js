export { LedgerBackupScreen as default } from "@/screens/ledger-backup/ledger-backup-screen";
