import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

import { gradients, radii } from "@/design/tokens";

const ENDS = { right: { x: 1, y: 0 }, down: { x: 0, y: 1 }, diagonal: { x: 1, y: 1 } };
const START = { x: 0, y: 0 };

/** Fills its parent. Render it as the first child, with the parent's `borderRadius`. */
export function GradientFill({ colors = gradients.primary, direction = "right", borderRadius }) {
  return (
    <LinearGradient
      colors={colors}
      start={START}
      end={ENDS[direction]}
      style={[StyleSheet.absoluteFill, styles.fill, { borderRadius }]}
    />
  );
}

export function PrimaryFill() {
  return (
    <>
      <GradientFill borderRadius={radii.md} />
      <GradientFill colors={gradients.buttonHighlight} direction="down" borderRadius={radii.md} />
    </>
  );
}

const styles = StyleSheet.create({ fill: { pointerEvents: "none" } });
