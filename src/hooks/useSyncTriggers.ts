import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { i18n } from '@/src/config/i18n';
import { showSnackbar } from '@/src/services/snackbar';

import { useAccountManager, useAccountState } from './useAccount';
import { useIsOnline } from './useIsOnline';

/** Syncs on reconnecting and on returning to the foreground. `AccountManager` syncs at start and after each change. */
export function useSyncTriggers(): void {
  const accountManager = useAccountManager();
  const isOnline = useIsOnline();
  const wasOnlineRef = useRef(isOnline);

  useEffect(() => {
    if (isOnline && !wasOnlineRef.current) accountManager.syncNow();
    wasOnlineRef.current = isOnline;
  }, [accountManager, isOnline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      // The run on leaving sends an entry that was saved just before, because timers stop in the background.
      if (appState === 'active' || appState === 'background') accountManager.syncNow();
    });
    return () => subscription.remove();
  }, [accountManager]);
}

export function useSessionExpiryMessage(): void {
  const isSessionExpired = useAccountState((state) => state.isSessionExpired);
  useEffect(() => {
    if (!isSessionExpired) return;
    const action = { label: i18n.t('signIn.title'), onPress: () => router.navigate('/sign-in') };
    showSnackbar({ text: i18n.t('account.signedOut.expired'), action });
  }, [isSessionExpired]);
}
