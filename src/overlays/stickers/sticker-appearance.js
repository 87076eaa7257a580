import { colors, gradients } from "@/design/tokens";
import { overlayColors } from "@/overlays/elements";
import { DISPATCH_APPS_BY_KIND, getStickerTitle } from "@/overlays/stickers/sticker";

const APPEARANCES = {
  switch: {
    iconName: "arrow-left-right",
    background: gradients.primary.slice(0, 2),
    borderColor: "#8B8CFF"
  },
  scan: { iconName: "scan-text" },
  history: { iconName: "history" },
  volume: { iconName: "volume-2" }
};

const DEFAULT_COLORS = {
  background: colors.surface,
  borderColor: overlayColors.border,
  color: colors.text
};

const SUSPENDED_COLORS = {
  background: overlayColors.disabled,
  borderColor: overlayColors.disabledBorder,
  color: overlayColors.disabledContent,
  statusColor: overlayColors.disabledContent,
  imageOpacity: 0.4
};

const DISPATCH_COLORS = {
  on: { borderColor: colors.success, statusColor: colors.success },
  off: { statusColor: colors.textMuted },
  unknown: { statusColor: colors.textMuted },
  changing: { borderColor: colors.accent, statusColor: colors.accent }
};

function getContent(sticker, { dispatchStates, t }) {
  const accessibilityLabel = getStickerTitle(sticker, t);
  if (sticker.kind === "app") {
    const text = [...sticker.label].slice(0, 2).join("");
    return { accessibilityLabel, ...(sticker.iconUri ? { iconUri: sticker.iconUri } : { text }) };
  }
  const app = DISPATCH_APPS_BY_KIND[sticker.kind];
  if (!app) return { accessibilityLabel, ...APPEARANCES[sticker.kind] };
  const dispatchState = dispatchStates[app];
  return {
    accessibilityLabel: `${accessibilityLabel}, ${t(`overlays:dispatch.state.${dispatchState}`)}`,
    text: t(`overlays:dispatch.app.${app}`),
    statusText: t(`overlays:dispatch.badge.${dispatchState}`),
    ...DISPATCH_COLORS[dispatchState]
  };
}

/**
 * The colors and content of a sticker, for its overlay and for the preview in the app. The content
 * is an `iconName`, an `iconUri`, or a `text` with an optional `statusText`.
 */
export function getStickerAppearance(sticker, { dispatchStates, isSuspended, t }) {
  const appearance = { ...DEFAULT_COLORS, ...getContent(sticker, { dispatchStates, t }) };
  const textSize = appearance.text?.length > 2 ? 12 : 14;
  if (!isSuspended) return { ...appearance, textSize };
  const title = getStickerTitle(sticker, t);
  const accessibilityLabel = t("overlays:suspendedSticker", { title });
  return { ...appearance, ...SUSPENDED_COLORS, textSize, accessibilityLabel };
}
