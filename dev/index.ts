import { openExpoDriver } from '@/db/expoDriver';
import { loadPhoneReminders } from '@/src/services/reminders/loadPhoneReminders';
import { startApp } from '@/src/startApp';

import { devBilling } from './app/devBilling';
import { devClock, useDevSettings } from './app/devSettings';
import { DevPanel } from './app/panel/DevPanel';

// AsyncStorage answers in order, so these settings load before the app's own, which the first screen waits for.
useDevSettings.persist.rehydrate();

startApp({
  clock: devClock,
  openSqlDriver: openExpoDriver,
  billing: devBilling,
  reminders: loadPhoneReminders(),
  SettingsExtension: DevPanel,
});
