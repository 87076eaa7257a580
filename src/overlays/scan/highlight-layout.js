import { sizes } from "@/design/tokens";
import { clamp, packVertically } from "@/overlays/screen-area";

const MAX_HIGHLIGHT_HEIGHT = 96;
const MIN_HIGHLIGHT_WIDTH = 220;
const HORIZONTAL_OUTSET = 12;
const HIGHLIGHT_GAP = 4;

/**
 * Returns `{ index, x, y, width, height }` for each candidate's highlight: on its text where
 * possible, large enough to tap, inside `area`, and clear of the others. When they cannot all fit,
 * it returns the page of candidates that contains `selectedIndex`.
 */
export function layOutHighlights(candidates, selectedIndex, area) {
  const availableHeight = area.bottom - area.top + HIGHLIGHT_GAP;
  const pageSize = Math.max(1, Math.floor(availableHeight / (sizes.button + HIGHLIGHT_GAP)));
  const firstIndex = Math.floor((selectedIndex ?? 0) / pageSize) * pageSize;
  const page = candidates.slice(firstIndex, firstIndex + pageSize);
  const maxHeight = Math.min(MAX_HIGHLIGHT_HEIGHT, availableHeight / page.length - HIGHLIGHT_GAP);
  const highlights = page.map(({ rectangle: { left, top, right, bottom } }, offset) => {
    const height = clamp(bottom - top, sizes.button, maxHeight);
    const width = clamp(right - left + 2 * HORIZONTAL_OUTSET, MIN_HIGHLIGHT_WIDTH, area.width);
    const x = clamp(left - HORIZONTAL_OUTSET, area.left, area.right - width);
    return { index: firstIndex + offset, x, y: (top + bottom - height) / 2, width, height };
  });
  return packVertically(highlights, { ...area, gap: HIGHLIGHT_GAP });
}
