import type { PropsWithChildren, ReactNode } from 'react';
import { Image, ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box, GradientHeader, Text } from '@/src/components/ui';
import { SPACE } from '@/src/constants/theme';
import { useLocale } from '@/src/hooks/useLocale';

import { StepCircles, type StepNumber } from './StepCircles';

const LOGO_TO_WINDOW_HEIGHT_RATIO = 0.13;

interface StepPageProps extends PropsWithChildren {
  step: StepNumber;
  title: string;
  description: string;
  footer: ReactNode;
}

export function StepPage({ step, title, description, footer, children }: StepPageProps): ReactNode {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const logoSize = useWindowDimensions().height * LOGO_TO_WINDOW_HEIGHT_RATIO;

  return (
    <Box fill background="page" style={{ paddingBottom: insets.bottom }}>
      <GradientHeader>
        <Box align="center" paddingVertical="gutter">
          <Image source={require('@/assets/logo.png')} aria-hidden style={{ width: logoSize, height: logoSize }} />
          <Text variant="title" color="onGradient">
            {t('shell.appName')}
          </Text>
        </Box>
      </GradientHeader>
      <ScrollView tabIndex={0} contentContainerStyle={{ padding: SPACE.gutter, gap: SPACE.xl }}>
        <StepCircles currentStep={step} />
        <Box gap="sm" paddingHorizontal="xl">
          <Text variant="headline" align="center" role="heading">
            {title}
          </Text>
          <Text color="muted" align="center">
            {description}
          </Text>
        </Box>
        {children}
      </ScrollView>
      <Box gap="xs" paddingHorizontal="gutter" paddingVertical="md">
        {footer}
      </Box>
    </Box>
  );
}
