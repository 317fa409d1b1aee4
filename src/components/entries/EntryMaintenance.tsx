import { usePhotoCleanup, useRepeatCatchUp } from '@/src/hooks/useEntryMaintenance';

/** Hosts the hooks in a component of their own, so that their updates do not render the navigator again. */
export function EntryMaintenance(): null {
  useRepeatCatchUp();
  usePhotoCleanup();
  return null;
}
