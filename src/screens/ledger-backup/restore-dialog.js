import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/components/confirm-dialog";
import { ListCard } from "@/components/list-card";
import { ListRow } from "@/components/list-row";
import { useFormatters } from "@/i18n/use-formatters";

const COUNT_NAMES = ["addedCount", "updatedCount", "keptCount"];

/** `backup` comes from `ledger.pickBackup`. Other props go to `ConfirmDialog`. */
export function RestoreDialog({ backup, ...dialogProps }) {
  const { t } = useTranslation();
  const { formatDateWithYear } = useFormatters();
  return (
    <ConfirmDialog
      {...dialogProps}
      title={t("ledger:backup.reviewTitle", { date: formatDateWithYear(backup.createdAt) })}
      message={t("ledger:backup.reviewBody")}
      confirmLabel={t("ledger:backup.restore")}
    >
      <ListCard>
        {COUNT_NAMES.map((name) => (
          <ListRow
            key={name}
            title={t(`ledger:backup.counts.${name}`)}
            value={t("ledger:entryCount", { count: backup[name] })}
          />
        ))}
      </ListCard>
    </ConfirmDialog>
  );
}
