import type { ComponentProps, ReactNode } from 'react';

import { Box, IconButton } from '@/src/components/ui';

/** An icon button on a circular inset, for a gradient header. */
export function RoundHeaderButton(props: Omit<ComponentProps<typeof IconButton>, 'color'>): ReactNode {
  return (
    <Box background="gradientInset" radius="pill">
      <IconButton {...props} color="onGradient" />
    </Box>
  );
}
