/** Keeps the process alive while the master switch is on. */
export function createForegroundService(runtime) {
  const { services, settings, deviceStatus, i18n, withErrorReporting } = runtime;

  const updateService = withErrorReporting(async () => {
    const { isAssistantEnabled, phoneMode } = settings.store.getState();
    const { isAppActive, locationPermission } = deviceStatus.store.getState();
    if (!isAssistantEnabled) return services.device.stopForegroundService();
    await services.device.startForegroundService({
      title: i18n.t("notices:serviceTitle"),
      body: i18n.t("notices:serviceBody"),
      holdWakeLock: phoneMode === "dual_nav",
      // Android refuses the location type for a service started from the background.
      useLocation: isAppActive && locationPermission === "granted"
    });
  });

  function handleSettingsChange(current, previous) {
    const fields = ["isAssistantEnabled", "phoneMode", "language"];
    if (fields.some((field) => current[field] !== previous[field])) updateService();
  }

  // A start that Android refused in the background succeeds on resume.
  function handleStatusChange({ isAppActive, locationPermission }, previous) {
    const hasChanged = !previous.isAppActive || locationPermission !== previous.locationPermission;
    if (isAppActive && hasChanged) updateService();
  }

  function start() {
    updateService();
    return [
      settings.store.subscribe(handleSettingsChange),
      deviceStatus.store.subscribe(handleStatusChange)
    ];
  }

  return { start };
}
