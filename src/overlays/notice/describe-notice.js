import { colors, fonts, radii, sizes, spacing, tones } from "@/design/tokens";
import { clamp } from "@/math/clamp";
import {
  createButton,
  createIcon,
  createRow,
  createText,
  estimateTextWidth,
  MAX_FONT_SCALE,
  SURFACE
} from "@/overlays/elements";
import { findNoticeY } from "@/overlays/notice/notice-position";
import { getSafeArea } from "@/overlays/screen-area";
import { findFreeSpan } from "@/overlays/stickers/sticker-layout";

const MIN_WIDTH = 232;
const MAX_WIDTH = 420;
const FONT_SIZE = 15;
const LINE_HEIGHT_RATIO = 1.25;
/** Lines break between words, so they are not filled to the end. */
const LINE_FILL_RATIO = 0.8;
const ICON_SIZE = 20;
const ACTION_WIDTH = 88;

const TONE_ICONS = {
  info: { iconName: "info" },
  success: { iconName: "circle-check" },
  warning: { iconName: "triangle-alert" },
  danger: { iconName: "circle-alert" }
};

function estimateHeight(message, textWidth, fontScale) {
  const fontSize = FONT_SIZE * Math.min(fontScale, MAX_FONT_SCALE);
  const lineCount = Math.ceil(estimateTextWidth(message, fontSize) / (textWidth * LINE_FILL_RATIO));
  return Math.max(sizes.button, lineCount * fontSize * LINE_HEIGHT_RATIO) + 2 * spacing.xs;
}

function createNoticeRoot({ tone, action }, message, width, t) {
  const fields = {
    ...SURFACE,
    width,
    minHeight: sizes.button,
    gap: spacing.xs,
    padding: [spacing.xs, action ? spacing.xs : spacing.sm, spacing.xs, spacing.sm],
    cornerRadius: radii.card,
    borderColor: tones[tone].color,
    pressId: "dismiss"
  };
  const textStyle = { fontSize: FONT_SIZE, fontFamily: fonts.semiBold, color: colors.text };
  return createRow(fields, [
    createIcon({ ...TONE_ICONS[tone], size: ICON_SIZE, color: tones[tone].color }),
    createText(message, { ...textStyle, maxLines: 10, weight: 1 }),
    action &&
      createButton({
        label: t(action.labelKey),
        variant: "primary",
        fontSize: 15,
        width: ACTION_WIDTH,
        pressId: "act"
      })
  ]);
}

/** @param {object[]} obstacles Rectangles to keep clear; see `findNoticeY`. */
export function describeNotice(notice, obstacles, { stickerPositions, metrics, t }) {
  const area = getSafeArea(metrics);
  const message = t(notice.messageKey, notice.params);
  const findSpan = (range) => {
    const span = findFreeSpan(range, stickerPositions, area);
    const width = clamp(span.width, MIN_WIDTH, MAX_WIDTH);
    return { x: span.x + (span.width - width) / 2, width };
  };
  const narrowestWidth = findSpan({ y: area.top, height: area.height }).width;
  const actionWidth = notice.action ? ACTION_WIDTH + spacing.xs : 0;
  const textWidth = narrowestWidth - 2 * spacing.sm - ICON_SIZE - spacing.xs - actionWidth;
  const height = estimateHeight(message, textWidth, metrics.fontScale);
  const y = findNoticeY(height, obstacles, area);
  const { x, width } = findSpan({ y, height });
  const root = createNoticeRoot(notice, message, width, t);
  return { id: "notice", x, y, isDraggable: false, root };
}
