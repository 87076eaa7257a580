import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { spacing } from "@/design/tokens";
import { isSuspended } from "@/overlays/is-suspended";
import { getStickerTitle, selectVisibleStickers } from "@/overlays/stickers/sticker";
import { getStickerAppearance } from "@/overlays/stickers/sticker-appearance";
import { useFeatureState, useRuntime } from "@/runtime/runtime-context";
import { StickerDisc } from "@/screens/stickers/sticker-disc";

function selectHint({ isEmpty, isGreyedOut, isAssistantEnabled, phoneMode }) {
  if (isEmpty) return "empty";
  if (!isAssistantEnabled) return "paused";
  if (isGreyedOut) return "suspended";
  return phoneMode === "dual_nav" ? "navigationPhone" : null;
}

export function StickerPreview({ stickers }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { isAssistantEnabled, phoneMode } = useFeatureState("settings");
  const isGreyedOut = useFeatureState("deviceStatus", () => isSuspended(runtime));
  const dispatchStates = useStore(runtime.overlays.dispatchStore);
  const visibleStickers = selectVisibleStickers(stickers, phoneMode);
  const isEmpty = visibleStickers.length === 0;
  const hint = selectHint({ isEmpty, isGreyedOut, isAssistantEnabled, phoneMode });
  const titles = visibleStickers.map((sticker) => getStickerTitle(sticker, t)).join(", ");
  const context = { dispatchStates, isSuspended: isGreyedOut, t };
  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="textMuted" style={styles.inset}>
        {t("stickers:preview.title")}
      </AppText>
      {!isEmpty && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <View
            accessible
            role="img"
            aria-label={t("stickers:preview.label", { titles })}
            style={[styles.discs, styles.inset]}
          >
            {visibleStickers.map((sticker) => (
              <StickerDisc
                key={sticker.id}
                kind={sticker.kind}
                appearance={getStickerAppearance(sticker, context)}
              />
            ))}
          </View>
        </ScrollView>
      )}
      {hint && (
        <AppText variant="caption" color="textSecondary" style={styles.inset}>
          {t(`stickers:preview.${hint}`)}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingHorizontal: 0, paddingTop: spacing.sm },
  inset: { paddingHorizontal: spacing.md },
  discs: { flexDirection: "row", gap: 6 }
});
