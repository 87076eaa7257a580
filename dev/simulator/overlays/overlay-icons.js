import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Flag from "lucide-react-native/icons/flag";
import History from "lucide-react-native/icons/history";
import Info from "lucide-react-native/icons/info";
import Minus from "lucide-react-native/icons/minus";
import Navigation from "lucide-react-native/icons/navigation";
import Plus from "lucide-react-native/icons/plus";
import ScanText from "lucide-react-native/icons/scan-text";
import Store from "lucide-react-native/icons/store";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Undo2 from "lucide-react-native/icons/undo-2";
import Volume2 from "lucide-react-native/icons/volume-2";
import X from "lucide-react-native/icons/x";

/** The counterparts of the native module's drawables. */
export const OVERLAY_ICONS = {
  "arrow-left-right": ArrowLeftRight,
  "circle-alert": CircleAlert,
  "circle-check": CircleCheck,
  flag: Flag,
  history: History,
  info: Info,
  minus: Minus,
  navigation: Navigation,
  plus: Plus,
  "scan-text": ScanText,
  store: Store,
  "triangle-alert": TriangleAlert,
  "undo-2": Undo2,
  "volume-2": Volume2,
  x: X
};
