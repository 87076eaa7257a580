import { Pressable, StyleSheet, Text, View } from "react-native";

import { fonts, radii } from "@/design/tokens";

import { getAppLabel, getPackageName } from "../../simulator/apps/app-catalog";
import { APPEARANCES } from "../../simulator/screens/appearances";
import { usePhone, useSimulatorState } from "../phone-context";
import { MapBackground } from "./map-background";

const DEFAULT_ACCENT_COLOR = "#2563D9";
const ACCENT_COLORS = {
  [getPackageName("baemin")]: "#0B7F7A",
  [getPackageName("coupang")]: "#1F7A3D",
  [getPackageName("insung")]: "#44546F"
};

function ScreenView({ view, accentColor, hasRoute }) {
  const { simulator } = usePhone();
  const { appearance, label, action, frame, layer } = view;
  const { fontSize, lineHeight, padding } = APPEARANCES[appearance];
  const style = [
    styles.view,
    { left: frame.x, top: frame.y, width: frame.width, height: frame.height, zIndex: layer },
    boxStyles[appearance],
    appearance === "primaryButton" && { backgroundColor: accentColor },
    appearance === "activeChip" && { borderColor: accentColor, borderWidth: 2 }
  ];
  const text = label && (
    <Text style={[styles.text, { fontSize, lineHeight, padding }, textStyles[appearance]]}>
      {label}
    </Text>
  );

  if (action) {
    return (
      <Pressable
        role="button"
        aria-label={view.buttonLabel}
        onPress={() => simulator.performAction(action)}
        style={({ pressed }) => [style, pressed && styles.pressed]}
      >
        {text}
      </Pressable>
    );
  }
  return (
    <View style={[style, appearance !== "map" && styles.passive]}>
      {appearance === "map" ? <MapBackground routeColor={hasRoute && accentColor} /> : text}
    </View>
  );
}

/** Draws the app in front with each view at the bounds of its accessibility node. */
export function AppWindow() {
  const { simulator } = usePhone();
  const { packageName, views } = useSimulatorState(simulator.getScreen);
  const route = useSimulatorState((state) => state.routes[packageName]);
  return (
    <View role="application" aria-label={getAppLabel(packageName)} style={styles.window}>
      {views.map((view, index) => (
        <ScreenView
          key={index}
          view={view}
          accentColor={ACCENT_COLORS[packageName] ?? DEFAULT_ACCENT_COLOR}
          hasRoute={route && route.phase !== "search"}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: "hidden", backgroundColor: "#F1F3F6" },
  view: { position: "absolute", justifyContent: "center" },
  passive: { pointerEvents: "none" },
  pressed: { opacity: 0.7 },
  text: { fontFamily: fonts.medium, color: "#1B2029" }
});

const chipBox = {
  borderWidth: 1,
  borderColor: "#D5DAE2",
  borderRadius: radii.pill,
  backgroundColor: "#FFFFFF"
};

const boxStyles = StyleSheet.create({
  card: {
    borderRadius: radii.md,
    backgroundColor: "#FFFFFF",
    boxShadow: "0 2px 12px rgba(20, 30, 50, 0.16)"
  },
  banner: { borderRadius: radii.sm, backgroundColor: "#FFB45E" },
  bubble: { borderRadius: radii.sm, backgroundColor: "#F1F3F6" },
  chip: chipBox,
  activeChip: chipBox,
  button: { ...chipBox, borderRadius: radii.sm },
  primaryButton: { borderRadius: radii.sm }
});

const buttonText = { fontFamily: fonts.semiBold, textAlign: "center" };

const textStyles = StyleSheet.create({
  title: { fontFamily: fonts.bold },
  caption: { color: "#5C6675" },
  chip: buttonText,
  activeChip: buttonText,
  button: buttonText,
  buttonLabel: buttonText,
  primaryButton: { ...buttonText, color: "#FFFFFF" },
  primaryButtonLabel: { ...buttonText, color: "#FFFFFF" }
});
