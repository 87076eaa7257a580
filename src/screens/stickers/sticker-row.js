import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Sortable, { useItemContext } from "react-native-sortables";

import { AppText } from "@/components/app-text";
import { Icon } from "@/components/icon";
import { IconButton } from "@/components/icon-button";
import { IconTile } from "@/components/icon-tile";
import { Switch } from "@/components/switch";
import { useHasRoomForIcons } from "@/components/use-has-room-for-icons";
import { colors, radii, sizes, spacing } from "@/design/tokens";
import { getStickerTitle } from "@/overlays/stickers/sticker";
import { useRuntime } from "@/runtime/runtime-context";
import { AppIcon } from "@/screens/stickers/app-icon";
import { ICONS_BY_KIND } from "@/screens/stickers/sticker-icons";

function StickerControls({ sticker, title }) {
  const { t } = useTranslation();
  const { overlays } = useRuntime();
  return (
    <>
      {sticker.kind === "app" && (
        <IconButton
          icon={Trash2}
          label={t("stickers:removeApp", { title })}
          variant="ghost"
          color={sticker.isUninstalled ? "danger" : "textMuted"}
          onPress={() => overlays.removeAppSticker(sticker.id)}
        />
      )}
      {!sticker.isUninstalled && (
        <Switch
          label={title}
          isOn={sticker.isEnabled}
          onChange={(isEnabled) => overlays.setStickerEnabled(sticker.id, isEnabled)}
        />
      )}
    </>
  );
}

function ReorderButtons({ title, isFirst, isLast, onMove }) {
  const { t } = useTranslation();
  return (
    <View style={styles.reorderButtons}>
      <IconButton
        icon={ChevronUp}
        label={t("stickers:reorder.up", { title })}
        isDisabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon={ChevronDown}
        label={t("stickers:reorder.down", { title })}
        isDisabled={isLast}
        onPress={() => onMove(1)}
      />
    </View>
  );
}

function StickerSummary({ sticker, title, hasDescription }) {
  const { t } = useTranslation();
  const hasRoomForIcons = useHasRoomForIcons();
  const { kind, isEnabled, isUninstalled, iconUri } = sticker;
  return (
    <View style={styles.summary}>
      {hasRoomForIcons && kind === "app" && <AppIcon iconUri={iconUri} />}
      {hasRoomForIcons && kind !== "app" && (
        <IconTile icon={ICONS_BY_KIND[kind]} tone={isEnabled ? "info" : "neutral"} />
      )}
      <View accessible style={styles.texts}>
        <AppText variant="row" numberOfLines={2} color={isUninstalled ? "textMuted" : "text"}>
          {title}
        </AppText>
        {hasDescription && (
          <AppText variant="caption" color={isUninstalled ? "warning" : "textMuted"}>
            {isUninstalled ? t("stickers:uninstalled") : t(`stickers:description.${kind}`)}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** With `isReordering`, buttons replace the drag handle and the switch. */
export function StickerRow({ sticker, isReordering, isFirst, isLast, onMove }) {
  const { t } = useTranslation();
  const { activationAnimationProgress } = useItemContext();
  const liftStyle = useAnimatedStyle(() => ({ opacity: activationAnimationProgress.get() }));
  const title = getStickerTitle(sticker, t);
  const hasDescription = sticker.isUninstalled || (sticker.kind !== "app" && !isReordering);
  return (
    <View style={[styles.row, isReordering && styles.rowWithoutHandle]}>
      {!isFirst && <View style={styles.divider} />}
      <Animated.View style={[StyleSheet.absoluteFill, styles.lifted, liftStyle]} />
      {!isReordering && (
        <Sortable.Handle>
          <View testID={`sticker-handle-${sticker.id}`} style={styles.handle}>
            <Icon icon={GripVertical} color={colors.textMuted} />
          </View>
        </Sortable.Handle>
      )}
      <StickerSummary sticker={sticker} title={title} hasDescription={hasDescription} />
      {isReordering ? (
        <ReorderButtons title={title} isFirst={isFirst} isLast={isLast} onMove={onMove} />
      ) : (
        <StickerControls sticker={sticker} title={title} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", minHeight: 64, paddingRight: spacing.sm },
  rowWithoutHandle: { paddingLeft: spacing.sm },
  divider: {
    position: "absolute",
    top: 0,
    left: spacing.sm,
    right: spacing.sm,
    height: 1,
    backgroundColor: colors.divider
  },
  lifted: {
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceSelected,
    pointerEvents: "none"
  },
  handle: {
    alignItems: "center",
    justifyContent: "center",
    width: sizes.touchTarget,
    marginRight: -spacing.xxs,
    height: 64
  },
  summary: { flex: 1, flexDirection: "row", alignItems: "center", gap: 10, paddingRight: 6 },
  texts: { flex: 1, gap: 1, paddingVertical: spacing.xs },
  reorderButtons: { flexDirection: "row", gap: 6 }
});
