import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radii } from "@/design/tokens";
import { hasCoordinates } from "@/geo/calculate-distance";
import { fitCamera, moveCamera } from "@/route/map-projection";
import { useFeatureState, useRuntime } from "@/runtime/runtime-context";
import { buildMapContent } from "@/screens/route/build-map-content";
import { PlainMap } from "@/screens/route/plain-map";

const SEOUL_CITY_HALL = { lat: 37.5663, lng: 126.9779 };
const PIN_MARGIN = 26;
const LEGEND_HEIGHT = 24;
/** The map continues under the sheet's rounded corners. */
const BOTTOM_INSET = radii.sheet;

/**
 * Fits the stops until the rider moves the map, which sets `movedCamera`. The plain map covers the
 * tile map until that has loaded, because a tile failure has no event.
 */
export function RouteMap({
  route,
  finishedStops,
  viewport,
  topInset,
  movedCamera,
  onCameraChange
}) {
  const { t } = useTranslation();
  const { TileMap } = useRuntime().services.map;
  const isOnline = useFeatureState("deviceStatus", (status) => status.isOnline);
  const [hasTileMapLoaded, setHasTileMapLoaded] = useState(false);
  const areTilesShown = hasTileMapLoaded && isOnline;

  const fittedCamera = fitRoute(route, finishedStops, viewport, topInset);
  const camera = movedCamera ?? fittedCamera;
  const { zoom } = camera;
  const content = useMemo(
    () => buildMapContent({ route, finishedStops, zoom, t }),
    [route, finishedStops, zoom, t]
  );
  const mapProps = { content, camera, viewport, bottomInset: BOTTOM_INSET };

  return (
    <View testID="route-map" style={{ height: viewport.height + BOTTOM_INSET }}>
      {TileMap && (
        <View aria-hidden={!areTilesShown} style={StyleSheet.absoluteFill}>
          <TileMap
            {...mapProps}
            onLoad={() => setHasTileMapLoaded(true)}
            onCameraChange={onCameraChange}
          />
        </View>
      )}
      {!areTilesShown && (
        <PlainMap
          {...mapProps}
          gridOrigin={fittedCamera.center}
          isOnline={isOnline}
          onMove={(change) =>
            onCameraChange((latestCamera) => moveCamera(latestCamera ?? fittedCamera, change))
          }
        />
      )}
    </View>
  );
}

function fitRoute({ stops, position }, finishedStops, viewport, topInset) {
  const coordinates = [...stops, ...finishedStops, position].filter(hasCoordinates);
  const padding = {
    top: topInset + PIN_MARGIN,
    bottom: LEGEND_HEIGHT + PIN_MARGIN,
    horizontal: 2 * PIN_MARGIN
  };
  const focus = position ? undefined : stops.find(hasCoordinates);
  return fitCamera(
    coordinates.length > 0 ? coordinates : [SEOUL_CITY_HALL],
    viewport,
    padding,
    focus
  );
}
