import { z } from "zod";

const addressPointSchema = z.object({
  mainNumber: z.number(),
  subNumber: z.number(),
  isUnderground: z.boolean(),
  isMountain: z.boolean(),
  lat: z.number(),
  lng: z.number()
});

const streetListSchema = z.object({
  streets: z.array(
    z.object({
      province: z.string(),
      district: z.string(),
      township: z.string().nullish(),
      addressPoints: z.array(addressPointSchema).min(1)
    })
  )
});

/**
 * Resolves to every address point of the streets that match `query`. The building number is no
 * part of the request.
 *
 * @param {import("axios").AxiosInstance} http
 * @param {import("@/api/schema").components["schemas"]["StreetQuery"]} query
 */
export async function fetchStreets(http, query) {
  const { type, street, province, district, approximateLocation } = query;
  const response = await http.post("/geocode/streets", {
    type,
    street,
    ...(province && { province }),
    ...(district && { district }),
    ...(approximateLocation && { approximateLocation })
  });
  return streetListSchema.parse(response.data).streets;
}
