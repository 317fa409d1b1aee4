import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { useReminderSchedule } from '@/src/hooks/useReminder';
import { useServices } from '@/src/hooks/useServices';
import type { Reminders } from '@/src/services/reminders/reminders';

function ReminderEffects({ reminders }: { reminders: Reminders }): ReactNode {
  useReminderSchedule(reminders);
  useEffect(() => reminders.subscribeToTaps(() => router.navigate('/entry/new')), [reminders]);
  return null;
}

/** Keeps the daily reminder scheduled, and opens the Entry Editor when one is tapped. Renders nothing. */
export function ReminderScheduler(): ReactNode {
  const { reminders } = useServices();
  return reminders && <ReminderEffects reminders={reminders} />;
}
