import buildings from "../../server/dev/buildings.json";

const STORE_NAMES = ["예시김밥", "예시치킨", "예시국밥", "예시분식", "예시피자", "예시커피"];
const DEFAULT_FEE = 4500;
// Neighboring buildings keep test routes short, and a street without a region unambiguous.
const orderBuildings = buildings.filter(
  ({ district, isUnderground }) => district === "강남구" && !isUnderground
);

export const BUILDINGS = buildings;

export function findBuilding(name) {
  const building = buildings.find((candidate) => candidate.name === name);
  if (!building) throw new Error(`No seed building has the name "${name}"`);
  return building;
}

/**
 * Returns test order number `orderIndex`. `pickup` and `delivery` are seed buildings.
 * @param {number} [orderIndex]
 * @param {object} [overrides] Any field of the result.
 */
export function createOrder(orderIndex = 0, overrides = {}) {
  const pickup = overrides.pickup ?? orderBuildings[(2 * orderIndex) % orderBuildings.length];
  return {
    code: `K${(orderIndex + 1000).toString(36).toUpperCase().padStart(3, "0")}`,
    storeName: `${STORE_NAMES[orderIndex % STORE_NAMES.length]} ${pickup.dong.slice(0, 2)}점`,
    fee: DEFAULT_FEE,
    pickup,
    delivery: orderBuildings[(2 * orderIndex + 1) % orderBuildings.length],
    unit: "3층 301호",
    doorCode: "0000",
    phoneNumber: "010-0000-0000",
    customerName: "홍길동",
    requestText: "문 앞에 놓아 주세요.",
    ...overrides
  };
}

function formatBuildingNumber(mainNumber, subNumber) {
  return subNumber ? `${mainNumber}-${subNumber}` : `${mainNumber}`;
}

/** "서울 강남구" */
export function formatRegion({ province, district }) {
  return `${province.replace(/(특별시|광역시|도)$/, "")} ${district}`;
}

/** "테헤란로 152" */
export function formatStreet({ road, mainNumber, subNumber }) {
  return `${road} ${formatBuildingNumber(mainNumber, subNumber)}`;
}

/** "서울 강남구 테헤란로 152" */
export function formatRoadAddress(building) {
  return `${formatRegion(building)} ${formatStreet(building)}`;
}

/** "서울 강남구 역삼동 737" */
export function formatLotAddress(building) {
  const lotNumber = formatBuildingNumber(building.lotMainNumber, building.lotSubNumber);
  return `${formatRegion(building)} ${building.dong} ${lotNumber}`;
}

export function sumFees(orders) {
  return orders.reduce((total, order) => total + order.fee, 0);
}
