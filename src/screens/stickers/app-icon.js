import LayoutGrid from "lucide-react-native/icons/layout-grid";
import { Image, StyleSheet } from "react-native";

import { IconTile } from "@/components/icon-tile";
import { radii } from "@/design/tokens";

export function AppIcon({ iconUri }) {
  if (!iconUri) return <IconTile icon={LayoutGrid} tone="neutral" />;
  return <Image aria-hidden source={{ uri: iconUri }} style={styles.icon} />;
}

const styles = StyleSheet.create({ icon: { width: 40, height: 40, borderRadius: radii.sm } });
