import {
  applyCancelledScreen,
  applyCompletedScreen,
  ORDER_LIST_APPS
} from "@/jobs/reducer/apply-end-screen";
import { applyLegScreen } from "@/jobs/reducer/apply-leg-screen";
import { acceptOffer, recordOffer, rejectOffer } from "@/jobs/reducer/apply-offer-screen";
import { setDisplayedJob, setOffer } from "@/jobs/reducer/job-state";

const HANDLERS_BY_KIND = {
  offer: recordOffer,
  pickup: applyLegScreen,
  delivery: applyLegScreen,
  completed: applyCompletedScreen,
  cancelled: applyCancelledScreen,
  income: (state) => state,
  other: applyOtherScreen
};

export function applyScreen(state, { app, screen }, context) {
  return HANDLERS_BY_KIND[screen.kind](state, app, screen, context);
}

function applyOtherScreen(state, app, screen, context) {
  if (screen.offerOutcome === "accepted") return acceptOffer(state, app, context);
  if (screen.offerOutcome === "rejected") return rejectOffer(state, app, context);
  if (!screen.isIdle) return state;
  // An idle screen can flash between an accepted offer and its pickup, so the offer is kept.
  if (!ORDER_LIST_APPS.includes(app)) return state;
  return setDisplayedJob(setOffer(state, app, null), app, null);
}
