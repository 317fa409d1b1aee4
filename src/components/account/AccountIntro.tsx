import type { ReactNode } from 'react';

import { Box, IconTile, Text, type IconName } from '@/src/components/ui';

interface AccountIntroProps {
  icon: IconName;
  heading: string;
  description: string;
}

export function AccountIntro({ icon, heading, description }: AccountIntroProps): ReactNode {
  return (
    <Box gap="sm">
      <Box align="center" paddingVertical="sm">
        <IconTile name={icon} large />
      </Box>
      <Text variant="headline" align="center" role="heading">
        {heading}
      </Text>
      <Text color="muted" align="center">
        {description}
      </Text>
    </Box>
  );
}
