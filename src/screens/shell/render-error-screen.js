import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Screen } from "@/components/screen";
import { ErrorState } from "@/components/state-views";
import { useRuntime } from "@/runtime/runtime-context";

/** Replaces the routes after a render error. The runtime is outside React and keeps running. */
export function RenderErrorScreen({ error, retry }) {
  const { t } = useTranslation();
  const { services } = useRuntime();

  useEffect(() => {
    services.reportError(error);
  }, [error, services]);

  return (
    <Screen hasPermissionBanner={false} contentStyle={styles.content}>
      <ErrorState
        title={t("common:renderError.title")}
        body={t("common:renderError.body")}
        onRetry={retry}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: "center" } });
