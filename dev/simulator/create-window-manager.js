import { findDeliveryApp } from "@/delivery-apps/delivery-apps";

import { CATALOG_PACKAGES, getPackageName, GOTJANG_PACKAGE } from "./apps/app-catalog";
import { buildForegroundScreen } from "./screens/build-foreground-screen";

const SCREEN_STATE_KEYS = [
  "foregroundPackage",
  "customWindow",
  "display",
  "agency",
  "routes",
  "hasStartButton"
];

export function hasScreenChanged(state, previous) {
  const app = findDeliveryApp(state.foregroundPackage);
  return (
    SCREEN_STATE_KEYS.some((key) => state[key] !== previous[key]) ||
    state.deliveryApps[app] !== previous.deliveryApps[app]
  );
}

function containsPoint({ x, y, width, height }, point) {
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

/** The app in front and its window. `dispatchToApp(app, action)` reaches a test delivery app. */
export function createWindowManager(store, dispatchToApp) {
  let screen = buildForegroundScreen(store.getState());
  store.subscribe((state, previous) => {
    if (hasScreenChanged(state, previous)) screen = buildForegroundScreen(state);
  });

  function getScreen() {
    return screen;
  }

  /** The window in front as the native module reports it. */
  function captureWindow() {
    const { packageName, nodes, isTruncated = false } = screen;
    const windowId = CATALOG_PACKAGES.indexOf(packageName) + 2;
    return { windowId, packageName, isTruncated, nodes };
  }

  function openApp(appIdOrPackageName) {
    store.setState({ foregroundPackage: getPackageName(appIdOrPackageName) });
  }

  /** Android silently ignores a launch from the background without the overlay permission. */
  function canLaunchApps() {
    const { foregroundPackage, canDrawOverlays } = store.getState();
    return foregroundPackage === GOTJANG_PACKAGE || canDrawOverlays;
  }

  function showWindow({ packageName, nodes, isTruncated = false }) {
    store.setState({
      customWindow: { packageName, nodes, isTruncated },
      foregroundPackage: packageName
    });
  }

  function performAction(action) {
    const { foregroundPackage, routes } = store.getState();
    if (action.type === "startGuidance") {
      const route = { ...routes[foregroundPackage], phase: "guiding" };
      store.setState({ routes: { ...routes, [foregroundPackage]: route } });
    } else {
      dispatchToApp(findDeliveryApp(foregroundPackage), action);
    }
  }

  /** Returns the action of the topmost view under the center of `view`, as a touch finds it. */
  function findTouchedAction({ frame, layer }) {
    const point = { x: frame.x + frame.width / 2, y: frame.y + frame.height / 2 };
    return screen.views.findLast(
      (view) => view.action && view.layer === layer && containsPoint(view.frame, point)
    )?.action;
  }

  /** Returns undefined for a node without an action, as in a window from `showWindow`. */
  function findNodeAction(nodeIndex, method) {
    const view = screen.views.find((candidate) => candidate.nodeIndex === nodeIndex);
    return view && method === "gesture" ? findTouchedAction(view) : view?.action;
  }

  /** The rider taps the first view of the app in front whose label starts with `label`. */
  function tapText(label) {
    const view = screen.views.find((candidate) => candidate.label?.startsWith(label));
    const action = view && findTouchedAction(view);
    if (!action) throw new Error(`${screen.packageName} has no button labeled "${label}"`);
    performAction(action);
  }

  return {
    getScreen,
    captureWindow,
    openApp,
    canLaunchApps,
    showWindow,
    performAction,
    findNodeAction,
    tapText
  };
}
