import { View } from "react-native";

/** A decorative lucide icon, hidden from TalkBack. `color` is a color value. */
export function Icon({ icon: Glyph, size = 20, color, strokeWidth = 2, style }) {
  return (
    <View aria-hidden style={style}>
      <Glyph size={size} color={color} strokeWidth={strokeWidth} />
    </View>
  );
}
