import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/icon";
import { LEG_ICONS, LegMarker } from "@/components/leg-marker";
import { colors, radii, sizes } from "@/design/tokens";

const PIN_SIZE = 34;
const PIN_BORDER_WIDTH = 3;

/** A white border marks the leg in progress, or the pickup that a tap skipped. */
export function StopPin({ leg, number, isHighlighted }) {
  const borderStyle = {
    borderColor: isHighlighted ? colors.white : colors.background,
    borderRadius: leg === "pickup" ? PIN_SIZE * 0.3 + PIN_BORDER_WIDTH : radii.pill
  };
  return (
    <View style={[styles.pin, borderStyle]}>
      <LegMarker leg={leg} number={number} size={PIN_SIZE} isHollow={number === null} />
      {number === null && (
        <Icon icon={LEG_ICONS[leg]} size={16} color={colors[leg]} style={styles.icon} />
      )}
    </View>
  );
}

export function FinishedPin({ leg }) {
  return (
    <View style={styles.finished}>
      <LegMarker leg={leg} size={16} />
    </View>
  );
}

export function RiderDot() {
  return (
    <View style={styles.halo}>
      <View style={styles.rider} />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { position: "absolute" },
  pin: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: PIN_BORDER_WIDTH,
    backgroundColor: colors.background
  },
  finished: { opacity: 0.4 },
  halo: {
    alignItems: "center",
    justifyContent: "center",
    width: sizes.touchTarget - 6,
    height: sizes.touchTarget - 6,
    borderRadius: radii.pill,
    backgroundColor: `${colors.primary}40`
  },
  rider: {
    width: 20,
    height: 20,
    borderWidth: 3,
    borderColor: colors.white,
    borderRadius: radii.pill,
    backgroundColor: colors.primary
  }
});
