import { screen } from "expo-router/testing-library";

import { formatBackup } from "@/ledger/backup-file";

import { createEntry, listStoredEntries } from "../../../../dev/testing/ledger-entries";
import { renderLedger } from "../../../../dev/testing/ledger-screen-actions";

const entries = [createEntry(), createEntry()];
const backupText = formatBackup(entries, Date.parse("2027-01-21T12:00:00+09:00"));

async function pickFile(text, storedEntries) {
  const state = { fileToPick: { name: "backup.json", text } };
  const view = await renderLedger("/ledger-backup", storedEntries, { state });
  await view.press("Restore from a backup file");
  return view;
}

test("restores after confirmation", async () => {
  const { phone, press } = await pickFile(backupText);
  expect(screen.getByText("Backup of Jan 21, 2027")).toBeOnTheScreen();
  await press("Restore");
  expect(screen.getByText("Restored 2 entries.")).toBeOnTheScreen();
  expect(listStoredEntries(phone)).toEqual(entries);
});

test("says when the backup adds nothing", async () => {
  await pickFile(backupText, entries);
  expect(screen.getByText(/^Everything in this backup is already/)).toBeOnTheScreen();
});

test("names the damaged entry and restores none of the others", async () => {
  const { phone } = await pickFile(backupText.replace(entries[1].id, "damaged"));
  expect(screen.getByText(/^Entry 2 of the backup is damaged/)).toBeOnTheScreen();
  expect(listStoredEntries(phone)).toEqual([]);
});
