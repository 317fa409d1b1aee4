import type { ReactNode } from 'react';

import { SIZES, SPACE } from '@/src/constants/theme';
import { useLocale } from '@/src/hooks/useLocale';
import { navigateBack } from '@/src/utils/navigation';

import { Box } from './box';
import { IconButton } from './icon-button';
import { Text } from './text';

export interface TitleBarProps {
  title: string;
  subtitle?: string;
  /** A tab has a larger title and no back button. */
  isTab?: boolean;
  /** Controls at the right of the title. Use the color "onGradient". */
  headerActions?: ReactNode;
}

export function TitleBar({ title, subtitle, isTab, headerActions }: TitleBarProps): ReactNode {
  const { t } = useLocale();
  return (
    <Box row gap="xs" paddingHorizontal="sm" paddingVertical={isTab ? 'lg' : 'sm'}>
      {!isTab && <IconButton icon="chevron-back" label={t('common.back')} color="onGradient" onPress={navigateBack} />}
      <Box fill justify="center" style={{ minHeight: SIZES.touchTarget, marginLeft: isTab ? SPACE.md : 0 }}>
        <Text variant={isTab ? 'title' : 'section'} color="onGradient" role="heading">
          {title}
        </Text>
        {subtitle ? (
          <Text color="onGradient" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Box>
      {headerActions}
    </Box>
  );
}
