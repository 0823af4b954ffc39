import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Linking } from 'react-native';

const CHANNEL_ID = 'reminders';

// Without a handler, a reminder that is due while the app is open is discarded.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/**
 * Android reports the status "denied" before the first request too, so `canAskAgain` decides.
 * @returns {import('../stores/reminderStore').ReminderPermission}
 */
function readPermission({ granted, canAskAgain }) {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'requestable' : 'denied';
}

function createChannel(channelName) {
  return setNotificationChannelAsync(CHANNEL_ID, { name: channelName, importance: AndroidImportance.DEFAULT });
}

function scheduleReminder({ id, title, body, link, remindAt }) {
  return scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { link } },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: new Date(remindAt), channelId: CHANNEL_ID },
  });
}

/** Local notifications. `channelName` labels them in Android's settings. */
export const notifications = {
  getPermission: async () => readPermission(await getPermissionsAsync()),

  async requestPermission(channelName) {
    // Android 13 shows the prompt only to an app that has a channel.
    await createChannel(channelName);
    const { granted } = await requestPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },

  openSettings: () => Linking.openSettings(),

  /** @param {import('../services/api/schema').Reminder[]} reminders */
  async replaceReminders(reminders, channelName) {
    await createChannel(channelName);
    await cancelAllScheduledNotificationsAsync();
    // iOS rejects a date that has passed on the phone's clock.
    await Promise.all(reminders.filter(({ remindAt }) => Date.parse(remindAt) > Date.now()).map(scheduleReminder));
  },

  /** Removes the scheduled reminders and those already delivered. */
  async clearReminders() {
    await Promise.all([cancelAllScheduledNotificationsAsync(), dismissAllNotificationsAsync()]);
  },

  /** Reports the link of each tapped reminder, including one that started the app. Returns the unsubscribe function. */
  watchReminderTaps(onTap) {
    function handleResponse(response) {
      clearLastNotificationResponse();
      const link = response.notification.request.content.data?.link;
      if (link) {
        onTap(link);
      }
    }

    const launchResponse = getLastNotificationResponse();
    if (launchResponse) {
      handleResponse(launchResponse);
    }
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
