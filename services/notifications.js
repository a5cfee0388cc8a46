import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

// Without a handler, a notification that is due while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 reports the status "denied" before the first prompt, so `canAskAgain` decides. */
function readPermission({ granted, canAskAgain }) {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

/** Returns the URL of a tapped notification, and clears it so that it opens only once. */
function consumeResponse(response) {
  Notifications.clearLastNotificationResponse();
  return response?.notification.request.content.data?.url ?? null;
}

export const notifications = {
  /** Resolves to "granted", "denied" or "undetermined". */
  getPermission: async () => readPermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () => readPermission(await Notifications.requestPermissionsAsync()),

  /** Schedules, or replaces, the notification `id` for the ISO instant `date`. */
  async schedule({ id, date, title, body, url, channel }) {
    if (Platform.OS === "android") {
      await Notifications.setNotificationChannelAsync(channel.id, {
        name: channel.name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { url } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(date),
        channelId: channel.id,
      },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async listScheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier }) => identifier);
  },

  /** Removes the scheduled notifications and those on display. */
  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  /** Resolves to the URL of the notification that launched the app, or null. */
  getInitialUrl: async () => consumeResponse(Notifications.getLastNotificationResponse()),

  /** Calls `listener(url)` for each notification that is tapped while the app runs. */
  subscribe(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
      const url = consumeResponse(response);
      if (url) listener(url);
    });
    return () => subscription.remove();
  },
};
