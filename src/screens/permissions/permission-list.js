import Layers from "lucide-react-native/icons/layers";
import MapPin from "lucide-react-native/icons/map-pin";
import { useTranslation } from "react-i18next";

import { Callout } from "@/components/callout";
import { useMissingPermissions } from "@/components/use-missing-permissions";
import { useFeatureState, useRuntime } from "@/runtime/runtime-context";
import { AccessibilityCard } from "@/screens/permissions/accessibility-card";
import { NotCollectedNote } from "@/screens/permissions/not-collected-note";
import { PermissionCard } from "@/screens/permissions/permission-card";
import { RecommendedPermissions } from "@/screens/permissions/recommended-permissions";
import { useSystemSettings } from "@/screens/permissions/use-system-settings";

export function PermissionList() {
  const { t } = useTranslation();
  const { services, deviceStatus } = useRuntime();
  const openSystemSettings = useSystemSettings();
  const missingPermissions = useMissingPermissions();
  const isLocationBlocked = useFeatureState(
    "deviceStatus",
    (status) => status.locationPermission === "blocked"
  );

  async function requestLocation() {
    if (isLocationBlocked) return openSystemSettings("appDetails");
    await services.location.requestPermission();
    await deviceStatus.refreshStatus();
  }

  return (
    <>
      <AccessibilityCard />
      <PermissionCard
        icon={Layers}
        title={t("onboarding:permissions.overlay.title")}
        subtitle={t("onboarding:permissions.overlay.purpose")}
        isGranted={!missingPermissions.includes("overlay")}
        isNext={missingPermissions[0] === "overlay"}
        actionLabel={t("onboarding:permissions.openSettings")}
        onRequest={() => openSystemSettings("overlay")}
      />
      <PermissionCard
        icon={MapPin}
        title={t("onboarding:permissions.location.title")}
        subtitle={t("onboarding:permissions.location.purpose")}
        isGranted={!missingPermissions.includes("location")}
        isNext={missingPermissions[0] === "location"}
        actionLabel={t(
          isLocationBlocked
            ? "onboarding:permissions.openSettings"
            : "onboarding:permissions.location.allow"
        )}
        onRequest={requestLocation}
      >
        {isLocationBlocked && (
          <Callout tone="warning" message={t("onboarding:permissions.location.blocked")} />
        )}
      </PermissionCard>
      <RecommendedPermissions />
      <NotCollectedNote />
    </>
  );
}
