import { colors } from "@/design/tokens";
import { hasCoordinates } from "@/geo/calculate-distance";
import { isUnderPin, spreadPins } from "@/route/spread-pins";
import { describeStop } from "@/screens/route/describe-stop";
import { FinishedPin, RiderDot, StopPin } from "@/screens/route/map-markers";

/**
 * What both `PlainMap` and `services.map.TileMap` draw, in drawing order.
 *
 * @typedef {object} MapContent
 * @property {{ key: string, coordinate: object, element: object, appearanceKey?: string,
 *   label?: string, onPress?: () => void }[]} markers `appearanceKey` changes with `element`.
 * @property {{ key: string, coordinates: object[], color: string, width: number,
 *   dotSpacing?: number }[]} lines
 */

const ROUTE_LINE = { key: "route", color: colors.accent, width: 3, dotSpacing: 9 };

/** @returns {MapContent} */
export function buildMapContent({ route, finishedStops, zoom, t }) {
  const { position } = route;
  // Sorted by ID, so that a pin keeps its position when the visiting order changes.
  const stops = route.stops
    .filter(hasCoordinates)
    .sort((first, second) => (first.id < second.id ? 1 : -1));
  const pins = spreadPins(stops, zoom, position).map((coordinate, index) => ({
    stop: stops[index],
    coordinate
  }));
  const movedPins = pins.filter(({ stop, coordinate }) => coordinate !== stop);

  // The tile map ignores the drawing order of markers, so a covered one could take a pin's taps.
  const isUncovered = (stop) => !pins.some((pin) => isUnderPin(stop, pin.coordinate, zoom));

  return {
    lines: [...buildRouteLines(pins, position), ...movedPins.flatMap(buildLeaderLines)],
    markers: [
      ...finishedStops.filter(hasCoordinates).filter(isUncovered).map(buildFinishedMarker),
      ...(position ? [buildRiderMarker(position, t)] : []),
      ...pins.map((pin) => buildStopMarker(pin, route, t))
    ]
  };
}

/** A line from a moved pin to its true position, and a dot there. */
function buildLeaderLines({ stop, coordinate }) {
  const color = colors.textSecondary;
  return [
    { key: `${stop.id} leader`, coordinates: [stop, coordinate], color, width: 1.5 },
    { key: `${stop.id} anchor`, coordinates: [stop, stop], color, width: 6 }
  ];
}

function buildFinishedMarker(stop) {
  return { key: `${stop.id} finished`, coordinate: stop, element: <FinishedPin leg={stop.leg} /> };
}

function buildRouteLines(pins, position) {
  const pinCoordinates = pins
    .filter(({ stop }) => stop.number)
    .sort((first, second) => first.stop.number - second.stop.number)
    .map((pin) => pin.coordinate);
  const coordinates = position ? [position, ...pinCoordinates] : pinCoordinates;
  return coordinates.length > 1 ? [{ ...ROUTE_LINE, coordinates }] : [];
}

function buildRiderMarker(coordinate, t) {
  return { key: "rider", coordinate, element: <RiderDot />, label: t("route:map.position") };
}

function buildStopMarker({ stop, coordinate }, { planner, isStarted, canReorder }, t) {
  const isCurrent = isStarted && stop.number === 1;
  const isHighlighted = isCurrent || stop.isRequired;
  return {
    key: stop.id,
    appearanceKey: `${stop.number} ${isHighlighted}`,
    coordinate,
    element: <StopPin leg={stop.leg} number={stop.number} isHighlighted={isHighlighted} />,
    label: t("route:map.pin", { stop: describeStop(stop, t).label }),
    onPress: canReorder && !isCurrent ? () => planner.tapStop(stop.id) : undefined
  };
}
