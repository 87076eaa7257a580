import "./fake-native-modules";

import { fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import MapView from "react-native-maps";

import { createMap } from "@/services/create-map";

import { pressControl } from "../../../dev/testing/press-control";
import { performAndRender, renderApp } from "../../../dev/testing/render-app";
import { ROUTE_ORDERS } from "../../../dev/testing/route-orders";
import { startRoutePhone } from "../../../dev/testing/start-route-phone";

const KEYS = { mapboxAccessToken: "pk.test", hasGoogleMapsApiKey: true };
const PLAIN_MAP_NOTE = /위치만 표시/;
const GESTURE_REGION = { latitude: 37.5, longitude: 127, latitudeDelta: 0.1, longitudeDelta: 0.1 };
const [first, second] = ROUTE_ORDERS;
const setCamera = jest.spyOn(MapView.prototype, "setCamera");

const listNativeViews = (name) => screen.UNSAFE_root.findAll(({ type }) => type === name);
const getNativeMap = () => listNativeViews("RNMapsMapView")[0];

function findMarker({ lat, lng }) {
  return listNativeViews("RNMapsMarker").find(
    ({ props: { coordinate } }) => coordinate.latitude === lat && coordinate.longitude === lng
  );
}

function emitMapEvent(phone, handlerName, nativeEvent) {
  return performAndRender(phone, () => getNativeMap().props[handlerName]({ nativeEvent }));
}

async function renderMap(eventHandlerNames = ["onMapReady", "onMapLoaded"]) {
  setCamera.mockClear();
  const phone = await startRoutePhone({ services: { map: createMap(KEYS) } });
  await renderApp(phone, "/route");
  for (const handlerName of eventHandlerNames) await emitMapEvent(phone, handlerName);
  return phone;
}

test.each(Object.keys(KEYS))("a build without %s has no tile map", (key) => {
  expect(createMap({ ...KEYS, [key]: undefined })).toEqual({ TileMap: null });
});

test("Mapbox tiles replace Google's", async () => {
  await renderMap();

  expect(getNativeMap().props.mapType).toBe("none");
  expect(listNativeViews("RNMapsUrlTile")[0].props).toMatchObject({
    urlTemplate:
      "https://api.mapbox.com/styles/v1/mapbox/dark-v11/tiles/256/{z}/{x}/{y}@2x?access_token=pk.test",
    tileSize: 512
  });
  expect(screen.queryByText(PLAIN_MAP_NOTE)).toBeNull();
});

test("the plain map stays until the tile map has loaded", async () => {
  await renderMap(["onMapReady"]);

  expect(screen.getByText(PLAIN_MAP_NOTE)).toBeOnTheScreen();
});

test("the plain map returns while the phone is offline", async () => {
  const phone = await renderMap();

  await performAndRender(phone, () => phone.simulator.setState({ isOnline: false }));

  expect(screen.getByText(PLAIN_MAP_NOTE)).toBeOnTheScreen();
});

test("a map that is not ready gets no padding and no camera command", async () => {
  await renderMap([]);

  expect(getNativeMap().props.mapPadding).toBeUndefined();
  expect(setCamera).not.toHaveBeenCalled();
});

test("the line starts at the rider and passes each stop", async () => {
  const phone = await renderMap();
  const buildings = ROUTE_ORDERS.flatMap(({ pickup, delivery }) => [pickup, delivery]);

  expect(listNativeViews("RNMapsPolyline")[0].props.coordinates).toEqual(
    [phone.simulator.getState().position, ...buildings].map(({ lat, lng }) => ({
      latitude: lat,
      longitude: lng
    }))
  );
});

test("a tapped marker is mounted again with its new number", async () => {
  const phone = await renderMap();
  const marker = findMarker(second.pickup);
  expect(marker).toHaveTextContent("3");

  await performAndRender(phone, () => marker.props.onPress({}));

  expect(findMarker(second.pickup)).toHaveTextContent("1");
  expect(findMarker(second.pickup) === marker).toBe(false);
  expect(findMarker(first.pickup)).not.toHaveTextContent("1");
});

test("a gesture's camera is kept until the rider asks for the whole route", async () => {
  const phone = await renderMap();
  const [fittedCamera] = setCamera.mock.lastCall;
  setCamera.mockClear();

  await emitMapEvent(phone, "onRegionChangeComplete", { region: GESTURE_REGION, isGesture: true });
  expect(setCamera).not.toHaveBeenCalled();

  await pressControl(phone, "전체 경로 보기");
  expect(setCamera.mock.calls).toEqual([[fittedCamera]]);
});

test.each([
  ["© Mapbox", "https://www.mapbox.com/about/maps/"],
  ["© OpenStreetMap", "https://www.openstreetmap.org/copyright"],
  ["지도 개선하기", "https://www.mapbox.com/map-feedback/"]
])("the attribution has the logo and links %s", async (name, expectedUrl) => {
  await renderMap();

  fireEvent.press(screen.getByRole("link", { name }));

  expect(screen.getByLabelText("Mapbox")).toBeOnTheScreen();
  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
