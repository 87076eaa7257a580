import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { Callout } from "@/components/callout";
import { ConfirmDialog } from "@/components/confirm-dialog";
import { BackHeader } from "@/components/headers";
import { IconButton } from "@/components/icon-button";
import { Screen } from "@/components/screen";
import { SegmentedControl } from "@/components/segmented-control";
import { DiscardGuard } from "@/forms/discard-guard";
import { FormTextField } from "@/forms/form-text-field";
import { CATEGORIES_BY_TYPE, ENTRY_TYPES } from "@/ledger/entry";
import { AmountField, DistanceField } from "@/screens/ledger-entry/amount-fields";
import { CategoryField } from "@/screens/ledger-entry/category-field";
import { DateField } from "@/screens/ledger-entry/date-field";
import { ImportedIncomeWarning } from "@/screens/ledger-entry/imported-income-warning";
import { NoteField } from "@/screens/ledger-entry/note-field";
import { useEntryEditor } from "@/screens/ledger-entry/use-entry-editor";
import { useLedgerFormatters } from "@/screens/ledger/use-ledger-formatters";

export function EntryEditor({ initialEntry }) {
  const { t } = useTranslation();
  const { formatError } = useLedgerFormatters();
  const { id, form, error, isFinished, saveEntry, deleteEntry } = useEntryEditor(initialEntry);
  const { control, formState, setValue, clearErrors } = form;
  const type = useWatch({ control, name: "type" });
  const isNew = !initialEntry.id;

  function changeType(nextType) {
    if (nextType === type) return;
    const { defaultValues } = formState;
    const category =
      nextType === defaultValues.type ? defaultValues.category : CATEGORIES_BY_TYPE[nextType][0];
    // Switching the type of a blank entry is not worth a confirmation on the way out.
    setValue("type", nextType, { shouldDirty: !isNew });
    setValue("category", category, { shouldDirty: !isNew });
    clearErrors();
  }

  const header = (
    <BackHeader title={isNew ? t("ledger:addEntry") : t("ledger:editor.editTitle")}>
      {!isNew && <DeleteButton onDelete={deleteEntry} />}
    </BackHeader>
  );
  const footer = (
    <>
      {error && <Callout tone="danger" message={formatError(error)} />}
      <Button
        label={t("common:action.save")}
        isDisabled={isFinished}
        isLoading={formState.isSubmitting}
        onPress={saveEntry}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer} hasPermissionBanner={false}>
      <SegmentedControl
        options={ENTRY_TYPES.map((value) => ({ value, label: t(`ledger:types.${value}`) }))}
        value={type}
        onChange={changeType}
      />
      {type === "driving" ? (
        <DistanceField control={control} autoFocus={isNew} />
      ) : (
        <>
          <AmountField control={control} autoFocus={isNew} />
          <CategoryField control={control} type={type} />
        </>
      )}
      {type === "income" && (
        <>
          <ImportedIncomeWarning control={control} entryId={id} />
          <FormTextField
            control={control}
            name="orderCount"
            label={t("ledger:editor.orderCount")}
            inputMode="numeric"
            placeholder={t("ledger:editor.optional")}
            suffix={t("ledger:editor.orderCountSuffix")}
          />
        </>
      )}
      <DateField control={control} />
      <NoteField control={control} />
      <DiscardGuard isDirty={formState.isDirty} isFinished={isFinished} />
    </Screen>
  );
}

function DeleteButton({ onDelete }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    return onDelete();
  }

  return (
    <>
      <IconButton
        icon={Trash}
        label={t("ledger:editor.deleteEntry")}
        variant="ghost"
        color="danger"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t("ledger:editor.deleteTitle")}
        message={t("ledger:editor.deleteMessage")}
        confirmLabel={t("common:action.delete")}
        isDestructive
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
