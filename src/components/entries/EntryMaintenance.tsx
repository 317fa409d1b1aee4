import { useDailyCleanup } from '@/src/hooks/useDailyCleanup';
import { useEntryRecovery } from '@/src/hooks/useEntryRecovery';
import { useRepeatCatchUp } from '@/src/hooks/useRepeatCatchUp';

/** Hosts the hooks in a component of their own, so that their updates do not render the navigator again. */
export function EntryMaintenance(): null {
  useRepeatCatchUp();
  useDailyCleanup();
  useEntryRecovery();
  return null;
}
