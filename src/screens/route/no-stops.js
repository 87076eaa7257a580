import Route from "lucide-react-native/icons/route";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { EmptyState } from "@/components/state-views";
import { useFeatureState } from "@/runtime/runtime-context";

export function NoStops({ finishedCount }) {
  const { t } = useTranslation();
  const isNavigationPhone = useFeatureState("settings", (state) => state.phoneMode === "dual_nav");

  function getBody() {
    if (isNavigationPhone) return t("route:empty.navigationPhone");
    if (finishedCount > 0) return t("route:empty.finished", { count: finishedCount });
    return t("route:empty.body");
  }

  return (
    <EmptyState icon={Route} title={t("route:empty.title")} body={getBody()} style={styles.state} />
  );
}

const styles = StyleSheet.create({ state: { flexGrow: 1 } });
