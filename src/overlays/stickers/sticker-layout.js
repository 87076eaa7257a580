import { clamp } from "@/math/clamp";
import {
  convertFractionToY,
  convertYToFraction,
  getSafeArea,
  packVertically
} from "@/overlays/screen-area";

export const STICKER_SIZE = 56;
const STICKER_GAP = 8;
const STICKER_PITCH = STICKER_SIZE + STICKER_GAP;
const DEFAULT_TOP_FRACTION = 0.18;
/** Default positions leave this much free for the job bar and a delivery app's main button. */
const RESERVED_BOTTOM_HEIGHT = 104;

/** @typedef {{ edge: "left" | "right", fraction: number }} Anchor */

/** Returns the anchor on the edge that is nearest to a sticker dropped at `x`, `y`. */
export function snapToEdge({ x, y }, metrics) {
  const area = getSafeArea(metrics);
  const isLeftHalf = x + STICKER_SIZE / 2 < area.left + area.width / 2;
  return {
    edge: isLeftHalf ? "left" : "right",
    fraction: convertYToFraction(y, STICKER_SIZE, area)
  };
}

/**
 * Returns `{ id, edge, x, y }` for each sticker, in the same order: on screen and without overlap.
 *
 * @param {{ id: string, anchor: Anchor | null }[]} stickers
 */
export function layoutStickers(stickers, metrics) {
  const area = getSafeArea(metrics);
  const requests = stickers.map(({ id, anchor }, index) => ({
    id,
    height: STICKER_SIZE,
    ...(anchor
      ? { edge: anchor.edge, y: convertFractionToY(anchor.fraction, STICKER_SIZE, area) }
      : getDefaultPosition(index, stickers.length, area))
  }));
  const positions = assignColumns(requests, area).flatMap((column) => packColumn(column, area));
  return stickers.map(({ id }) => positions.find((position) => position.id === id));
}

/** Returns the `x` and `width` that no sticker occupies between `y` and `y + height`. */
export function findFreeSpan({ y, height }, stickerPositions, area) {
  let { left, right } = area;
  for (const position of stickerPositions) {
    if (position.y >= y + height || position.y + STICKER_SIZE <= y) continue;
    if (position.edge === "left") left = Math.max(left, position.x + STICKER_PITCH);
    else right = Math.min(right, position.x - STICKER_GAP);
  }
  return { x: left, width: right - left };
}

function countSlots(height) {
  return Math.max(1, Math.floor((height + STICKER_GAP) / STICKER_PITCH));
}

function getDefaultPosition(index, stickerCount, area) {
  const availableHeight = area.height - RESERVED_BOTTOM_HEIGHT;
  const slotCount = clamp(countSlots(availableHeight), Math.ceil(stickerCount / 2), stickerCount);
  const spareHeight = Math.max(0, availableHeight - slotCount * STICKER_PITCH + STICKER_GAP);
  const firstY = area.top + Math.min(area.height * DEFAULT_TOP_FRACTION, spareHeight);
  return {
    edge: index < slotCount ? "right" : "left",
    y: firstY + (index % slotCount) * STICKER_PITCH
  };
}

/** A full edge overflows to the opposite edge, then to the next column inward. */
function assignColumns(requests, area) {
  const slotCount = countSlots(area.height);
  const columns = [];
  let remainingRequests = requests;
  for (let columnIndex = 0; remainingRequests.length > 0; columnIndex += 1) {
    const members = { left: [], right: [] };
    const overflow = [];
    for (const request of remainingRequests) {
      (members[request.edge].length < slotCount ? members[request.edge] : overflow).push(request);
    }
    for (const edge of ["left", "right"]) {
      members[edge].push(...overflow.splice(0, slotCount - members[edge].length));
      columns.push({ edge, columnIndex, requests: members[edge] });
    }
    remainingRequests = overflow;
  }
  return columns;
}

function packColumn({ edge, columnIndex, requests }, area) {
  const offset = columnIndex * STICKER_PITCH;
  const x = edge === "left" ? area.left + offset : area.right - STICKER_SIZE - offset;
  const sortedRequests = [...requests].sort((first, second) => first.y - second.y);
  return packVertically(sortedRequests, { ...area, gap: STICKER_GAP }).map(({ id, y }) => ({
    id,
    edge,
    x: Math.round(x),
    y: Math.round(y)
  }));
}
