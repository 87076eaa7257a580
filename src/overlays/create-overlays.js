import { createOverlayInput } from "@/overlays/create-overlay-input";
import { createOverlayRenderer } from "@/overlays/create-overlay-renderer";
import { createPanel } from "@/overlays/create-panel";
import { isSuspended } from "@/overlays/is-suspended";
import { createScan } from "@/overlays/scan/create-scan";
import { createAppToggle } from "@/overlays/stickers/create-app-toggle";
import { createDispatchToggles } from "@/overlays/stickers/create-dispatch-toggles";
import { createInstalledApps } from "@/overlays/stickers/create-installed-apps";
import { createStickerStore } from "@/overlays/stickers/create-sticker-store";
import { createVolumeControl } from "@/overlays/volume/create-volume-control";
import { subscribeToChange } from "@/state/subscribe-to-change";

function createParts(runtime) {
  const panel = createPanel(runtime);
  const appToggle = createAppToggle(runtime);
  return {
    panel,
    appToggle,
    stickerStore: createStickerStore(runtime),
    installedApps: createInstalledApps(runtime),
    dispatch: createDispatchToggles(runtime),
    scan: createScan(runtime, { panel, appToggle }),
    volume: createVolumeControl(runtime, panel)
  };
}

/** Everything that Gotjang draws over other apps. `store` holds the stickers. */
export function createOverlays(runtime) {
  const { settings, deviceStatus, appSwitcher, screenMonitor, subscribeToDevice } = runtime;
  const parts = createParts(runtime);
  const { panel, appToggle, stickerStore, installedApps, dispatch, scan } = parts;
  const renderer = createOverlayRenderer(runtime, parts);
  const input = createOverlayInput(runtime, parts);
  let lastOfferKey = null;

  function handleCapture(capture) {
    const { offerKey } = capture.screen;
    if (offerKey && offerKey !== lastOfferKey) panel.closePanel();
    lastOfferKey = offerKey;
    dispatch.recordScreen(capture);
    renderer.recordButtons(capture);
  }

  /** A panel that hides a delivery app makes `packageName` null, which must not close it. */
  function handleForegroundChange(packageName) {
    appToggle.recordForegroundPackage(packageName);
    if (packageName) panel.closePanel();
  }

  function handleDisplayChange(metrics) {
    // Highlights belong to the layout that was scanned.
    if (panel.getPanel("scan") && metrics.width !== renderer.getMetrics().width) panel.closePanel();
    renderer.setMetrics(metrics);
  }

  function handleMove(event) {
    renderer.invalidateOverlay(event.overlayId);
    return input.handleMove(event, renderer.getMetrics());
  }

  function handleAvailabilityChange() {
    const isStopped = !settings.store.getState().isAssistantEnabled || isSuspended(runtime);
    if (isStopped) dispatch.forgetStates();
    if (isStopped || deviceStatus.store.getState().isAppActive) panel.closePanel();
  }

  function refreshAppStickers() {
    const { stickers } = stickerStore.store.getState();
    installedApps.refreshIfChanged(stickers.flatMap(({ packageName }) => packageName ?? []));
  }

  function start() {
    refreshAppStickers();
    return [
      ...renderer.start(),
      subscribeToDevice("onOverlayPressed", input.handlePress),
      subscribeToDevice("onOverlayMoved", handleMove),
      subscribeToDevice("onDisplayChanged", handleDisplayChange),
      screenMonitor.subscribe(handleCapture),
      settings.store.subscribe(handleAvailabilityChange),
      deviceStatus.store.subscribe(handleAvailabilityChange),
      subscribeToChange(
        appSwitcher.store,
        (state) => state.foregroundPackage,
        handleForegroundChange
      ),
      subscribeToChange(
        deviceStatus.store,
        (status) => status.isAppActive,
        (isAppActive) => isAppActive && refreshAppStickers()
      ),
      panel.closePanel
    ];
  }

  return {
    ...stickerStore,
    load: () => Promise.all([stickerStore.load(), renderer.load()]),
    start,
    deleteAddresses: panel.closePanel,
    startScan: scan.startScan,
    dispatchStore: dispatch.store,
    installedAppsStore: installedApps.store,
    refreshInstalledApps: installedApps.refreshApps
  };
}
