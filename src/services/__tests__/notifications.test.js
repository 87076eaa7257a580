import {
  nativeNotificationChannels,
  nativeNotificationPermissions,
  nativeNotificationScheduler
} from "./fake-native-modules";

import { notifications } from "@/services/notifications";

test.each([true, false])("the permission request resolves to %s", async (granted) => {
  nativeNotificationPermissions.requestPermissionsAsync.mockResolvedValue({ granted });

  expect(await notifications.requestPermission()).toBe(granted);
});

test("a notification is posted at once on the app's channel", async () => {
  await notifications.postNotification({ title: "곧장", body: "배달료를 읽지 못했어요" });

  const [channelId] = nativeNotificationChannels.setNotificationChannelAsync.mock.lastCall;
  expect(nativeNotificationScheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.anything(),
    { title: "곧장", body: "배달료를 읽지 못했어요" },
    { type: "channel", channelId }
  );
});
