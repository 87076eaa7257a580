import MapPinOff from "lucide-react-native/icons/map-pin-off";
import TrendingDown from "lucide-react-native/icons/trending-down";
import { useTranslation } from "react-i18next";

import { Callout } from "@/components/callout";
import { useFormatters } from "@/i18n/use-formatters";
import { useFeatureState } from "@/runtime/runtime-context";
import { TransferStatus } from "@/screens/home/transfer-status";
import { isUnplaced } from "@/screens/route/describe-stop";

export function RouteCallouts({ route: { planner, stops, suggestion, isStarted } }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const isOnline = useFeatureState("deviceStatus", (status) => status.isOnline);
  const count = stops.filter(isUnplaced).length;

  return (
    <>
      {suggestion && (
        <Callout
          tone="success"
          icon={TrendingDown}
          message={t("route:suggestion.message", {
            distance: formatDistance(suggestion.savedMeters)
          })}
          action={{ label: t("route:suggestion.apply"), onPress: planner.applySuggestion }}
        />
      )}
      {count > 0 && (
        <Callout
          tone="warning"
          icon={MapPinOff}
          message={
            isOnline
              ? t("route:unplaced.online", { count })
              : t("route:unplaced.offline", { count })
          }
        />
      )}
      {isStarted && <TransferStatus />}
    </>
  );
}
