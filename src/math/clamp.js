/** Limits `value` to the inclusive range. When `min` is above `max`, the result is `min`. */
export function clamp(value, min, max) {
  return Math.max(min, Math.min(value, max));
}
