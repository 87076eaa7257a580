import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { Callout } from "@/components/callout";
import { goBack } from "@/components/go-back";
import { BackHeader } from "@/components/headers";
import { Screen } from "@/components/screen";
import { useMissingPermissions } from "@/components/use-missing-permissions";
import { PermissionList } from "@/screens/permissions/permission-list";

export function PermissionsScreen() {
  const { t } = useTranslation();
  const missingCount = useMissingPermissions().length;
  const isComplete = missingCount === 0;

  return (
    <Screen
      header={<BackHeader title={t("settings:permissions.title")} />}
      footer={isComplete && <Button label={t("onboarding:permissions.finish")} onPress={goBack} />}
      hasPermissionBanner={false}
    >
      <Callout
        tone={isComplete ? "success" : "danger"}
        title={
          isComplete
            ? t("onboarding:permissions.complete")
            : t("onboarding:permissions.missing", { count: missingCount })
        }
      />
      <PermissionList />
    </Screen>
  );
}
