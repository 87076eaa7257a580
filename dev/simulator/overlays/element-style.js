const FLEX_ALIGNMENTS = { start: "flex-start", center: "center", end: "flex-end" };

function formatLengths(lengths = 0) {
  return [lengths]
    .flat()
    .map((length) => `${length}px`)
    .join(" ");
}

function getSizeStyle({ width, height, minHeight, weight, left = 0, top = 0 }, parentType) {
  const convertSize = (size) => (size === "fill" ? "100%" : size);
  const isWeighted = weight > 0 && (parentType === "row" || parentType === "column");
  return {
    width: convertSize(width),
    height: convertSize(height),
    minWidth: 0,
    minHeight: minHeight ?? 0,
    // Android measures content against the parent's width, so text wraps there.
    maxWidth: width === undefined ? "100%" : undefined,
    flex: isWeighted ? `${weight} 0 0px` : "none",
    ...(parentType === "stack" ? { position: "absolute", left, top } : { position: "relative" })
  };
}

function getShapeStyle(element) {
  const { padding, background, borderWidth, borderColor, cornerRadius, opacity } = element;
  return {
    boxSizing: "border-box",
    padding: formatLengths(padding),
    background: Array.isArray(background)
      ? `linear-gradient(to bottom right, ${background.join(", ")})`
      : background,
    borderRadius: formatLengths(cornerRadius),
    boxShadow: borderWidth ? `inset 0 0 0 ${borderWidth}px ${borderColor}` : undefined,
    // Android clips children to the bounds, but not to rounded corners.
    clipPath: "inset(0)",
    opacity
  };
}

function getLinearStyle({ type, gap, align = "start", justify = "start" }) {
  return {
    display: "flex",
    flexDirection: type,
    gap,
    alignItems: FLEX_ALIGNMENTS[align],
    justifyContent: FLEX_ALIGNMENTS[justify]
  };
}

function getTextStyle(element, fontScale) {
  const { color = "#FFFFFF", fontSize = 15, maxFontScale = Infinity, fontFamily } = element;
  return {
    color,
    fontFamily,
    fontSize: fontSize * Math.min(fontScale, maxFontScale),
    lineHeight: 1.2,
    textAlign: element.textAlign,
    whiteSpace: "pre-line",
    wordBreak: "keep-all",
    overflowWrap: "anywhere",
    overflow: "hidden",
    display: "-webkit-box",
    WebkitBoxOrient: "vertical",
    WebkitLineClamp: element.maxLines
  };
}

const TYPE_STYLES = {
  row: getLinearStyle,
  column: getLinearStyle,
  stack: () => ({}),
  scroll: ({ maxHeight }) => ({ maxHeight, overflowY: "auto", scrollbarWidth: "none" }),
  text: getTextStyle,
  icon: () => ({ display: "flex" })
};

/** Returns the CSS that lays out an overlay element as the native module's views do. */
export function getElementStyle(element, parentType, fontScale) {
  return {
    ...getSizeStyle(element, parentType),
    ...getShapeStyle(element),
    ...TYPE_STYLES[element.type](element, fontScale),
    cursor: element.pressId ? "pointer" : undefined
  };
}
