import { createOfferIdentity, isOfferOpen, isSameOffer } from "@/auto-accept/offer-identity";

const REREAD_INTERVAL_MS = 400;
const REREAD_COUNT = 5;

/** Opens a banner, reads a half-drawn offer again, and reports once what stays unreadable. */
export function createIncompleteOfferCheck({ services, screenMonitor }, log) {
  const { clock, device } = services;
  const appsBeingChecked = new Set();
  const reportedOffers = {};

  function needsCheck({ app, screen }) {
    const time = clock.getTime();
    // The rider can collapse an offer that was left to them.
    const isCollapsed = screen.pressTargets.open && isOfferOpen(log.getHandledOffer(app), time);
    return !isCollapsed && !isSameOffer(reportedOffers[app], screen, time);
  }

  /** Resolves to the last capture when it is still an incomplete offer, else to null. */
  async function rereadOffer(firstCapture) {
    let capture = firstCapture;
    let isBannerPressed = false;
    for (let readIndex = 0; readIndex < REREAD_COUNT; readIndex += 1) {
      const bannerTarget = capture.screen.pressTargets.open;
      if (bannerTarget && !isBannerPressed) {
        isBannerPressed =
          (await screenMonitor.pressTarget(capture.window, bannerTarget)) !== "stale";
      }
      await device.waitForDelay(REREAD_INTERVAL_MS);
      capture = await screenMonitor.captureApp(capture.app);
      if (!capture || !isIncompleteOffer(capture.screen)) return null;
    }
    return capture;
  }

  async function checkOffer(firstCapture) {
    const { app } = firstCapture;
    if (appsBeingChecked.has(app) || !needsCheck(firstCapture)) return;
    appsBeingChecked.add(app);
    const capture = await rereadOffer(firstCapture).finally(() => appsBeingChecked.delete(app));
    // The offer can have been completed without a screen event.
    if (!capture) return screenMonitor.requestCapture();
    if (!needsCheck(capture)) return;

    const { fee, isBundle, pressTargets } = capture.screen;
    reportedOffers[app] = createOfferIdentity(capture.screen, clock.getTime());
    log.recordDecision({
      app,
      fee,
      isBundle,
      result: pressTargets.open ? "notOpened" : "unreadable"
    });
  }

  function clearReportedOffer(app) {
    delete reportedOffers[app];
  }

  return { checkOffer, clearReportedOffer };
}

/** A banner, a card without a readable fee, or a card that is not fully drawn. */
export function isIncompleteOffer(screen) {
  return screen.kind === "offer" && screen.pressTargets.accept === null;
}
