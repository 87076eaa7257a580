import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { useMissingPermissions } from "@/components/use-missing-permissions";
import { OnboardingStep } from "@/screens/onboarding/onboarding-step";
import { PermissionList } from "@/screens/permissions/permission-list";

export function PermissionsStep() {
  const { t } = useTranslation();
  const isComplete = useMissingPermissions().length === 0;
  const footer = (
    <Button
      label={t(isComplete ? "onboarding:next" : "onboarding:permissions.later")}
      variant={isComplete ? "primary" : "secondary"}
      onPress={() => router.navigate("/onboarding/navigation")}
    />
  );

  return (
    <OnboardingStep
      stepNumber={3}
      title={t("onboarding:permissions.title")}
      body={t("onboarding:permissions.body")}
      footer={footer}
    >
      <PermissionList />
    </OnboardingStep>
  );
}
