import { createOffer } from "../../../dev/simulator/apps/delivery-app-state";
import { createOrder } from "../../../dev/simulator/orders";
import { disableTimers } from "../../../dev/testing/disable-timers";
import { listLaunches } from "../../../dev/testing/job-queries";
import {
  listPressedActions,
  startAutoAcceptPhone,
  TEST_ACCEPT_RULE
} from "../../../dev/testing/start-auto-accept-phone";

disableTimers();

const KAKAO_NAVI = "com.locnall.KimGiSa";

function listDecisions({ runtime }) {
  return runtime.autoAccept.decisionStore.getState().decisions;
}

describe.each(["baemin", "coupang"])("%s", (app) => {
  function showOffer(phone, options, durationMs = 5000) {
    return phone.perform(() => phone.simulator[app].showOffer(options), durationMs);
  }

  test("acceptance check 3: accepts an offer inside the range and opens guidance", async () => {
    const phone = await startAutoAcceptPhone();

    const [order] = await showOffer(phone, { fee: 4500 });

    expect(listPressedActions(phone)).toEqual(["acceptOffer"]);
    expect(listLaunches(phone)).toEqual([order.pickup]);
  });

  test("acceptance check 4: rejects an offer outside the range with auto-reject on", async () => {
    const phone = await startAutoAcceptPhone({ autoReject: true });

    await showOffer(phone, { fee: 2500 });

    expect(listPressedActions(phone)).toEqual(["rejectOffer"]);
    expect(listDecisions(phone)).toMatchObject([{ result: "rejected", feePosition: "belowMin" }]);
  });

  test("acceptance check 4: leaves that offer untouched with auto-reject off", async () => {
    const phone = await startAutoAcceptPhone();

    await showOffer(phone, { fee: 2500 }, 45_000);

    expect(phone.simulator.records.presses).toEqual([]);
    expect(listDecisions(phone)).toMatchObject([{ result: "ignored" }]);
  });

  test("lists a decision with its time, app, fee and reason only", async () => {
    const phone = await startAutoAcceptPhone();

    await showOffer(phone, { fee: 4500 });

    expect(listDecisions(phone)).toEqual([
      {
        time: expect.any(Number),
        app,
        fee: 4500,
        isBundle: false,
        result: "accepted",
        feePosition: "inRange"
      }
    ]);
  });

  test.each([
    { fee: 4000, expectedActions: ["acceptOffer"] },
    { fee: 3000, expectedActions: [] }
  ])("compares a bundle of 2 × $fee by its total", async ({ fee, expectedActions }) => {
    const phone = await startAutoAcceptPhone();

    await showOffer(phone, { orderCount: 2, fee });

    expect(listPressedActions(phone)).toEqual(expectedActions);
  });

  test("presses nothing and notifies once for each offer with an unreadable fee", async () => {
    const phone = await startAutoAcceptPhone({ singleMin: 0, autoReject: true });

    await showOffer(phone, { isFeeReadable: false }, 45_000);
    await showOffer(phone, { isFeeReadable: false }, 45_000);

    expect(phone.simulator.records.presses).toEqual([]);
    expect(phone.simulator.records.notifications).toHaveLength(2);
  });

  test("accepts without a notification when the fee is drawn late", async () => {
    const phone = await startAutoAcceptPhone();
    const deliveryApp = phone.simulator[app];
    await showOffer(phone, { isFeeReadable: false }, 700);

    const offer = { ...deliveryApp.getState().offer, isFeeReadable: true };
    await phone.perform(() => deliveryApp.update({ offer }), 5000);

    expect(listPressedActions(phone)).toEqual(["acceptOffer"]);
    expect(phone.simulator.records.notifications).toEqual([]);
  });

  test("evaluates again when the offer is replaced before the press", async () => {
    const phone = await startAutoAcceptPhone({ autoReject: true });
    phone.simulator.hooks.beforePress = () => {
      phone.simulator.hooks.beforePress = null;
      phone.simulator[app].update({ offer: createOffer([createOrder(0, { fee: 2500 })]) });
    };

    await showOffer(phone, { fee: 4500 });

    expect(phone.simulator.records.presses).toMatchObject([
      { result: "stale" },
      { result: "pressed", actionType: "rejectOffer" }
    ]);
  });

  test("presses once through a countdown and reports that it had no effect", async () => {
    const phone = await startAutoAcceptPhone({}, { state: { arePressesIgnored: true } });

    await showOffer(phone, { fee: 4500 }, 39_000);

    expect(phone.simulator.records.presses).toHaveLength(1);
    expect(listDecisions(phone)).toMatchObject([{ result: "noEffect" }]);
    expect(phone.simulator.records.notifications).toHaveLength(1);
  });

  test("does not press an offer again after a restart", async () => {
    const phone = await startAutoAcceptPhone({}, { state: { arePressesIgnored: true } });
    await showOffer(phone, { fee: 4500 });

    await phone.restart();
    await phone.advance(5000);

    expect(phone.simulator.records.presses).toHaveLength(1);
  });

  test("presses for a second offer that is identical to the first", async () => {
    const phone = await startAutoAcceptPhone({ autoReject: true });
    const [order] = await showOffer(phone, { fee: 2500 }, 1000);

    await showOffer(phone, order);

    expect(listPressedActions(phone)).toEqual(["rejectOffer", "rejectOffer"]);
  });

  test("opens a banner and accepts its offer", async () => {
    const phone = await startAutoAcceptPhone();

    await showOffer(phone, { isBanner: true });

    expect(listPressedActions(phone)).toEqual(["openOffer", "acceptOffer"]);
  });

  test("reports a banner that does not open", async () => {
    const phone = await startAutoAcceptPhone({}, { state: { arePressesIgnored: true } });

    await showOffer(phone, { isBanner: true }, 30_000);

    expect(phone.simulator.records.presses).toHaveLength(1);
    expect(listDecisions(phone)).toMatchObject([{ result: "notOpened" }]);
  });

  test("accepts an offer behind the navigation app, then guidance returns", async () => {
    const phone = await startAutoAcceptPhone();
    await phone.perform(() => phone.simulator.baemin.assignJob());

    await showOffer(phone, { isInBackground: true, isBanner: true });

    expect(listPressedActions(phone)).toEqual(["openOffer", "acceptOffer"]);
    expect(phone.simulator.getState().foregroundPackage).toBe(KAKAO_NAVI);
    expect(listLaunches(phone)).toHaveLength(1);
  });

  test.each([
    [
      "the master switch is off",
      ({ runtime }) => runtime.settings.updateSettings({ isAssistantEnabled: false })
    ],
    ["accessibility is revoked", ({ simulator }) => simulator.setState({ accessibility: "off" })],
    ["the rider has signed out", ({ runtime }) => runtime.account.signOut()],
    ["its rule is off", ({ runtime }) => runtime.autoAccept.disableRules([app])]
  ])("presses nothing when %s", async (_, changePhone) => {
    const phone = await startAutoAcceptPhone();
    await phone.perform(() => changePhone(phone));

    await showOffer(phone, { fee: 4500 });

    expect(phone.simulator.records.presses).toEqual([]);
  });
});

