export const DELIVERY_APP_PACKAGES = {
  baemin: "com.woowahan.bros",
  coupang: "com.coupang.mobile.eats.courier",
  insung: "insung.split.quick"
};

export const DELIVERY_APP_IDS = Object.keys(DELIVERY_APP_PACKAGES);

/** Returns the ID of the delivery app with `packageName`, or null. */
export function findDeliveryApp(packageName) {
  return DELIVERY_APP_IDS.find((app) => DELIVERY_APP_PACKAGES[app] === packageName) ?? null;
}
