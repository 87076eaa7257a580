import ScanEye from "lucide-react-native/icons/scan-eye";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { Callout } from "@/components/callout";
import { Sheet } from "@/components/sheet";
import { useMissingPermissions } from "@/components/use-missing-permissions";
import { useFeatureState, useRuntime } from "@/runtime/runtime-context";
import {
  AccessibilityDisclosure,
  ConsentButtons
} from "@/screens/permissions/accessibility-disclosure";
import { HelpSheet } from "@/screens/permissions/help-sheet";
import { PermissionCard } from "@/screens/permissions/permission-card";
import { useSystemSettings } from "@/screens/permissions/use-system-settings";

/** Opens the accessibility settings only after the rider has agreed to the disclosure. */
export function AccessibilityCard() {
  const { t } = useTranslation();
  const { settings, deviceStatus } = useRuntime();
  const openSystemSettings = useSystemSettings();
  const [visibleSheet, setVisibleSheet] = useState(null);
  const hasConsent = useFeatureState("settings", (state) => state.hasAccessibilityConsent);
  const [firstMissing] = useMissingPermissions();
  const isDisconnected = firstMissing === "connection";
  const isMissing = isDisconnected || firstMissing === "accessibility";
  const closeSheet = () => setVisibleSheet(null);

  async function recordConsent(hasAccessibilityConsent) {
    closeSheet();
    settings.updateSettings({ hasAccessibilityConsent });
    if (hasAccessibilityConsent && !deviceStatus.store.getState().isAccessibilityConnected) {
      await openSystemSettings("accessibility");
    }
  }

  return (
    <>
      <PermissionCard
        icon={ScanEye}
        title={t("onboarding:permissions.accessibility.title")}
        subtitle={t("onboarding:permissions.accessibility.purpose")}
        isGranted={!isMissing}
        isNext={isMissing}
        actionLabel={t(
          hasConsent
            ? "onboarding:permissions.openSettings"
            : "onboarding:permissions.accessibility.review"
        )}
        onRequest={() =>
          hasConsent ? openSystemSettings("accessibility") : setVisibleSheet("disclosure")
        }
      >
        {isDisconnected && (
          <Callout tone="warning" message={t("onboarding:permissions.accessibility.reconnect")} />
        )}
        {hasConsent && !isDisconnected && (
          <>
            <Callout
              tone="neutral"
              message={t("onboarding:permissions.accessibility.directions")}
            />
            <Button
              label={t("onboarding:help.restricted.title")}
              variant="ghost"
              size="small"
              onPress={() => setVisibleSheet("help")}
            />
          </>
        )}
      </PermissionCard>
      <Sheet
        isVisible={visibleSheet === "disclosure"}
        onClose={closeSheet}
        title={t("onboarding:disclosure.sheetTitle")}
        description={t("onboarding:disclosure.body")}
        footer={<ConsentButtons onAnswer={recordConsent} />}
      >
        <AccessibilityDisclosure />
      </Sheet>
      <HelpSheet topic="restricted" isVisible={visibleSheet === "help"} onClose={closeSheet} />
    </>
  );
}
