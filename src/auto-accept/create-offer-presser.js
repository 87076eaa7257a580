import { getFeePosition, readPressResult } from "@/auto-accept/decision";
import { evaluateOffer } from "@/auto-accept/evaluate-offer";
import { createOfferIdentity, isSameOffer } from "@/auto-accept/offer-identity";

const CONFIRMATION_TIMEOUT_MS = 3000;

/** Evaluates a fully drawn offer, presses at most once, and confirms the press. */
export function createOfferPresser({ services, screenMonitor }, log) {
  const { clock, device } = services;

  async function handleOffer({ app, window, screen }, acceptRule) {
    if (isSameOffer(log.getHandledOffer(app), screen, clock.getTime())) return;
    const identity = createOfferIdentity(screen, clock.getTime());
    log.setHandledOffer(app, identity);

    const action = evaluateOffer(screen, acceptRule);
    const result =
      action === "ignore"
        ? "ignored"
        : await pressButton({ app, window, action, identity }, screen.pressTargets[action]);
    if (!result) return;
    // A card can vanish without an outcome screen.
    const isAnswered = result === "accepted" || result === "rejected";
    if (isAnswered && log.getHandledOffer(app) === identity) log.endHandledOffer(app);
    const { fee, isBundle } = screen;
    const feePosition = getFeePosition(screen, acceptRule);
    log.recordDecision({ app, fee, isBundle, result, feePosition });
  }

  /** Resolves to the decision's result, or null when the offer must be evaluated again. */
  async function pressButton(press, target) {
    if (!target) return "unreadable";
    const confirmation = subscribeToConfirmation(press);
    try {
      const pressResult = await screenMonitor.pressTarget(press.window, target);
      if (pressResult === "pressed") return await waitForResult(press, confirmation.result);
      if (pressResult !== "stale" && pressResult !== "disconnected") return "noEffect";
      releaseOffer(press);
      screenMonitor.requestCapture();
      return null;
    } finally {
      confirmation.unsubscribe();
    }
  }

  // The next screen can be captured before `pressNode` resolves.
  function subscribeToConfirmation(press) {
    let unsubscribe;
    const result = new Promise((resolve) => {
      unsubscribe = screenMonitor.subscribe(({ app, screen }) => {
        const pressResult = app === press.app && readConfirmation(press, screen);
        if (pressResult) resolve(pressResult);
      });
    });
    return { result, unsubscribe };
  }

  /** Screens that follow another offer's card say nothing about this press. */
  function readConfirmation({ action, identity }, screen) {
    const isOtherOffer =
      screen.pressTargets.accept !== null && !isSameOffer(identity, screen, clock.getTime());
    return isOtherOffer ? "unconfirmed" : readPressResult(action, screen);
  }

  async function waitForResult(press, confirmedResult) {
    const timeout = device.waitForDelay(CONFIRMATION_TIMEOUT_MS);
    const result = await Promise.race([confirmedResult, timeout]);
    if (result) return result;
    const capture = await screenMonitor.captureApp(press.app);
    const isStillShown = capture && isSameOffer(press.identity, capture.screen, clock.getTime());
    return isStillShown ? "noEffect" : "unconfirmed";
  }

  function releaseOffer({ app, identity }) {
    if (log.getHandledOffer(app) === identity) log.setHandledOffer(app, null);
  }

  return { handleOffer };
}
