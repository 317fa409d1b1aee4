import { systemClock } from '@/core/clock';
import { openExpoDriver } from '@/db/expoDriver';
import { startApp } from '@/src/startApp';

startApp({ clock: systemClock, openSqlDriver: openExpoDriver });
