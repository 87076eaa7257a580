import { createColumn, createIcon, createText } from "@/overlays/elements";
import { getStickerAppearance } from "@/overlays/stickers/sticker-appearance";
import { STICKER_SIZE } from "@/overlays/stickers/sticker-layout";

export const APP_ICON_SIZE = 34;

function createContent(appearance) {
  const { iconName, iconUri, imageOpacity, text, textSize, statusText, statusColor, color } =
    appearance;
  if (iconName) return [createIcon({ iconName, color })];
  if (iconUri) {
    const size = { width: APP_ICON_SIZE, height: APP_ICON_SIZE };
    return [{ type: "icon", iconUri, ...size, opacity: imageOpacity ?? 1 }];
  }
  return [
    createText(text, { color, fontSize: textSize, maxFontScale: 1 }),
    statusText && createText(statusText, { color: statusColor, fontSize: 12, maxFontScale: 1 })
  ];
}

/** @param {object} context The options of `getStickerAppearance`. */
export function describeSticker(sticker, { x, y }, context) {
  const appearance = getStickerAppearance(sticker, context);
  const { background, borderColor, accessibilityLabel } = appearance;
  const root = createColumn(
    {
      width: STICKER_SIZE,
      height: STICKER_SIZE,
      cornerRadius: STICKER_SIZE / 2,
      borderWidth: 2,
      align: "center",
      justify: "center",
      background,
      borderColor,
      pressId: "activate",
      accessibilityLabel
    },
    createContent(appearance)
  );
  return { id: `sticker:${sticker.id}`, x, y, isDraggable: true, root };
}
