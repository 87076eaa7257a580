import { z } from "zod";

import { entrySchema } from "@/ledger/entry";

export const MAX_BACKUP_MEGABYTES = 32;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

const FORMAT_NAME = "gotjang-ledger";
const FORMAT_VERSION = 1;
const REPLACEMENT_CHARACTER = "\ufffd";

const backupSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  createdAt: z.iso.datetime({ offset: true }),
  entries: z.array(z.unknown())
});

export function formatBackup(entries, createdAt) {
  const backup = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    createdAt: new Date(createdAt).toISOString(),
    entries
  };
  // Escaped in a note, so that a literal one always means that the file's encoding was changed.
  return `${JSON.stringify(backup, null, 2).replaceAll(REPLACEMENT_CHARACTER, "\\ufffd")}\n`;
}

/** Validates the whole text. Returns `{ entries, createdAt }` or `{ error }`, a LedgerError. */
export function parseBackup(text) {
  if (text.includes(REPLACEMENT_CHARACTER) || text.includes("\0")) {
    // UTF-16 text that is decoded as UTF-8 has a NUL beside each ASCII character.
    const isBackup = text.replaceAll("\0", "").includes(FORMAT_NAME);
    return { error: { code: isBackup ? "backupEncoding" : "backupForeign" } };
  }
  let json;
  try {
    // `trim` also removes a byte-order mark.
    json = JSON.parse(text.trim());
  } catch {
    return { error: { code: text.includes(FORMAT_NAME) ? "backupDamaged" : "backupForeign" } };
  }
  if (json?.format !== FORMAT_NAME) return { error: { code: "backupForeign" } };
  if (json.version > FORMAT_VERSION) return { error: { code: "backupNewer" } };
  const { data: backup } = backupSchema.safeParse(json);
  if (!backup) return { error: { code: "backupDamaged" } };

  const entriesById = new Map();
  for (const [index, value] of backup.entries.entries()) {
    const { data: entry } = entrySchema.safeParse(value);
    if (!entry || entriesById.has(entry.id)) {
      return { error: { code: "backupEntryInvalid", entryNumber: index + 1 } };
    }
    entriesById.set(entry.id, entry);
  }
  return { entries: [...entriesById.values()], createdAt: Date.parse(backup.createdAt) };
}
