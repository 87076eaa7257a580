import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/list-card";
import { Section } from "@/components/section";
import { SwitchRow } from "@/components/switch";
import { NAVIGATION_APP_IDS } from "@/guidance/navigation-apps";

import { getAppLabel, getPackageName } from "../../simulator/apps/app-catalog";
import { START_POSITION } from "../../simulator/initial-state";
import { findBuilding } from "../../simulator/orders";
import { usePhone, useSimulatorState } from "../phone-context";
import { ChipSection } from "./chip-section";
import { PermissionSwitches, StateSwitch } from "./permission-switches";

const LANDMARKS = ["강남역", "코엑스", "강남구청"].map(findBuilding);
const REMOVABLE_APPS = [...NAVIGATION_APP_IDS, "messenger"];

function PositionControls() {
  const { t } = useTranslation();
  const { simulator } = usePhone();
  const position = useSimulatorState((state) => state.position);
  const locations = [{ ...START_POSITION, name: t("simulator:position.start") }, ...LANDMARKS];
  const chips = [
    ...locations.map((location) => ({
      label: location.name,
      isSelected: position?.lat === location.lat,
      onPress: () => simulator.moveTo(location)
    })),
    {
      label: t("simulator:position.noFix"),
      isSelected: position === null,
      onPress: () => simulator.setState({ position: null })
    }
  ];
  return <ChipSection title={t("simulator:position.title")} chips={chips} />;
}

function InstalledAppSwitches() {
  const { simulator } = usePhone();
  const installedPackages = useSimulatorState((state) => state.installedPackages);
  return (
    <ListCard>
      {REMOVABLE_APPS.map(getPackageName).map((packageName) => (
        <SwitchRow
          key={packageName}
          title={getAppLabel(packageName)}
          isOn={installedPackages.includes(packageName)}
          onChange={(isOn) => simulator.setAppInstalled(packageName, isOn)}
        />
      ))}
    </ListCard>
  );
}

export function PhoneControls() {
  const { t } = useTranslation();
  return (
    <>
      <ListCard>
        <StateSwitch
          title={t("simulator:airplaneMode")}
          stateKey="isOnline"
          onValue={false}
          offValue
        />
      </ListCard>
      <PositionControls />
      <Section title={t("simulator:permission.title")}>
        <PermissionSwitches />
      </Section>
      <Section title={t("simulator:installedApps")}>
        <InstalledAppSwitches />
      </Section>
    </>
  );
}
