import { nativeNetwork } from "./fake-native-modules";

import { network } from "@/services/network";

test("a connection that Android has not validated counts as online", async () => {
  nativeNetwork.getNetworkStateAsync.mockResolvedValue({
    isConnected: true,
    isInternetReachable: false
  });

  expect(await network.isOnline()).toBe(true);
});

test("a subscriber receives a lost connection", () => {
  const listener = jest.fn();
  network.subscribe(listener);
  const [, emitNetworkState] = nativeNetwork.addListener.mock.lastCall;

  emitNetworkState({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});

test("unsubscribing removes the native listener", () => {
  const remove = jest.fn();
  nativeNetwork.addListener.mockReturnValue({ remove });

  network.subscribe(jest.fn())();

  expect(remove).toHaveBeenCalled();
});
