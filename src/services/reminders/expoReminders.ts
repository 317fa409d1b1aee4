import { Mutex } from 'async-mutex';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminders, ReminderText } from './reminders';

const CHANNEL_ID = 'daily-reminder';

// Two interleaved replacements would leave the notifications of both.
const scheduleMutex = new Mutex();

/** Creates the Android channel, or renames it after a change of language. */
async function saveChannel({ channelName }: ReminderText): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, { name: channelName, importance: AndroidImportance.DEFAULT });
}

/** No notification handler is set, so a reminder is not shown while the app is in the foreground. */
export const expoReminders: Reminders = {
  async hasPermission() {
    return (await getPermissionsAsync()).granted;
  },

  async requestPermission(text) {
    // Android 13 and later show the prompt only once a channel exists.
    await saveChannel(text);
    await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  replaceSchedule(timesMs, text) {
    return scheduleMutex.runExclusive(async () => {
      await cancelAllScheduledNotificationsAsync();
      if (timesMs.length > 0) await saveChannel(text);
      for (const date of timesMs) {
        await scheduleNotificationAsync({
          content: { title: text.title, body: text.body, sound: true },
          trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
        });
      }
    });
  },

  subscribeToTaps(listener) {
    // Clearing the response prevents a later subscription from reporting the same tap.
    function reportTap(): void {
      clearLastNotificationResponse();
      listener();
    }

    const subscription = addNotificationResponseReceivedListener(reportTap);
    if (getLastNotificationResponse()) reportTap();
    return () => subscription.remove();
  },
};
