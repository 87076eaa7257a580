import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import History from "lucide-react-native/icons/history";
import Power from "lucide-react-native/icons/power";
import ScanText from "lucide-react-native/icons/scan-text";
import Volume2 from "lucide-react-native/icons/volume-2";

export const ICONS_BY_KIND = {
  switch: ArrowLeftRight,
  scan: ScanText,
  baemin_toggle: Power,
  coupang_toggle: Power,
  history: History,
  volume: Volume2
};
