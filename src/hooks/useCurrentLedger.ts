import type { UseQueryResult } from '@tanstack/react-query';
import { createContext } from 'react';

import { isLedgerReadOnly } from '@/core/plans';
import { getOriginalLedgerId } from '@/core/records/derivedIds';
import type { Ledger } from '@/core/records/kinds';
import { listLedgers } from '@/db/queries/ledgers';
import { usePreferencesStore } from '@/src/store/preferencesStore';

import { useDatabaseQuery } from './useDatabase';
import { usePlan } from './usePlan';
import { useRequiredContext } from './useRequiredContext';

export const LedgerListContext = createContext<Ledger[] | null>(null);

/** Loads the value of `LedgerListContext`. Screens call `useLedgerList`, which has no loading state. */
export function useLedgerListQuery(): UseQueryResult<Ledger[]> {
  return useDatabaseQuery({ queryKey: ['ledgers'], topics: ['ledger'], query: listLedgers });
}

/** All ledgers, with the default ledger first. The list is empty until onboarding has created one. */
export function useLedgerList(): Ledger[] {
  return useRequiredContext(LedgerListContext, 'LedgerListContext');
}

/** A change of currency can have replaced the selected ledger. */
function findSelectedLedger(ledgers: Ledger[], selectedLedgerId: string | null): Ledger | undefined {
  if (selectedLedgerId === null) return undefined;
  const ledger =
    ledgers.find(({ id }) => id === selectedLedgerId) ??
    ledgers.find(({ id }) => getOriginalLedgerId(id) === getOriginalLedgerId(selectedLedgerId));
  return ledger?.archived ? undefined : ledger;
}

/** Falls back to the default ledger if the selected one was archived, on this device or on another. */
export function useCurrentLedger(): Ledger {
  const ledgers = useLedgerList();
  const selectedLedgerId = usePreferencesStore((preferences) => preferences.selectedLedgerId);
  const ledger = findSelectedLedger(ledgers, selectedLedgerId) ?? ledgers[0];
  if (!ledger) throw new Error('useCurrentLedger was called before onboarding created a ledger');
  return ledger;
}

/** For disabling controls. The write path enforces the same rule. */
export function useIsLedgerReadOnly(): boolean {
  return isLedgerReadOnly(useCurrentLedger(), usePlan());
}
