import Motorbike from "lucide-react-native/icons/motorbike";
import Pause from "lucide-react-native/icons/pause";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { ButtonRow } from "@/components/button-row";
import { Card } from "@/components/card";
import { EmptyState } from "@/components/state-views";
import { useFeatureState, useRuntime } from "@/runtime/runtime-context";

const SHORTCUT_APPS = ["baemin", "coupang"];

export function IdleCard() {
  const { t } = useTranslation();
  const { settings, appSwitcher } = useRuntime();
  const isAssistantEnabled = useFeatureState("settings", (state) => state.isAssistantEnabled);

  return (
    <Card>
      {isAssistantEnabled ? (
        <EmptyState icon={Motorbike} title={t("home:waiting.title")} body={t("home:waiting.body")}>
          <ButtonRow>
            {SHORTCUT_APPS.map((app) => (
              <Button
                key={app}
                label={t("home:openApp", { app: t(`common:deliveryAppShort.${app}`) })}
                variant="secondary"
                onPress={() => appSwitcher.openDeliveryApp(app)}
              />
            ))}
          </ButtonRow>
        </EmptyState>
      ) : (
        <EmptyState
          icon={Pause}
          tone="neutral"
          title={t("home:paused.title")}
          body={t("home:paused.body")}
        >
          <Button
            label={t("home:paused.resume")}
            onPress={() => settings.updateSettings({ isAssistantEnabled: true })}
          />
        </EmptyState>
      )}
    </Card>
  );
}
