import { isSuspended } from "@/overlays/is-suspended";
import { DISPATCH_APPS_BY_KIND } from "@/overlays/stickers/sticker";

const PERMISSIONS_URL = "gotjang://permissions";

/** Returns the function that runs the action of the sticker with a given ID. */
export function createStickerActions(runtime, parts) {
  const { stickerStore, installedApps, panel, appToggle, scan, dispatch, volume } = parts;

  async function openApp({ packageName }) {
    if (!(await runtime.appSwitcher.openApp(packageName))) await installedApps.refreshApps();
  }

  function toggleDispatch({ kind }) {
    return dispatch.toggleDispatch(DISPATCH_APPS_BY_KIND[kind]);
  }

  /** The panel would half cover a notice that is already on screen. */
  function openHistory() {
    runtime.notices.dismissNotice();
    panel.showPanel({ type: "history" });
  }

  const actionsByKind = {
    switch: appToggle.toggleApps,
    scan: scan.startScan,
    baemin_toggle: toggleDispatch,
    coupang_toggle: toggleDispatch,
    history: openHistory,
    volume: volume.togglePanel,
    app: openApp
  };

  return function activateSticker(stickerId) {
    if (isSuspended(runtime)) return runtime.services.linking.openUrl(PERMISSIONS_URL);
    const sticker = stickerStore.store.getState().stickers.find(({ id }) => id === stickerId);
    return sticker && actionsByKind[sticker.kind](sticker);
  };
}
