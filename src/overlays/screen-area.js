import { clamp } from "@/math/clamp";

const SCREEN_MARGIN = 8;

/** The rectangle, in dp, that is clear of the system bars and the screen margin. */
export function getSafeArea(metrics) {
  const left = metrics.leftInset + SCREEN_MARGIN;
  const top = metrics.topInset + SCREEN_MARGIN;
  const right = metrics.width - metrics.rightInset - SCREEN_MARGIN;
  const bottom = metrics.height - metrics.bottomInset - SCREEN_MARGIN;
  return { left, top, right, bottom, width: right - left, height: bottom - top };
}

/** Converts node `bounds` in pixels to a rectangle in dp. */
export function convertBounds(bounds, density) {
  return {
    left: bounds[0] / density,
    top: bounds[1] / density,
    right: bounds[2] / density,
    bottom: bounds[3] / density
  };
}

/**
 * Converts the `y` of a window of `height` to a fraction of its vertical range in `area`. A stored
 * fraction stays valid after a rotation.
 */
export function convertYToFraction(y, height, area) {
  return clamp((y - area.top) / (area.height - height), 0, 1);
}

export function convertFractionToY(fraction, height, area) {
  return area.top + fraction * (area.height - height);
}

/**
 * Moves `items`, sorted by `y`, until they are `gap` apart and end above `bottom`. The order is
 * kept. Items that cannot fit extend above `top`.
 *
 * @param {{ y: number, height: number }[]} items
 */
export function packVertically(items, { top, bottom, gap }) {
  const packedItems = items.map((item) => ({ ...item }));
  let minimumY = top;
  for (const item of packedItems) {
    item.y = Math.max(item.y, minimumY);
    minimumY = item.y + item.height + gap;
  }
  let maximumBottom = bottom;
  for (const item of [...packedItems].reverse()) {
    item.y = Math.min(item.y, maximumBottom - item.height);
    maximumBottom = item.y - gap;
  }
  return packedItems;
}
