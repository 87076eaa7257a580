import Unplug from "lucide-react-native/icons/unplug";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";

import { Callout } from "@/components/callout";
import { useLink } from "@/screens/pairing/use-link";

const WARNING_ICONS = { offline: WifiOff, partnerOffline: Unplug };

/** Says which phone is not connected. Renders nothing while both are. */
export function LinkWarning() {
  const { t } = useTranslation();
  const { role, status } = useLink();
  if (!(status in WARNING_ICONS)) return null;
  return (
    <Callout
      tone="warning"
      icon={WARNING_ICONS[status]}
      title={t(`pairing:warning.${status}.${role}.title`)}
      message={t(`pairing:warning.${status}.${role}.body`)}
    />
  );
}
