import { createStore } from "zustand/vanilla";

/** The launchable apps, held in memory only. `apps` is null until the first listing succeeds. */
export function createInstalledApps({ services, withErrorReporting }) {
  const store = createStore(() => ({ apps: null, hasFailed: false }));

  async function refreshApps() {
    store.setState({ hasFailed: false });
    try {
      store.setState({ apps: await services.device.listLaunchableApps() });
    } catch {
      store.setState({ hasFailed: true });
    }
  }

  /** Listing encodes every app's icon, so it runs only when one of `packageNames` has changed. */
  const refreshIfChanged = withErrorReporting(async (packageNames) => {
    const { apps } = store.getState();
    for (const packageName of packageNames) {
      const wasInstalled = apps?.some((app) => app.packageName === packageName);
      if (wasInstalled !== (await services.device.isAppInstalled(packageName)))
        return refreshApps();
    }
  });

  return { store, refreshApps, refreshIfChanged };
}
