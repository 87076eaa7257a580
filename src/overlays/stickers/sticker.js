import { z } from "zod";

/** In their default order. */
const BUILT_IN_KINDS = ["switch", "scan", "baemin_toggle", "coupang_toggle", "history", "volume"];

export const DISPATCH_APPS_BY_KIND = { baemin_toggle: "baemin", coupang_toggle: "coupang" };

export const MAX_APP_STICKER_COUNT = 10;

/** A navigation phone has no jobs and no delivery app. */
const NAVIGATION_PHONE_KINDS = ["volume", "app"];

export const fractionSchema = z.number().min(0).max(1);

export const stickerSchema = z.object({
  id: z.string(),
  kind: z.enum([...BUILT_IN_KINDS, "app"]),
  packageName: z.string().nullable().default(null),
  /** The app's name, kept so that the list can still name an uninstalled app. */
  label: z.string().nullable().default(null),
  isEnabled: z.boolean().default(true),
  /** Null until the rider drags the sticker. */
  anchor: z
    .object({ edge: z.enum(["left", "right"]), fraction: fractionSchema })
    .nullable()
    .default(null)
});

export const DEFAULT_STICKERS = BUILT_IN_KINDS.map((kind) =>
  stickerSchema.parse({ id: kind, kind })
);

export function canAddAppSticker(stickers) {
  return stickers.filter(({ kind }) => kind === "app").length < MAX_APP_STICKER_COUNT;
}

export function isAvailableInPhoneMode(sticker, phoneMode) {
  return phoneMode !== "dual_nav" || NAVIGATION_PHONE_KINDS.includes(sticker.kind);
}

/**
 * Adds `iconUri` and `isUninstalled` to each sticker, and takes an app's current label.
 *
 * @param {object[] | null} installedApps The result of `listLaunchableApps`; null before it loads.
 */
export function resolveStickers(stickers, installedApps) {
  return stickers.map((sticker) => {
    const isChecked = sticker.kind === "app" && installedApps !== null;
    const app = isChecked && installedApps.find((app) => app.packageName === sticker.packageName);
    return { ...sticker, iconUri: null, ...app, isUninstalled: isChecked && !app };
  });
}

export function selectVisibleStickers(resolvedStickers, phoneMode) {
  return resolvedStickers.filter(
    (sticker) =>
      sticker.isEnabled && !sticker.isUninstalled && isAvailableInPhoneMode(sticker, phoneMode)
  );
}

export function getStickerTitle(sticker, t) {
  return sticker.kind === "app" ? sticker.label : t(`stickers:title.${sticker.kind}`);
}
