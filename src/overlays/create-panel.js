import { createStore } from "zustand/vanilla";

import { createTimer } from "@/runtime/create-timer";

// Overlays receive neither Back nor outside touches, so a forgotten panel closes itself.
const TIMEOUTS_MS = { history: 60_000, scan: 60_000, volume: 6000 };

/** The one open panel: `{ type: "history" | "scan" | "volume", ...content }`, or null. */
export function createPanel(runtime) {
  const store = createStore(() => ({ panel: null }));
  const closeTimer = createTimer(runtime);

  function closePanel() {
    closeTimer.cancel();
    if (store.getState().panel) store.setState({ panel: null });
  }

  /** Opens or replaces the panel and restarts its timeout. */
  function showPanel(panel) {
    store.setState({ panel });
    closeTimer.schedule(TIMEOUTS_MS[panel.type], closePanel);
  }

  /** Returns the open panel if it has `type`, or null. */
  function getPanel(type) {
    const { panel } = store.getState();
    return panel?.type === type ? panel : null;
  }

  return { store, showPanel, closePanel, getPanel };
}
