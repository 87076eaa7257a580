import { BUILDINGS, formatStreet } from "../../dev/simulator/orders";

/** Text that delivery apps show beside an address, and that may be kept nowhere. */
export const PERSONAL_FIELDS = {
  unit: "77동 7307호",
  doorCode: "#7391종",
  phoneNumber: "010-7391-4286",
  customerName: "카나리아고객",
  requestText: "카나리아 요청사항",
  storeName: "카나리아분식"
};
export const CHAT_TEXT = "카나리아 채팅 메시지";
export const RIDER_POSITION = { lat: 37.496817, lng: 127.042139, accuracyMeters: 10 };

/** One building per road, so that a road name identifies its canary. */
function listDistinctBuildings() {
  const gangnamBuildings = BUILDINGS.filter(({ district }) => district === "강남구");
  const isDistinct = (building, index) =>
    !building.isUnderground &&
    gangnamBuildings.findIndex(({ road }) => road.slice(0, 2) === building.road.slice(0, 2)) ===
      index;
  return gangnamBuildings.filter(isDistinct);
}

const [rejectedBuilding, unconfirmedBuilding, ...jobBuildings] = listDistinctBuildings();

/** The delivery address of a rejected offer. */
export const REJECTED_BUILDING = rejectedBuilding;
/** An address that Scan highlights and the rider does not confirm. */
export const UNCONFIRMED_BUILDING = unconfirmedBuilding;
export const JOB_BUILDINGS = jobBuildings.slice(0, 4);

/** Each canary with the only channels in which it may appear. */
export const CANARIES = [
  ...[
    ...Object.values(PERSONAL_FIELDS),
    CHAT_TEXT,
    REJECTED_BUILDING.road,
    UNCONFIRMED_BUILDING.road,
    String(RIDER_POSITION.lat)
  ].map((text) => ({ text, allowedChannels: [] })),
  ...JOB_BUILDINGS.flatMap((building) => [
    { text: building.road, allowedChannels: ["storage", "guidanceUrls", "geocodingRequests"] },
    { text: formatStreet(building), allowedChannels: ["storage", "guidanceUrls"] },
    { text: String(building.lat), allowedChannels: ["storage", "guidanceUrls"] }
  ])
];
