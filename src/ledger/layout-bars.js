const MIN_BAR_HEIGHT = 3;

/**
 * Positions bars around a zero line in a chart of `chartHeight`, measured from its top. A positive
 * value ends on the line and a negative one starts on it. A zero or tiny value stays visible.
 */
export function layoutBars(values, chartHeight) {
  const highest = Math.max(0, ...values);
  const range = highest - Math.min(0, ...values);
  const scale = range > 0 ? chartHeight / range : 0;
  const baseline = range > 0 ? highest * scale : chartHeight;
  const bars = values.map((value) => {
    const height = Math.max(MIN_BAR_HEIGHT, Math.abs(value) * scale);
    return { top: value < 0 ? baseline : baseline - height, height };
  });
  return { baseline, bars };
}
