/** Whether screens are read and acted on. With the master switch on, false means suspended. */
export function isAssistantRunning({ settings, deviceStatus }) {
  const { isAssistantEnabled, hasAccessibilityConsent } = settings.store.getState();
  const { isAccessibilityConnected } = deviceStatus.store.getState();
  return isAssistantEnabled && hasAccessibilityConsent && isAccessibilityConnected;
}
