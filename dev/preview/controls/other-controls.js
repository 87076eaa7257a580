import Database from "lucide-react-native/icons/database";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Smartphone from "lucide-react-native/icons/smartphone";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/list-card";
import { ListRow } from "@/components/list-row";

import { TEST_LOGINS } from "../../simulator/initial-state";
import { usePhone } from "../phone-context";
import { getPhoneNumber, SECOND_PHONE_URL } from "../saved-phone";
import { StateChoice } from "./chip-section";

function openSecondPhone() {
  window.open(SECOND_PHONE_URL, "_blank", "noopener");
}

export function OtherControls() {
  const { t } = useTranslation();
  const phone = usePhone();
  const actions = [
    getPhoneNumber() === 1 && ["openSecondPhone", Smartphone, openSecondPhone],
    ["addDemoData", Database, phone.addDemoData],
    ["restart", RotateCw, phone.restart],
    ["reinstall", Trash, phone.reinstall]
  ];
  return (
    <>
      <ListCard>
        {actions.filter(Boolean).map(([name, icon, action]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`simulator:action.${name}.title`)}
            subtitle={t(`simulator:action.${name}.description`)}
            onPress={action}
          />
        ))}
      </ListCard>
      <StateChoice
        title={t("simulator:testLogin")}
        stateKey="testLogin"
        values={TEST_LOGINS}
        getLabel={String}
      />
      <StateChoice
        title={t("simulator:signIn.title")}
        stateKey="signInOutcome"
        values={["success", "cancel", "failure"]}
        getLabel={(outcome) => t(`simulator:signIn.${outcome}`)}
      />
      <StateChoice
        title={t("simulator:billing.title")}
        stateKey="billingMode"
        values={["server", "premium", "free", "expired", "unavailable"]}
        getLabel={(mode) => t(`simulator:billing.${mode}`)}
      />
    </>
  );
}
