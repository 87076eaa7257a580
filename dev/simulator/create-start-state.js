import { GRANTED_PERMISSIONS } from "./initial-state";

const ONBOARDED_SETTINGS = {
  hasCompletedOnboarding: true,
  hasAccessibilityConsent: true,
  isAssistantEnabled: true
};

/** Returns `data` in the format that `persistence` stores. */
export function encodeStoredValue(data) {
  return JSON.stringify({ version: 1, data });
}

/**
 * Returns the simulator state of a phone before Gotjang starts.
 * @param {object} options
 * @param {boolean} [options.isOnboarded] Grants every permission and turns the master switch on.
 * @param {object} [options.settings] Gotjang's settings.
 * @param {object} [options.storedValues] Unencoded values by storage key.
 * @param {object} [options.state] Overrides for the simulator's state.
 */
export function createStartState({ isOnboarded = true, settings, storedValues, state }) {
  const allSettings = isOnboarded ? { ...ONBOARDED_SETTINGS, ...settings } : settings;
  const values = { ...(allSettings && { settings: allSettings }), ...storedValues };
  const entries = Object.entries(values).map(([key, data]) => [key, encodeStoredValue(data)]);
  return {
    ...(isOnboarded && GRANTED_PERMISSIONS),
    ...state,
    storage: { ...Object.fromEntries(entries), ...state?.storage }
  };
}
