import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Box, Card, IconTile, Text } from '@/src/components/ui';
import { SHADOWS } from '@/src/constants/theme';
import { useGoalCelebration } from '@/src/hooks/useGoalCelebration';
import { useReducedMotion } from '@/src/hooks/useReducedMotion';

import { Confetti } from './Confetti';

/** Appears briefly above its screen when a goal is newly achieved. Touches pass through it. */
export function GoalCelebration(): ReactNode {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const goalName = useGoalCelebration();
  const title = t('goals.celebration');

  useEffect(() => {
    if (goalName !== null) AccessibilityInfo.announceForAccessibility(`${title} ${goalName}`);
  }, [title, goalName]);

  if (goalName === null) return null;
  return (
    <Box align="center" justify="center" padding="xxl" style={styles.overlay}>
      {!isMotionReduced && <Confetti />}
      <Card role="status" align="center" radius="hero" padding="xl" gap="sm" style={styles.message}>
        <IconTile name="trophy" color="gold" large />
        <Text variant="headline" align="center">
          {title}
        </Text>
        <Text variant="label" color="muted" align="center">
          {goalName}
        </Text>
      </Card>
    </Box>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  message: { maxWidth: '100%', boxShadow: SHADOWS.raised },
});
