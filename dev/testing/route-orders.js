import { parseAddress } from "@/address/parse-address";

import { getPackageName } from "../simulator/apps/app-catalog";
import { findBuilding, formatRoadAddress } from "../simulator/orders";

function createRouteOrder(app, pickupName, deliveryName) {
  return { app, pickup: findBuilding(pickupName), delivery: findBuilding(deliveryName) };
}

export const ROUTE_ORDERS = [
  createRouteOrder("baemin", "강남차병원", "롯데백화점"),
  createRouteOrder("coupang", "포스코타워 역삼", "건설회관"),
  createRouteOrder("agency", "포스코센터", "강남구청")
];
const [first, second, third] = ROUTE_ORDERS;

/** The buildings of `ROUTE_ORDERS` as accepted, and as sorted from the simulator's position. */
export const ACCEPTED_ORDER = ROUTE_ORDERS.flatMap(({ pickup, delivery }) => [pickup, delivery]);
export const NEAREST_ORDER = [
  second.pickup,
  first.pickup,
  second.delivery,
  third.pickup,
  first.delivery,
  third.delivery
];
export const SHORTEST_ORDER = [
  second.pickup,
  first.pickup,
  first.delivery,
  third.pickup,
  third.delivery,
  second.delivery
];

/** An address that the geocoder does not have. */
export const UNKNOWN_BUILDING = { ...first.pickup, road: "선릉로", mainNumber: 428, subNumber: 0 };

/** The arguments of `jobs.addScannedAddress` that create a job for each order. */
export function listScans(orders) {
  return orders.flatMap((order) =>
    ["pickup", "delivery"]
      .filter((leg) => order[leg])
      .map((leg) => ({
        leg,
        address: parseAddress(formatRoadAddress(order[leg])),
        packageName: getPackageName(order.app)
      }))
  );
}
