import { colors, sizes, spacing } from "@/design/tokens";
import { clamp } from "@/math/clamp";
import {
  createBox,
  createCaption,
  createCloseButton,
  createColumn,
  createIconButton,
  createRow,
  createText,
  overlayColors,
  SURFACE
} from "@/overlays/elements";
import { getSafeArea } from "@/overlays/screen-area";
import { findFreeSpan, STICKER_SIZE } from "@/overlays/stickers/sticker-layout";
import { VOLUME_STREAMS } from "@/overlays/volume/create-volume-control";

const MAX_WIDTH = 288;
const MIN_WIDTH = 240;
const HEIGHT = 3 * sizes.button + spacing.xs + spacing.sm;
const LEVEL_BAR = { height: 8, cornerRadius: 4 };

function createLevelBar({ index, maxIndex }) {
  return createRow({ ...LEVEL_BAR, width: "fill", background: colors.track }, [
    index > 0 && createBox({ ...LEVEL_BAR, weight: index, background: colors.accent }),
    index < maxIndex && createBox({ height: LEVEL_BAR.height, weight: maxIndex - index })
  ]);
}

function createStreamRow(stream, level, t) {
  const name = t(`overlays:volume.stream.${stream}`);
  const createStepButton = ({ action, iconName }) =>
    createIconButton({
      iconName,
      background: overlayColors.control,
      pressId: `${action}:${stream}`,
      accessibilityLabel: t(`overlays:volume.${action}`, { name })
    });
  const accessibilityLabel = t("overlays:volume.level", { name, ...level });
  return createRow({ width: "fill", gap: spacing.xs, padding: [0, spacing.sm, 0, spacing.sm] }, [
    createStepButton({ action: "lower", iconName: "minus" }),
    createColumn({ weight: 1, gap: spacing.xs, accessibilityLabel }, [
      createRow({ width: "fill" }, [
        createText(name, { fontSize: 15, maxFontScale: 1, weight: 1 }),
        createCaption(`${level.index}/${level.maxIndex}`, { maxFontScale: 1 })
      ]),
      createLevelBar(level)
    ]),
    createStepButton({ action: "raise", iconName: "plus" })
  ]);
}

/** The panel opens beside the volume sticker, whose position is `origin`. */
export function describeVolume({ levels }, origin, { stickerPositions, metrics, t }) {
  const area = getSafeArea(metrics);
  const y = clamp(origin.y + (STICKER_SIZE - HEIGHT) / 2, area.top, area.bottom - HEIGHT);
  const span = findFreeSpan({ y, height: HEIGHT }, stickerPositions, area);
  const width = clamp(span.width, MIN_WIDTH, MAX_WIDTH);
  const x = origin.edge === "left" ? span.x : span.x + span.width - width;
  const root = createColumn({ ...SURFACE, width, height: HEIGHT }, [
    createRow({ width: "fill", padding: [0, 0, 0, spacing.md] }, [
      createText(t("stickers:title.volume"), { fontSize: 18, weight: 1 }),
      createCloseButton(t)
    ]),
    createColumn(
      { width: "fill", gap: spacing.xs },
      VOLUME_STREAMS.map((stream) => createStreamRow(stream, levels[stream], t))
    )
  ]);
  return { id: "volume", x: clamp(x, area.left, area.right - width), y, isDraggable: false, root };
}
