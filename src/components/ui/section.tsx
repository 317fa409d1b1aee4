import type { PropsWithChildren, ReactNode } from 'react';

import { SPACE } from '@/src/constants/theme';

import { Box } from './box';
import type { ButtonAction } from './button';
import { Text } from './text';
import { Touchable } from './touchable';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** A small link at the right of the title. */
  action?: ButtonAction;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Box gap={action ? undefined : 'md'}>
      <Box row wrap justify="space-between" style={{ columnGap: SPACE.md }}>
        <Text variant="section" role="heading">
          {title}
        </Text>
        {action && (
          <Touchable onPress={() => action.onPress()}>
            <Text color="primary" align="right" bold>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Box>
      {children}
    </Box>
  );
}
