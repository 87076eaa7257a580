import Flag from "lucide-react-native/icons/flag";
import Store from "lucide-react-native/icons/store";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { colors } from "@/design/tokens";

export const LEG_ICONS = { pickup: Store, delivery: Flag };

/** A rounded square for a pickup and a circle for a delivery, so that color is not the only cue. */
export function LegMarker({ leg, number, size = 28, isHollow = false }) {
  const shapeStyle = {
    width: size,
    height: size,
    borderRadius: leg === "pickup" ? size * 0.3 : size / 2,
    borderColor: colors[leg],
    backgroundColor: isHollow ? colors.surface : colors[leg]
  };
  return (
    <View style={[styles.marker, shapeStyle]}>
      {number != null && (
        <AppText
          variant={size > 28 ? "row" : "captionStrong"}
          color={isHollow ? leg : "textOnAccent"}
          allowFontScaling={false}
        >
          {number}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { alignItems: "center", justifyContent: "center", borderWidth: 2.5 }
});
