import { APPEARANCES } from "./appearances";

export const DEFAULT_DISPLAY = {
  width: 390,
  height: 844,
  density: 3,
  fontScale: 1,
  leftInset: 0,
  rightInset: 0,
  topInset: 24,
  bottomInset: 16
};

const SCREEN_MARGIN = 12;
const LATIN_CHARACTER_WIDTH_RATIO = 0.6;

/**
 * @typedef {object} View
 * @property {keyof typeof APPEARANCES} [appearance]
 * @property {string} [label] The text that the preview draws.
 * @property {object} [node] Accessibility fields. A view without `node` only arranges children.
 * @property {object} [action] Dispatched to the app when the view is pressed.
 * @property {View[]} [children] Falsy items are skipped.
 * @property {boolean} [isRow]
 * @property {number} [weight] The share of a row's width. Defaults to 1.
 * @property {boolean} [isLast] Drawn after its siblings, whatever its position in the tree.
 * @property {"top" | "center" | "bottom" | "fill"} [dock] For root views. Defaults to "top".
 * @property {number} [layer] For root views. A higher layer covers a lower one.
 */

/**
 * Positions root views on `display`.
 * @param {View[]} rootViews
 * @returns {{ nodes: object[], views: object[] }} `nodes` as the native module reports them, with
 *   bounds in pixels; `views` in drawing order, each with its `frame` in dp and its `nodeIndex`.
 */
export function layoutScreen(rootViews, display = DEFAULT_DISPLAY) {
  const screen = { nodes: [], views: [] };

  function appendView(view, frame, parentIndex, layer) {
    const nodeIndex = view.node ? screen.nodes.length : null;
    if (view.node) {
      screen.nodes.push({ parentIndex, ...view.node, bounds: toBounds(frame, display.density) });
    }
    const { appearance = "group", label, action } = view;
    const buttonLabel = action && findFirstLabel(view);
    screen.views.push({ appearance, label, buttonLabel, action, frame, layer, nodeIndex });
    for (const [child, childFrame] of arrangeChildren(view, frame)) {
      appendView(child, childFrame, nodeIndex ?? parentIndex, layer);
    }
  }

  for (const view of rootViews.filter(Boolean)) {
    appendView(view, getRootFrame(view, display), -1, view.layer ?? 0);
  }
  return screen;
}

function findFirstLabel({ label, children = [] }) {
  return label ?? children.filter(Boolean).map(findFirstLabel).find(Boolean);
}

function toBounds({ x, y, width, height }, density) {
  return [x, y, x + width, y + height].map((value) => Math.round(value * density));
}

function getRootFrame(view, display) {
  if (view.dock === "fill") return { x: 0, y: 0, width: display.width, height: display.height };
  const width = display.width - 2 * SCREEN_MARGIN;
  const height = measureHeight(view, width);
  const y = {
    top: display.topInset + SCREEN_MARGIN,
    center: (display.height - height) / 2,
    bottom: display.height - display.bottomInset - SCREEN_MARGIN - height
  }[view.dock ?? "top"];
  return { x: SCREEN_MARGIN, y, width, height };
}

function getMetrics(view) {
  return { padding: 0, gap: 0, ...APPEARANCES[view.appearance ?? "group"] };
}

function measureHeight(view, width) {
  const { height, padding, fontSize, lineHeight } = getMetrics(view);
  if (height !== undefined) return height;
  if (view.label) {
    return countLines(view.label, fontSize, width - 2 * padding) * lineHeight + 2 * padding;
  }
  const childFrames = arrangeChildren(view, { x: 0, y: 0, width }).map(([, frame]) => frame);
  return Math.max(0, ...childFrames.map((frame) => frame.y + frame.height + padding));
}

function countLines(label, fontSize, width) {
  return label.split("\n").reduce((lineCount, line) => {
    const latinCount = line.match(/[ -~]/g)?.length ?? 0;
    const emCount = line.length - latinCount * (1 - LATIN_CHARACTER_WIDTH_RATIO);
    return lineCount + Math.max(1, Math.ceil((emCount * fontSize) / width));
  }, 0);
}

/** Returns `[child, frame]` pairs in tree order. */
function arrangeChildren(view, frame) {
  const children = (view.children ?? []).filter(Boolean);
  const { padding, gap, height } = getMetrics(view);
  const content = { x: frame.x + padding, y: frame.y + padding, width: frame.width - 2 * padding };
  const frames = view.isRow
    ? arrangeRow(children, content, gap, height)
    : arrangeColumn(children, content, gap);
  return children.map((child) => [child, frames.get(child)]);
}

function arrangeRow(children, content, gap, fixedHeight) {
  const totalWeight = children.reduce((total, child) => total + (child.weight ?? 1), 0);
  const unitWidth = (content.width - gap * (children.length - 1)) / totalWeight;
  const frames = new Map();
  let x = content.x;
  for (const child of children) {
    const width = unitWidth * (child.weight ?? 1);
    frames.set(child, { ...content, x, width, height: fixedHeight ?? measureHeight(child, width) });
    x += width + gap;
  }
  return frames;
}

function arrangeColumn(children, content, gap) {
  const childrenInDrawingOrder = [
    ...children.filter((child) => !child.isLast),
    ...children.filter((child) => child.isLast)
  ];
  const frames = new Map();
  let y = content.y;
  for (const child of childrenInDrawingOrder) {
    const height = measureHeight(child, content.width);
    frames.set(child, { ...content, y, height });
    if (height > 0) y += height + gap;
  }
  return frames;
}
