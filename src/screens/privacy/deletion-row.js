import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/components/confirm-dialog";
import { ListRow } from "@/components/list-row";
import { useRuntime } from "@/runtime/runtime-context";

/**
 * @param {object} props
 * @param {"addresses" | "everything"} props.scope
 * @param {() => Promise<boolean>} props.onDelete Resolves to whether storage was cleared.
 */
export function DeletionRow({ scope, icon, onDelete }) {
  const { t } = useTranslation();
  const { notices } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmDeletion() {
    setIsDeleting(true);
    let isDeleted = false;
    try {
      isDeleted = await onDelete();
    } finally {
      setIsDeleting(false);
      setIsConfirming(false);
      notices.showNotice(
        isDeleted
          ? { messageKey: `privacy:deletion.${scope}.done`, tone: "success" }
          : { messageKey: "privacy:deletionFailed", tone: "danger" }
      );
    }
  }

  return (
    <>
      <ListRow
        icon={icon}
        tone="danger"
        title={t(`privacy:deletion.${scope}.title`)}
        subtitle={t(`privacy:deletion.${scope}.summary`)}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t(`privacy:deletion.${scope}.question`)}
        message={t(`privacy:deletion.${scope}.consequence`)}
        confirmLabel={t("common:action.delete")}
        isDestructive
        isLoading={isDeleting}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
