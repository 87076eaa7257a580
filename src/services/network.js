import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

// isInternetReachable waits for Android's own probe, which can fail while the server answers.
export const network = {
  isOnline: async () => (await getNetworkStateAsync()).isConnected,

  subscribe(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected));
    return () => subscription.remove();
  }
};
