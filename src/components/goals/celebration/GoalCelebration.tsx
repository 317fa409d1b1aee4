import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Box, Card, IconTile, Text, Touchable } from '@/src/components/ui';
import { SHADOWS } from '@/src/constants/theme';
import { useGoalCelebration } from '@/src/hooks/useGoalCelebration';
import { useLocale } from '@/src/hooks/useLocale';
import { useReducedMotion } from '@/src/hooks/useReducedMotion';

import { Confetti } from './Confetti';

/** Appears briefly above its screen when a goal is newly achieved. A tap ends it early. */
export function GoalCelebration(): ReactNode {
  const { t } = useLocale();
  const isMotionReduced = useReducedMotion();
  const { goalName, dismissCelebration } = useGoalCelebration();
  const title = t('goals.celebration');

  useEffect(() => {
    if (goalName !== null) AccessibilityInfo.announceForAccessibility(`${title} ${goalName}`);
  }, [title, goalName]);

  if (goalName === null) return null;
  return (
    <Box background="scrim" align="center" justify="center" padding="xxl" style={styles.overlay}>
      {!isMotionReduced && <Confetti />}
      <Card role="status" align="center" radius="hero" padding="xxl" gap="sm" style={styles.message}>
        <IconTile name="trophy" color="gold" large />
        <Text variant="headline" align="center">
          {title}
        </Text>
        <Text variant="label" color="muted" align="center">
          {goalName}
        </Text>
      </Card>
      <Touchable aria-label={t('common.close')} onPress={dismissCelebration} style={StyleSheet.absoluteFill} />
    </Box>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
  message: { maxWidth: '100%', boxShadow: SHADOWS.raised },
});
