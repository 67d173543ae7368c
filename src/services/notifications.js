import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

const CHANNEL_ID = "invoice-reminders";

// Without a handler, a notification that fires while the app is open is discarded.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android 13 reports the status "denied" before the first request, so canAskAgain decides.
const toPermissionStatus = ({ status, canAskAgain }) => {
  if (status === "granted") return "granted";
  return canAskAgain ? "undetermined" : "denied";
};

const toNotification = ({ identifier, content: { title, body, data } }) => ({
  id: identifier,
  title,
  body,
  data,
});

/**
 * Local notifications, each `{ id, title, body, data }`. A listed one has no date, because iOS
 * returns its trigger as an interval from an unknown start.
 */
const notifications = {
  /** Android needs it before requestPermission and scheduleNotification. It is idempotent. */
  createChannel: async () => {
    if (Platform.OS !== "android") return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: "Invoice and tax reminders",
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  },

  // Both resolve to "granted", "denied" or "undetermined" (the system prompt can still appear).
  getPermissionStatus: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await Notifications.requestPermissionsAsync()),

  listScheduledNotifications: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(toNotification),

  /** Replaces a notification with the same `id`. `fireAt` must be a future instant. */
  scheduleNotification: ({ id, title, body, data, fireAt }) =>
    Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: fireAt,
        channelId: CHANNEL_ID,
      },
    }),

  cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

  /** Those that have fired and are still in the notification center. */
  listDeliveredNotifications: async () =>
    (await Notifications.getPresentedNotificationsAsync()).map(({ request }) =>
      toNotification(request),
    ),

  dismissNotification: (id) => Notifications.dismissNotificationAsync(id),

  /** Calls `listener(notification)` for each tap, starting with one that launched the app. */
  subscribeToTaps: (listener) => {
    const handleResponse = (response) => {
      Notifications.clearLastNotificationResponse();
      listener(toNotification(response.notification.request));
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};

export default notifications;
