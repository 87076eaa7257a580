import { clamp } from "@/math/clamp";
import { convertBounds } from "@/overlays/screen-area";

/** Below a navigation app's turn instruction and a delivery app's toolbar and offer banner. */
const PREFERRED_TOP_OFFSET = 120;
const CLEARANCE = 4;
/** A clickable node this tall, relative to the display, is a map or a backdrop, not a button. */
const MAX_BUTTON_HEIGHT_FRACTION = 0.4;

/** Returns the pixel `bounds` of a capture's buttons, and of targets that only take a gesture. */
export function listButtonBounds({ window, screen }) {
  const targetIndexes = Object.values(screen.pressTargets).map((target) => target?.nodeIndex);
  return window.nodes
    .filter((node, nodeIndex) => node.isClickable || targetIndexes.includes(nodeIndex))
    .map((node) => node.bounds);
}

export function convertToObstacles(buttonBounds, { density, height }) {
  return buttonBounds
    .map((bounds) => convertBounds(bounds, density))
    .filter(
      ({ top, bottom }) => bottom > top && bottom - top < height * MAX_BUTTON_HEIGHT_FRACTION
    );
}

/**
 * Returns the `y` nearest to the preferred one at which a notice of `height` covers no obstacle.
 * On a screen full of buttons, such as a list, it returns the `y` that covers the least of them.
 *
 * @param {{ top: number, bottom: number }[]} obstacles
 */
export function findNoticeY(height, obstacles, area) {
  const preferredY = area.top + PREFERRED_TOP_OFFSET;
  const edgeYs = obstacles.flatMap(({ top, bottom }) => [
    top - height - CLEARANCE,
    bottom + CLEARANCE
  ]);
  const candidateYs = [preferredY, ...edgeYs]
    .map((y) => Math.round(clamp(y, area.top, area.bottom - height)))
    .sort((first, second) => Math.abs(first - preferredY) - Math.abs(second - preferredY));
  let best = { coverage: Infinity };
  for (const y of new Set(candidateYs)) {
    const coverage = calculateCoverage(y, height, obstacles);
    if (coverage < best.coverage) best = { y, coverage };
    if (coverage === 0) break;
  }
  return best.y;
}

/** The sum of the covered fraction of each obstacle. */
function calculateCoverage(y, height, obstacles) {
  let coverage = 0;
  for (const { top, bottom } of obstacles) {
    if (bottom <= y || top >= y + height) continue;
    coverage += (Math.min(bottom, y + height) - Math.max(top, y)) / (bottom - top);
  }
  return coverage;
}
