import { isSameAddress, withRegionOf } from "@/address/address";
import { findAddresses } from "@/address/find-addresses";
import { convertBounds } from "@/overlays/screen-area";

/** Nodes further apart than this, in dp, are not parts of one address. */
const MAX_NODE_DISTANCE = 24;
/** No address can span this. */
const BLOCK_SEPARATOR = "\n;;\n";

/**
 * Returns `{ address, rectangle }` for each distinct address in a window's `nodes`, top to bottom.
 * Rectangles are in dp. No other screen text is kept.
 */
export function findScanCandidates(nodes, density) {
  const { screenText, segments } = joinNodeTexts(nodes, density);
  let firstIndex = 0;
  const candidates = findAddresses(screenText).map((match) => {
    while (segments[firstIndex].endIndex <= match.startIndex) firstIndex += 1;
    let endIndex = firstIndex + 1;
    while (segments[endIndex]?.startIndex < match.endIndex) endIndex += 1;
    const rectangle = locateMatch(match, segments.slice(firstIndex, endIndex));
    return { address: match.address, rectangle };
  });
  return removeDuplicates(candidates).sort(
    (first, second) => first.rectangle.top - second.rectangle.top
  );
}

/** Neighboring nodes are joined by a line break, so that an address split across them is found. */
function joinNodeTexts(nodes, density) {
  const segments = [];
  let screenText = "";
  for (const node of nodes) {
    const text = node.text || node.contentDescription;
    if (!text) continue;
    const rectangle = convertBounds(node.bounds, density);
    const previousSegment = segments[segments.length - 1];
    if (previousSegment) {
      screenText += isContinuation(previousSegment.rectangle, rectangle) ? "\n" : BLOCK_SEPARATOR;
    }
    const startIndex = screenText.length;
    segments.push({ text, rectangle, startIndex, endIndex: startIndex + text.length });
    screenText += text;
  }
  return { screenText, segments };
}

/** Whether `next` follows `previous` on the same line, or starts the line below it. */
function isContinuation(previous, next) {
  const isNear = (distance) => Math.abs(distance) <= MAX_NODE_DISTANCE;
  const isOnSameLine = next.top < previous.bottom && next.bottom > previous.top;
  const isInSameColumn = next.left < previous.right;
  return (
    (isOnSameLine && isNear(next.left - previous.right)) ||
    (isInSameColumn && next.top > previous.top && isNear(next.top - previous.bottom))
  );
}

function locateMatch(match, segments) {
  const rectangles = segments.map((segment) => locateLines(match, segment));
  return {
    left: Math.min(...rectangles.map(({ left }) => left)),
    top: Math.min(...rectangles.map(({ top }) => top)),
    right: Math.max(...rectangles.map(({ right }) => right)),
    bottom: Math.max(...rectangles.map(({ bottom }) => bottom))
  };
}

/** Android reports no character positions, so a node's height is shared among its lines. */
function locateLines(match, { text, rectangle, startIndex }) {
  const countLines = (endIndex) => text.slice(0, Math.max(0, endIndex)).split("\n").length;
  const lineHeight = (rectangle.bottom - rectangle.top) / countLines(text.length);
  return {
    ...rectangle,
    top: rectangle.top + (countLines(match.startIndex - startIndex) - 1) * lineHeight,
    bottom: rectangle.top + countLines(match.endIndex - startIndex) * lineHeight
  };
}

function calculateArea({ left, top, right, bottom }) {
  return (right - left) * (bottom - top);
}

/** A container's description often repeats its children's text; the smaller one is the label. */
function removeDuplicates(candidates) {
  const distinctCandidates = [];
  for (const { address, rectangle } of candidates) {
    const duplicate = distinctCandidates.find((other) => isSameAddress(other.address, address));
    if (!duplicate) {
      distinctCandidates.push({ address, rectangle });
      continue;
    }
    duplicate.address = withRegionOf(duplicate.address, address);
    if (calculateArea(rectangle) < calculateArea(duplicate.rectangle)) {
      duplicate.rectangle = rectangle;
    }
  }
  return distinctCandidates;
}
