import SearchX from "lucide-react-native/icons/search-x";
import ScanText from "lucide-react-native/icons/scan-text";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/components/button";
import { BackHeader } from "@/components/headers";
import { Screen } from "@/components/screen";
import { EmptyState } from "@/components/state-views";
import { useRuntime } from "@/runtime/runtime-context";
import { ImportAppList } from "@/screens/ledger-import/import-app-list";
import { ImportReview } from "@/screens/ledger-import/import-review";

export function LedgerImportScreen() {
  const { t } = useTranslation();
  const { ledger, services } = useRuntime();
  const { incomeImport } = ledger;
  const { status, app, rows } = useStore(incomeImport.store);

  useEffect(
    () => () => {
      // Android can destroy the activity behind the delivery app. The import continues then.
      if (services.appState.isActive()) incomeImport.cancelImport();
    },
    [incomeImport, services]
  );

  const header = <BackHeader title={t("ledger:import.title")} />;
  if (status === "review" && rows.length > 0) {
    return <ImportReview header={header} app={app} rows={rows} />;
  }
  return (
    <Screen header={header} hasPermissionBanner={false}>
      {status === "idle" && <ImportAppList />}
      {status === "reading" && (
        <EmptyState
          icon={ScanText}
          title={t("ledger:import.readingTitle", { app: t(`common:deliveryApp.${app}`) })}
          body={
            rows.length > 0
              ? t("ledger:import.progressNotice", { count: rows.length })
              : t(`ledger:import.instructions.${app}`)
          }
          style={styles.state}
        >
          <Button label={t("ledger:import.finishReading")} onPress={incomeImport.finishReading} />
        </EmptyState>
      )}
      {status === "review" && (
        <EmptyState
          icon={SearchX}
          tone="warning"
          title={t("ledger:import.nothingFoundTitle")}
          body={t("ledger:import.nothingFoundBody", {
            instruction: t(`ledger:import.instructions.${app}`)
          })}
          style={styles.state}
        >
          <Button label={t("common:action.retry")} onPress={() => incomeImport.startReading(app)} />
          <Button
            label={t("ledger:import.chooseApp")}
            variant="secondary"
            onPress={incomeImport.cancelImport}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ state: { flexGrow: 0.7 } });
