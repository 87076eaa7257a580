import { packStreet } from "@/address/packed-street";
import { parseAddress } from "@/address/parse-address";
import { resolveBuilding } from "@/address/resolve-building";

const RIDER = { lat: 37, lng: 127 };
const KILOMETERS_PER_DEGREE = 111.2;

/** `distancesByNumber` maps each building number to its kilometers north of the rider. */
function createStreet(district, distancesByNumber, township) {
  const addressPoints = Object.entries(distancesByNumber).map(([mainNumber, kilometers]) => ({
    mainNumber: Number(mainNumber),
    subNumber: 0,
    lat: RIDER.lat + kilometers / KILOMETERS_PER_DEGREE,
    lng: RIDER.lng
  }));
  return packStreet({ province: "경기도", district, township, addressPoints });
}

function resolveDistrict(text, streets, near = RIDER) {
  return resolveBuilding(parseAddress(text), streets, near)?.district ?? null;
}

test("a street whose name is unique resolves at any distance, and without a position", () => {
  const streets = [createStreet("A", { 5: 200 })];
  expect(resolveDistrict("중앙로 5", streets)).toBe("A");
  expect(resolveDistrict("중앙로 5", streets, null)).toBe("A");
});

test.each(["중앙로 6", "중앙로 5-1", "중앙로 지하 5", "중앙로 1"])(
  "%s does not resolve to a neighboring number",
  (text) => {
    expect(resolveDistrict(text, [createStreet("A", { 5: 1, 15: 1 })])).toBeNull();
  }
);

test.each([
  [3, 7, "A"],
  [3, 5, null],
  [19, 45, "A"],
  [21, 90, null]
])("of two buildings %d km and %d km away, the choice is %p", (nearKm, farKm, expected) => {
  const streets = [createStreet("B", { 5: -farKm }), createStreet("A", { 5: nearKm })];
  expect(resolveDistrict("중앙로 5", streets)).toBe(expected);
});

test("two separate streets do not resolve without a position", () => {
  const streets = [createStreet("A", { 5: 1 }), createStreet("B", { 7: 90 })];
  expect(resolveDistrict("중앙로 5", streets, null)).toBeNull();
});

test("a far street is not chosen because the near one lacks the number", () => {
  const streets = [createStreet("A", { 1: 1 }), createStreet("B", { 5: 15 })];
  expect(resolveDistrict("중앙로 5", streets)).toBeNull();
});

test("a road that runs through three districts resolves by its number", () => {
  const streets = [
    createStreet("A", { 1: 0, 300: 3 }),
    createStreet("B", { 320: 3.2, 700: 7 }),
    createStreet("C", { 720: 7.2, 900: 9 })
  ];
  expect(resolveDistrict("남부순환로 900", streets)).toBe("C");
  expect(resolveDistrict("남부순환로 900", streets, null)).toBe("C");
});

test("neighboring dongs of one name are separate", () => {
  const streets = [createStreet("A", { 1: 1 }), createStreet("B", { 5: 1.5 })];
  expect(resolveDistrict("신사동 5", streets)).toBeNull();
});

test("the township chooses between two villages, wherever the rider is", () => {
  const streets = [createStreet("A", { 5: 0 }, "강상면"), createStreet("A", { 5: 30 }, "강하면")];
  const { lat } = resolveBuilding(parseAddress("양평군 강하면 신촌리 5"), streets, RIDER);
  expect(lat).toBeCloseTo(37.27, 2);
});
