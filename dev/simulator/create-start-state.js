import { createDemoValues, DEMO_SETTINGS } from "./demo-data";
import { GRANTED_PERMISSIONS } from "./initial-state";

export const ONBOARDED_SETTINGS = {
  hasCompletedOnboarding: true,
  hasAccessibilityConsent: true,
  isAssistantEnabled: true
};

/** Returns `data` in the format that `persistence` stores. */
function encodeStoredValue(data) {
  return JSON.stringify({ version: 1, data });
}

/**
 * Returns the simulator state of a phone before Gotjang starts.
 * @param {object} options
 * @param {boolean} [options.isOnboarded] Grants every permission and turns the master switch on.
 * @param {boolean} [options.hasDemoData]
 * @param {object} [options.settings] Gotjang's settings.
 * @param {object} [options.storedValues] Unencoded values by storage key.
 * @param {object} [options.state] Overrides for the simulator's state.
 * @param {number} time The phone's time in epoch milliseconds.
 */
export function createStartState(options, time) {
  const { isOnboarded = true, hasDemoData, storedValues, state } = options;
  const settings = {
    ...(isOnboarded && ONBOARDED_SETTINGS),
    ...(hasDemoData && DEMO_SETTINGS),
    ...options.settings
  };
  const values = {
    ...(Object.keys(settings).length > 0 && { settings }),
    ...(hasDemoData && createDemoValues(time)),
    ...storedValues
  };
  const entries = Object.entries(values).map(([key, data]) => [key, encodeStoredValue(data)]);
  return {
    ...(isOnboarded && GRANTED_PERMISSIONS),
    ...state,
    storage: { ...Object.fromEntries(entries), ...state?.storage }
  };
}
