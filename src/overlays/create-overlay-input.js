import { selectTodayStops } from "@/jobs/select-stops";
import { createJobBarHandlers } from "@/overlays/job-bar/create-job-bar-handlers";
import { convertYToFraction, getSafeArea } from "@/overlays/screen-area";
import { createStickerActions } from "@/overlays/stickers/create-sticker-actions";
import { snapToEdge } from "@/overlays/stickers/sticker-layout";

/** Splits an overlay ID or a press ID, "name" or "name:argument", at its first colon. */
function splitId(id) {
  const [name, ...argumentParts] = id.split(":");
  return [name, argumentParts.join(":")];
}

/** Turns the device's overlay events into actions. */
export function createOverlayInput(runtime, parts) {
  const { jobs, notices } = runtime;
  const { stickerStore, panel, scan, volume } = parts;
  const activateSticker = createStickerActions(runtime, parts);

  function openHistoryStop(stopId) {
    const stop = selectTodayStops(jobs.store.getState()).find(({ id }) => id === stopId);
    if (!stop || !panel.getPanel("history")) return;
    panel.closePanel();
    return jobs.openGuidance(stop);
  }

  const pressHandlers = {
    "job-bar": createJobBarHandlers(runtime),
    history: { close: panel.closePanel, open: openHistoryStop },
    scan: scan.pressHandlers,
    volume: volume.pressHandlers,
    notice: { act: notices.runNoticeAction, dismiss: notices.dismissNotice }
  };

  function handlePress({ overlayId, pressId }) {
    const [overlayName, stickerId] = splitId(overlayId);
    if (overlayName === "sticker") return activateSticker(stickerId);
    const [action, argument] = splitId(pressId);
    return pressHandlers[overlayName][action](argument);
  }

  function handleMove({ overlayId, x, y, height }, metrics) {
    const [overlayName, stickerId] = splitId(overlayId);
    return overlayName === "sticker"
      ? stickerStore.setStickerAnchor(stickerId, snapToEdge({ x, y }, metrics))
      : stickerStore.setJobBarFraction(convertYToFraction(y, height, getSafeArea(metrics)));
  }

  return { handlePress, handleMove };
}
