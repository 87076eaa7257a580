import { sizes } from "@/design/tokens";
import { clamp } from "@/math/clamp";
import { packVertically } from "@/overlays/screen-area";

const MAX_HIGHLIGHT_HEIGHT = 96;
const MIN_HIGHLIGHT_WIDTH = 220;
const HORIZONTAL_OUTSET = 12;
const TOP_OUTSET = 4;
/** The touch target extends this far above and below the visible card. */
export const TOUCH_PADDING = 8;

/**
 * Returns `{ index, x, y, width, height }` for each candidate's highlight: on its text where
 * possible, large enough to tap, inside `area`, and clear of the others. When they cannot all fit,
 * it returns the page of candidates that contains `selectedIndex`.
 */
export function layoutHighlights(candidates, selectedIndex, area) {
  const availableHeight = area.bottom - area.top;
  const pageSize = Math.max(1, Math.floor(availableHeight / sizes.button));
  const firstIndex = Math.floor((selectedIndex ?? 0) / pageSize) * pageSize;
  const page = candidates.slice(firstIndex, firstIndex + pageSize);
  const maxHeight = Math.min(MAX_HIGHLIGHT_HEIGHT, availableHeight / page.length);
  const highlights = page.map(({ rectangle: { left, top, right, bottom } }, offset) => {
    const height = clamp(bottom - top + 2 * (TOP_OUTSET + TOUCH_PADDING), sizes.button, maxHeight);
    const width = clamp(right - left + 2 * HORIZONTAL_OUTSET, MIN_HIGHLIGHT_WIDTH, area.width);
    const x = clamp(left - HORIZONTAL_OUTSET, area.left, area.right - width);
    // It grows downward, because the label that names the leg is usually above the address.
    const y = top - TOP_OUTSET - TOUCH_PADDING;
    return { index: firstIndex + offset, x, y, width, height };
  });
  return packVertically(highlights, { ...area, gap: 0 });
}
