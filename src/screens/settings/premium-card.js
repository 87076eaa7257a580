import { router } from "expo-router";
import Crown from "lucide-react-native/icons/crown";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/list-card";
import { ListRow } from "@/components/list-row";
import { usePlan } from "@/screens/premium/use-plan";

export function PremiumCard() {
  const { t } = useTranslation();
  const { plan, period } = usePlan();
  return (
    <ListCard isHighlighted>
      <ListRow
        icon={Crown}
        tone={plan === "expired" ? "warning" : "premium"}
        title={t(`account:premium.status.${plan}`)}
        subtitle={period ?? t("account:premium.pitch")}
        onPress={() => router.navigate("/premium")}
      />
    </ListCard>
  );
}
