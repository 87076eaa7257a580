import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";

import { Callout } from "@/components/callout";

export function NotCollectedNote() {
  const { t } = useTranslation();
  return <Callout tone="neutral" icon={Lock} message={t("privacy:notCollected")} />;
}
