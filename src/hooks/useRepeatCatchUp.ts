import { useEffect } from 'react';
import { AppState } from 'react-native';

import { catchUpRepeats } from '@/db/queries/repeats';
import { runWrite } from '@/db/write/writer';
import { reportError } from '@/src/services/crashReports';

import { useToday } from './useClock';
import { useDatabaseContext } from './useDatabase';
import { usePlan } from './usePlan';

/** Generates due occurrences at start, on a new day, on a plan change, on foreground, and when rules or ledgers change. */
export function useRepeatCatchUp(): void {
  const context = useDatabaseContext();
  const today = useToday();
  const plan = usePlan();

  useEffect(() => {
    function runCatchUp(): void {
      runWrite(context, catchUpRepeats).catch(reportError);
    }

    runCatchUp();
    const unsubscribeFromDatabase = context.database.subscribe((changedTopics) => {
      if (changedTopics.has('repeatRule') || changedTopics.has('ledger')) runCatchUp();
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') runCatchUp();
    });
    return () => {
      unsubscribeFromDatabase();
      appStateSubscription.remove();
    };
  }, [context, today, plan]);
}
