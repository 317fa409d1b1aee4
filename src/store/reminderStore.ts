import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { LocalTime } from '@/core/calendar/dateTime';

import { createPersistOptions } from './persistence';

interface ReminderSettings {
  /** Null until the user has accepted or declined the reminder. */
  isEnabled: boolean | null;
  time: LocalTime;
}

const DEFAULT_SETTINGS: ReminderSettings = { isEnabled: null, time: '20:00' };

export const useReminderStore = create(persist(() => DEFAULT_SETTINGS, createPersistOptions('reminder')));

export function updateReminderSettings(changes: Partial<ReminderSettings>): void {
  useReminderStore.setState(changes);
}
