import { systemClock } from '@/core/clock';
import { openExpoDriver } from '@/db/expoDriver';
import { loadPhoneReminders } from '@/src/services/reminders/loadPhoneReminders';
import { startApp } from '@/src/startApp';

startApp({ clock: systemClock, openSqlDriver: openExpoDriver, reminders: loadPhoneReminders() });
