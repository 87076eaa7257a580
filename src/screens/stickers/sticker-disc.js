import { Image, StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { GradientFill } from "@/components/gradient-fill";
import { Icon } from "@/components/icon";
import { fonts, radii } from "@/design/tokens";
import { APP_ICON_SIZE } from "@/overlays/stickers/describe-sticker";
import { STICKER_SIZE } from "@/overlays/stickers/sticker-layout";
import { ICONS_BY_KIND } from "@/screens/stickers/sticker-icons";

/** @param {{ appearance: object }} props `appearance` is a `getStickerAppearance` result. */
export function StickerDisc({ kind, appearance, size }) {
  const { background, borderColor, color, iconName, iconUri, imageOpacity } = appearance;
  const { text, textSize, statusText, statusColor } = appearance;
  const isGradient = Array.isArray(background);
  const frameStyle = {
    margin: (size - STICKER_SIZE) / 2,
    transform: [{ scale: size / STICKER_SIZE }]
  };
  return (
    <View
      style={[
        styles.disc,
        frameStyle,
        { borderColor },
        !isGradient && { backgroundColor: background }
      ]}
    >
      {isGradient && (
        <GradientFill colors={background} direction="diagonal" borderRadius={radii.pill} />
      )}
      {Boolean(iconName) && <Icon icon={ICONS_BY_KIND[kind]} size={24} color={color} />}
      {Boolean(iconUri) && (
        <Image source={{ uri: iconUri }} style={[styles.appIcon, { opacity: imageOpacity }]} />
      )}
      {Boolean(text) && (
        <AppText allowFontScaling={false} style={[styles.text, { color, fontSize: textSize }]}>
          {text}
        </AppText>
      )}
      {Boolean(statusText) && (
        <AppText allowFontScaling={false} style={[styles.text, { color: statusColor }]}>
          {statusText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: "center",
    justifyContent: "center",
    width: STICKER_SIZE,
    height: STICKER_SIZE,
    borderWidth: 2,
    borderRadius: radii.pill
  },
  appIcon: { width: APP_ICON_SIZE, height: APP_ICON_SIZE },
  text: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 }
});
