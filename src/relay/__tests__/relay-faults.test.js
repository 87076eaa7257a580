import * as fc from "fast-check";

import { parseAddress } from "@/address/parse-address";

import { BUILDINGS, formatRoadAddress } from "../../../dev/simulator/orders";
import { disableTimers } from "../../../dev/testing/disable-timers";
import { listLaunches } from "../../../dev/testing/job-queries";
import { getRelayState, setOnline, startPairedPhones } from "../../../dev/testing/two-phones";

const RECOVERY_DURATION_MS = 2 * 60_000;

disableTimers();

const toggleOnline = (phone) => setOnline(phone, !phone.simulator.getState().isOnline);

const faults = {
  toggleDeliveryNetwork: ({ delivery }) => toggleOnline(delivery),
  toggleNavNetwork: ({ nav }) => toggleOnline(nav),
  restartDelivery: ({ delivery }) => delivery.restart(),
  restartNav: ({ nav }) => nav.restart(),
  dropSockets: ({ server }) => server.dropSockets(),
  silenceSockets: ({ server }) => server.setSocketsSilent(true),
  loseResponses: ({ server }) => server.setDelay(20_000),
  refuseRequests: ({ server }) => server.setRefusal(500),
  repairServer,
  wait: ({ clock }) => clock.advance(12_000)
};

function repairServer({ server }) {
  server.setSocketsSilent(false);
  server.setDelay(0);
  server.setRefusal(null);
  server.dropSockets();
}

function sendStop({ delivery }, index) {
  const { lat, lng } = BUILDINGS[index];
  const address = parseAddress(formatRoadAddress(BUILDINGS[index]));
  const stop = { id: `${index}`, jobId: `${index}`, leg: "pickup", sourceApp: "scan", fee: null };
  return delivery.perform(() =>
    delivery.runtime.relay.sendStop({ ...stop, address, lat, lng }, { shouldOpenGuidance: true })
  );
}

test("under any sequence of faults, stops open in order, at most once, and the last one opens", async () => {
  const stepsArbitrary = fc.array(fc.subarray(Object.keys(faults), { maxLength: 3 }), {
    minLength: 1,
    maxLength: 6
  });

  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const phones = await startPairedPhones();
    for (const [index, faultNames] of steps.entries()) {
      await sendStop(phones, index);
      for (const faultName of faultNames) await faults[faultName](phones);
    }
    repairServer(phones);
    await setOnline(phones.delivery, true);
    await setOnline(phones.nav, true);
    await phones.clock.advance(RECOVERY_DURATION_MS);

    const openedIndexes = listLaunches(phones.nav).map((building) => BUILDINGS.indexOf(building));
    expect(openedIndexes).toEqual([...new Set(openedIndexes)].sort());
    expect(openedIndexes.at(-1)).toBe(steps.length - 1);
    expect(getRelayState(phones.delivery).updates).toEqual([]);
  });

  await fc.assert(property, { numRuns: 40 });
});
