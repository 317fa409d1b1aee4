import { useWindowDimensions } from 'react-native';

import { SIZES } from '@/src/constants/theme';

/** True if the system's text size leaves a row too narrow for an icon beside its text. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, SIZES.maxContentWidth) / fontScale < SIZES.minRowWidth;
}
