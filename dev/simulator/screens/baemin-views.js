import { createRow, createText } from "./views";

export function createBaeminText(label, appearance, options) {
  return createText(label, appearance, { viewId: "bros-textview", ...options });
}

/** Baemin's buttons repeat their view ID as the description and keep each label in a child. */
export function createBaeminButton(viewId, labels, action, options = {}) {
  const { appearance = "button" } = options;
  const labelAppearance = appearance === "primaryButton" ? "primaryButtonLabel" : "buttonLabel";
  return {
    node: { viewId, contentDescription: viewId, isClickable: true },
    isRow: true,
    children: labels.map((label, index) =>
      createBaeminText(label, labelAppearance, { weight: index === 0 ? 2 : 1 })
    ),
    action,
    ...options,
    appearance
  };
}

export function createBaeminField(name, value, appearance = "body") {
  return createRow([
    createBaeminText(name, "caption"),
    value && createBaeminText(value, appearance, { weight: 2 })
  ]);
}
