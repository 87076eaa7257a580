import { colors, fonts, gradients, radii, sizes, spacing } from "@/design/tokens";
import { clamp } from "@/math/clamp";

// The fields of an element are documented in modules/rider-assistant/README.md.

/** Overlays have fixed heights, which leave room for text at this scale. */
export const MAX_FONT_SCALE = 1.3;

/** An overlay color is #RRGGBB or #RRGGBBAA, so the `rgba()` tokens have opaque equivalents. */
export const overlayColors = {
  border: "#3B4C7C",
  divider: "#222D4B",
  control: "#212A43",
  scrim: `${colors.backdrop}8C`,
  disabled: "#5B6170",
  disabledBorder: "#80869A",
  disabledContent: "#E2E4EA"
};

export const SURFACE = {
  background: colors.surface,
  borderWidth: 1,
  borderColor: overlayColors.border,
  cornerRadius: radii.sheet
};

const BUTTON_VARIANTS = {
  primary: { background: gradients.primary, color: colors.white },
  secondary: { background: overlayColors.control, color: colors.text },
  pickup: { background: colors.pickup, color: colors.textOnAccent },
  delivery: { background: colors.delivery, color: colors.textOnAccent }
};

export function createRow(fields, children) {
  return { type: "row", align: "center", ...fields, children: children.filter(Boolean) };
}

export function createColumn(fields, children) {
  return { type: "column", ...fields, children: children.filter(Boolean) };
}

/** An empty rectangle: a divider or a part of a level bar. */
export function createBox(fields) {
  return createColumn(fields, []);
}

export const DIVIDER = createBox({ width: "fill", height: 1, background: overlayColors.divider });

export function createText(text, fields) {
  return {
    type: "text",
    text,
    color: colors.text,
    fontFamily: fonts.bold,
    fontSize: 16,
    maxFontScale: MAX_FONT_SCALE,
    maxLines: 1,
    ...fields
  };
}

export function createCaption(text, fields) {
  const captionStyle = { color: colors.textSecondary, fontFamily: fonts.medium, fontSize: 13 };
  return createText(text, { ...captionStyle, ...fields });
}

export function createIcon({ iconName, size = 24, color = colors.text }) {
  return { type: "icon", iconName, color, width: size, height: size };
}

/** Other `fields` go to the button's row. */
export function createButton({ label, iconName, variant = "secondary", fontSize = 16, ...fields }) {
  const { background, color } = BUTTON_VARIANTS[variant];
  const shape = { height: sizes.button, cornerRadius: radii.md, gap: 6, justify: "center" };
  const padding = [0, spacing.xs, 0, spacing.xs];
  return createRow({ ...shape, padding, background, accessibilityLabel: label, ...fields }, [
    iconName && createIcon({ iconName, size: 20, color }),
    createText(label, { color, fontSize, maxFontScale: 1.15, maxLines: 2, textAlign: "center" })
  ]);
}

export function createIconButton({ iconName, ...fields }) {
  const shape = { width: sizes.button, height: sizes.button, cornerRadius: radii.md };
  return createRow({ ...shape, justify: "center", ...fields }, [createIcon({ iconName })]);
}

export function createCloseButton(t) {
  const accessibilityLabel = t("common:action.close");
  return createIconButton({ iconName: "x", pressId: "close", accessibilityLabel });
}

/** An upper estimate in dp: Hangul is one em wide, and other characters about 0.6 em. */
export function estimateTextWidth(text, fontSize) {
  const wideCharacterCount = text.replace(/[ -~]/g, "").length;
  return (wideCharacterCount + (text.length - wideCharacterCount) * 0.6) * fontSize;
}

/**
 * One line of text that shrinks to `minFontSize` to stay within `availableWidth`, and then wraps
 * once, because an ellipsis would hide an address's number.
 */
export function createFittedText(text, { availableWidth, fontSize, minFontSize, ...fields }) {
  const fittingSize = availableWidth / estimateTextWidth(text, 1);
  const fittedSize = clamp(Math.floor(fittingSize), minFontSize, fontSize);
  const maxFontScale = clamp(fittingSize / fittedSize, 1, MAX_FONT_SCALE);
  const maxLines = fittingSize < minFontSize ? 2 : 1;
  return createText(text, { fontSize: fittedSize, maxFontScale, maxLines, ...fields });
}
