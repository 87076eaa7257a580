import "@expo/metro-runtime";
import "./preview/filter-library-warnings";
import "./preview/preview.css";

import { registerRootComponent } from "expo";

import { loadFonts } from "./preview/load-fonts";
import { PhonePreview } from "./preview/phone/phone-preview";
import { startPreviewPhone } from "./preview/start-preview-phone";
import { Workbench } from "./preview/workbench";

const isFramed = window.parent !== window;
const wideWindowQuery = window.matchMedia("(min-width: 860px) and (min-height: 500px)");

loadFonts();

// The simulator's state is saved, so a reload only switches between the two layouts.
if (!isFramed) wideWindowQuery.addEventListener("change", () => window.location.reload());

if (wideWindowQuery.matches && !isFramed) {
  registerRootComponent(Workbench);
} else {
  const phone = startPreviewPhone();
  registerRootComponent(() => <PhonePreview phone={phone} hasHandle={!isFramed} />);
}
