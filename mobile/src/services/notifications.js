// An alert is the local notification of one reminder: `{ id, title, body, dueAt, companyId, orderId, customerId }`.

import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const CHANNEL_ID = 'reminders';
const ANDROID_14_API_LEVEL = 34;

// Android shows no banner in the foreground unless `shouldPlaySound` is true.
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

function parseAlert(request) {
  return JSON.parse(request.content.data.alertJson);
}

/** Android shows its permission prompt only once a channel exists. */
async function createChannel() {
  if (Platform.OS === 'android') {
    const channel = { name: 'Reminders', importance: Notifications.AndroidImportance.HIGH };
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, channel);
  }
}

export function createNotifications() {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    /** Resolves to `{ granted, canAskAgain }`. */
    getPermission: () => Notifications.getPermissionsAsync(),

    /** Shows the system's prompt, unless the permission is granted or permanently denied. */
    async requestPermission() {
      await createChannel();
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (!granted && canAskAgain) {
        await Notifications.requestPermissionsAsync();
      }
    },

    openSettings: () => Linking.openSettings(),

    /** From Android 14, alerts arrive late until the user allows exact alarms. Expo does not report that setting. */
    hasExactAlarmSetting: Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL,

    openExactAlarmSetting: () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),

    listScheduledAlerts: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(parseAlert),

    /** Each of `alerts` must be due in the future. It replaces a scheduled alert with the same id. */
    async scheduleAlerts(alerts) {
      await createChannel();
      for (const alert of alerts) {
        await Notifications.scheduleNotificationAsync({
          identifier: alert.id,
          content: { title: alert.title, body: alert.body, sound: true, data: { alertJson: JSON.stringify(alert) } },
          trigger: { type: 'date', date: new Date(alert.dueAt), channelId: CHANNEL_ID },
        });
      }
    },

    cancelAlert: (id) => Notifications.cancelScheduledNotificationAsync(id),

    /** Cancels the scheduled alerts, and removes the delivered ones from the notification center. */
    async clearAlerts() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    /** Returns the alert that the user last pressed, including one that launched the app, or null. */
    getPressedAlert() {
      const response = Notifications.getLastNotificationResponse();
      return response ? parseAlert(response.notification.request) : null;
    },

    clearPressedAlert: () => Notifications.clearLastNotificationResponse(),

    /** Returns a function that removes `listener`. */
    addPressListener(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(() => listener());
      return () => subscription.remove();
    },
  };
}
