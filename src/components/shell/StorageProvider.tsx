import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';

import { AccountContext } from '@/src/hooks/useAccount';
import { LedgerListContext, useLedgerListQuery } from '@/src/hooks/useCurrentLedger';
import { DatabaseContext } from '@/src/hooks/useDatabase';
import { useStorageStartup } from '@/src/hooks/useStorageStartup';

import { RecoveryScreen } from './RecoveryScreen';

/** Renders `children` once the database is open and the ledgers are loaded. The splash screen covers the wait. */
export function StorageProvider({ children }: PropsWithChildren): ReactNode {
  const { state, retryStartup } = useStorageStartup();

  switch (state.status) {
    case 'opening':
      return null;
    case 'otherTab':
    case 'newerData':
      return <RecoveryScreen cause={state.status} />;
    case 'openFailed':
      return <RecoveryScreen cause="openFailed" onRetry={retryStartup} />;
    case 'ready':
      return (
        <AccountContext value={state.accountManager}>
          <DatabaseContext key={state.databaseKey} value={state.context}>
            <QueryClientProvider client={state.queryClient}>
              <LedgerListProvider>{children}</LedgerListProvider>
            </QueryClientProvider>
          </DatabaseContext>
        </AccountContext>
      );
  }
}

function LedgerListProvider({ children }: PropsWithChildren): ReactNode {
  const query = useLedgerListQuery();
  if (query.data) return <LedgerListContext value={query.data}>{children}</LedgerListContext>;
  return query.isError ? <RecoveryScreen cause="openFailed" onRetry={query.refetch} /> : null;
}
