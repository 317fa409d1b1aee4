import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { RepeatRule } from '@/core/records/kinds';
import { selectRunningRules, type RepeatRuleChanges, type RunningRule } from '@/core/repeats';
import { alignFormAmounts } from '@/db/queries/ledgerAmounts';
import { changeRepeatRule, listRepeatRules, stopRepeatRule } from '@/db/queries/repeats';

import { useToday } from './useClock';
import { useCurrentLedger } from './useCurrentLedger';
import { useDatabaseQuery, useDatabaseWrite } from './useDatabase';

export function useRunningRules(): UseQueryResult<RunningRule[]> {
  const ledgerId = useCurrentLedger().id;
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ['runningRules', ledgerId, today],
    topics: ['repeatRule'],
    query: async (db) => selectRunningRules(await listRepeatRules(db, ledgerId), today),
  });
}

export function useChangeRepeatRule(rule: RepeatRule): UseMutationResult<void, Error, RepeatRuleChanges> {
  const formCurrency = useCurrentLedger().currency;
  return useDatabaseWrite(async (writer, changes: RepeatRuleChanges) => {
    const alignedChanges = await alignFormAmounts(writer.db, changes, { ledgerId: rule.ledgerId, formCurrency });
    await changeRepeatRule(writer, rule, alignedChanges);
  });
}

export function useStopRepeatRule(rule: RepeatRule): UseMutationResult<void, Error, void> {
  return useDatabaseWrite((writer) => stopRepeatRule(writer, rule));
}
