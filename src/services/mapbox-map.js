import { useEffect, useRef, useState } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import MapView, { Marker, Polyline, UrlTile } from "react-native-maps";

import { sizes, spacing } from "@/design/tokens";
import { calculateZoom, MAX_ZOOM, MIN_ZOOM } from "@/route/map-projection";
import { MapboxAttribution } from "@/services/mapbox-attribution";

// The Static Tiles API renders only classic styles. A 256 tile at @2x has 512 pixels and keeps the
// zoom levels of the Maps SDK.
const TILE_URL = "https://api.mapbox.com/styles/v1/mapbox/dark-v11/tiles/256/{z}/{x}/{y}@2x";
const TILE_SIZE_PX = 512;
const MARKER_ANCHOR = { x: 0.5, y: 0.5 };

/**
 * `camera` is centered in `viewport`, below which the map continues for `bottomInset` dp.
 * `onCameraChange` receives the camera after each gesture.
 */
export function MapboxMap({
  accessToken,
  content,
  camera,
  viewport,
  bottomInset,
  onLoad,
  onCameraChange
}) {
  const mapRef = useRef(null);
  const gestureCameraRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const { zoom } = camera;
  const { lat, lng } = camera.center;

  useEffect(() => {
    // Applying a gesture's own result would interrupt the next gesture.
    const gestureCamera = gestureCameraRef.current;
    gestureCameraRef.current = null;
    if (!isReady || (gestureCamera?.center.lat === lat && gestureCamera.zoom === zoom)) return;
    mapRef.current.setCamera(toNativeCamera({ center: { lat, lng }, zoom }));
  }, [isReady, lat, lng, zoom]);

  function handleRegionChange({ latitude, longitude, longitudeDelta }, { isGesture }) {
    if (!isGesture) return;
    gestureCameraRef.current = {
      center: { lat: latitude, lng: longitude },
      zoom: calculateZoom(longitudeDelta, viewport.width)
    };
    onCameraChange(gestureCameraRef.current);
  }

  return (
    <View style={styles.fill}>
      <MapView
        ref={mapRef}
        mapType="none"
        userInterfaceStyle="dark"
        initialCamera={toNativeCamera(camera)}
        // The library applies padding without checking that the native map exists.
        mapPadding={isReady ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
        onMapLoaded={onLoad}
        onRegionChangeComplete={handleRegionChange}
        style={styles.fill}
      >
        <UrlTile
          urlTemplate={`${TILE_URL}?access_token=${encodeURIComponent(accessToken)}`}
          tileSize={TILE_SIZE_PX}
        />
        {content.lines.map(renderLine)}
        {content.markers.map(renderMarker)}
      </MapView>
      <MapboxAttribution bottom={bottomInset + spacing.xxs} />
    </View>
  );
}

function renderLine({ key, coordinates, color, width, dotSpacing }) {
  // `strokeWidth` is in dp and `lineDashPattern` in pixels. A round cap turns a dash into a dot.
  const pattern = dotSpacing && [1, PixelRatio.getPixelSizeForLayoutSize(dotSpacing - width)];
  return (
    <Polyline
      key={`line ${key}`}
      coordinates={coordinates.map(toLatLng)}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineDashPattern={pattern}
      zIndex={1}
    />
  );
}

/** A marker is a bitmap of its child, redrawn only on layout, so a new appearance remounts it. */
function renderMarker({ key, appearanceKey, coordinate, element, onPress }) {
  return (
    <Marker
      key={`marker ${key} ${appearanceKey}`}
      coordinate={toLatLng(coordinate)}
      anchor={MARKER_ANCHOR}
      onPress={onPress}
    >
      <View collapsable={false} style={onPress && styles.touchTarget}>
        {element}
      </View>
    </Marker>
  );
}

function toLatLng({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

function toNativeCamera({ center, zoom }) {
  return { center: toLatLng(center), zoom, heading: 0, pitch: 0 };
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  touchTarget: {
    alignItems: "center",
    justifyContent: "center",
    width: sizes.touchTarget,
    height: sizes.touchTarget
  }
});
