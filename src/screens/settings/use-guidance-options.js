import Bike from "lucide-react-native/icons/bike";
import Car from "lucide-react-native/icons/car";
import Footprints from "lucide-react-native/icons/footprints";
import Motorbike from "lucide-react-native/icons/motorbike";
import Navigation from "lucide-react-native/icons/navigation";
import Package from "lucide-react-native/icons/package";
import Smartphone from "lucide-react-native/icons/smartphone";
import { useTranslation } from "react-i18next";

import { NAVIGATION_APP_IDS } from "@/guidance/navigation-apps";
import { useFeatureState } from "@/runtime/runtime-context";
import { PHONE_MODES, VEHICLES } from "@/state/create-settings";

const VEHICLE_ICONS = { motorcycle: Motorbike, bicycle: Bike, walking: Footprints, car: Car };
const PHONE_MODE_ICONS = { single: Smartphone, dual_delivery: Package, dual_nav: Navigation };

/** The `OptionList` options that Onboarding and Settings share. */
export function useGuidanceOptions() {
  const { t } = useTranslation();
  const installedNavApps = useFeatureState("deviceStatus", (status) => status.installedNavApps);

  return {
    navAppOptions: NAVIGATION_APP_IDS.map((navApp) => ({
      value: navApp,
      label: t(`common:navApp.${navApp}`),
      description: t(
        installedNavApps.includes(navApp)
          ? "settings:navApp.installed"
          : "settings:navApp.notInstalled"
      )
    })),
    vehicleOptions: VEHICLES.map((vehicle) => ({
      value: vehicle,
      label: t(`settings:vehicle.option.${vehicle}`),
      icon: VEHICLE_ICONS[vehicle]
    })),
    phoneModeOptions: PHONE_MODES.map((phoneMode) => ({
      value: phoneMode,
      label: t(`settings:phoneMode.option.${phoneMode}.label`),
      description: t(`settings:phoneMode.option.${phoneMode}.description`),
      icon: PHONE_MODE_ICONS[phoneMode]
    }))
  };
}
