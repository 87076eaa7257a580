import { useNavigation } from "expo-router";
import { useCallback, useSyncExternalStore } from "react";

import { useRuntime } from "@/runtime/runtime-context";

/**
 * Like zustand's `useStore`, but a change renders only once the screen is focused and the app is
 * active. Tabs stay mounted, and share the JavaScript thread with the assistant.
 */
export function useVisibleState(store, selector = (state) => state) {
  const { deviceStatus } = useRuntime();
  const navigation = useNavigation();

  const subscribe = useCallback(
    (checkForChange) => {
      function checkIfVisible() {
        if (deviceStatus.store.getState().isAppActive && navigation.isFocused()) checkForChange();
      }
      const unsubscribers = [
        store.subscribe(checkIfVisible),
        deviceStatus.store.subscribe(checkIfVisible),
        navigation.addListener("focus", checkIfVisible)
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [store, deviceStatus, navigation]
  );

  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
