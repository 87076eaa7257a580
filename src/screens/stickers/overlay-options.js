import PanelBottom from "lucide-react-native/icons/panel-bottom";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/list-card";
import { ListRow } from "@/components/list-row";
import { SwitchRow } from "@/components/switch";
import { selectHasMovedOverlay } from "@/overlays/stickers/create-sticker-store";
import { useFeatureState, useRuntime } from "@/runtime/runtime-context";

export function OverlayOptions() {
  const { t } = useTranslation();
  const { settings, overlays, notices } = useRuntime();
  const isJobBarEnabled = useFeatureState("settings", (state) => state.isJobBarEnabled);
  const hasJobBar = useFeatureState("settings", (state) => state.phoneMode !== "dual_nav");
  const hasMovedOverlay = useFeatureState("overlays", selectHasMovedOverlay);

  async function resetPositions() {
    if (await overlays.resetPositions()) {
      notices.showNotice({ messageKey: "stickers:resetPositions.done", tone: "success" });
    }
  }

  if (!hasJobBar && !hasMovedOverlay) return null;
  return (
    <ListCard>
      {hasJobBar && (
        <SwitchRow
          icon={PanelBottom}
          tone={isJobBarEnabled ? "info" : "neutral"}
          title={t("settings:jobBar.title")}
          subtitle={t("settings:jobBar.description")}
          isOn={isJobBarEnabled}
          onChange={(isOn) => settings.updateSettings({ isJobBarEnabled: isOn })}
        />
      )}
      {hasMovedOverlay && (
        <ListRow
          icon={RotateCcw}
          title={t("stickers:resetPositions.title")}
          subtitle={t("stickers:resetPositions.description")}
          hasChevron={false}
          onPress={resetPositions}
        />
      )}
    </ListCard>
  );
}
