import { z } from "zod";

import { areRegionsCompatible } from "@/address/address";

import buildings from "../../server/dev/buildings.json";
import { parseRequest } from "./http-error";

const requestSchema = z.strictObject({
  type: z.enum(["road", "lot"]),
  street: z.string().min(1),
  province: z.string().nullish(),
  district: z.string().nullish(),
  approximateLocation: z.strictObject({ lat: z.number(), lng: z.number() }).nullish()
});

function toAddressPoint(building, type) {
  return {
    mainNumber: type === "road" ? building.mainNumber : building.lotMainNumber,
    subNumber: type === "road" ? building.subNumber : building.lotSubNumber,
    isUnderground: type === "road" && Boolean(building.isUnderground),
    isMountain: type === "lot" && Boolean(building.isMountain),
    lat: building.lat,
    lng: building.lng
  };
}

function findStreets({ body }) {
  const { type, street, province, district } = parseRequest(requestSchema, body);
  const streetsByRegion = new Map();
  for (const building of buildings) {
    const isMatch =
      (type === "road" ? building.road : building.dong) === street &&
      areRegionsCompatible(building, { province, district });
    if (!isMatch) continue;
    const region = `${building.province} ${building.district}`;
    const addressPoints = streetsByRegion.get(region)?.addressPoints ?? [];
    streetsByRegion.set(region, {
      province: building.province,
      district: building.district,
      street,
      addressPoints: [...addressPoints, toAddressPoint(building, type)]
    });
  }
  return { streets: [...streetsByRegion.values()] };
}

export const geocodeRoutes = { "POST /geocode/streets": findStreets };
