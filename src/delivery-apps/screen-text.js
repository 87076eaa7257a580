/**
 * @typedef {object} ScreenText The labels of a window as one list, in tree order.
 * @property {object[]} nodes
 * @property {string[]} labels
 * @property {number[]} nodeIndexes The node that each label came from.
 */

/**
 * Lists each node's text, or else its description. What customers and stores write can imitate
 * any label, so it is left out: quoted text, and whatever follows one of `freeTextHeadings`.
 *
 * @param {object[]} nodes
 * @param {{ freeTextHeadings: string[], shouldSplitLines?: boolean }} options
 * @returns {ScreenText}
 */
export function readScreenText(nodes, { freeTextHeadings, shouldSplitLines = false }) {
  const labels = [];
  const nodeIndexes = [];
  let isFreeTextNext = false;
  nodes.forEach((node, nodeIndex) => {
    const nodeText = (node.text || node.contentDescription)?.trim();
    if (!nodeText) return;
    const isFreeText = nodeText[0] === '"' || (isFreeTextNext && !node.isClickable);
    isFreeTextNext = false;
    if (isFreeText) return;

    const lines = shouldSplitLines && nodeText.includes("\n") ? splitLines(nodeText) : [nodeText];
    for (let lineIndex = 0; lineIndex < lines.length; lineIndex += 1) {
      labels.push(lines[lineIndex]);
      nodeIndexes.push(nodeIndex);
      if (freeTextHeadings.includes(lines[lineIndex])) {
        isFreeTextNext = lineIndex === lines.length - 1;
        break;
      }
    }
  });
  return { nodes, labels, nodeIndexes };
}

function splitLines(text) {
  return text
    .split("\n")
    .map((line) => line.trim())
    .filter(Boolean);
}

/** The index of the first label that equals one of `candidates`, tried in order, or -1. */
export function findLabel({ labels }, candidates) {
  for (const candidate of candidates) {
    const labelIndex = labels.indexOf(candidate);
    if (labelIndex >= 0) return labelIndex;
  }
  return -1;
}

export function hasLabel(screenText, candidates) {
  return findLabel(screenText, candidates) >= 0;
}

/** The label after the first one that equals `caption`, or "". */
export function getLabelAfter({ labels }, caption) {
  const captionIndex = labels.indexOf(caption);
  return captionIndex < 0 ? "" : (labels[captionIndex + 1] ?? "");
}

/** The index of the first label that matches `pattern`, or -1. */
export function findMatchingLabel({ labels }, pattern) {
  return labels.findIndex((label) => pattern.test(label));
}

/** At most `maxCount` labels from `startIndex`, up to the first of `terminators`. */
export function takeLabels({ labels }, startIndex, { maxCount, terminators }) {
  const candidates = labels.slice(startIndex, startIndex + maxCount);
  const endIndex = candidates.findIndex((label) => terminators.includes(label));
  return endIndex < 0 ? candidates : candidates.slice(0, endIndex);
}

/** The part of `screenText` that came from the nodes in [startNodeIndex, endNodeIndex). */
export function sliceByNodes(screenText, startNodeIndex, endNodeIndex) {
  const { nodeIndexes } = screenText;
  const startIndex = findFirstAtLeast(nodeIndexes, startNodeIndex);
  return sliceLabels(screenText, startIndex, findFirstAtLeast(nodeIndexes, endNodeIndex));
}

function findFirstAtLeast(ascendingValues, minValue) {
  const index = ascendingValues.findIndex((value) => value >= minValue);
  return index < 0 ? ascendingValues.length : index;
}

export function sliceLabels({ nodes, labels, nodeIndexes }, startIndex, endIndex) {
  return {
    nodes,
    labels: labels.slice(startIndex, endIndex),
    nodeIndexes: nodeIndexes.slice(startIndex, endIndex)
  };
}
