import { findDeliveryApp } from "@/delivery-apps/delivery-apps";
import { isNavigationPackage } from "@/guidance/navigation-apps";

import { AGENCY_PACKAGE, getAppLabel } from "../apps/app-catalog";
import { buildAgencyScreen } from "./build-agency-screen";
import { buildBaeminScreen } from "./build-baemin-screen";
import { buildCoupangScreen } from "./build-coupang-screen";
import { buildInsungScreen } from "./build-insung-screen";
import { buildNavigationScreen } from "./build-navigation-screen";
import { layoutScreen } from "./layout-screen";
import { createCard, createPage, createText } from "./views";

const deliveryScreenBuilders = {
  baemin: buildBaeminScreen,
  coupang: buildCoupangScreen,
  insung: buildInsungScreen
};

/** Returns `{ packageName, nodes, views }` of the app in front, from the simulator's state. */
export function buildForegroundScreen(state) {
  const { foregroundPackage: packageName, customWindow, display } = state;
  if (customWindow?.packageName === packageName) return { views: [], ...customWindow };
  const app = findDeliveryApp(packageName);
  if (app) return deliveryScreenBuilders[app](state.deliveryApps[app], display);
  if (packageName === AGENCY_PACKAGE) return buildAgencyScreen(state.agency, display);
  if (isNavigationPackage(packageName)) {
    const { routes, hasStartButton } = state;
    const route = routes[packageName];
    return buildNavigationScreen({ packageName, route, hasStartButton }, display);
  }
  const title = createCard([createText(getAppLabel(packageName), "title")]);
  return { packageName, ...layoutScreen([createPage(), title], display) };
}
