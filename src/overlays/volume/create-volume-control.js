export const VOLUME_STREAMS = ["media", "call"];

/** Android never mutes the call stream. */
const MIN_INDEXES = { media: 0, call: 1 };

export function createVolumeControl({ services: { device }, notices }, panel) {
  async function togglePanel() {
    if (panel.getPanel("volume")) return panel.closePanel();
    const [media, call] = await Promise.all(
      VOLUME_STREAMS.map((stream) => device.adjustVolume({ stream, direction: 0 }))
    );
    panel.showPanel({ type: "volume", levels: { media, call } });
  }

  /** Android can ignore a change without an error, so the level is read before and after. */
  async function adjustVolume(stream, direction) {
    const [previousLevel, level] = await Promise.all([
      device.adjustVolume({ stream, direction: 0 }),
      device.adjustVolume({ stream, direction })
    ]);
    const isAtLimit =
      direction > 0 ? level.index >= level.maxIndex : level.index <= MIN_INDEXES[stream];
    if (level.index === previousLevel.index && !isAtLimit) {
      notices.showNotice({ messageKey: "overlays:volume.refused", tone: "warning" });
    }
    const volumePanel = panel.getPanel("volume");
    if (volumePanel) {
      panel.showPanel({ ...volumePanel, levels: { ...volumePanel.levels, [stream]: level } });
    }
  }

  const pressHandlers = {
    close: panel.closePanel,
    lower: (stream) => adjustVolume(stream, -1),
    raise: (stream) => adjustVolume(stream, 1)
  };

  return { togglePanel, pressHandlers };
}
