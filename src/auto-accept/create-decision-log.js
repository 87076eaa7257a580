import { z } from "zod";

import { AUTO_ACCEPT_APPS } from "@/auto-accept/accept-rule";
import { decisionSchema, FAILED_RESULTS } from "@/auto-accept/decision";
import { offerIdentitySchema } from "@/auto-accept/offer-identity";
import { getFormatters } from "@/i18n/format";
import { createPersistedStore } from "@/state/create-persisted-store";

const MAX_DECISION_COUNT = 30;

/** Recent decisions, and the offer last handled in each app, so that a restart presses none again. */
export function createDecisionLog({ services, persistence, notices, i18n }) {
  const { store, load, update, reset } = createPersistedStore({
    persistence,
    key: "auto-accept:log",
    schema: z.object({
      decisions: z.array(decisionSchema),
      handledOffers: z.partialRecord(z.enum(AUTO_ACCEPT_APPS), offerIdentitySchema.nullable())
    }),
    initialState: { decisions: [], handledOffers: {} }
  });

  function getHandledOffer(app) {
    return store.getState().handledOffers[app] ?? null;
  }

  function setHandledOffer(app, identity) {
    if (identity === getHandledOffer(app)) return;
    update({ handledOffers: { ...store.getState().handledOffers, [app]: identity } });
  }

  function endHandledOffer(app) {
    const identity = getHandledOffer(app);
    if (identity && !identity.hasEnded) setHandledOffer(app, { ...identity, hasEnded: true });
  }

  /** Lists the decision and tells the rider. A failure is also a system notification. */
  function recordDecision({ app, fee, isBundle, result, feePosition = null }) {
    const decision = { time: services.clock.getTime(), app, fee, isBundle, result, feePosition };
    update({ decisions: [decision, ...store.getState().decisions].slice(0, MAX_DECISION_COUNT) });

    const hasFailed = FAILED_RESULTS.includes(result);
    notices.showNotice({
      messageKey: `autoAccept:notices.${result}`,
      params: {
        app: i18n.t(`common:deliveryAppShort.${app}`),
        fee: fee === null ? "" : getFormatters(i18n.language).formatWon(fee)
      },
      tone: hasFailed ? "warning" : "info",
      shouldNotify: hasFailed
    });
  }

  return { store, load, reset, getHandledOffer, setHandledOffer, endHandledOffer, recordDecision };
}
