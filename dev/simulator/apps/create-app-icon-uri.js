import { CATALOG_PACKAGES, getAppLabel } from "./app-catalog";

const HUE_STEP = 67;

/** A launcher icon for a test app: the first letter of its label on a colored tile. */
export function createAppIconUri(packageName) {
  const hue = (CATALOG_PACKAGES.indexOf(packageName) * HUE_STEP) % 360;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="48" height="48" viewBox="0 0 48 48">
    <rect width="48" height="48" rx="14" fill="hsl(${hue}, 62%, 42%)" />
    <text x="24" y="32" text-anchor="middle" font-family="sans-serif" font-size="23"
      font-weight="700" fill="white">${getAppLabel(packageName)[0]}</text>
  </svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}