test("presses nothing after premium has lapsed", async () => {
  const phone = await startAutoAcceptPhone();
  const { expiresAt } = phone.runtime.account.store.getState().entitlement;
  phone.simulator.setState({ billingMode: "expired" });
  await phone.clock.jumpTo(new Date(expiresAt).getTime() + 1000);

  await phone.perform(() => phone.simulator.baemin.showOffer({ fee: 4500 }), 5000);

  expect(phone.simulator.records.presses).toEqual([]);
});

test("handles simultaneous offers each in its own app, by that app's rule", async () => {
  const phone = await startAutoAcceptPhone();
  const coupangRule = { ...TEST_ACCEPT_RULE, singleMin: 5000, autoReject: true };
  await phone.runtime.autoAccept.saveRules({ baemin: TEST_ACCEPT_RULE, coupang: coupangRule });

  const [order] = await phone.perform(() => {
    phone.simulator.coupang.showOffer({ fee: 4500, isInBackground: true });
    return phone.simulator.baemin.showOffer({ fee: 4500, isInBackground: true });
  }, 15_000);

  expect(phone.simulator.records.presses).toMatchObject([
    { packageName: "com.coupang.mobile.eats.courier", actionType: "rejectOffer" },
    { packageName: "com.woowahan.bros", actionType: "acceptOffer" }
  ]);
  expect(listLaunches(phone)).toEqual([order.pickup]);
});

test("presses nothing in Insung Quick", async () => {
  const phone = await startAutoAcceptPhone();

  await phone.perform(() => phone.simulator.insung.showOffer({ fee: 4500 }), 5000);

  expect(phone.simulator.records.presses).toEqual([]);
});

test("refuses to store a reversed range", async () => {
  const phone = await startAutoAcceptPhone();
  const rule = { ...TEST_ACCEPT_RULE, singleMin: 7000, singleMax: 5000 };

  expect(() => phone.runtime.autoAccept.saveRules({ baemin: rule, coupang: rule })).toThrow();
});
