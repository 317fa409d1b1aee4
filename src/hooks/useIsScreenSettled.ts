import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

export const DOUBLE_PRESS_INTERVAL_MS = 500;

/** True once the screen has had focus for `DOUBLE_PRESS_INTERVAL_MS`. An earlier press was meant for another screen. */
export function useIsScreenSettled(): boolean {
  const [isSettled, setIsSettled] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const timeout = setTimeout(() => setIsSettled(true), DOUBLE_PRESS_INTERVAL_MS);
      return () => {
        clearTimeout(timeout);
        setIsSettled(false);
      };
    }, [])
  );
  return isSettled;
}
