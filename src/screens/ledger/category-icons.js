import Ellipsis from "lucide-react-native/icons/ellipsis";
import Fuel from "lucide-react-native/icons/fuel";
import Gift from "lucide-react-native/icons/gift";
import KeyRound from "lucide-react-native/icons/key-round";
import Motorbike from "lucide-react-native/icons/motorbike";
import Package from "lucide-react-native/icons/package";
import Route from "lucide-react-native/icons/route";
import Shield from "lucide-react-native/icons/shield";
import Utensils from "lucide-react-native/icons/utensils";
import Wrench from "lucide-react-native/icons/wrench";

export const CATEGORY_ICONS = {
  baemin: Motorbike,
  coupang: Motorbike,
  insung: Package,
  agency: Motorbike,
  bonus: Gift,
  fuel: Fuel,
  maintenance: Wrench,
  insurance: Shield,
  meal: Utensils,
  lease: KeyRound,
  driving: Route,
  other: Ellipsis
};
