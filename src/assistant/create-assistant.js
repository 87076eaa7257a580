import { createArrivalDetection } from "@/assistant/create-arrival-detection";
import { createForegroundService } from "@/assistant/create-foreground-service";
import { createOfferSwitching } from "@/assistant/create-offer-switching";

/** The background behavior that has no actions of its own. */
export function createAssistant(runtime) {
  const { screenMonitor, position } = runtime;
  const parts = [createForegroundService, createArrivalDetection, createOfferSwitching].map(
    (createPart) => createPart(runtime)
  );

  // An address without a district is geocoded by position, so the fix is taken during the offer.
  function preparePosition({ screen }) {
    if (screen.kind === "offer" && !position.getRecentPosition()) return position.refreshPosition();
  }

  function start() {
    return [...parts.flatMap((part) => part.start()), screenMonitor.subscribe(preparePosition)];
  }

  return { start };
}
