import Lock from "lucide-react-native/icons/lock";
import UserCheck from "lucide-react-native/icons/user-check";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/list-card";
import { ListRow } from "@/components/list-row";

const FACT_ICONS = { account: UserCheck, encryption: Lock };

export function FactRow({ name }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={FACT_ICONS[name]}
      tone="success"
      title={t(`pairing:facts.${name}.title`)}
      subtitle={t(`pairing:facts.${name}.body`)}
    />
  );
}

export function PairingFacts() {
  return (
    <ListCard>
      <FactRow name="account" />
      <FactRow name="encryption" />
    </ListCard>
  );
}
