import { fetch } from 'expo/fetch';

import { systemClock } from '@/core/clock';
import { openExpoDriver } from '@/db/expoDriver';
import { createApiClient } from '@/src/services/api/apiClient';
import { loadPhoneReminders } from '@/src/services/reminders/loadPhoneReminders';
import { startApp } from '@/src/startApp';

const baseUrl = process.env.EXPO_PUBLIC_API_URL;

startApp({
  clock: systemClock,
  openSqlDriver: openExpoDriver,
  // A release build never sends data without TLS.
  api: baseUrl?.startsWith('https://') ? createApiClient({ baseUrl, fetch }) : undefined,
  reminders: loadPhoneReminders(),
});
