import {
  AndroidImportance,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync
} from "expo-notifications";

const CHANNEL_ID = "alerts";

export const notifications = {
  requestPermission: async () => (await requestPermissionsAsync()).granted,

  /** Shows nothing while the app is in front, where the same notice is already on screen. */
  async postNotification({ title, body }) {
    // Setting an existing channel only renames it, so its name follows the app's language.
    await setNotificationChannelAsync(CHANNEL_ID, {
      name: title,
      importance: AndroidImportance.HIGH
    });
    await scheduleNotificationAsync({
      content: { title, body },
      trigger: { channelId: CHANNEL_ID }
    });
  }
};
