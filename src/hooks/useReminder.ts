import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';

import { listReminderTimes } from '@/core/reminderTimes';
import { listLoggedDays } from '@/db/queries/loggedDays';
import { reportError } from '@/src/services/crashReports';
import type { Reminders, ReminderText } from '@/src/services/reminders/reminders';
import { updateReminderSettings, useReminderStore } from '@/src/store/reminderStore';

import { useClockValue, useToday } from './useClock';
import { useDatabaseQuery } from './useDatabase';
import { useLocale } from './useLocale';
import { useServices } from './useServices';

const PERMISSION_QUERY_KEY = ['reminderPermission'];

function useReminderText(): ReminderText {
  const { t } = useLocale();
  return useMemo(
    () => ({
      title: t('reminder.notification.title'),
      body: t('reminder.notification.body'),
      channelName: t('reminder.title'),
    }),
    [t]
  );
}

/** Undefined while loading. It is read again when the app returns from the system's settings. */
export function useHasReminderPermission(reminders: Reminders): boolean | undefined {
  const { data, refetch } = useQuery({ queryKey: PERMISSION_QUERY_KEY, queryFn: () => reminders.hasPermission() });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refetch();
    });
    return () => subscription.remove();
  }, [refetch]);

  return data;
}

/** The reminder stays enabled after a denial, so that it starts as soon as the user allows notifications. */
export function useEnableReminder(reminders: Reminders): () => Promise<void> {
  const queryClient = useQueryClient();
  const text = useReminderText();

  return async () => {
    await reminders.requestPermission(text);
    await queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY });
    updateReminderSettings({ isEnabled: true });
  };
}

/** Replaces the scheduled notifications whenever one of their inputs changes. */
export function useReminderSchedule(reminders: Reminders): void {
  const { clock } = useServices();
  const { isEnabled, time } = useReminderStore();
  const hasPermission = useHasReminderPermission(reminders);
  const text = useReminderText();
  const today = useToday();
  const utcOffsetMinutes = useClockValue((nowMs) => new Date(nowMs).getTimezoneOffset());
  const loggedDays = useDatabaseQuery({
    queryKey: ['loggedDays', today],
    topics: ['entry', 'ledger'],
    query: (db) => listLoggedDays(db, today),
    enabled: isEnabled === true,
  }).data;

  useEffect(() => {
    if (isEnabled === false) reminders.replaceSchedule([], text).catch(reportError);
    if (isEnabled && hasPermission && loggedDays) {
      reminders.replaceSchedule(listReminderTimes(time, loggedDays, clock.now()), text).catch(reportError);
    }
  }, [reminders, clock, isEnabled, hasPermission, time, loggedDays, text, utcOffsetMinutes]);
}
