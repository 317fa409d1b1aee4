import type { ReactNode } from 'react';

import { Box } from './box';
import { Button, type ButtonAction } from './button';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  message: string;
  /** A second line, such as the cause of an error. */
  detail?: string;
  action?: ButtonAction;
}

export function EmptyState({ icon, message, detail, action }: EmptyStateProps): ReactNode {
  return (
    <Box align="center" gap="md" paddingHorizontal="gutter" paddingVertical="xxl">
      <IconTile name={icon} color="muted" large />
      <Text variant="label" color="muted" align="center">
        {message}
      </Text>
      {detail ? (
        <Text color="muted" align="center">
          {detail}
        </Text>
      ) : null}
      {action && <Button variant="secondary" {...action} />}
    </Box>
  );
}
