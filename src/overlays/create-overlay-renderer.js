import { createCachedTranslator } from "@/overlays/create-cached-translator";
import { createPresenter } from "@/overlays/create-presenter";
import { describeOverlays } from "@/overlays/describe-overlays";
import { isSuspended } from "@/overlays/is-suspended";
import { listButtonBounds } from "@/overlays/notice/notice-position";
import { resolveStickers, selectVisibleStickers } from "@/overlays/stickers/sticker";

/** Describes the overlays again whenever a store that they depend on changes. */
export function createOverlayRenderer(runtime, { stickerStore, installedApps, panel, dispatch }) {
  const { settings, deviceStatus, appSwitcher, jobs, notices, i18n, withErrorReporting } = runtime;
  const presenter = createPresenter(runtime);
  const t = createCachedTranslator(i18n);
  let metrics = null;
  /** The buttons of the delivery app captured last, which a notice keeps clear of. */
  let buttons = { packageName: null, bounds: [] };
  let isRenderScheduled = false;

  function readOverlayState() {
    const { isAssistantEnabled, isJobBarEnabled, phoneMode } = settings.store.getState();
    const { stickers, jobBarFraction } = stickerStore.store.getState();
    const { foregroundPackage } = appSwitcher.store.getState();
    const resolvedStickers = resolveStickers(stickers, installedApps.store.getState().apps);
    return {
      isAssistantEnabled,
      isSuspended: isSuspended(runtime),
      isJobBarEnabled,
      jobBarFraction,
      stickers: selectVisibleStickers(resolvedStickers, phoneMode),
      dispatchStates: dispatch.store.getState(),
      panel: panel.store.getState().panel,
      notice: notices.store.getState().notice,
      jobsState: jobs.store.getState(),
      foregroundPackage,
      buttonBounds: buttons.packageName === foregroundPackage ? buttons.bounds : [],
      metrics,
      language: i18n.language,
      t
    };
  }

  /** Several changes in one turn of the event loop cause one render. */
  const scheduleRender = withErrorReporting(async () => {
    if (isRenderScheduled) return;
    isRenderScheduled = true;
    await Promise.resolve();
    isRenderScheduled = false;
    const { isAppActive, canDrawOverlays } = deviceStatus.store.getState();
    const isVisible = canDrawOverlays && !isAppActive;
    presenter.presentOverlays(isVisible ? describeOverlays(readOverlayState()) : []);
  });

  function recordButtons(capture) {
    buttons = { packageName: capture.window.packageName, bounds: listButtonBounds(capture) };
    if (notices.store.getState().notice) scheduleRender();
  }

  function setMetrics(newMetrics) {
    metrics = newMetrics;
    scheduleRender();
  }

  async function load() {
    metrics = await runtime.services.device.getDisplayMetrics();
  }

  function start() {
    const sources = [settings, deviceStatus, appSwitcher, jobs, notices];
    scheduleRender();
    return [...sources, stickerStore, installedApps, panel, dispatch].map(({ store }) =>
      store.subscribe(() => scheduleRender())
    );
  }

  return {
    load,
    start,
    recordButtons,
    setMetrics,
    getMetrics: () => metrics,
    invalidateOverlay: presenter.invalidateOverlay
  };
}
