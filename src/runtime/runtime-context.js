import { createContext, useContext } from "react";
import { useStore } from "zustand";

export const RuntimeContext = createContext(null);

export function useRuntime() {
  return useContext(RuntimeContext);
}

/**
 * Subscribes to the store of the feature `featureName`, such as "settings" or "jobs".
 * `selector` must return an existing reference or a primitive; omit it for the whole state.
 */
export function useFeatureState(featureName, selector) {
  return useStore(useRuntime()[featureName].store, selector);
}
