import { createClickTarget } from "@/delivery-apps/node-tree";

const START_LABEL = "안내시작";
/** Whitespace and a countdown such as "(15초)". */
const IGNORED_CHARACTERS = /[\s\d()초]/g;

/** The press target of the navigation app's start button, or null. */
export function findStartButton(nodes) {
  const labelIndex = nodes.findIndex(({ text, contentDescription }) =>
    [text, contentDescription].some(
      (label) => label?.replace(IGNORED_CHARACTERS, "") === START_LABEL
    )
  );
  return createClickTarget(nodes, labelIndex);
}
