import * as fc from "fast-check";

import { layoutStickers, snapToEdge, STICKER_SIZE } from "@/overlays/stickers/sticker-layout";

import { DEFAULT_DISPLAY } from "../../../../dev/simulator/screens/layout-screen";
import { areOverlapping } from "../../../../dev/testing/overlay-queries";

const DISPLAYS = [
  DEFAULT_DISPLAY,
  { ...DEFAULT_DISPLAY, width: 320, height: 568, bottomInset: 48 },
  { ...DEFAULT_DISPLAY, width: 640, height: 320, leftInset: 32, rightInset: 48, bottomInset: 0 },
  { ...DEFAULT_DISPLAY, width: 411.43, height: 914.29, topInset: 51.81 }
];

const anchorArbitrary = fc.record({
  edge: fc.constantFrom("left", "right"),
  fraction: fc.double({ min: 0, max: 1, noNaN: true })
});

function layoutAnchors(anchors, metrics = DEFAULT_DISPLAY) {
  const stickers = anchors.map((anchor, index) => ({ id: String(index), anchor }));
  const size = { width: STICKER_SIZE, height: STICKER_SIZE };
  return layoutStickers(stickers, metrics).map((position) => ({ ...position, ...size }));
}

function checkEveryLayout(checkLayout) {
  const anchorsArbitrary = fc.array(fc.option(anchorArbitrary), { maxLength: 16, size: "max" });
  fc.assert(
    fc.property(anchorsArbitrary, fc.constantFrom(...DISPLAYS), (anchors, metrics) =>
      checkLayout(layoutAnchors(anchors, metrics), metrics)
    ),
    { numRuns: 500 }
  );
}

test("no two stickers overlap", () => {
  checkEveryLayout((stickers) => {
    const overlapping = stickers.filter((first) =>
      stickers.some((second) => first !== second && areOverlapping(first, second))
    );
    expect(overlapping).toEqual([]);
  });
});

test("every sticker is clear of the system bars", () => {
  checkEveryLayout((stickers, { width, height, leftInset, topInset, rightInset, bottomInset }) => {
    const isOutside = ({ x, y }) =>
      x < leftInset ||
      y < topInset ||
      x + STICKER_SIZE > width - rightInset ||
      y + STICKER_SIZE > height - bottomInset;
    expect(stickers.filter(isOutside)).toEqual([]);
  });
});

test("by default the stickers form a column on the right, in order", () => {
  expect(layoutAnchors([null, null, null])).toMatchObject([
    { x: 326, y: 174 },
    { x: 326, y: 238 },
    { x: 326, y: 302 }
  ]);
});

test.each(DISPLAYS)("six default stickers leave the bottom free at $width x $height", (metrics) => {
  const bottoms = layoutAnchors(Array(6).fill(null), metrics).map(({ y }) => y + STICKER_SIZE);

  expect(Math.max(...bottoms)).toBeLessThanOrEqual(metrics.height - metrics.bottomInset - 100);
});

test("moving one sticker away leaves the others where they were", () => {
  const [first, , third] = layoutAnchors([null, null, null]);

  expect(layoutAnchors([null, { edge: "left", fraction: 0.5 }, null])).toMatchObject([
    first,
    { x: 8 },
    third
  ]);
});

test.each([
  [
    { x: 166, y: -300 },
    { edge: "left", fraction: 0 }
  ],
  [
    { x: 168, y: 5000 },
    { edge: "right", fraction: 1 }
  ]
])("a drop at %j snaps to %j", (position, expectedAnchor) => {
  expect(snapToEdge(position, DEFAULT_DISPLAY)).toEqual(expectedAnchor);
});
