import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/list-card";
import { SwitchRow } from "@/components/switch";

import { usePhone, useSimulatorState } from "../phone-context";

/** By the name that `openSystemSettings` uses, where the permission has a screen of its own. */
const PERMISSIONS = {
  accessibility: { stateKey: "accessibility", onValue: "connected", offValue: "off" },
  overlay: { stateKey: "canDrawOverlays" },
  location: { stateKey: "locationPermission", onValue: "granted", offValue: "denied" },
  notifications: { stateKey: "areNotificationsEnabled" },
  battery: { stateKey: "isBatteryUnrestricted" }
};

/** A switch for the field `stateKey` of the simulator's state. */
export function StateSwitch({ title, stateKey, onValue = true, offValue = false }) {
  const { simulator } = usePhone();
  const value = useSimulatorState((state) => state[stateKey]);
  return (
    <SwitchRow
      title={title}
      isOn={value === onValue}
      onChange={(isOn) => simulator.setState({ [stateKey]: isOn ? onValue : offValue })}
    />
  );
}

/** Shows only the permission of `settingsScreen` when that screen has one, and otherwise all. */
export function PermissionSwitches({ settingsScreen }) {
  const { t } = useTranslation();
  const names = settingsScreen in PERMISSIONS ? [settingsScreen] : Object.keys(PERMISSIONS);
  return (
    <ListCard>
      {names.map((name) => (
        <StateSwitch key={name} title={t(`simulator:permission.${name}`)} {...PERMISSIONS[name]} />
      ))}
    </ListCard>
  );
}
