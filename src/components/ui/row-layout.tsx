import type { ReactNode } from 'react';

import { useIsTextLarge } from '@/src/hooks/useIsTextLarge';

import { Box, type BoxProps } from './box';

interface RowLayoutProps extends Pick<BoxProps, 'children' | 'paddingHorizontal' | 'paddingVertical'> {
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** Places text between `leading` and `trailing`. Large text moves below them, where it has the row's full width. */
export function RowLayout({ leading, trailing, children, ...paddingProps }: RowLayoutProps): ReactNode {
  const isTextLarge = useIsTextLarge();

  if (isTextLarge && leading) {
    return (
      <Box gap="xs" {...paddingProps}>
        <Box row justify="space-between">
          {leading}
          {trailing}
        </Box>
        <Box>{children}</Box>
      </Box>
    );
  }
  return (
    <Box row gap="md" {...paddingProps}>
      {leading}
      <Box fill>{children}</Box>
      {trailing}
    </Box>
  );
}
