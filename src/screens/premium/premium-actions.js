import { router } from "expo-router";
import ExternalLink from "lucide-react-native/icons/external-link";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { Callout } from "@/components/callout";
import { useFeatureState, useRuntime } from "@/runtime/runtime-context";

export function PremiumActions({ plan }) {
  const { t } = useTranslation();
  const isSignedIn = useFeatureState("account", (state) => state.isSignedIn);
  if (isSignedIn) return <StoreActions plan={plan} />;
  return (
    <Button label={t("account:premium.signInAction")} onPress={() => router.navigate("/sign-in")} />
  );
}

function StoreActions({ plan }) {
  const { t } = useTranslation();
  const { account, notices, services } = useRuntime();
  const [isRefreshing, setIsRefreshing] = useState(true);
  const [isUnavailable, setIsUnavailable] = useState(false);

  useEffect(() => {
    account.refreshEntitlement().then((isAnswered) => {
      setIsRefreshing(false);
      setIsUnavailable(!isAnswered);
    });
  }, [account]);

  async function refreshPlan() {
    setIsRefreshing(true);
    const isAnswered = await account.refreshEntitlement();
    setIsRefreshing(false);
    setIsUnavailable(!isAnswered);
    if (isAnswered)
      notices.showNotice({ messageKey: "account:premium.refreshed", tone: "success" });
  }

  async function openStorePage() {
    try {
      await services.billing.openStorePage();
    } catch {
      notices.showNotice({ messageKey: "account:premium.storeFailed", tone: "danger" });
    }
  }

  return (
    <>
      {isUnavailable && (
        <Callout
          tone="warning"
          title={t("account:premium.unavailable.title")}
          message={
            plan === "active"
              ? t("account:premium.unavailable.activeBody")
              : t("account:premium.unavailable.body")
          }
        />
      )}
      <Button
        label={t(`account:premium.storeAction.${plan}`)}
        icon={ExternalLink}
        variant={plan === "active" ? "secondary" : "primary"}
        onPress={openStorePage}
      />
      <Button
        label={t("account:premium.refresh")}
        variant="ghost"
        size="small"
        isLoading={isRefreshing}
        onPress={refreshPlan}
      />
    </>
  );
}
