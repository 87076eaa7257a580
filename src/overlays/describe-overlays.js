import { isNavigationPackage } from "@/guidance/navigation-apps";
import { selectCurrentStop, selectTodayStops } from "@/jobs/select-stops";
import { describeHistory } from "@/overlays/history/describe-history";
import { describeJobBar } from "@/overlays/job-bar/describe-job-bar";
import { describeNotice } from "@/overlays/notice/describe-notice";
import { convertToObstacles } from "@/overlays/notice/notice-position";
import { describeScan } from "@/overlays/scan/describe-scan";
import { describeSticker } from "@/overlays/stickers/describe-sticker";
import { layoutStickers } from "@/overlays/stickers/sticker-layout";
import { describeVolume } from "@/overlays/volume/describe-volume";

/**
 * Returns every overlay that should be on screen while another app is in front.
 *
 * @param {object} state See `readOverlayState` in create-overlay-renderer.js.
 */
export function describeOverlays(state) {
  const { panel, notice, metrics } = state;
  const hasStickers = state.isAssistantEnabled && (!panel || panel.type === "volume");
  const stickers = hasStickers ? state.stickers : [];
  const stickerPositions = layoutStickers(stickers, metrics);
  const context = { ...state, stickerPositions };
  const jobBar = selectJobBar(state);
  const windows = [jobBar && describeJobBar(jobBar, context), panel && describePanel(context)];
  return [
    ...stickers.map((sticker, index) => describeSticker(sticker, stickerPositions[index], context)),
    ...windows,
    notice && describeNotice(notice, listObstacles(state, windows), context)
  ].filter(Boolean);
}

function describePanel(context) {
  const { panel, jobsState, stickerPositions } = context;
  if (panel.type === "history") return describeHistory(selectTodayStops(jobsState), context);
  if (panel.type === "scan") return describeScan(panel, context);
  const origin = stickerPositions.find(({ id }) => id === "volume");
  return origin && describeVolume(panel, origin, context);
}

/** Without accessibility the app in front is unknown, and the bar could cover a delivery app. */
function selectJobBar(state) {
  const { isAssistantEnabled, isSuspended, isJobBarEnabled, panel, jobsState } = state;
  const isAllowed = isAssistantEnabled && !isSuspended && isJobBarEnabled && !panel;
  if (!isAllowed || !isNavigationPackage(state.foregroundPackage)) return null;
  const stop = selectCurrentStop(jobsState);
  const canUndo = jobsState.undoableJobId !== null;
  return stop || canUndo ? { stop, canUndo, fraction: state.jobBarFraction } : null;
}

function listObstacles({ buttonBounds, metrics }, windows) {
  const ownRectangles = windows
    .filter((overlay) => typeof overlay?.root.height === "number")
    .map(({ y, root }) => ({ top: y, bottom: y + root.height }));
  return [...convertToObstacles(buttonBounds, metrics), ...ownRectangles];
}
