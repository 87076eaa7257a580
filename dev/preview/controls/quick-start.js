import Bike from "lucide-react-native/icons/bike";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { useFeatureState } from "@/runtime/runtime-context";

import { ONBOARDED_SETTINGS } from "../../simulator/create-start-state";
import { GRANTED_PERMISSIONS } from "../../simulator/initial-state";
import { usePhone } from "../phone-context";

export function QuickStart({ withPhoneShown }) {
  const { t } = useTranslation();
  const { simulator, runtime } = usePhone();
  const isOnboarded = useFeatureState("settings", (state) => state.hasCompletedOnboarding);

  async function sendOffer() {
    if (!isOnboarded) {
      simulator.setState(GRANTED_PERMISSIONS);
      await runtime.deviceStatus.refreshStatus();
      await runtime.settings.updateSettings(ONBOARDED_SETTINGS);
    }
    simulator.baemin.showOffer();
  }

  return (
    <Card isHighlighted>
      <AppText role="heading" variant="heading">
        {t("simulator:quickStart.title")}
      </AppText>
      <AppText color="textSecondary">{t("simulator:quickStart.description")}</AppText>
      <Button
        label={t(isOnboarded ? "simulator:quickStart.send" : "simulator:quickStart.skipAndSend")}
        icon={Bike}
        onPress={withPhoneShown(sendOffer)}
      />
    </Card>
  );
}
