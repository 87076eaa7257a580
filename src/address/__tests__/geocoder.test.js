import { millisecondsInDay } from "date-fns/constants";

import { parseAddress } from "@/address/parse-address";

import { startTestPhone } from "../../../dev/testing/start-test-phone";

const POINT = { lat: 37.500031, lng: 127.036509 };
const RIDER = { lat: 37.4812, lng: 127.0613 };

function createStreet(district, mainNumbers, point = POINT) {
  const addressPoints = mainNumbers.map((mainNumber) => ({
    mainNumber,
    subNumber: 0,
    isUnderground: false,
    isMountain: false,
    ...point
  }));
  return { province: "서울특별시", district, addressPoints };
}

/** Starts a phone whose server answers every street query with `server.respond()`. */
async function startGeocoder() {
  const server = { queries: [], respond: () => [createStreet("강남구", [152, 521])] };
  const post = async (path, query) => {
    server.queries.push(query);
    return { data: { streets: await server.respond() } };
  };
  const phone = await startTestPhone({ services: { http: { post } } });
  const { storage } = phone.runtime.services;

  async function geocode(text, near = null) {
    const result = await phone.runtime.geocoder.geocodeAddress(parseAddress(text), { near });
    await phone.advance();
    return result;
  }

  const listKeys = async () =>
    (await storage.getAllKeys()).filter((key) => key.startsWith("street:"));
  const skipDays = (dayCount) =>
    phone.clock.jumpTo(phone.clock.getTime() + dayCount * millisecondsInDay);
  return { phone, server, geocode, listKeys, skipDays };
}

describe("requests", () => {
  test("an address with a district sends neither its number nor the position", async () => {
    const { server, geocode } = await startGeocoder();
    const result = await geocode("서울특별시 강남구 테헤란로 152", RIDER);
    expect(result).toEqual({ ...POINT, province: "서울특별시", district: "강남구" });
    expect(server.queries).toEqual([
      { type: "road", street: "테헤란로", province: "서울", district: "강남구" }
    ]);
  });

  test("an address without a district sends the position rounded to 0.1 degree", async () => {
    const { server, geocode } = await startGeocoder();
    await geocode("테헤란로 152", RIDER);
    expect(server.queries).toEqual([
      { type: "road", street: "테헤란로", approximateLocation: { lat: 37.5, lng: 127.1 } }
    ]);
  });

  test("concurrent lookups on one street share a request", async () => {
    const { server, geocode } = await startGeocoder();
    await Promise.all([geocode("강남구 테헤란로 152"), geocode("강남구 테헤란로 521")]);
    expect(server.queries).toHaveLength(1);
  });

  test.each([
    ["fails", () => Promise.reject(new Error("Network Error"))],
    ["is malformed", () => "<html>"]
  ])("a response that %s rejects, and the next lookup asks again", async (_, respond) => {
    const { server, geocode } = await startGeocoder();
    const workingRespond = server.respond;
    server.respond = respond;
    await expect(geocode("강남구 테헤란로 152")).rejects.toThrow();
    server.respond = workingRespond;
    expect(await geocode("강남구 테헤란로 152")).toMatchObject(POINT);
  });

  test("an unknown street is unplaced and is not cached", async () => {
    const { server, geocode, listKeys } = await startGeocoder();
    server.respond = () => [];
    expect(await geocode("강남구 테헤란로 152")).toBeNull();
    expect(await listKeys()).toEqual([]);
  });
});

describe("cache", () => {
  test("another building of the street needs no request, also after a restart", async () => {
    const { phone, server, geocode } = await startGeocoder();
    await geocode("서울특별시 강남구 테헤란로 152");
    await phone.restart();
    expect(await geocode("서울 강남구 테헤란로 521")).toMatchObject(POINT);
    expect(server.queries).toHaveLength(1);
  });

  test("storage holds no street name", async () => {
    const { phone, geocode, listKeys } = await startGeocoder();
    await geocode("강남구 테헤란로 152");
    const [key] = await listKeys();
    expect(key + (await phone.runtime.services.storage.getItem(key))).not.toContain("테헤란");
  });

  test("a missing building is asked for again only when the street is a day old", async () => {
    const { server, geocode, listKeys, skipDays } = await startGeocoder();
    await geocode("강남구 테헤란로 152");
    server.respond = () => [createStreet("강남구", [152, 600])];
    expect(await geocode("강남구 테헤란로 600")).toBeNull();
    await skipDays(1);
    expect(await geocode("강남구 테헤란로 600")).toMatchObject(POINT);
    expect(await listKeys()).toHaveLength(1);
  });

  test("streets chosen by position are asked for again in another area", async () => {
    const { server, geocode } = await startGeocoder();
    const farStreet = createStreet("노원구", [5], { lat: 37.7, lng: 127.1 });
    server.respond = () => [createStreet("강남구", [5]), farStreet];
    await geocode("중앙로 5", RIDER);
    await geocode("중앙로 5", { lat: 37.5, lng: 127.03 });
    expect(server.queries).toHaveLength(1);
    await geocode("중앙로 5", { lat: 35.1, lng: 129 });
    expect(server.queries).toHaveLength(2);
  });

  test("a street is deleted before it is 90 days old", async () => {
    const { phone, geocode, listKeys, skipDays } = await startGeocoder();
    await geocode("강남구 테헤란로 152");
    await skipDays(88);
    await geocode("강남구 학동로 152");
    await skipDays(1);
    await phone.runtime.geocoder.deleteExpiredStreets();
    expect(await listKeys()).toHaveLength(1);
  });

  test("the oldest street is deleted when there are more than 500", async () => {
    const { phone, server, geocode } = await startGeocoder();
    for (let streetNumber = 1; streetNumber <= 501; streetNumber += 1) {
      await geocode(`강남구 테헤란로${streetNumber}길 152`);
      await phone.advance(1);
    }
    expect(await phone.runtime.geocoder.countCachedStreets()).toBe(500);
    await geocode("강남구 테헤란로2길 152");
    await geocode("강남구 테헤란로1길 152");
    expect(server.queries.slice(501).map((query) => query.street)).toEqual(["테헤란로1길"]);
  });

  test("large streets are kept up to 4 MB in total", async () => {
    const { phone, server, geocode } = await startGeocoder();
    const mainNumbers = Array.from({ length: 30_000 }, (_, index) => index + 1);
    server.respond = () => [createStreet("강남구", mainNumbers)];
    for (const dong of ["역삼동", "논현동", "삼성동", "대치동", "청담동"]) {
      await geocode(`강남구 ${dong} 1`);
    }
    expect(await phone.runtime.geocoder.countCachedStreets()).toBe(4);
  });
});

describe("deletion", () => {
  test("deleting all addresses empties storage and memory", async () => {
    const { phone, server, geocode, listKeys } = await startGeocoder();
    await geocode("강남구 테헤란로 152");
    await phone.perform(phone.runtime.deleteAllAddresses);
    expect(await listKeys()).toEqual([]);
    await geocode("강남구 테헤란로 152");
    expect(server.queries).toHaveLength(2);
  });

  test("a request in flight does not refill a deleted cache", async () => {
    const { phone, server, geocode, listKeys } = await startGeocoder();
    const streets = server.respond();
    server.respond = () => phone.clock.waitForDelay(5000).then(() => streets);
    const lookup = geocode("강남구 테헤란로 152");
    await phone.advance();
    await phone.perform(phone.runtime.deleteAllAddresses, 5000);
    await lookup;
    expect(await listKeys()).toEqual([]);
  });
});
