import { router } from "expo-router";
import Download from "lucide-react-native/icons/download";
import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Callout } from "@/components/callout";
import { ListCard } from "@/components/list-card";
import { ListRow } from "@/components/list-row";
import { EmptyState } from "@/components/state-views";
import { useMissingPermissions } from "@/components/use-missing-permissions";
import { spacing } from "@/design/tokens";
import { IMPORT_APP_IDS } from "@/ledger/create-income-import";
import { useRuntime } from "@/runtime/runtime-context";
import { CATEGORY_ICONS } from "@/screens/ledger/category-icons";

export function ImportAppList() {
  const { t } = useTranslation();
  const { incomeImport } = useRuntime().ledger;
  const canReadScreens = !useMissingPermissions().some((permission) =>
    ["accessibility", "connection"].includes(permission)
  );
  return (
    <>
      <EmptyState
        icon={Download}
        title={t("ledger:import.heading")}
        body={t("ledger:import.body")}
        style={styles.intro}
      />
      {!canReadScreens && (
        <Callout
          tone="danger"
          title={t("ledger:import.permissionTitle")}
          message={t("ledger:import.permissionBody")}
          action={{
            label: t("ledger:import.permissionAction"),
            onPress: () => router.navigate("/permissions")
          }}
        />
      )}
      <ListCard>
        {IMPORT_APP_IDS.map((app) => (
          <ListRow
            key={app}
            icon={CATEGORY_ICONS[app]}
            tone="success"
            title={t(`common:deliveryApp.${app}`)}
            subtitle={t(`ledger:import.screens.${app}`)}
            isDisabled={!canReadScreens}
            onPress={() => incomeImport.startReading(app)}
          />
        ))}
      </ListCard>
      <Callout tone="neutral" icon={Lock} message={t("ledger:import.privacy")} />
    </>
  );
}

const styles = StyleSheet.create({ intro: { marginVertical: spacing.md } });
