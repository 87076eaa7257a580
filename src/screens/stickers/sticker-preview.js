import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { sizes, spacing } from "@/design/tokens";
import { clamp } from "@/math/clamp";
import { isSuspended } from "@/overlays/is-suspended";
import {
  DEFAULT_STICKERS,
  getStickerTitle,
  selectVisibleStickers
} from "@/overlays/stickers/sticker";
import { getStickerAppearance } from "@/overlays/stickers/sticker-appearance";
import { STICKER_SIZE } from "@/overlays/stickers/sticker-layout";
import { useFeatureState, useRuntime } from "@/runtime/runtime-context";
import { StickerDisc } from "@/screens/stickers/sticker-disc";

const DISC_GAP = spacing.xxs;
const MIN_DISC_SIZE = 36;

/** The built-in stickers fit on one line where they stay legible; further ones wrap. */
function useDiscSize() {
  const cardWidth =
    Math.min(useWindowDimensions().width, sizes.contentMaxWidth) - 2 * sizes.screenMargin;
  const lineWidth = cardWidth - 2 * (spacing.md + 1);
  const fittingSize = Math.floor((lineWidth + DISC_GAP) / DEFAULT_STICKERS.length) - DISC_GAP;
  return clamp(fittingSize, MIN_DISC_SIZE, STICKER_SIZE);
}

function selectHint({ isEmpty, areStickersSuspended, isAssistantEnabled, phoneMode }) {
  if (isEmpty) return "empty";
  if (!isAssistantEnabled) return "paused";
  if (areStickersSuspended) return "suspended";
  return phoneMode === "dual_nav" ? "navigationPhone" : null;
}

export function StickerPreview({ stickers }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { isAssistantEnabled, phoneMode } = useFeatureState("settings");
  const areStickersSuspended = useFeatureState("deviceStatus", () => isSuspended(runtime));
  const dispatchStates = useStore(runtime.overlays.dispatchStore);
  const discSize = useDiscSize();
  const visibleStickers = selectVisibleStickers(stickers, phoneMode);
  const isEmpty = visibleStickers.length === 0;
  const hint = selectHint({ isEmpty, areStickersSuspended, isAssistantEnabled, phoneMode });
  const titles = visibleStickers.map((sticker) => getStickerTitle(sticker, t)).join(", ");
  const context = { dispatchStates, isSuspended: areStickersSuspended, t };
  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="textMuted">
        {t("stickers:preview.title")}
      </AppText>
      {!isEmpty && (
        <View
          accessible
          role="img"
          aria-label={t("stickers:preview.label", { titles })}
          style={styles.discs}
        >
          {visibleStickers.map((sticker) => (
            <StickerDisc
              key={sticker.id}
              kind={sticker.kind}
              appearance={getStickerAppearance(sticker, context)}
              size={discSize}
            />
          ))}
        </View>
      )}
      {hint && (
        <AppText variant="caption" color="textSecondary">
          {t(`stickers:preview.${hint}`)}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.sm },
  discs: { flexDirection: "row", flexWrap: "wrap", gap: DISC_GAP }
});
