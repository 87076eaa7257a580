import { MapboxMap } from "@/services/mapbox-map";

/** The Maps SDK crashes without its key, so `TileMap` is null unless the build has both keys. */
export function createMap({ mapboxAccessToken, hasGoogleMapsApiKey }) {
  if (!mapboxAccessToken || !hasGoogleMapsApiKey) return { TileMap: null };
  return { TileMap: (props) => <MapboxMap {...props} accessToken={mapboxAccessToken} /> };
}
