import { useDailyCleanup } from '@/src/hooks/useDailyCleanup';
import { useRepeatCatchUp } from '@/src/hooks/useRepeatCatchUp';

/** Hosts the hooks in a component of their own, so that their updates do not render the navigator again. */
export function EntryMaintenance(): null {
  useRepeatCatchUp();
  useDailyCleanup();
  return null;
}
