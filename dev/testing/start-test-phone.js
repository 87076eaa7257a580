import { createRuntime } from "@/runtime/create-runtime";

import { createInMemoryServer } from "../in-memory-server/create-in-memory-server";
import { createSimulator } from "../simulator/create-simulator";
import { createStartState } from "../simulator/create-start-state";
import { createManualClock } from "./create-manual-clock";
import { runningSimulators } from "./running-simulators";

/** Long enough for a test delivery app's transition and the assistant's trailing capture. */
const REACTION_DURATION_MS = 1000;

/**
 * Starts Gotjang's runtime on a simulated phone with a manual clock and the in-memory server.
 * Takes the options of `createStartState`, and:
 * @param {object} [options]
 * @param {number} [options.time] The start time in epoch milliseconds.
 * @param {object} [options.clock] Another phone's clock. Pass it together with its `server`.
 * @param {object} [options.server]
 * @param {object} [options.services] Replacements for services; `config` is merged.
 */
export async function startTestPhone({
  time,
  clock = createManualClock(time),
  server = createInMemoryServer({ clock }),
  services,
  ...startOptions
} = {}) {
  const backend = { baseUrl: "http://localhost", ...server };
  const state = createStartState(startOptions, clock.getTime());
  const simulator = createSimulator({ clock, backend, state });
  runningSimulators.add(simulator);

  async function restart() {
    phone.runtime = createRuntime(simulator.startProcess(services));
    await phone.runtime.start();
    await clock.advance();
    return phone.runtime;
  }

  /** Runs `action`, then advances the clock while Gotjang reacts. Resolves to its result. */
  async function perform(action, durationMs = REACTION_DURATION_MS) {
    const [result] = await Promise.all([action(), clock.advance(durationMs)]);
    return result;
  }

  /** Shows an offer in the delivery app `app` and accepts it. Resolves to its orders. */
  async function acceptOffer(app, offerOptions) {
    const orders = await perform(() => simulator[app].showOffer(offerOptions));
    await perform(simulator[app].acceptOffer);
    return orders;
  }

  const phone = { simulator, server, clock, advance: clock.advance, restart, perform, acceptOffer };
  await restart();
  return phone;
}
