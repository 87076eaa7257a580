import { colors, radii, spacing, tones } from "@/design/tokens";
import { createFittedText, createRow, overlayColors } from "@/overlays/elements";
import { layoutHighlights, TOUCH_PADDING } from "@/overlays/scan/highlight-layout";
import { createScanSheet, SHEET_CONTENT_HEIGHTS } from "@/overlays/scan/scan-sheet";
import { getSafeArea } from "@/overlays/screen-area";

const MAX_SHEET_WIDTH = 480;

function createHighlight({ index, x, y, width, height }, address, isSelected) {
  const card = {
    width: "fill",
    height: "fill",
    padding: [0, spacing.sm, 0, spacing.sm],
    background: colors.white,
    cornerRadius: radii.sm,
    borderWidth: isSelected ? 4 : 2,
    borderColor: isSelected ? colors.accent : tones.info.border
  };
  const label = createFittedText(address.text, {
    availableWidth: width - 2 * spacing.sm,
    fontSize: 17,
    minFontSize: 14,
    color: colors.textOnAccent,
    weight: 1
  });
  const touchTarget = {
    left: x,
    top: y,
    width,
    height,
    padding: [TOUCH_PADDING, 0, TOUCH_PADDING, 0],
    cornerRadius: radii.sm,
    pressId: `select:${index}`,
    accessibilityLabel: address.text
  };
  return createRow(touchTarget, [createRow(card, [label])]);
}

function getSheetStep({ candidates, selectedIndex }) {
  if (candidates.length === 0) return "empty";
  return selectedIndex === null ? "select" : "confirm";
}

/** The sheet is at the bottom, or at the top if only that leaves the selection visible. */
function layoutSheet(step, selectedHighlight, metrics) {
  const usableWidth = metrics.width - metrics.leftInset - metrics.rightInset;
  const width = Math.min(usableWidth, MAX_SHEET_WIDTH);
  const left = metrics.leftInset + (usableWidth - width) / 2;
  const createFrame = (isAtTop) => {
    const inset = isAtTop ? metrics.topInset : metrics.bottomInset;
    const height = SHEET_CONTENT_HEIGHTS[step] + inset;
    return { left, top: isAtTop ? 0 : metrics.height - height, width, height, inset, isAtTop };
  };
  const [bottomFrame, topFrame] = [false, true].map(createFrame);
  const shouldMove =
    selectedHighlight &&
    isCovered(selectedHighlight, bottomFrame) &&
    !isCovered(selectedHighlight, topFrame);
  return shouldMove ? topFrame : bottomFrame;
}

function isCovered(highlight, frame) {
  return highlight.y < frame.top + frame.height && highlight.y + highlight.height > frame.top;
}

/**
 * One full-screen window: a scrim, a highlight on each address, and a sheet.
 *
 * @param {{ candidates: object[], selectedIndex: number | null }} scan
 */
export function describeScan(scan, { metrics, t }) {
  const { candidates, selectedIndex } = scan;
  const area = getSafeArea(metrics);
  // Highlights end above the smallest sheet, so each can be tapped before the first selection.
  const highlightArea = { ...area, bottom: area.bottom - SHEET_CONTENT_HEIGHTS.select };
  const highlights = layoutHighlights(candidates, selectedIndex, highlightArea);
  const step = getSheetStep(scan);
  const selectedHighlight = highlights.find(({ index }) => index === selectedIndex);
  const frame = layoutSheet(step, selectedHighlight, metrics);
  // A touch on the sheet's background would reach a highlight under it.
  const highlightElements = highlights
    .filter((highlight) => !isCovered(highlight, frame))
    .map((highlight) =>
      createHighlight(
        highlight,
        candidates[highlight.index].address,
        highlight === selectedHighlight
      )
    );
  const root = {
    type: "stack",
    width: "fill",
    height: "fill",
    background: overlayColors.scrim,
    children: [...highlightElements, createScanSheet(step, frame, { ...scan, t })]
  };
  return { id: "scan", x: 0, y: 0, isDraggable: false, root };
}
