import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useBottomClearance } from "@/components/use-bottom-clearance";
import { colors, spacing } from "@/design/tokens";
import { RouteHeader } from "@/screens/route/route-header";
import { RouteMap } from "@/screens/route/route-map";
import { RouteSheet } from "@/screens/route/route-sheet";
import { useRoute } from "@/screens/route/use-route";

const NO_STOPS = [];
/** The summary, one row and the buttons, at a font scale of 1. */
const MIN_SHEET_CONTENT_HEIGHT = 208;
const MAP_HEIGHT_RATIO = 0.5;

export function RouteScreen() {
  const route = useRoute();
  const windowSize = useWindowDimensions();
  const bottomClearance = useBottomClearance();
  const [layoutSize, setLayoutSize] = useState(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [areFinishedShown, setAreFinishedShown] = useState(false);
  const [movedCamera, setMovedCamera] = useMovedCamera(route.stops);

  const { width, height } = layoutSize ?? windowSize;
  const minSheetHeight = MIN_SHEET_CONTENT_HEIGHT * windowSize.fontScale + bottomClearance;
  const mapHeight = Math.min(height * MAP_HEIGHT_RATIO, height - minSheetHeight);
  const finishedStops = areFinishedShown ? route.finishedStops : NO_STOPS;

  return (
    <View
      // A hidden tab can report a size of zero.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setLayoutSize(layout)}
      style={styles.screen}
    >
      <RouteMap
        route={route}
        finishedStops={finishedStops}
        viewport={{ width, height: mapHeight }}
        topInset={headerHeight}
        movedCamera={movedCamera}
        onCameraChange={setMovedCamera}
      />
      <RouteHeader
        hasFinishedStops={route.finishedStops.length > 0}
        areFinishedShown={areFinishedShown}
        onToggleFinished={() => setAreFinishedShown(!areFinishedShown)}
        onFit={() => setMovedCamera(null)}
        onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
      />
      <RouteSheet
        route={route}
        finishedStops={finishedStops}
        collapsedTop={mapHeight}
        expandedTop={headerHeight + spacing.xs}
      />
    </View>
  );
}

/** Resets when a stop is added or removed, so that no new pin is out of view. */
function useMovedCamera(stops) {
  const stopsKey = stops
    .map((stop) => `${stop.id} ${stop.lat}`)
    .sort()
    .join();
  const [previousStopsKey, setPreviousStopsKey] = useState(stopsKey);
  const [movedCamera, setMovedCamera] = useState(null);
  if (stopsKey !== previousStopsKey) {
    setPreviousStopsKey(stopsKey);
    setMovedCamera(null);
  }
  return [movedCamera, setMovedCamera];
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.background } });
