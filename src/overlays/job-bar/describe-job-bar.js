import { formatStreetAddress } from "@/address/address";
import { colors, sizes, spacing } from "@/design/tokens";
import { joinDetails } from "@/i18n/join-details";
import { clamp } from "@/math/clamp";
import {
  createButton,
  createCaption,
  createColumn,
  createFittedText,
  createIcon,
  createRow,
  createText,
  DIVIDER,
  SURFACE
} from "@/overlays/elements";
import { convertFractionToY, getSafeArea } from "@/overlays/screen-area";
import { findFreeSpan } from "@/overlays/stickers/sticker-layout";

const STOP_ROW_HEIGHT = 80;
const UNDO_ROW_HEIGHT = 64;
const MIN_WIDTH = 232;
const MAX_WIDTH = 420;
const ROW_PADDING = [0, 10, 0, spacing.md];
const ROW_INSET = 10 + spacing.md + spacing.xs;

function createStopRow(stop, width, t) {
  const buttonWidth = width < 300 ? 92 : 112;
  const legText = joinDetails(
    t(`common:leg.${stop.leg}`),
    t(`common:deliveryAppShort.${stop.sourceApp}`)
  );
  const street = stop.address ? formatStreetAddress(stop.address) : t("overlays:jobBar.noAddress");
  const addressFields = {
    weight: 1,
    height: "fill",
    justify: "center",
    pressId: `open:${stop.id}`,
    accessibilityLabel: `${legText}, ${street}`
  };
  const availableWidth = width - buttonWidth - ROW_INSET;
  const streetColor = stop.address ? colors.text : colors.textSecondary;
  const row = { width: "fill", height: STOP_ROW_HEIGHT, padding: ROW_PADDING, gap: spacing.xs };
  return createRow(row, [
    createColumn(addressFields, [
      createText(legText, { fontSize: 13, maxFontScale: 1.1, color: colors[stop.leg] }),
      createFittedText(street, {
        availableWidth,
        fontSize: 22,
        minFontSize: 16,
        color: streetColor
      })
    ]),
    createButton({
      label: t(`common:completeLeg.${stop.leg}`),
      variant: "primary",
      fontSize: buttonWidth < 100 ? 14 : 17,
      width: buttonWidth,
      height: 60,
      pressId: `complete:${stop.id}`
    })
  ]);
}

function createUndoRow(t) {
  const row = { width: "fill", weight: 1, padding: [0, 4, 0, spacing.md], gap: 6 };
  return createRow(row, [
    createIcon({ iconName: "circle-check", size: 20, color: colors.success }),
    createCaption(t("overlays:jobBar.finished"), {
      fontSize: 15,
      maxFontScale: 1.1,
      maxLines: 2,
      weight: 1
    }),
    createRow(
      { height: sizes.button, padding: [0, spacing.sm, 0, spacing.sm], gap: 6, pressId: "undo" },
      [
        createIcon({ iconName: "undo-2", size: 18, color: colors.accent }),
        createText(t("notices:undo"), { color: colors.accent, maxFontScale: 1.1 })
      ]
    )
  ]);
}

/**
 * The bar narrows beside stickers. `fraction` is its vertical position; see `convertYToFraction`.
 *
 * @param {{ stop: object | null, canUndo: boolean, fraction: number }} jobBar
 */
export function describeJobBar({ stop, canUndo, fraction }, { stickerPositions, metrics, t }) {
  const area = getSafeArea(metrics);
  const height = (stop ? STOP_ROW_HEIGHT : 0) + (canUndo ? UNDO_ROW_HEIGHT : 0);
  const y = Math.round(convertFractionToY(fraction, height, area));
  const span = findFreeSpan({ y, height }, stickerPositions, area);
  const width = clamp(span.width, MIN_WIDTH, MAX_WIDTH);
  const root = createColumn({ ...SURFACE, width, height }, [
    canUndo && createUndoRow(t),
    canUndo && stop && DIVIDER,
    stop && createStopRow(stop, width, t)
  ]);
  return { id: "job-bar", x: span.x + (span.width - width) / 2, y, isDraggable: true, root };
}
