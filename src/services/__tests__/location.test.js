import { nativeAssistant, nativeLocation } from "./fake-native-modules";

import { location } from "@/services/location";

const pendingPromise = new Promise(() => {});

beforeEach(() => nativeAssistant.waitForDelay.mockReturnValue(pendingPromise));

test.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "denied"],
  [{ granted: false, canAskAgain: false }, "blocked"]
])("the permission response %j is %s", async (response, expectedState) => {
  nativeLocation.getForegroundPermissionsAsync.mockResolvedValue(response);
  nativeLocation.requestForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await location.getPermission()).toBe(expectedState);
  expect(await location.requestPermission()).toBe(expectedState);
});

test("a position is read without the settings dialog", async () => {
  nativeLocation.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 37.5, longitude: 127.03, accuracy: 12 }
  });

  expect(await location.getCurrentPosition()).toEqual({
    lat: 37.5,
    lng: 127.03,
    accuracyMeters: 12
  });
  expect(nativeLocation.getCurrentPositionAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false })
  );
});

test("a failed request gives no position", async () => {
  nativeLocation.getCurrentPositionAsync.mockRejectedValue(new Error("Location is unavailable"));

  expect(await location.getCurrentPosition()).toBeNull();
});

test("an unanswered request gives no position after the native timeout", async () => {
  nativeLocation.getCurrentPositionAsync.mockReturnValue(pendingPromise);
  nativeAssistant.waitForDelay.mockResolvedValue();

  expect(await location.getCurrentPosition()).toBeNull();
});
