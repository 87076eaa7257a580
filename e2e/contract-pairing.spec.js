import {
  createSubject,
  describeBothServers,
  expect,
  expectError,
  getPartner,
  issueCode,
  joinWithCode,
  test
} from "./support/contract-test";

const getWrongCode = (code) => String((Number(code) + 1) % 1e6).padStart(6, "0");

describeBothServers(() => {
  test("a code has six digits and lasts five minutes", async ({ api }) => {
    const phone = await api.signIn(createSubject());

    const { code, expiresAt } = (await phone.send("POST /pairing/code")).data;

    expect(code).toMatch(/^\d{6}$/);
    expect((Date.parse(expiresAt) - Date.now()) / 60_000).toBeCloseTo(5, 0);
  });

  test("joining gives each phone its partner's name, key and role", async ({ api }) => {
    const { delivery, nav } = await api.signInTwice();

    const { data } = await joinWithCode(nav, await issueCode(delivery));

    expect(data.partner).toEqual({ ...delivery.device, role: "delivery", isConnected: false });
    expect(await getPartner(delivery)).toEqual({ ...nav.device, role: "nav", isConnected: false });
  });

  test("a code works once", async ({ api }) => {
    const { delivery, nav } = await api.signInTwice();
    const code = await issueCode(delivery);
    await joinWithCode(nav, code);

    expectError(await joinWithCode(nav, code), 422, "invalid_code", { remainingAttemptCount: 4 });
  });

  test("a new code replaces the earlier one", async ({ api }) => {
    const { delivery, nav } = await api.signInTwice();
    const earlierCode = await issueCode(delivery);

    await issueCode(delivery);

    expect((await joinWithCode(nav, earlierCode)).status).toBe(422);
  });

  test("a phone cannot join its own code", async ({ api }) => {
    const phone = await api.signIn(createSubject());

    expect((await joinWithCode(phone, await issueCode(phone))).status).toBe(422);
  });

  test("another account's code is refused, counts as a try and stays valid", async ({ api }) => {
    const { delivery, nav } = await api.signInTwice();
    const stranger = await api.signIn(createSubject());
    const code = await issueCode(delivery);

    const response = await joinWithCode(stranger, code);

    expectError(response, 403, "different_account", { remainingAttemptCount: 4 });
    expect((await joinWithCode(nav, code)).status).toBe(200);
  });

  test("five wrong tries lock entry, also for the right code", async ({ api }) => {
    const { delivery, nav } = await api.signInTwice();
    const code = await issueCode(delivery);
    for (const remainingAttemptCount of [4, 3, 2, 1]) {
      const response = await joinWithCode(nav, getWrongCode(code));
      expectError(response, 422, "invalid_code", { remainingAttemptCount });
    }
    const lock = { remainingAttemptCount: 0, retryAfterSeconds: expect.closeTo(600, -2) };

    const fifthResponse = await joinWithCode(nav, getWrongCode(code));

    expectError(fifthResponse, 422, "invalid_code", lock);
    expectError(await joinWithCode(nav, code), 429, "pairing_locked", lock);
  });

  test("a malformed code is refused", async ({ api }) => {
    const phone = await api.signIn(createSubject());

    expectError(await joinWithCode(phone, "12345"), 400, "invalid_request");
  });

  test("pairing needs premium", async ({ api }) => {
    const phone = await api.signIn(createSubject("free"));

    expectError(await phone.send("POST /pairing/code"), 402, "premium_required");
    expectError(await joinWithCode(phone, "123456"), 402, "premium_required");
  });

  test("pairing again replaces the earlier partner, which is told", async ({ api }) => {
    const { delivery, nav } = await api.createPair();
    const { messages } = await nav.connect();
    const newNav = await api.signIn(delivery.subject);

    await joinWithCode(newNav, await issueCode(delivery));

    await expect.poll(() => messages.at(-1)).toEqual({ type: "pairing", partner: null });
    expect(await getPartner(delivery)).toMatchObject({ id: newNav.device.id });
  });

  test("unpairing is idempotent and applies to both phones", async ({ api }) => {
    const { delivery, nav } = await api.createPair();

    const responses = [await nav.send("DELETE /pairing"), await nav.send("DELETE /pairing")];

    expect(responses.map(({ status }) => status)).toEqual([204, 204]);
    expect([await getPartner(delivery), await getPartner(nav)]).toEqual([null, null]);
  });

  test("the socket reports a new partner and its presence", async ({ api }) => {
    const { delivery, nav } = await api.signInTwice();
    const { messages } = await delivery.connect();
    const expectPartner = (partner) =>
      expect.poll(() => messages.at(-1)).toMatchObject({ type: "pairing", partner });

    await joinWithCode(nav, await issueCode(delivery));
    await expectPartner({ name: nav.device.name, isConnected: false });
    const { socket } = await nav.connect();
    await expectPartner({ isConnected: true });
    socket.close();
    await expectPartner({ isConnected: false });
  });
});
