import { Platform } from 'react-native';

import type * as ExpoRemindersModule from './expoReminders';
import type { Reminders } from './reminders';

/** Returns undefined in the browser, which cannot schedule notifications. */
export function loadPhoneReminders(): Reminders | undefined {
  if (Platform.OS !== 'web') {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro removes this branch, and with it expo-notifications, from the web bundle.
    const { expoReminders }: typeof ExpoRemindersModule = require('./expoReminders');
    return expoReminders;
  }
  return undefined;
}
