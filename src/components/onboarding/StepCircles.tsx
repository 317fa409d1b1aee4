import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Box, Icon, Text } from '@/src/components/ui';
import { SPACE } from '@/src/constants/theme';
import { useLocale } from '@/src/hooks/useLocale';

const STEP_NUMBERS = [1, 2, 3] as const;

export type StepNumber = (typeof STEP_NUMBERS)[number];

export function StepCircles({ currentStep }: { currentStep: StepNumber }): ReactNode {
  const { t } = useLocale();
  return (
    <Box
      row
      justify="center"
      gap="sm"
      accessible
      role="img"
      aria-label={t('onboarding.progress', { step: currentStep, total: STEP_NUMBERS.length })}
    >
      {STEP_NUMBERS.map((step) => {
        const background = step <= currentStep ? 'primary' : 'divider';
        return (
          <Fragment key={step}>
            {step > 1 && <Box background={background} radius="pill" style={styles.connector} />}
            <Box background={background} radius="pill" align="center" justify="center" style={styles.circle}>
              {step < currentStep ? (
                <Icon name="checkmark" size="sm" color="onFill" />
              ) : (
                <Text color={step === currentStep ? 'onFill' : 'muted'} allowFontScaling={false} bold>
                  {step}
                </Text>
              )}
            </Box>
          </Fragment>
        );
      })}
    </Box>
  );
}

const styles = StyleSheet.create({
  circle: { width: SPACE.xxl, height: SPACE.xxl },
  connector: { width: SPACE.xxl, height: 2 },
});
