import { StyleSheet } from "react-native";

import { Icon } from "@/components/icon";
import { tones } from "@/design/tokens";

export function IconTile({ icon, tone = "info", size = 40 }) {
  const { color, fill } = tones[tone];
  const tileStyle = { width: size, height: size, borderRadius: size * 0.3, backgroundColor: fill };
  return <Icon icon={icon} size={size / 2} color={color} style={[styles.tile, tileStyle]} />;
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } });
