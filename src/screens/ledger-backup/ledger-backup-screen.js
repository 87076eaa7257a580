import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Share2 from "lucide-react-native/icons/share-2";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/button";
import { Callout } from "@/components/callout";
import { BackHeader } from "@/components/headers";
import { Screen } from "@/components/screen";
import { EmptyState } from "@/components/state-views";
import { spacing } from "@/design/tokens";
import { useRuntime } from "@/runtime/runtime-context";
import { RestoreDialog } from "@/screens/ledger-backup/restore-dialog";
import { useLedgerFormatters } from "@/screens/ledger/use-ledger-formatters";

export function LedgerBackupScreen() {
  const { t } = useTranslation();
  const { ledger } = useRuntime();
  const { formatError } = useLedgerFormatters();
  const [runningAction, setRunningAction] = useState(null);
  const [{ error, successMessage }, setOutcome] = useState({});
  const [backup, setBackup] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);

  async function runAction(name, action) {
    setRunningAction(name);
    setOutcome({});
    try {
      setOutcome(await action());
    } finally {
      setRunningAction(null);
    }
  }

  async function pickBackup() {
    const result = await ledger.pickBackup();
    if (!result.backup) return result;
    if (countChanges(result.backup) === 0) return { successMessage: t("ledger:backup.upToDate") };
    setBackup(result.backup);
    setIsConfirming(true);
    return {};
  }

  async function restoreBackup() {
    setIsConfirming(false);
    const result = await ledger.restoreBackup(backup);
    if (result.error) return result;
    return { successMessage: t("ledger:backup.restored", { count: countChanges(backup) }) };
  }

  const footer = (
    <>
      {error && <Callout tone="danger" message={formatError(error)} />}
      {successMessage && <Callout tone="success" message={successMessage} />}
      <Button
        label={t("ledger:backup.share")}
        icon={Share2}
        isLoading={runningAction === "share"}
        isDisabled={runningAction !== null}
        onPress={() => runAction("share", ledger.shareBackup)}
      />
      <Button
        label={t("ledger:backup.pick")}
        icon={ArchiveRestore}
        variant="secondary"
        isLoading={runningAction === "restore"}
        isDisabled={runningAction !== null}
        onPress={() => runAction("restore", pickBackup)}
      />
    </>
  );

  return (
    <Screen
      header={<BackHeader title={t("ledger:backup.title")} />}
      footer={footer}
      hasPermissionBanner={false}
      contentStyle={styles.content}
    >
      <EmptyState
        icon={Archive}
        title={t("ledger:backup.heading")}
        body={t("ledger:backup.body")}
      />
      <Callout tone="neutral" message={t("ledger:backup.privacy")} />
      {backup && (
        <RestoreDialog
          isVisible={isConfirming}
          backup={backup}
          onConfirm={() => runAction("restore", restoreBackup)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

function countChanges({ addedCount, updatedCount }) {
  return addedCount + updatedCount;
}

const styles = StyleSheet.create({ content: { justifyContent: "center", gap: spacing.xl } });
