import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";

import { GradientFill } from "@/components/gradient-fill";
import { colors } from "@/design/tokens";

const BACKGROUND_COLORS = [colors.background, colors.backgroundEnd];
const GLOW_HEIGHT = 240;

export function ScreenBackground() {
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.background]}>
      <GradientFill colors={BACKGROUND_COLORS} direction="down" />
      <View>
        <Svg width="100%" height={GLOW_HEIGHT} viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <RadialGradient
              id={gradientId}
              cx="50"
              cy="0"
              fx="50"
              fy="0"
              r="80"
              gradientUnits="userSpaceOnUse"
            >
              <Stop offset="0" stopColor={colors.glow} stopOpacity={1} />
              <Stop offset="1" stopColor={colors.glow} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width="100" height="100" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ background: { pointerEvents: "none" } });
