import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { createEntryFormSchema, createEntryFormValues } from "@/ledger/entry-form";
import { useRuntime } from "@/runtime/runtime-context";

/** `initialEntry` is a stored entry, or `{ type, date }` for a new one. */
export function useEntryEditor(initialEntry) {
  const { t } = useTranslation();
  const { ledger, notices, services } = useRuntime();
  const [id] = useState(() => initialEntry.id ?? services.random.createUuid());
  const [result, setResult] = useState(null);
  const form = useForm({
    resolver: zodResolver(createEntryFormSchema(t)),
    defaultValues: createEntryFormValues(initialEntry)
  });

  const saveEntry = form.handleSubmit(async (fields) => {
    const saveResult = await ledger.saveEntry({ ...fields, id });
    if (!saveResult.error) ledger.selectDate(fields.date);
    setResult(saveResult);
  });

  async function deleteEntry() {
    const deleteResult = await ledger.deleteEntry(initialEntry);
    if (!deleteResult.error) notices.showNotice({ messageKey: "ledger:editor.deleted" });
    setResult(deleteResult);
  }

  const isFinished = result !== null && !result.error;
  return { id, form, error: result?.error, isFinished, saveEntry, deleteEntry };
}
