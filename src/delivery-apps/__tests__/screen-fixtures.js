import { DELIVERY_APP_PACKAGES } from "@/delivery-apps/delivery-apps";
import { parseScreen } from "@/delivery-apps/parse-screen";

import baemin from "./fixtures/baemin.json";
import coupang from "./fixtures/coupang.json";
import insung from "./fixtures/insung.json";

export const SCREEN_FIXTURES = Object.entries({ baemin, coupang, insung }).flatMap(
  ([app, fixtures]) =>
    fixtures.map((fixture) => ({
      ...fixture,
      id: `${app}-${fixture.id}`,
      packageName: DELIVERY_APP_PACKAGES[app]
    }))
);

/**
 * @param {string} fixtureId such as "baemin-offer-single"
 * @param {Record<string, string>} [replacements] Text to replace in every label.
 */
export function getFixture(fixtureId, replacements = {}) {
  const fixture = SCREEN_FIXTURES.find(({ id }) => id === fixtureId);
  const replaceText = (text) =>
    text &&
    Object.entries(replacements).reduce(
      (result, [oldText, newText]) => result.split(oldText).join(newText),
      text
    );
  const nodes = fixture.nodes.map((node) => ({
    ...node,
    text: replaceText(node.text),
    contentDescription: replaceText(node.contentDescription)
  }));
  return { ...fixture, nodes };
}

export function parseWindow(window) {
  return parseScreen(window, new Date(window.capturedAt));
}

export function parseFixture(fixtureId, replacements) {
  return parseWindow(getFixture(fixtureId, replacements));
}

/** `window` with the labels of the nodes that `isMissing(node, index)` selects not yet drawn. */
export function removeLabels(window, isMissing) {
  const nodes = window.nodes.map((node, index) =>
    isMissing(node, index) ? { parentIndex: node.parentIndex } : node
  );
  return { ...window, nodes };
}

/** The nodes of `frontWindow`, then those of `backWindow`, as one tree. */
export function joinWindows(frontWindow, backWindow) {
  const offset = frontWindow.nodes.length;
  const backNodes = backWindow.nodes.map((node) => ({
    ...node,
    parentIndex: node.parentIndex < 0 ? -1 : node.parentIndex + offset
  }));
  return { ...frontWindow, nodes: [...frontWindow.nodes, ...backNodes] };
}

/** `window` with map markers appended, up to `nodeCount` nodes. */
export function padWindow(window, nodeCount) {
  const markers = Array.from({ length: nodeCount - window.nodes.length }, (_, index) => ({
    contentDescription: `지도 마커 ${index}`,
    parentIndex: -1
  }));
  return { ...window, nodes: [...window.nodes, ...markers] };
}
