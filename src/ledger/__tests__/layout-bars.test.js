import { layoutBars } from "@/ledger/layout-bars";

test("draws a loss below the zero line, on the scale of the gains", () => {
  expect(layoutBars([300, -100], 100)).toEqual({
    baseline: 75,
    bars: [
      { top: 0, height: 75 },
      { top: 75, height: 25 }
    ]
  });
});

test("puts the zero line at the top when every month is a loss", () => {
  expect(layoutBars([-50, -100], 100).baseline).toBe(0);
});

test("puts the zero line at the bottom when every value is zero", () => {
  expect(layoutBars([0], 100)).toEqual({ baseline: 100, bars: [{ top: 97, height: 3 }] });
});
