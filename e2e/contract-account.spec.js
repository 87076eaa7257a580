import {
  createDevice,
  createSubject,
  describeBothServers,
  expect,
  expectError,
  getPartner,
  test
} from "./support/contract-test";

const SESSION_ROUTES = [
  "POST /auth/session",
  "DELETE /auth/session",
  "DELETE /account",
  "GET /entitlement",
  "GET /pairing",
  "DELETE /pairing",
  "POST /pairing/code",
  "GET /relay/jobs"
];

describeBothServers(() => {
  test("the health check answers", async ({ api }) => {
    expect(await api.send("GET /healthz")).toEqual({ status: 200, data: { status: "ok" } });
  });

  test("a street is returned with its address points, without sign-in", async ({ api }) => {
    const body = { type: "road", street: "테헤란로", province: "서울", district: "강남구" };

    const { streets } = (await api.send("POST /geocode/streets", { body })).data;

    expect(streets).toMatchObject([{ province: "서울특별시", district: "강남구" }]);
    expect(streets[0].addressPoints).toContainEqual({
      mainNumber: 152,
      subNumber: 0,
      isUnderground: false,
      isMountain: false,
      lat: expect.closeTo(37.49981, 5),
      lng: expect.closeTo(127.036629, 5)
    });
  });

  test("an unknown street gives an empty list", async ({ api }) => {
    const body = { type: "road", street: "없는로" };

    expect((await api.send("POST /geocode/streets", { body })).data).toEqual({ streets: [] });
  });

  test("a street query with a building number is refused", async ({ api }) => {
    const body = { type: "road", street: "테헤란로", mainNumber: 152 };

    expectError(await api.send("POST /geocode/streets", { body }), 400, "invalid_request");
  });

  test("two devices of one login share an account", async ({ api }) => {
    const { delivery, nav } = await api.signInTwice();
    const stranger = await api.signIn(createSubject());

    expect(nav.accountId).toBe(delivery.accountId);
    expect(stranger.accountId).not.toBe(delivery.accountId);
  });

  test("an invalid ID token is refused", async ({ api }) => {
    const body = { idToken: "invalid", device: createDevice() };

    expectError(await api.send("POST /auth/google", { body }), 401, "invalid_id_token");
  });

  test("a malformed public key is refused", async ({ api }) => {
    const device = { ...createDevice(), publicKey: "AAAA" };
    const body = { idToken: `dev:${createSubject()}`, device };

    expectError(await api.send("POST /auth/google", { body }), 400, "invalid_request");
  });

  test("routes refuse a missing or invalid session token", async ({ api }) => {
    for (const route of SESSION_ROUTES) {
      expectError(await api.send(route), 401, "unauthorized");
      expectError(await api.send(route, { token: "invalid" }), 401, "unauthorized");
    }
  });

  test("the entitlement has an expiry only for a premium account", async ({ api }) => {
    const premiumPhone = await api.signIn(createSubject());
    const freePhone = await api.signIn(createSubject("free"));

    const { premium, expiresAt } = (await premiumPhone.send("GET /entitlement")).data;

    expect([premium, Date.parse(expiresAt) > Date.now()]).toEqual([true, true]);
    expect((await freePhone.send("GET /entitlement")).data).toEqual({
      premium: false,
      expiresAt: null
    });
  });

  test("after a renewal both tokens are valid", async ({ api }) => {
    const phone = await api.signIn(createSubject());

    const renewal = await phone.send("POST /auth/session");

    for (const token of [phone.token, renewal.data.token]) {
      expect((await api.send("GET /entitlement", { token })).status).toBe(200);
    }
  });

  test("signing in again revokes the earlier token and keeps the pairing", async ({ api }) => {
    const { delivery, nav } = await api.createPair();

    const returningPhone = await api.signIn(delivery.subject, delivery.device);

    expectError(await delivery.send("GET /pairing"), 401, "unauthorized");
    expect(await getPartner(returningPhone)).toMatchObject({ id: nav.device.id });
  });

  test("signing in with a new key ends the pairing", async ({ api }) => {
    const { delivery, nav } = await api.createPair();

    await api.signIn(delivery.subject, { ...createDevice(), id: delivery.device.id });

    expect(await getPartner(nav)).toBeNull();
  });

  test("sign-out revokes the token, closes the socket and unpairs", async ({ api }) => {
    const { delivery, nav } = await api.createPair();
    const connection = await delivery.connect();

    expect((await delivery.send("DELETE /auth/session")).status).toBe(204);

    await expect.poll(() => connection.closeCode).toBe(4401);
    expectError(await delivery.send("GET /entitlement"), 401, "unauthorized");
    expect(await getPartner(nav)).toBeNull();
  });

  test("account deletion revokes every device", async ({ api }) => {
    const { delivery, nav } = await api.createPair();
    const connection = await nav.connect();

    expect((await delivery.send("DELETE /account")).status).toBe(204);

    await expect.poll(() => connection.closeCode).toBe(4401);
    expectError(await nav.send("GET /entitlement"), 401, "unauthorized");
  });
});
