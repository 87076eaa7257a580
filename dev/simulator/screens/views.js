export function createRow(children, options) {
  return { isRow: true, children, ...options };
}

export function createCard(children, options) {
  return { appearance: "card", children, ...options };
}

export function createPage() {
  return { appearance: "page", dock: "fill" };
}

/** A native text view. `action` makes it clickable. */
export function createText(label, appearance = "body", { viewId, action, ...options } = {}) {
  const node = { text: label, ...(viewId && { viewId }), ...(action && { isClickable: true }) };
  return { appearance, label, node, action, ...options };
}

export function formatWon(amount) {
  return `${amount.toLocaleString("en-US")}원`;
}
