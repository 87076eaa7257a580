import { getFixture } from "@/delivery-apps/__tests__/screen-fixtures";

const NODE_BOUNDS = [0, 0, 300, 100];

/** A screen fixture for `simulator.showWindow`. Fixtures omit the bounds that overlays read. */
export function getRecordedWindow(fixtureId, replacements) {
  const window = getFixture(fixtureId, replacements);
  return { ...window, nodes: window.nodes.map((node) => ({ ...node, bounds: NODE_BOUNDS })) };
}
