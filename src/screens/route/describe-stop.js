import { formatStreetAddress } from "@/address/address";
import { hasCoordinates } from "@/geo/calculate-distance";
import { joinDetails } from "@/i18n/join-details";

export function isUnplaced(stop) {
  return stop.address !== null && !hasCoordinates(stop);
}

/** The texts of a stop from `useRoute`. `label` is for TalkBack. */
export function describeStop(stop, t) {
  const title = stop.address ? formatStreetAddress(stop.address) : t("route:stop.pending");
  const subtitle = joinDetails(
    isUnplaced(stop) && t("route:stop.unplaced"),
    t(`common:leg.${stop.leg}`),
    t(`common:deliveryAppShort.${stop.sourceApp}`)
  );
  const number = stop.number
    ? t("route:stop.number", { number: stop.number })
    : t("route:stop.unordered");
  return { title, subtitle, label: `${number}, ${title}, ${subtitle}` };
}
