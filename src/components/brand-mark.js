import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { GradientFill } from "@/components/gradient-fill";
import { colors, gradients } from "@/design/tokens";

export function BrandMark({ size = 40, style }) {
  const borderRadius = size * 0.3;
  return (
    <View aria-hidden style={[{ width: size, height: size, borderRadius }, style]}>
      <GradientFill colors={gradients.brand} direction="diagonal" borderRadius={borderRadius} />
      <View>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Path
            d="M50 28 67.4 62 50 54.6 32.6 62Z"
            fill={colors.white}
            stroke={colors.white}
            strokeWidth={3.6}
            strokeLinejoin="round"
          />
          <Path d="M50 64.4v8.2" stroke={colors.white} strokeWidth={5} strokeLinecap="round" />
        </Svg>
      </View>
    </View>
  );
}
