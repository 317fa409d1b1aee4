import { createContext } from 'react';
import { useStore } from 'zustand';

import type { Session } from '@/core/api/auth';
import type { AccountManager, AccountState } from '@/src/services/auth/accountManager';

import { useRequiredContext } from './useRequiredContext';

export const AccountContext = createContext<AccountManager | null>(null);

export function useAccountManager(): AccountManager {
  return useRequiredContext(AccountContext, 'AccountContext');
}

export function useAccountState<Value>(selectValue: (state: AccountState) => Value): Value {
  return useStore(useAccountManager().store, selectValue);
}

export function useSession(): Session | null {
  return useAccountState((state) => state.session);
}
