import { acceptRulesSchema, DEFAULT_ACCEPT_RULE, mapApps } from "@/auto-accept/accept-rule";
import { createDecisionLog } from "@/auto-accept/create-decision-log";
import {
  createIncompleteOfferCheck,
  isIncompleteOffer
} from "@/auto-accept/create-incomplete-offer-check";
import { createOfferPresser } from "@/auto-accept/create-offer-presser";
import { createPersistedStore } from "@/state/create-persisted-store";

/** Accepts or rejects offers by the rider's fee ranges. `store` holds one rule per app. */
export function createAutoAccept(runtime) {
  const { persistence, account, screenMonitor } = runtime;
  const rules = createPersistedStore({
    persistence,
    key: "auto-accept:rules",
    schema: acceptRulesSchema,
    initialState: mapApps(() => DEFAULT_ACCEPT_RULE)
  });
  const log = createDecisionLog(runtime);
  const presser = createOfferPresser(runtime, log);
  const incompleteOfferCheck = createIncompleteOfferCheck(runtime, log);

  function isEnabledFor(app) {
    return Boolean(rules.store.getState()[app]?.enabled) && account.store.getState().isPremium;
  }

  // The screen monitor publishes nothing while the master switch is off or accessibility is revoked.
  function handleCapture(capture) {
    const { app, screen } = capture;
    if (!isEnabledFor(app)) return;
    if (isIncompleteOffer(screen)) return incompleteOfferCheck.checkOffer(capture);
    if (screen.kind === "offer") return presser.handleOffer(capture, rules.store.getState()[app]);
    if (screen.offerOutcome) {
      log.endHandledOffer(app);
      incompleteOfferCheck.clearReportedOffer(app);
    }
  }

  /** Throws for invalid rules. Resolves to whether storage has them. */
  function saveRules(rulesByApp) {
    return rules.update(acceptRulesSchema.parse(rulesByApp));
  }

  function disableRules(apps) {
    const rulesByApp = rules.store.getState();
    return saveRules(
      mapApps((app) => ({
        ...rulesByApp[app],
        enabled: rulesByApp[app].enabled && !apps.includes(app)
      }))
    );
  }

  return {
    store: rules.store,
    decisionStore: log.store,
    load: () => Promise.all([rules.load(), log.load()]),
    start: () => [screenMonitor.subscribe(handleCapture)],
    reset: () => Promise.all([rules.reset(), log.reset()]),
    isEnabledFor,
    saveRules,
    disableRules
  };
}
