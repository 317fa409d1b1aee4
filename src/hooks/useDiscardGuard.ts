import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { router } from 'expo-router';
import { useRef, useState } from 'react';

export interface DiscardGuard {
  /** True while a navigation waits for the user's confirmation. */
  isBlocking: boolean;
  discardChanges: () => void;
  keepEditing: () => void;
  /** Closes the screen without a confirmation, after a save or a delete. */
  closeScreen: () => void;
}

/** Blocks any navigation (Back button, swipe, header) that removes a dirty screen. Render `DiscardChangesSheet` with it. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isClosingRef = useRef(false);

  usePreventRemove(isDirty, ({ data: { action } }) =>
    isClosingRef.current ? navigation.dispatch(action) : setBlockedAction(action)
  );

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  function closeScreen(): void {
    // After a second call, or after the user has left during a slow save, this would close another screen.
    if (!navigation.isFocused()) return;
    isClosingRef.current = true;
    // `router.back` would queue the action, which costs one more render of the navigation container.
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  }

  return { isBlocking: blockedAction !== null, discardChanges, keepEditing: () => setBlockedAction(null), closeScreen };
}
