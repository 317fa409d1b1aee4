import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';

/**
 * With any other presentation the navigator hides a covered screen with `display: none`. That discards its layout,
 * which makes going back slow, and a FlashList then measures every row as 0 high and renders all of them.
 */
export const STACK_PRESENTATION = 'transparentModal';

/** Hides a covered screen from view, focus and assistive technology, but keeps its layout. */
export function StackScene({ children }: PropsWithChildren): ReactNode {
  const contentVisibility = useIsFocused() ? 'visible' : 'hidden';
  return (
    <div
      style={{
        position: 'absolute',
        inset: 0,
        display: 'flex',
        flexDirection: 'column',
        contain: 'strict',
        contentVisibility,
      }}
    >
      {children}
    </div>
  );
}
