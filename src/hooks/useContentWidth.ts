import { useWindowDimensions } from 'react-native';

import { SIZES } from '@/src/constants/theme';

/** The width of a screen, which is less than the window's on a tablet or a desktop. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, SIZES.maxContentWidth);
}
