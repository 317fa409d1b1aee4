import { useSyncExternalStore } from 'react';

import { toLocalDay, type LocalDay } from '@/core/calendar/day';
import { subscribeToClockTicks } from '@/src/services/clockTicks';

import { useServices } from './useServices';

/** Derives a value from the current time, and renders again when that value changes. */
export function useClockValue<Value extends string | number | boolean>(selectValue: (nowMs: number) => Value): Value {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToClockTicks, () => selectValue(clock.now()));
}

/** Changes at local midnight, which closes the day for everything derived from it. */
export function useToday(): LocalDay {
  return useClockValue(toLocalDay);
}
