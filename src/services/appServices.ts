import type { ComponentType } from 'react';

import type { Clock } from '@/core/clock';
import type { SqlDriver } from '@/db/driver';

import type { ApiClient } from './api/apiClient';
import type { Billing } from './billing';
import type { Reminders } from './reminders/reminders';

/** The dependencies that differ between entry points. */
export interface AppServices {
  clock: Clock;
  openSqlDriver(fileName: string): Promise<SqlDriver>;
  /** Without it, the screens report that sync and smart entry are unavailable. */
  api?: ApiClient;
  /** Without it, the Paywall reports that subscriptions are unavailable. */
  billing?: Billing;
  /** Without it, the daily reminder is not offered. */
  reminders?: Reminders;
  /** Rendered at the end of Settings. */
  SettingsExtension?: ComponentType;
}
