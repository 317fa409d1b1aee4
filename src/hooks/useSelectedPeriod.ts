import { useState } from 'react';

import type { LocalDay } from '@/core/calendar/day';
import { getPeriod, type Period, type PeriodUnit } from '@/core/calendar/period';

import { useToday } from './useClock';
import { useLocale } from './useLocale';

export interface PeriodSelection {
  period: Period;
  isCurrent: boolean;
  selectPeriod(period: Period): void;
  selectCurrentPeriod(): void;
}

/** The selection follows today until another period is selected. A change of `unit` stays at the selected date. */
export function useSelectedPeriod(unit: PeriodUnit): PeriodSelection {
  const today = useToday();
  const { firstWeekday } = useLocale();
  const [selectedDay, setSelectedDay] = useState<LocalDay | null>(null);
  const period = getPeriod(unit, selectedDay ?? today, firstWeekday);
  const containsToday = ({ startDay, endDay }: Period): boolean => startDay <= today && today <= endDay;

  return {
    period,
    isCurrent: containsToday(period),
    selectPeriod: (nextPeriod) => setSelectedDay(containsToday(nextPeriod) ? null : nextPeriod.startDay),
    selectCurrentPeriod: () => setSelectedDay(null),
  };
}
