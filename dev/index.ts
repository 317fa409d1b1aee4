import { openExpoDriver } from '@/db/expoDriver';
import { createApiClient } from '@/src/services/api/apiClient';
import { loadPhoneReminders } from '@/src/services/reminders/loadPhoneReminders';
import { startApp } from '@/src/startApp';
import { fetch } from 'expo/fetch';

import { devBilling } from './app/devBilling';
import { DEV_SERVER_URL } from './app/devServer';
import { devClock, useDevSettings } from './app/devSettings';
import { DevPanel } from './app/panel/DevPanel';

// AsyncStorage answers in order, so these settings load before the app's own, which the first screen waits for.
useDevSettings.persist.rehydrate();

startApp({
  clock: devClock,
  openSqlDriver: openExpoDriver,
  api: createApiClient({ baseUrl: DEV_SERVER_URL, fetch }),
  billing: devBilling,
  reminders: loadPhoneReminders(),
  SettingsExtension: DevPanel,
});
