import * as fc from "fast-check";

import { calculateDistanceMeters } from "@/geo/calculate-distance";
import {
  calculateScale,
  fitCamera,
  MAX_ZOOM,
  moveCamera,
  projectToViewport,
  projectToWorld
} from "@/route/map-projection";
import { PIN_SPACING, spreadPins } from "@/route/spread-pins";

const PROPERTY_OPTIONS = { seed: 20261014 };
const VIEWPORT = { width: 390, height: 420 };
const PADDING = { top: 120, bottom: 50, horizontal: 50 };
const CAMERA = { center: { lat: 37.5, lng: 127.03 }, zoom: 14 };

const coordinates = fc
  .tuple(fc.nat(40), fc.nat(40))
  .map(([row, column]) => ({ lat: 37.48 + row / 1000, lng: 127.01 + column / 1000 }));
const coordinateLists = fc.array(coordinates, { minLength: 1, maxLength: 20, size: "max" });

function measureLength(first, second, zoom) {
  const [from, to] = [first, second].map((coordinate) => projectToWorld(coordinate, zoom));
  return Math.hypot(from.x - to.x, from.y - to.y);
}

test("north is up and east is right", () => {
  const point = projectToViewport({ lat: 37.501, lng: 127.031 }, CAMERA, VIEWPORT);

  expect(point.x).toBeGreaterThan(VIEWPORT.width / 2);
  expect(point.y).toBeLessThan(VIEWPORT.height / 2);
});

test("the scale bar measures distances in every direction to within 0.1%", () => {
  const scale = calculateScale(CAMERA, 100);
  fc.assert(
    fc.property(coordinates, coordinates, (first, second) => {
      const meters = calculateDistanceMeters(first, second);
      const mapMeters = (measureLength(first, second, CAMERA.zoom) * scale.meters) / scale.length;

      expect(Math.abs(mapMeters - meters)).toBeLessThanOrEqual(meters / 1000);
    }),
    PROPERTY_OPTIONS
  );
});

test.each([
  [16, 100],
  [15, 200],
  [14, 500],
  [13, 1000]
])("at zoom %i the scale bar is %i m", (zoom, expectedMeters) => {
  expect(calculateScale({ ...CAMERA, zoom }, 100).meters).toBe(expectedMeters);
});

test("a fitted camera shows every coordinate inside the padding", () => {
  fc.assert(
    fc.property(coordinateLists, fc.boolean(), (list, hasFocus) => {
      const camera = fitCamera(list, VIEWPORT, PADDING, hasFocus ? list[0] : undefined);

      for (const { x, y } of list.map((item) => projectToViewport(item, camera, VIEWPORT))) {
        expect(Math.round(x)).toBeGreaterThanOrEqual(PADDING.horizontal);
        expect(Math.round(x)).toBeLessThanOrEqual(VIEWPORT.width - PADDING.horizontal);
        expect(Math.round(y)).toBeGreaterThanOrEqual(PADDING.top);
        expect(Math.round(y)).toBeLessThanOrEqual(VIEWPORT.height - PADDING.bottom);
      }
    }),
    PROPERTY_OPTIONS
  );
});

test("a fitted camera centers its focus in the padded area", () => {
  const list = [CAMERA.center, { lat: 37.52, lng: 127.06 }];

  const point = projectToViewport(list[0], fitCamera(list, VIEWPORT, PADDING, list[0]), VIEWPORT);

  expect(point).toEqual({ x: expect.closeTo(195), y: expect.closeTo(245) });
});

test("a drag moves the content with the finger", () => {
  const camera = moveCamera(CAMERA, { x: 30, y: -20 });

  expect(projectToViewport(CAMERA.center, camera, VIEWPORT)).toEqual({
    x: expect.closeTo(225),
    y: expect.closeTo(190)
  });
});

test("a pinch zooms up to the limit", () => {
  expect(moveCamera(CAMERA, { scale: 2 }).zoom).toBe(15);
  expect(moveCamera(CAMERA, { scale: 1000 }).zoom).toBe(MAX_ZOOM);
});

describe("spreadPins", () => {
  test("no two pins overlap", () => {
    fc.assert(
      fc.property(coordinateLists, fc.integer({ min: 8, max: 18 }), (list, zoom) => {
        const pins = spreadPins([...list, list[0]], zoom, null);
        const lengths = pins.flatMap((pin, index) =>
          pins.slice(index + 1).map((other) => measureLength(pin, other, zoom))
        );

        expect(Math.min(...lengths)).toBeGreaterThan(PIN_SPACING - 0.01);
      }),
      PROPERTY_OPTIONS
    );
  });

  test("pins that are apart keep their true positions", () => {
    const list = [CAMERA.center, { lat: 37.51, lng: 127.03 }];

    expect(spreadPins(list, 14, null)).toEqual(list);
  });

  test("pins at one building gather around it", () => {
    const pins = spreadPins(Array(5).fill(CAMERA.center), 14, null);
    const lengths = pins.map((pin) => measureLength(pin, CAMERA.center, 14));

    expect(lengths.map(Math.round)).toEqual([0, 45, 45, 45, 45]);
  });

  test("a pin does not cover the rider", () => {
    const [pin] = spreadPins([CAMERA.center], 14, CAMERA.center);

    expect(measureLength(pin, CAMERA.center, 14)).toBeGreaterThan(30);
  });
});
