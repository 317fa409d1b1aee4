import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';

import { Box, KeyboardProvider, ModalQueueProvider } from '@/src/components/ui';
import { SIZES } from '@/src/constants/theme';

import { AppearanceProvider } from './AppearanceProvider';
import { LocaleProvider } from './LocaleProvider';

/** Provides everything that needs no database, and limits the app to a phone's width in a wide window. */
export function AppFrame({ children }: PropsWithChildren): ReactNode {
  return (
    <LocaleProvider>
      <AppearanceProvider>
        <StatusBar style="light" />
        <KeyboardProvider>
          <Box fill background="inset" align="center">
            <Box fill background="page" style={{ width: '100%', maxWidth: SIZES.maxContentWidth }}>
              <ModalQueueProvider>{children}</ModalQueueProvider>
            </Box>
          </Box>
        </KeyboardProvider>
      </AppearanceProvider>
    </LocaleProvider>
  );
}
