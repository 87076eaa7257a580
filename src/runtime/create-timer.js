/**
 * One pending callback on top of `device.waitForDelay`, which cannot be cancelled. `schedule`
 * replaces the pending callback.
 */
export function createTimer({ services, withErrorReporting }) {
  let generation = 0;

  const schedule = withErrorReporting(async (delayMs, callback) => {
    generation += 1;
    const scheduledGeneration = generation;
    await services.device.waitForDelay(delayMs);
    if (generation === scheduledGeneration) await callback();
  });

  function cancel() {
    generation += 1;
  }

  return { schedule, cancel };
}
