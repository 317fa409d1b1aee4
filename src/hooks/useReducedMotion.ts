import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

// The setting loads asynchronously. A sheet that is visible when it mounts needs the value on its first render.
let lastKnownSetting = false;

export function useReducedMotion(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(lastKnownSetting);

  useEffect(() => {
    function updateSetting(isEnabled: boolean): void {
      lastKnownSetting = isEnabled;
      setIsMotionReduced(isEnabled);
    }

    AccessibilityInfo.isReduceMotionEnabled().then(updateSetting);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', updateSetting);
    return () => subscription.remove();
  }, []);

  return isMotionReduced;
}
