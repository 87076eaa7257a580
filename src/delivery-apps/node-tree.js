/** The index of the nearest node, from `nodeIndex` up, that has `flagName` set, or -1. */
export function findAncestorWith(nodes, nodeIndex, flagName) {
  let index = nodeIndex;
  while (nodes[index] && !nodes[index][flagName]) index = nodes[index].parentIndex;
  return nodes[index] ? index : -1;
}

/** The index after the last descendant of `nodeIndex`. Nodes are in preorder. */
export function findSubtreeEnd(nodes, nodeIndex) {
  let endIndex = nodeIndex + 1;
  while (nodes[endIndex]?.parentIndex >= nodeIndex) endIndex += 1;
  return endIndex;
}

/**
 * The arguments of a verified click on the nearest clickable ancestor of `nodeIndex`.
 *
 * @param {object[]} nodes
 * @param {number} nodeIndex -1 or undefined for a control that is absent
 * @param {number[]} expectedNodeIndexes Nodes that must be unchanged at the time of the press.
 * @returns {?{ nodeIndex: number, expectedNodes: object[], method: "click" }}
 */
export function createClickTarget(nodes, nodeIndex, expectedNodeIndexes = [nodeIndex]) {
  const clickableIndex = findAncestorWith(nodes, nodeIndex, "isClickable");
  if (clickableIndex < 0) return null;
  const expectedNodes = describeNodes(nodes, expectedNodeIndexes);
  return { nodeIndex: clickableIndex, expectedNodes, method: "click" };
}

/** A banner only opens a card, so it may be tapped by its coordinates when it is not clickable. */
export function createBannerTarget(nodes, nodeIndex) {
  const expectedNodes = describeNodes(nodes, [nodeIndex]);
  return createClickTarget(nodes, nodeIndex) ?? { nodeIndex, expectedNodes, method: "gesture" };
}

function describeNodes(nodes, nodeIndexes) {
  return [...new Set(nodeIndexes)].map((nodeIndex) => {
    const { text, contentDescription } = nodes[nodeIndex];
    return { nodeIndex, ...(text && { text }), ...(contentDescription && { contentDescription }) };
  });
}
