import { useTranslation } from "react-i18next";

import { useFormatters } from "@/i18n/use-formatters";
import { useFeatureState } from "@/runtime/runtime-context";

/** @returns {{ plan: "free" | "active" | "expired", period: string | null }} */
export function usePlan() {
  const { t } = useTranslation();
  const { formatDateWithYear } = useFormatters();
  const isPremium = useFeatureState("account", (state) => state.isPremium);
  const expiresAt = useFeatureState("account", (state) => state.entitlement?.expiresAt);
  const date = expiresAt && formatDateWithYear(expiresAt);

  if (isPremium) {
    const period = date ? t("account:premium.until", { date }) : t("account:premium.unlimited");
    return { plan: "active", period };
  }
  if (date) return { plan: "expired", period: t("account:premium.endedOn", { date }) };
  return { plan: "free", period: null };
}
