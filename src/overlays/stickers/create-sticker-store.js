import { z } from "zod";

import {
  canAddAppSticker,
  DEFAULT_STICKERS,
  fractionSchema,
  stickerSchema
} from "@/overlays/stickers/sticker";
import { createPersistedStore } from "@/state/create-persisted-store";

const DEFAULT_JOB_BAR_FRACTION = 1;

/** The stickers in the rider's order, and the job bar's vertical position. */
export function createStickerStore({ persistence }) {
  const { store, load, update, reset } = createPersistedStore({
    persistence,
    key: "stickers",
    schema: z.object({ stickers: z.array(stickerSchema), jobBarFraction: fractionSchema }),
    initialState: { stickers: DEFAULT_STICKERS, jobBarFraction: DEFAULT_JOB_BAR_FRACTION }
  });

  function getStickers() {
    return store.getState().stickers;
  }

  function updateSticker(id, changes) {
    const stickers = getStickers().map((sticker) =>
      sticker.id === id ? { ...sticker, ...changes } : sticker
    );
    return update({ stickers });
  }

  /** Stickers that `orderedIds` omits keep their indexes. */
  function reorderStickers(orderedIds) {
    const stickers = getStickers();
    const orderedStickers = orderedIds.flatMap((id) => stickers.filter((other) => other.id === id));
    return update({
      stickers: stickers.map((sticker) =>
        orderedIds.includes(sticker.id) ? orderedStickers.shift() : sticker
      )
    });
  }

  function addAppSticker({ packageName, label }) {
    const stickers = getStickers();
    const isAdded = stickers.some((sticker) => sticker.packageName === packageName);
    if (isAdded || !canAddAppSticker(stickers)) return;
    const fields = { id: `app:${packageName}`, kind: "app", packageName, label };
    return update({ stickers: [...stickers, stickerSchema.parse(fields)] });
  }

  function removeAppSticker(id) {
    const stickers = getStickers().filter((sticker) => sticker.id !== id || sticker.kind !== "app");
    return update({ stickers });
  }

  function resetPositions() {
    const stickers = getStickers().map((sticker) => ({ ...sticker, anchor: null }));
    return update({ stickers, jobBarFraction: DEFAULT_JOB_BAR_FRACTION });
  }

  return {
    store,
    load,
    reset,
    setStickerEnabled: (id, isEnabled) => updateSticker(id, { isEnabled }),
    setStickerAnchor: (id, anchor) => updateSticker(id, { anchor }),
    setJobBarFraction: (jobBarFraction) => update({ jobBarFraction }),
    reorderStickers,
    addAppSticker,
    removeAppSticker,
    resetPositions
  };
}

export function selectHasMovedOverlay({ stickers, jobBarFraction }) {
  return jobBarFraction !== DEFAULT_JOB_BAR_FRACTION || stickers.some(({ anchor }) => anchor);
}
