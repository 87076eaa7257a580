import { createStore } from "zustand/vanilla";

import { DELIVERY_APP_PACKAGES } from "@/delivery-apps/delivery-apps";

const POLL_INTERVAL_MS = 250;
const CONTROL_TIMEOUT_MS = 4000;
const RESULT_TIMEOUT_MS = 4000;
const UNKNOWN_STATES = { baemin: "unknown", coupang: "unknown" };

/** An offer can hide the control, but only arrives while dispatch is on. */
function readDispatchState(screen) {
  return screen.dispatch.isOn ?? (screen.kind === "offer" ? true : null);
}

/**
 * Stopping can ask for confirmation. Starting can first begin the shift, which replaces the
 * control. The same control is never pressed twice, since a slow app would then toggle back.
 */
function findSecondStep({ toggle, confirm }, request) {
  if (!request.shouldBeOn) return confirm;
  const serializeLabels = (target) =>
    JSON.stringify(target?.expectedNodes.map((node) => [node.text, node.contentDescription]));
  return serializeLabels(toggle) === serializeLabels(request.toggle) ? null : toggle;
}

/**
 * Turns a delivery app's dispatch on or off. The store holds the state last seen in each app:
 * "on", "off" or "unknown", and "changing" while a toggle runs.
 */
export function createDispatchToggles({ services, appSwitcher, screenMonitor, notices, i18n }) {
  const { device, clock } = services;
  const store = createStore(() => UNKNOWN_STATES);

  function isChanging() {
    return Object.values(store.getState()).includes("changing");
  }

  function recordScreen({ app, screen }) {
    const state = store.getState()[app];
    const isOn = readDispatchState(screen);
    if (!state || state === "changing" || isOn === null) return;
    const seenState = isOn ? "on" : "off";
    if (seenState !== state) store.setState({ [app]: seenState });
  }

  /** Captures `app` until `handleCapture` has a truthy result. Resolves to it, or null on timeout. */
  async function pollScreen(app, timeoutMs, handleCapture) {
    const deadline = clock.getTime() + timeoutMs;
    do {
      const capture = await screenMonitor.captureApp(app);
      const result = capture && (await handleCapture(capture));
      if (result) return result;
      await device.waitForDelay(POLL_INTERVAL_MS);
    } while (clock.getTime() < deadline);
    return null;
  }

  async function pressTarget(window, target) {
    return target !== null && (await screenMonitor.pressTarget(window, target)) === "pressed";
  }

  /**
   * Presses the control once, or not at all when the app already has the state that the rider
   * asked for. Resolves to `{ shouldBeOn, toggle }`, or to `{ failure }`.
   */
  async function pressToggle(app, shownState) {
    let shouldBeOn = shownState === "unknown" ? null : shownState === "off";
    const request = await pollScreen(app, CONTROL_TIMEOUT_MS, async ({ window, screen }) => {
      const { isOn, toggle } = screen.dispatch;
      if (screen.kind === "offer") return { failure: "offerOpen" };
      if (isOn === null) return null;
      shouldBeOn ??= !isOn;
      const isRequested = isOn === shouldBeOn || (await pressTarget(window, toggle));
      return isRequested ? { shouldBeOn, toggle } : null;
    });
    return request ?? { failure: "notFound" };
  }

  /** Waits for `shouldBeOn`, and presses the app's second step, if it has one, once. */
  function verifyState(app, request) {
    let hasPressedSecondStep = false;
    return pollScreen(app, RESULT_TIMEOUT_MS, async ({ window, screen }) => {
      if (readDispatchState(screen) === request.shouldBeOn) return true;
      hasPressedSecondStep ||= await pressTarget(window, findSecondStep(screen.dispatch, request));
      return false;
    });
  }

  /** Resolves to "on", "off", "offerOpen", "notFound" or "unverified". */
  async function changeDispatch(app, shownState) {
    const request = await pressToggle(app, shownState);
    if (request.failure) return request.failure;
    if (!(await verifyState(app, request))) return "unverified";
    return request.shouldBeOn ? "on" : "off";
  }

  /** An offer can arrive the moment dispatch is on, and returning would hide it. */
  async function returnToApp(previousPackage, app) {
    if (!previousPackage || previousPackage === DELIVERY_APP_PACKAGES[app]) return;
    const capture = await screenMonitor.captureApp(app);
    if (capture?.screen.kind !== "offer") await appSwitcher.openApp(previousPackage);
  }

  /** After a failure the delivery app stays in front, so that the rider can use its control. */
  async function toggleDispatch(app) {
    if (isChanging()) return;
    const shownState = store.getState()[app];
    const previousPackage = appSwitcher.store.getState().foregroundPackage;
    let finalState = "unknown";
    store.setState({ [app]: "changing" });
    try {
      if (!(await appSwitcher.openDeliveryApp(app))) return;
      const result = await changeDispatch(app, shownState);
      const isVerified = result === "on" || result === "off";
      notices.showNotice({
        messageKey: `overlays:dispatch.result.${result}`,
        params: { app: i18n.t(`common:deliveryAppShort.${app}`) },
        tone: isVerified ? "success" : "warning"
      });
      if (!isVerified) return;
      finalState = result;
      await returnToApp(previousPackage, app);
    } finally {
      store.setState({ [app]: finalState });
      // Captures made while the state was "changing" were not recorded.
      if (finalState === "unknown") screenMonitor.requestCapture();
    }
  }

  return {
    store,
    recordScreen,
    toggleDispatch,
    forgetStates: () => store.setState(UNKNOWN_STATES)
  };
}
