/** The Google Play page of the app with `packageName`. */
export function buildStorePageUrl(packageName) {
  return `https://play.google.com/store/apps/details?id=${packageName}`;
}
