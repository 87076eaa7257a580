/** Real time plus `offsetMs`. Browser tests can skip it forward or pause it. */
export function createBrowserClock(offsetMs = 0) {
  const delays = new Set();
  let pausedTime = null;

  function getTime() {
    return pausedTime ?? Date.now() + offsetMs;
  }

  function scheduleDelay(delay) {
    clearTimeout(delay.timeoutId);
    if (pausedTime !== null) return;
    delay.timeoutId = setTimeout(() => {
      delays.delete(delay);
      delay.resolve();
    }, delay.dueTime - getTime());
  }

  function waitForDelay(durationMs) {
    return new Promise((resolve) => {
      const delay = { dueTime: getTime() + durationMs, resolve };
      delays.add(delay);
      scheduleDelay(delay);
    });
  }

  function skip(durationMs) {
    offsetMs += durationMs;
    delays.forEach(scheduleDelay);
  }

  function pause() {
    pausedTime = getTime();
    delays.forEach(scheduleDelay);
  }

  return { getTime, waitForDelay, skip, pause, getOffset: () => offsetMs };
}
