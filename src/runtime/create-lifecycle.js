import { createStore } from "zustand/vanilla";

/**
 * Runs the optional lifecycle functions of each feature: `load`, `start` (which returns its
 * unsubscribe functions), `deleteAddresses` and `reset`.
 */
export function createLifecycle(features, persistence) {
  const lifecycleStore = createStore(() => ({ isStarted: false }));
  const dependentsFirst = [...features].reverse();
  let unsubscribeFunctions = [];

  async function start() {
    for (const feature of features) await feature.load?.();
    unsubscribeFunctions = features.flatMap((feature) => feature.start?.() ?? []);
    lifecycleStore.setState({ isStarted: true });
  }

  function stop() {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    unsubscribeFunctions = [];
  }

  async function deleteAllAddresses() {
    for (const feature of dependentsFirst) await feature.deleteAddresses?.();
    return persistence.flushWrites();
  }

  async function deleteAllData() {
    await deleteAllAddresses();
    for (const feature of dependentsFirst) await feature.reset?.();
    return persistence.removeByPrefix("");
  }

  return { lifecycleStore, start, stop, deleteAllAddresses, deleteAllData };
}
