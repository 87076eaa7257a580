import { setImmediate } from "node:timers";

// Taken at import, before a test can replace the timer functions.
const scheduleMacrotask = setImmediate;

/** Wednesday 14 October 2026, 12:00 in Seoul. */
export const TEST_START_TIME = Date.parse("2026-10-14T12:00:00+09:00");

/** Resolves after every promise that does not wait for the clock has settled. */
function settlePromises() {
  return new Promise((resolve) => scheduleMacrotask(resolve));
}

/** A clock that moves only through `advance`. */
export function createManualClock(startTime = TEST_START_TIME) {
  /** Sorted by `dueTime`, then by the order of the calls. */
  const delays = [];
  let time = startTime;

  function waitForDelay(durationMs) {
    return new Promise((resolve) => {
      const dueTime = time + durationMs;
      const index = delays.findLastIndex((delay) => delay.dueTime <= dueTime) + 1;
      delays.splice(index, 0, { dueTime, resolve });
    });
  }

  /** Ends each delay that is due within `durationMs`, in order, and settles promises after each. */
  async function advance(durationMs = 0) {
    const endTime = time + durationMs;
    await settlePromises();
    while (delays.length > 0 && delays[0].dueTime <= endTime) {
      const { dueTime, resolve } = delays.shift();
      time = Math.max(time, dueTime);
      resolve();
      await settlePromises();
    }
    time = Math.max(time, endTime);
  }

  /** Moves the time at once, as after the CPU slept: an overdue delay ends only once. */
  function jumpTo(newTime) {
    time = newTime;
    return advance();
  }

  return { getTime: () => time, waitForDelay, advance, jumpTo };
}
