import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Path, Polyline } from "react-native-svg";

import { AppPressable } from "@/components/app-pressable";
import { AppText } from "@/components/app-text";
import { colors, radii, sizes, spacing } from "@/design/tokens";
import { useFormatters } from "@/i18n/use-formatters";
import { calculateScale, projectToViewport } from "@/route/map-projection";

const MAX_SCALE_LENGTH = 100;

/**
 * Draws `content` at true relative positions, north up, on a grid whose cells are as long as the
 * scale bar. `onMove` receives the argument of `moveCamera`.
 */
export function PlainMap({ content, camera, gridOrigin, viewport, bottomInset, isOnline, onMove }) {
  const project = (coordinate) => projectToViewport(coordinate, camera, viewport);
  const scale = calculateScale(camera, MAX_SCALE_LENGTH);
  const size = { width: viewport.width, height: viewport.height + bottomInset };
  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .withTestId("map-pan")
      .runOnJS(true)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => onMove({ x: changeX, y: changeY })),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => onMove({ scale: scaleChange }))
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[StyleSheet.absoluteFill, styles.map]}>
        <View aria-hidden>
          <Svg {...size}>
            <Grid origin={project(gridOrigin)} cellLength={scale.length} size={size} />
            {content.lines.map(({ key, coordinates, ...line }) => (
              <MapLine key={key} {...line} points={coordinates.map(project)} />
            ))}
          </Svg>
        </View>
        <ScaleBar scale={scale} isOnline={isOnline} bottom={bottomInset + spacing.xs} />
        {content.markers.map((marker) => (
          <MapMarker key={marker.key} marker={marker} point={project(marker.coordinate)} />
        ))}
      </View>
    </GestureDetector>
  );
}

function Grid({ origin, cellLength, size }) {
  const buildPath = (step) => {
    const listOffsets = (start, length) =>
      Array.from(
        { length: Math.ceil(length / step) + 1 },
        (_, index) => (start % step) + index * step
      );
    return [
      ...listOffsets(origin.x, size.width).map((x) => `M${x} 0V${size.height}`),
      ...listOffsets(origin.y, size.height).map((y) => `M0 ${y}H${size.width}`)
    ].join("");
  };
  return (
    <>
      <Path d={buildPath(cellLength / 2)} stroke={colors.track} strokeOpacity={0.22} />
      <Path d={buildPath(cellLength)} stroke={colors.track} strokeOpacity={0.45} />
    </>
  );
}

function MapLine({ points, color, width, dotSpacing }) {
  return (
    <Polyline
      points={points.map(({ x, y }) => `${x},${y}`).join(" ")}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeDasharray={dotSpacing && [1, dotSpacing - 1]}
    />
  );
}

function MapMarker({ marker: { element, label, onPress }, point }) {
  const style = [styles.marker, { left: point.x, top: point.y }];
  if (onPress) {
    return (
      <AppPressable label={label} onPress={onPress} style={style}>
        {element}
      </AppPressable>
    );
  }
  const accessibilityProps = label && { accessible: true, role: "img", "aria-label": label };
  return (
    <View {...accessibilityProps} style={[style, styles.inert]}>
      {element}
    </View>
  );
}

function ScaleBar({ scale, isOnline, bottom }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  return (
    <View style={[styles.legend, styles.inert, { bottom }]}>
      <View style={[styles.scaleBar, { width: scale.length }]} />
      <AppText variant="tiny" color="textMuted">
        {formatDistance(scale.meters)}
      </AppText>
      <AppText variant="tiny" color="textMuted" align="right" numberOfLines={1} style={styles.note}>
        {isOnline ? t("route:map.plain") : t("route:map.offline")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: "hidden", backgroundColor: colors.backgroundEnd },
  marker: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginLeft: -sizes.touchTarget / 2,
    marginTop: -sizes.touchTarget / 2,
    borderRadius: radii.pill
  },
  inert: { pointerEvents: "none" },
  legend: {
    position: "absolute",
    left: sizes.screenMargin,
    right: sizes.screenMargin,
    flexDirection: "row",
    alignItems: "center",
    gap: 6
  },
  scaleBar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.textMuted },
  note: { flex: 1 }
});
