import BatteryCharging from "lucide-react-native/icons/battery-charging";
import Bell from "lucide-react-native/icons/bell";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/list-card";
import { Section } from "@/components/section";
import { useFeatureState, useRuntime } from "@/runtime/runtime-context";
import { HelpSheet } from "@/screens/permissions/help-sheet";
import { PermissionRow } from "@/screens/permissions/permission-card";
import { useSystemSettings } from "@/screens/permissions/use-system-settings";

export function RecommendedPermissions() {
  const { t } = useTranslation();
  const { services, deviceStatus, notices } = useRuntime();
  const openSystemSettings = useSystemSettings();
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const { areNotificationsEnabled, isBatteryUnrestricted } = useFeatureState("deviceStatus");

  async function requestNotifications() {
    if (await services.notifications.requestPermission()) return deviceStatus.refreshStatus();
    // Android shows no dialog after repeated denials, or before Android 13.
    notices.showNotice({
      messageKey: "onboarding:permissions.notifications.denied",
      action: {
        labelKey: "onboarding:permissions.openSettings",
        onPress: () => openSystemSettings("notifications")
      }
    });
  }

  return (
    <Section title={t("onboarding:permissions.recommended")}>
      <ListCard>
        <PermissionRow
          icon={Bell}
          title={t("onboarding:permissions.notifications.title")}
          subtitle={t("onboarding:permissions.notifications.purpose")}
          isGranted={areNotificationsEnabled}
          onRequest={requestNotifications}
        />
        <PermissionRow
          icon={BatteryCharging}
          title={t("onboarding:permissions.battery.title")}
          subtitle={t("onboarding:permissions.battery.purpose")}
          isGranted={isBatteryUnrestricted}
          onRequest={() => setIsHelpVisible(true)}
        />
      </ListCard>
      <HelpSheet
        topic="battery"
        isVisible={isHelpVisible}
        onClose={() => setIsHelpVisible(false)}
      />
    </Section>
  );
}
