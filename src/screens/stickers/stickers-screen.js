import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";

import { Button } from "@/components/button";
import { Callout } from "@/components/callout";
import { TabHeader } from "@/components/headers";
import { Screen } from "@/components/screen";
import { useBottomClearance } from "@/components/use-bottom-clearance";
import { sizes, spacing } from "@/design/tokens";
import { canAddAppSticker, MAX_APP_STICKER_COUNT } from "@/overlays/stickers/sticker";
import { useRuntime } from "@/runtime/runtime-context";
import { AppPicker } from "@/screens/stickers/app-picker";
import { OverlayOptions } from "@/screens/stickers/overlay-options";
import { StickerList } from "@/screens/stickers/sticker-list";
import { StickerPreview } from "@/screens/stickers/sticker-preview";
import { useStickers } from "@/screens/stickers/use-stickers";

export function StickersScreen() {
  const { t } = useTranslation();
  const { overlays } = useRuntime();
  const stickers = useStickers();
  const scrollRef = useAnimatedRef();
  const paddingBottom = useBottomClearance();
  const [isReordering, setIsReordering] = useState(false);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function openPicker() {
    setIsPickerVisible(true);
    return overlays.refreshInstalledApps();
  }

  const header = (
    <TabHeader title={t("common:tab.stickers")}>
      <Button
        label={isReordering ? t("stickers:reorder.finish") : t("stickers:reorder.start")}
        variant={isReordering ? "secondary" : "ghost"}
        size="small"
        onPress={() => setIsReordering(!isReordering)}
      />
    </TabHeader>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <Animated.ScrollView
        ref={scrollRef}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <StickerPreview stickers={stickers} />
        <StickerList stickers={stickers} isReordering={isReordering} scrollRef={scrollRef} />
        {canAddAppSticker(stickers) ? (
          <Button label={t("stickers:addApp")} icon={Plus} variant="dashed" onPress={openPicker} />
        ) : (
          <Callout message={t("stickers:appLimit", { maximum: MAX_APP_STICKER_COUNT })} />
        )}
        <OverlayOptions />
      </Animated.ScrollView>
      <AppPicker isVisible={isPickerVisible} onClose={() => setIsPickerVisible(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin, paddingTop: spacing.xxs }
});
