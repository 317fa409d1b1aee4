import { useIsFocused } from '@react-navigation/native';
import { Activity, type PropsWithChildren, type ReactNode } from 'react';
import { Platform } from 'react-native';

/**
 * Wrap a FlashList in it. On the web a covered screen has `display: none`, so the list would measure every row as 0
 * high, render all of them and load page after page. Phones keep a covered screen's layout.
 */
export function PauseWhileCovered({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  return Platform.OS === 'web' ? <Activity mode={isFocused ? 'visible' : 'hidden'}>{children}</Activity> : children;
}
