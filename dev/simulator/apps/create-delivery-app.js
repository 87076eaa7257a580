import { getPlatformDay } from "@/delivery-apps/income-dates";

import { createOrder } from "../orders";
import { formatCoupangOfferSummary } from "../screens/build-coupang-screen";
import { createOffer, reduceDeliveryApp } from "./delivery-app-state";

const COUNTDOWN_INTERVAL_MS = 1000;
const OUTCOME_DURATION_MS = 400;
const INCOME_LOADING_DURATION_MS = 400;
const INCOME_DAY_COUNT = 7;

function formatOfferNotification(app, offer) {
  return app === "coupang"
    ? formatCoupangOfferSummary(offer)
    : `신규배달 ${offer.orders.length}건을 수락해주세요`;
}

export function createIncomeRows(time) {
  return Array.from({ length: INCOME_DAY_COUNT }, (_, dayOffset) => {
    const orderCount = 17 + ((dayOffset * 5) % 12);
    const date = getPlatformDay(time, dayOffset);
    return { date, orderCount, amount: orderCount * 3700 };
  });
}

/** The controls of the test delivery app `app`: what its platform and its rider can do. */
export function createDeliveryApp(app, { store, clock, openApp, postNotification }) {
  let offerTimerId = 0;

  function getState() {
    return store.getState().deliveryApps[app];
  }

  function dispatch(action) {
    const previous = getState();
    const state = reduceDeliveryApp(previous, action);
    store.setState(({ deliveryApps }) => ({ deliveryApps: { ...deliveryApps, [app]: state } }));
    if (["orders", "outcome"].some((key) => state.offer?.[key] !== previous.offer?.[key])) {
      runOfferTimer();
    }
    if (state.page === "income" && previous.page !== "income") loadIncome();
  }

  function update(changes) {
    dispatch({ type: "update", changes });
  }

  /** Counts the offer down, and closes it shortly after its outcome. Replaces the last timer. */
  async function runOfferTimer() {
    const timerId = ++offerTimerId;
    while (getState().offer && timerId === offerTimerId) {
      const { outcome } = getState().offer;
      await clock.waitForDelay(outcome ? OUTCOME_DURATION_MS : COUNTDOWN_INTERVAL_MS);
      if (timerId === offerTimerId) dispatch({ type: outcome ? "closeOffer" : "countDown" });
    }
  }

  async function loadIncome() {
    update({ isIncomeLoading: true });
    await clock.waitForDelay(INCOME_LOADING_DURATION_MS);
    update({ isIncomeLoading: false });
  }

  function createOrders({ orders, orderCount = 1, ...overrides }) {
    const orderOverrides = orders ?? Array(orderCount).fill(overrides);
    const { nextOrderIndex } = store.getState();
    store.setState({ nextOrderIndex: nextOrderIndex + orderOverrides.length });
    return orderOverrides.map((fields, index) => createOrder(nextOrderIndex + index, fields));
  }

  /**
   * Shows an offer and returns its orders. Other options override the fields of each order.
   * @param {object} [options]
   * @param {object[]} [options.orders] Overrides for each order of a bundle.
   * @param {number} [options.orderCount]
   * @param {boolean} [options.isBanner]
   * @param {boolean} [options.isFeeReadable]
   * @param {boolean} [options.isInBackground] Posts a notification and leaves the app behind.
   * @param {number} [options.secondsLeft]
   */
  function showOffer({
    isBanner = false,
    isFeeReadable = true,
    isInBackground = false,
    secondsLeft = 40,
    ...orderOptions
  } = {}) {
    const offer = createOffer(createOrders(orderOptions), { isBanner, isFeeReadable, secondsLeft });
    // An offer that was just accepted still becomes a job.
    if (getState().offer?.outcome) dispatch({ type: "closeOffer" });
    update({ offer, page: "main" });
    if (isInBackground) postNotification(app, formatOfferNotification(app, offer));
    else openApp(app);
    return offer.orders;
  }

  /** Starts a job whose offer was never on screen, and returns its order. */
  function assignJob({ leg = "pickup", ...overrides } = {}) {
    const [order] = createOrders(overrides);
    update({ jobs: [{ ...order, leg, hasArrived: false }, ...getState().jobs], page: "main" });
    openApp(app);
    return order;
  }

  /** The rider brings the app forward before acting in it. */
  function performInApp(action) {
    dispatch(action);
    openApp(app);
  }

  runOfferTimer();

  return {
    getState,
    dispatch,
    update,
    showOffer,
    assignJob,
    acceptOffer: () => performInApp({ type: "acceptOffer" }),
    rejectOffer: () => performInApp({ type: "rejectOffer" }),
    completePickup: () => performInApp({ type: "completePickup" }),
    completeDelivery: () => performInApp({ type: "completeDelivery" }),
    cancelJob: () => performInApp({ type: "cancelJob" }),
    selectJob: (code) => performInApp({ type: "selectJob", code }),
    showPage: (page) => performInApp({ type: "showPage", page }),
    showIncomePage: (pageIndex = 0) => performInApp({ type: "showIncomePage", pageIndex })
  };
}
