/** Keeps the device's overlay windows equal to the latest descriptions, sending only changes. */
export function createPresenter({ services: { device }, withErrorReporting }) {
  /** Overlay ID to the JSON last sent, or null when the window may differ from it. */
  const sentDescriptions = new Map();

  /** Makes the next `presentOverlays` send this overlay, as is needed after a drag. */
  function invalidateOverlay(id) {
    if (sentDescriptions.has(id)) sentDescriptions.set(id, null);
  }

  const sendOverlay = withErrorReporting(async (overlay) => {
    let isDrawn = false;
    try {
      isDrawn = await device.setOverlay(overlay);
    } finally {
      if (!isDrawn) invalidateOverlay(overlay.id);
    }
  });

  const removeOverlay = withErrorReporting((id) => {
    sentDescriptions.delete(id);
    return device.removeOverlay(id);
  });

  function presentOverlays(overlays) {
    for (const id of [...sentDescriptions.keys()]) {
      if (!overlays.some((overlay) => overlay.id === id)) removeOverlay(id);
    }
    for (const overlay of overlays) {
      const description = JSON.stringify(overlay);
      if (sentDescriptions.get(overlay.id) === description) continue;
      sentDescriptions.set(overlay.id, description);
      sendOverlay(overlay);
    }
  }

  return { presentOverlays, invalidateOverlay };
}
