import { createStore } from "zustand/vanilla";

/** The launchable apps, held in memory only. `apps` is null until the first listing succeeds. */
export function createInstalledApps({ services }) {
  const store = createStore(() => ({ apps: null, hasFailed: false }));

  async function refreshApps() {
    store.setState({ hasFailed: false });
    try {
      store.setState({ apps: await services.device.listLaunchableApps() });
    } catch {
      store.setState({ hasFailed: true });
    }
  }

  return { store, refreshApps };
}
