/**
 * The state of one test delivery app.
 *
 * - `offer`: null or `{ orders, secondsLeft, isBanner, isFeeReadable, outcome }`, where `outcome`
 *   is null, "accepted" or "rejected".
 * - `jobs`: accepted orders, the one on screen first, each with a `leg` and `hasArrived`.
 * - `page`: "main", "completed", "cancelled", "income", "chat", "stopDialog", "pickupAddress" or
 *   "deliveryAddress".
 * - `incomeRows`: `{ date: "yyyy-MM-dd", orderCount, amount }`, newest first.
 */
export const INITIAL_DELIVERY_APP_STATE = {
  isDispatchOn: true,
  offer: null,
  jobs: [],
  page: "main",
  finishedOrder: null,
  isLayoutBroken: false,
  isDispatchControlHidden: false,
  incomeRows: [],
  incomePageIndex: 0,
  isIncomeLoading: false,
  chatText: "픽업지 서울 중구 세종대로 110 에 도착했는데 문이 닫혀 있어요"
};

export function createOffer(orders, options) {
  return {
    orders,
    secondsLeft: 40,
    isBanner: false,
    isFeeReadable: true,
    outcome: null,
    ...options
  };
}

function updateOffer(state, changes) {
  return state.offer && !state.offer.outcome ? { offer: { ...state.offer, ...changes } } : {};
}

function updateCurrentJob({ jobs: [job, ...otherJobs] }, changes) {
  return job ? { jobs: [{ ...job, ...changes }, ...otherJobs] } : {};
}

function finishCurrentJob({ jobs: [job, ...otherJobs] }, page) {
  return job ? { jobs: otherJobs, finishedOrder: job, page } : {};
}

function showJobFirst(jobs, job) {
  return job ? [job, ...jobs.filter((otherJob) => otherJob !== job)] : jobs;
}

const actionHandlers = {
  update: (_, { changes }) => changes,
  showPage: (_, { page }) => ({ page }),
  openOffer: (state) => updateOffer(state, { isBanner: false }),
  acceptOffer: (state) => updateOffer(state, { outcome: "accepted" }),
  rejectOffer: (state) => updateOffer(state, { outcome: "rejected" }),
  countDown(state) {
    const secondsLeft = state.offer.secondsLeft - 1;
    return updateOffer(state, { secondsLeft, outcome: secondsLeft > 0 ? null : "rejected" });
  },
  closeOffer({ offer, jobs }) {
    const acceptedOrders = offer.outcome === "accepted" ? offer.orders : [];
    const newJobs = acceptedOrders.map((order) => ({ ...order, leg: "pickup", hasArrived: false }));
    return { offer: null, jobs: [...jobs, ...newJobs] };
  },
  arrive: (state) => updateCurrentJob(state, { hasArrived: true }),
  // As in the real apps, every accepted order is picked up before the first delivery.
  completePickup(state) {
    const { jobs = [] } = updateCurrentJob(state, { leg: "delivery", hasArrived: false });
    const nextPickup = jobs.find((job) => job.leg === "pickup");
    return { jobs: showJobFirst(jobs, nextPickup), page: "main" };
  },
  completeDelivery: (state) => finishCurrentJob(state, "completed"),
  cancelJob: (state) => finishCurrentJob(state, "cancelled"),
  selectJob: ({ jobs }, { code }) => ({
    jobs: showJobFirst(
      jobs,
      jobs.find((job) => job.code === code)
    )
  }),
  setDispatch: (_, { isOn }) => ({ isDispatchOn: isOn, page: "main" }),
  showIncomePage: (_, { pageIndex }) => ({ page: "income", incomePageIndex: pageIndex })
};

export function reduceDeliveryApp(state, action) {
  return { ...state, ...actionHandlers[action.type](state, action) };
}

export const NO_ACTION = { type: "update", changes: {} };
export const SHOW_MAIN_PAGE = { type: "showPage", page: "main" };
export const SHOW_INCOME_PAGE = { type: "showIncomePage", pageIndex: 0 };
